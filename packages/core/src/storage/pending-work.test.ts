import { readFileSync } from 'node:fs';
import { setFeaturesDeleted } from '../../testing/bulk-edits.ts';
import { createTwoBatchProject, interruptEdit } from '../../testing/interruptions.ts';
import { mergeFile, readValue, sendFile, setValue, transferProject } from '../../testing/merge.ts';
import { exportProject } from '../import-export/export-project.ts';
import { sendProject } from '../merge/send-project.ts';
import { finishBackfills } from './backfills.ts';
import { markDamaged } from './damage.ts';
import { deleteField, saveField } from './fields.ts';

let project, storage, projectId, layerId;

beforeEach(async () => {
  project = await createTwoBatchProject();
  ({ storage, projectId, layerId } = project);
});

function exportLayer() {
  return exportProject(storage, { projectId, layerIds: [layerId], trackIds: [] }, 'csv');
}

describe('an interrupted deletion', () => {
  beforeEach(() => interruptEdit(project, () => setFeaturesDeleted(storage, project, true)));

  /** As on a disk that has room for a small file, but not for a batch. */
  function failFeatureUpdates() {
    return storage.database.write((sql) =>
      sql.execute(`CREATE TRIGGER fail_update BEFORE UPDATE ON features
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
    );
  }

  test('is finished before an export', async () => {
    expect(await exportLayer()).toMatchObject({ featureCount: 0 });
  });

  test('does not prevent an export when it fails again', async () => {
    await failFeatureUpdates();

    expect(await exportLayer()).toMatchObject({ featureCount: 2 });
  });

  test('does not prevent sending when it fails again', async () => {
    await failFeatureUpdates();

    expect(await sendProject(storage, projectId)).toMatchObject({ featureCount: 2 });
  });
});

test('an export has the statuses that an interrupted backfill had yet to derive', async () => {
  await interruptEdit(project, () =>
    saveField(storage, layerId, { ...project.height, isRequired: true }),
  );

  const { path } = await exportLayer();

  expect(readFileSync(path, 'utf8').match(/needs.description/gi)).toHaveLength(2002);
});

test('a backfill spares a field that a merge into a damaged database restores', async () => {
  const colleague = await transferProject(storage, projectId);
  await setValue(colleague, project.lastId, project.name, 'Mast');
  await deleteField(storage, layerId, project.name.id);
  markDamaged(storage);
  await mergeFile(storage, await sendFile(colleague, projectId), { side: 'incoming' });

  await finishBackfills(storage);

  expect(await readValue(storage, project.lastId, project.name)).toBe('Mast');
});
