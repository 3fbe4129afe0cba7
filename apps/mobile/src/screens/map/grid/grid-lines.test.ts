import { listGridLines } from './grid-lines.ts';

test('puts a meridian every 22.5° at zoom 0, where the world is 16 cells wide', () => {
  const lines = listGridLines({ bounds: [-30, 1, 30, 2], zoom: 0 });

  expect(lines.map(([[longitude]]) => longitude)).toEqual([-22.5, 0, 22.5]);
});

test('puts a parallel on the equator', () => {
  const lines = listGridLines({ bounds: [1, -1, 2, 1], zoom: 0 });

  expect(lines.map((line) => line.map(([, latitude]) => latitude))).toEqual([[0, 0]]);
});
