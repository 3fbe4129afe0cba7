import { writeFileSync } from 'node:fs';
import { createFormProject, createPointFeature } from '../../testing/collection.ts';
import { DAMAGED_BYTES, damageTable } from '../../testing/damage.ts';
import { createTestStorage, queryRows, reopenStorage } from '../../testing/storage.ts';
import { createRecording, recordPoints } from '../../testing/tracks.ts';
import { resolveDocumentPath } from './context.ts';
import { isDamaged } from './damage.ts';
import { withConnection } from './database-file.ts';
import { MIGRATIONS } from './migrations.ts';
import { saveLastCamera } from './projects.ts';
import { findUsableSnapshot, listSnapshots, takeDailySnapshot } from './snapshots.ts';
import { openStorage } from './storage.ts';
import { measureStorageUsage } from './usage.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const NEXT_MIGRATIONS = [...MIGRATIONS, 'CREATE TABLE notes (text);'];

async function createProjectWithSnapshot() {
  const project = await createFormProject();
  await takeDailySnapshot(project.storage);
  return project;
}

/** Adds a feature, moves the clock, and returns whether a snapshot is then taken. */
async function editAndTakeSnapshot({ storage, layerId }, durationMs = DAY_MS) {
  await createPointFeature(storage, layerId);
  storage.clock.advance(durationMs);
  return takeDailySnapshot(storage);
}

async function querySnapshots(platform, statement) {
  const values = [];
  for (const { path } of await listSnapshots(platform)) {
    const [row] = await withConnection(platform, path, (sql) => sql.query(statement));
    values.push(...Object.values(row));
  }
  return values;
}

const countSnapshotFeatures = (storage) => querySnapshots(storage, 'SELECT count(*) FROM features');

describe('the daily snapshot', () => {
  test('is not taken of a database without projects or maps', async () => {
    const { storage } = await createTestStorage();

    expect(await takeDailySnapshot(storage)).toBe(false);
  });

  test('waits for a day', async () => {
    expect(await editAndTakeSnapshot(await createProjectWithSnapshot(), DAY_MS - 1)).toBe(false);
  });

  test('is not taken when only the view has changed', async () => {
    const { storage, projectId } = await createProjectWithSnapshot();
    await saveLastCamera(storage, projectId, { center: [10, 47], zoom: 12 });
    storage.clock.advance(DAY_MS);

    expect(await takeDailySnapshot(await reopenStorage(storage))).toBe(false);
  });

  test('is taken when only a recording has grown', async () => {
    const { storage } = await createRecording();
    await takeDailySnapshot(storage);
    await recordPoints(storage, 5);
    storage.clock.advance(DAY_MS);

    expect(await takeDailySnapshot(storage)).toBe(true);
  });

  test('keeps the newest two', async () => {
    const project = await createProjectWithSnapshot();

    await editAndTakeSnapshot(project);
    await editAndTakeSnapshot(project);

    expect(await countSnapshotFeatures(project.storage)).toEqual([2, 1]);
  });

  test('stays in order when the clock moves back', async () => {
    const project = await createProjectWithSnapshot();

    await editAndTakeSnapshot(project, -365 * DAY_MS);

    expect(await countSnapshotFeatures(project.storage)).toEqual([1, 0]);
  });

  test('does not leave the device low on space', async () => {
    const project = await createProjectWithSnapshot();
    project.storage.fileSystem.getFreeBytes = async () => 200_000_000;

    await editAndTakeSnapshot(project);

    expect(await countSnapshotFeatures(project.storage)).toEqual([0]);
  });

  test('copies the committed rows while a transaction is open', async () => {
    const { storage, layerId } = await createFormProject();
    await createPointFeature(storage, layerId);

    await storage.database.write(async (transaction) => {
      await transaction.execute('DELETE FROM features');
      await takeDailySnapshot(storage);
    });

    expect(await countSnapshotFeatures(storage)).toEqual([1]);
  });

  test('reports damage that no query has met, and keeps the previous snapshot', async () => {
    const project = await createProjectWithSnapshot();
    await damageTable(project.storage, 'track_chunks');
    const storage = await openStorage(project.platform);

    await expect(editAndTakeSnapshot({ ...project, storage })).rejects.toThrow();

    expect(isDamaged(storage)).toBe(true);
    expect(await countSnapshotFeatures(storage)).toEqual([0]);
  });

  test('counts towards the storage used', async () => {
    const { storage } = await createProjectWithSnapshot();
    const [{ path, timeMs }] = await listSnapshots(storage);

    expect(await measureStorageUsage(storage)).toMatchObject({
      snapshotBytes: await storage.fileSystem.getSizeBytes(resolveDocumentPath(storage, path)),
      snapshotTimeMs: timeMs,
    });
  });
});

describe('a migration', () => {
  test('follows a snapshot of the old version', async () => {
    const { platform, storage } = await createFormProject();
    await storage.database.close();

    await openStorage(platform, NEXT_MIGRATIONS);

    expect(await querySnapshots(platform, 'PRAGMA user_version')).toEqual([MIGRATIONS.length]);
  });

  test('waits while its snapshot does not fit', async () => {
    const { platform, storage } = await createFormProject();
    platform.fileSystem.getFreeBytes = async () => 1000;

    await expect(openStorage(platform, NEXT_MIGRATIONS)).rejects.toMatchObject({
      failure: { code: 'insufficientSpace' },
    });

    expect(await queryRows(storage, 'PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  });
});

test.each([
  ['overwritten', DAMAGED_BYTES],
  ['emptied', ''],
])('offers the older snapshot when the newest is %s', async (_, bytes) => {
  const project = await createProjectWithSnapshot();
  await editAndTakeSnapshot(project);
  const [newest, older] = await listSnapshots(project.storage);
  writeFileSync(resolveDocumentPath(project.storage, newest.path), bytes);

  expect(await findUsableSnapshot(project.storage)).toEqual(older);
});
