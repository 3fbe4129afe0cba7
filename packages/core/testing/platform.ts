import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';

export const START_TIME_MS = Date.parse('2027-01-10T09:00:00Z');

const temporaryDirectories = [];
const openConnections = new Set();

afterAll(async () => {
  // Node would close these as it exits, which takes longer than Jest waits for a worker.
  for (const connection of openConnections) await connection.close();
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true, force: true });
});

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'offline-mapper-'));
  temporaryDirectories.push(directory);
  return directory;
}

function createFakeClock() {
  let nowMs = START_TIME_MS;
  return {
    now: () => nowMs,
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}

/**
 * Real SQLite and real files in a temporary directory, with a fake clock. While
 * `faults.isDiskFull` is true, every commit and file write fails as on a full disk.
 */
export function createTestPlatform() {
  const { sqlite, fileSystem, archiver, crypto } = createNodePlatform(createTemporaryDirectory());
  const faults = { isDiskFull: false };
  return {
    faults,
    archiver,
    crypto,
    clock: createFakeClock(),
    sqlite: {
      async open(path) {
        const connection = await sqlite.open(path);
        const execute = async (sql) => {
          if (faults.isDiskFull && sql === 'COMMIT') throw new Error('database or disk is full');
          await connection.execute(sql);
        };
        const close = () => {
          openConnections.delete(connection);
          return connection.close();
        };
        openConnections.add(connection);
        return { ...connection, execute, close };
      },
    },
    fileSystem: {
      ...fileSystem,
      async openWriter(path) {
        const writer = await fileSystem.openWriter(path);
        const write = async (bytes) => {
          if (faults.isDiskFull) throw new Error('ENOSPC: no space left on device, write');
          await writer.write(bytes);
        };
        return { ...writer, write };
      },
    },
  };
}
