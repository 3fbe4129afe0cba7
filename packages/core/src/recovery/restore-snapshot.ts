import { copyFile } from '../io/copy-file.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import type { Platform } from '../io/platform.ts';
import { detachMissingFiles } from '../storage/attachment-files.ts';
import { resolveDocumentPath, type Storage } from '../storage/context.ts';
import { sumSizeBytes, withConnection } from '../storage/database-file.ts';
import { buildReplacementPath, REPLACEMENT_DIRECTORY } from '../storage/database-replacement.ts';
import { clearDiagnostics } from '../storage/diagnostics.ts';
import { deletePendingCapture } from '../storage/pending-capture.ts';
import { updateSettings } from '../storage/settings.ts';
import type { Snapshot } from '../storage/snapshots.ts';
import { loadStorage } from '../storage/storage.ts';
import { reconcileMaps } from './reconcile-maps.ts';

/** Files have come and gone since the snapshot, which holds only rows. */
async function reconcileWithDevice(storage: Storage): Promise<void> {
  await detachMissingFiles(storage);
  await reconcileMaps(storage);
  await storage.database.write(async (transaction) => {
    await deletePendingCapture(transaction);
    // Undoing could bring back rows whose files are gone, and the merge may have been sent since.
    await transaction.execute('UPDATE projects SET undoable_merge_key = NULL');
  });
  // The user may have opted out after the snapshot.
  await updateSettings(storage, { diagnosticsEnabled: false });
  await clearDiagnostics(storage);
}

async function copySnapshot(platform: Platform, snapshot: Snapshot, path: string): Promise<void> {
  await requireFreeSpace(platform.fileSystem, await sumSizeBytes(platform, [snapshot.path]));
  await copyFile(platform.fileSystem, resolveDocumentPath(platform, snapshot.path), path);
}

/**
 * Prepares a database from `snapshot`, or one without projects for null. It replaces the current
 * one, which is kept in quarantine, when the storage is next opened; the caller closes an open one.
 * A failure leaves the current database and its files as they are.
 */
export async function prepareRestore(platform: Platform, snapshot: Snapshot | null): Promise<void> {
  const { fileSystem } = platform;
  const directory = resolveDocumentPath(platform, REPLACEMENT_DIRECTORY);
  const replacementPath = buildReplacementPath(platform);
  const partialPath = `${replacementPath}.partial`;
  const absolutePartialPath = resolveDocumentPath(platform, partialPath);
  await fileSystem.delete(directory);
  try {
    await fileSystem.createDirectory(directory);
    if (snapshot !== null) await copySnapshot(platform, snapshot, absolutePartialPath);
    await withConnection(platform, partialPath, async (connection) =>
      reconcileWithDevice(await loadStorage(platform, connection)),
    );
    await fileSystem.move(absolutePartialPath, resolveDocumentPath(platform, replacementPath));
  } catch (error) {
    // What stays is deleted by the next attempt.
    await fileSystem.delete(directory).catch(() => undefined);
    throw error;
  }
}
