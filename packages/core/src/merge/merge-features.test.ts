import { setFeatureValues } from '../../testing/bulk-edits.ts';
import { createPointFeature, readFeature } from '../../testing/collection.ts';
import { createPoint } from '../../testing/factories.ts';
import {
  createTeam,
  dumpProjectTables,
  mergeFile,
  readValue,
  sendFile,
  setValue,
} from '../../testing/merge.ts';
import { createFeatures, queryRows, reopenStorage } from '../../testing/storage.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { setProjectDeleted } from '../storage/projects.ts';
import { purgeDeletedProjects } from '../storage/purge.ts';
import { updateSettings } from '../storage/settings.ts';
import { applyMerge } from './apply-merge.ts';
import { listMergeShapes } from './review.ts';

async function createHeightConflict() {
  const team = await createTeam();
  await setValue(team.lead, team.poleId, team.height, 11.5);
  await setValue(team.colleague, team.poleId, team.height, 12);
  return team;
}

test('the review lists what is new, updated and deleted', async () => {
  const { lead, colleague, layerId, poleId, name, height, ...team } = await createTeam();
  const oldId = await createPointFeature(lead, layerId, { [name.id]: 'Pole 1' });
  await team.mergeAtColleague();
  await setFeatureDeleted(colleague, oldId, true);
  await setValue(colleague, poleId, height, 12);
  await createPointFeature(colleague, layerId, { [name.id]: 'Pole 18' });

  const { changes } = await team.reviewAtLead();

  expect(changes).toMatchObject([
    { type: 'new', title: 'Pole 18', layerName: 'Poles' },
    {
      type: 'updated',
      title: 'Pole 17',
      subjects: [{ property: 'attribute', fieldLabel: 'Height' }],
    },
    { type: 'deleted', title: 'Pole 1' },
  ]);
});

test("the review's map has the changed shapes", async () => {
  const { lead, colleague, poleId, reviewAtLead } = await createTeam();
  await updateFeature(colleague, poleId, { geometry: createPoint(11, 48) });

  const shapes = await listMergeShapes(lead, (await reviewAtLead()).review);

  expect(shapes).toEqual([{ type: 'updated', geometry: createPoint(11, 48), color: '#7C4DFF' }]);
});

test('a value from a bulk edit stays replaced when an older copy comes back', async () => {
  const { lead, colleague, projectId, layerId, poleId, height, ...team } = await createTeam();
  await setFeatureValues(lead, { layerId, featureIds: [poleId] }, height.id, 12);
  await team.mergeAtColleague();
  const restartedLead = await reopenStorage(lead);
  await setValue(restartedLead, poleId, height, 11);

  await mergeFile(restartedLead, await sendFile(colleague, projectId));

  expect(await readValue(restartedLead, poleId, height)).toBe(11);
});

test('a sample of many new shapes keeps the one updated shape on top', async () => {
  const { lead, colleague, layerId, poleId, height, reviewAtLead } = await createTeam();
  await setValue(colleague, poleId, height, 12);
  await createFeatures(colleague, layerId, Array(1000).fill(createPoint(11, 48)));

  const shapes = await listMergeShapes(lead, (await reviewAtLead()).review);

  expect(shapes.map(({ type }) => type)).toEqual([...Array(500).fill('new'), 'updated']);
});

test('the review changes nothing', async () => {
  const { lead, reviewAtLead } = await createHeightConflict();
  const expected = await dumpProjectTables(lead);

  await reviewAtLead();

  expect(await dumpProjectTables(lead)).toEqual(expected);
});

test('changes to different fields combine', async () => {
  const { lead, colleague, poleId, name, height, mergeAtLead } = await createTeam();
  await setValue(lead, poleId, name, 'Pole 17a');
  await setValue(colleague, poleId, height, 12);

  await mergeAtLead();

  expect((await readFeature(lead, poleId)).attributes).toEqual({
    [name.id]: 'Pole 17a',
    [height.id]: 12,
  });
});

test('the same value on both sides is no conflict', async () => {
  const { lead, colleague, poleId, height, reviewAtLead } = await createTeam();
  for (const device of [lead, colleague]) await setValue(device, poleId, height, 12);

  expect((await reviewAtLead()).conflicts).toEqual([]);
});

test('different values for one field are a conflict', async () => {
  const { conflicts } = await (await createHeightConflict()).reviewAtLead();

  expect(conflicts).toMatchObject([
    { title: 'Pole 17', fieldLabel: 'Height', local: { value: 11.5 }, incoming: { value: 12 } },
  ]);
});

test.each([
  ['local', 11.5],
  ['incoming', 12],
])('choosing the %s side keeps its value', async (side, expected) => {
  const { lead, poleId, height, mergeAtLead } = await createHeightConflict();

  await mergeAtLead(side);

  expect(await readValue(lead, poleId, height)).toBe(expected);
});

test('a merge with an undecided conflict is refused', async () => {
  const { mergeAtLead } = await createHeightConflict();

  await expect(mergeAtLead()).rejects.toMatchObject({ failure: { code: 'invalidInput' } });
});

test('a decision reaches the other side without a second conflict', async () => {
  const { colleague, poleId, height, mergeAtLead, mergeAtColleague } = await createHeightConflict();
  await mergeAtLead('local');

  await mergeAtColleague();

  expect(await readValue(colleague, poleId, height)).toBe(11.5);
});

test('two devices that each kept their own value are asked again', async () => {
  const { lead, colleague, projectId, mergeAtLead, reviewAtLead } = await createHeightConflict();
  const leadFile = await sendFile(lead, projectId);
  await mergeAtLead('local');
  await mergeFile(colleague, leadFile, { side: 'local' });

  expect((await reviewAtLead()).conflicts).toHaveLength(1);
});

test('a later edit wins although its clock is a year behind', async () => {
  const { lead, colleague, poleId, height, mergeAtLead } = await createTeam();
  colleague.clock.advance(-365 * 86_400_000);
  await setValue(colleague, poleId, height, 12);

  await mergeAtLead();

  expect(await readValue(lead, poleId, height)).toBe(12);
});

test('a geometry conflict has both shapes', async () => {
  const { lead, colleague, poleId, reviewAtLead } = await createTeam();
  await updateFeature(lead, poleId, { geometry: createPoint(11, 48) });
  await updateFeature(colleague, poleId, { geometry: createPoint(12, 49) });

  const [conflict] = (await reviewAtLead()).conflicts;

  expect([conflict.local.geometry, conflict.incoming.geometry]).toEqual([
    createPoint(11, 48),
    createPoint(12, 49),
  ]);
});

test('a position keeps the accuracy that was measured with it', async () => {
  const { lead, colleague, poleId, mergeAtLead } = await createTeam();
  await updateFeature(lead, poleId, { geometry: createPoint(11, 48), accuracyM: 9 });
  await updateFeature(colleague, poleId, { geometry: createPoint(12, 49), accuracyM: 2 });

  await mergeAtLead('incoming');

  expect((await readFeature(lead, poleId)).accuracyM).toBe(2);
});

test('a merged change keeps the name of who made it', async () => {
  const { lead, colleague, poleId, height, mergeAtLead } = await createTeam();
  await updateSettings(colleague, { authorName: 'Crew B' });
  await setValue(colleague, poleId, height, 12);

  await mergeAtLead();

  expect(await queryRows(lead, 'SELECT updated_by FROM features')).toEqual([
    { updated_by: 'Crew B' },
  ]);
});

test('merging the same file again changes nothing', async () => {
  const { lead, colleague, projectId } = await createHeightConflict();
  const path = await sendFile(colleague, projectId);
  await mergeFile(lead, path, { side: 'local' });
  const expected = await dumpProjectTables(lead);

  await mergeFile(lead, path);

  expect(await dumpProjectTables(lead)).toEqual(expected);
});

test('edits after importing a backup in place of the project are not taken for older ones', async () => {
  const { lead, colleague, projectId, poleId, name, height, firstFile, ...team } =
    await createTeam();
  await setValue(lead, poleId, height, 11);
  await team.mergeAtColleague();
  await setProjectDeleted(lead, projectId, true);
  await purgeDeletedProjects(lead);
  await mergeFile(lead, firstFile);
  await setValue(lead, poleId, name, 'Pole 17a');

  await team.mergeAtColleague();

  expect((await readFeature(colleague, poleId)).attributes).toEqual({
    [name.id]: 'Pole 17a',
    [height.id]: 11,
  });
});

test('a review that an edit has outdated is refused', async () => {
  const { lead, poleId, height, reviewAtLead } = await createTeam();
  const { file, review } = await reviewAtLead();
  await setValue(lead, poleId, height, 11);

  await expect(applyMerge(lead, file, review)).rejects.toMatchObject({
    failure: { code: 'projectChanged' },
  });
});

test('the review warns of features that both sides added in one spot', async () => {
  const { lead, colleague, layerId, poleId, reviewAtLead } = await createTeam();
  await updateFeature(lead, poleId, { geometry: createPoint(11, 48) });
  for (const device of [lead, colleague]) await createPointFeature(device, layerId);

  expect((await reviewAtLead()).review.duplicates).toEqual([
    { kind: 'features', layerName: 'Poles', localLayerName: 'Poles', count: 1 },
  ]);
});
