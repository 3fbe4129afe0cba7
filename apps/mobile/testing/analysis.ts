import {
  createFeatureQuery,
  loadFeatureList,
} from '@offline-mapper/core/analysis/feature-query.ts';
import { createFeature } from '@offline-mapper/core/storage/features.ts';
import { createFeatureContent } from '@offline-mapper/core/testing/factories.ts';
import { offsetPosition, parseMetricPath } from '@offline-mapper/core/testing/shapes.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhoneWithProject, openProject, press } from './render-app.tsx';

const NAME_FIELD = { label: 'Name', type: 'text', isRequired: true };

/** More choices than fit as buttons. */
const CROPS = ['Wheat', 'Maize', 'Barley', 'Oats', 'Rye', 'Beet', 'Clover'];

const LAYERS = [
  {
    name: 'Poles',
    geometryType: 'point',
    color: '#7C4DFF',
    fields: [
      NAME_FIELD,
      { label: 'Height', type: 'number' },
      { label: 'Condition', type: 'choice', choices: ['Good', 'Leaning'] },
    ],
  },
  {
    name: 'Fields',
    geometryType: 'polygon',
    color: '#0E9F7E',
    fields: [NAME_FIELD, { label: 'Crop', type: 'choice', choices: CROPS }],
  },
  { name: 'Spans', geometryType: 'line', color: '#1C8FE0', fields: [] },
];

function createPole(eastM) {
  return { type: 'Point', coordinates: offsetPosition([eastM, 0]) };
}

function createField(path) {
  const ring = parseMetricPath(path);
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

/** Each row is a layer index, a geometry and the values in the order of the layer's fields. */
const FEATURES = [
  [0, createPole(0), ['Pole 10', 9, 'Good']],
  [0, createPole(200), ['Pole 2', 12, 'Leaning']],
  [0, createPole(80), ['Pole 3', 10.5, 'Good']],
  [0, createPole(300), []],
  // 2 ha around Pole 10 and Pole 3, and two fields of 3 ha.
  [1, createField('-100 -50, 100 -50, 100 50, -100 50'), ['Home field', 'Maize']],
  [1, createField('0 100, 300 100, 300 200, 0 200'), ['Middle field', 'Wheat']],
  [1, createField('0 300, 300 300, 300 400, 0 400'), ['Top field', 'Wheat']],
];

export async function createPhoneWithSurvey() {
  const phone = await createPhoneWithProject({ layers: LAYERS });
  for (const [layerIndex, geometry, values] of FEATURES) {
    const { id, fields } = phone.layers[layerIndex];
    const entries = values.map((value, index) => [
      fields[index].id,
      fields[index].choices.find(({ label }) => label === value)?.id ?? value,
    ]);
    const attributes = Object.fromEntries(entries);
    const content = createFeatureContent({ geometry, attributes, isFormSaved: true });
    await createFeature(phone.storage, id, content);
  }
  return phone;
}

export async function openFeatureList(phone = undefined) {
  phone ??= await createPhoneWithSurvey();
  await openProject(phone);
  await press('Project menu', /^Features/);
  await screen.findAllByText('Unnamed point');
  return phone;
}

export async function choose(name, role = 'radio') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function switchLayer(name) {
  await press(/^Poles/);
  await choose(name);
}

/** Waits until the list's rows are these poles, in this order. */
export function expectPoleRows(expectedNames) {
  return waitFor(() => {
    const titles = screen.queryAllByText(/^(Pole \d+|Unnamed point)$/);
    expect(titles.map(({ props }) => props.children)).toEqual(expectedNames);
  });
}

/** Returns the stored values of one field, newest feature first. */
export async function readFieldValues({ storage }, layer, field) {
  const { features } = await loadFeatureList(storage, createFeatureQuery(layer.id), 10);
  return features.map(({ attributes }) => attributes[field.id]);
}
