import { unwrapLongitude, wrapLongitude } from './angles.ts';

test.each([
  [181, -179],
  [180, -180],
  [-180, -180],
  [-541, 179],
  [179.99999999999997, 179.99999999999997],
])('wraps %d to %d', (longitude, expected) => {
  expect(wrapLongitude(longitude)).toBe(expected);
});

test.each([
  [-179, 179, 181],
  [179, -179, -181],
  [0.1, 100, 0.1],
])('unwraps %d near %d to %d', (longitude, reference, expected) => {
  expect(unwrapLongitude(longitude, reference)).toBe(expected);
});
