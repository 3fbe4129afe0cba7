import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '../io/task.ts';
import type { DataAttachment, DataFeature, Dataset } from './dataset.ts';

/** Copying this much of an attachment takes about as long as writing one feature. */
const BYTES_PER_WORK_UNIT = 2048;

/** On the phone a yield can take a whole frame, which is too long to spend after every batch. */
const YIELD_INTERVAL_MS = 40;

/**
 * Returns a dataset whose reads report progress, stop on cancellation and yield to the event loop,
 * so that writers need none of these. `passCount` is how often the writer reads each record.
 */
export function observeDataset(
  dataset: Dataset,
  passCount: number,
  { signal, onProgress }: TaskOptions,
): Dataset {
  const recordCount =
    dataset.layers.reduce((count, layer) => count + layer.featureCount, 0) +
    dataset.tracks.reduce((count, track) => count + track.pointCount, 0);
  const totalWork = recordCount * passCount + dataset.attachmentSizeBytes / BYTES_PER_WORK_UNIT;
  let completedWork = 0;
  let yieldedAtMs = -Infinity;

  async function* observe<Batch extends { length: number }>(
    batches: AsyncIterable<Batch>,
    workPerItem: number,
  ): AsyncGenerator<Batch> {
    for await (const batch of batches) {
      throwIfCancelled(signal);
      yield batch;
      completedWork += batch.length * workPerItem;
      if (Math.abs(Date.now() - yieldedAtMs) < YIELD_INTERVAL_MS) continue;
      onProgress?.(Math.min(1, completedWork / totalWork));
      await yieldToEventLoop();
      yieldedAtMs = Date.now();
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
