import { TAP_RADIUS_PX } from '../collection/identify.ts';
import { calculateScreenDistancePx, getBoundsAround } from '../geo/mercator.ts';
import { findNearestPosition } from '../geo/nearest.ts';
import type { Geometry, Position } from '../geo/types.ts';
import type { Track } from '../model/track.ts';
import type { Storage } from '../storage/context.ts';
import { loadTrackChunks, loadTrackTail } from '../storage/track-viewport.ts';

export interface TrackTapQuery {
  tracks: readonly Track[];
  position: Position;
  zoom: number;
}

/** Returns the id of the nearest of `tracks` that passes under a tap, or null. */
export async function identifyTrack(
  storage: Storage,
  { tracks, position, zoom }: TrackTapQuery,
): Promise<string | null> {
  const bounds = getBoundsAround(position, TAP_RADIUS_PX, zoom);
  const trackIds = tracks.map(({ id }) => id);
  const chunks = await loadTrackChunks(storage, { trackIds, bounds, zoom });
  const lines = chunks.map(
    ({ trackId, geometryJson }): { trackId: string; geometry: Geometry } => ({
      trackId,
      geometry: JSON.parse(geometryJson),
    }),
  );
  const activeTrack = tracks.find(({ status }) => status !== 'saved');
  if (activeTrack) {
    for (const coordinates of await loadTrackTail(storage, activeTrack.id)) {
      lines.push({ trackId: activeTrack.id, geometry: { type: 'LineString', coordinates } });
    }
  }

  const [nearest] = lines
    .map(({ trackId, geometry }) => {
      const closest = findNearestPosition(geometry, position).position;
      return { trackId, distancePx: calculateScreenDistancePx(position, closest, zoom) };
    })
    .sort((first, second) => first.distancePx - second.distancePx);
  return nearest && nearest.distancePx <= TAP_RADIUS_PX ? nearest.trackId : null;
}
