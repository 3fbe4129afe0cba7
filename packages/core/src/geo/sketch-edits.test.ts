import { createPoint } from '../../testing/factories.ts';
import { createLine, createPolygon, parsePath } from '../../testing/shapes.ts';
import {
  addVertex,
  deleteVertex,
  finishHole,
  moveVertex,
  selectVertex,
  startHole,
} from './sketch-edits.ts';
import { convertToGeometry, convertToSketch, createSketch, getActivePosition } from './sketch.ts';

const SHELL = '0 0, 8 0, 8 8';
const HOLE = '5 1, 7 1, 7 3';

function createRef(vertexIndex, pathIndex = 0, partIndex = 0) {
  return { partIndex, pathIndex, vertexIndex };
}

function addVertices(sketch, text) {
  return parsePath(text).reduce(addVertex, sketch);
}

function deleteTriangle(sketch, ref) {
  return [ref, ref, ref].reduce(deleteVertex, sketch);
}

describe('addVertex', () => {
  test('appends to the current path', () => {
    expect(convertToGeometry(addVertices(createSketch('polygon'), SHELL))).toEqual(
      createPolygon(SHELL),
    );
  });

  test('continues after the selected vertex', () => {
    const sketch = selectVertex(convertToSketch(createLine('0 0, 3 0')), createRef(0));

    expect(convertToGeometry(addVertices(sketch, '1 1, 2 1'))).toEqual(
      createLine('0 0, 1 1, 2 1, 3 0'),
    );
  });

  test('moves a single point, and wraps its longitude', () => {
    expect(convertToGeometry(addVertices(createSketch('point'), '179 1, 181 2'))).toEqual(
      createPoint(-179, 2),
    );
  });

  test('adds a part to a multipoint', () => {
    const sketch = convertToSketch({ type: 'MultiPoint', coordinates: [[1, 1]] });

    expect(convertToGeometry(addVertex(sketch, [2, 2])).coordinates).toEqual(parsePath('1 1, 2 2'));
  });

  test('keeps longitudes continuous across 180°', () => {
    expect(convertToGeometry(addVertices(createSketch('line'), '179 0, -179 0'))).toEqual(
      createLine('179 0, 181 0'),
    );
  });

  test('leaves its input unchanged, so that undo can keep it', () => {
    const sketch = createSketch('line');

    addVertex(sketch, [1, 1]);

    expect(sketch.parts).toEqual([[[]]]);
  });
});

test('moving the first vertex of a ring keeps it closed and keeps the altitude', () => {
  const sketch = convertToSketch(createPolygon('0 0 7, 8 0 7, 8 8 7'));

  expect(convertToGeometry(moveVertex(sketch, createRef(0), [1, 0]))).toEqual(
    createPolygon('1 0 7, 8 0 7, 8 8 7'),
  );
});

describe('holes', () => {
  test('receive the vertices added after they start', () => {
    const sketch = startHole(convertToSketch(createPolygon(SHELL)));

    expect(convertToGeometry(addVertices(sketch, HOLE))).toEqual(createPolygon(SHELL, HOLE));
  });

  test('follow their shell across 180°', () => {
    const sketch = startHole(convertToSketch(createPolygon('179 0, 183 0, 183 4')));

    expect(getActivePosition(addVertex(sketch, [-178, 1]))).toEqual([182, 1]);
  });

  test('are removed when finished while empty', () => {
    const sketch = convertToSketch(createPolygon(SHELL));

    expect(finishHole(startHole(sketch))).toEqual(sketch);
  });

  test('are left out of the geometry while empty', () => {
    expect(convertToGeometry(startHole(convertToSketch(createPolygon(SHELL))))).toEqual(
      createPolygon(SHELL),
    );
  });

  test('cannot start in an unfinished shell', () => {
    const sketch = addVertices(createSketch('polygon'), '0 0, 1 1');

    expect(startHole(sketch)).toBe(sketch);
  });
});

describe('deleteVertex', () => {
  test('removes an emptied hole', () => {
    const sketch = deleteTriangle(convertToSketch(createPolygon(SHELL, HOLE)), createRef(0, 1));

    expect(sketch).toEqual(convertToSketch(createPolygon(SHELL)));
  });

  test('removes an emptied part with its holes', () => {
    const keptPart = createPolygon('9 0, 10 0, 10 1').coordinates;
    const coordinates = [keptPart, createPolygon(SHELL, HOLE).coordinates];

    const sketch = deleteTriangle(
      convertToSketch({ type: 'MultiPolygon', coordinates }),
      createRef(0, 0, 1),
    );

    expect(sketch).toEqual(convertToSketch({ type: 'MultiPolygon', coordinates: [keptPart] }));
  });

  test('leaves an empty sketch after the last vertex', () => {
    expect(deleteVertex(convertToSketch(createPoint()), createRef(0))).toEqual(
      createSketch('point'),
    );
  });
});
