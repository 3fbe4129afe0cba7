import { startDraft } from '@offline-mapper/core/collection/drafts.ts';
import { convertToSketch } from '@offline-mapper/core/geo/sketch.ts';
import { createDraftSaver } from '@offline-mapper/core/storage/drafts.ts';
import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { createLine, parseMetricPath } from '@offline-mapper/core/testing/shapes.ts';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  launchApp,
  openProject,
  panMap,
  press,
  pressMap,
} from './render-app.tsx';

export const CAMERA = { center: [10, 47.5], zoom: 16 };

export const getLayer = ({ layers }, type) =>
  layers.find(({ geometryType }) => geometryType === type);

export async function openSurvey(phone) {
  await openProject(phone);
  await panMap(CAMERA);
}

export async function startDrawing(rowName, phone) {
  phone ??= await createPhoneWithProject();
  await openSurvey(phone);
  await press('Add', rowName);
  await screen.findByRole('button', { name: 'Next' });
  return phone;
}

export async function startMeasuring() {
  await openSurvey(await createPhoneWithProject());
  await press('Tools', /^Measure/);
}

/** `pathText` is in metres east and north of the camera's centre. */
export async function tapPath(pathText) {
  for (const position of parseMetricPath(pathText)) await pressMap(position);
}

export async function tapHandle(name) {
  const event = { nativeEvent: { actionName: 'activate' } };
  await fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', event);
}

export async function walkPath(phone, pathText, accuracyM = 3) {
  for (const [longitude, latitude] of parseMetricPath(pathText)) {
    phone.platform.clock.advance(1000);
    await emitFix(phone, { longitude, latitude, accuracyM });
  }
}

export async function saveFeature(phone, type) {
  await press('Save');
  await screen.findByText(/ saved$/);
  const [feature] = await listNewestFeatures(phone.storage, getLayer(phone, type).id, 1);
  return feature;
}

export async function storeDraft({ storage }, target, geometry) {
  const draft = await startDraft(storage, target);
  await createDraftSaver(storage)({ ...draft, sketch: convertToSketch(geometry) });
}

export async function createPhoneWithDraft() {
  const phone = await createPhoneWithProject();
  await storeDraft(phone, { layerId: getLayer(phone, 'line').id }, createLine('10 47, 11 48'));
  return phone;
}

export async function offerDraft(phone) {
  await launchApp(phone);
  await press(/^All projects/, /^Survey/);
  await screen.findByText('Continue your unsaved work?');
}
