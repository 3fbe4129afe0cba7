import { createPoleProject, listPoleIndexes } from '../../testing/analysis.ts';
import { getLayer } from '../../testing/collection.ts';
import { createPoint } from '../../testing/factories.ts';
import { createFeatures, queryRows } from '../../testing/storage.ts';
import { searchProject } from '../search/search-project.ts';
import { bufferLayer } from './buffer-layer.ts';
import { summarizeChoices, summarizeLayer } from './layer-summary.ts';
import { findSpatialMatches } from './spatial-matches.ts';

function bufferPoles({ storage, layerId }, request = {}, options = {}) {
  return bufferLayer(storage, { layerId, distanceM: 150, name: 'Zone', ...request }, options);
}

describe('summary', () => {
  test('gives the progress and the range of each number field', async () => {
    const { storage, layerId, height } = await createPoleProject();

    expect(await summarizeLayer(storage, layerId)).toMatchObject({
      featureCount: 4,
      completeCount: 3,
      numbers: [{ field: height, valueCount: 3, min: 9, mean: 11, max: 12.5 }],
    });
  });

  test('counts the features of each choice, and those without one', async () => {
    const { storage, layerId, material } = await createPoleProject();

    const totals = await summarizeChoices(storage, layerId, material);

    expect(totals.map(({ choice, featureCount }) => [choice?.label, featureCount])).toEqual([
      ['Wood', 2],
      ['Steel', 1],
      ['Concrete', 0],
      [undefined, 1],
    ]);
  });
});

describe('spatial conditions', () => {
  test('lists the other features within a distance', async () => {
    const project = await createPoleProject();
    const condition = { kind: 'withinDistance', featureId: project.featureIds[0], distanceM: 112 };

    const featureKeys = await findSpatialMatches(project.storage, project.layerId, condition);

    expect(await listPoleIndexes(project, { filter: { featureKeys } })).toEqual([2, 3]);
  });

  test('lists the features inside a polygon', async () => {
    const project = await createPoleProject();
    const { storage, layerId, featureIds } = project;
    await bufferPoles(project, { featureIds: [featureIds[1]] });
    const [polygon] = await queryRows(storage, 'SELECT id FROM features WHERE area_m2 > 0');

    const featureKeys = await findSpatialMatches(storage, layerId, {
      kind: 'inside',
      featureId: polygon.id,
    });

    expect(await listPoleIndexes(project, { filter: { featureKeys } })).toEqual([1, 3]);
  });
});

describe('bufferLayer', () => {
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
    expect(await queryRows(project.storage, 'SELECT name FROM layers')).toEqual([
      { name: 'Poles' },
    ]);
  });

  test('leaves no layer when one feature cannot be buffered', async () => {
    const project = await createPoleProject();
    await createFeatures(project.storage, project.layerId, [createPoint(0, 90)]);

    await expect(bufferPoles(project)).rejects.toMatchObject({
      failure: { code: 'invalidGeometry' },
    });
    expect(await queryRows(project.storage, 'SELECT name FROM layers')).toEqual([
      { name: 'Poles' },
    ]);
  });

  test.each([0, -5, NaN, 100_001])('rejects a distance of %d m', async (distanceM) => {
    await expect(bufferPoles(await createPoleProject(), { distanceM })).rejects.toMatchObject({
      failure: { code: 'invalidInput' },
    });
  });
});
