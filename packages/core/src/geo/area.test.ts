import * as fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { createPolygon, parsePath } from '../../testing/shapes.ts';
import { calculatePolygonAreaM2, calculateRingAreaM2 } from './area.ts';

function calculateReferenceAreaM2(ring) {
  const polygon = geographiclib.Geodesic.WGS84.Polygon(false);
  for (const [longitude, latitude] of ring) polygon.AddPoint(latitude, longitude);
  return Math.abs(polygon.Compute(false, true).area);
}

function createHalfCircle(vertexCount, radiusDeg) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (Math.PI * index) / (vertexCount - 1);
    return [10 + radiusDeg * Math.cos(angleRad), 60 + radiusDeg * Math.sin(angleRad)];
  });
}

// Expected values are from GDAL 3.13's `OGRGeometry::GeodesicArea`, which uses GeographicLib in C.
test.each([
  ['a field', ['10 47.5, 10.001 47.5, 10.001 47.501, 10 47.501'], 8376.66337776184],
  ['a square degree', ['0 0, 1 0, 1 1, 0 1'], 12_308_778_361.469452],
  ['a clockwise ring', ['0 0, 0 1, 1 1, 1 0'], 12_308_778_361.469452],
  ['a ring across 180°', ['179.5 -17, 180.5 -17, 180.5 -16, 179.5 -16'], 11_815_019_730.269653],
  ['an Arctic triangle', ['15 78, 16 78.1, 15.4 78.4'], 463_514_417.3479614],
  ['less than a square metre', ['4.5 51, 4.50002 51, 4.5 51.00001'], 0.7809410784393549],
  [
    'a polygon with a hole',
    ['10 47, 10.1 47, 10.1 47.1, 10 47.1', '10.02 47.02, 10.04 47.02, 10.04 47.04'],
    82_783_480.12275887,
  ],
])('the area of %s is within 0.001%% of the reference', (_, ringTexts, expectedM2) => {
  const areaM2 = calculatePolygonAreaM2(createPolygon(...ringTexts).coordinates);

  expect(Math.abs(areaM2 / expectedM2 - 1)).toBeLessThan(1e-5);
});

test.each([
  ['short edges and one long edge', createHalfCircle(100, 0.05)],
  ['thousands of edges of a few kilometres', createHalfCircle(2000, 20)],
  ['a pole inside', parsePath('0 80, 120 80, 240 80')],
])('agrees with GeographicLib on a ring with %s', (_, ring) => {
  expect(calculateRingAreaM2(ring) / calculateReferenceAreaM2(ring)).toBeCloseTo(1, 8);
});

test('agrees with GeographicLib within 0.001% on rings with short edges, anywhere', async () => {
  const property = fc.property(
    fc.integer({ min: -180, max: 180 }),
    fc.integer({ min: -88, max: 88 }),
    fc.array(fc.integer({ min: 100, max: 1000 }), { minLength: 3, maxLength: 40 }),
    (longitude, latitude, radiiMicrodeg) => {
      const ring = radiiMicrodeg.map((radius, index) => {
        const angle = (2 * Math.PI * index) / radiiMicrodeg.length;
        return [
          longitude + (radius * Math.cos(angle)) / 1e6,
          latitude + (radius * Math.sin(angle)) / 1e6,
        ];
      });
      const expectedAreaM2 = calculateReferenceAreaM2(ring);

      expect(Math.abs(calculateRingAreaM2(ring) / expectedAreaM2 - 1)).toBeLessThan(1e-5);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 2000 });
});
