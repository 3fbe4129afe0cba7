import { parseMetricPath } from '../../testing/shapes.ts';
import { calculateDistanceM, calculatePathLengthM } from './distance.ts';

// Expected values are from PROJ: `geod +R=6371008.8 -I`.
test.each([
  [[10, 47.5], [10.01, 47.5], 751.2231],
  [[-0.12, 51.5], [2.35, 48.85], 343_128.3518],
  [[179.9, -17], [-179.9, -16.9], 24_003.7782],
  [[179.9, -17], [180.1, -16.9], 24_003.7782],
  [[0, 0], [180, 0], 20_015_114.442],
])('the distance from %j to %j is %d m', (from, to, expectedM) => {
  expect(calculateDistanceM(from, to)).toBeCloseTo(expectedM, 3);
});

test('the length of a path is the sum of its segments', () => {
  expect(calculatePathLengthM(parseMetricPath('0 0, 30 0, 30 40'))).toBeCloseTo(70, 3);
});

test('a path of short edges is as long as the great circle that it follows', () => {
  const path = Array.from({ length: 101 }, (_, index) => [10 + index / 10_000, 47.5]);

  expect(calculatePathLengthM(path)).toBeCloseTo(751.2231, 3);
});
