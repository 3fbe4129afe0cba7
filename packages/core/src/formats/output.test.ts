import { readFileSync } from 'node:fs';
import { createTestPlatform } from '../../testing/platform.ts';
import { writeChunks } from '../io/file-chunks.ts';
import { encodeUtf8 } from './output.ts';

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
