import * as fc from 'fast-check';
import { createFeatureContent, createPoint, createRectangle } from '../../testing/factories.ts';
import { createFeatures, createTestProject } from '../../testing/storage.ts';
import { listFeaturesInBounds, listNewestFeatures, readFeatureBatches } from './feature-queries.ts';
import { createFeature } from './features.ts';

/** Boxes from a few metres to a hemisphere, concentrated around the antimeridian. */
const boundsArbitrary = fc
  .tuple(
    fc.oneof(
      fc.integer({ min: -180 * 1024, max: 180 * 1024 }),
      fc.integer({ min: 180 * 1024 - 100, max: 180 * 1024 + 100 }),
    ),
    fc.oneof(fc.integer({ min: -80_000, max: 0 }), fc.integer({ min: -100, max: 0 })),
    fc.integer({ min: -14, max: 7 }),
    fc.integer({ min: -14, max: 6 }),
  )
  .map(([x, y, widthPower, heightPower]) => [
    x / 1024,
    y / 1024,
    x / 1024 + 2 ** widthPower,
    y / 1024 + 2 ** heightPower,
  ]);

function intersectsOnGlobe(first, second) {
  const overlapsInLongitude = [-360, 0, 360].some(
    (offset) => first[0] + offset <= second[2] && first[2] + offset >= second[0],
  );
  return overlapsInLongitude && first[1] <= second[3] && first[3] >= second[1];
}

test('finds exactly the features that a brute-force comparison of boxes finds', async () => {
  const { storage, polygonLayer } = await createTestProject();
  const boxes = await fc.sample(boundsArbitrary, { seed: 1, numRuns: 400 });
  const ids = await createFeatures(storage, polygonLayer.id, boxes.map(createRectangle));

  const property = fc.asyncProperty(boundsArbitrary, async (bounds) => {
    const features = await listFeaturesInBounds(storage, {
      layerIds: [polygonLayer.id],
      bounds,
      limit: 1000,
    });

    const expectedIds = ids.filter((_, index) => intersectsOnGlobe(boxes[index], bounds));
    expect(features.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  });
  await fc.assert(property, { seed: 2, numRuns: 200 });
});

test('ignores features of other layers', async () => {
  const { storage, pointLayer, lineLayer } = await createTestProject();
  await createFeature(storage, pointLayer.id, createFeatureContent());

  const query = { layerIds: [lineLayer.id], bounds: [-180, -90, 180, 90], limit: 10 };

  expect(await listFeaturesInBounds(storage, query)).toEqual([]);
});

test('reads every feature once across batches, in creation order', async () => {
  const { storage, pointLayer } = await createTestProject();
  const ids = await createFeatures(storage, pointLayer.id, Array(1001).fill(createPoint()));

  const readIds = [];
  for await (const batch of readFeatureBatches(storage, pointLayer.id)) {
    readIds.push(...batch.map(({ id }) => id));
  }

  expect(readIds).toEqual(ids);
});

test('lists the newest features first', async () => {
  const { storage, pointLayer } = await createTestProject();
  const ids = await createFeatures(storage, pointLayer.id, Array(3).fill(createPoint()));

  const features = await listNewestFeatures(storage, pointLayer.id, 2);

  expect(features.map(({ id }) => id)).toEqual([ids[2], ids[1]]);
});
