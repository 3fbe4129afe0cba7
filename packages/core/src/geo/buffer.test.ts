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

/** Rows of 200 m, `spacingM` apart, with a vertex that sways by 5 cm every 10 m. */
function createRows(rowCount, spacingM) {
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    Array.from({ length: 21 }, (_, index) =>
      getPosition(index * 10, rowIndex * spacingM + (index % 2) * 0.05),
    ),
  );
}

/** `lineCount` lines each way, 50 m apart, which enclose (`lineCount` - 1)² cells. */
function createGrid(lineCount) {
  const endM = (lineCount - 1) * 50;
  const coordinates = Array.from({ length: lineCount }, (_, index) => [
    [getPosition(0, index * 50), getPosition(endM, index * 50)],
    [getPosition(index * 50, 0), getPosition(index * 50, endM)],
  ]).flat();
  return { type: 'MultiLineString', coordinates };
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
  [
    'many separate lines',
    { type: 'MultiLineString', coordinates: createRows(30, 50) },
    30 * (200 * 20 + DISC_M2),
  ],
  [
    'many overlapping lines',
    { type: 'MultiLineString', coordinates: createRows(101, 2) },
    200 ** 2 + 800 * 10 + DISC_M2,
  ],
  ['a grid of lines', createGrid(15), 700 ** 2 + 2800 * 10 + DISC_M2 - 14 ** 2 * 30 ** 2],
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

test('joins the tiles of a large result into one polygon with its holes', () => {
  const { type, coordinates } = bufferGeometry(createGrid(15), 10);

  expect([type, coordinates.length]).toEqual(['Polygon', 1 + 14 ** 2]);
});

function countSteps(geometry) {
  return [...bufferGeometryInSteps(geometry, 10)].length;
}

test.each([
  ['line', (ring) => ({ type: 'LineString', coordinates: ring })],
  ['polygon', (ring) => ({ type: 'Polygon', coordinates: [ring] })],
])('buffers a smooth %s of under 100 vertices in one call', (_, createGeometry) => {
  const ring = createCircleRing(100).filter((_, index) => index % 25 === 0);

  expect(countSteps(createGeometry(ring))).toBeLessThan(10);
});

test('buffers a short line that crosses itself often in pieces', () => {
  const coordinates = Array.from({ length: 99 }, (_, index) =>
    getPosition(5 * Math.sin(index ** 2), 5 * Math.cos(index ** 3)),
  );

  expect(countSteps({ type: 'LineString', coordinates })).toBeGreaterThan(10);
});

test('reports progress up to 1', () => {
  const onProgress = jest.fn();

  runSteps(bufferGeometryInSteps(createGrid(2), 10, onProgress));

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('refuses a result with too many vertices before half of the work is done', () => {
  const coordinates = Array.from({ length: 7000 }, (_, index) => getPosition(index * 30, 0));
  const onProgress = jest.fn();

  const steps = bufferGeometryInSteps({ type: 'MultiPoint', coordinates }, 10, onProgress);

  expect(() => runSteps(steps)).toThrow(
    expect.objectContaining({ failure: { code: 'bufferTooDetailed', maxVertexCount: 250_000 } }),
  );
  expect(onProgress.mock.lastCall[0]).toBeLessThan(0.5);
});

test('returns null for a buffer around a pole', () => {
  expect(bufferGeometry(createPoint(0, 89.999), 1000)).toBeNull();
});
