import * as fc from 'fast-check';
import { offsetPosition, parseMetricPath, parsePath } from '../../testing/shapes.ts';
import { buildBoundary } from './boundary.ts';
import { findGeometryProblem } from './validity.ts';

function buildFromMeters(text) {
  return buildBoundary(parseMetricPath(text));
}

test('closes and simplifies a clean walk without repairing it', async () => {
  const boundary = await buildFromMeters('0 0, 50 0.5, 100 0, 100 100, 0 100, 0 5');

  expect(boundary).toMatchObject({
    geometry: { coordinates: [parseMetricPath('0 0, 100 0, 100 100, 0 100, 0 0')] },
    isRepaired: false,
    droppedAreaM2: 0,
  });
});

test.each([
  ['drops', 0.95, '0 0, 100 0, 100 100, 0 0'],
  ['keeps', 1.05, '0 0, 50 1.05, 100 0, 100 100, 0 0'],
])('%s a vertex %d m from the line between its neighbours', async (_, offsetM, ringText) => {
  const { geometry } = await buildFromMeters(`0 0, 50 ${offsetM}, 100 0, 100 100`);

  expect(geometry.coordinates).toEqual([parseMetricPath(ringText)]);
});

test.each([
  ['0 0, 100 0', 'too_few_points'],
  ['0 0, 50 0.5, 100 0', 'no_area'],
  ['0 0, 0 0, 0 0', 'no_area'],
  ['0 0, 50 0, 50 50, 50 0, 0 0', 'no_area'],
])('refuses the path %s as %s', async (pathText, reason) => {
  expect(await buildFromMeters(pathText)).toEqual({ isValid: false, reason });
});

test('repairs an overshoot past the start', async () => {
  expect(await buildFromMeters('-5 0, 100 0, 100 100, 0 100, 0 -5')).toMatchObject({
    isRepaired: true,
    areaM2: expect.closeTo(10_000, -2),
    droppedAreaM2: expect.closeTo(12.5, 0),
  });
});

test('keeps the larger loop of a figure of eight and reports the other', async () => {
  expect(await buildFromMeters('-50 -50, 100 100, 100 -100, -50 50')).toMatchObject({
    areaM2: expect.closeTo(10_000, -2),
    droppedAreaM2: expect.closeTo(2500, -2),
  });
});

test('counts the area once when the boundary was walked twice', async () => {
  const lap = '0 0, 100 0, 100 100, 0 100';

  expect((await buildFromMeters(`${lap}, ${lap}`)).areaM2).toBeCloseTo(10_000, -2);
});

test.each([
  ['a few metres short', '0 0, 100 0, 100 100, 0 100, 0 12', 12, false],
  ['a whole side short', '0 0, 100 0, 100 100, 0 100', 100, true],
  ['a side short on a small plot', '0 0, 15 0, 15 15, 0 15', 15, true],
  ['far past the start', '0 0, 100 0, 100 100, 0 100, 0 2, 60 2', 2, false],
])('measures the gap of a walk that ends %s', async (_, pathText, gapM, isClosingGapLarge) => {
  expect(await buildFromMeters(pathText)).toMatchObject({
    closingGapM: expect.closeTo(gapM, 1),
    isClosingGapLarge,
  });
});

test('makes a walk across 180° continuous', async () => {
  const { geometry } = await buildBoundary(parsePath('179.5 0, -179.5 0, -179.5 1'));

  expect(geometry.coordinates).toEqual([parsePath('179.5 0, 180.5 0, 180.5 1, 179.5 0')]);
});

test('a noisy walk around a circle gives a valid polygon within 3% of its area', async () => {
  const noiseM = fc.noBias(fc.integer({ min: -3000, max: 3000 })).map((noiseMm) => noiseMm / 1000);
  const walkArbitrary = fc.record({
    origin: fc.constantFrom([10, 47.5], [180, -17], [-70, 78]),
    radiusM: fc.integer({ min: 50, max: 150 }),
    turnCount: fc.constantFrom(0.97, 1, 1.05, 1.3, -1.1),
    noises: fc.array(fc.tuple(noiseM, noiseM), { minLength: 300, maxLength: 300 }),
  });

  await fc.assert(
    fc.asyncProperty(walkArbitrary, async ({ origin, radiusM, turnCount, noises }) => {
      const path = noises.map(([eastM, northM], index) => {
        const angleRad = (2 * Math.PI * turnCount * index) / noises.length;
        return offsetPosition(
          [radiusM * Math.cos(angleRad) + eastM, radiusM * Math.sin(angleRad) + northM],
          origin,
        );
      });

      const { geometry, areaM2 } = await buildBoundary(path);

      expect(findGeometryProblem(geometry)).toBeNull();
      expect(Math.abs(areaM2 / (Math.PI * radiusM ** 2) - 1)).toBeLessThan(0.03);
    }),
    { seed: 4, numRuns: 100 },
  );
});

test('a scribble never gives an invalid polygon', async () => {
  const offsetM = fc.integer({ min: 0, max: 5 }).map((step) => step * 10);

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(offsetM, offsetM), { minLength: 3, maxLength: 30, size: 'max' }),
      async (offsets) => {
        const boundary = await buildBoundary(offsets.map((offset) => offsetPosition(offset)));
        fc.pre(boundary.isValid);
        expect(findGeometryProblem(boundary.geometry)).toBeNull();
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

test('keeps the corners and the area of a walk that is simplified in batches', async () => {
  const sideOffsetsM = Array.from({ length: 2500 }, (_, index) => index / 2.5);
  const offsets = [
    ...sideOffsetsM.map((offsetM) => [offsetM, 0]),
    ...sideOffsetsM.map((offsetM) => [1000, offsetM]),
    ...sideOffsetsM.map((offsetM) => [1000 - offsetM, 1000]),
    ...sideOffsetsM.map((offsetM) => [0, 1000 - offsetM]),
  ];
  const path = offsets.map((offset) => offsetPosition(offset));
  const corners = [0, 2500, 5000, 7500].map((index) => path[index]);

  const { geometry, areaM2 } = await buildBoundary(path);

  expect(geometry.coordinates[0]).toEqual(expect.arrayContaining(corners));
  expect(areaM2 / 1e6).toBeCloseTo(1, 1);
});
