import { getBoundsCenter } from '../geo/bounds.ts';
import { fitCamera, getMetersPerPixel } from '../geo/mercator.ts';
import type { Bounds, Position } from '../geo/types.ts';
import type { Track } from '../model/track.ts';
import type { Storage } from './context.ts';
import { getEntity } from './entity-store.ts';
import { buildIntersectionCondition } from './spatial-filter.ts';
import { queryOne } from './sql.ts';
import { CHUNK_TOLERANCES_M, countFullChunks, selectChunkPaths } from './track-chunks.ts';
import { selectTrackRow } from './track-rows.ts';

/** For all tracks together, beside the features' own budget. */
export const TRACK_VERTEX_BUDGET = 30_000;

/** The tail keeps a full chunk for this many more points, while the map loads that chunk. */
const TAIL_OVERLAP_POINT_COUNT = 8;

const MAX_OUTLINE_ZOOM = 18;

export interface TrackViewportQuery {
  trackIds: readonly string[];
  bounds: Bounds;
  zoom: number;
}

export interface TrackChunk {
  trackId: string;
  /** A serialized GeoJSON MultiLineString, with one line for each segment. */
  geometryJson: string;
}

/**
 * Changes when the track's chunks do: every 256 points while it records, when it is saved, and when
 * a merge moves its points.
 */
export function getChunkVersion({ status, pointCount, distanceM, bounds }: Track): string {
  if (status === 'saved') return `${pointCount} ${distanceM} ${bounds}`;
  return `${countFullChunks(pointCount)}`;
}

/** Returns the chunks in `bounds`, simplified to a pixel, or further to meet the vertex budget. */
export function loadTrackChunks(
  { database }: Storage,
  { trackIds, bounds, zoom }: TrackViewportQuery,
): Promise<TrackChunk[]> {
  const intersection = buildIntersectionCondition(bounds);
  const clause = `
    FROM tracks CROSS JOIN track_chunks INDEXED BY track_chunks_by_bounds
    WHERE tolerance_m = ? AND track_key = tracks.key
      AND tracks.id IN (SELECT value FROM json_each(?))
      AND ${intersection.text}`;
  const parameters = [JSON.stringify(trackIds), ...intersection.parameters];
  const pixelSizeM = getMetersPerPixel({ center: getBoundsCenter(bounds), zoom });

  return database.read(async (sql) => {
    let toleranceM: number = CHUNK_TOLERANCES_M[0];
    for (const coarserToleranceM of CHUNK_TOLERANCES_M.slice(1)) {
      if (coarserToleranceM > pixelSizeM) {
        const { vertexCount } = await queryOne<{ vertexCount: number }>(
          sql,
          `SELECT total(vertex_count) AS vertexCount ${clause}`,
          [toleranceM, ...parameters],
        );
        if (vertexCount <= TRACK_VERTEX_BUDGET) break;
      }
      toleranceM = coarserToleranceM;
    }
    return sql.query(`SELECT tracks.id AS trackId, geometry AS geometryJson ${clause}`, [
      toleranceM,
      ...parameters,
    ]);
  });
}

/** Returns the track's lines, simplified for a picture of `sizePx` a side. */
export async function loadTrackOutline(
  storage: Storage,
  trackId: string,
  sizePx: number,
): Promise<Position[][]> {
  const { bounds, status } = getEntity(storage.store, 'tracks', trackId) ?? {};
  if (!bounds) return [];
  const size = { width: sizePx, height: sizePx };
  const { zoom } = fitCamera(bounds, { size, maxZoom: MAX_OUTLINE_ZOOM });
  const chunks = await loadTrackChunks(storage, { trackIds: [trackId], bounds, zoom });
  const tail = status === 'saved' ? [] : await loadTrackTail(storage, trackId);
  return [...chunks.flatMap(({ geometryJson }) => JSON.parse(geometryJson).coordinates), ...tail];
}

/** Returns the lines of an active track that follow its full chunks. Load it for each new point. */
export function loadTrackTail({ database }: Storage, trackId: string): Promise<Position[][]> {
  return database.read(async (sql) => {
    const row = await selectTrackRow(sql, trackId);
    const chunkIndex = countFullChunks(Math.max(0, row.point_count - TAIL_OVERLAP_POINT_COUNT));
    return selectChunkPaths(sql, row.key, chunkIndex, 2);
  });
}
