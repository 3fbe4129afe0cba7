import { createPoint, createRectangle, createFeatureContent } from '../../testing/factories.ts';
import { createRandom } from '../../testing/simulated-route.ts';
import { createTestProject } from '../../testing/storage.ts';
import { calculateDistanceM } from '../geo/distance.ts';
import { insertFeature } from '../storage/features.ts';
import { findNextNearest } from './next-nearest.ts';

describe('next nearest', () => {
  async function createLayer(geometries, { layerName = 'pointLayer', completeCount = 0 } = {}) {
    const { storage, [layerName]: layer } = await createTestProject();
    const ids = [];
    await storage.database.write(async (transaction) => {
      for (const [index, geometry] of geometries.entries()) {
        const content = createFeatureContent({
          geometry,
          attributes: index < completeCount ? { [layer.titleFieldId]: 'Pole' } : {},
        });
        ids.push(await insertFeature(storage, transaction, layer.id, content));
      }
    });
    const findIndex = async (position, excludedIds = []) => {
      const nearest = await findNextNearest(storage, { layerId: layer.id, position, excludedIds });
      return nearest && ids.indexOf(nearest.feature.id);
    };
    return { ids, findIndex };
  }

  const POLES = [10.001, 10.002, 10.003].map((longitude) => createPoint(longitude));

  test('passes over complete features', async () => {
    const { findIndex } = await createLayer(POLES, { completeCount: 2 });

    expect(await findIndex([10, 47.5])).toBe(2);
  });

  test('passes over skipped features', async () => {
    const { ids, findIndex } = await createLayer(POLES);

    expect(await findIndex([10, 47.5], [ids[0]])).toBe(1);
  });

  test('finds nothing when the layer is complete', async () => {
    const { findIndex } = await createLayer(POLES, { completeCount: 3 });

    expect(await findIndex([10, 47.5])).toBeNull();
  });

  test('looks across 180°', async () => {
    const { findIndex } = await createLayer([createPoint(179.99, 0), createPoint(-179.999, 0)]);

    expect(await findIndex([179.999, 0])).toBe(1);
  });

  test('reaches the other side of the world', async () => {
    const { findIndex } = await createLayer([createPoint(-170, -47)]);

    expect(await findIndex([10, 47.5])).toBe(0);
  });

  test('measures to the shape, not to its bounding box', async () => {
    const triangle = {
      type: 'Polygon',
      coordinates: [
        [
          [9, 49],
          [12, 49],
          [12, 46.9],
          [9, 49],
        ],
      ],
    };
    const shapes = [...Array(40).fill(triangle), createRectangle([9.9, 47.4, 9.95, 47.45])];
    const { findIndex } = await createLayer(shapes, { layerName: 'polygonLayer' });

    expect(await findIndex([10, 47.5])).toBe(40);
  });

  test('agrees with an exhaustive search', async () => {
    const random = createRandom(1);
    const createPosition = () => [10 + random() / 10, 65 + random() / 10];
    const positions = Array.from({ length: 400 }, createPosition);
    const origins = Array.from({ length: 30 }, createPosition);
    const { findIndex } = await createLayer(positions.map((position) => createPoint(...position)));

    const indexes = await Promise.all(origins.map((origin) => findIndex(origin)));

    const expectedIndexes = origins.map((origin) => {
      const distancesM = positions.map((position) => calculateDistanceM(origin, position));
      return distancesM.indexOf(Math.min(...distancesM));
    });
    expect(indexes).toEqual(expectedIndexes);
  });
});
