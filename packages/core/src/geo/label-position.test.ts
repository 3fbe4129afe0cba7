import { createRectangle } from '../../testing/factories.ts';
import { findLabelPosition } from './label-position.ts';

test('labels a point at the point', () => {
  expect(findLabelPosition({ type: 'Point', coordinates: [4, 51, 12] })).toEqual([4, 51]);
});

test('labels a line in the middle of its middle segment', () => {
  const coordinates = [
    [0, 0],
    [2, 0],
    [2, 4],
    [9, 4],
  ];

  expect(findLabelPosition({ type: 'LineString', coordinates })).toEqual([2, 2]);
});

test('labels a polygon beside the hole at its centre', () => {
  const coordinates = [
    [0, 0, 10, 10],
    [2, 4, 6, 6],
  ].map((bounds) => createRectangle(bounds).coordinates[0]);

  expect(findLabelPosition({ type: 'Polygon', coordinates })).toEqual([8, 5]);
});

test('labels the largest part of a multipart polygon', () => {
  const coordinates = [
    [0, 0, 1, 1],
    [10, 10, 14, 14],
  ].map((bounds) => createRectangle(bounds).coordinates);

  expect(findLabelPosition({ type: 'MultiPolygon', coordinates })).toEqual([12, 12]);
});
