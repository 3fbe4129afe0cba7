import { cpSync, rmSync } from 'node:fs';
import { applyMerge } from '../src/merge/apply-merge.ts';
import { resolveConflict } from '../src/merge/review.ts';
import { undoMerge } from '../src/merge/undo-merge.ts';
import { getAttributeKey } from '../src/model/row-values.ts';
import { openStorage } from '../src/storage/storage.ts';
import { createFormProject } from './collection.ts';
import { EDITS_BY_TABLE, pickItem } from './merge-edits.ts';
import {
  createDevice,
  mergeFile,
  POLE_FIELDS,
  readVisibleRows,
  reviewFile,
  sendFile,
} from './merge.ts';
import { createTemporaryDirectory } from './platform.ts';
import { reopenStorage } from './storage.ts';

/*
 * Replicas of one project, and a record of what their users did and saw. Every edit writes a token,
 * so that it can be followed. The record uses no revision, only what the screens would show.
 */

export const REPLICA_COUNT = 5;

export const EDIT_NAMES = Object.values(EDITS_BY_TABLE).flatMap(Object.keys);

const HOUR_MS = 3_600_000;
const MAX_ROUND_COUNT = 4;
const INITIAL_EDITS = ['addFeature', 'addFeature', 'addPhoto', 'addMark', 'addTrack'];

export function listTokens(value) {
  return JSON.stringify(value).match(/edit-\d+/g) ?? [];
}

function listRowTokens(rows) {
  return listTokens(Object.values(rows).map(({ values }) => values));
}

/** Returns the tokens in `rows` that are gone from a row that `nextRows` still has. */
function listOverwrittenTokens(rows, nextRows) {
  return Object.values(rows).flatMap(({ id, values }) =>
    id in nextRows ? listMissing(listTokens(values), listTokens(nextRows[id].values)) : [],
  );
}

function addAll(set, items) {
  for (const item of items) set.add(item);
}

function listMissing(items, otherItems) {
  return items.filter((item) => !otherItems.includes(item));
}

function listLineage(rows, id) {
  const parentId = rows[id]?.parentId;
  return parentId === undefined || parentId === id ? [id] : [id, ...listLineage(rows, parentId)];
}

/** Reads what the replica shows now, and returns the ids of the rows that have appeared. */
async function refreshRows({ projectId }, replica) {
  const previousIds = Object.keys(replica.rows);
  replica.rows = await readVisibleRows(replica.storage, projectId);
  addAll(replica.removedIds, listMissing(previousIds, Object.keys(replica.rows)));
  return listMissing(Object.keys(replica.rows), previousIds);
}

/** After going back in time, the replica may receive again what it had and lost. */
async function resetRows(world, replica) {
  await refreshRows(world, replica);
  replica.removedIds.clear();
}

async function runEdit(world, replica, name, { target, choice }) {
  const table = Object.keys(EDITS_BY_TABLE).find((key) => name in EDITS_BY_TABLE[key]);
  const candidates = Object.values(replica.rows).filter((row) => row.table === table);
  const row = pickItem(candidates, target);
  if (row === undefined) return;
  const token = `edit-${world.editCount++}`;
  const previousRows = replica.rows;
  await EDITS_BY_TABLE[table][name]({ storage: replica.storage, row, token, choice });
  const appearedIds = await refreshRows(world, replica);
  if (name.startsWith('restore')) addAll(world.keptIds, appearedIds);
  const tokens = listRowTokens(replica.rows);
  if (tokens.includes(token)) world.writtenTokens.push(token);
  addAll(world.discardedTokens, listMissing(listRowTokens(previousRows), tokens));
  addAll(world.replacedTokens, listOverwrittenTokens(previousRows, replica.rows));
}

/** Returns the tokens in `rows` that go if the conflict's deletion stands. */
function listDeletedTokens({ id, fieldLabel }, rows) {
  const affectedRows = Object.values(rows).filter((row) => listLineage(rows, row.id).includes(id));
  if (fieldLabel === null) return listRowTokens(affectedRows);
  const layerValues = rows[id]?.values ?? { fieldOrder: [] };
  const fieldIds = layerValues.fieldOrder.filter(
    (fieldId) => layerValues[`field:${fieldId}:label`] === fieldLabel,
  );
  const isOfField = ([key]) =>
    fieldIds.some((fieldId) => key === getAttributeKey(fieldId) || key.includes(`:${fieldId}:`));
  return listTokens(affectedRows.map(({ values }) => Object.entries(values).filter(isOfField)));
}

function recordDecision(world, conflict, side, rowsOfSides) {
  const rejected = conflict[side === 'local' ? 'incoming' : 'local'];
  if (rejected.kind === 'deleted') world.keptIds.add(conflict.id);
  else if (rejected.kind === 'kept') {
    const tokens = rowsOfSides.flatMap((rows) => listDeletedTokens(conflict, rows));
    addAll(conflict.fieldLabel === null ? world.discardedTokens : world.replacedTokens, tokens);
  } else if (!/Order$|FieldId$/.test(conflict.property)) {
    addAll(world.replacedTokens, listTokens([rejected.text, rejected.value]));
  }
}

async function sendState(world, { storage, rows }) {
  const file = { path: await sendFile(storage, world.projectId), rows };
  addAll(world.sentTokens, listRowTokens(rows));
  world.files.push(file);
  return file;
}

/** Decides the conflicts by the bits of `choice`, and returns how much the review showed. */
export async function receiveFile(world, replica, { path, rows }, choice) {
  const { storage } = replica;
  const rowsOfSides = [replica.rows, rows];
  const { file, review, conflicts, changes } = await reviewFile(storage, path);
  for (const [index, conflict] of conflicts.entries()) {
    const side = (choice >> (index % 8)) & 1 ? 'local' : 'incoming';
    await resolveConflict(storage, review, conflict.key, side);
    recordDecision(world, conflict, side, rowsOfSides);
  }
  await applyMerge(storage, file, review);
  for (const id of await refreshRows(world, replica)) {
    const isKept = listLineage(replica.rows, id).some((rowId) => world.keptIds.has(rowId));
    if (replica.removedIds.has(id) && !isKept) world.resurrectedRows.push(replica.rows[id]);
  }
  const tokens = rowsOfSides.flatMap((sideRows) => listOverwrittenTokens(sideRows, replica.rows));
  addAll(world.overwrittenTokens, listMissing(tokens, [...world.replacedTokens]));
  return conflicts.length + changes.length;
}

async function undoLastMerge(world, replica) {
  try {
    await undoMerge(replica.storage, world.projectId);
    await resetRows(world, replica);
  } catch (error) {
    if (error.failure?.code !== 'mergeNotUndoable') throw error;
  }
}

async function backUp(replica) {
  replica.storage = await reopenStorage(replica.storage);
  replica.backupDirectory = createTemporaryDirectory();
  const { documentDirectory } = replica.storage.fileSystem;
  cpSync(documentDirectory, replica.backupDirectory, { recursive: true });
}

/** What the device had not sent yet is gone with it. */
async function restoreBackup(world, replica) {
  const { storage, backupDirectory, rows } = replica;
  if (!backupDirectory) return;
  addAll(world.discardedTokens, listMissing(listRowTokens(rows), [...world.sentTokens]));
  await storage.database.close();
  rmSync(storage.fileSystem.documentDirectory, { recursive: true });
  cpSync(backupDirectory, storage.fileSystem.documentDirectory, { recursive: true });
  replica.storage = await openStorage(storage);
  await resetRows(world, replica);
}

async function addReplica(world, storage) {
  const replica = { storage, rows: {}, removedIds: new Set() };
  await refreshRows(world, replica);
  world.replicas.push(replica);
  return replica;
}

/** The second replica starts from a template, and the clocks are days apart. */
export async function createWorld() {
  const { storage, projectId } = await createFormProject(POLE_FIELDS);
  const world = {
    projectId,
    replicas: [],
    files: [],
    editCount: 0,
    writtenTokens: [],
    sentTokens: new Set(),
    // Those that a user saw and replaced, or decided against.
    replacedTokens: new Set(),
    // Those that went with their row, which can be restored, or with a device's unsent work.
    discardedTokens: new Set(),
    // Those that a merge took from a row although no user had replaced them.
    overwrittenTokens: new Set(),
    // The rows that a user restored, or kept against a deletion.
    keptIds: new Set(),
    resurrectedRows: [],
  };
  const lead = await addReplica(world, storage);
  for (const name of INITIAL_EDITS) await runEdit(world, lead, name, { target: 0, choice: 0 });
  const { path } = await sendState(world, lead);
  const templatePath = await sendFile(storage, projectId, { isTemplate: true });
  for (let index = 1; index < REPLICA_COUNT; index++) {
    const device = await createDevice();
    device.clock.advance((index % 2 === 0 ? -1000 : 1000) * index * HOUR_MS);
    await mergeFile(device, index === 1 ? templatePath : path);
    await addReplica(world, device);
  }
  return world;
}

export async function runStep(world, step) {
  const { action, target, choice } = step;
  const replica = world.replicas[step.replica];
  switch (action) {
    case 'exchange':
      return receiveFile(
        world,
        replica,
        await sendState(world, pickItem(world.replicas, target)),
        choice,
      );
    case 'receiveAnyFile':
      return receiveFile(world, replica, pickItem(world.files, target), choice);
    case 'undoMerge':
      return undoLastMerge(world, replica);
    case 'backUp':
      return backUp(replica);
    case 'restoreBackup':
      return restoreBackup(world, replica);
    default:
      return runEdit(world, replica, action, step);
  }
}

/** Everybody sends to the first replica, which also has every earlier file, and it sends back. */
export async function synchronizeReplicas(world, choice) {
  const [hub, ...others] = world.replicas;
  for (const file of [...world.files]) await receiveFile(world, hub, file, choice);
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    let shownCount = 0;
    for (const other of others) {
      shownCount += await receiveFile(world, hub, await sendState(world, other), choice);
    }
    const file = await sendState(world, hub);
    for (const other of others) shownCount += await receiveFile(world, other, file, choice);
    if (shownCount === 0) return;
  }
  throw new Error(`the replicas still differ after ${MAX_ROUND_COUNT} rounds`);
}
