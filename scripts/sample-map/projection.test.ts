import { projectPosition, unprojectPoint, WORLD_ORIGIN } from './projection.ts';

test('puts the origin at the centre of the sheet', () => {
  expect(unprojectPoint({ x: 0, y: 0 })).toEqual([10, 47.5]);
});

test("puts the world's origin at Web Mercator's north-west corner", () => {
  expect(unprojectPoint(WORLD_ORIGIN)).toEqual([-180, 85.0511288]);
});

test('inverts the projection', () => {
  expect(unprojectPoint(projectPosition(10.0123, 47.4912))).toEqual([10.0123, 47.4912]);
});
