import { createRectangle } from '../../testing/factories.ts';
import { calculateBounds } from '../geo/bounds.ts';
import { cutAtAntimeridian } from './antimeridian.ts';

/** Returns the bounds of each ring of each part, from south-west to north-east. */
function listRingBounds({ coordinates }) {
  return coordinates
    .map((rings) => rings.map((ring) => calculateBounds(ring)))
    .sort(([first], [second]) => first[0] - second[0] || first[1] - second[1]);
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
