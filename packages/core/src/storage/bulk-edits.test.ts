import { createPoleProject, listPoleIndexes } from '../../testing/analysis.ts';
import { setFeaturesDeleted, setFeatureValues } from '../../testing/bulk-edits.ts';
import { getLayer, listStampedKeys, readFeature } from '../../testing/collection.ts';
import { searchProject } from '../search/search-project.ts';

describe('setting a value', () => {
  test('changes one value and keeps the others', async () => {
    const project = await createPoleProject();
    const { storage, featureIds, height } = project;
    const previous = await readFeature(storage, featureIds[0]);

    await setFeatureValues(storage, project, height.id, 0.1);

    expect((await readFeature(storage, featureIds[0])).attributes).toEqual({
      ...previous.attributes,
      [height.id]: 0.1,
    });
  });

  test('stamps and counts only the features that change', async () => {
    const project = await createPoleProject();
    const { storage, featureIds, material, wood } = project;

    const count = await setFeatureValues(storage, project, material.id, wood.id);

    const key = `attribute:${material.id}`;
    expect(count).toBe(2);
    expect(
      await Promise.all(featureIds.map((id) => listStampedKeys(storage, 'features', id))),
    ).toEqual([[key], [], [], [key, 'isFormSaved']]);
  });

  test.each([
    ['name', 'Mast', 4],
    ['name', null, 0],
    ['height', 7, 3],
  ])('after setting %s to %j leaves %d features complete', async (fieldName, value, expected) => {
    const project = await createPoleProject();

    await setFeatureValues(project.storage, project, project[fieldName].id, value);

    expect(getLayer(project.storage, project.layerId).statistics.completeCount).toBe(expected);
  });

  test('makes the new value searchable', async () => {
    const { storage, projectId, layerId, featureIds, name } = await createPoleProject();

    await setFeatureValues(storage, { layerId, featureIds: [featureIds[2]] }, name.id, 'Łódź');

    expect(await searchProject(storage, projectId, 'lodz')).toMatchObject([{ id: featureIds[2] }]);
  });

  test.each(['height', 'material'])('rejects free text as the %s', async (fieldName) => {
    const project = await createPoleProject();

    await expect(
      setFeatureValues(project.storage, project, project[fieldName].id, 'tall'),
    ).rejects.toMatchObject({ failure: { code: 'invalidInput' } });
  });
});

describe('deleting and restoring', () => {
  test('removes only the selected features from the list', async () => {
    const project = await createPoleProject();
    const { storage, layerId, featureIds } = project;

    await setFeaturesDeleted(storage, { layerId, featureIds: featureIds.slice(1, 3) }, true);

    expect(await listPoleIndexes(project)).toEqual([0, 3]);
  });

  test('stamps the deletion', async () => {
    const project = await createPoleProject();

    await setFeaturesDeleted(project.storage, project, true);

    expect(await listStampedKeys(project.storage, 'features', project.featureIds[0])).toEqual([
      'isDeleted',
    ]);
  });

  test('restores the features to the search', async () => {
    const project = await createPoleProject();
    await setFeaturesDeleted(project.storage, project, true);

    await setFeaturesDeleted(project.storage, project, false);

    expect(await searchProject(project.storage, project.projectId, 'wood')).toHaveLength(2);
  });
});
