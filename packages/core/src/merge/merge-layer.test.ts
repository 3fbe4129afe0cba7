import { createPointFeature, getLayer, readFeature } from '../../testing/collection.ts';
import { createTeam, readValue, setValue } from '../../testing/merge.ts';
import { getValueText } from '../model/field.ts';
import { instantiateField } from '../model/layer-template.ts';
import { convertToChoiceField, deleteField, reorderFields, saveField } from '../storage/fields.ts';
import { createLayer, setLayerDeleted } from '../storage/layer-edits.ts';
import { listLayers } from '../storage/layers.ts';
import { purgeDeletedItems } from '../storage/purge.ts';

function addField(storage, layerId, label) {
  return saveField(storage, layerId, instantiateField({ label, type: 'text' }, storage.crypto));
}

function addLayer(storage, projectId, name) {
  return createLayer(storage, projectId, {
    name,
    geometryType: 'line',
    color: '#1C8FE0',
    fields: [],
  });
}

function listLabels(storage, layerId) {
  return getLayer(storage, layerId).fields.map(({ label }) => label);
}

async function createLayerConflict() {
  const team = await createTeam();
  await setLayerDeleted(team.lead, team.layerId, true);
  await createPointFeature(team.colleague, team.layerId);
  return team;
}

async function createFieldConflict() {
  const team = await createTeam();
  await deleteField(team.lead, team.layerId, team.height.id);
  await createPointFeature(team.colleague, team.layerId, { [team.height.id]: 12 });
  return team;
}

test('layers that both sides added combine', async () => {
  const { lead, colleague, projectId, mergeAtLead } = await createTeam();
  await addLayer(lead, projectId, 'Cables');
  await addLayer(colleague, projectId, 'Fences');

  await mergeAtLead();

  expect(
    listLayers(lead, projectId)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Cables', 'Fences', 'Poles']);
});

test('fields that both sides added combine, in one order on both', async () => {
  const { lead, colleague, layerId, mergeAtLead, mergeAtColleague } = await createTeam();
  await addField(lead, layerId, 'Owner');
  await addField(colleague, layerId, 'Material');

  await mergeAtLead();
  await mergeAtColleague();

  expect(listLabels(lead, layerId)).toHaveLength(5);
  expect(listLabels(colleague, layerId)).toEqual(listLabels(lead, layerId));
});

test('choices that both sides added combine', async () => {
  const { lead, colleague, layerId, condition, mergeAtLead } = await createTeam();
  for (const [device, label] of [
    [lead, 'Broken'],
    [colleague, 'Rotten'],
  ]) {
    await saveField(device, layerId, {
      ...condition,
      choices: [...condition.choices, { id: label, label }],
    });
  }

  await mergeAtLead();

  const labels = getLayer(lead, layerId).fields[2].choices.map(({ label }) => label);
  expect(labels).toEqual(['Good', 'Leaning', 'Broken', 'Rotten']);
});

test('a reordering combines with an added field', async () => {
  const { lead, colleague, layerId, height, mergeAtLead } = await createTeam();
  await addField(lead, layerId, 'Owner');
  await reorderFields(colleague, layerId, [height.id]);

  await mergeAtLead();

  expect(listLabels(lead, layerId)).toEqual(['Height', 'Name', 'Condition', 'Owner']);
});

test('the review warns of a layer and a field that both sides added under one name', async () => {
  const { lead, colleague, projectId, layerId, reviewAtLead } = await createTeam();
  for (const device of [lead, colleague]) {
    await addField(device, layerId, 'Owner');
    await addLayer(device, projectId, 'Cables');
  }

  expect((await reviewAtLead()).review.duplicates).toEqual([
    { kind: 'layer', layerName: 'Cables' },
    { kind: 'field', layerName: 'Poles', fieldLabel: 'Owner' },
  ]);
});

test('status is derived again when a field becomes required', async () => {
  const { lead, colleague, layerId, poleId, condition, mergeAtLead } = await createTeam();
  await saveField(colleague, layerId, { ...condition, isRequired: true });

  await mergeAtLead();

  expect((await readFeature(lead, poleId)).status).toBe('needs_description');
});

test.each(['lead', 'colleague'])(
  'text that was typed while the %s made its field a choice field becomes a choice',
  async (role) => {
    const { layerId, poleId, name, mergeAtLead, ...team } = await createTeam();
    await convertToChoiceField(team[role], layerId, name.id);
    await setValue(team[role === 'lead' ? 'colleague' : 'lead'], poleId, name, 'Mast');

    await mergeAtLead();

    const [field] = getLayer(team.lead, layerId).fields;
    expect(getValueText(field, await readValue(team.lead, poleId, name))).toBe('Mast');
  },
);

test('a new feature in a deleted layer is one conflict about the layer', async () => {
  const { conflicts } = await (await createLayerConflict()).reviewAtLead();

  expect(conflicts).toMatchObject([
    { table: 'layers', local: { kind: 'deleted' }, incoming: { kind: 'kept', featureCount: 1 } },
  ]);
});

test('keeping a purged layer brings back all its features', async () => {
  const { lead, projectId, layerId, mergeAtLead } = await createLayerConflict();
  await purgeDeletedItems(lead, projectId);

  await mergeAtLead('incoming');

  expect(getLayer(lead, layerId).statistics.featureCount).toBe(2);
});

test("a layer's deletion conflicts with the local features that the sender has not seen", async () => {
  const { colleague, layerId, mergeAtColleague } = await createLayerConflict();

  const { conflicts } = await mergeAtColleague('local');

  expect(conflicts).toHaveLength(1);
  expect(getLayer(colleague, layerId).statistics.featureCount).toBe(2);
});

test('a deleted field takes its values along', async () => {
  const { lead, colleague, layerId, poleId, height, mergeAtLead } = await createTeam();
  await deleteField(colleague, layerId, height.id);

  await mergeAtLead();

  expect(await readValue(lead, poleId, height)).toBeUndefined();
});

test('a new value in a deleted field is one conflict about the field', async () => {
  const { conflicts } = await (await createFieldConflict()).reviewAtLead();

  expect(conflicts).toMatchObject([
    { table: 'layers', property: 'existence', fieldLabel: 'Height', incoming: { featureCount: 1 } },
  ]);
});

test('keeping a deleted field brings back its older values too', async () => {
  const { lead, poleId, height, mergeAtLead } = await createFieldConflict();

  await mergeAtLead('incoming');

  expect(await readValue(lead, poleId, height)).toBe(10);
});
