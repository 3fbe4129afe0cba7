import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { openImportFile } from '../src/import-export/import-file.ts';
import { applyMerge } from '../src/merge/apply-merge.ts';
import { listMergeChanges, listMergeConflicts, resolveAllConflicts } from '../src/merge/review.ts';
import { sendProject } from '../src/merge/send-project.ts';
import { stageMerge } from '../src/merge/stage-merge.ts';
import { SHARED_TABLES } from '../src/model/shared-row.ts';
import { resolveDocumentPath } from '../src/storage/context.ts';
import { getEntity } from '../src/storage/entity-store.ts';
import { createFeature } from '../src/storage/features.ts';
import { selectSharedRows } from '../src/storage/shared-rows.ts';
import { PROJECT_ID_BY_TABLE } from '../src/storage/shared-tables.ts';
import { createFormProject, getLayer, readFeature } from './collection.ts';
import { createFeatureContent } from './factories.ts';
import { createTemporaryDirectory } from './platform.ts';
import { createTestStorage, queryRows } from './storage.ts';
import { updateFeature } from './update-feature.ts';

export async function createDevice() {
  return (await createTestStorage()).storage;
}

/** Sends the project, and returns the path of a copy that outlives the export. */
export async function sendFile(storage, projectId, options = {}) {
  const path = join(createTemporaryDirectory(), 'project.gpkg');
  copyFileSync((await sendProject(storage, projectId, options)).path, path);
  return path;
}

export function openFile(storage, path) {
  return openImportFile(storage, { uri: path, name: 'project.gpkg', mime: null, sizeBytes: null });
}

/** Stages the file, and returns the review with its first conflicts and changes. */
export async function reviewFile(storage, path, options = {}) {
  const file = await openFile(storage, path);
  const review = await stageMerge(storage, file, options);
  const changes = [];
  for (const type of ['new', 'updated', 'deleted']) {
    changes.push(...(await listMergeChanges(storage, review, { type, limit: 1000 })));
  }
  const conflicts = await listMergeConflicts(storage, review, { limit: 1000 });
  return { file, review, changes, conflicts };
}

/** Merges the file. Conflicts go to `side`, and without one they fail the merge. */
export async function mergeFile(storage, path, { side, ...options } = {}) {
  const staged = await reviewFile(storage, path, options);
  if (side) await resolveAllConflicts(storage, staged.review, side);
  await applyMerge(storage, staged.file, staged.review);
  return staged;
}

/** Returns a new device that has received the project. */
export async function transferProject(storage, projectId, options) {
  const device = await createDevice();
  await mergeFile(device, await sendFile(storage, projectId, options));
  return device;
}

export function getProject(storage, projectId) {
  return getEntity(storage.store, 'projects', projectId);
}

export function countFeatures(storage, layerId) {
  return getLayer(storage, layerId).statistics.featureCount;
}

export const POLE_FIELDS = [
  { label: 'Name', type: 'text', isRequired: true },
  { label: 'Height', type: 'number' },
  { label: 'Condition', type: 'choice', choices: ['Good', 'Leaning'] },
];

/** A lead and a colleague who have the same project, with one pole. */
export async function createTeam() {
  const { storage: lead, projectId, layerId, fields } = await createFormProject(POLE_FIELDS);
  const [name, height, condition] = fields;
  const attributes = { [name.id]: 'Pole 17', [height.id]: 10 };
  const poleId = await createFeature(lead, layerId, createFeatureContent({ attributes }));
  const colleague = await createDevice();
  const firstFile = await sendFile(lead, projectId);
  await mergeFile(colleague, firstFile);
  return {
    ...{ lead, colleague, projectId, layerId, poleId, name, height, condition, firstFile },
    reviewAtLead: async () => reviewFile(lead, await sendFile(colleague, projectId)),
    mergeAtLead: async (side) => mergeFile(lead, await sendFile(colleague, projectId), { side }),
    mergeAtColleague: async (side) =>
      mergeFile(colleague, await sendFile(lead, projectId), { side }),
  };
}

export async function setValue(storage, featureId, field, value) {
  const { attributes } = await readFeature(storage, featureId);
  await updateFeature(storage, featureId, { attributes: { ...attributes, [field.id]: value } });
}

export async function readValue(storage, featureId, field) {
  return (await readFeature(storage, featureId)).attributes[field.id];
}

/** Returns the shared rows that the user can see, by id. */
export async function readVisibleRows(storage, projectId) {
  const rows = {};
  for (const table of SHARED_TABLES) {
    const isPublished = table === 'tracks' ? 'is_staged = 0' : 'TRUE';
    const condition = `${PROJECT_ID_BY_TABLE[table]} = ? AND ${isPublished}`;
    const tableRows = await storage.database.read((sql) =>
      selectSharedRows(sql, table, condition, [projectId]),
    );
    for (const row of tableRows) if (table === 'projects' || rows[row.parentId]) rows[row.id] = row;
  }
  return rows;
}

export async function readVisibleValues(storage, projectId) {
  const rows = Object.values(await readVisibleRows(storage, projectId));
  return Object.fromEntries(rows.map(({ id, values }) => [id, values]));
}

/** Returns everything that merging can change in the database. */
export async function dumpProjectTables(storage) {
  const dump = {};
  for (const table of [...SHARED_TABLES, 'tombstones', 'project_versions', 'track_points']) {
    const rows = await queryRows(storage, `SELECT * FROM ${table} ORDER BY 1, 2`);
    dump[table] = rows.map((row) => ({ ...row, content_version: 0 }));
  }
  return dump;
}

export async function readAttachmentTexts(storage, featureId) {
  const statement =
    'SELECT file_path FROM attachments WHERE feature_id = ? AND deleted_at_ms IS NULL';
  const rows = await queryRows(storage, statement, [featureId]);
  return rows
    .map((row) => readFileSync(resolveDocumentPath(storage, row.file_path), 'utf8'))
    .sort();
}

/** Runs SQL on a project file, as another program does, and returns the last statement's rows. */
export function runOnFile(path, ...statements) {
  const database = new DatabaseSync(path);
  try {
    return statements.map((statement) => database.prepare(statement).all()).at(-1);
  } finally {
    database.close();
  }
}
