import { calculateBearingDeg, getCompassPoint } from './bearing.ts';

// Expected values are from PROJ: `geod +R=6371008.8 -I`.
test.each([
  [[-0.12, 51.5], [2.35, 48.85], 148.210256],
  [[179.9, -17], [-179.9, -16.9], 62.432814],
  [[-74, 40], [139, 35], 333.141608],
])('the bearing from %j to %j is %d°', (from, to, expectedDeg) => {
  expect(calculateBearingDeg(from, to)).toBeCloseTo(expectedDeg, 5);
});

test.each([
  [22, 'N'],
  [23, 'NE'],
  [180, 'S'],
  [350, 'N'],
  [-90, 'W'],
])('%d° is %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});
