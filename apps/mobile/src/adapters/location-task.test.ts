import { stopLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { createNativeLocation } from '../../testing/native-location.ts';
import { defineLocationTask } from './location-task.ts';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const BATCH = { data: { locations: [createNativeLocation()] }, error: null };

function runTask(storeFixes, body = BATCH) {
  defineLocationTask(storeFixes);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask(body);
}

beforeEach(() => jest.clearAllMocks());

test('stores the valid fixes of a batch in order, with ellipsoidal heights', async () => {
  const storeFixes = jest.fn(async () => ({ isRecording: true }));
  const locations = [{ latitude: 1 }, { accuracy: -1 }, { latitude: 2 }].map(createNativeLocation);

  await runTask(storeFixes, { data: { locations }, error: null });

  expect(storeFixes.mock.lastCall[0]).toMatchObject([
    { latitude: 1, altitude: { reference: 'ellipsoid' } },
    { latitude: 2, altitude: { reference: 'ellipsoid' } },
  ]);
});

test('keeps the updates running while a track records', async () => {
  await runTask(async () => ({ isRecording: true }));

  expect(stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('stops its own updates when no track records', async () => {
  await runTask(async () => ({ isRecording: false }));

  expect(stopLocationUpdatesAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0]);
});

test('keeps the updates running when storing fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await runTask(() => Promise.reject(new Error('disk is full')));

  expect(stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('ignores a loss of signal', async () => {
  const storeFixes = jest.fn();

  await runTask(storeFixes, { data: null, error: { code: 0, message: 'locationUnknown' } });

  expect(storeFixes).not.toHaveBeenCalled();
  expect(stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
