import { createTestProject } from '../../testing/storage.ts';
import { createLayer } from '../storage/layer-edits.ts';
import { listLayers } from '../storage/layers.ts';
import { setActiveLayer } from '../storage/projects.ts';
import { resolveTargetLayer } from './target-layer.ts';

const createTemplate = (name, geometryType) => ({
  name,
  geometryType,
  color: '#7C4DFF',
  fields: [],
});

const LAYERS = [
  createTemplate('Poles', 'point'),
  createTemplate('Trees', 'point'),
  createTemplate('Spans', 'line'),
];

test.each([
  ['the active layer', 1, 'Trees'],
  ['the first point layer while a line layer is active', 2, 'Poles'],
])('puts a point in %s', async (_, activeIndex, expectedName) => {
  const { storage, projectId } = await createTestProject({ layers: LAYERS });
  await setActiveLayer(storage, projectId, listLayers(storage, projectId)[activeIndex].id);

  expect((await resolveTargetLayer(storage, projectId, 'point')).name).toBe(expectedName);
});

test('puts the first point in a layer that was added before it', async () => {
  const { storage, projectId } = await createTestProject({ layers: LAYERS });

  await createLayer(storage, projectId, createTemplate('Wells', 'point'));

  expect((await resolveTargetLayer(storage, projectId, 'point')).name).toBe('Wells');
});

test('keeps the layer of the first point when another layer is added', async () => {
  const { storage, projectId } = await createTestProject({ layers: LAYERS });
  await resolveTargetLayer(storage, projectId, 'point');

  await createLayer(storage, projectId, createTemplate('Wells', 'point'));

  expect((await resolveTargetLayer(storage, projectId, 'point')).name).toBe('Poles');
});

test('creates a layer when the project has none of that type', async () => {
  const { storage, projectId } = await createTestProject({ layers: LAYERS });

  expect((await resolveTargetLayer(storage, projectId, 'polygon')).name).toBe('Polygons');
});
