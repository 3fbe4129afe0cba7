import type { Checkpoint } from './checkpoint.ts';
import type { DataAttachment, DataFeature, Dataset } from './dataset.ts';
import type { TableDataset } from './tables.ts';

/** Copying this much of an attachment takes about as long as writing one feature. */
export const BYTES_PER_WORK_UNIT = 2048;

/** Returns the work, in features, of reading each record `passCount` times and each attachment once. */
export function estimateWork(dataset: Dataset, passCount: number): number {
  const recordCount =
    dataset.layers.reduce((count, layer) => count + layer.featureCount, 0) +
    dataset.tracks.reduce((count, track) => count + track.pointCount, 0);
  return recordCount * passCount + dataset.attachmentSizeBytes / BYTES_PER_WORK_UNIT;
}

async function* observeBatches<Batch extends { length: number }>(
  batches: AsyncIterable<Batch>,
  checkpoint: Checkpoint,
  workPerItem = 1,
): AsyncGenerator<Batch> {
  for await (const batch of batches) {
    // Reading a batch of one large shape can take as long as writing it.
    await checkpoint();
    yield batch;
    await checkpoint(batch.length * workPerItem);
  }
}

function observeAttachments(
  attachments: readonly DataAttachment[],
  checkpoint: Checkpoint,
): DataAttachment[] {
  return attachments.map((attachment) => ({
    ...attachment,
    readBytes: () => observeBatches(attachment.readBytes(), checkpoint, 1 / BYTES_PER_WORK_UNIT),
  }));
}

/** Returns a dataset that passes `checkpoint` around each batch, so that its consumer need not. */
export function observeDataset(dataset: Dataset, checkpoint: Checkpoint): Dataset {
  const observeFeature = (feature: DataFeature): DataFeature =>
    feature.attachments.length === 0
      ? feature
      : { ...feature, attachments: observeAttachments(feature.attachments, checkpoint) };

  return {
    ...dataset,
    layers: dataset.layers.map((layer) => ({
      ...layer,
      async *readFeatures() {
        for await (const features of observeBatches(layer.readFeatures(), checkpoint)) {
          yield features.map(observeFeature);
        }
      },
    })),
    tracks: dataset.tracks.map((track) => ({
      ...track,
      readPoints: () => observeBatches(track.readPoints(), checkpoint),
    })),
  };
}

/** Like `observeDataset`, for the layers' `readBatches`. */
export function observeTables(dataset: TableDataset, checkpoint: Checkpoint): TableDataset {
  return {
    ...observeDataset(dataset, checkpoint),
    layers: dataset.layers.map((layer) => ({
      ...layer,
      async *readBatches() {
        for await (const batch of observeBatches(layer.readBatches(), checkpoint)) {
          const attachments = batch.attachments.map((list) => observeAttachments(list, checkpoint));
          yield { ...batch, attachments };
        }
      },
    })),
  };
}
