import { calculateDistanceM } from '../geo/distance.ts';
import type { Position } from '../geo/types.ts';
import type { MeasuredFeature } from './columns.ts';
import { createDataFeature, type DataLayer, type DataTrack } from './dataset.ts';
import { toTableLayer, type TableLayer } from './tables.ts';
import { formatTimestamp } from './timestamps.ts';

/** The red that tracks have on the map. */
const TRACK_COLOR = '#F0413E';

/** Holds the track's positions in memory, as a line is one value in every format. */
async function readTrackFeature(track: DataTrack): Promise<MeasuredFeature> {
  const segments: Position[][] = [];
  let segment: Position[] = [];
  let segmentIndex: number | undefined;
  // Summed here, between checkpoints, because measuring a long track at once would block.
  let lengthM = 0;
  let startedAtMs: number | null = null;
  let endedAtMs: number | null = null;
  for await (const points of track.readPoints()) {
    for (const point of points) {
      if (point.segmentIndex !== segmentIndex) {
        segment = [];
        segments.push(segment);
      }
      lengthM += calculateDistanceM(segment.at(-1) ?? point.position, point.position);
      segment.push(point.position);
      segmentIndex = point.segmentIndex;
      startedAtMs ??= point.timestampMs;
      endedAtMs = point.timestampMs ?? endedAtMs;
    }
  }
  // A line needs two vertices.
  const coordinates = segments.map((path) => (path.length > 1 ? path : [...path, ...path]));
  const values = [track.name, formatTimestamp(startedAtMs), formatTimestamp(endedAtMs)];
  return { ...createDataFeature({ type: 'MultiLineString', coordinates }, values), lengthM };
}

/** Returns a layer with one line for each track and one part for each segment, if any has points. */
export function toTrackLineLayers(allTracks: readonly DataTrack[]): TableLayer[] {
  const tracks = allTracks.filter((track) => track.pointCount > 0);
  const layer: DataLayer = {
    name: 'tracks',
    geometryType: 'line',
    hasMultiGeometry: true,
    color: TRACK_COLOR,
    fields: [
      { name: 'name', type: 'text' },
      { name: 'started_at', type: 'dateTime' },
      { name: 'ended_at', type: 'dateTime' },
    ],
    titleFieldIndex: 0,
    hasMetadata: false,
    featureCount: tracks.length,
    async *readFeatures() {
      for (const track of tracks) yield [await readTrackFeature(track)];
    },
  };
  return tracks.length > 0 ? [toTableLayer(layer)] : [];
}

/** Returns a layer of all track points, if there are any. Tracks and segments count from 1. */
export function toTrackPointLayers(allTracks: readonly DataTrack[]): TableLayer[] {
  const tracks = allTracks.filter((track) => track.pointCount > 0);
  const layer: DataLayer = {
    name: 'track_points',
    geometryType: 'point',
    hasMultiGeometry: false,
    color: TRACK_COLOR,
    fields: [
      { name: 'track', type: 'text' },
      { name: 'track_number', type: 'number' },
      { name: 'segment_number', type: 'number' },
      { name: 'time', type: 'dateTime' },
      { name: 'point_accuracy_m', type: 'number' },
    ],
    titleFieldIndex: null,
    hasMetadata: false,
    featureCount: tracks.reduce((count, track) => count + track.pointCount, 0),
    async *readFeatures() {
      for (const [index, track] of tracks.entries()) {
        for await (const points of track.readPoints()) {
          yield points.map(({ position, segmentIndex, timestampMs, accuracyM }) =>
            createDataFeature({ type: 'Point', coordinates: position }, [
              track.name,
              index + 1,
              segmentIndex + 1,
              formatTimestamp(timestampMs),
              accuracyM,
            ]),
          );
        }
      }
    },
  };
  return tracks.length > 0 ? [toTableLayer(layer)] : [];
}
