import { renderHook } from '@testing-library/react-native';
import { ANIMATION_TIMEOUT_MS, useCameraReporter } from './use-camera-reporter.ts';

const CAMERA = { center: [4.6, 51.2], zoom: 15 };
const ANIMATION_FRAME = { ...CAMERA, userInteraction: false };

const onCameraChange = jest.fn();
let reportCamera;

const listSettledChanges = () =>
  onCameraChange.mock.calls.flat().filter(({ isSettled }) => isSettled);

beforeEach(async () => {
  onCameraChange.mockClear();
  reportCamera = (await renderHook(() => useCameraReporter(onCameraChange))).result.current;
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('settles the camera where a cancelled animation stopped', () => {
  reportCamera({ ...ANIMATION_FRAME, zoom: 14 }, false);
  reportCamera(ANIMATION_FRAME, false);

  jest.advanceTimersByTime(ANIMATION_TIMEOUT_MS);

  expect(listSettledChanges()).toEqual([{ camera: CAMERA, isUserGesture: false, isSettled: true }]);
});

test('settles a completed animation only once', () => {
  reportCamera(ANIMATION_FRAME, false);
  reportCamera(ANIMATION_FRAME, true);

  jest.advanceTimersByTime(ANIMATION_TIMEOUT_MS);

  expect(listSettledChanges()).toHaveLength(1);
});

test('does not settle under a finger that rests', () => {
  reportCamera({ ...CAMERA, userInteraction: true }, false);

  jest.advanceTimersByTime(ANIMATION_TIMEOUT_MS);

  expect(listSettledChanges()).toEqual([]);
});
