export type ImportLimit =
  | 'fileSizeBytes'
  | 'expandedSizeBytes'
  | 'zipEntryCount'
  | 'nestingDepth'
  | 'vertexCount'
  | 'recordLength'
  | 'layerCount'
  | 'trackCount'
  | 'fieldCount';

/** A failure that users can cause or must act on. The app maps each code to the user's words. */
export type Failure =
  | { code: 'cancelled' }
  | { code: 'storageFull' }
  | { code: 'ioError' }
  | { code: 'insufficientSpace'; requiredBytes: number; freeBytes: number }
  | { code: 'corruptFile' }
  | { code: 'unsupportedFileType' }
  | { code: 'unsupportedArchive' }
  | { code: 'incompleteShapefile' }
  | { code: 'importLimitExceeded'; limit: ImportLimit; maxValue: number }
  | { code: 'unsupportedTileFormat' }
  | { code: 'packageTooNew' }
  | { code: 'wrongPassword' }
  | { code: 'tooManyAttempts' }
  | { code: 'mapInUse'; projectCount: number }
  | { code: 'notFound' }
  | { code: 'invalidInput' }
  | { code: 'databaseUnreadable' }
  | { code: 'databaseDamaged' }
  | { code: 'databaseTooNew' }
  | { code: 'attachmentTooLarge'; sizeBytes: number }
  | { code: 'attachmentMissing'; name: string }
  | { code: 'shapefileTooLarge' }
  | { code: 'invalidGeometry' }
  | { code: 'bufferTooDetailed'; maxVertexCount: number }
  | { code: 'tooManyChoices'; valueCount: number }
  | { code: 'draftExists' }
  | { code: 'projectFileTooNew' }
  | { code: 'projectFileReprojected'; tableName: string }
  | { code: 'invalidExternalEdit'; tableName: string; fid: number; columnName: string }
  | { code: 'projectChanged' }
  | { code: 'mergeNotUndoable' }
  | { code: 'trackRecording' };

export class AppError extends Error {
  readonly failure: Failure;

  /** `message` is technical and never shown to users. */
  constructor(failure: Failure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.failure = failure;
  }
}

export function createCorruptFileError(message: string, options?: ErrorOptions): AppError {
  return new AppError({ code: 'corruptFile' }, message, options);
}

// SQLite, POSIX, Foundation and browsers each report a full disk only in their message text.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i;
const IO_ERROR_PATTERN = /I\/O error|input\/output error|SQLITE_IOERR|\bEIO\b/i;

/** Returns the failure that `error` represents, or null for an unexpected error. */
export function getFailure(error: unknown): Failure | null {
  if (error instanceof AppError) return error.failure;
  if (STORAGE_FULL_PATTERN.test(String(error))) return { code: 'storageFull' };
  return IO_ERROR_PATTERN.test(String(error)) ? { code: 'ioError' } : null;
}

/** Returns whether the device's storage caused `error`, so that the same input can succeed later. */
export function isStorageFailure(error: unknown): boolean {
  const code = getFailure(error)?.code;
  return (
    code === 'storageFull' ||
    code === 'insufficientSpace' ||
    code === 'ioError' ||
    code === 'databaseDamaged'
  );
}
