import { createLine, createPolygon, matchNumbers, parsePath } from '../../testing/shapes.ts';
import { addVertex } from './sketch-edits.ts';
import {
  calculateActiveEdgeLengthM,
  dragHandle,
  getOuterNormal,
  listAdjacentPositions,
  listHandles,
} from './sketch-handles.ts';
import { convertToGeometry, convertToSketch } from './sketch.ts';

const BOUNDS = [-10, -10, 10, 10];

/** A degree is 91 px wide at this zoom. */
const ZOOM = 6;

const createRef = (vertexIndex) => ({ partIndex: 0, pathIndex: 0, vertexIndex });

function listHandlesOfKind(kind, geometry, bounds = BOUNDS) {
  const handles = listHandles(convertToSketch(geometry), bounds, ZOOM);
  return handles.filter((handle) => handle.kind === kind);
}

function createLongLine() {
  const coordinates = Array.from({ length: 100_000 }, (_, index) => [index / 10_000, 0]);
  return { type: 'LineString', coordinates };
}

describe('vertex handles', () => {
  test('are those in view, however long the line is', () => {
    const handles = listHandlesOfKind('vertex', createLongLine(), [4.99995, -1, 5.00025, 1]);

    expect(handles.map(({ ref }) => ref.vertexIndex)).toEqual([50_000, 50_001, 50_002]);
  });

  test('are withheld when too many are in view', () => {
    expect(listHandles(convertToSketch(createLongLine()), BOUNDS, ZOOM)).toBeNull();
  });

  test('are found from the other side of 180°', () => {
    const handles = listHandlesOfKind('vertex', createLine('179 0, 181 0'), [-180, -1, -178, 1]);

    expect(handles.map(({ position }) => position)).toEqual([[181, 0]]);
  });
});

describe('midpoint handles', () => {
  test('include the closing edge of a ring', () => {
    const midpoints = listHandlesOfKind('midpoint', createPolygon('0 0, 4 4, 8 0'));

    expect(midpoints.at(-1)).toMatchObject({ ref: createRef(3), position: matchNumbers([4, 0]) });
  });

  test('interpolate the altitude', () => {
    const [midpoint] = listHandlesOfKind('midpoint', createLine('0 0 10, 2 0 20'));

    expect(midpoint.position).toEqual(matchNumbers([1, 0, 15]));
  });

  test('are left off an edge that is short on the screen', () => {
    expect(listHandlesOfKind('midpoint', createLine('0 0, 0.5 0'))).toEqual([]);
  });
});

describe('dragging a midpoint', () => {
  const line = createLine('0 0 10, 2 0 20');
  const [midpoint] = listHandlesOfKind('midpoint', line);
  const dragged = dragHandle(convertToSketch(line), midpoint, [1, 1]);

  test('inserts a vertex with the interpolated altitude', () => {
    expect(convertToGeometry(dragged)).toEqual(createLine('0 0 10, 1 1 15, 2 0 20'));
  });

  test('leaves the next vertex to extend the end', () => {
    expect(convertToGeometry(addVertex(dragged, [3, 3])).coordinates.at(-1)).toEqual([3, 3]);
  });
});

test.each([
  ['a ring wraps around', createPolygon('0 0, 4 4, 8 0'), '8 0, 0 0, 4 4'],
  ['a line does not', createLine('0 0, 4 4, 8 0'), '0 0, 4 4'],
])('for the neighbours of the first vertex, %s', (_, geometry, expectedText) => {
  expect(listAdjacentPositions(convertToSketch(geometry), createRef(0))).toEqual(
    parsePath(expectedText),
  );
});

test.each(['0 0, 2 0', '2 0, 0 0'])('the normal of %s points down, away from the north', (text) => {
  expect(getOuterNormal(parsePath(text), [1, 5]).y).toBeGreaterThan(0);
});

test('the active edge is the last one while nothing is selected', () => {
  const sketch = convertToSketch(createLine('0 0, 0 5, 0 6'));

  expect(calculateActiveEdgeLengthM(sketch)).toBeCloseTo(111_195, 0);
});
