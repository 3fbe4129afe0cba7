import {
  createFeatureWithPhoto,
  createPointFeature,
  getLayer,
  listAttachmentFiles,
} from '../../testing/collection.ts';
import {
  createTeam,
  dumpProjectTables,
  readValue,
  sendFile,
  setValue,
} from '../../testing/merge.ts';
import { queryRows, reopenStorage } from '../../testing/storage.ts';
import { createTrackPoint, importTrack } from '../../testing/tracks.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { deleteField, saveField } from '../storage/fields.ts';
import { purgeDeletedItems } from '../storage/purge.ts';
import { discardMerge, removeFinishedMerges } from './discard-merge.ts';
import { undoMerge } from './undo-merge.ts';

const NOT_UNDOABLE = { failure: { code: 'mergeNotUndoable' } };

async function createMergedEdit() {
  const team = await createTeam();
  await setValue(team.colleague, team.poleId, team.height, 12);
  await team.mergeAtLead();
  return team;
}

async function countStagedRows(storage) {
  const tables = ['merges', 'merge_rows', 'merge_items', 'merge_writes'];
  const sum = tables.map((table) => `(SELECT count(*) FROM ${table})`).join(' + ');
  return (await queryRows(storage, `SELECT ${sum} AS count`))[0].count;
}

test('undoing restores every row and the version vector', async () => {
  const { lead, colleague, projectId, layerId, poleId, height, condition, ...team } =
    await createTeam();
  await setFeatureDeleted(colleague, await createPointFeature(colleague, layerId), true);
  await createFeatureWithPhoto(colleague, layerId);
  await importTrack(colleague, projectId, [createTrackPoint(), createTrackPoint({ latitude: 48 })]);
  await saveField(colleague, layerId, { ...condition, isRequired: true });
  await deleteField(colleague, layerId, height.id);
  await setFeatureDeleted(colleague, poleId, true);
  const expected = await dumpProjectTables(lead);
  await team.mergeAtLead();

  await undoMerge(lead, projectId);

  expect(await dumpProjectTables(lead)).toEqual(expected);
});

test('undoing updates what the screens show', async () => {
  const { lead, colleague, projectId, layerId, mergeAtLead } = await createTeam();
  await createPointFeature(colleague, layerId);
  await mergeAtLead();

  await undoMerge(lead, projectId);

  expect(getLayer(lead, layerId).statistics.featureCount).toBe(1);
});

test('undoing deletes the files that the merge added', async () => {
  const { lead, colleague, projectId, layerId, mergeAtLead } = await createTeam();
  await createFeatureWithPhoto(colleague, layerId);
  await mergeAtLead();

  await undoMerge(lead, projectId);

  expect(await listAttachmentFiles(lead)).toEqual([]);
});

test('the same changes merge again after undoing', async () => {
  const { lead, projectId, poleId, height, mergeAtLead } = await createMergedEdit();
  await undoMerge(lead, projectId);

  await mergeAtLead();

  expect(await readValue(lead, poleId, height)).toBe(12);
});

test('a merge can be undone after a restart', async () => {
  const { lead, projectId, poleId, height } = await createMergedEdit();
  const storage = await reopenStorage(lead);
  await removeFinishedMerges(storage);

  await undoMerge(storage, projectId);

  expect(await readValue(storage, poleId, height)).toBe(10);
});

test('an edit ends the undo', async () => {
  const { lead, projectId, poleId, name } = await createMergedEdit();

  await setValue(lead, poleId, name, 'Pole 17a');

  await expect(undoMerge(lead, projectId)).rejects.toMatchObject(NOT_UNDOABLE);
});

test('sending ends the undo', async () => {
  const { lead, projectId } = await createMergedEdit();

  await sendFile(lead, projectId);

  await expect(undoMerge(lead, projectId)).rejects.toMatchObject(NOT_UNDOABLE);
});

test('purging what the merge deleted ends the undo', async () => {
  const { lead, colleague, projectId, poleId, mergeAtLead } = await createTeam();
  await setFeatureDeleted(colleague, poleId, true);
  await mergeAtLead();

  await purgeDeletedItems(lead, projectId);

  await expect(undoMerge(lead, projectId)).rejects.toMatchObject(NOT_UNDOABLE);
});

test('a discarded review leaves nothing', async () => {
  const { lead, reviewAtLead } = await createTeam();

  await discardMerge(lead, (await reviewAtLead()).review);

  expect(await countStagedRows(lead)).toBe(0);
});

test('cleanup removes a review that a kill interrupted', async () => {
  const { lead, reviewAtLead } = await createTeam();
  await reviewAtLead();
  const storage = await reopenStorage(lead);

  await removeFinishedMerges(storage);

  expect(await countStagedRows(storage)).toBe(0);
});
