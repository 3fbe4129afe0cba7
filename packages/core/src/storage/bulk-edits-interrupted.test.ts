import { setFeaturesDeleted, setFeatureValues } from '../../testing/bulk-edits.ts';
import { attachPhoto, getLayer, readFeature, startFormDraft } from '../../testing/collection.ts';
import { DAY_MS } from '../../testing/deleted-items.ts';
import { createTwoBatchProject, interruptEdit } from '../../testing/interruptions.ts';
import { reopenStorage } from '../../testing/storage.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { commitDraft } from '../collection/drafts.ts';
import {
  createRestoration,
  finishInterruptedBulkEdit,
  readInterruptedBulkEdit,
  runBulkEdit,
} from './bulk-edits.ts';
import { countFieldValues } from './field-values.ts';
import { deleteField } from './fields.ts';
import { setLayerDeleted } from './layer-edits.ts';
import { purgeExpiredItems } from './purge.ts';

let project, storage;

beforeEach(async () => {
  project = await createTwoBatchProject();
  storage = project.storage;
});

async function finishAtNextLaunch() {
  storage = await reopenStorage(storage);
  await finishInterruptedBulkEdit(storage);
}

function getFeatureCount() {
  return getLayer(storage, project.layerId).statistics.featureCount;
}

describe('an interrupted change of a value', () => {
  beforeEach(() =>
    interruptEdit(project, () => setFeatureValues(storage, project, project.height.id, 9)),
  );

  async function readLastValues() {
    const { attributes } = await readFeature(storage, project.lastId);
    return [attributes[project.name.id], attributes[project.height.id]];
  }

  test('is finished at the next launch', async () => {
    await finishAtNextLaunch();

    expect(await countFieldValues(storage, project.layerId, project.height.id)).toBe(2002);
  });

  test('keeps a value that was entered since', async () => {
    await updateFeature(storage, project.lastId, { attributes: { [project.height.id]: 4 } });

    await finishAtNextLaunch();

    expect(await readLastValues()).toEqual([undefined, 4]);
  });

  test('reaches a feature whose other field was edited since', async () => {
    await updateFeature(storage, project.lastId, { attributes: { [project.name.id]: 'Mast' } });

    await finishAtNextLaunch();

    expect(await readLastValues()).toEqual(['Mast', 9]);
  });

  test('is finished before a later bulk edit, which therefore wins', async () => {
    await setFeatureValues(storage, project, project.height.id, null);

    await finishAtNextLaunch();

    expect(await readLastValues()).toEqual(['Pole', undefined]);
  });

  test('is finished in a layer that was deleted since', async () => {
    await setLayerDeleted(storage, project.layerId, true);

    await finishAtNextLaunch();

    await setLayerDeleted(storage, project.layerId, false);
    expect(await readLastValues()).toEqual(['Pole', 9]);
  });

  test('ends once its field is deleted', async () => {
    await deleteField(storage, project.layerId, project.height.id);

    await finishAtNextLaunch();

    expect(await readInterruptedBulkEdit(storage)).toBeNull();
  });

  test('stays stored while the disk is full', async () => {
    project.platform.faults.isDiskFull = true;

    await expect(finishAtNextLaunch()).rejects.toThrow('disk is full');

    expect(await readInterruptedBulkEdit(storage)).toMatchObject({ processedCount: 2000 });
  });
});

describe('an interrupted deletion', () => {
  let edit;

  beforeEach(async () => {
    ({ edit } = await interruptEdit(project, () => setFeaturesDeleted(storage, project, true)));
  });

  test('spares a feature that was edited since', async () => {
    await updateFeature(storage, project.lastId, { attributes: { [project.name.id]: 'Mast' } });

    await finishAtNextLaunch();

    expect(getFeatureCount()).toBe(1);
  });

  test('spares a feature that was given a photo since', async () => {
    const draft = await startFormDraft(storage, project.lastId);
    await commitDraft(storage, await attachPhoto(storage, draft));

    await finishAtNextLaunch();

    expect(getFeatureCount()).toBe(1);
  });

  test('does not go on after it is undone', async () => {
    await runBulkEdit(storage, createRestoration(edit));

    await finishAtNextLaunch();

    expect(getFeatureCount()).toBe(2002);
  });
});

test('the purge of expired items spares what an interrupted undo has yet to restore', async () => {
  await setFeaturesDeleted(storage, project, true);
  await interruptEdit(project, () => setFeaturesDeleted(storage, project, false));
  project.platform.clock.advance(30 * DAY_MS);

  await purgeExpiredItems(storage);

  await finishAtNextLaunch();
  expect(getFeatureCount()).toBe(2002);
});
