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
  | { code: 'databaseTooNew' }
  | { code: 'attachmentTooLarge'; sizeBytes: number }
  | { code: 'attachmentMissing'; name: string }
  | { code: 'shapefileTooLarge' }
  | { code: 'invalidGeometry' }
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

// SQLite, POSIX, Foundation and browsers each report a full disk only in their message text.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i;

/** Returns the failure that `error` represents, or null for an unexpected error. */
export function getFailure(error: unknown): Failure | null {
  if (error instanceof AppError) return error.failure;
  return STORAGE_FULL_PATTERN.test(String(error)) ? { code: 'storageFull' } : null;
}
