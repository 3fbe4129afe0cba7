import { createPoint } from '../../testing/factories.ts';
import { createLine, createPolygon, parsePath } from '../../testing/shapes.ts';
import { addVertex, startHole } from './sketch-edits.ts';
import {
  convertToGeometry,
  convertToSketch,
  createSketch,
  listDisplayGeometries,
} from './sketch.ts';

const SHELL = '0 0, 8 0, 8 8';
const HOLE = '5 1, 7 1, 7 3';

test.each([
  { type: 'Point', coordinates: [1, 2, 3] },
  { type: 'MultiPoint', coordinates: parsePath('1 2') },
  createLine('179 0 5, 181 1 6'),
  { type: 'MultiLineString', coordinates: [parsePath('0 0, 1 1'), parsePath('2 2, 3 3, 2 2')] },
  createPolygon('0 0 1, 8 0 2, 8 8 3', HOLE),
  {
    type: 'MultiPolygon',
    coordinates: [
      createPolygon(SHELL, HOLE).coordinates,
      createPolygon('9 0, 10 0, 10 1').coordinates,
    ],
  },
])('a $type survives a round trip through JSON', (geometry) => {
  const sketch = JSON.parse(JSON.stringify(convertToSketch(geometry)));

  expect(convertToGeometry(sketch)).toEqual(geometry);
});

test('an empty sketch has no geometry', () => {
  expect(convertToGeometry(createSketch('polygon'))).toBeNull();
});

test('an unfinished hole is displayed as a line over its polygon', () => {
  const sketch = parsePath('5 1, 7 1').reduce(
    addVertex,
    startHole(convertToSketch(createPolygon(SHELL))),
  );

  expect(listDisplayGeometries(sketch)).toEqual([createPolygon(SHELL), createLine('5 1, 7 1')]);
});

test('the first vertex of a line is displayed as a point', () => {
  expect(listDisplayGeometries(addVertex(createSketch('line'), [1, 2]))).toEqual([
    createPoint(1, 2),
  ]);
});
