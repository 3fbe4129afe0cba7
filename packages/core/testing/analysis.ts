import { bufferLayer } from '../src/analysis/buffer-layer.ts';
import { listSortedKeys, readFeaturePreviews } from '../src/storage/feature-list.ts';
import { createFeature } from '../src/storage/features.ts';
import { createFormProject } from './collection.ts';
import { createFeatureContent, createPoint } from './factories.ts';

/**
 * Four poles on the equator, created in this order.
 *
 * | Name    | Height | Material | Longitude | Status            |
 * | ------- | ------ | -------- | --------- | ----------------- |
 * | Pole 10 | 9      | Steel    | 0.003     | complete          |
 * | pole 2  | 12.5   | Wood     | 0.001     | complete          |
 * | Éclair  | 11.5   | Wood     | 0.004     | complete          |
 * |         |        |          | 0.002     | needs description |
 */
export async function createPoleProject() {
  const project = await createFormProject([
    { label: 'Name', type: 'text', isRequired: true },
    { label: 'Height', type: 'number' },
    { label: 'Material', type: 'choice', choices: ['Wood', 'Steel', 'Concrete'] },
  ]);
  const { storage, layerId } = project;
  const [name, height, material] = project.fields;
  const [wood, steel] = material.choices;
  const rows = [
    [0.003, { [name.id]: 'Pole 10', [height.id]: 9, [material.id]: steel.id }],
    [0.001, { [name.id]: 'pole 2', [height.id]: 12.5, [material.id]: wood.id }],
    [0.004, { [name.id]: 'Éclair', [height.id]: 11.5, [material.id]: wood.id }],
    [0.002, {}],
  ];
  const featureIds = [];
  for (const [longitude, attributes] of rows) {
    const content = {
      geometry: createPoint(longitude, 0),
      attributes,
      isFormSaved: name.id in attributes,
    };
    featureIds.push(await createFeature(storage, layerId, createFeatureContent(content)));
  }
  return { ...project, name, height, material, wood, featureIds };
}

/** Returns the listed poles as their indexes in the table above. */
export async function listPoleIndexes(
  { storage, layerId, featureIds },
  { filter = {}, sort = { by: 'created', isDescending: false } } = {},
) {
  const keys = await listSortedKeys(storage, { layerId, ...filter }, sort);
  const features = await readFeaturePreviews(storage, keys);
  return features.map(({ id }) => featureIds.indexOf(id));
}

export function bufferPoles({ storage, layerId }, request = {}, options = {}) {
  return bufferLayer(storage, { layerId, distanceM: 150, name: 'Zone', ...request }, options);
}
