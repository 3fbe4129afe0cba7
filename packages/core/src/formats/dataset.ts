import type { Geometry, GeometryType, Position } from '../geo/types.ts';
import type { FeatureStatus } from '../model/feature.ts';
import type { MarkStyle } from '../model/mark.ts';

/** A `date` value is `YYYY-MM-DD`, and a `dateTime` value is ISO 8601 in UTC. */
export type DataFieldType = 'text' | 'number' | 'date' | 'dateTime';

/** A finite number in a `number` field, text in the others, and null where the field is empty. */
export type DataValue = string | number | null;

export interface DataField {
  /** Any text. Writers make it valid and unique in their format. */
  name: string;
  type: DataFieldType;
}

export interface DataAttachment {
  /** Any text, with the extension. Writers make it safe as a file name. */
  name: string;
  mime: string;
  sizeBytes: number;
  /** Yields the content in chunks of a few megabytes at most. */
  readBytes(): AsyncIterable<Uint8Array>;
}

export interface DataFeature {
  /** The UUID, or null when the source has none. */
  id: string | null;
  /** WGS84 with continuous longitudes, and of the layer's geometry type. */
  geometry: Geometry;
  /** One value for each of the layer's fields, in their order. */
  values: readonly DataValue[];
  status: FeatureStatus | null;
  accuracyM: number | null;
  headingDeg: number | null;
  createdAtMs: number | null;
  updatedAtMs: number | null;
  attachments: readonly DataAttachment[];
  /** Only on a mark, which has its own style rather than its layer's. */
  markStyle?: MarkStyle;
}

export interface DataLayer {
  name: string;
  geometryType: GeometryType;
  /** True when any geometry is a MultiPoint, MultiLineString or MultiPolygon. */
  hasMultiGeometry: boolean;
  /** `#RRGGBB`, or null when the source has no style. */
  color: string | null;
  fields: readonly DataField[];
  /** The field that names a feature. */
  titleFieldIndex: number | null;
  /** False when no feature has an id, status, accuracy, heading or time, so writers omit them. */
  hasMetadata: boolean;
  featureCount: number;
  /** Yields batches of a bounded size. Each call starts at the first feature. */
  readFeatures(): AsyncIterable<readonly DataFeature[]>;
}

export interface DataTrackPoint {
  position: Position;
  timestampMs: number | null;
  accuracyM: number | null;
  /** Never decreases along a track. A change marks a gap, such as a pause. */
  segmentIndex: number;
}

export interface DataTrack {
  name: string;
  pointCount: number;
  /** Yields batches of a bounded size. Each call starts at the first point. */
  readPoints(): AsyncIterable<readonly DataTrackPoint[]>;
}

/**
 * What every reader produces and every writer consumes. It holds descriptions only: features, track
 * points and attachments are read on demand, in any order and as often as a writer needs them.
 */
export interface Dataset {
  name: string;
  description: string;
  layers: readonly DataLayer[];
  tracks: readonly DataTrack[];
  /** The total size of the attachments, for progress. */
  attachmentSizeBytes: number;
}

/** Returns a feature without metadata or attachments. */
export function createDataFeature(geometry: Geometry, values: readonly DataValue[]): DataFeature {
  return {
    id: null,
    geometry,
    values,
    status: null,
    accuracyM: null,
    headingDeg: null,
    createdAtMs: null,
    updatedAtMs: null,
    attachments: [],
  };
}
