import type { Platform } from '../io/platform.ts';
import { resolveDocumentPath } from '../storage/context.ts';

/** Relative to the document directory. Each file in it is named `<map id>.<extension>`. */
export const MAP_DIRECTORY = 'maps';

/** The maps whose files exist but whose rows are not yet in the catalog. */
export const importingMapIds = new Set<string>();

/** Deletes a map's file and any sidecar file that SQLite left beside it. */
export async function deleteMapFiles(platform: Platform, filePath: string): Promise<void> {
  for (const suffix of ['', '-journal', '-wal', '-shm']) {
    await platform.fileSystem.delete(resolveDocumentPath(platform, filePath + suffix));
  }
}
