import { parsePath } from '../../testing/shapes.ts';
import {
  calculateBounds,
  containsBounds,
  intersectsBounds,
  unionBounds,
  wrapBounds,
} from './bounds.ts';

test('bounds continue past 180° with their positions', () => {
  expect(calculateBounds(parsePath('181 2, 179 5, 180 -1'))).toEqual([179, -1, 181, 5]);
});

test('wrapping keeps the width', () => {
  expect(wrapBounds([-181, 0, -179, 1])).toEqual([179, 0, 181, 1]);
});

test('a union spans 180° where that is shorter', () => {
  expect(
    unionBounds([
      [178, 0, 179, 1],
      [-179, 2, -178, 3],
    ]),
  ).toEqual([178, 0, 182, 3]);
});

test('the union of nothing is null', () => {
  expect(unionBounds([])).toBeNull();
});

test.each([
  [[-179.5, 0, -178, 1], true],
  [[181, 1, 182, 2], true],
  [[-178, 0, -177, 1], false],
  [[179, 2, 181, 3], false],
])('a box across 180° intersects %j: %s', (bounds, expected) => {
  expect(intersectsBounds([179, 0, 181, 1], bounds)).toBe(expected);
});

test.each([
  [[179, 0, 181, 1], [-179.8, 0, -179.2, 1], true],
  [[179, 0, 181, 1], [-179.8, 0, -178, 1], false],
  [[-180, -90, 180, 90], [179, 0, 181, 1], true],
])('%j contains %j: %s', (outer, inner, expected) => {
  expect(containsBounds(outer, inner)).toBe(expected);
});
