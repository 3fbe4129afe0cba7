import { bufferPoles, createPoleProject } from '../../testing/analysis.ts';
import { getLayer } from '../../testing/collection.ts';
import { createPoint } from '../../testing/factories.ts';
import { createFeatures, queryRows } from '../../testing/storage.ts';
import { searchProject } from '../search/search-project.ts';

test('adds a polygon layer with a disc for each point', async () => {
  const project = await createPoleProject();

  const layer = getLayer(project.storage, await bufferPoles(project));

  expect(layer).toMatchObject({ name: 'Zone', geometryType: 'polygon' });
  expect(layer.statistics.areaM2 / (4 * Math.PI * 150 ** 2)).toBeCloseTo(1, 2);
});

test('copies searchable values to the buffers', async () => {
  const project = await createPoleProject();

  await bufferPoles(project);

  const results = await searchProject(project.storage, project.projectId, 'steel');
  expect(results.map(({ layer }) => layer.name)).toEqual(['Poles', 'Zone']);
});

test('leaves no layer after a cancellation', async () => {
  const project = await createPoleProject();
  const controller = new AbortController();

  const promise = bufferPoles(
    project,
    {},
    { signal: controller.signal, onProgress: () => controller.abort() },
  );

  await expect(promise).rejects.toMatchObject({ failure: { code: 'cancelled' } });
  expect(await queryRows(project.storage, 'SELECT name FROM layers')).toEqual([{ name: 'Poles' }]);
});

test('leaves no layer when one feature cannot be buffered', async () => {
  const project = await createPoleProject();
  await createFeatures(project.storage, project.layerId, [createPoint(0, 90)]);

  await expect(bufferPoles(project)).rejects.toMatchObject({
    failure: { code: 'invalidGeometry' },
  });
  expect(await queryRows(project.storage, 'SELECT name FROM layers')).toEqual([{ name: 'Poles' }]);
});

test.each([0, -5, NaN, 100_001])('rejects a distance of %d m', async (distanceM) => {
  await expect(bufferPoles(await createPoleProject(), { distanceM })).rejects.toMatchObject({
    failure: { code: 'invalidInput' },
  });
});
