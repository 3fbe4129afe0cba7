import { copyAttachment, type CreateThumbnail } from '../collection/store-attachment.ts';
import type { DataAttachment, DataFeature, DataLayer } from '../formats/dataset.ts';
import { writeChunks } from '../formats/output.ts';
import { listAttachmentPaths } from '../model/attachment.ts';
import type { AttachmentContent, AttachmentKind } from '../model/attachment.ts';
import type { Attributes } from '../model/field.ts';
import { instantiateLayer } from '../model/layer-template.ts';
import { insertAttachment } from '../storage/attachments.ts';
import {
  insertStagedFeatures,
  insertStagedLayer,
  toStagedEdit,
  toStagedFeatureRows,
  type StagedFeature,
  type StagedImport,
  type StagedLayer,
} from '../storage/import-staging.ts';
import { closeImportFile, createScratchDirectory } from './import-file.ts';

const KINDS_BY_MEDIA_TYPE: Record<string, AttachmentKind> = {
  image: 'photo',
  video: 'video',
  audio: 'voice',
};

export interface LayerImport extends StagedImport {
  createThumbnail: CreateThumbnail | undefined;
  /** Receives the relative path of each stored file, for deletion if the import fails. */
  storedPaths: string[];
}

async function storeDataAttachment(
  { storage, createThumbnail, storedPaths }: LayerImport,
  attachment: DataAttachment,
): Promise<AttachmentContent> {
  const { name, mime, sizeBytes } = attachment;
  const kind = KINDS_BY_MEDIA_TYPE[/^(image|video|audio)\//.exec(mime)?.[1] ?? ''] ?? 'document';
  const scratch = await createScratchDirectory(storage);
  try {
    const uri = `${scratch.directory}/attachment`;
    await writeChunks(storage.fileSystem, uri, attachment.readBytes());
    const source = { uri, name, mime, sizeBytes, kind };
    const content = await copyAttachment(storage, source, { createThumbnail });
    storedPaths.push(...listAttachmentPaths(content));
    return content;
  } finally {
    await closeImportFile(storage, scratch);
  }
}

/** Takes a new id, so that the same file can be imported twice. */
function toStagedFeature({ fields }: StagedLayer, feature: DataFeature, id: string): StagedFeature {
  const attributes: Attributes = {};
  fields.forEach((field, index) => {
    const value = feature.values[index] ?? null;
    if (value !== null) attributes[field.id] = value;
  });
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

async function stageFeatures(
  context: LayerImport,
  layer: StagedLayer,
  dataFeatures: readonly DataFeature[],
): Promise<void> {
  const { crypto, database } = context.storage;
  const features: StagedFeature[] = [];
  const attachments: { featureId: string; content: AttachmentContent }[] = [];
  for (const feature of dataFeatures) {
    const featureId = crypto.createUuid();
    features.push(toStagedFeature(layer, feature, featureId));
    for (const attachment of feature.attachments) {
      attachments.push({ featureId, content: await storeDataAttachment(context, attachment) });
    }
  }
  const rows = toStagedFeatureRows(layer, features);
  await database.write(async (transaction) => {
    const edit = toStagedEdit(context, transaction);
    await insertStagedFeatures(edit, layer, rows);
    for (const { featureId, content } of attachments)
      await insertAttachment(edit, featureId, content);
  });
}

/** Stores the layer hidden, with one commit for each batch, and returns its id. */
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
  for await (const features of dataLayer.readFeatures()) {
    if (features.length > 0) await stageFeatures(context, layer, features);
  }
  return layer.id;
}
