import { type } from 'arktype';
import type { SqlExecutor, SqlValue } from '../../io/sqlite.ts';
import type { TrackPoint } from '../../model/track.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { decodeGeometry } from '../geopackage/geometry-reader.ts';
import { parseGeometry } from './cells.ts';
import { createInvalidEditError } from './entries.ts';
import { hashCell, hashCells } from './hash.ts';
import { DISTANCE_TABLE } from './schema.ts';
import { readVisibleRows, type VisibleRow } from './visible-rows.ts';

const COLUMN_NAMES = ['track_number', 'segment_number', 'time', 'point_accuracy_m', 'geom'];

const distancesSchema = type('number.safe[]');

/** Where the points of one track are. */
export interface TrackPointRange {
  tableName: string;
  /** The track's fid. */
  trackNumber: number;
  firstFid: number;
  lastFid: number;
  pointCount: number;
  hash: string;
}

/** A time is hashed as a number, because GDAL writes `.000Z` back as `Z`. */
function hashPoint([
  trackNumber = null,
  segmentNumber = null,
  time = null,
  ...rest
]: SqlValue[]): string {
  return hashCells([trackNumber, segmentNumber, time && Date.parse(String(time)), ...rest]);
}

/** Returns the ranges by track number. */
export async function scanTrackPoints(
  sql: SqlExecutor,
  tableName: string,
  checkpoint: Checkpoint,
): Promise<Map<number, TrackPointRange>> {
  const ranges = new Map<number, TrackPointRange>();
  for await (const rows of readVisibleRows(sql, { tableName, columnNames: COLUMN_NAMES })) {
    for (const { fid, cells } of rows) {
      const trackNumber = Number(cells[0]);
      const range = ranges.get(trackNumber) ?? {
        tableName,
        trackNumber,
        firstFid: fid,
        lastFid: fid,
        pointCount: 0,
        hash: '',
      };
      range.lastFid = fid;
      range.pointCount++;
      range.hash = hashCell(range.hash + hashPoint(cells));
      ranges.set(trackNumber, range);
    }
    await checkpoint(rows.length);
  }
  return ranges;
}

function toTrackPoint(tableName: string, { fid, cells }: VisibleRow): TrackPoint {
  const [, segmentNumber, time, accuracyM, blob] = cells;
  const geometry = parseGeometry(decodeGeometry(blob), 'point');
  if (geometry?.type !== 'Point') throw createInvalidEditError(tableName, fid, 'geom');
  if (!Number.isSafeInteger(segmentNumber)) {
    throw createInvalidEditError(tableName, fid, 'segment_number');
  }
  const [longitude, latitude, altitudeM] = geometry.coordinates;
  const timeMs = time ? Date.parse(String(time)) : null;
  if (Number.isNaN(timeMs)) throw createInvalidEditError(tableName, fid, 'time');
  return {
    segment: Number(segmentNumber) - 1,
    longitude,
    latitude,
    altitudeM: altitudeM ?? null,
    timeMs,
    accuracyM: typeof accuracyM === 'number' ? accuracyM : null,
  };
}

export interface TrackSource extends TrackPointRange {
  /** The id under which the file has the points' distances. Null when the points were edited. */
  distanceTrackId: string | null;
}

export async function* readTrackPoints(
  sql: SqlExecutor,
  { tableName, trackNumber, firstFid, lastFid }: TrackPointRange,
): AsyncGenerator<TrackPoint[]> {
  const pages = readVisibleRows(sql, {
    tableName,
    columnNames: COLUMN_NAMES,
    condition: `track_number = ${trackNumber}`,
    afterKey: firstFid - 1,
    lastKey: lastFid,
  });
  for await (const rows of pages) yield rows.map((row) => toTrackPoint(tableName, row));
}

/** Returns each point's distance from the start, which the recorder measures before it drops fixes. */
export async function readTrackDistances(sql: SqlExecutor, trackId: string): Promise<number[]> {
  const chunks = await sql.query<{ distances_m: string }>(
    `SELECT distances_m FROM ${DISTANCE_TABLE} WHERE track_id = ? ORDER BY first_index`,
    [trackId],
  );
  return chunks.flatMap((chunk) => distancesSchema.assert(JSON.parse(chunk.distances_m)));
}
