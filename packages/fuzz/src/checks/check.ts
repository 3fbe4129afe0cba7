import { AppError } from '@offline-mapper/core/model/errors.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import type { Random } from '../random.ts';

export type Outcome = 'accepted' | 'refused';

/** Gives the input at `path` to the app, and throws when the app mishandles it. */
export type Check = (path: string, storage: Storage, random: Random) => Promise<Outcome>;

/** Returns null for a typed error, and rethrows any other. */
export function catchRefusal(error: unknown): null {
  if (error instanceof AppError) return null;
  throw error;
}
