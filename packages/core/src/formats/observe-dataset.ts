import type { Checkpoint } from './checkpoint.ts';
import type { DataAttachment, DataFeature, Dataset } from './dataset.ts';

/** Copying this much of an attachment takes about as long as writing one feature. */
export const BYTES_PER_WORK_UNIT = 2048;

/** Returns the work, in features, of reading each record `passCount` times and each attachment once. */
export function estimateWork(dataset: Dataset, passCount: number): number {
  const recordCount =
    dataset.layers.reduce((count, layer) => count + layer.featureCount, 0) +
    dataset.tracks.reduce((count, track) => count + track.pointCount, 0);
  return recordCount * passCount + dataset.attachmentSizeBytes / BYTES_PER_WORK_UNIT;
}

/** Returns a dataset that passes `checkpoint` around each batch, so that writers need not. */
export function observeDataset(dataset: Dataset, checkpoint: Checkpoint): Dataset {
  async function* observe<Batch extends { length: number }>(
    batches: AsyncIterable<Batch>,
    workPerItem: number,
  ): AsyncGenerator<Batch> {
    for await (const batch of batches) {
      // Reading a batch of one large shape can take as long as writing it.
      await checkpoint();
      yield batch;
      await checkpoint(batch.length * workPerItem);
    }
  }

  const observeAttachment = (attachment: DataAttachment): DataAttachment => ({
    ...attachment,
    readBytes: () => observe(attachment.readBytes(), 1 / BYTES_PER_WORK_UNIT),
  });

  const observeFeature = (feature: DataFeature): DataFeature =>
    feature.attachments.length === 0
      ? feature
      : { ...feature, attachments: feature.attachments.map(observeAttachment) };

  return {
    ...dataset,
    layers: dataset.layers.map((layer) => ({
      ...layer,
      async *readFeatures() {
        for await (const features of observe(layer.readFeatures(), 1)) {
          yield features.map(observeFeature);
        }
      },
    })),
    tracks: dataset.tracks.map((track) => ({
      ...track,
      readPoints: () => observe(track.readPoints(), 1),
    })),
  };
}
