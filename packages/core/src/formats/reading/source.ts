import type { Platform } from '../../io/platform.ts';
import type { DataAttachment, DataValue } from '../dataset.ts';
import type { SourceColumns } from './columns.ts';
import type { DecimalSeparator, ReadAnswers } from './questions.ts';

/** In the order in which they are reported. */
export const SKIP_REASONS = [
  'noGeometry',
  /** Too few vertices, or coordinates that are not numbers. */
  'invalidGeometry',
  /** Beyond longitude and latitude, or outside the area of the projection. */
  'coordinatesOutOfRange',
  /** Such as a CSV row with more cells than the header. */
  'malformedRecord',
  /** A spreadsheet's row of sums. */
  'totalRow',
  /** A KML overlay, or a tile table of a GeoPackage. */
  'imagery',
  /** A KML NetworkLink, which is never followed. */
  'externalLink',
  /** Curves, 3D models and surfaces. */
  'unsupportedGeometry',
  'invalidTrackPoint',
  'emptyTrack',
  /** Larger than an attachment may be. Its feature is imported. */
  'attachmentTooLarge',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

/** The file that a reader reads. */
export interface Source {
  platform: Platform;
  path: string;
  /** The file's name without its extension, for content that has no name. */
  name: string;
  sizeBytes: number;
  answers: ReadAnswers;
}

/** A source with what a reader needs for long work. */
export interface ReaderSource extends Source {
  /** For intermediate files. It may not exist yet, and is deleted when the reader has finished. */
  temporaryDirectory: string;
  /** For work between two flushes. */
  signal?: AbortSignal;
}

export interface TableOptions {
  name: string;
  /** An EPSG code or WKT. Null when the file does not say. */
  crs: string | null;
  /** True when `crs` is only a convention, which the coordinates or an answer can overrule. */
  isCrsAssumed?: boolean;
  /** True when edges take the short way, so that a step from 179° to -179° crosses 180°. */
  hasShortestEdges?: boolean;
}

/** Records with common columns. It becomes one layer for each geometry type that it holds. */
export interface SourceTable extends TableOptions {
  columns: SourceColumns;
  color: string | null;
  /** The column that names a feature, where the format says. */
  titleColumnIndex: number | null;
  /** True when the columns are shared with other tables, so that the empty ones are not its own. */
  hasSharedColumns: boolean;
}

export interface SourceAttachment extends Omit<DataAttachment, 'readBytes'> {
  /** Identifies the content to `ReaderResult.readAttachment`. */
  key: string;
}

export interface SourceRecord {
  /**
   * Shaped like a GeoJSON geometry, in the table's CRS, and not yet validated. Where parsing it can
   * take long, it is a function that returns the `Steps` to do that.
   */
  geometry: unknown;
  /** By column index. Missing entries are empty. */
  values: (DataValue | undefined)[];
  attachments?: SourceAttachment[];
}

export interface SourceTrackPoint {
  /** WGS84, and not yet validated. */
  position: number[];
  timestampMs: number | null;
  accuracyM: number | null;
  segmentIndex: number;
}

export interface SourceTrack {
  name: string;
  addPoint(point: SourceTrackPoint): void;
}

/** Receives what a reader finds, in a single pass over the file. */
export interface RecordSink {
  createTable(options: TableOptions): SourceTable;
  /** The record is queued until the next `flush`, or the end of the file. */
  addRecord(table: SourceTable, record: SourceRecord): void;
  createTrack(name: string): SourceTrack;
  skipRecords(reason: SkipReason, count?: number): void;
  /** Call after each chunk: it bounds memory, yields to the event loop and throws when cancelled. */
  flush(completedFraction: number): Promise<void>;
}

export interface ReaderResult {
  /** The name that the content gives itself. */
  name?: string | undefined;
  /** The separator that the coordinates show, which settles a value such as 1.500. */
  decimalSeparator?: DecimalSeparator | undefined;
  readAttachment?: (key: string) => AsyncIterable<Uint8Array>;
}

export type Reader = (source: ReaderSource, sink: RecordSink) => Promise<ReaderResult>;
