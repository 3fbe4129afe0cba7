import { getRoutePoint } from './simulated-route.ts';

// 0.001° along the equator or a meridian is 111.2 m.
const route = [
  [0, 0, 100],
  [0.001, 0, 100],
  [0.001, 0.001, 120],
];

test('interpolates position and altitude within a later segment', () => {
  expect(getRoutePoint(route, 111.2 * 1.5).position).toEqual([
    expect.closeTo(0.001, 6),
    expect.closeTo(0.0005, 6),
    expect.closeTo(110, 1),
  ]);
});

test('takes the course from the current segment', () => {
  expect(getRoutePoint(route, 50).courseDeg).toBeCloseTo(90);
});

test('returns null beyond the end of the route', () => {
  expect(getRoutePoint(route, 223)).toBeNull();
});
