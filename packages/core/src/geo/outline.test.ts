import { area, EndType, inflatePaths, JoinType } from 'clipper2-ts';
import * as fc from 'fast-check';
import { createPolygon } from '../../testing/shapes.ts';
import { traceOutlines } from './outline.ts';
import { closeRing } from './planar.ts';
import { runSteps } from './steps.ts';

/** Clipper works on integers. */
const CLIPPER_SCALE = 1e6;

function toClipperPath(path) {
  return path.map(([x, y]) => ({
    x: Math.round(x * CLIPPER_SCALE),
    y: Math.round(y * CLIPPER_SCALE),
  }));
}

/** Returns the planar area of each outline, smallest first. */
function listOutlineAreas(path) {
  return runSteps(traceOutlines(path))
    .map((ring) => area(toClipperPath(ring)) / CLIPPER_SCALE ** 2)
    .sort((first, second) => first - second);
}

test.each([
  ['parts a figure of eight', '-1 -1, 2 2, 2 -2, -1 1', [1, 4]],
  ['fills an inner loop', '0 0, 4 0, 4 4, 1 1, 3 1, 0 4', [12]],
  ['parts regions that touch at a vertex', '0 0, 1 1, 3 1, 3 3, 1 1, 1 0', [0.5, 2]],
  ['cuts off a dead end', '0 0, 2 0, 5 0, 2 0, 2 2, 0 2', [0, 4]],
])('%s', (_, ringText, expectedAreas) => {
  expect(listOutlineAreas(createPolygon(ringText).coordinates[0])).toEqual(expectedAreas);
});

function calculateOutlineArea(path) {
  return listOutlineAreas(path).reduce((sum, value) => sum + value, 0);
}

function calculateClipperArea(path) {
  const strokes = inflatePaths([toClipperPath(path)], 5, JoinType.Square, EndType.Square);
  return Math.max(0, ...strokes.map(area)) / CLIPPER_SCALE ** 2;
}

test('encloses what Clipper’s outline of the same scribble does', () => {
  // Tenths are inexact in binary, so collinear edges become nearly collinear.
  const coordinate = fc.integer({ min: 0, max: 5 }).map((step) => step / 10);
  const scribble = fc.array(fc.tuple(coordinate, coordinate), {
    minLength: 3,
    maxLength: 30,
    size: 'max',
  });

  fc.assert(
    fc.property(scribble.map(closeRing), (path) => {
      expect(calculateOutlineArea(path)).toBeCloseTo(calculateClipperArea(path), 3);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('encloses the same for a path with thousands of crossings, which it traces by halves', () => {
  const path = closeRing(
    Array.from({ length: 150 }, (_, index) => [Math.sin(index ** 2), Math.cos(index ** 3)]),
  );

  expect(calculateOutlineArea(path)).toBeCloseTo(calculateClipperArea(path), 3);
});
