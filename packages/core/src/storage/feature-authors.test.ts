import { createPoint } from '../../testing/factories.ts';
import { createFeatures, createTestProject } from '../../testing/storage.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { findFeatureAuthors, listLayerAuthors } from './feature-authors.ts';
import { AUTHOR_FIELD_ID, listFeatureIds } from './feature-list.ts';
import { setFeatureDeleted } from './features.ts';
import { updateSettings } from './settings.ts';

/** Point 0 has no author. Zoë created points 1 and 2, then ben moved point 2 and created point 3. */
async function createProjectWithAuthors() {
  const { storage, pointLayer } = await createTestProject();
  const layerId = pointLayer.id;
  const featureIds = [];
  for (const authorName of ['', 'Zoë', 'Zoë', 'ben']) {
    await updateSettings(storage, { authorName });
    featureIds.push(...(await createFeatures(storage, layerId, [createPoint()])));
  }
  await updateFeature(storage, featureIds[2], { geometry: createPoint(1, 1) });
  return { storage, layerId, featureIds };
}

test('finds who created and last updated a feature', async () => {
  const { storage, featureIds } = await createProjectWithAuthors();

  expect(await findFeatureAuthors(storage, featureIds[2])).toEqual({
    createdBy: 'Zoë',
    updatedBy: 'ben',
  });
});

test('counts a feature once for each of its authors', async () => {
  const { storage, layerId } = await createProjectWithAuthors();

  expect(await listLayerAuthors(storage, layerId)).toEqual([
    { author: 'ben', featureCount: 2 },
    { author: 'Zoë', featureCount: 2 },
    { author: null, featureCount: 1 },
  ]);
});

test('does not count deleted features', async () => {
  const { storage, layerId, featureIds } = await createProjectWithAuthors();

  await setFeatureDeleted(storage, featureIds[1], true);

  expect(await listLayerAuthors(storage, layerId)).toContainEqual({
    author: 'Zoë',
    featureCount: 1,
  });
});

test.each([
  ['Zoë', [1, 2]],
  ['ben', [2, 3]],
  [null, [0]],
])('filters the list by author %s', async (author, expectedIndexes) => {
  const { storage, layerId, featureIds } = await createProjectWithAuthors();
  const values = [{ kind: 'author', fieldId: AUTHOR_FIELD_ID, author }];

  expect(await listFeatureIds(storage, { layerId, values })).toEqual(
    expectedIndexes.map((index) => featureIds[index]),
  );
});
