import { createPoint, createRectangle } from '../../testing/factories.ts';
import {
  isInsidePolygonInSteps,
  isWithinDistanceInSteps,
  prepareGeometry,
} from './spatial-relations.ts';
import { runSteps } from './steps.ts';

const isInsidePolygon = (...parameters) => runSteps(isInsidePolygonInSteps(...parameters));
const isWithinDistance = (...parameters) => runSteps(isWithinDistanceInSteps(...parameters));

const createLine = (...coordinates) => ({ type: 'LineString', coordinates });

const RING_POLYGON = {
  type: 'Polygon',
  coordinates: [
    [0, 0, 10, 10],
    [4, 4, 6, 6],
  ].flatMap((bounds) => createRectangle(bounds).coordinates),
};

test.each([
  ['a point in the interior', createPoint(1, 1), true],
  ['a point on the boundary', createPoint(10, 5), true],
  ['a point in the hole', createPoint(5, 5), false],
  ['a point outside', createPoint(-1, 5), false],
  ['a line in the interior', createLine([1, 1], [9, 1]), true],
  ['a line across the hole', createLine([3.9, 5], [9.9, 5]), false],
  ['a line through two corners of the hole', createLine([3.9, 3.9], [9.9, 9.9]), false],
  ['a polygon that shares two edges', createRectangle([0, 0, 2, 2]), true],
  ['a polygon that is partly outside', createRectangle([-1, 1, 2, 2]), false],
  ['a polygon around the hole', createRectangle([3, 3, 7, 7]), false],
  ['the same polygon', RING_POLYGON, true],
])('tests whether a polygon with a hole contains %s', async (_, geometry, expected) => {
  expect(isInsidePolygon(await prepareGeometry(RING_POLYGON), geometry)).toBe(expected);
});

test('finds a point inside a polygon that crosses the antimeridian', async () => {
  expect(
    isInsidePolygon(
      await prepareGeometry(createRectangle([179, 0, 181, 1])),
      createPoint(-179.5, 0.5),
    ),
  ).toBe(true);
});

// 0.001° is 111.2 m along a meridian, and 55.6 m along the parallel of 60°.
test.each([
  ['two points', createPoint(0, 60), createPoint(0.001, 60), 55.6],
  [
    'two points across the antimeridian',
    createPoint(179.9995, 60),
    createPoint(-179.9995, 60),
    55.6,
  ],
  ['a point and the middle of a line', createPoint(0, 0.001), createLine([-1, 0], [1, 0]), 111.2],
  [
    'a polygon and a line',
    createRectangle([0, 0, 1, 1]),
    createLine([-1, 1.001], [2, 1.001]),
    111.2,
  ],
])('measures between %s', async (_, first, second, distanceM) => {
  const preparedFirst = await prepareGeometry(first);
  const preparedSecond = await prepareGeometry(second);

  const results = [distanceM - 0.1, distanceM + 0.1].flatMap((limitM) => [
    isWithinDistance(preparedFirst, second, limitM),
    isWithinDistance(preparedSecond, first, limitM),
  ]);

  expect(results).toEqual([false, false, true, true]);
});

test.each([
  ['two crossing lines', createLine([-1, 0], [1, 0]), createLine([0, -1], [0, 1])],
  ['a polygon and a point inside it', createRectangle([0, 0, 2, 2]), createPoint(1, 1)],
  ['a point and a polygon around it', createPoint(1, 1), createRectangle([0, 0, 2, 2])],
])('finds no distance between %s', async (_, reference, geometry) => {
  expect(isWithinDistance(await prepareGeometry(reference), geometry, 0)).toBe(true);
});
