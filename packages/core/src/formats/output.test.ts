import { readFileSync } from 'node:fs';
import { createTestPlatform } from '../../testing/platform.ts';
import { encodeUtf8, writeChunks } from './output.ts';

test.each([1, 3])('rejects when the writes of %i chunks fail', async (chunkCount) => {
  const { fileSystem, faults } = createTestPlatform();
  faults.isDiskFull = true;
  const chunks = Array(chunkCount).fill(Uint8Array.of(1));

  await expect(writeChunks(fileSystem, `${fileSystem.cacheDirectory}/a`, chunks)).rejects.toThrow(
    'ENOSPC',
  );
});

test('encodes text whose characters lie across the ends of its buffers', async () => {
  const { fileSystem } = createTestPlatform();
  const path = `${fileSystem.cacheDirectory}/a`;
  const texts = ['a', '🌲'.repeat(700_000), '', 'é'.repeat(300_000)];
  async function* readTexts() {
    yield* texts;
  }

  await writeChunks(fileSystem, path, encodeUtf8(readTexts()));

  expect(readFileSync(path).equals(Buffer.from(texts.join('')))).toBe(true);
});
