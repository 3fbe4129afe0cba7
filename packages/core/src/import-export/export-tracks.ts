import type { DataTrack, DataTrackPoint } from '../formats/dataset.ts';
import type { Track, TrackPoint } from '../model/track.ts';
import type { Storage } from '../storage/context.ts';
import { readTrackPointBatches } from '../storage/track-points.ts';

function toDataTrackPoint(point: TrackPoint): DataTrackPoint {
  const { longitude, latitude, altitudeM } = point;
  return {
    position: altitudeM === null ? [longitude, latitude] : [longitude, latitude, altitudeM],
    timestampMs: point.timeMs,
    accuracyM: point.accuracyM,
    segmentIndex: point.segment,
  };
}

/** Every read ends at the same point, even while the track is being recorded. */
export function toDataTrack(storage: Storage, { id, name, pointCount }: Track): DataTrack {
  return {
    name,
    pointCount,
    async *readPoints() {
      let remainingCount = pointCount;
      for await (const points of readTrackPointBatches(storage, id)) {
        yield points.slice(0, remainingCount).map(toDataTrackPoint);
        remainingCount -= points.length;
        if (remainingCount <= 0) return;
      }
    },
  };
}
