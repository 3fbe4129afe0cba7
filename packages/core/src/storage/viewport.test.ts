import { createFeatureContent, createPoint, createRectangle } from '../../testing/factories.ts';
import { createFeatures, createTestProject } from '../../testing/storage.ts';
import { createFeature } from './features.ts';
import { FEATURE_BUDGET, loadViewport, VERTEX_BUDGET } from './viewport.ts';

const BOUNDS = [9.9, 47.4, 10.1, 47.6];

function createPointGrid(pointCount) {
  return Array.from({ length: pointCount }, (_, index) =>
    createPoint(9.95 + (index % 100) / 1000, 47.45 + Math.floor(index / 100) / 1000),
  );
}

function createCircle(vertexCount) {
  const coordinates = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [10 + 0.05 * Math.cos(angle), 47.5 + 0.05 * Math.sin(angle)];
  });
  return { type: 'LineString', coordinates };
}

function countClusteredFeatures(clusters) {
  return clusters.reduce((sum, cluster) => sum + cluster.featureCount, 0);
}

test('returns a feature with its title and status', async () => {
  const { storage, pointLayer } = await createTestProject();
  const attributes = { [pointLayer.titleFieldId]: 'Pole 17' };
  await createFeature(storage, pointLayer.id, createFeatureContent({ attributes }));

  const { features } = await loadViewport(storage, {
    layerIds: [pointLayer.id],
    bounds: BOUNDS,
    zoom: 12,
  });

  expect(features).toMatchObject([
    { layerId: pointLayer.id, titleValue: 'Pole 17', status: 'complete' },
  ]);
});

test('returns a shape smaller than a pixel as a point', async () => {
  const { storage, polygonLayer } = await createTestProject();
  await createFeatures(storage, polygonLayer.id, [createRectangle([10, 47.5, 10.0001, 47.5001])]);

  const { features } = await loadViewport(storage, {
    layerIds: [polygonLayer.id],
    bounds: BOUNDS,
    zoom: 8,
  });

  expect(JSON.parse(features[0].geometryJson)).toEqual(createPoint(10, 47.5));
});

describe('with more features than the budget', () => {
  let project;

  beforeAll(async () => {
    project = await createTestProject();
    await createFeatures(
      project.storage,
      project.pointLayer.id,
      createPointGrid(FEATURE_BUDGET + 1),
    );
  });

  test('counts every feature in a cluster', async () => {
    const query = { layerIds: [project.pointLayer.id], bounds: BOUNDS, zoom: 11 };

    const { features, clusters } = await loadViewport(project.storage, query);

    expect(features).toEqual([]);
    expect(countClusteredFeatures(clusters)).toBe(FEATURE_BUDGET + 1);
  });

  test.each([3, 4, 5, 6, 7, 8])(
    'draws them as one cluster at zoom %d, where they fit under one',
    async (zoom) => {
      const query = { layerIds: [project.pointLayer.id], bounds: BOUNDS, zoom };

      expect((await loadViewport(project.storage, query)).clusters).toHaveLength(1);
    },
  );

  test.each([0, 6, 12])('counts every feature in the world at zoom %d', async (zoom) => {
    const query = { layerIds: [project.pointLayer.id], bounds: [-180, -85, 180, 85], zoom };

    const { clusters } = await loadViewport(project.storage, query);

    expect(countClusteredFeatures(clusters)).toBe(FEATURE_BUDGET + 1);
  });

  test('returns the features themselves in a small viewport', async () => {
    const query = {
      layerIds: [project.pointLayer.id],
      bounds: [9.9495, 47.4495, 9.9595, 47.4595],
      zoom: 15,
    };

    expect((await loadViewport(project.storage, query)).features).toHaveLength(100);
  });
});

test.each([
  ['zoomed out', BOUNDS, 11],
  ['zoomed in', [10.0499, 47.4999, 10.0501, 47.5001], 22],
])('draws a line with more vertices than the budget when %s', async (_, bounds, zoom) => {
  const { storage, lineLayer } = await createTestProject();
  await createFeatures(storage, lineLayer.id, [createCircle(2 * VERTEX_BUDGET)]);

  const { features } = await loadViewport(storage, { layerIds: [lineLayer.id], bounds, zoom });

  expect(JSON.parse(features[0].geometryJson).coordinates.length).toBeLessThan(VERTEX_BUDGET);
});

test('counts the shapes whose vertices exceed the budget even when generalized', async () => {
  const { storage, lineLayer } = await createTestProject();
  const coordinates = Array.from({ length: VERTEX_BUDGET / 2 + 1 }, (_, index) => [
    9.95 + (index % 2) / 10,
    47.5,
  ]);
  await createFeatures(storage, lineLayer.id, Array(2).fill({ type: 'LineString', coordinates }));

  const content = await loadViewport(storage, {
    layerIds: [lineLayer.id],
    bounds: BOUNDS,
    zoom: 11,
  });

  expect(content).toMatchObject({ features: [], clusters: [{ featureCount: 2 }] });
});
