import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { createTemporaryDirectory } from '../../testing/platform.ts';
import { createPointFixes, createRandom } from '../../testing/simulated-route.ts';
import { getTrack, readPoints } from '../../testing/tracks.ts';
import { openStorage } from '../storage/storage.ts';
import { recoverTrack } from './track-recorder.ts';

const SCRIPT_PATH = join(__dirname, '../../testing/record-until-killed.ts');

/** Returns the number of fixes that the process had acknowledged when it died. */
async function recordUntilKilled(directory, seed) {
  const killAfterCount = 25 + 500 * createRandom(seed)();
  const child = spawn(process.execPath, [SCRIPT_PATH, directory]);
  let acknowledgedCount = 0;
  createInterface(child.stdout).on('line', (line) => {
    acknowledgedCount = Number(line);
    if (acknowledgedCount >= killAfterCount) child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'close');
  if (signal !== 'SIGKILL') throw new Error(`signal must be SIGKILL, received ${signal}`);
  return acknowledgedCount;
}

test.each([1, 2, 3, 4])('keeps every acknowledged point after SIGKILL (seed %i)', async (seed) => {
  const directory = createTemporaryDirectory();
  const acknowledgedCount = await recordUntilKilled(directory, seed);

  const storage = await openStorage(createNodePlatform(directory));
  const { trackId } = await recoverTrack(storage, { hasBackgroundUpdates: false });

  const points = await readPoints(storage, trackId);
  expect(points.length).toBeGreaterThanOrEqual(acknowledgedCount);
  expect(points.map(({ longitude }) => longitude)).toEqual(
    createPointFixes(points.length).map(({ longitude }) => longitude),
  );
  expect(getTrack(storage, trackId)).toMatchObject({ status: 'saved', pointCount: points.length });
});
