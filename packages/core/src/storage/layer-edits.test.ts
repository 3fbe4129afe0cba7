import {
  createFormProject,
  createPointFeature,
  getLayer,
  listStampedKeys,
} from '../../testing/collection.ts';
import { createTestProject, queryRows, reopenStorage } from '../../testing/storage.ts';
import { BASIC_LAYERS } from '../model/layer-template.ts';
import { createLayer, reorderLayers, setLayerDeleted, updateLayer } from './layer-edits.ts';
import { listLayers } from './layers.ts';

const listNames = (storage, projectId) => listLayers(storage, projectId).map(({ name }) => name);

test('adds a layer at the top of the list', async () => {
  const { storage, projectId } = await createTestProject();

  await createLayer(storage, projectId, { ...BASIC_LAYERS[0], name: 'Poles' });

  expect(listNames(storage, projectId)).toEqual(['Poles', 'Points', 'Lines', 'Polygons']);
});

test('keeps a new order after a restart', async () => {
  const { storage, projectId, pointLayer, lineLayer, polygonLayer } = await createTestProject();

  await reorderLayers(storage, projectId, [polygonLayer.id, pointLayer.id, lineLayer.id]);

  expect(listNames(await reopenStorage(storage), projectId)).toEqual([
    'Polygons',
    'Points',
    'Lines',
  ]);
});

test('does not stamp a layer that keeps its position', async () => {
  const { storage, projectId, pointLayer, lineLayer, polygonLayer } = await createTestProject();

  await reorderLayers(storage, projectId, [pointLayer.id, polygonLayer.id, lineLayer.id]);

  expect(await listStampedKeys(storage, 'layers', pointLayer.id)).toEqual([]);
});

test('stamps only the properties that differ', async () => {
  const { storage, layerId } = await createFormProject();

  await updateLayer(storage, layerId, { name: ' Poles ', color: '#1C8FE0', hasLabels: false });

  expect(await listStampedKeys(storage, 'layers', layerId)).toEqual(['color', 'hasLabels']);
});

test('takes no revision when nothing differs', async () => {
  const { storage, layerId } = await createFormProject();

  await updateLayer(storage, layerId, { name: 'Poles' });

  expect(await queryRows(storage, 'SELECT counter FROM project_versions')).toEqual([
    { counter: 1 },
  ]);
});

test('refuses an empty name', async () => {
  const { storage, layerId } = await createFormProject();

  await expect(updateLayer(storage, layerId, { name: ' ' })).rejects.toMatchObject({
    failure: { code: 'invalidInput' },
  });
});

test('does not colour by a text field', async () => {
  const { storage, layerId, fields } = await createFormProject();

  await updateLayer(storage, layerId, { colorFieldId: fields[0].id });

  expect(getLayer(storage, layerId).colorFieldId).toBeNull();
});

test('removes a deleted layer from the list', async () => {
  const { storage, projectId, layerId } = await createFormProject();

  await setLayerDeleted(storage, layerId, true);

  expect(listNames(storage, projectId)).toEqual([]);
});

test('restores a layer with its features', async () => {
  const { storage, layerId } = await createFormProject();
  await createPointFeature(storage, layerId);
  await setLayerDeleted(storage, layerId, true);

  await setLayerDeleted(storage, layerId, false);

  expect(getLayer(storage, layerId).statistics.featureCount).toBe(1);
});
