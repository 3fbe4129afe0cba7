import { watchHeadingAsync } from 'expo-location';
import { Dimensions, Platform } from 'react-native';
import { getDeviceSupport } from './device-support.ts';
import { createHeadingService } from './heading.ts';

jest.mock('./device-support.ts');
jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

const removeWatch = jest.fn();
const getScreenRotationDeg = jest.fn();

const flushPromises = () => new Promise(setImmediate);

async function emitHeading(trueHeading) {
  watchHeadingAsync.mock.lastCall[0]({ trueHeading, magHeading: 10, accuracy: 3 });
  await flushPromises();
}

beforeEach(() => {
  jest.resetAllMocks();
  watchHeadingAsync.mockResolvedValue({ remove: removeWatch });
  getScreenRotationDeg.mockResolvedValue(0);
  getDeviceSupport.mockReturnValue({ getScreenRotationDeg });
});

test.each([
  [123, 123],
  [0, 0],
  [-1, null],
  [-12, Platform.OS === 'android' ? 348 : null],
])('reports a trueHeading of %d as %s', async (trueHeading, expectedHeadingDeg) => {
  const onHeading = jest.fn();
  await createHeadingService().watchHeading(onHeading);

  await emitHeading(trueHeading);

  expect(onHeading).toHaveBeenCalledWith(expectedHeadingDeg);
});

test.each([
  [90, 30],
  [180, 120],
  [270, 210],
])('adds a screen rotation of %d° to a heading of 300°', async (rotationDeg, expectedDeg) => {
  getScreenRotationDeg.mockResolvedValue(rotationDeg);
  const onHeading = jest.fn();
  await createHeadingService().watchHeading(onHeading);

  await emitHeading(300);

  expect(onHeading).toHaveBeenCalledWith(expectedDeg);
});

test('follows a screen that turns while the compass is at rest', async () => {
  const onHeading = jest.fn();
  await createHeadingService().watchHeading(onHeading);
  await emitHeading(45);
  getScreenRotationDeg.mockResolvedValue(90);

  Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } });
  await flushPromises();

  expect(onHeading).toHaveBeenLastCalledWith(135);
});

test('withdraws the heading when the compass fails', async () => {
  const onHeading = jest.fn();
  const unsubscribe = await createHeadingService().watchHeading(onHeading);
  await emitHeading(45);

  watchHeadingAsync.mock.lastCall[1]('Heading updates not available');
  await flushPromises();
  unsubscribe();

  expect(onHeading).toHaveBeenLastCalledWith(null);
});

test('serves several listeners from one watch', async () => {
  const service = createHeadingService();
  const listeners = [jest.fn(), jest.fn()];
  await Promise.all(listeners.map((listener) => service.watchHeading(listener)));

  await emitHeading(45);

  expect(watchHeadingAsync).toHaveBeenCalledTimes(1);
  expect(listeners.map((listener) => listener.mock.calls)).toEqual([[[45]], [[45]]]);
});

test('gives a later listener the current heading', async () => {
  const service = createHeadingService();
  await service.watchHeading(jest.fn());
  await emitHeading(45);
  const onHeading = jest.fn();

  await service.watchHeading(onHeading);

  expect(onHeading).toHaveBeenCalledWith(45);
});

test('removes the watch with its last listener', async () => {
  const service = createHeadingService();
  const unsubscribeFirst = await service.watchHeading(jest.fn());
  const unsubscribeSecond = await service.watchHeading(jest.fn());

  unsubscribeFirst();
  expect(removeWatch).not.toHaveBeenCalled();
  unsubscribeSecond();
  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test('starts a new watch after a denied one', async () => {
  const service = createHeadingService();
  watchHeadingAsync.mockRejectedValueOnce(new Error('permission denied'));
  await expect(service.watchHeading(jest.fn())).rejects.toThrow('permission denied');

  await service.watchHeading(jest.fn());

  expect(watchHeadingAsync).toHaveBeenCalledTimes(2);
});
