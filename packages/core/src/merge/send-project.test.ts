import { readFileSync } from 'node:fs';
import { readWithGdal } from '../../testing/gdal.ts';
import { createTwoBatchProject } from '../../testing/interruptions.ts';
import { createTeam, getProject, sendFile, setValue } from '../../testing/merge.ts';
import { markDamaged } from '../storage/damage.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { deleteField } from '../storage/fields.ts';
import { markProjectSent, sendProject } from './send-project.ts';

test('GDAL reads the layers of a project file', async () => {
  const { firstFile } = await createTeam();

  const layers = await readWithGdal('project.gpkg', readFileSync(firstFile));

  expect(layers.Poles.features[0].properties).toMatchObject({ Name: 'Pole 17', Height: 10 });
});

test('GDAL reads the extra tables as attribute tables', async () => {
  const { firstFile } = await createTeam();

  const layers = await readWithGdal('project.gpkg', readFileSync(firstFile));

  expect(layers.offline_mapper_manifest.features[0].properties.format_version).toBe(1);
});

test('a deleted feature travels without its content', async () => {
  const { lead, projectId, poleId } = await createTeam();
  await setFeatureDeleted(lead, poleId, true);

  const content = readFileSync(await sendFile(lead, projectId), 'latin1');

  expect(content).toContain(poleId);
  expect(content).not.toContain('Pole 17');
});

test('the values of a deleted field do not travel while they await removal', async () => {
  const { storage, projectId, layerId, lastId, name } = await createTwoBatchProject();
  await setValue(storage, lastId, name, 'Secret');
  await deleteField(storage, layerId, name.id);
  markDamaged(storage);

  expect(readFileSync(await sendFile(storage, projectId)).includes('Secret')).toBe(false);
});

test('a value is in the file once, so that removing it there removes it', async () => {
  const { firstFile } = await createTeam();

  expect(readFileSync(firstFile, 'latin1').match(/Pole 17/g)).toHaveLength(1);
});

test('sending fails when the project is edited meanwhile', async () => {
  const { lead, projectId, poleId, height } = await createTeam();
  let edit;

  const sending = sendProject(lead, projectId, {
    onProgress: () => (edit ??= setValue(lead, poleId, height, 11)),
  });

  await expect(sending).rejects.toMatchObject({ failure: { code: 'projectChanged' } });
});

test('a project counts its changes since it was sent', async () => {
  const { lead, projectId, poleId, height } = await createTeam();
  await markProjectSent(lead, await sendProject(lead, projectId));

  await setValue(lead, poleId, height, 11);

  expect(getProject(lead, projectId)).toMatchObject({
    sentAtMs: lead.clock.now(),
    unsentChangeCount: 1,
  });
});
