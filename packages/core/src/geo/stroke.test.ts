import { projectToScreen, ZERO_SIZE } from './mercator.ts';
import { buildArrowhead, smoothStroke, translatePosition } from './stroke.ts';

const CAMERA = { center: [10, 47.5], zoom: 16 };

const toPosition = (x, y) => translatePosition(CAMERA.center, { x, y }, CAMERA.zoom);
const toPoint = (position) => projectToScreen(position, CAMERA, ZERO_SIZE);

test('reduces a straight stroke with tremor to its ends', () => {
  const path = Array.from({ length: 201 }, (_, x) => toPosition(x, (x % 2) * 0.6));

  expect(smoothStroke(path, CAMERA)).toEqual([path[0], path[200]]);
});

test('keeps a circle within 2.5 px of where it was drawn', () => {
  const path = Array.from({ length: 629 }, (_, index) =>
    toPosition(100 * Math.cos(index / 100), 100 * Math.sin(index / 100)),
  );

  const points = smoothStroke(path, CAMERA).map(toPoint);

  expect(Math.max(...points.map(({ x, y }) => Math.abs(Math.hypot(x, y) - 100)))).toBeLessThan(2.5);
});

test('rounds a corner without moving far from it', () => {
  const points = smoothStroke(
    [toPosition(-200, 0), toPosition(0, 0), toPosition(0, 200)],
    CAMERA,
  ).map(toPoint);

  const distancePx = Math.min(...points.map(({ x, y }) => Math.hypot(x, y)));
  expect(distancePx).toBeGreaterThan(1);
  expect(distancePx).toBeLessThan(8);
});

test('points the barbs of an arrowhead back along the shaft', () => {
  const points = buildArrowhead([toPosition(100, 0), toPosition(0, 0)], 20, CAMERA.zoom).map(
    toPoint,
  );

  expect(points.flatMap(({ x, y }) => [x, y])).toEqual(
    [17.32, -10, 0, 0, 17.32, 10].map((value) => expect.closeTo(value)),
  );
});
