import { createDataLayer, createDataset, createTestFeature } from '../../testing/datasets.ts';
import { createPointFixes } from '../../testing/simulated-route.ts';
import { createRecording, deliverFixes, readPoints } from '../../testing/tracks.ts';
import { exportProject } from './export-project.ts';
import { importDataset } from './import-dataset.ts';

const BATCH_COUNT = 10;
const BATCH_SIZE = 500;

/** More than the progress reports of any transfer. */
const MAX_FIX_COUNT = 200;

function createLargeDataset() {
  const layer = createDataLayer({
    featureCount: BATCH_COUNT * BATCH_SIZE,
    async *readFeatures() {
      for (let index = 0; index < BATCH_COUNT; index++) {
        yield Array.from({ length: BATCH_SIZE }, () => createTestFeature());
      }
    },
  });
  return createDataset({ layers: [layer] });
}

async function prepareImport({ storage, projectId }) {
  return (options) => importDataset(storage, createLargeDataset(), { projectId }, options);
}

async function prepareExport({ storage, projectId }) {
  const { layerIds } = await importDataset(storage, createLargeDataset(), { projectId });
  return (options) => exportProject(storage, { projectId, layerIds, trackIds: [] }, 'gpx', options);
}

describe.each([
  ['an import', prepareImport],
  ['an export', prepareExport],
])('fixes that arrive during %s', (_, prepareTransfer) => {
  const deliveredFixes = [];
  const progressAtCommits = [];
  let points;

  // A fix arrives with each progress report.
  beforeAll(async () => {
    const recording = await createRecording();
    const { storage, trackId } = recording;
    const runTransfer = await prepareTransfer(recording);
    const fixes = createPointFixes(MAX_FIX_COUNT, { startTimeMs: storage.clock.now() });
    const commits = [];
    let progress = 0;
    await runTransfer({
      onProgress(fraction) {
        progress = fraction;
        const fix = fixes[deliveredFixes.length];
        deliveredFixes.push(fix);
        commits.push(deliverFixes(storage, [fix]).then(() => progressAtCommits.push(progress)));
      },
    });
    await Promise.all(commits);
    points = await readPoints(storage, trackId);
  });

  test('are committed while it is still running', () => {
    expect(progressAtCommits[0]).toBeLessThan(1);
  });

  test('are all stored, each with its own time', () => {
    expect(points.map(({ timeMs }) => timeMs)).toEqual(
      deliveredFixes.map(({ timestampMs }) => timestampMs),
    );
  });
});
