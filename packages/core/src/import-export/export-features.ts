import type { MeasuredFeature } from '../formats/columns.ts';
import type { DataAttachment, DataFeature, DataValue } from '../formats/dataset.ts';
import { readChunks } from '../formats/output.ts';
import type { Attachment } from '../model/attachment.ts';
import { AppError } from '../model/errors.ts';
import { getValueText, type Attributes, type Field } from '../model/field.ts';
import { listAttachmentsByFeature } from '../storage/attachments.ts';
import { resolveDocumentPath, type Storage } from '../storage/context.ts';
import type { ExportBatch } from '../storage/export-batches.ts';

const NO_ATTACHMENTS: readonly DataAttachment[] = [];

/** Returns each feature's values, with labels in place of the ids of choices. */
function listValues(fields: readonly Field[], allAttributes: readonly Attributes[]): DataValue[][] {
  const fieldIds = fields.map(({ id }) => id);
  const rows = allAttributes.map((attributes) => fieldIds.map((id) => attributes[id] ?? null));
  fields.forEach((field, index) => {
    if (field.type !== 'choice') return;
    for (const row of rows) {
      const choiceId = row[index] ?? null;
      if (choiceId !== null) row[index] = getValueText(field, choiceId);
    }
  });
  return rows;
}

/** Returns the features without their attachments. With `hasAuthors`, two names end the values. */
export function toDataFeatures(
  batch: ExportBatch,
  fields: readonly Field[],
  hasAuthors: boolean,
): MeasuredFeature[] {
  const { ids, statuses, accuraciesM, headingsDeg, creationTimesMs, updateTimesMs } = batch;
  const { lengthsM, areasM2, creators, updaters } = batch;
  const rows = listValues(fields, batch.attributes);
  if (hasAuthors) {
    rows.forEach((row, index) => row.push(creators[index] ?? null, updaters[index] ?? null));
  }
  return batch.geometries.map((geometry, index) => ({
    id: ids[index] ?? null,
    geometry,
    values: rows[index] ?? [],
    status: statuses[index] ?? null,
    accuracyM: accuraciesM[index] ?? null,
    headingDeg: headingsDeg[index] ?? null,
    lengthM: lengthsM[index],
    areaM2: areasM2[index],
    createdAtMs: creationTimesMs[index] ?? null,
    updatedAtMs: updateTimesMs[index] ?? null,
    attachments: NO_ATTACHMENTS,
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

export async function addAttachments(
  storage: Storage,
  features: readonly DataFeature[],
): Promise<DataFeature[]> {
  const ids = features.map(({ id }) => id ?? '');
  const attachmentsByFeature = await listAttachmentsByFeature(storage, ids);
  return features.map((feature) => {
    const attachments = attachmentsByFeature
      .get(feature.id ?? '')
      ?.map((attachment) => toDataAttachment(storage, attachment));
    return attachments ? { ...feature, attachments } : feature;
  });
}
