import {
  attachPhoto,
  commitText,
  createFeatureWithPhoto,
  createFormProject,
  createPointFeature,
  drawSketch,
  getLayer,
  listAttachmentFiles,
  listStampedKeys,
  readFeature,
  startFormDraft,
  startPointDraft,
} from '../../testing/collection.ts';
import { createFix } from '../../testing/factories.ts';
import { parsePath } from '../../testing/shapes.ts';
import { createTestProject, queryRows, reopenStorage } from '../../testing/storage.ts';
import { removeDraftAttachment } from '../model/draft.ts';
import { listAttachments } from '../storage/attachments.ts';
import { createDraftSaver, loadDraft } from '../storage/drafts.ts';
import { commitDraft, discardDraft, startDraft } from './drafts.ts';
import { createQuickPoint } from './quick-point.ts';

describe('committing', () => {
  test('completes a Quick Point without moving it', async () => {
    const { storage, pointLayer } = await createTestProject();
    const featureId = await createQuickPoint(storage, pointLayer.id, createFix());

    await commitText(
      storage,
      await startFormDraft(storage, featureId),
      pointLayer.fields[0],
      'Oak',
    );

    expect(await readFeature(storage, featureId)).toMatchObject({
      status: 'complete',
      geometry: { coordinates: [10, 47.5] },
      accuracyM: 4,
    });
  });

  test('leaves a Quick Point undescribed when only its geometry is edited', async () => {
    const { storage, layerId } = await createFormProject();
    const featureId = await createQuickPoint(storage, layerId, createFix());
    const draft = await startDraft(storage, { featureId });

    await commitDraft(storage, { ...draft, sketch: drawSketch('point', [[11, 48]]) });

    expect(await listStampedKeys(storage, 'features', featureId)).toEqual(['geometry']);
  });

  test('saves a feature whose required field is empty', async () => {
    const { storage, pointLayer } = await createTestProject();

    const featureId = await commitDraft(storage, await startPointDraft(storage, pointLayer.id));

    expect((await readFeature(storage, featureId)).status).toBe('needs_description');
  });

  test('keeps the values of untouched fields exactly', async () => {
    const { storage, layerId, fields } = await createFormProject([
      { label: 'Name', type: 'text' },
      { label: 'Height', type: 'number' },
    ]);
    const attributes = { [fields[0].id]: ' Imported ', [fields[1].id]: 1.234 };
    const featureId = await createPointFeature(storage, layerId, attributes);

    await commitDraft(storage, await startFormDraft(storage, featureId));

    expect((await readFeature(storage, featureId)).attributes).toEqual(attributes);
  });

  test('refuses an ambiguous number', async () => {
    const { storage, layerId, fields } = await createFormProject([
      { label: 'Height', type: 'number' },
    ]);
    const draft = await startPointDraft(storage, layerId);

    await expect(commitText(storage, draft, fields[0], '1,500')).rejects.toMatchObject({
      failure: { code: 'invalidInput' },
    });
  });

  test('refuses a self-intersecting polygon and keeps the draft', async () => {
    const { storage, projectId, polygonLayer } = await createTestProject();
    const sketch = drawSketch('polygon', parsePath('0 0, 1 1, 1 0, 0 1'));
    const draft = { ...(await startDraft(storage, { layerId: polygonLayer.id })), sketch };
    await createDraftSaver(storage)(draft);

    await expect(commitDraft(storage, draft)).rejects.toMatchObject({
      failure: { code: 'invalidGeometry' },
    });

    expect(await loadDraft(storage, projectId)).toEqual(draft);
  });

  test('refuses to delete every vertex of a stored feature', async () => {
    const { storage, layerId } = await createFormProject();
    const featureId = await createPointFeature(storage, layerId);
    const draft = {
      ...(await startDraft(storage, { featureId })),
      sketch: drawSketch('point', []),
    };

    await expect(commitDraft(storage, draft)).rejects.toMatchObject({
      failure: { code: 'invalidGeometry' },
    });
  });

  test('creates one feature when Save is tapped twice', async () => {
    const { storage, layerId } = await createFormProject();
    const draft = await startPointDraft(storage, layerId);

    await Promise.allSettled([commitDraft(storage, draft), commitDraft(storage, draft)]);

    expect(getLayer(storage, layerId).statistics.featureCount).toBe(1);
  });
});

test('refuses to start over unsaved work', async () => {
  const { storage, layerId } = await createFormProject();
  await createDraftSaver(storage)(await startPointDraft(storage, layerId));

  await expect(startDraft(storage, { layerId })).rejects.toMatchObject({
    failure: { code: 'draftExists' },
  });
});

describe('attachments', () => {
  test('replaces a removed attachment with a tombstone and deletes its file', async () => {
    const { storage, layerId } = await createFormProject();
    const featureId = await createFeatureWithPhoto(storage, layerId);
    const [{ id }] = await listAttachments(storage, featureId);

    await commitDraft(storage, removeDraftAttachment(await startFormDraft(storage, featureId), id));

    expect(await queryRows(storage, 'SELECT id FROM tombstones')).toEqual([{ id }]);
    expect(await listAttachmentFiles(storage)).toEqual([]);
  });

  test('deletes the file of an attachment that was added and removed again', async () => {
    const { storage, layerId } = await createFormProject();
    const draft = await attachPhoto(storage, await startPointDraft(storage, layerId));

    await commitDraft(storage, removeDraftAttachment(draft, draft.addedAttachments[0].id));

    expect(await listAttachmentFiles(storage)).toEqual([]);
  });

  test('discards the added files and keeps the stored ones', async () => {
    const { storage, layerId } = await createFormProject();
    const featureId = await createFeatureWithPhoto(storage, layerId);
    const [{ id }] = await listAttachments(storage, featureId);
    const draft = await attachPhoto(storage, await startFormDraft(storage, featureId));

    await discardDraft(storage, removeDraftAttachment(draft, id));

    expect(await listAttachmentFiles(storage)).toEqual([`${id}.jpg`]);
  });

  test('keeps the files when a committed draft is discarded', async () => {
    const { storage, layerId } = await createFormProject();
    const draft = await attachPhoto(storage, await startPointDraft(storage, layerId));
    await commitDraft(storage, draft);

    await discardDraft(storage, draft);

    expect(await listAttachmentFiles(storage)).toHaveLength(1);
  });
});

describe('auto-numbering', () => {
  async function createNumberedProject(texts) {
    const { storage, layerId, fields } = await createFormProject([
      { label: 'Name', type: 'text', prefill: { kind: 'autoNumber' } },
    ]);
    const [field] = fields;
    const featureIds = [];
    for (const text of texts) {
      featureIds.push(
        await commitText(storage, await startPointDraft(storage, layerId), field, text),
      );
    }
    const getNextText = async (openStorage = storage) =>
      (await startPointDraft(openStorage, layerId)).form.texts[field.id];
    return { storage, layerId, field, featureIds, getNextText };
  }

  test('continues after a restart', async () => {
    const { storage, getNextText } = await createNumberedProject(['Pole 17']);

    expect(await getNextText(await reopenStorage(storage))).toBe('Pole 18');
  });

  test('stores a prefill that the user left as it was', async () => {
    const { storage, layerId, field } = await createNumberedProject(['Pole 17']);
    const featureId = await createQuickPoint(storage, layerId, createFix());

    await commitDraft(storage, await startFormDraft(storage, featureId));

    expect((await readFeature(storage, featureId)).attributes).toEqual({ [field.id]: 'Pole 18' });
  });

  test('does not step back when an old feature is edited', async () => {
    const { storage, field, featureIds, getNextText } = await createNumberedProject([
      'Pole 17',
      'Pole 18',
    ]);

    await commitText(storage, await startFormDraft(storage, featureIds[0]), field, 'Pole 16');

    expect(await getNextText()).toBe('Pole 19');
  });

  test('follows a correction of the latest feature', async () => {
    const { storage, field, featureIds, getNextText } = await createNumberedProject(['Pole 71']);

    await commitText(storage, await startFormDraft(storage, featureIds[0]), field, 'Pole 17');

    expect(await getNextText()).toBe('Pole 18');
  });

  test('continues from imported features', async () => {
    const { storage, layerId, field, getNextText } = await createNumberedProject([]);

    await createPointFeature(storage, layerId, { [field.id]: 'Pole 040' });

    expect(await getNextText()).toBe('Pole 041');
  });

  test('does not fill a form that was saved empty', async () => {
    const { storage, field, featureIds } = await createNumberedProject(['Pole 17', '']);

    expect((await startFormDraft(storage, featureIds[1])).form.texts[field.id]).toBe('');
  });
});
