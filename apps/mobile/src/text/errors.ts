import { getFailure, type Failure, type ImportLimit } from '@offline-mapper/core/model/errors.ts';
import { findNameProblem, MAX_NAME_LENGTH } from '@offline-mapper/core/model/name.ts';
import { formatCount, formatFileSize } from './numbers.ts';

export interface Message {
  title: string;
  /** Says what to do next. */
  detail: string;
}

const IMPORT_LIMIT_DETAILS: Record<ImportLimit, (maxValue: number) => string> = {
  fileSizeBytes: (max) => `A file can be up to ${formatFileSize(max)}. Split it into smaller ones.`,
  expandedSizeBytes: (max) => `A zip file can hold up to ${formatFileSize(max)}. Split it.`,
  zipEntryCount: (max) => `A zip file can hold up to ${formatCount(max, 'file')}. Split it.`,
  nestingDepth: (max) => `Folders and groups can be up to ${formatCount(max, 'level')} deep.`,
  vertexCount: (max) => `A shape can have up to ${formatCount(max, 'point')}. Simplify it.`,
  recordLength: (max) => `A record can have up to ${formatCount(max, 'character')}. Simplify it.`,
  layerCount: (max) => `A file can have up to ${formatCount(max, 'layer')}. Split it.`,
  trackCount: (max) => `A file can have up to ${formatCount(max, 'track')}. Split it.`,
  fieldCount: (max) => `A layer can have up to ${formatCount(max, 'field')}. Remove some.`,
};

function describeFailure(failure: Failure): Message {
  switch (failure.code) {
    case 'cancelled':
      return { title: 'Cancelled.', detail: 'Nothing was changed.' };
    case 'storageFull':
      return { title: 'Your device is full.', detail: 'Free up some space, then try again.' };
    case 'ioError':
      return {
        title: 'Your device’s storage reported an error.',
        detail: 'Try again. If it keeps happening, restart your device.',
      };
    case 'insufficientSpace':
      return {
        title: 'There isn’t enough space.',
        detail: `This needs ${formatFileSize(failure.requiredBytes)} and your device has ${formatFileSize(failure.freeBytes)} free. Free up some space, then try again.`,
      };
    case 'corruptFile':
      return {
        title: "This file can't be opened.",
        detail: 'It may be damaged, or only partly downloaded. Get a new copy and try again.',
      };
    case 'unsupportedFileType':
      return {
        title: 'This type of file can’t be imported.',
        detail: 'Ask for a GeoPackage, GPX, KML, KMZ, zipped Shapefile, GeoJSON or CSV file.',
      };
    case 'unsupportedArchive':
      return {
        title: 'This zip file can’t be opened.',
        detail: 'It has a password or unusual compression. Zip its files again without a password.',
      };
    case 'incompleteShapefile':
      return {
        title: 'This is only one part of a Shapefile.',
        detail: 'Put the .shp, .dbf and .prj files in one zip file, and import that.',
      };
    case 'importLimitExceeded':
      return {
        title: 'This file is too big to import.',
        detail: IMPORT_LIMIT_DETAILS[failure.limit](failure.maxValue),
      };
    case 'unsupportedTileFormat':
      return {
        title: 'Only raster tile MBTILES are supported.',
        detail: 'Ask for this map with PNG, JPEG or WebP tiles.',
      };
    case 'packageTooNew':
      return {
        title: 'Update the app to open this map.',
        detail: 'It was made with a newer version of Map Packager.',
      };
    case 'wrongPassword':
      return { title: 'Wrong password.', detail: 'Check it and try again.' };
    case 'tooManyAttempts':
      return { title: 'Too many wrong passwords.', detail: 'Wait a minute, then try again.' };
    case 'mapInUse':
      return {
        title: `This map is used by ${formatCount(failure.projectCount, 'project')}.`,
        detail: 'Give them another base map, or delete them first.',
      };
    case 'notFound':
      return { title: 'This no longer exists.', detail: 'Look for it in Recently deleted.' };
    case 'invalidInput':
      return { title: 'Something isn’t filled in correctly.', detail: 'Check it and try again.' };
    case 'databaseUnreadable':
      return {
        title: 'Your projects can’t be opened.',
        detail:
          'Nothing has been erased. Restart your device and try again. Don’t uninstall the app, because that deletes them.',
      };
    case 'databaseDamaged':
      return {
        title: 'Some of your data is damaged.',
        detail: 'Look under Storage used in Settings to restore a safety copy.',
      };
    case 'databaseTooNew':
      return {
        title: 'Update the app to open your projects.',
        detail: 'They were saved by a newer version, and have been left as they are.',
      };
    case 'attachmentTooLarge':
      return {
        title: `This file is ${formatFileSize(failure.sizeBytes)}.`,
        detail: 'An attachment can be up to 500 MB. Choose a smaller file.',
      };
    case 'attachmentMissing':
      return {
        title: `The file of the attachment “${failure.name}” is missing.`,
        detail: 'Remove it from its feature, or choose a format without attachments.',
      };
    case 'shapefileTooLarge':
      return {
        title: 'This is too much for a Shapefile.',
        detail: 'Export it as a GeoPackage instead.',
      };
    case 'invalidGeometry':
      return {
        title: 'This shape can’t be saved.',
        detail: 'Correct it on the map and try again.',
      };
    case 'bufferTooDetailed':
      return {
        title: 'This buffer would be too detailed.',
        detail: `Its outline can have up to ${formatCount(failure.maxVertexCount, 'point')}. Try a longer distance, or a shorter or simpler feature.`,
      };
    case 'tooManyChoices':
      return {
        title: `This field has ${formatCount(failure.valueCount, 'different value')}.`,
        detail: 'That’s too many to choose from. Keep it as text, or correct the values first.',
      };
    case 'draftExists':
      return { title: 'You have unsaved work.', detail: 'Save or discard it first.' };
    case 'projectFileTooNew':
      return {
        title: 'This project was sent from a newer version of the app.',
        detail: 'Update the app, then open the file again.',
      };
    case 'projectFileReprojected':
      return {
        title: `The layer “${failure.tableName}” was moved to another coordinate system.`,
        detail: 'Save it in WGS 84 (EPSG:4326) again, so that its edits can be merged.',
      };
    case 'invalidExternalEdit':
      return {
        title: 'An edit from another program doesn’t fit the project.',
        detail: `In “${failure.tableName}”, correct “${failure.columnName}” in the row with fid ${failure.fid}, then open the file again.`,
      };
    case 'projectChanged':
      return { title: 'The project changed in the meantime.', detail: 'Please try again.' };
    case 'mergeNotUndoable':
      return {
        title: 'This merge can no longer be undone.',
        detail: 'The project was edited or sent after it.',
      };
    case 'trackRecording':
      return { title: 'A track is recording.', detail: 'Stop the track first, then try again.' };
  }
}

/** Returns the user's words for any error. A library's own text is never shown. */
export function describeError(error: unknown): Message {
  const failure = getFailure(error);
  if (failure) return describeFailure(failure);
  return { title: 'That didn’t work.', detail: 'Nothing was lost. Please try again.' };
}

export function isCancellation(error: unknown): boolean {
  return getFailure(error)?.code === 'cancelled';
}

/** Returns what is wrong with a typed name, or null when it is valid. */
export function describeNameProblem(name: string): string | null {
  switch (findNameProblem(name)) {
    case 'empty':
      return 'Enter a name.';
    case 'tooLong':
      return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
    case null:
      return null;
  }
}
