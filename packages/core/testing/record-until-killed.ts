// A child process that records a track in the directory argv[2] until it is killed. After each
// batch it prints the number of fixes that `recordFixes` has acknowledged.
import { writeSync } from 'node:fs';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { createProject } from '../src/storage/projects.ts';
import { openStorage } from '../src/storage/storage.ts';
import { recordFixes, startTrack } from '../src/tracking/track-recorder.ts';
import { createPointFixes } from './simulated-route.ts';

const BATCH_SIZE = 3;

const storage = await openStorage(createNodePlatform(process.argv[2]));
const projectId = await createProject(storage, { name: 'Line 4', description: '', mapId: null });
await startTrack(storage, projectId, 'Morning');
const fixes = createPointFixes(30_000, { startTimeMs: Date.now() });
for (let fixCount = BATCH_SIZE; fixCount <= fixes.length; fixCount += BATCH_SIZE) {
  await recordFixes(storage, fixes.slice(fixCount - BATCH_SIZE, fixCount));
  writeSync(process.stdout.fd, `${fixCount}\n`);
}
