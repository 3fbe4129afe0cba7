import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { insertAttachment } from '../src/storage/attachments.ts';
import { resolveDocumentPath } from '../src/storage/context.ts';
import { insertLayer, listLayers } from '../src/storage/layers.ts';
import { beginEdit } from '../src/storage/revisions.ts';
import { listTracks } from '../src/storage/tracks.ts';
import { createPoint } from './factories.ts';
import { createFeatures, createTestProject } from './storage.ts';

function editProject({ storage, projectId }, applyEdit) {
  return storage.database.write(async (transaction) =>
    applyEdit(await beginEdit(storage, transaction, projectId)),
  );
}

/** Opens a project whose only layer is the point layer "Poles" with `fields`. */
export async function createLayerProject(fields = []) {
  const project = await createTestProject({ layers: [] });
  const definition = {
    name: 'Poles',
    geometryType: 'point',
    color: '#7C4DFF',
    fields,
    titleFieldId: null,
    hasLabels: false,
    colorFieldId: null,
  };
  const layerId = await editProject(project, (edit) => insertLayer(edit, definition, 0));
  return { ...project, layerId };
}

/** Adds a point with the photo "Pole.jpg" to the project's layer, and returns the photo's path. */
export async function attachFile(project, bytes = Uint8Array.of(1, 2, 3)) {
  const { storage, layerId } = project;
  const [featureId] = await createFeatures(storage, layerId, [createPoint()]);
  const id = storage.crypto.createUuid();
  const filePath = `attachments/${id}.jpg`;
  const path = resolveDocumentPath(storage, filePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  const content = {
    id,
    kind: 'photo',
    name: 'Pole.jpg',
    filePath,
    mime: 'image/jpeg',
    sizeBytes: bytes.length,
    durationS: null,
    sha256: id,
    thumbnailPath: null,
    levels: null,
  };
  await editProject(project, (edit) => insertAttachment(edit, featureId, content));
  return path;
}

export function selectProject({ storage, projectId }) {
  return {
    projectId,
    layerIds: listLayers(storage, projectId).map(({ id }) => id),
    trackIds: listTracks(storage, projectId).map(({ id }) => id),
  };
}
