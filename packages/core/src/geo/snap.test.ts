import { createPoint } from '../../testing/factories.ts';
import { createLine, matchNumbers } from '../../testing/shapes.ts';
import { buildSnapIndex, findSnap } from './snap.ts';

/** At this zoom one pixel is 0.001° on the equator. */
const camera = { center: [0, 0], zoom: Math.log2(360_000 / 512) };

function snapTo(targets, position) {
  return findSnap(position, { index: buildSnapIndex(targets), camera });
}

test('copies a vertex bit for bit, without its altitude', () => {
  const vertex = [0.1 + 0.2, 1 / 3];
  const targets = [
    {
      type: 'LineString',
      coordinates: [
        [...vertex, 50],
        [1, 1, 50],
      ],
    },
  ];

  expect(snapTo(targets, [0.305, 0.33])).toEqual({
    kind: 'vertex',
    position: vertex,
  });
});

test('prefers a vertex to a nearer edge', () => {
  const targets = [createLine('0 0, 1 0'), createPoint(0.5, 0.012)];

  expect(snapTo(targets, [0.5, 0.001])).toEqual({
    kind: 'vertex',
    position: [0.5, 0.012],
  });
});

test('chooses the nearest vertex', () => {
  const targets = [createPoint(0.009, 0), createPoint(0.002, 0), createPoint(-0.005, 0)];

  expect(snapTo(targets, [0, 0]).position).toEqual([0.002, 0]);
});

test('snaps to an edge 15 pixels away', () => {
  expect(snapTo([createLine('0 0, 1 0')], [0.5, 0.015])).toEqual({
    kind: 'edge',
    position: matchNumbers([0.5, 0]),
  });
});

test('ignores a vertex 17 pixels away on the diagonal', () => {
  expect(snapTo([createPoint(0, 0)], [0.012, 0.012])).toBeNull();
});

test('snaps across 180°', () => {
  expect(snapTo([createPoint(-179.999, 0)], [179.999, 0]).position).toEqual([-179.999, 0]);
});

test('finds nothing without targets', () => {
  expect(snapTo([], [0, 0])).toBeNull();
});
