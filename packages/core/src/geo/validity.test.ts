import * as fc from 'fast-check';
import { createPoint } from '../../testing/factories.ts';
import { createLine, createPolygon } from '../../testing/shapes.ts';
import { findGeometryProblem } from './validity.ts';

const SQUARE = '0 0, 10 0, 10 10, 0 10';

function createMultiPolygon(...shellTexts) {
  return {
    type: 'MultiPolygon',
    coordinates: shellTexts.map((text) => createPolygon(text).coordinates),
  };
}

test.each([
  ['a point', createPoint()],
  ['a line that crosses itself', createLine('0 0, 2 2, 2 0, 0 2')],
  ['repeated consecutive vertices', createPolygon('0 0, 0 0, 4 0, 4 0, 4 4, 0 0')],
  ['a vertex in the middle of a straight edge', createPolygon('0 0, 2 0, 4 0, 4 4')],
  ['a polygon across 180°', createPolygon('179 0, 181 0, 181 1, 179 1')],
  ['a triangle of centimetres', createPolygon('10 47, 10.0000001 47, 10 47.0000001')],
  ['two separate holes', createPolygon(SQUARE, '1 1, 3 1, 3 3', '5 1, 7 1, 7 3')],
  ['a hole that touches its shell once', createPolygon(SQUARE, '10 5, 8 4, 8 6')],
  ['parts that share a border', createMultiPolygon(SQUARE, '10 0, 12 0, 10 10')],
])('accepts %s', (_, geometry) => {
  expect(findGeometryProblem(geometry)).toBeNull();
});

test.each([
  ['no geometry', null, 'too_few_vertices'],
  ['a line of one repeated vertex', createLine('1 1, 1 1'), 'too_few_vertices'],
  ['a ring of two distinct vertices', createPolygon('0 0, 1 1, 0 0, 1 1'), 'too_few_vertices'],
  ['an unfinished hole', createPolygon(SQUARE, '1 1, 2 2'), 'too_few_vertices'],
  ['collinear decimal coordinates', createPolygon('10 47, 10.1 47.1, 10.3 47.3'), 'zero_area'],
  ['a spike that doubles back', createPolygon('0 0, 4 0, 6 0, 5 0, 4 4'), 'self_intersection'],
  ['parts that cross', createMultiPolygon(SQUARE, '9 1, 12 1, 12 3'), 'self_intersection'],
  ['a hole beside its shell', createPolygon(SQUARE, '-3 1, -1 1, -1 3'), 'hole_outside_shell'],
  ['an outside hole that touches', createPolygon(SQUARE, '0 5, -2 4, -2 6'), 'hole_outside_shell'],
  ['a hole around its shell', createPolygon('1 1, 3 1, 3 3', SQUARE), 'hole_outside_shell'],
  ['a hole across its shell', createPolygon(SQUARE, '9 1, 12 1, 12 3'), 'hole_crosses_shell'],
  [
    'a hole that leaves at its vertices',
    createPolygon(SQUARE, '8 5, 10 4, 12 5, 10 6'),
    'hole_crosses_shell',
  ],
  ['holes that cross', createPolygon(SQUARE, '1 1, 5 1, 5 5', '4 2, 8 2, 8 4'), 'holes_overlap'],
  ['a hole in a hole', createPolygon(SQUARE, '1 1, 9 1, 9 9', '6 2, 8 2, 8 4'), 'holes_overlap'],
])('rejects %s', (_, geometry, kind) => {
  expect(findGeometryProblem(geometry)?.kind).toBe(kind);
});

test.each([
  ['between two edges', '0 0, 4 4, 4 0, 0 4', [2, 2]],
  ['at a vertex on an edge', '0 0, 1 1, 4 4, 2 0, 0 2', [1, 1]],
  ['at a vertex visited twice', '0 0, 2 2, 4 4, 4 0, 2 2, 0 4', [2, 2]],
])('locates a crossing %s', (_, ringText, position) => {
  expect(findGeometryProblem(createPolygon(ringText))).toEqual({
    kind: 'self_intersection',
    position,
  });
});

test('finds the only crossing among 100,000 vertices', () => {
  const ring = Array.from({ length: 100_000 }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / 100_000;
    return [Math.cos(angleRad), Math.sin(angleRad)];
  });
  [ring[75_000], ring[75_001]] = [ring[75_001], ring[75_000]];

  const problem = findGeometryProblem({ type: 'Polygon', coordinates: [[...ring, ring[0]]] });

  expect(problem.position).toEqual([expect.closeTo(0, 3), expect.closeTo(-1, 3)]);
});

const subtract = (first, second) => [first[0] - second[0], first[1] - second[1]];
const cross = (first, second) => first[0] * second[1] - first[1] * second[0];
const dot = (first, second) => first[0] * second[0] + first[1] * second[1];

/** Solves the parametric line equations in small integers, where doubles are exact. */
function edgesIntersect(first, second) {
  const offset = subtract(second.start, first.start);
  const denominator = cross(first.direction, second.direction);
  if (denominator !== 0) {
    return [cross(offset, first.direction), cross(offset, second.direction)]
      .map((numerator) => numerator * Math.sign(denominator))
      .every((numerator) => numerator >= 0 && numerator <= Math.abs(denominator));
  }
  if (cross(offset, first.direction) !== 0) return false;
  const start = dot(offset, first.direction);
  const end = start + dot(second.direction, first.direction);
  return Math.max(start, end) >= 0 && Math.min(start, end) <= dot(first.direction, first.direction);
}

function isSimpleByBruteForce(vertices) {
  const edges = vertices
    .map((start, index) => ({
      start,
      direction: subtract(vertices[(index + 1) % vertices.length], start),
    }))
    .filter(({ direction }) => dot(direction, direction) > 0);
  const conflicts = (first, second, indexDelta) =>
    indexDelta === 1 || indexDelta === edges.length - 1
      ? cross(first.direction, second.direction) === 0 && dot(first.direction, second.direction) < 0
      : edgesIntersect(first, second);
  const hasConflict = edges.some((first, index) =>
    edges.slice(index + 1).some((second, offset) => conflicts(first, second, offset + 1)),
  );
  return edges.length >= 3 && !hasConflict;
}

function createRingArbitrary(radius, maxLength) {
  const coordinate = fc.integer({ min: -radius, max: radius });
  return fc.array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength, size: 'max' });
}

function sortByAngle(vertices) {
  return [...vertices].sort((first, second) => Math.atan2(...first) - Math.atan2(...second));
}

test.each([
  ['small rings full of degenerate cases', createRingArbitrary(2, 7)],
  ['large, nearly simple rings', createRingArbitrary(30, 60).map(sortByAngle)],
])('agrees with a brute-force check on %s', async (_, ringArbitrary) => {
  const outcomes = new Set();

  await fc.assert(
    fc.property(ringArbitrary, (vertices) => {
      // A power of two keeps the coordinates exact; one unit is about 1.7 m.
      const ring = [...vertices, vertices[0]].map(([x, y]) => [10 + x / 65_536, 47 + y / 65_536]);
      const isValid = findGeometryProblem({ type: 'Polygon', coordinates: [ring] }) === null;
      outcomes.add(isValid);
      return isValid === isSimpleByBruteForce(vertices);
    }),
    { seed: 3, numRuns: 3000 },
  );

  expect(outcomes).toEqual(new Set([true, false]));
});
