import { calculateBounds, wrapBounds } from '../geo/bounds.ts';
import { simplifyPath } from '../geo/simplify.ts';
import type { Position } from '../geo/types.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { getTrackPointPosition, type TrackPoint } from '../model/track.ts';
import { selectTrackPoints } from './track-points.ts';
import type { TrackRow } from './track-rows.ts';

/*
 * A track is drawn from chunks of a fixed number of points. Each is simplified once, when it is
 * full, so neither a new point nor a new viewport reads the whole track.
 */

export const CHUNK_POINT_COUNT = 256;

/** From finer than a pixel at street level to little more than a chunk's two ends. */
export const CHUNK_TOLERANCES_M = [0.25, 1, 4, 16, 64, 256, 4096] as const;

/** Returns the number of full chunks, which is also the index of the next one. */
export function countFullChunks(pointCount: number): number {
  return Math.floor(pointCount / CHUNK_POINT_COUNT);
}

/** Returns one path for each segment that has at least two of `points`. */
function splitIntoPaths(points: readonly TrackPoint[]): Position[][] {
  const paths: Position[][] = [];
  for (const [index, point] of points.entries()) {
    if (point.segment !== points[index - 1]?.segment) paths.push([]);
    paths.at(-1)?.push(getTrackPointPosition(point));
  }
  return paths.filter((path) => path.length > 1);
}

/** Returns the paths of `chunkCount` chunks, from the point that joins them to the one before. */
export async function selectChunkPaths(
  sql: SqlExecutor,
  trackKey: number,
  firstChunkIndex: number,
  chunkCount: number,
): Promise<Position[][]> {
  const firstIndex = Math.max(0, firstChunkIndex * CHUNK_POINT_COUNT - 1);
  const endIndex = (firstChunkIndex + chunkCount) * CHUNK_POINT_COUNT;
  return splitIntoPaths(await selectTrackPoints(sql, trackKey, firstIndex, endIndex - firstIndex));
}

async function storeChunk(sql: SqlExecutor, trackKey: number, chunkIndex: number): Promise<void> {
  let paths = await selectChunkPaths(sql, trackKey, chunkIndex, 1);
  if (paths.length === 0) return;
  const bounds = wrapBounds(calculateBounds(paths.flat()));
  const levels = CHUNK_TOLERANCES_M.map((toleranceM) => {
    paths = paths.map((path) => simplifyPath(path, toleranceM));
    const geometry = JSON.stringify({ type: 'MultiLineString', coordinates: paths });
    return [trackKey, toleranceM, chunkIndex, ...bounds, paths.flat().length, geometry];
  });
  await sql.query(
    `REPLACE INTO track_chunks
       (track_key, tolerance_m, chunk_index, west, south, east, north, vertex_count, geometry)
     VALUES ${levels.map((values) => `(${values.map(() => '?').join(', ')})`).join(', ')}`,
    levels.flat(),
  );
}

/** Stores the chunks that became full when the track grew from `row` to `pointCount` points. */
export async function storeFullChunks(
  sql: SqlExecutor,
  row: TrackRow,
  pointCount: number,
): Promise<void> {
  for (let index = countFullChunks(row.point_count); index < countFullChunks(pointCount); index++) {
    await storeChunk(sql, row.key, index);
  }
}

/** Stores the points after the last full chunk. If the track is continued, that is replaced. */
export function storeLastChunk(sql: SqlExecutor, row: TrackRow): Promise<void> {
  return storeChunk(sql, row.key, countFullChunks(row.point_count));
}
