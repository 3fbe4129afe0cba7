import { unwrapLongitude, wrapLongitude } from '../geo/angles.ts';
import { calculateBounds } from '../geo/bounds.ts';
import { calculateDistanceM } from '../geo/distance.ts';
import type { Position } from '../geo/types.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { getTrackPointPosition, type StoredTrackPoint, type TrackPoint } from '../model/track.ts';
import { updateRow } from './sql.ts';
import { storeFullChunks } from './track-chunks.ts';
import { selectTrackPoints } from './track-points.ts';
import { TRACK_MIRROR, type TrackRow } from './track-rows.ts';
import { advanceTrackSummary } from './track-summaries.ts';

export interface NewTrackPoint extends TrackPoint {
  /** The distance from the track's start. By default, the length of its segments up to here. */
  distanceM?: number;
}

function toStoredPoint(point: NewTrackPoint, previous?: StoredTrackPoint): StoredTrackPoint {
  const stepM =
    point.distanceM === undefined && previous?.segment === point.segment
      ? calculateDistanceM(getTrackPointPosition(previous), getTrackPointPosition(point))
      : 0;
  return {
    ...point,
    longitude: previous
      ? unwrapLongitude(point.longitude, previous.longitude)
      : wrapLongitude(point.longitude),
    timeMs: point.timeMs === null ? null : Math.round(point.timeMs),
    distanceM: point.distanceM ?? (previous?.distanceM ?? 0) + stepM,
  };
}

async function insertPoints(
  sql: SqlExecutor,
  row: TrackRow,
  points: readonly StoredTrackPoint[],
): Promise<void> {
  const values = points.map((point) => [
    point.segment,
    point.longitude,
    point.latitude,
    point.altitudeM,
    point.timeMs,
    point.accuracyM,
    point.distanceM,
  ]);
  await sql.query(
    `INSERT INTO track_points (track_key, point_index, segment, longitude, latitude, altitude_m,
       time_ms, accuracy_m, distance_m)
     SELECT ?, ? + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       value ->> 5, value ->> 6
     FROM json_each(?)`,
    [row.key, row.point_count, JSON.stringify(values)],
  );
}

/**
 * Appends `newPoints` to the track whose current row is `row`, and updates its totals. The cost
 * does not depend on the track's length. Returns the points as stored.
 */
export async function appendTrackPoints(
  sql: SqlExecutor,
  row: TrackRow,
  newPoints: readonly NewTrackPoint[],
): Promise<StoredTrackPoint[]> {
  if (newPoints.length === 0) return [];
  let [previous] = await selectTrackPoints(sql, row.key, row.point_count - 1, 1);
  let segmentCount = row.segment_count;
  const points = newPoints.map((point) => {
    if (point.segment !== previous?.segment) segmentCount++;
    previous = toStoredPoint(point, previous);
    return previous;
  });
  await insertPoints(sql, row, points);
  await storeFullChunks(sql, row, row.point_count + points.length);
  await advanceTrackSummary(sql, row, points);

  const { bounds, startPosition } = TRACK_MIRROR.toEntity(row);
  const positions = points.map(getTrackPointPosition);
  const corners: Position[] = bounds
    ? [
        [bounds[0], bounds[1]],
        [bounds[2], bounds[3]],
      ]
    : [];
  await updateRow(sql, 'tracks', row.id, {
    point_count: row.point_count + points.length,
    segment_count: segmentCount,
    distance_m: previous?.distanceM ?? 0,
    bounds: JSON.stringify(calculateBounds([...corners, ...positions])),
    start_position: JSON.stringify(startPosition ?? positions[0]),
  });
  return points;
}
