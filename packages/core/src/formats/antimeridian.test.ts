import * as fc from 'fast-check';
import { createRectangle } from '../../testing/factories.ts';
import { calculateBounds } from '../geo/bounds.ts';
import { listPaths } from '../geo/geometry.ts';
import { cutAtAntimeridian } from './antimeridian.ts';

/** Returns the bounds of each ring of each part, from south-west to north-east. */
function listRingBounds({ coordinates }) {
  return coordinates
    .map((rings) => rings.map((ring) => calculateBounds(ring)))
    .sort(([first], [second]) => first[0] - second[0] || first[1] - second[1]);
}

function createPolygon(vertices) {
  return { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };
}

/** The shoelace formula, in square degrees. */
function calculatePlanarArea(ring) {
  const products = ring.slice(1).map(([x, y], index) => ring[index][0] * y - x * ring[index][1]);
  return Math.abs(products.reduce((sum, product) => sum + product)) / 2;
}

test('keeps a shape that only touches 180°', () => {
  const polygon = createRectangle([179, 0, 180, 1]);

  expect(cutAtAntimeridian(polygon)).toEqual(polygon);
});

test('cuts a line at the interpolated latitude and altitude', () => {
  const line = {
    type: 'LineString',
    coordinates: [
      [179, 0, 10],
      [183, 4, 50],
    ],
  };

  expect(cutAtAntimeridian(line).coordinates).toEqual([
    [
      [179, 0, 10],
      [180, 1, 20],
    ],
    [
      [-180, 1, 20],
      [-177, 4, 50],
    ],
  ]);
});

test('cuts a line that runs west past -180°', () => {
  const line = {
    type: 'LineString',
    coordinates: [
      [-179, 0],
      [-180, 1],
      [-181, 2],
    ],
  };

  expect(cutAtAntimeridian(line).coordinates).toEqual([
    [
      [-179, 0],
      [-180, 1],
    ],
    [
      [180, 1],
      [179, 2],
    ],
  ]);
});

test('keeps a hole with the part that contains it', () => {
  const coordinates = [
    [178, 0, 184, 4],
    [181, 1, 182, 2],
  ].map((bounds) => createRectangle(bounds).coordinates[0]);

  expect(listRingBounds(cutAtAntimeridian({ type: 'Polygon', coordinates }))).toEqual([
    [
      [-180, 0, -176, 4],
      [-179, 1, -178, 2],
    ],
    [[178, 0, 180, 4]],
  ]);
});

test('separates the arms of a concave polygon', () => {
  const ring = [
    [178, 0],
    [182, 0],
    [182, 1],
    [179, 1],
    [179, 2],
    [182, 2],
    [182, 3],
    [178, 3],
    [178, 0],
  ];

  expect(listRingBounds(cutAtAntimeridian({ type: 'Polygon', coordinates: [ring] }))).toEqual([
    [[-180, 0, -178, 1]],
    [[-180, 2, -178, 3]],
    [[178, 0, 180, 3]],
  ]);
});

test('opens a hole that crosses 180° into both parts', () => {
  const coordinates = [
    [178, 0, 182, 4],
    [179, 1, 181, 3],
  ].map((bounds) => createRectangle(bounds).coordinates[0]);

  const { coordinates: polygons } = cutAtAntimeridian({ type: 'Polygon', coordinates });

  expect(polygons.map((rings) => rings.map(calculatePlanarArea))).toEqual([[6], [6]]);
});

test('keeps a hole that touches 180° at one vertex', () => {
  const [shell] = createRectangle([178, 0, 182, 4]).coordinates;
  const [hole] = createPolygon([
    [179, 1],
    [180, 2],
    [179, 3],
  ]).coordinates;

  const { coordinates } = cutAtAntimeridian({ type: 'Polygon', coordinates: [shell, hole] });

  expect(coordinates.map((rings) => rings.slice(1))).toContainEqual([hole]);
});

test('gives each arm of a concave polygon its own hole', () => {
  const shell = [
    [178, 0],
    [184, 0],
    [184, 3],
    [179, 3],
    [179, 4],
    [184, 4],
    [184, 7],
    [178, 7],
    [178, 0],
  ];
  const holes = [1, 5].map((south) => createRectangle([181, south, 182, south + 1]).coordinates[0]);

  const geometry = cutAtAntimeridian({ type: 'Polygon', coordinates: [shell, ...holes] });

  expect(listRingBounds(geometry).map((rings) => rings.map(([, south]) => south))).toEqual([
    [0, 1],
    [4, 5],
    [0],
  ]);
});

test('cuts a polygon that is wider than the world at both ends', () => {
  const { coordinates } = cutAtAntimeridian(createRectangle([-181, 0, 182, 1]));

  expect(coordinates.map(([shell]) => calculatePlanarArea(shell)).sort()).toEqual([1, 2, 360]);
});

test('keeps the area of a polygon with vertices and edges on 180°', () => {
  // The left and right sides of each row of the polygon, so that it never crosses itself.
  const row = fc.tuple(fc.integer({ min: 177, max: 182 }), fc.integer({ min: 1, max: 3 }));
  const property = fc.property(fc.array(row, { minLength: 2 }), (rows) => {
    const left = rows.map(([west], latitude) => [west, latitude]);
    const right = rows.map(([west, width], latitude) => [west + width, latitude]);
    const polygon = createPolygon([...right, ...left.reverse()]);

    const rings = listPaths(cutAtAntimeridian(polygon));

    const area = rings.reduce((sum, ring) => sum + calculatePlanarArea(ring), 0);
    expect(area).toBeCloseTo(calculatePlanarArea(polygon.coordinates[0]), 6);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('keeps a hole whose repeated vertex touches 180°', () => {
  const [shell] = createRectangle([178, 0, 182, 4]).coordinates;
  const [hole] = createPolygon([
    [179, 1],
    [180, 2],
    [180, 2],
    [179, 3],
  ]).coordinates;

  const geometry = cutAtAntimeridian({ type: 'Polygon', coordinates: [shell, hole] });

  expect(listRingBounds(geometry)).toContainEqual([
    [178, 0, 180, 4],
    [179, 1, 180, 3],
  ]);
});

// Converting from another coordinate system leaves such neighbors of 180°.
describe.each([179.99999999999997, 180.00000000000003])('with a vertex at %d°', (longitude) => {
  test('cuts a polygon', () => {
    const polygon = createPolygon([
      [179, 0],
      [longitude, 0],
      [181, 0],
      [181, 1],
      [179, 1],
    ]);

    expect(listRingBounds(cutAtAntimeridian(polygon))).toEqual([
      [[-180, 0, -179, 1]],
      [[179, 0, 180, 1]],
    ]);
  });

  test('moves a line that starts there into range as one part', () => {
    const coordinates = [
      [longitude, 0, 10],
      [181, 1, 20],
    ];

    expect(cutAtAntimeridian({ type: 'LineString', coordinates }).coordinates).toEqual([
      [
        [-180, 0, 10],
        [-179, 1, 20],
      ],
    ]);
  });
});

test('cuts no sliver off a polar polygon that passes 180° by a rounding error', () => {
  const polygon = createRectangle([-180, -90, 180.00000000000014, -70]);

  expect(listRingBounds(cutAtAntimeridian(polygon))).toEqual([[[-180, -90, 180, -70]]]);
});
