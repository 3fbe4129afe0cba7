import { createPointFeature } from '../../testing/collection.ts';
import {
  createTeam,
  getProject,
  mergeFile,
  readValue,
  reviewFile,
  sendFile,
  transferProject,
} from '../../testing/merge.ts';
import { saveField } from '../storage/fields.ts';
import { setLayerDeleted } from '../storage/layer-edits.ts';
import { listLayers } from '../storage/layers.ts';
import { markProjectSent, sendProject } from './send-project.ts';

describe('a template', () => {
  test('has the forms and no features', async () => {
    const { lead, projectId } = await createTeam();

    const [layer] = listLayers(
      await transferProject(lead, projectId, { isTemplate: true }),
      projectId,
    );

    expect(layer.fields).toEqual(listLayers(lead, projectId)[0].fields);
    expect(layer.statistics.featureCount).toBe(0);
  });

  test('lets work that started from it merge back', async () => {
    const { lead, projectId, layerId, name } = await createTeam();
    const device = await transferProject(lead, projectId, { isTemplate: true });
    await createPointFeature(device, layerId, { [name.id]: 'Pole 18' });

    await mergeFile(lead, await sendFile(device, projectId));

    expect(listLayers(lead, projectId)[0].statistics.featureCount).toBe(2);
  });

  test('does not claim the features that it left out', async () => {
    const { lead, projectId, poleId, name } = await createTeam();
    const device = await transferProject(lead, projectId, { isTemplate: true });

    await mergeFile(device, await sendFile(lead, projectId));

    expect(await readValue(device, poleId, name)).toBe('Pole 17');
  });

  test('cannot delete the features that it left out without a conflict', async () => {
    const { lead, projectId, layerId } = await createTeam();
    const device = await transferProject(lead, projectId, { isTemplate: true });
    await setLayerDeleted(device, layerId, true);

    const { conflicts } = await reviewFile(lead, await sendFile(device, projectId));

    expect(conflicts).toMatchObject([{ id: layerId, local: { kind: 'kept', featureCount: 1 } }]);
  });

  test('lets a colleague rename a field without a conflict', async () => {
    const { lead, projectId, layerId, height } = await createTeam();
    await saveField(lead, layerId, { ...height, label: 'Height, m' });
    const device = await transferProject(lead, projectId, { isTemplate: true });
    await saveField(device, layerId, { ...height, label: 'Height (m)' });

    await mergeFile(lead, await sendFile(device, projectId));

    expect(listLayers(lead, projectId)[0].fields[1].label).toBe('Height (m)');
  });
});

test('a template does not count as a backup', async () => {
  const { lead, projectId } = await createTeam();

  await markProjectSent(lead, await sendProject(lead, projectId, { isTemplate: true }));

  expect(getProject(lead, projectId).sentAtMs).toBeNull();
});
