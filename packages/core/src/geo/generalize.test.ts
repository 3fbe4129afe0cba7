import { createLine, createPolygon } from '../../testing/shapes.ts';
import { generalizeGeometryInSteps } from './generalize.ts';
import { runSteps } from './steps.ts';

const BOUNDS = [0, 0, 10, 10];

const generalizeGeometry = (...parameters) => runSteps(generalizeGeometryInSteps(...parameters));

test.each([
  ['drops vertices closer than the tolerance', '1 1, 1.1 1, 1.2 1, 5 5', '1 1, 5 5'],
  ['keeps the last vertex', '1 1, 1.1 1', '1 1, 1.1 1'],
  ['drops a run beyond one side', '5 5, 12 5, 14 7, 13 9, 5 9', '5 5, 12 5, 13 9, 5 9'],
  ['keeps a corner that leads around the bounds', '12 5, 12 12, 5 12', '12 5, 12 12, 5 12'],
])('%s', (_, lineText, expectedText) => {
  expect(generalizeGeometry(createLine(lineText), BOUNDS, 0.5)).toEqual(createLine(expectedText));
});

test('keeps a polygon that surrounds the bounds', () => {
  const polygon = createPolygon('-5 -5, 15 -5, 15 15, -5 15');

  expect(generalizeGeometry(polygon, BOUNDS, 0.5)).toEqual(polygon);
});

test('keeps only the ends of a run that spans many sections beyond one side', () => {
  const run = Array.from({ length: 1000 }, (_, index) => [11 + index, 5]);
  const line = { type: 'LineString', coordinates: [[5, 5], ...run, [5, 9]] };

  expect(generalizeGeometry(line, BOUNDS, 0.5)).toEqual(createLine('5 5, 11 5, 1010 5, 5 9'));
});
