import geographiclib from 'geographiclib-geodesic';
import { createPoint } from '../../testing/factories.ts';
import { bufferGeometryInSteps } from './buffer.ts';
import { calculateAreaM2 } from './geometry.ts';
import { runSteps } from './steps.ts';
import { findGeometryProblem } from './validity.ts';

const { WGS84 } = geographiclib.Geodesic;

function bufferGeometry(geometry, distanceM) {
  return runSteps(bufferGeometryInSteps(geometry, distanceM));
}

/** Returns the position `x` metres east and `y` metres north of 10.4°E 47.5°N. */
function getPosition(x, y) {
  const { lon2, lat2 } = WGS84.Direct(
    47.5,
    10.4,
    (Math.atan2(x, y) * 180) / Math.PI,
    Math.hypot(x, y),
  );
  return [lon2, lat2];
}

function createSquareRing(half) {
  return [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ].map(([x, y]) => getPosition(x * half, y * half));
}

function createCircleRing(radiusM) {
  return Array.from({ length: 2001 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index % 2000)) / 2000;
    return getPosition(radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad));
  });
}

const DISC_M2 = Math.PI * 10 ** 2;

test.each([
  ['a point', createPoint(), DISC_M2],
  ['a point on the equator', createPoint(0, 0), DISC_M2],
  ['a point on the antimeridian', createPoint(-180, 80), DISC_M2],
  [
    'two distant points',
    { type: 'MultiPoint', coordinates: [getPosition(0, 0), getPosition(50, 0)] },
    2 * DISC_M2,
  ],
  [
    'a line of 200 km',
    { type: 'LineString', coordinates: [getPosition(0, 0), getPosition(0, 200_000)] },
    200_000 * 20 + DISC_M2,
  ],
  [
    'a closed line',
    { type: 'LineString', coordinates: createSquareRing(50) },
    100 ** 2 + 400 * 10 + DISC_M2 - 80 ** 2,
  ],
  [
    'a polygon with a hole',
    { type: 'Polygon', coordinates: [createSquareRing(50), createSquareRing(30)] },
    100 ** 2 + 400 * 10 + DISC_M2 - 40 ** 2,
  ],
  [
    'a closed line of many vertices',
    { type: 'LineString', coordinates: createCircleRing(100) },
    Math.PI * (110 ** 2 - 90 ** 2),
  ],
  [
    'a polygon of many vertices with a hole',
    { type: 'Polygon', coordinates: [createCircleRing(100), createCircleRing(50)] },
    Math.PI * (110 ** 2 - 40 ** 2),
  ],
  [
    'a polygon of many vertices with an island in its hole',
    {
      type: 'MultiPolygon',
      coordinates: [[createCircleRing(100), createCircleRing(70)], [createCircleRing(30)]],
    },
    Math.PI * (110 ** 2 - 60 ** 2 + 40 ** 2),
  ],
])('buffers %s by 10 m to within 0.5%% of the exact area', (_, geometry, expectedAreaM2) => {
  const buffer = bufferGeometry(geometry, 10);

  expect(findGeometryProblem(buffer)).toBeNull();
  expect(Math.abs(calculateAreaM2(buffer) / expectedAreaM2 - 1)).toBeLessThan(0.005);
});

test('keeps each vertex at the geodesic distance', () => {
  const [ring] = bufferGeometry(createPoint(10.4, 47.5), 1000).coordinates;

  const errorsM = ring.map(([longitude, latitude]) =>
    Math.abs(WGS84.Inverse(47.5, 10.4, latitude, longitude).s12 - 1000),
  );
  expect(Math.max(...errorsM)).toBeLessThan(0.05);
});

test('returns null for a buffer around a pole', () => {
  expect(bufferGeometry(createPoint(0, 89.999), 1000)).toBeNull();
});
