import { cpSync, rmSync } from 'node:fs';
import * as fc from 'fast-check';
import { createFormProject, getLayer } from '../../testing/collection.ts';
import { createFeatureContent, createPoint } from '../../testing/factories.ts';
import {
  createDevice,
  mergeFile,
  POLE_FIELDS,
  readVisibleRows,
  readVisibleValues,
  reviewFile,
  sendFile,
  setValue,
} from '../../testing/merge.ts';
import { createTemporaryDirectory } from '../../testing/platform.ts';
import { queryRows, reopenStorage } from '../../testing/storage.ts';
import { instantiateField } from '../model/layer-template.ts';
import { getAttributeKey } from '../model/row-values.ts';
import { createFeature, setFeatureDeleted, updateFeature } from '../storage/features.ts';
import { deleteField, reorderFields, saveField } from '../storage/fields.ts';
import { createLayer, setLayerDeleted, updateLayer } from '../storage/layer-edits.ts';
import { listLayers } from '../storage/layers.ts';
import { purgeDeletedItems } from '../storage/purge.ts';
import { openStorage } from '../storage/storage.ts';
import { applyMerge } from './apply-merge.ts';
import { resolveConflict } from './review.ts';
import { undoMerge } from './undo-merge.ts';

const REPLICA_COUNT = 5;
const RUN_COUNT = Number(process.env.CONVERGENCE_RUNS ?? 4);
const HOUR_MS = 3_600_000;

/** Every edit writes a text that occurs nowhere else, so that it can be followed. */
const TOKEN_PATTERN = /edit-\d+/g;

function listTokens(value) {
  return JSON.stringify(value).match(TOKEN_PATTERN) ?? [];
}

function pickItem(items, index) {
  return items[index % items.length];
}

async function createWorld() {
  const { storage, projectId, layerId, fields } = await createFormProject(POLE_FIELDS);
  for (const name of ['Pole 1', 'Pole 2', 'Pole 3']) {
    const attributes = { [fields[0].id]: name };
    await createFeature(storage, layerId, createFeatureContent({ attributes }));
  }
  const files = [await sendFile(storage, projectId)];
  const template = await sendFile(storage, projectId, { isTemplate: true });
  const replicas = [{ storage }];
  for (let index = 1; index < REPLICA_COUNT; index++) {
    const device = await createDevice();
    device.clock.advance((index % 2 === 0 ? -1000 : 1000) * index * HOUR_MS);
    await mergeFile(device, index === 1 ? template : files[0]);
    replicas.push({ storage: device });
  }
  // A token is settled once a user has knowingly replaced or deleted it, or was asked about it.
  return {
    projectId,
    replicas,
    files,
    tokens: [],
    settledTokens: new Set(),
    sentTokens: new Set(),
  };
}

function createToken(world) {
  world.tokens.push(`edit-${world.tokens.length}`);
  return world.tokens.at(-1);
}

async function listFeatures(storage, projectId) {
  const rows = Object.values(await readVisibleRows(storage, projectId));
  return rows.filter(({ table }) => table === 'features');
}

async function listDeletedIds(storage, table) {
  const rows = await queryRows(storage, `SELECT id FROM ${table} WHERE deleted_at_ms IS NOT NULL`);
  return rows.map(({ id }) => id);
}

function listTextFields(layer) {
  return layer.fields.filter(({ type }) => type === 'text');
}

/** What a user does on one device. Each receives a feature and a layer, if the device has any. */
const EDITS = {
  async addFeature({ world, storage, layer }) {
    const [field] = listTextFields(layer ?? { fields: [] });
    if (!field) return;
    const attributes = { [field.id]: createToken(world) };
    await createFeature(storage, layer.id, createFeatureContent({ attributes }));
  },
  async setText({ world, storage, feature, choice }) {
    const field = feature && pickItem(listTextFields(getLayer(storage, feature.parentId)), choice);
    if (field) await setValue(storage, feature.id, field, createToken(world));
  },
  async setSharedNumber({ storage, feature, choice }) {
    const field =
      feature && getLayer(storage, feature.parentId).fields.find((f) => f.type === 'number');
    if (field) await setValue(storage, feature.id, field, choice % 2);
  },
  async moveFeature({ storage, feature, choice }) {
    if (feature)
      await updateFeature(storage, feature.id, { geometry: createPoint(choice % 3, 47) });
  },
  deleteFeature: ({ storage, feature }) => feature && setFeatureDeleted(storage, feature.id, true),
  async restoreFeature({ storage, choice }) {
    const id = pickItem(await listDeletedIds(storage, 'features'), choice);
    if (id) await setFeatureDeleted(storage, id, false);
  },
  addLayer: ({ world, storage }) =>
    createLayer(storage, world.projectId, {
      ...{ name: createToken(world), geometryType: 'point' },
      ...{ color: '#1C8FE0', fields: POLE_FIELDS },
    }),
  renameLayer: ({ world, storage, layer }) =>
    layer && updateLayer(storage, layer.id, { name: createToken(world) }),
  deleteLayer: ({ storage, layer }) => layer && setLayerDeleted(storage, layer.id, true),
  async restoreLayer({ storage, choice }) {
    const id = pickItem(await listDeletedIds(storage, 'layers'), choice);
    if (id) await setLayerDeleted(storage, id, false);
  },
  addField: ({ world, storage, layer }) =>
    layer &&
    saveField(
      storage,
      layer.id,
      instantiateField({ label: createToken(world), type: 'text' }, storage.crypto),
    ),
  async addChoice({ world, storage, layer }) {
    const field = layer?.fields.find(({ type }) => type === 'choice');
    if (!field) return;
    const label = createToken(world);
    await saveField(storage, layer.id, {
      ...field,
      choices: [...field.choices, { id: label, label }],
    });
  },
  reverseFields: ({ storage, layer }) =>
    layer && reorderFields(storage, layer.id, layer.fields.map(({ id }) => id).reverse()),
  async deleteField({ storage, layer, choice }) {
    if (layer?.fields.length > 1)
      await deleteField(storage, layer.id, pickItem(layer.fields, choice).id);
  },
  purge: ({ world, storage }) => purgeDeletedItems(storage, world.projectId),
};

async function runEdit(world, { storage }, name, { target, choice }) {
  const { projectId } = world;
  const feature = pickItem(await listFeatures(storage, projectId), target);
  const layer = pickItem(listLayers(storage, projectId), target);
  const before = listTokens(await readVisibleValues(storage, projectId));
  await EDITS[name]({ world, storage, feature, layer, choice });
  const after = listTokens(await readVisibleValues(storage, projectId));
  for (const token of before) if (!after.includes(token)) world.settledTokens.add(token);
}

/** Returns the tokens that a conflict is about: its two values, or what its deletion would take. */
function listContestedTokens(conflict, sides) {
  if (conflict.property !== 'existence') {
    return listTokens([
      conflict.local.text,
      conflict.local.value,
      conflict.incoming.text,
      conflict.incoming.value,
    ]);
  }
  const rows = sides.flatMap((side) => Object.values(side));
  const affected = rows.filter(({ id, parentId }) => [id, parentId].includes(conflict.id));
  if (conflict.fieldLabel === null) return listTokens(affected.map(({ values }) => values));
  const labelKeys = affected.flatMap(({ values }) =>
    Object.keys(values).filter(
      (key) => key.endsWith(':label') && values[key] === conflict.fieldLabel,
    ),
  );
  const fieldIds = labelKeys.map((key) => key.split(':')[1]);
  const isOfField = (key) =>
    fieldIds.some((id) => key === getAttributeKey(id) || key.includes(`:${id}:`));
  return listTokens(
    affected.map(({ values }) => Object.entries(values).filter(([key]) => isOfField(key))),
  );
}

async function send(world, { storage }) {
  const path = await sendFile(storage, world.projectId);
  const rows = await readVisibleRows(storage, world.projectId);
  for (const token of listTokens(rows)) world.sentTokens.add(token);
  world.rowsByFile = { ...world.rowsByFile, [path]: rows };
  world.files.push(path);
  return path;
}

/** Decides the conflicts by the bits of `choice`, and returns how much the review showed. */
async function receive(world, { storage }, path, choice) {
  const sides = [await readVisibleRows(storage, world.projectId), world.rowsByFile?.[path] ?? {}];
  const { file, review, conflicts, changes } = await reviewFile(storage, path);
  for (const [index, conflict] of conflicts.entries()) {
    await resolveConflict(
      storage,
      review,
      conflict.key,
      (choice >> (index % 8)) & 1 ? 'local' : 'incoming',
    );
    for (const token of listContestedTokens(conflict, sides)) world.settledTokens.add(token);
  }
  await applyMerge(storage, file, review);
  return conflicts.length + changes.length;
}

async function backUp(replica) {
  replica.storage = await reopenStorage(replica.storage);
  replica.backupDirectory = createTemporaryDirectory();
  cpSync(replica.storage.fileSystem.documentDirectory, replica.backupDirectory, {
    recursive: true,
  });
}

/** What the device had not sent yet is gone with it. */
async function restoreBackup(world, replica) {
  const { storage, backupDirectory } = replica;
  if (!backupDirectory) return;
  const lostTokens = listTokens(await readVisibleRows(storage, world.projectId));
  for (const token of lostTokens) if (!world.sentTokens.has(token)) world.settledTokens.add(token);
  await storage.database.close();
  rmSync(storage.fileSystem.documentDirectory, { recursive: true });
  cpSync(backupDirectory, storage.fileSystem.documentDirectory, { recursive: true });
  replica.storage = await openStorage(storage);
}

async function runStep(world, step) {
  const replica = world.replicas[step.replica];
  const { action, target, choice } = step;
  if (action === 'exchange')
    await receive(world, replica, await send(world, pickItem(world.replicas, target)), choice);
  else if (action === 'receiveAnyFile')
    await receive(world, replica, pickItem(world.files, target), choice);
  else if (action === 'undoMerge')
    await undoMerge(replica.storage, world.projectId).catch(ignoreNotUndoable);
  else if (action === 'backUp') await backUp(replica);
  else if (action === 'restoreBackup') await restoreBackup(world, replica);
  else await runEdit(world, replica, action, step);
}

function ignoreNotUndoable(error) {
  if (error.failure?.code !== 'mergeNotUndoable') throw error;
}

/** Everybody sends to the first replica, which also has every earlier file, and it sends back. */
async function synchronize(world, choice) {
  const [hub, ...others] = world.replicas;
  for (const path of [...world.files]) await receive(world, hub, path, choice);
  for (let roundIndex = 0; roundIndex < 4; roundIndex++) {
    let shownCount = 0;
    for (const other of others)
      shownCount += await receive(world, hub, await send(world, other), choice);
    const path = await send(world, hub);
    for (const other of others) shownCount += await receive(world, other, path, choice);
    if (shownCount === 0) return;
  }
  throw new Error('the replicas still differ after 4 rounds');
}

const ACTIONS = [
  ...Object.keys(EDITS),
  ...Array(6).fill('setText'),
  ...Array(2).fill('deleteFeature'),
  ...Array(9).fill('exchange'),
  ...['receiveAnyFile', 'receiveAnyFile', 'undoMerge', 'backUp', 'backUp', 'restoreBackup'],
];

const stepArbitrary = fc.noBias(
  fc.record({
    replica: fc.nat(REPLICA_COUNT - 1),
    action: fc.constantFrom(...ACTIONS),
    target: fc.nat(59),
    choice: fc.nat(255),
  }),
);

test(
  'five replicas converge, and no edit disappears unless a user replaced it or was asked',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 70, maxLength: 70 });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const world = await createWorld();
      for (const step of steps) await runStep(world, step);
      await synchronize(world, steps[0].choice);

      const [expected, ...others] = await Promise.all(
        world.replicas.map(({ storage }) => readVisibleValues(storage, world.projectId)),
      );
      for (const values of others) expect(values).toEqual(expected);
      const keptTokens = listTokens(expected);
      const isLost = (token) => !keptTokens.includes(token) && !world.settledTokens.has(token);
      expect(world.tokens.filter(isLost)).toEqual([]);
      for (const { storage } of world.replicas) await storage.database.close();
    });

    const seed = Number(process.env.CONVERGENCE_SEED ?? 1);
    await fc.assert(property, { seed, numRuns: RUN_COUNT, endOnFailure: true });
  },
  RUN_COUNT * 60_000,
);
