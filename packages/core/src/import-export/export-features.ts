import { buildColumns, getRow, type Column, type LayerSchema } from '../formats/columns.ts';
import type { DataAttachment, DataFeature } from '../formats/dataset.ts';
import type { TableBatch } from '../formats/tables.ts';
import { readChunks } from '../io/file-chunks.ts';
import type { Attachment } from '../model/attachment.ts';
import { AppError } from '../model/errors.ts';
import { getValueText, type Field } from '../model/field.ts';
import { listAttachmentsByFeature } from '../storage/attachments.ts';
import { resolveDocumentPath, type Storage } from '../storage/context.ts';
import type { ExportBatch } from '../storage/export-batches.ts';

/** A stored batch with the values of the layer's fields, and the attachments if any were read. */
export interface StoredBatch extends ExportBatch {
  fieldColumns: Column[];
  attachments: DataAttachment[][];
}

/** Returns the values of each field, with labels in place of the ids of choices. */
export function listFieldColumns(fields: readonly Field[], { attributes }: ExportBatch): Column[] {
  return fields.map((field) => {
    const { id } = field;
    const values = attributes.map((featureAttributes) => featureAttributes[id] ?? null);
    if (field.type !== 'choice') return values;
    return values.map((choiceId) => (choiceId === null ? null : getValueText(field, choiceId)));
  });
}

export function toTableBatch(layer: LayerSchema, batch: StoredBatch): TableBatch {
  const { ids, geometries, attachments } = batch;
  const columns = buildColumns(layer, batch);
  return { length: ids.length, ids, geometries, columns, attachments, markStyles: [] };
}

export function toDataFeatures(batch: StoredBatch): DataFeature[] {
  const { ids, statuses, accuraciesM, headingsDeg, creationTimesMs, updateTimesMs } = batch;
  return batch.geometries.map((geometry, index) => ({
    id: ids[index] ?? null,
    geometry,
    values: getRow(batch.fieldColumns, index),
    status: statuses[index] ?? null,
    accuracyM: accuraciesM[index] ?? null,
    headingDeg: headingsDeg[index] ?? null,
    createdAtMs: creationTimesMs[index] ?? null,
    updatedAtMs: updateTimesMs[index] ?? null,
    attachments: batch.attachments[index] ?? [],
  }));
}

function toDataAttachment(
  storage: Storage,
  { name, mime, sizeBytes, filePath }: Attachment,
): DataAttachment {
  const path = resolveDocumentPath(storage, filePath);
  return {
    name,
    mime,
    sizeBytes,
    async *readBytes() {
      const fileSizeBytes = await storage.fileSystem.getSizeBytes(path);
      if (fileSizeBytes === null) {
        throw new AppError({ code: 'attachmentMissing', name }, `no file exists at ${filePath}`);
      }
      yield* readChunks(storage.fileSystem, path, { sizeBytes: fileSizeBytes });
    },
  };
}

/** Returns the attachments of each feature of the batch. */
export async function listBatchAttachments(
  storage: Storage,
  { ids }: ExportBatch,
): Promise<DataAttachment[][]> {
  const attachmentsByFeature = await listAttachmentsByFeature(storage, ids);
  return ids.map((id) =>
    (attachmentsByFeature.get(id) ?? []).map((attachment) => toDataAttachment(storage, attachment)),
  );
}
