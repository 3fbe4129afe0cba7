import { checkFreeSpace } from './free-space.ts';

test.each([
  [300_000_000, 'enough'],
  [300_000_001, 'low'],
  [500_000_000, 'low'],
  [500_000_001, 'insufficient'],
])('rates a write of %i bytes with 500 MB free as %s', async (requiredBytes, level) => {
  const fileSystem = { getFreeBytes: async () => 500_000_000 };

  expect(await checkFreeSpace(fileSystem, requiredBytes)).toEqual({
    level,
    freeBytes: 500_000_000,
  });
});
