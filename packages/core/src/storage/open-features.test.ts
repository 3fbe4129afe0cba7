import { createFormProject, createPointFeature } from '../../testing/collection.ts';
import { createPoint } from '../../testing/factories.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { getEntity } from './entity-store.ts';
import { setFeatureDeleted } from './features.ts';
import { saveField } from './fields.ts';
import { setLayerDeleted } from './layer-edits.ts';
import { openFeature } from './open-features.ts';

async function createOpenFeature() {
  const project = await createFormProject();
  const featureId = await createPointFeature(project.storage, project.layerId);
  const handle = openFeature(project.storage, featureId);
  await handle.loaded;
  const getFeature = () => getEntity(project.storage.store, 'features', featureId);
  return { ...project, featureId, handle, getFeature };
}

afterEach(() => jest.restoreAllMocks());

test('follows an update', async () => {
  const { storage, featureId, getFeature } = await createOpenFeature();

  await updateFeature(storage, featureId, { attributes: { name: 'Pole 2' } });

  expect(getFeature().attributes).toEqual({ name: 'Pole 2' });
});

test('follows a move', async () => {
  const { storage, featureId, getFeature } = await createOpenFeature();
  const geometry = { type: 'Point', coordinates: [11, 48] };

  await updateFeature(storage, featureId, { geometry });

  expect(getFeature().geometry).toEqual(geometry);
});

test('keeps the identity of a geometry that an update leaves alone', async () => {
  const { storage, featureId, getFeature } = await createOpenFeature();
  const { geometry } = getFeature();

  await updateFeature(storage, featureId, { attributes: { name: 'Pole 2' } });

  expect(getFeature().geometry).toBe(geometry);
});

test('commits a slow update without a timer, which Android pauses in the background', async () => {
  const { storage, featureId } = await createOpenFeature();
  let nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  const setTimer = jest.spyOn(globalThis, 'setTimeout');

  await updateFeature(storage, featureId, { attributes: { name: 'Pole 2' } });

  expect(setTimer).not.toHaveBeenCalled();
});

test('ignores an update that fails to commit', async () => {
  const { platform, storage, featureId, getFeature } = await createOpenFeature();
  platform.faults.isDiskFull = true;

  await updateFeature(storage, featureId, { attributes: { name: 'Pole 2' } }).catch(() => null);

  expect(getFeature().attributes).toEqual({});
});

test('follows a field that becomes required', async () => {
  const { storage, layerId, fields, getFeature } = await createOpenFeature();

  await saveField(storage, layerId, { ...fields[0], isRequired: true });

  expect(getFeature().status).toBe('needs_description');
});

test('disappears with its layer', async () => {
  const { storage, layerId, getFeature } = await createOpenFeature();

  await setLayerDeleted(storage, layerId, true);

  expect(getFeature()).toBeUndefined();
});

test('returns when its deletion is undone', async () => {
  const { storage, featureId, getFeature } = await createOpenFeature();
  await setFeatureDeleted(storage, featureId, true);
  expect(getFeature()).toBeUndefined();

  await setFeatureDeleted(storage, featureId, false);

  expect(getFeature().id).toBe(featureId);
});

test('stays while another handle is open, however often one is released', async () => {
  const { storage, featureId, handle, getFeature } = await createOpenFeature();
  await openFeature(storage, featureId).loaded;

  handle.release();
  handle.release();

  expect(getFeature().id).toBe(featureId);
});

test('leaves nothing behind when released before it has loaded', async () => {
  const { storage, featureId, handle, getFeature } = await createOpenFeature();
  handle.release();
  const secondHandle = openFeature(storage, featureId);

  secondHandle.release();
  await secondHandle.loaded;

  expect(getFeature()).toBeUndefined();
});

test('lets an edit commit while it waits for a timer, and keeps that edit', async () => {
  const { storage, layerId } = await createFormProject();
  const featureId = await createPointFeature(storage, layerId);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 1000));
  try {
    const { loaded } = openFeature(storage, featureId);
    await updateFeature(storage, featureId, { geometry: createPoint(11, 48) });
    await jest.runAllTimersAsync();
    await loaded;
  } finally {
    jest.useRealTimers();
  }

  expect(getEntity(storage.store, 'features', featureId).geometry).toEqual(createPoint(11, 48));
});
