import { watchHeadingAsync } from 'expo-location';
import { Dimensions, Platform } from 'react-native';
import { createHeadingService } from './heading.ts';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

const removeWatch = jest.fn();

function emitHeading(trueHeading) {
  watchHeadingAsync.mock.lastCall[0]({ trueHeading, magHeading: 10, accuracy: 3 });
}

beforeEach(() => {
  jest.resetAllMocks();
  watchHeadingAsync.mockResolvedValue({ remove: removeWatch });
});

test.each([
  [123, 123],
  [0, 0],
  [-1, null],
  [-12, Platform.OS === 'android' ? 348 : null],
])('reports a trueHeading of %d as %s', async (trueHeading, expectedHeadingDeg) => {
  const onHeading = jest.fn();
  await createHeadingService().watchHeading(onHeading);

  emitHeading(trueHeading);

  expect(onHeading).toHaveBeenCalledWith(expectedHeadingDeg);
});

test('reports no heading while the screen is in landscape', async () => {
  const getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 844, height: 390 });
  const onHeading = jest.fn();
  await createHeadingService().watchHeading(onHeading);

  emitHeading(45);
  getDimensions.mockRestore();

  expect(onHeading).toHaveBeenCalledWith(null);
});

test('serves several listeners from one watch', async () => {
  const service = createHeadingService();
  const listeners = [jest.fn(), jest.fn()];
  await Promise.all(listeners.map((listener) => service.watchHeading(listener)));

  emitHeading(45);

  expect(watchHeadingAsync).toHaveBeenCalledTimes(1);
  expect(listeners.map((listener) => listener.mock.calls)).toEqual([[[45]], [[45]]]);
});

test('gives a later listener the current heading', async () => {
  const service = createHeadingService();
  await service.watchHeading(jest.fn());
  emitHeading(45);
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
