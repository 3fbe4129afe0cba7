import type { ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';
import type { SkipReason } from '@offline-mapper/core/formats/reading/source.ts';
import { getFailure, type Failure } from '@offline-mapper/core/model/errors.ts';

export const SKIP_REASONS: Record<SkipReason, string> = {
  noGeometry: 'no coordinates',
  invalidGeometry: 'coordinates that are not numbers, or too few of them',
  coordinatesOutOfRange: 'coordinates that are not on Earth',
  unsupportedGeometry: 'curves or 3D models',
  malformedRecord: 'not laid out like the other records',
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
  unsupportedFileType: 'Use a GeoPackage, GPX, KML, KMZ, zipped Shapefile, GeoJSON or CSV file.',
  unsupportedArchive: 'Zip the files again, with ordinary compression and without a password.',
  incompleteShapefile: 'Put the .shp, .dbf and .prj files in one zip file, and use that.',
  importLimitExceeded: 'This file is too big.',
};

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeError(error: unknown): string {
  const detail = error instanceof Error ? error.message : String(error);
  const code = getFailure(error)?.code;
  const message = code && FAILURE_MESSAGES[code];
  if (!message) return detail;
  return code === 'cancelled' ? message : `${message} (${detail})`;
}

function describeCrsQuestion(question: Extract<ReadQuestion, { kind: 'sourceCrs' }>): string {
  const cause = {
    missing: 'The file does not say which coordinate system it uses.',
    unknownCrs: `The coordinate system "${question.crsName}" can't be used.`,
    unknownDatum: `The datum of the coordinate system "${question.crsName}" is not known.`,
  }[question.reason];
  const remedy = question.fitsWgs84
    ? 'Its coordinates fit longitude and latitude. If they are WGS84, add --source-crs EPSG:4326.'
    : 'Add --source-crs with its EPSG code, as in --source-crs EPSG:27700.';
  return `${cause} ${remedy}`;
}

/** Says what is ambiguous, and names the option that settles it. */
export function describeQuestion(question: ReadQuestion): string {
  switch (question.kind) {
    case 'sourceCrs':
      return describeCrsQuestion(question);
    case 'encoding':
      return [
        'The text is not in the expected encoding. Add the option that shows it correctly:',
        ...question.options.map(
          ({ encoding, sampleValues }) =>
            `  --encoding ${encoding.padEnd(14)}${sampleValues.join(', ')}`,
        ),
      ].join('\n');
    case 'coordinateColumns':
      return [
        'Name the coordinates with --x-column and --y-column, or with --wkt-column. The columns are:',
        ...question.columns.map(({ name, sampleValue }) => `  ${name}: ${sampleValue}`),
      ].join('\n');
    case 'dateOrder':
      return `"${question.sampleValue}" in the column "${question.columnName}" can be two dates. Add --date-order day-first or --date-order month-first.`;
    case 'decimalSeparator':
      return `"${question.sampleValue}" in the column "${question.columnName}" can be two numbers. Add --decimal-separator point or --decimal-separator comma.`;
  }
}
