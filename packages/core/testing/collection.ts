import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { commitDraft, openDraftForm, startDraft } from '../src/collection/drafts.ts';
import { storeAttachment } from '../src/collection/store-attachment.ts';
import { addVertex } from '../src/geo/sketch-edits.ts';
import { createSketch } from '../src/geo/sketch.ts';
import { addDraftAttachment, setDraftText } from '../src/model/draft.ts';
import { resolveDocumentPath } from '../src/storage/context.ts';
import { getEntity } from '../src/storage/entity-store.ts';
import { createFeature, selectFeature } from '../src/storage/features.ts';
import { isReplicaKey } from '../src/storage/revisions.ts';
import { createFeatureContent } from './factories.ts';
import { createTemporaryDirectory } from './platform.ts';
import { createTestProject, queryRows } from './storage.ts';

/** A project with one point layer. `fields` are templates, and come back with their ids. */
export async function createFormProject(fields = [{ label: 'Name', type: 'text' }]) {
  const layers = [{ name: 'Poles', geometryType: 'point', color: '#7C4DFF', fields }];
  const { pointLayer, ...project } = await createTestProject({ layers });
  return { ...project, layerId: pointLayer.id, fields: pointLayer.fields };
}

export function getLayer(storage, layerId) {
  return getEntity(storage.store, 'layers', layerId);
}

export function readFeature(storage, featureId) {
  return storage.database.read((sql) => selectFeature(sql, featureId));
}

export function createPointFeature(storage, layerId, attributes = {}) {
  return createFeature(storage, layerId, createFeatureContent({ attributes }));
}

/** Returns the revisions of the row's values, without its version vector. */
export async function readFieldRevisions(storage, table, id) {
  const [row] = await queryRows(storage, `SELECT field_revisions FROM ${table} WHERE id = ?`, [id]);
  const stamps = Object.entries(JSON.parse(row.field_revisions));
  return Object.fromEntries(stamps.filter(([key]) => !isReplicaKey(key)));
}

export async function listStampedKeys(storage, table, id) {
  return Object.keys(await readFieldRevisions(storage, table, id)).sort();
}

export function drawSketch(geometryType, positions) {
  return positions.reduce(addVertex, createSketch(geometryType));
}

/** Starts a new point and opens its form. */
export async function startPointDraft(storage, layerId) {
  const draft = await startDraft(storage, { layerId });
  return openDraftForm(storage, { ...draft, sketch: drawSketch('point', [[10, 47.5]]) });
}

export async function startFormDraft(storage, featureId) {
  return openDraftForm(storage, await startDraft(storage, { featureId }));
}

/** Types `text` into one field of the draft's form and saves it. */
export function commitText(storage, draft, field, text) {
  return commitDraft(storage, setDraftText(draft, field.id, text));
}

export function createAttachmentSource(overrides = {}) {
  const uri = join(createTemporaryDirectory(), 'source');
  writeFileSync(uri, 'abc');
  return { kind: 'photo', uri, name: 'Pole.JPG', mime: 'image/jpeg', sizeBytes: 3, ...overrides };
}

export async function attachPhoto(storage, draft) {
  return addDraftAttachment(draft, await storeAttachment(storage, createAttachmentSource()));
}

export async function createFeatureWithPhoto(storage, layerId) {
  return commitDraft(storage, await attachPhoto(storage, await startPointDraft(storage, layerId)));
}

export function listAttachmentFiles(storage) {
  return storage.fileSystem.listDirectory(resolveDocumentPath(storage, 'attachments'));
}

export function readStoredText(storage, relativePath) {
  return readFileSync(resolveDocumentPath(storage, relativePath), 'utf8');
}
