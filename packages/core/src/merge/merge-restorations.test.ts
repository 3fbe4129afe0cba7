import { createPointFeature, getLayer } from '../../testing/collection.ts';
import { createTeam, readValue, setValue } from '../../testing/merge.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { deleteField } from '../storage/fields.ts';
import { setLayerDeleted, updateLayer } from '../storage/layer-edits.ts';

const HEIGHT_CONFLICT = { fieldLabel: 'Height', local: { value: 12 }, incoming: { value: 11 } };

/** The lead deletes the item. The colleague receives only that deletion, and restores the item. */
async function deleteAndRestore({ lead, colleague, mergeAtColleague }, setDeleted, id) {
  await setDeleted(lead, id, true);
  await mergeAtColleague();
  await setDeleted(colleague, id, false);
}

test('an edit of a restored feature conflicts with a value that never arrived', async () => {
  const team = await createTeam();
  await setValue(team.lead, team.poleId, team.height, 12);
  await deleteAndRestore(team, setFeatureDeleted, team.poleId);
  await setValue(team.colleague, team.poleId, team.height, 11);

  const { conflicts } = await team.reviewAtLead();

  expect(conflicts).toMatchObject([HEIGHT_CONFLICT]);
});

test('an edit in a restored layer conflicts with a value that never arrived', async () => {
  const team = await createTeam();
  await setValue(team.lead, team.poleId, team.height, 12);
  await deleteAndRestore(team, setLayerDeleted, team.layerId);
  await setValue(team.colleague, team.poleId, team.height, 11);

  const { conflicts } = await team.reviewAtLead();

  expect(conflicts).toMatchObject([HEIGHT_CONFLICT]);
});

test('renaming a restored layer conflicts with a name that never arrived', async () => {
  const team = await createTeam();
  await updateLayer(team.lead, team.layerId, { name: 'Masts' });
  await deleteAndRestore(team, setLayerDeleted, team.layerId);
  await updateLayer(team.colleague, team.layerId, { name: 'Pylons' });

  const { conflicts } = await team.reviewAtLead();

  expect(conflicts).toMatchObject([{ local: { text: 'Masts' }, incoming: { text: 'Pylons' } }]);
});

test('an edit of a restored feature replaces a value that did arrive', async () => {
  const team = await createTeam();
  await setValue(team.lead, team.poleId, team.height, 12);
  await team.mergeAtColleague();
  await deleteAndRestore(team, setFeatureDeleted, team.poleId);
  await setValue(team.colleague, team.poleId, team.height, 11);

  await team.mergeAtLead();

  expect(await readValue(team.lead, team.poleId, team.height)).toBe(11);
});

test('a restored feature receives the value that it missed', async () => {
  const team = await createTeam();
  await setValue(team.lead, team.poleId, team.height, 11);
  await team.mergeAtColleague();
  await setValue(team.lead, team.poleId, team.height, 12);
  await deleteAndRestore(team, setFeatureDeleted, team.poleId);
  await team.mergeAtLead();

  await team.mergeAtColleague();

  expect(await readValue(team.colleague, team.poleId, team.height)).toBe(12);
});

test.each([
  ['changed', (team) => setValue(team.lead, team.poleId, team.height, 12)],
  ['added', (team) => createPointFeature(team.lead, team.layerId, { [team.height.id]: 12 })],
])('deleting a restored field conflicts with a value that was %s unseen', async (_, edit) => {
  const team = await createTeam();
  await edit(team);
  await deleteAndRestore(team, setLayerDeleted, team.layerId);
  await team.mergeAtLead();
  await deleteField(team.colleague, team.layerId, team.height.id);

  const { conflicts } = await team.reviewAtLead();

  expect(conflicts).toMatchObject([{ fieldLabel: 'Height', incoming: { kind: 'deleted' } }]);
});

test('deleting a field conflicts with the value of a feature that was restored elsewhere', async () => {
  const { lead, colleague, layerId, poleId, height, ...team } = await createTeam();
  await setValue(lead, poleId, height, 12);
  await setFeatureDeleted(lead, poleId, true);
  await team.mergeAtColleague();
  await setFeatureDeleted(lead, poleId, false);
  await deleteField(colleague, layerId, height.id);

  const { conflicts } = await team.reviewAtLead();

  expect(conflicts).toMatchObject([{ fieldLabel: 'Height', incoming: { kind: 'deleted' } }]);
});

test('a restored layer does not bring back a field that was deleted before it', async () => {
  const team = await createTeam();
  await deleteField(team.lead, team.layerId, team.height.id);
  await deleteAndRestore(team, setLayerDeleted, team.layerId);

  await team.mergeAtLead();

  expect(getLayer(team.lead, team.layerId).fields).toEqual([team.name, team.condition]);
});
