import {
  createLine,
  createPolygon,
  matchNumbers,
  offsetPosition,
  parseMetricPath,
  parsePath,
} from '../../testing/shapes.ts';
import { findNearestPosition } from './nearest.ts';

const FIELD_WITH_POND = createPolygon('-5 -5, 5 -5, 5 5, -5 5', '-1 -1, 1 -1, 1 1, -1 1');

test('finds the foot of the perpendicular on a diagonal line', () => {
  const line = { type: 'LineString', coordinates: parseMetricPath('0 0, 100 100') };

  expect(findNearestPosition(line, offsetPosition([100, 0]))).toEqual({
    position: matchNumbers(offsetPosition([50, 50]), 7),
    distanceM: expect.closeTo(70.71, 2),
  });
});

test('stops at the end of a line', () => {
  expect(findNearestPosition(createLine('0 0, 1 0'), [2, 1]).position).toEqual([1, 0]);
});

test('chooses the nearest part', () => {
  const points = { type: 'MultiPoint', coordinates: parsePath('0 0, 3 3, 9 9') };

  expect(findNearestPosition(points, [4, 4]).position).toEqual([3, 3]);
});

test('is at no distance inside a polygon', () => {
  expect(findNearestPosition(FIELD_WITH_POND, [3, 1])).toEqual({ position: [3, 1], distanceM: 0 });
});

test('leads to the edge of a hole from inside it', () => {
  expect(findNearestPosition(FIELD_WITH_POND, [0.5, 0]).position).toEqual(matchNumbers([1, 0]));
});

test('is inside a polygon that crosses 180°', () => {
  expect(findNearestPosition(createPolygon('179 0, 182 0, 182 3'), [-179, 1]).distanceM).toBe(0);
});

test('reaches a line that crosses 180°', () => {
  expect(findNearestPosition(createLine('179 0, 182 0'), [-179, 1]).position).toEqual(
    matchNumbers([181, 0]),
  );
});

describe('a ring of several sections', () => {
  const VERTEX_COUNT = 3600;
  const toPosition = (radiusM, angleDeg) =>
    offsetPosition([
      radiusM * Math.cos((angleDeg * Math.PI) / 180),
      radiusM * Math.sin((angleDeg * Math.PI) / 180),
    ]);
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => toPosition(1000, index / 10));
  const circle = { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };

  test.each([0, 25.6, 100, 200, 359.95])('is reached along the radius at %d°', (angleDeg) => {
    expect(findNearestPosition(circle, toPosition(1200, angleDeg)).distanceM).toBeCloseTo(200, 1);
  });

  test.each([0, 25.6, 100, 200])('contains a position just inside it at %d°', (angleDeg) => {
    expect(findNearestPosition(circle, toPosition(999, angleDeg)).distanceM).toBe(0);
  });
});
