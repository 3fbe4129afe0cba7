import { readFileSync } from 'node:fs';
import {
  createDataAttachment,
  createDataLayer,
  createDataset,
  createDataTrack,
  createRecordLayer,
  createTestFeature,
} from '../../testing/datasets.ts';
import { collectItems, createFeatureCollection, writeInputFile } from '../../testing/imports.ts';
import { START_TIME_MS } from '../../testing/platform.ts';
import { createTestProject, queryRows, reopenStorage } from '../../testing/storage.ts';
import { listAttachments } from '../storage/attachments.ts';
import { resolveDocumentPath } from '../storage/context.ts';
import { listEntities } from '../storage/entity-store.ts';
import { readFeatureBatches } from '../storage/feature-queries.ts';
import { listLayers } from '../storage/layers.ts';
import { listTracks } from '../storage/tracks.ts';
import { importDataset, removeUnfinishedImports } from './import-dataset.ts';
import { closeImportFile, inspectImportFile, openImportFile } from './import-file.ts';

const NEW_PROJECT = { name: 'Office data', mapId: null };
const TABLES = [
  'projects',
  'project_versions',
  'layers',
  'features',
  'attachments',
  'tracks',
  'track_points',
];

async function importIntoProject(overrides) {
  const { storage, projectId } = await createTestProject({ layers: [] });
  const { layerIds } = await importDataset(storage, createDataset(overrides), { projectId });
  const features = layerIds[0] ? await collectItems(readFeatureBatches(storage, layerIds[0])) : [];
  return { storage, projectId, layers: listLayers(storage, projectId), features };
}

/** Returns a dataset that runs `interrupt` once a layer with a photo and a track are staged. */
function createInterruptedDataset(interrupt) {
  const features = [createTestFeature({ attachments: [createDataAttachment()] })];
  const track = createDataTrack();
  async function* readPoints() {
    yield* track.readPoints();
    await interrupt();
  }
  return createDataset({
    layers: [createDataLayer({ features })],
    tracks: [{ ...track, readPoints }],
  });
}

async function dumpStorage(storage) {
  const rows = await Promise.all(
    TABLES.map((table) => queryRows(storage, `SELECT * FROM ${table}`)),
  );
  return {
    rows,
    fileNames: await storage.fileSystem.listDirectory(resolveDocumentPath(storage, 'attachments')),
  };
}

function openGeoJsonFile(storage) {
  const uri = writeInputFile(createFeatureCollection([{}, {}]));
  return openImportFile(storage, { uri, name: 'Wells.json', mime: null, sizeBytes: null });
}

const listImportFiles = ({ fileSystem }) =>
  fileSystem.listDirectory(`${fileSystem.cacheDirectory}/imports`);

test('imports a picked file into a new project', async () => {
  const { storage } = await createTestProject();
  const { dataset } = await inspectImportFile(storage, await openGeoJsonFile(storage));

  const { projectId } = await importDataset(storage, dataset, NEW_PROJECT);

  expect(listEntities(storage.store, 'projects')).toContainEqual(
    expect.objectContaining({ id: projectId, ...NEW_PROJECT }),
  );
  expect(listLayers(storage, projectId)).toMatchObject([
    { name: 'Wells', statistics: { featureCount: 2, completeCount: 2 } },
  ]);
});

test('stores values under typed fields', async () => {
  const { layers, features } = await importIntoProject({
    layers: [createRecordLayer({ Code: '007', Height: 0.1 + 0.2 })],
  });

  const [code, height] = layers[0].fields;
  expect([code.type, height.type]).toEqual(['text', 'number']);
  expect(features[0].attributes).toEqual({ [code.id]: '007', [height.id]: 0.1 + 0.2 });
});

test('keeps the status, accuracy, heading and times', async () => {
  const metadata = {
    status: 'needs_description',
    accuracyM: 3.5,
    headingDeg: 90,
    createdAtMs: 1000,
    updatedAtMs: 2000,
  };

  const { features } = await importIntoProject({
    layers: [createDataLayer({ features: [createTestFeature(metadata)] })],
  });

  expect(features).toMatchObject([metadata]);
});

test('lists layers in the order of the file, with distinct names that fit', async () => {
  const names = ['Poles', 'poles', 'x'.repeat(100)];

  const { layers } = await importIntoProject({
    layers: names.map((name) => createDataLayer({ name })),
  });

  expect(layers.map(({ name }) => name)).toEqual(['Poles', 'poles 2', 'x'.repeat(80)]);
});

test('stores a track as a track', async () => {
  const { storage, projectId } = await importIntoProject({ tracks: [createDataTrack()] });

  expect(listTracks(storage, projectId)).toMatchObject([
    { name: 'Morning', pointCount: 4, segmentCount: 2, startedAtMs: START_TIME_MS },
  ]);
});

test('stores an attachment under a path of its own', async () => {
  const attachments = [createDataAttachment({ name: '../../Pole.jpg' })];

  const { storage, features } = await importIntoProject({
    layers: [createDataLayer({ features: [createTestFeature({ attachments })] })],
  });

  const [{ id, kind, filePath }] = await listAttachments(storage, features[0].id);
  expect([kind, filePath]).toEqual(['photo', `attachments/${id}.jpg`]);
  expect([...readFileSync(resolveDocumentPath(storage, filePath))]).toEqual([1, 2, 3]);
});

test('shows nothing before the last commit', async () => {
  const { storage } = await createTestProject();
  const tablesBefore = storage.store.getTables();
  let tablesMeanwhile;

  await importDataset(
    storage,
    createInterruptedDataset(() => (tablesMeanwhile = storage.store.getTables())),
    NEW_PROJECT,
  );

  expect(tablesMeanwhile).toEqual(tablesBefore);
});

test.each(['existing', 'new'])('leaves nothing in the %s project after a failure', async (kind) => {
  const { storage, projectId } = await createTestProject();
  const before = await dumpStorage(storage);
  const dataset = createInterruptedDataset(() => Promise.reject(new Error('read failed')));

  await expect(
    importDataset(storage, dataset, kind === 'new' ? NEW_PROJECT : { projectId }),
  ).rejects.toThrow('read failed');

  expect(await dumpStorage(storage)).toEqual(before);
});

test('restores the cache size and the checkpoint interval', async () => {
  const { storage, projectId } = await createTestProject();
  const readPragmas = () =>
    Promise.all(
      ['cache_size', 'wal_autocheckpoint'].map((name) => queryRows(storage, `PRAGMA ${name}`)),
    );
  const pragmas = await readPragmas();

  await importDataset(storage, createDataset({ layers: [createDataLayer()] }), { projectId });

  expect(await readPragmas()).toEqual(pragmas);
});

test('leaves nothing after cancellation', async () => {
  const { storage, projectId } = await createTestProject();
  const before = await dumpStorage(storage);
  const controller = new AbortController();
  const dataset = createInterruptedDataset(() => controller.abort());

  await expect(
    importDataset(storage, dataset, { projectId }, { signal: controller.signal }),
  ).rejects.toMatchObject({ failure: { code: 'cancelled' } });

  expect(await dumpStorage(storage)).toEqual(before);
});

describe('with more features than one commit takes', () => {
  /** `afterFirstCommit` runs when the batch after a full commit is requested. */
  function createLargeDataset(afterFirstCommit) {
    async function* readFeatures() {
      yield Array(5000).fill(createTestFeature());
      await afterFirstCommit();
      yield [createTestFeature()];
    }
    return createDataset({ layers: [createDataLayer({ featureCount: 5001, readFeatures })] });
  }

  test('reads on while the commit runs', async () => {
    const { storage, projectId } = await createTestProject({ layers: [] });
    const nextBatchRequest = Promise.withResolvers();
    const { write } = storage.database;
    let writeCount = 0;
    // The third write, after those of the project and the layer, has the first features.
    storage.database.write = async (task) => {
      if (++writeCount === 3) await nextBatchRequest.promise;
      return write(task);
    };

    await importDataset(storage, createLargeDataset(nextBatchRequest.resolve), { projectId });

    expect(listLayers(storage, projectId)[0].statistics.featureCount).toBe(5001);
  });

  test('leaves nothing when reading fails during the commit', async () => {
    const { storage, projectId } = await createTestProject();
    const before = await dumpStorage(storage);
    const dataset = createLargeDataset(() => Promise.reject(new Error('read failed')));

    await expect(importDataset(storage, dataset, { projectId })).rejects.toThrow('read failed');

    expect(await dumpStorage(storage)).toEqual(before);
  });

  test('leaves nothing when a commit fails and the next one would succeed', async () => {
    const { storage, projectId } = await createTestProject();
    const before = await dumpStorage(storage);
    await queryRows(
      storage,
      `CREATE TEMP TRIGGER reject_second_feature BEFORE INSERT ON features
       WHEN NEW.id LIKE '%00000001' BEGIN SELECT RAISE(ABORT, 'insert failed'); END`,
    );
    const dataset = createLargeDataset(() => {});

    await expect(importDataset(storage, dataset, { projectId })).rejects.toThrow('insert failed');

    expect(await dumpStorage(storage)).toEqual(before);
  });
});

describe('after an import that could not clean up', () => {
  async function restartWithStagedRows() {
    const { storage, platform } = await createTestProject();
    const before = { ...(await dumpStorage(storage)), tables: storage.store.getTables() };
    const dataset = createInterruptedDataset(() => (platform.faults.isDiskFull = true));
    await expect(importDataset(storage, dataset, NEW_PROJECT)).rejects.toThrow('disk is full');
    platform.faults.isDiskFull = false;
    return { before, storage: await reopenStorage(storage) };
  }

  test('the staged rows stay hidden', async () => {
    const { before, storage } = await restartWithStagedRows();

    expect(await queryRows(storage, 'SELECT id FROM features')).toHaveLength(1);
    expect(storage.store.getTables()).toEqual(before.tables);
  });

  test('launch cleanup deletes them', async () => {
    const { before, storage } = await restartWithStagedRows();

    await removeUnfinishedImports(storage);

    expect((await dumpStorage(storage)).rows).toEqual(before.rows);
  });
});

test('launch cleanup deletes old copies and keeps the open one', async () => {
  const { storage } = await createTestProject();
  await storage.fileSystem.createDirectory(`${storage.fileSystem.cacheDirectory}/imports/old`);
  const file = await openGeoJsonFile(storage);

  await removeUnfinishedImports(storage);

  expect(await listImportFiles(storage)).toEqual([file.id]);
});

test('closing a file deletes its copy', async () => {
  const { storage } = await createTestProject();

  await closeImportFile(storage, await openGeoJsonFile(storage));

  expect(await listImportFiles(storage)).toEqual([]);
});
