import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { unzipSync } from 'fflate';
import {
  attachPhoto,
  createFeatureWithPhoto,
  createFormProject,
  createPointFeature,
  listAttachmentFiles,
  readStoredText,
  startPointDraft,
} from '../../testing/collection.ts';
import {
  DAMAGED_BYTES,
  damageTable,
  destroyDatabase,
  getDatabasePath,
} from '../../testing/damage.ts';
import { createMbtilesFile, readCatalog } from '../../testing/map-import.ts';
import { createTeam, setValue } from '../../testing/merge.ts';
import { discardDraft } from '../collection/drafts.ts';
import { deleteMap } from '../map-catalog/delete-map.ts';
import { importMap } from '../map-catalog/import-map.ts';
import { protectMap } from '../map-catalog/protect-map.ts';
import { unlockMap } from '../map-catalog/unlock-map.ts';
import { listAttachments } from '../storage/attachments.ts';
import { isDamaged } from '../storage/damage.ts';
import { createDraftSaver, loadDraft } from '../storage/drafts.ts';
import { getEntity, listEntities } from '../storage/entity-store.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { getMap } from '../storage/maps.ts';
import { setProjectMap } from '../storage/projects.ts';
import { purgeDeletedItems } from '../storage/purge.ts';
import { getSettings, updateSettings } from '../storage/settings.ts';
import { findUsableSnapshot, takeDailySnapshot } from '../storage/snapshots.ts';
import { openStorage } from '../storage/storage.ts';
import { exportDatabaseFiles, exportQuarantine } from './export-damaged-data.ts';
import { runBackgroundCleanup, runLaunchCleanup } from './launch-cleanup.ts';
import { prepareRestore } from './restore-snapshot.ts';

const DAMAGE_FAILURE = { failure: { code: 'databaseDamaged' } };

/** Destroys the database, restores the newest snapshot if there is one, and launches again. */
async function destroyAndRestore({ storage }) {
  await destroyDatabase(storage);
  await prepareRestore(storage, await findUsableSnapshot(storage));
  const restored = await openStorage(storage);
  await runLaunchCleanup(restored);
  return restored;
}

/** Returns the archive's contents by file name. */
function readArchive({ path }) {
  const entries = Object.entries(unzipSync(readFileSync(path)));
  return Object.fromEntries(entries.map(([name, bytes]) => [basename(name), Buffer.from(bytes)]));
}

describe('damage', () => {
  test('is reported by the statement that meets it', async () => {
    const project = await createFormProject();
    await damageTable(project.storage, 'features');
    const storage = await openStorage(project.platform);

    await expect(createPointFeature(storage, project.layerId)).rejects.toMatchObject(
      DAMAGE_FAILURE,
    );

    expect(isDamaged(storage)).toBe(true);
  });

  test.each([
    ['deleted', (path) => rmSync(path)],
    ['emptied', (path) => writeFileSync(path, '')],
  ])('includes a database that was %s while its photos exist', async (_, damageFile) => {
    const { platform, storage, layerId } = await createFormProject();
    await createFeatureWithPhoto(storage, layerId);
    await storage.database.close();
    damageFile(getDatabasePath(platform));

    await expect(openStorage(platform)).rejects.toMatchObject(DAMAGE_FAILURE);
  });

  test('keeps launch cleanup away from the photos', async () => {
    const project = await createFormProject();
    await attachPhoto(project.storage, await startPointDraft(project.storage, project.layerId));
    await damageTable(project.storage, 'merges');
    const storage = await openStorage(project.platform);

    await runLaunchCleanup(storage);

    expect(await listAttachmentFiles(storage)).toHaveLength(1);
  });

  test.each(['attachments', 'deleted_features'])('in %s costs no stored photo', async (name) => {
    const project = await createFormProject();
    await createFeatureWithPhoto(project.storage, project.layerId);
    await damageTable(project.storage, name);
    const storage = await openStorage(project.platform);

    await runLaunchCleanup(storage);
    await runBackgroundCleanup(storage);

    expect(await listAttachmentFiles(storage)).toHaveLength(1);
  });

  test('leaves the file to be shared byte for byte', async () => {
    const { platform, storage } = await createFormProject();
    await destroyDatabase(storage);

    expect(readArchive(await exportDatabaseFiles(platform))).toEqual({
      'offline-mapper.sqlite': DAMAGED_BYTES,
    });
  });
});

describe('a restore', () => {
  test('brings back the features and photos of the snapshot', async () => {
    const project = await createFormProject();
    const featureId = await createFeatureWithPhoto(project.storage, project.layerId);
    await takeDailySnapshot(project.storage);

    const storage = await destroyAndRestore(project);

    const [{ filePath }] = await listAttachments(storage, featureId);
    expect(readStoredText(storage, filePath)).toBe('abc');
  });

  test.each([
    ['with a snapshot', takeDailySnapshot],
    ['without a snapshot', () => undefined],
  ])('%s keeps the damaged file and the later photos', async (_, prepare) => {
    const project = await createFormProject();
    await prepare(project.storage);
    await createFeatureWithPhoto(project.storage, project.layerId);
    const [photoName] = await listAttachmentFiles(project.storage);

    const storage = await destroyAndRestore(project);

    expect(readArchive(await exportQuarantine(storage))).toEqual({
      'offline-mapper.sqlite': DAMAGED_BYTES,
      [photoName]: Buffer.from('abc'),
    });
  });

  test('drops an attachment whose file was deleted since', async () => {
    const project = await createFormProject();
    const featureId = await createFeatureWithPhoto(project.storage, project.layerId);
    await takeDailySnapshot(project.storage);
    await setFeatureDeleted(project.storage, featureId, true);
    await purgeDeletedItems(project.storage, project.projectId);

    expect(await listAttachments(await destroyAndRestore(project), featureId)).toEqual([]);
  });

  test("keeps only those of a draft's photos that still exist", async () => {
    const project = await createFormProject();
    const { storage, layerId, projectId } = project;
    const firstDraft = await attachPhoto(storage, await startPointDraft(storage, layerId));
    const draft = await attachPhoto(storage, firstDraft);
    await createDraftSaver(storage)(draft);
    await takeDailySnapshot(storage);
    await discardDraft(storage, firstDraft);

    const restoredDraft = await loadDraft(await destroyAndRestore(project), projectId);

    expect(restoredDraft.addedAttachments).toEqual([draft.addedAttachments[1]]);
  });

  test('keeps a map that was imported since', async () => {
    const project = await createFormProject();
    await takeDailySnapshot(project.storage);
    const map = await importMap(project.storage, createMbtilesFile());

    const storage = await destroyAndRestore(project);

    expect(listEntities(storage.store, 'maps')).toEqual([map]);
  });

  test('takes a map that was deleted since out of its project', async () => {
    const project = await createFormProject();
    const map = await importMap(project.storage, createMbtilesFile());
    await setProjectMap(project.storage, project.projectId, map.id);
    await takeDailySnapshot(project.storage);
    await setProjectMap(project.storage, project.projectId, null);
    await deleteMap(project.storage, map.id);

    const storage = await destroyAndRestore(project);

    expect(await readCatalog(storage)).toEqual({ mapIds: [], fileNames: [] });
    expect(getEntity(storage.store, 'projects', project.projectId).mapId).toBeNull();
  });

  test('keeps a map that was protected since', async () => {
    const project = await createFormProject();
    const map = await importMap(project.storage, createMbtilesFile());
    await takeDailySnapshot(project.storage);
    await protectMap(project.storage, map.id, 'long password');

    const storage = await destroyAndRestore(project);

    await unlockMap(storage, map.id, 'long password');
    expect(getMap(storage, map.id)).toMatchObject({ isProtected: true, bounds: map.bounds });
  });

  test('does not offer to undo a merge', async () => {
    const { lead, colleague, projectId, poleId, height, mergeAtLead } = await createTeam();
    await setValue(colleague, poleId, height, 12);
    await mergeAtLead();
    await takeDailySnapshot(lead);

    const storage = await destroyAndRestore({ storage: lead });

    expect(getEntity(storage.store, 'projects', projectId).canUndoMerge).toBe(false);
  });

  test('does not undo opting out of diagnostics', async () => {
    const project = await createFormProject();
    await takeDailySnapshot(project.storage);
    await updateSettings(project.storage, { diagnosticsEnabled: false });

    expect(getSettings(await destroyAndRestore(project)).diagnosticsEnabled).toBe(false);
  });
});
