import { createSpline, offsetStation, parsePoints, sampleStations } from './geometry.ts';

test('carries the station spacing around a corner', () => {
  const stations = sampleStations(parsePoints('0,0 15,0 15,20'), 10);

  expect(stations.map(({ x, y }) => [Math.round(x), Math.round(y)])).toEqual([
    [0, 0],
    [10, 0],
    [15, 5],
    [15, 15],
  ]);
});

test('offsets an eastbound station to the south for a positive acrossM', () => {
  expect(offsetStation({ x: 1, y: 1, angleRad: 0 }, 2, 5)).toMatchObject({ x: 3, y: 6 });
});

test('passes a spline through each control point', () => {
  const spline = createSpline('0,0 100,50 200,0');

  expect(spline).toEqual(expect.arrayContaining(parsePoints('0,0 100,50 200,0')));
});
