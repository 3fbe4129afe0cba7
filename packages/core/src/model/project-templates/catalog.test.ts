import { createTestProject } from '../../../testing/storage.ts';
import { listLayers } from '../../storage/layers.ts';
import { parseField } from '../field-rules.ts';
import { PROJECT_TEMPLATES } from './catalog.ts';

async function createLayers(template) {
  const { storage, projectId } = await createTestProject({ layers: template.layers });
  return listLayers(storage, projectId);
}

test('covers nine fields of work', () => {
  expect(new Set(PROJECT_TEMPLATES.map(({ id }) => id)).size).toBe(9);
});

describe.each(PROJECT_TEMPLATES)('$name', (template) => {
  test('has a layer for each drawing tool', () => {
    const geometryTypes = new Set(template.layers.map(({ geometryType }) => geometryType));

    expect(geometryTypes).toEqual(new Set(['point', 'line', 'polygon']));
  });

  test('has only fields that the field editor accepts', async () => {
    for (const { fields } of await createLayers(template)) {
      const parsedFields = fields.map((field, index) => parseField(field, fields.slice(0, index)));

      expect(parsedFields).toEqual(fields);
    }
  });

  test('colours layers by the choice field that it names', async () => {
    const labels = (await createLayers(template)).map(
      ({ fields, colorFieldId }) =>
        fields.find(({ id, type }) => id === colorFieldId && type === 'choice')?.label,
    );

    expect(labels).toEqual(template.layers.map(({ colorFieldLabel }) => colorFieldLabel));
  });
});
