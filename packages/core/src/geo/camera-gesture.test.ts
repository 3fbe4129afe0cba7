import { matchNumbers } from '../../testing/shapes.ts';
import { calculateGestureCamera } from './camera-gesture.ts';

/** At zoom 0 the 512 px world fills this view, and 128 px are 90° of longitude. */
function moveTouches(startXs, endXs, maxZoom = 22) {
  const toTouches = (xs) => xs.map((x) => ({ x, y: 256 }));
  const gesture = {
    startCamera: { center: [0, 0], zoom: 0 },
    startTouches: toTouches(startXs),
    size: { width: 512, height: 512 },
    minZoom: 0,
    maxZoom,
  };
  return calculateGestureCamera(gesture, toTouches(endXs));
}

test('pans with one finger', () => {
  expect(moveTouches([100], [228])).toEqual({ center: matchNumbers([-90, 0]), zoom: 0 });
});

test('zooms around the point between two fingers', () => {
  expect(moveTouches([374, 394], [364, 404])).toEqual({ center: matchNumbers([45, 0]), zoom: 1 });
});

test('stops zooming at maxZoom', () => {
  expect(moveTouches([255, 257], [0, 512], 3).zoom).toBe(3);
});
