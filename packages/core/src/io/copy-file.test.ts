import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createTemporaryDirectory, createTestPlatform } from '../../testing/platform.ts';
import { copyFile } from './copy-file.ts';

const CONTENT = randomBytes(2.5 * 1024 * 1024);

function createCopy() {
  const { fileSystem, faults } = createTestPlatform();
  const sourcePath = `${createTemporaryDirectory()}/source`;
  const directory = fileSystem.documentDirectory;
  writeFileSync(sourcePath, CONTENT);
  const runCopy = (options = {}) => copyFile(fileSystem, sourcePath, `${directory}/copy`, options);
  return { runCopy, directory, faults };
}

test('copies every byte and returns their count', async () => {
  const { runCopy, directory } = createCopy();

  expect(await runCopy()).toBe(CONTENT.length);
  expect(readFileSync(`${directory}/copy`).equals(CONTENT)).toBe(true);
});

test('passes the content to onChunk in order', async () => {
  const chunks = [];

  await createCopy().runCopy({ onChunk: (chunk) => chunks.push(chunk) });

  expect(Buffer.concat(chunks).equals(CONTENT)).toBe(true);
});

test('reports progress for each mebibyte', async () => {
  const fractions = new Set();

  await createCopy().runCopy({
    sizeBytes: CONTENT.length,
    onProgress: (fraction) => fractions.add(fraction),
  });

  expect([...fractions]).toEqual([0.4, 0.8, 1]);
});

test('leaves no file when cancelled', async () => {
  const { runCopy, directory } = createCopy();
  const controller = new AbortController();

  const copying = runCopy({ signal: controller.signal, onChunk: () => controller.abort() });

  await expect(copying).rejects.toMatchObject({ failure: { code: 'cancelled' } });
  expect(readdirSync(directory)).toEqual([]);
});

test('leaves no file when the disk is full', async () => {
  const { runCopy, directory, faults } = createCopy();
  faults.isDiskFull = true;

  await expect(runCopy()).rejects.toThrow('ENOSPC');
  expect(readdirSync(directory)).toEqual([]);
});
