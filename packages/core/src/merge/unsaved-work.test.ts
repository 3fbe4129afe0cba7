import { createPointFeature, startFormDraft, startPointDraft } from '../../testing/collection.ts';
import { createTeam, readValue, setValue } from '../../testing/merge.ts';
import { commitDraft } from '../collection/drafts.ts';
import { setDraftText } from '../model/draft.ts';
import { createDraftSaver, loadDraft } from '../storage/drafts.ts';
import { getEntity } from '../storage/entity-store.ts';
import { setLayerDeleted } from '../storage/layer-edits.ts';
import { openFeature } from '../storage/open-features.ts';
import { undoMerge } from './undo-merge.ts';

const DRAFT_EXISTS = { failure: { code: 'draftExists' } };

async function storeTypedText(storage, draft, field, text) {
  await createDraftSaver(storage)(setDraftText(draft, field.id, text));
}

test('a merge does not change a feature that has unsaved work', async () => {
  const { lead, colleague, poleId, height, mergeAtLead } = await createTeam();
  await setValue(colleague, poleId, height, 12);
  await storeTypedText(lead, await startFormDraft(lead, poleId), height, '11');

  await expect(mergeAtLead()).rejects.toMatchObject(DRAFT_EXISTS);
});

test('the review says that unsaved work is in the way', async () => {
  const { lead, colleague, poleId, height, reviewAtLead } = await createTeam();
  await setValue(colleague, poleId, height, 12);
  await storeTypedText(lead, await startFormDraft(lead, poleId), height, '11');

  expect((await reviewAtLead()).review.isBlockedByDraft).toBe(true);
});

test('the review ignores unsaved work that the file leaves alone', async () => {
  const { lead, colleague, layerId, poleId, height, reviewAtLead } = await createTeam();
  await createPointFeature(colleague, layerId);
  await storeTypedText(lead, await startFormDraft(lead, poleId), height, '11');

  expect((await reviewAtLead()).review.isBlockedByDraft).toBe(false);
});

test('a merge does not delete the layer of an unsaved feature', async () => {
  const { lead, colleague, layerId, name, mergeAtLead } = await createTeam();
  await setLayerDeleted(colleague, layerId, true);
  await storeTypedText(lead, await startPointDraft(lead, layerId), name, 'Pole 18');

  await expect(mergeAtLead()).rejects.toMatchObject(DRAFT_EXISTS);
});

test('unsaved work can be saved after a merge of other features', async () => {
  const { lead, colleague, projectId, layerId, poleId, height, mergeAtLead } = await createTeam();
  await createPointFeature(colleague, layerId);
  await storeTypedText(lead, await startFormDraft(lead, poleId), height, '11');
  await mergeAtLead();

  await commitDraft(lead, await loadDraft(lead, projectId));

  expect(await readValue(lead, poleId, height)).toBe(11);
});

test('undoing waits for unsaved work on a merged feature', async () => {
  const { lead, colleague, projectId, poleId, name, height, mergeAtLead } = await createTeam();
  await setValue(colleague, poleId, height, 12);
  await mergeAtLead();
  await storeTypedText(lead, await startFormDraft(lead, poleId), name, 'Pole 17a');

  await expect(undoMerge(lead, projectId)).rejects.toMatchObject(DRAFT_EXISTS);
});

test('a form that was left without typing does not block undoing', async () => {
  const { lead, colleague, projectId, poleId, height, mergeAtLead } = await createTeam();
  await setValue(colleague, poleId, height, 12);
  await mergeAtLead();
  await startFormDraft(lead, poleId);

  await undoMerge(lead, projectId);

  expect(await readValue(lead, poleId, height)).toBe(10);
});

test('an open feature shows its merged value', async () => {
  const { lead, colleague, poleId, height, mergeAtLead } = await createTeam();
  await setValue(colleague, poleId, height, 12);
  await openFeature(lead, poleId).loaded;

  await mergeAtLead();

  expect(getEntity(lead.store, 'features', poleId).attributes[height.id]).toBe(12);
});
