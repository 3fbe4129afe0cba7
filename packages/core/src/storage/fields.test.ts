import {
  createFormProject,
  createPointFeature,
  getLayer,
  listStampedKeys,
  readFeature,
} from '../../testing/collection.ts';
import { createField, createFix } from '../../testing/factories.ts';
import { createQuickPoint } from '../collection/quick-point.ts';
import { getFeatureTitle } from '../model/feature.ts';
import { setFeatureDeleted } from './features.ts';
import { countFieldValues } from './field-values.ts';
import { convertToChoiceField, deleteField, reorderFields, saveField } from './fields.ts';
import { updateLayer } from './layer-edits.ts';

async function createPoleProject() {
  const project = await createFormProject([
    { label: 'Name', type: 'text' },
    { label: 'Height', type: 'number' },
    { label: 'Material', type: 'choice', choices: ['Wood'] },
  ]);
  const [name, height, material] = project.fields;
  return { ...project, name, height, material };
}

describe('saveField', () => {
  test('does not back-fill the default of a new field', async () => {
    const { storage, layerId } = await createPoleProject();
    const featureId = await createPointFeature(storage, layerId);
    const prefill = { kind: 'value', value: 'Grid' };

    await saveField(storage, layerId, createField({ id: 'owner', label: 'Owner', prefill }));

    expect((await readFeature(storage, featureId)).attributes).toEqual({});
  });

  test('stamps a renamed field and an added choice separately', async () => {
    const { storage, layerId, material } = await createPoleProject();
    const choices = [...material.choices, { id: 'steel', label: 'Steel' }];

    await saveField(storage, layerId, { ...material, label: 'Type', choices });

    expect(await listStampedKeys(storage, 'layers', layerId)).toEqual([
      `choice:${material.id}:steel`,
      `field:${material.id}:label`,
    ]);
  });

  test('shows a renamed choice on stored features', async () => {
    const { storage, layerId, material } = await createPoleProject();
    const [wood] = material.choices;
    await updateLayer(storage, layerId, { titleFieldId: material.id });

    await saveField(storage, layerId, { ...material, choices: [{ ...wood, label: 'Timber' }] });

    expect(getFeatureTitle(getLayer(storage, layerId), { [material.id]: wood.id })).toBe('Timber');
  });

  test('keeps complete only the features that fill a newly required field', async () => {
    const { storage, layerId, height } = await createPoleProject();
    await createPointFeature(storage, layerId, { [height.id]: 0 });
    await createPointFeature(storage, layerId);

    await saveField(storage, layerId, { ...height, isRequired: true });

    expect(getLayer(storage, layerId).statistics.completeCount).toBe(1);
  });

  test('updates the status of a feature that is restored later', async () => {
    const { storage, layerId, height } = await createPoleProject();
    const featureId = await createPointFeature(storage, layerId);
    await setFeatureDeleted(storage, featureId, true);

    await saveField(storage, layerId, { ...height, isRequired: true });
    await setFeatureDeleted(storage, featureId, false);

    expect((await readFeature(storage, featureId)).status).toBe('needs_description');
  });

  test('leaves a Quick Point undescribed when no field is required any more', async () => {
    const { storage, layerId, height } = await createPoleProject();
    await saveField(storage, layerId, { ...height, isRequired: true });
    const featureId = await createQuickPoint(storage, layerId, createFix());

    await saveField(storage, layerId, height);

    expect((await readFeature(storage, featureId)).status).toBe('needs_description');
  });

  test.each([
    ['a duplicate label', { label: ' name' }],
    ['another type', { type: 'number' }],
    ['a missing choice', { choices: [] }],
    ['a default that is not a choice', { prefill: { kind: 'value', value: 'x' } }],
    ['a prefill for another type', { prefill: { kind: 'today' } }],
  ])('refuses %s', async (_, changes) => {
    const { storage, layerId, material } = await createPoleProject();

    await expect(saveField(storage, layerId, { ...material, ...changes })).rejects.toMatchObject({
      failure: { code: 'invalidInput' },
    });
  });
});

test('reorders fields and keeps those that are not listed', async () => {
  const { storage, layerId, name, height, material } = await createPoleProject();

  await reorderFields(storage, layerId, [material.id, name.id]);

  expect(getLayer(storage, layerId).fields).toEqual([material, name, height]);
});

describe('convertToChoiceField', () => {
  test('makes each distinct value a choice', async () => {
    const { storage, layerId, name } = await createPoleProject();
    for (const text of ['Oak', 'ash "A"', 'Oak', '12']) {
      await createPointFeature(storage, layerId, { [name.id]: text });
    }

    await convertToChoiceField(storage, layerId, name.id);

    const { choices } = getLayer(storage, layerId).fields[0];
    expect(choices.map(({ label }) => label)).toEqual(['12', 'ash "A"', 'Oak']);
  });

  test('keeps the value of a feature that is restored later', async () => {
    const { storage, layerId, name } = await createPoleProject();
    const featureId = await createPointFeature(storage, layerId, { [name.id]: 'Oak' });
    await setFeatureDeleted(storage, featureId, true);

    await convertToChoiceField(storage, layerId, name.id);
    await setFeatureDeleted(storage, featureId, false);

    const { attributes } = await readFeature(storage, featureId);
    expect(getFeatureTitle(getLayer(storage, layerId), attributes)).toBe('Oak');
  });

  test('refuses more than 200 distinct values', async () => {
    const { storage, layerId, name } = await createPoleProject();
    for (let index = 0; index < 201; index++) {
      await createPointFeature(storage, layerId, { [name.id]: `Pole ${index}` });
    }

    await expect(convertToChoiceField(storage, layerId, name.id)).rejects.toMatchObject({
      failure: { code: 'tooManyChoices', valueCount: 201 },
    });
  });
});

describe('deleteField', () => {
  test('is preceded by a count of the values that will go', async () => {
    const { storage, layerId, height } = await createPoleProject();
    await createPointFeature(storage, layerId, { [height.id]: 0 });
    await createPointFeature(storage, layerId);

    expect(await countFieldValues(storage, layerId, height.id)).toBe(1);
  });

  test("removes only that field's values", async () => {
    const { storage, layerId, name, height } = await createPoleProject();
    const attributes = { [name.id]: 'Pole 1', [height.id]: 0.1 + 0.2 };
    const featureId = await createPointFeature(storage, layerId, attributes);

    await deleteField(storage, layerId, name.id);

    expect((await readFeature(storage, featureId)).attributes).toEqual({ [height.id]: 0.1 + 0.2 });
  });

  test('stamps the removed values', async () => {
    const { storage, layerId, name } = await createPoleProject();
    const featureId = await createPointFeature(storage, layerId, { [name.id]: 'Pole 1' });

    await deleteField(storage, layerId, name.id);

    expect(await listStampedKeys(storage, 'features', featureId)).toEqual([`attribute:${name.id}`]);
  });

  test('replaces the title and colour fields', async () => {
    const { storage, layerId, name, material } = await createPoleProject();
    await updateLayer(storage, layerId, { titleFieldId: material.id, colorFieldId: material.id });

    await deleteField(storage, layerId, material.id);

    expect(getLayer(storage, layerId)).toMatchObject({ titleFieldId: name.id, colorFieldId: null });
  });
});
