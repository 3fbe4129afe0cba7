import type { Position } from '../geo/types.ts';
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '../io/task.ts';
import { getTrackPointPosition, type Track } from '../model/track.ts';
import type { Storage } from '../storage/context.ts';
import { readTrackPointBatches } from '../storage/track-points.ts';

/** Returns the positions that `track` counts as one path, to be converted to a polygon. */
export async function readTrackPath(
  storage: Storage,
  track: Track,
  { signal, onProgress }: TaskOptions = {},
): Promise<Position[]> {
  const path: Position[] = [];
  for await (const points of readTrackPointBatches(storage, track.id)) {
    throwIfCancelled(signal);
    path.push(...points.slice(0, track.pointCount - path.length).map(getTrackPointPosition));
    onProgress?.(path.length / track.pointCount);
    await yieldToEventLoop();
  }
  return path;
}
