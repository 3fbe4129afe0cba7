import { listAttachments } from '@offline-mapper/core/storage/attachments.ts';
import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { createFeature } from '@offline-mapper/core/storage/features.ts';
import { createAttachmentSource } from '@offline-mapper/core/testing/collection.ts';
import { createFeatureContent, createPoint } from '@offline-mapper/core/testing/factories.ts';
import { act, screen } from '@testing-library/react-native';
import { createPhoneWithProject, openProject, panMap, press, pressMap } from './render-app.tsx';

export const POLE_POSITION = [10, 47.5];

const POLE_FIELDS = [
  { label: 'Name', type: 'text', isRequired: true },
  { label: 'Height', type: 'number' },
  { label: 'Inspected', type: 'date' },
  { label: 'Condition', type: 'choice', choices: ['Good', 'Leaning'] },
];

/** A project whose first layer, "Poles", has one point named "Pole 17" at `POLE_POSITION`. */
export async function createPhoneWithPole({ fields = POLE_FIELDS, content = {} } = {}) {
  const phone = await createPhoneWithProject({
    layers: [
      { name: 'Poles', geometryType: 'point', color: '#7C4DFF', fields },
      { name: 'Fields', geometryType: 'polygon', color: '#0E9F7E', fields: [] },
    ],
  });
  const [layer] = phone.layers;
  const featureId = await createFeature(
    phone.storage,
    layer.id,
    createFeatureContent({
      geometry: createPoint(...POLE_POSITION),
      attributes: { [layer.fields[0].id]: 'Pole 17' },
      isFormSaved: true,
      ...content,
    }),
  );
  return { ...phone, featureId };
}

export async function openMapAtPole(phone) {
  await openProject(phone);
  await panMap({ center: POLE_POSITION, zoom: 16 });
}

export async function openPoleCard(phone = undefined) {
  phone ??= await createPhoneWithPole();
  await openMapAtPole(phone);
  await pressMap(POLE_POSITION);
  await screen.findByRole('button', { name: 'Navigate' });
  return phone;
}

export async function openPoleForm(phone = undefined) {
  phone = await openPoleCard(phone);
  await press('Edit');
  await screen.findByRole('button', { name: 'Save' });
  return phone;
}

export async function saveForm() {
  await press('Save');
  await screen.findByText(/^(?!Not).* saved$/);
}

export function listPoles({ storage, layers }) {
  return listNewestFeatures(storage, layers[0].id, 10);
}

/** Returns the newest pole's values by field label. */
export async function readPoleValues(phone) {
  const [{ attributes }] = await listPoles(phone);
  const fields = phone.layers[0].fields.filter(({ id }) => id in attributes);
  return Object.fromEntries(fields.map(({ id, label }) => [label, attributes[id]]));
}

/** Returns the attachments of the newest pole. */
export async function listPoleAttachments(phone) {
  const [{ id }] = await listPoles(phone);
  return listAttachments(phone.storage, id);
}

/** Starts a voice comment. `end` finishes it as the system does, without the user's stop. */
export async function startVoiceComment({ services }) {
  const { promise: result, resolve } = Promise.withResolvers();
  const finish = (durationS) =>
    resolve(createAttachmentSource({ name: 'voice.m4a', mime: 'audio/mp4', durationS }));
  services.audio.startRecording.mockResolvedValue({ result, stop: () => finish(42) });
  await press('Voice');
  await screen.findByRole('button', { name: 'Stop recording' });
  return { end: (durationS) => act(async () => finish(durationS)) };
}
