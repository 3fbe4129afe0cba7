import { buildGeoUri, formatDecimalDegrees } from './coordinate-text.ts';

test.each([
  [[4.5938084, 51.1889556], '51.188956, 4.593808'],
  [[181.5, -17, 300], '-17.000000, -178.500000'],
  [[-0.0000001, -0], '0.000000, 0.000000'],
])('formats %j as %s', (position, expected) => {
  expect(formatDecimalDegrees(position)).toBe(expected);
});

test('builds a geo URI with the latitude first', () => {
  expect(buildGeoUri([-70.25, -33.5])).toBe('geo:-33.500000,-70.250000');
});
