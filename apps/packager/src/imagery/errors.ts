import { basename } from 'node:path';

export type ImageryErrorCode =
  | 'unreadableFile'
  | 'unsupportedFormat'
  | 'missingGeoreference'
  | 'missingCrs'
  | 'unsupportedCrs'
  | 'outOfBounds'
  | 'invalidOptions'
  | 'emptyImagery';

/** A failure that users can cause. `message` is written for them and says what to do. */
export class ImageryError extends Error {
  readonly code: ImageryErrorCode;

  constructor(code: ImageryErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ImageryError';
    this.code = code;
  }
}

/** `problem` continues a sentence that starts with the file's name. */
export function createFileError(
  code: ImageryErrorCode,
  path: string,
  problem: string,
  options?: ErrorOptions,
): ImageryError {
  return new ImageryError(code, `${basename(path)} ${problem}`, options);
}

/** Runs `read`, and reports the error of a decoder or the file system as one that names `path`. */
export async function guardRead<T>(path: string, read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof ImageryError) throw error;
    const [reason] = (error instanceof Error ? error.message : String(error)).split('\n');
    const problem = `can't be read. It may be missing, damaged or incomplete (${reason}).`;
    throw createFileError('unreadableFile', path, problem, { cause: error });
  }
}
