import * as fc from 'fast-check';
import { offsetPosition, parseMetricPath } from '../../testing/shapes.ts';
import { findNearestPosition } from './nearest.ts';
import { simplifyPath } from './simplify.ts';

test.each([
  ['drops a vertex within the tolerance', '0 0, 0.9 50, 0 100', '0 0, 0 100'],
  ['keeps a vertex beyond the tolerance', '0 0, 1.1 50, 0 100', '0 0, 1.1 50, 0 100'],
  ['keeps the turn of a path that doubles back', '0 0, 100 0, 50 0', '0 0, 100 0, 50 0'],
  ['keeps the corners of a closed ring', '0 0, 5 0, 9 0, 9 9, 0 0', '0 0, 9 0, 9 9, 0 0'],
  ['keeps a single position', '0 0', '0 0'],
])('%s', (_, pathText, expectedText) => {
  expect(simplifyPath(parseMetricPath(pathText), 1)).toEqual(parseMetricPath(expectedText));
});

test('returns an empty path unchanged', () => {
  expect(simplifyPath([], 1)).toEqual([]);
});

test('stays within the tolerance of every original position', async () => {
  const offsetM = fc.integer({ min: -20, max: 20 });
  const offsetsArbitrary = fc.array(fc.tuple(offsetM, offsetM), {
    minLength: 2,
    maxLength: 40,
    size: 'max',
  });

  await fc.assert(
    fc.property(offsetsArbitrary, (offsets) => {
      const path = offsets.map((offset) => offsetPosition(offset));
      const line = { type: 'LineString', coordinates: simplifyPath(path, 5) };
      const distancesM = path.map((position) => findNearestPosition(line, position).distanceM);
      expect(Math.max(...distancesM)).toBeLessThan(5.001);
    }),
    { seed: 6 },
  );
});
