import { closeImportFile, openImportFile } from '@offline-mapper/core/import-export/import-file.ts';
import { applyMerge } from '@offline-mapper/core/merge/apply-merge.ts';
import { sendProject } from '@offline-mapper/core/merge/send-project.ts';
import { stageMerge } from '@offline-mapper/core/merge/stage-merge.ts';
import { getFeatureTitle } from '@offline-mapper/core/model/feature.ts';
import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { createFeature, setFeatureDeleted } from '@offline-mapper/core/storage/features.ts';
import { updateSettings } from '@offline-mapper/core/storage/settings.ts';
import { openStorage } from '@offline-mapper/core/storage/storage.ts';
import { createExternalFile } from '@offline-mapper/core/testing/mbtiles.ts';
import { DatabaseSync } from 'node:sqlite';
import { updateFeature } from '@offline-mapper/core/testing/update-feature.ts';

const MAX_FEATURE_COUNT = 1000;

/** Sends the only project of `storage`, and returns the file as a picker would. */
export async function createProjectFile(storage, { isTemplate = false } = {}) {
  const [{ id }] = listEntities(storage.store, 'projects');
  return createExternalFile((await sendProject(storage, id, { isTemplate })).path);
}

/** Changes a sent file as another program would. */
export function editFile(path, statements) {
  const database = new DatabaseSync(path);
  database.exec(statements);
  database.close();
}

/** Opens the storage of a second device, which has imported the project in `externalFile`. */
export async function openColleagueStorage(platform, externalFile, authorName = 'Crew B') {
  const storage = await openStorage(platform);
  await updateSettings(storage, { authorName });
  const file = await openImportFile(storage, externalFile);
  const review = await stageMerge(storage, file, { isCopy: false });
  await applyMerge(storage, file, review);
  await closeImportFile(storage, file);
  return storage;
}

export function findLayer(storage, layerName) {
  return listEntities(storage.store, 'layers').find(({ name }) => name === layerName);
}

/** Returns the features of all layers by title, each with its `layer` and `values` by field label. */
export async function readFeatures(storage) {
  const features = {};
  for (const layer of listEntities(storage.store, 'layers')) {
    for (const feature of await listNewestFeatures(storage, layer.id, MAX_FEATURE_COUNT)) {
      const entries = layer.fields.map(({ id, label }) => [label, feature.attributes[id]]);
      const values = Object.fromEntries(entries);
      features[getFeatureTitle(layer, feature.attributes)] = { ...feature, layer, values };
    }
  }
  return features;
}

/** `values` are keyed by field label, and name a choice by its label. */
function toAttributes({ fields }, values) {
  const entries = Object.entries(values).map(([fieldLabel, value]) => {
    const { id, choices } = fields.find(({ label }) => label === fieldLabel);
    return [id, choices.find(({ label }) => label === value)?.id ?? value];
  });
  return Object.fromEntries(entries);
}

export function addPoint(storage, layerName, values, coordinates = [10, 47.5]) {
  const layer = findLayer(storage, layerName);
  return createFeature(storage, layer.id, {
    geometry: { type: 'Point', coordinates },
    attributes: toAttributes(layer, values),
    isFormSaved: true,
    accuracyM: null,
    headingDeg: null,
  });
}

export async function setValues(storage, title, values) {
  const { id, layer, attributes } = (await readFeatures(storage))[title];
  await updateFeature(storage, id, {
    attributes: { ...attributes, ...toAttributes(layer, values) },
  });
}

export async function setGeometry(storage, title, geometry) {
  await updateFeature(storage, (await readFeatures(storage))[title].id, { geometry });
}

export async function deleteFeature(storage, title) {
  await setFeatureDeleted(storage, (await readFeatures(storage))[title].id, true);
}
