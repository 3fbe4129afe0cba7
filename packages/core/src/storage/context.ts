import type { Platform } from '../io/platform.ts';
import type { Database } from './database.ts';
import type { EntityStore } from './entity-store.ts';

/** The open database with its host. The first argument of every repository function. */
export interface Storage extends Platform {
  database: Database;
  store: EntityStore;
  /** New in each process, because a restored database would otherwise reuse revision counters. */
  replicaId: string;
}

/** Resolves a path that a row stores. */
export function resolveDocumentPath({ fileSystem }: Platform, relativePath: string): string {
  return `${fileSystem.documentDirectory}/${relativePath}`;
}
