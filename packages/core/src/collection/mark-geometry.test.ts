import { createArrowMark, createTextMark } from '../../testing/marks.ts';
import { calculateScreenDistancePx } from '../geo/mercator.ts';
import { translatePosition } from '../geo/stroke.ts';
import {
  dragMark,
  findCoveredMarkIds,
  findMarkAt,
  listMarkPaths,
  translateMark,
} from './mark-geometry.ts';

const ZOOM = 16;

const getTap = (x, y) => translatePosition([10, 47.5], { x, y }, ZOOM);

test.each([
  ['an arrow from 20 px beside it', createArrowMark(), 100, 20, true],
  ['an arrow from 30 px beside it', createArrowMark(), 100, 30, false],
  ['a text from its last letter', createTextMark(), 50, 0, true],
  ['a text from 50 px below it', createTextMark(), 0, 50, false],
])('hit-tests %s', (_, mark, x, y, isHit) => {
  expect(findMarkAt([mark], getTap(x, y), ZOOM)).toBe(isHit ? mark : null);
});

test('prefers the upper of two marks under a tap', () => {
  const marks = [createTextMark(), createTextMark()];

  expect(findMarkAt(marks, getTap(0, 0), ZOOM)).toBe(marks[1]);
});

test('moves both ends of an arrow', () => {
  // At zoom 0, 512 pixels span 360°.
  const { geometry } = translateMark(createArrowMark(), { x: 128, y: 0 }, 0);

  expect(geometry.coordinates.flat()).toEqual(
    [100, 47.5, 100.01, 47.5].map((value) => expect.closeTo(value, 9)),
  );
});

test.each([
  ['its tail moves only the tail', 0, [true, false]],
  ['its shaft moves both ends', 400, [true, true]],
])('dragging an arrow by %s', (_, x, expected) => {
  const { geometry } = dragMark(createArrowMark(), getTap(x, 0), { x: 0, y: -50 }, ZOOM);

  expect(geometry.coordinates.map(([, latitude]) => latitude > 47.5001)).toEqual(expected);
});

test('shrinks the head of an arrow to half its length', () => {
  // 0.01° are 14.56 px at zoom 10.
  const [, [barbEnd, tip]] = listMarkPaths(createArrowMark(), 10);

  expect(calculateScreenDistancePx(barbEnd, tip, 10)).toBeCloseTo(7.28, 1);
});

describe('findCoveredMarkIds', () => {
  // "Gate" is about 40 px wide.
  const createLabel = (id, x) => ({
    mark: { id, kind: 'text', text: 'Gate', widthPx: 4 },
    x,
    y: 0,
  });

  test('gives way to the later of two texts that overlap', () => {
    expect(findCoveredMarkIds([createLabel('a', 0), createLabel('b', 10)])).toEqual(new Set(['a']));
  });

  test('keeps a text that only a covered one overlaps', () => {
    const labels = [createLabel('a', 0), createLabel('b', 30), createLabel('c', 60)];

    expect(findCoveredMarkIds(labels)).toEqual(new Set(['b']));
  });
});
