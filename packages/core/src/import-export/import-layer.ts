import type { DataFeature, DataLayer } from '../formats/dataset.ts';
import type { Crypto } from '../io/crypto.ts';
import { yieldToEventLoop } from '../io/task.ts';
import type { AttachmentContent } from '../model/attachment.ts';
import type { Attributes } from '../model/field.ts';
import { instantiateLayer } from '../model/layer-template.ts';
import { insertAttachment } from '../storage/attachments.ts';
import {
  createRowEncoder,
  insertEncodedRows,
  type EncodedRows,
  type ImportedFeature,
} from '../storage/import-rows.ts';
import {
  insertStagedLayer,
  toStagedEdit,
  type StagedImport,
  type StagedLayer,
} from '../storage/import-staging.ts';
import { storeDataAttachment, type AttachmentImport } from './import-attachment.ts';

/** A commit of this size spreads its cost well, and holds the database for 50 to 100 ms. */
const COMMIT_FEATURE_COUNT = 2000;
const COMMIT_JSON_LENGTH = 1_500_000;

const COUNTER_DIGIT_COUNT = 8;

/** What the next commit stores. */
interface PendingRows {
  batches: EncodedRows[];
  attachments: { featureId: string; content: AttachmentContent }[];
}

export type LayerImport = StagedImport & AttachmentImport;

/**
 * Returns UUIDs that share 90 random bits and end in a counter. Ascending ids append to the index,
 * where random ones rewrite most of its pages in every commit.
 */
function createIdSequence(crypto: Crypto): () => string {
  const prefix = crypto.createUuid().slice(0, -COUNTER_DIGIT_COUNT);
  let counter = 0;
  return () => prefix + (counter++).toString(16).padStart(COUNTER_DIGIT_COUNT, '0');
}

/** Takes a new id, so that the same file can be imported twice. */
function toImportedFeature(
  { fields }: StagedLayer,
  feature: DataFeature,
  id: string,
): ImportedFeature {
  const attributes: Attributes = {};
  let index = 0;
  for (const field of fields) {
    const value = feature.values[index++] ?? null;
    if (value !== null) attributes[field.id] = value;
  }
  return {
    id,
    geometry: feature.geometry,
    attributes,
    isFormSaved: feature.status !== 'needs_description',
    accuracyM: feature.accuracyM,
    headingDeg: feature.headingDeg,
    createdAtMs: feature.createdAtMs,
    updatedAtMs: feature.updatedAtMs,
  };
}

async function commitRows(
  context: LayerImport,
  layer: StagedLayer,
  pending: PendingRows,
): Promise<void> {
  if (pending.batches.length === 0) return;
  await context.storage.database.write(async (transaction) => {
    const edit = toStagedEdit(context, transaction);
    await insertEncodedRows(edit, layer.key, pending.batches);
    for (const { featureId, content } of pending.attachments)
      await insertAttachment(edit, featureId, content);
  });
}

function isCommitDue({ batches, attachments }: PendingRows): boolean {
  return (
    batches.reduce((count, { rowCount }) => count + rowCount, 0) >= COMMIT_FEATURE_COUNT ||
    batches.reduce((length, { json }) => length + json.length, 0) >= COMMIT_JSON_LENGTH ||
    attachments.length > 0
  );
}

async function stageFeatures(
  context: LayerImport,
  layer: StagedLayer,
  dataLayer: DataLayer,
): Promise<void> {
  const createId = createIdSequence(context.storage.crypto);
  const encodeRows = createRowEncoder(layer);
  let pending: PendingRows = { batches: [], attachments: [] };
  for await (const features of dataLayer.readFeatures()) {
    if (features.length === 0) continue;
    const importedFeatures: ImportedFeature[] = [];
    for (const feature of features) {
      const featureId = createId();
      importedFeatures.push(toImportedFeature(layer, feature, featureId));
      for (const attachment of feature.attachments) {
        pending.attachments.push({
          featureId,
          content: await storeDataAttachment(context, attachment),
        });
      }
    }
    pending.batches.push(encodeRows(importedFeatures));
    if (!isCommitDue(pending)) continue;
    await yieldToEventLoop();
    await commitRows(context, layer, pending);
    pending = { batches: [], attachments: [] };
  }
  await commitRows(context, layer, pending);
}

/** Stores the layer hidden, in many short commits, and returns its id. */
export async function stageLayer(
  context: LayerImport,
  dataLayer: DataLayer & { color: string },
): Promise<string> {
  const { name, geometryType, color, titleFieldIndex } = dataLayer;
  const fields = dataLayer.fields.map(({ name: label, type }) => ({
    label,
    type: type === 'dateTime' ? ('text' as const) : type,
  }));
  const definition = instantiateLayer(
    { name, geometryType, color, fields },
    context.storage.crypto,
  );
  const titleFieldId = definition.fields[titleFieldIndex ?? 0]?.id ?? null;
  const layer = await insertStagedLayer(context, { ...definition, titleFieldId });
  await stageFeatures(context, layer, dataLayer);
  return layer.id;
}
