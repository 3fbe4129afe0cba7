import { listPaths } from '../../geo/geometry.ts';
import type { Geometry } from '../../geo/types.ts';
import type { RecordSink, SourceRecord, SourceTable, SourceTrack } from './source.ts';
import { parseTimestamp } from './value-text.ts';

// The layers of formats/track-layers.ts, which stand for tracks in formats that have none.
const TRACK_LINE_COLUMNS = ['name', 'started_at', 'ended_at'];
const TRACK_POINT_COLUMNS = ['track', 'track_number', 'segment_number', 'time', 'point_accuracy_m'];

/** Returns false when the record is an ordinary feature after all. */
export type TrackRestorer = (geometries: Geometry[], values: SourceRecord['values']) => boolean;

/** A merged table shares a column between names that differ in case, or numbers the later one. */
function findColumnIndexes(
  columnNames: readonly string[],
  names: readonly string[],
): number[] | null {
  const stems = columnNames.map((name) => name.toLowerCase().replace(/_\d+$/, ''));
  const indexes = names.map((name) => stems.lastIndexOf(name));
  return indexes.includes(-1) ? null : indexes;
}

export function findTrackLineColumns(
  name: string,
  columnNames: readonly string[],
): number[] | null {
  return /^tracks(_\d+)?$/.test(name) ? findColumnIndexes(columnNames, TRACK_LINE_COLUMNS) : null;
}

export function findTrackPointColumns(
  name: string,
  columnNames: readonly string[],
): number[] | null {
  const isNamed = /^track_points(_\d+)?$/.test(name);
  return isNamed ? findColumnIndexes(columnNames, TRACK_POINT_COLUMNS) : null;
}

/** A line keeps only the times of its first and last point. */
function createLineRestorer(indexes: readonly number[], sink: RecordSink): TrackRestorer {
  return ([geometry], values) => {
    if (!geometry?.type.endsWith('LineString')) return false;
    const [name, startedAt, endedAt] = indexes.map((index) => values[index]);
    const track = sink.createTrack(String(name ?? ''));
    const paths = listPaths(geometry);
    paths.forEach((path, segmentIndex) =>
      path.forEach((position, index) => {
        const isFirst = segmentIndex === 0 && index === 0;
        const isLast = segmentIndex === paths.length - 1 && index === path.length - 1;
        const timestampMs = parseTimestamp(isFirst ? startedAt : isLast ? endedAt : null);
        track.addPoint({ position, timestampMs, accuracyM: null, segmentIndex });
      }),
    );
    return true;
  };
}

function createPointRestorer(indexes: readonly number[], sink: RecordSink): TrackRestorer {
  let track: SourceTrack | undefined;
  let previousTrackNumber: unknown;
  let segmentIndex = 0;
  return ([geometry], values) => {
    if (geometry?.type !== 'Point') return false;
    const [name, trackNumber, segmentNumber, time, accuracy] = indexes.map(
      (index) => values[index],
    );
    if (track === undefined || trackNumber !== previousTrackNumber) {
      track = sink.createTrack(String(name ?? ''));
      previousTrackNumber = trackNumber;
      segmentIndex = 0;
    }
    const statedIndex = Number(segmentNumber) - 1;
    if (Number.isSafeInteger(statedIndex)) segmentIndex = Math.max(segmentIndex, statedIndex);
    const accuracyM = Number.parseFloat(String(accuracy));
    track.addPoint({
      position: geometry.coordinates,
      timestampMs: parseTimestamp(time),
      accuracyM: Number.isFinite(accuracyM) ? accuracyM : null,
      segmentIndex,
    });
    return true;
  };
}

/** Returns null unless the table is one that our writers made from tracks. */
export function createTrackRestorer(table: SourceTable, sink: RecordSink): TrackRestorer | null {
  const columnNames = table.columns.list.map(({ name }) => name);
  const lineIndexes = findTrackLineColumns(table.name, columnNames);
  const indexes = lineIndexes ?? findTrackPointColumns(table.name, columnNames);
  if (indexes === null) return null;
  const restoreTrack = (lineIndexes ? createLineRestorer : createPointRestorer)(indexes, sink);
  // A record with other values is from a layer of the same name, and a track would lose them.
  const otherIndexes = [...columnNames.keys()].filter(
    (index) => !indexes.includes(index) && !columnNames[index]?.startsWith('length_m'),
  );
  return (geometries, values) =>
    otherIndexes.every((index) => (values[index] ?? '') === '') && restoreTrack(geometries, values);
}
