import { createPolygon } from '../../testing/shapes.ts';
import { buildPolygons } from './buffer-polygons.ts';
import { openRing } from './planar.ts';
import { runSteps } from './steps.ts';

const PLANE = {
  toPoint: ([x, y]) => ({ x, y }),
  toPosition: ({ x, y }) => [x, y],
};

const SHELL = '0 0, 900 0, 900 900, 0 900';

function createRing(ringText) {
  return createPolygon(ringText).coordinates[0];
}

function nestRings(...rings) {
  const outlines = rings.map((ring) => openRing(ring).map(PLANE.toPoint));
  return runSteps(buildPolygons(outlines, PLANE));
}

test('keeps a hole whose first vertex touches its shell', () => {
  const rings = [SHELL, '900 400, 500 200, 500 600'].map(createRing);

  expect(nestRings(...rings)).toEqual([rings]);
});

test('gives a hole to the shell around it, not to an island that touches it', () => {
  const [shell, hole, island] = [
    SHELL,
    '100 400, 400 800, 800 400, 400 100',
    '100 400, 400 200, 700 400, 400 700',
  ].map(createRing);

  expect(nestRings(shell, hole, island)).toEqual([[shell, hole], [island]]);
});

test('gives a hole in an island to the island', () => {
  const [shell, hole, island, islandHole] = [
    SHELL,
    '100 100, 100 800, 800 800, 800 100',
    '200 200, 700 200, 700 700, 200 700',
    '300 300, 300 600, 600 600, 600 300',
  ].map(createRing);

  expect(nestRings(islandHole, shell, hole, island)).toEqual([
    [shell, hole],
    [island, islandHole],
  ]);
});
