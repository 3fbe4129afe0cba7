import type { Position } from '../geo/types.ts';
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '../io/task.ts';
import { getTrackPointPosition, type StoredTrackPoint, type Track } from '../model/track.ts';
import type { Storage } from '../storage/context.ts';
import { readTrackPointBatches } from '../storage/track-points.ts';

/** Visits the points that `track` counts, and lets the UI run between two batches. */
export async function visitTrackPoints(
  storage: Storage,
  track: Track,
  { signal, onProgress }: TaskOptions,
  visitPoint: (point: StoredTrackPoint) => void,
): Promise<void> {
  let visitedCount = 0;
  for await (const points of readTrackPointBatches(storage, track.id)) {
    throwIfCancelled(signal);
    for (const point of points) {
      if (visitedCount === track.pointCount) return;
      visitPoint(point);
      visitedCount++;
    }
    onProgress?.(visitedCount / track.pointCount);
    await yieldToEventLoop();
  }
}

/** Returns all positions as one path, its segments joined, to be converted to a polygon. */
export async function readTrackPath(
  storage: Storage,
  track: Track,
  options: TaskOptions = {},
): Promise<Position[]> {
  const path: Position[] = [];
  await visitTrackPoints(storage, track, options, (point) => {
    path.push(getTrackPointPosition(point));
  });
  return path;
}
