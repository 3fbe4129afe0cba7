import {
  attachPhoto,
  createFormProject,
  createPointFeature,
  drawSketch,
  getLayer,
  startFormDraft,
  startPointDraft,
} from '../../testing/collection.ts';
import { reopenStorage } from '../../testing/storage.ts';
import { commitDraft } from '../collection/drafts.ts';
import { setDraftText } from '../model/draft.ts';
import { createDraftSaver, loadDraft } from './drafts.ts';

test('offers the vertices, raw texts and attachments again after a restart', async () => {
  const { storage, projectId, layerId, fields } = await createFormProject([
    { label: 'Height', type: 'number' },
  ]);
  const typedDraft = setDraftText(await startPointDraft(storage, layerId), fields[0].id, '1,500');
  const draft = { ...(await attachPhoto(storage, typedDraft)), accuracyM: 2.5 };

  await createDraftSaver(storage)(draft);

  expect(await loadDraft(await reopenStorage(storage), projectId)).toEqual(draft);
});

test('does not count a draft as a feature', async () => {
  const { storage, layerId } = await createFormProject();

  await createDraftSaver(storage)(await startPointDraft(storage, layerId));

  expect(getLayer(await reopenStorage(storage), layerId).statistics.featureCount).toBe(0);
});

test('does not offer a form that was only opened', async () => {
  const { storage, projectId, layerId } = await createFormProject();
  const featureId = await createPointFeature(storage, layerId);

  await createDraftSaver(storage)(await startFormDraft(storage, featureId));

  expect(await loadDraft(storage, projectId)).toBeNull();
});

test('stores the latest of several quick changes in one write', async () => {
  const { storage, projectId, layerId, fields } = await createFormProject();
  const draft = await startPointDraft(storage, layerId);
  const saveDraft = createDraftSaver(storage);
  const write = jest.spyOn(storage.database, 'write');

  await Promise.all(
    ['P', 'Po', 'Pole'].map((text) => saveDraft(setDraftText(draft, fields[0].id, text))),
  );

  expect((await loadDraft(storage, projectId)).form.texts).toEqual({ [fields[0].id]: 'Pole' });
  expect(write).toHaveBeenCalledTimes(1);
});

test('stores a sketch with the next change after its own write failed', async () => {
  const { platform, storage, projectId, layerId, fields } = await createFormProject();
  const draft = await startPointDraft(storage, layerId);
  const saveDraft = createDraftSaver(storage);
  platform.faults.isDiskFull = true;
  await expect(saveDraft(draft)).rejects.toThrow('disk is full');
  platform.faults.isDiskFull = false;

  await saveDraft(setDraftText(draft, fields[0].id, 'Pole'));

  expect((await loadDraft(storage, projectId)).sketch).toEqual(drawSketch('point', [[10, 47.5]]));
});

test('ignores a change that arrives after the commit', async () => {
  const { storage, projectId, layerId } = await createFormProject();
  const draft = await startPointDraft(storage, layerId);
  await commitDraft(storage, draft);

  await createDraftSaver(storage)(draft);

  expect(await loadDraft(storage, projectId)).toBeNull();
});
