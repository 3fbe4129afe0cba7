import { createTestPlatform } from '../../testing/platform.ts';
import { writeChunks } from './file-chunks.ts';

test.each([1, 3])('rejects when the writes of %i chunks fail', async (chunkCount) => {
  const { fileSystem, faults } = createTestPlatform();
  faults.isDiskFull = true;
  const chunks = Array(chunkCount).fill(Uint8Array.of(1));

  await expect(writeChunks(fileSystem, `${fileSystem.cacheDirectory}/a`, chunks)).rejects.toThrow(
    'ENOSPC',
  );
});
