import type { DataLayer } from '../formats/dataset.ts';
import { runStepsAsync } from '../geo/steps.ts';
import type { Crypto } from '../io/crypto.ts';
import { runOverlapped, type StartOperation } from '../io/overlap.ts';
import type { AttachmentContent } from '../model/attachment.ts';
import { instantiateLayer } from '../model/layer-template.ts';
import type { LayerDefinition } from '../model/layer.ts';
import { insertAttachment } from '../storage/attachments.ts';
import { createRowEncoder, type EncodedRows } from '../storage/import-encoding.ts';
import { insertEncodedRows } from '../storage/import-rows.ts';
import {
  insertStagedLayer,
  toStagedEdit,
  type StagedImport,
  type StagedLayer,
} from '../storage/import-staging.ts';
import { storeDataAttachment, type AttachmentImport } from './import-attachment.ts';

/** A commit of this size spreads its cost well, and holds the database for about 100 ms. */
const COMMIT_FEATURE_COUNT = 5000;
const COMMIT_JSON_LENGTH = 3_000_000;

const COUNTER_DIGIT_COUNT = 8;

/** What the next commit stores. */
interface PendingRows {
  batches: EncodedRows[];
  attachments: { featureId: string; content: AttachmentContent }[];
}

type ColoredLayer = DataLayer & { color: string };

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
  const featureCount = batches.reduce((count, { rowCount }) => count + rowCount, 0);
  const jsonLength = batches.reduce(
    (length, { json, tokensJson }) => length + json.length + tokensJson.length,
    0,
  );
  return (
    featureCount >= COMMIT_FEATURE_COUNT ||
    jsonLength >= COMMIT_JSON_LENGTH ||
    attachments.length > 0
  );
}

/** Each commit runs on SQLite's thread while the rows of the next one are encoded. */
async function stageFeatures(
  context: LayerImport,
  layer: StagedLayer,
  dataLayer: DataLayer,
  startCommit: StartOperation,
): Promise<void> {
  const createId = createIdSequence(context.storage.crypto);
  const encodeRows = createRowEncoder(layer);
  let pending: PendingRows = { batches: [], attachments: [] };
  for await (const features of dataLayer.readFeatures()) {
    if (features.length === 0) continue;
    const featureIds: string[] = [];
    for (const feature of features) {
      // A new id, so that the same file can be imported twice.
      const featureId = createId();
      featureIds.push(featureId);
      for (const attachment of feature.attachments) {
        pending.attachments.push({
          featureId,
          content: await storeDataAttachment(context, attachment),
        });
      }
    }
    pending.batches.push(await runStepsAsync(encodeRows(features, featureIds)));
    if (!isCommitDue(pending)) continue;
    const rows = pending;
    await startCommit(() => commitRows(context, layer, rows));
    pending = { batches: [], attachments: [] };
  }
  await startCommit(() => commitRows(context, layer, pending));
}

function toLayerDefinition(
  { name, geometryType, color, fields: dataFields, titleFieldIndex }: ColoredLayer,
  crypto: Crypto,
): LayerDefinition {
  const templates = dataFields.map(({ name: label, type }) => ({
    label,
    type: type === 'dateTime' ? ('text' as const) : type,
  }));
  const definition = instantiateLayer({ name, geometryType, color, fields: templates }, crypto);
  // Each value and search token repeats its field's id. No other device has this layer yet, so its
  // first fields need no random ids.
  const fields = definition.fields.map((field, index) => ({ ...field, id: `f${index}` }));
  return { ...definition, fields, titleFieldId: fields[titleFieldIndex ?? 0]?.id ?? null };
}

/** Stores the layer hidden, in many short commits, and returns its id. */
export async function stageLayer(context: LayerImport, dataLayer: ColoredLayer): Promise<string> {
  const definition = toLayerDefinition(dataLayer, context.storage.crypto);
  const layer = await insertStagedLayer(context, definition);
  await runOverlapped((startCommit) => stageFeatures(context, layer, dataLayer, startCommit));
  return layer.id;
}
