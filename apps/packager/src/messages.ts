import type { SkipReason } from '@offline-mapper/core/formats/reading/source.ts';
import { getFailure, type Failure } from '@offline-mapper/core/model/errors.ts';

const SKIP_REASONS: Record<SkipReason, string> = {
  noGeometry: 'no coordinates',
  invalidGeometry: 'coordinates that are not numbers, or too few of them',
  coordinatesOutOfRange: 'coordinates that are not on Earth',
  unsupportedGeometry: 'curves or 3D models',
  malformedRecord: 'not laid out like the other records',
  totalRow: 'totals of the rows above',
  imagery: 'images rather than features',
  externalLink: 'links to other files',
  emptyTrack: 'tracks without points',
  invalidTrackPoint: 'track points without a valid position',
  attachmentTooLarge: 'attachments over 500 MB',
};

const FAILURE_MESSAGES: Partial<Record<Failure['code'], string>> = {
  cancelled: 'Cancelled. Nothing was written.',
  corruptFile: "This file can't be opened.",
  storageFull: 'The disk is full.',
  wrongPassword: 'The password is wrong.',
  packageTooNew: 'This map was made by a newer version of Map Packager.',
  unsupportedFileType: 'Use a GeoPackage, GPX, KML, KMZ, zipped Shapefile, GeoJSON or CSV file.',
  unsupportedArchive: 'Zip the files again, with ordinary compression and without a password.',
  incompleteShapefile: 'Put the .shp, .dbf and .prj files in one zip file, and use that.',
  importLimitExceeded: 'This file is too big.',
  shapefileTooLarge: 'This is too much for a Shapefile. Convert it to a GeoPackage instead.',
};

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeSkipped({ reason, count }: { reason: SkipReason; count: number }): string {
  return `Skipped ${formatCount(count, 'record')}: ${SKIP_REASONS[reason]}.`;
}

export function describeError(error: unknown): string {
  const detail = error instanceof Error ? error.message : String(error);
  const code = getFailure(error)?.code;
  const message = code && FAILURE_MESSAGES[code];
  if (!message) return detail;
  return code === 'cancelled' || code === 'wrongPassword' ? message : `${message} (${detail})`;
}

/** Leaves out the technical reason, with which a message ends in parentheses. */
export function describeErrorBriefly(error: unknown): string {
  return describeError(error).replace(/ \([^()]*\)(?=\.?$)/, '');
}

export function formatMegabytes(sizeBytes: number): string {
  return `${Math.max(0.1, sizeBytes / 1e6).toLocaleString('en', { maximumFractionDigits: 1 })} MB`;
}
