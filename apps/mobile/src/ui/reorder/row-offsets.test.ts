import { findDropIndex, getRowOffset } from './row-offsets.ts';

const heights = [60, 60, 120, 60];

test.each([
  [0, 1],
  [-29, 1],
  [-31, 0],
  [59, 1],
  [61, 2],
  [151, 3],
  [9000, 3],
])('drops the second row, dragged by %d px, at index %d', (offsetY, expectedIndex) => {
  expect(findDropIndex({ fromIndex: 1, offsetY, heights })).toBe(expectedIndex);
});

test('shifts the passed rows by the height of the dragged one', () => {
  const drag = { fromIndex: 2, offsetY: -40, heights };

  expect(heights.map((_, index) => getRowOffset(drag, index))).toEqual([0, 120, 0, 0]);
});
