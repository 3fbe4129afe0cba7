import { AppError } from '../model/errors.ts';
import type { FileSystem } from './file-system.ts';

export const LOW_SPACE_BYTES = 200_000_000;

export interface FreeSpace {
  /** `low` when the write fits but would leave less than `LOW_SPACE_BYTES`. */
  level: 'enough' | 'low' | 'insufficient';
  freeBytes: number;
}

export async function checkFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<FreeSpace> {
  const freeBytes = await fileSystem.getFreeBytes();
  const remainingBytes = freeBytes - requiredBytes;
  if (remainingBytes < 0) return { level: 'insufficient', freeBytes };
  return { level: remainingBytes < LOW_SPACE_BYTES ? 'low' : 'enough', freeBytes };
}

/** Throws `insufficientSpace` unless the write fits. */
export async function requireFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const { level, freeBytes } = await checkFreeSpace(fileSystem, requiredBytes);
  if (level !== 'insufficient') return;
  throw new AppError(
    { code: 'insufficientSpace', requiredBytes, freeBytes },
    `requiredBytes is ${requiredBytes}, and ${freeBytes} are free`,
  );
}
