import pLimit from 'p-limit';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { TaskOptions } from '../io/task.ts';
import type { DeletedItem, DeletedItemKind } from '../model/deleted-item.ts';
import type { SharedTable } from '../model/shared-row.ts';
import { deleteFiles, selectReferencedPaths } from './attachment-files.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { hideContainers, planPurge, type PurgeScope } from './purge-batches.ts';
import { getExpiryCutoffMs } from './recently-deleted.ts';
import { PROJECT_ID_BY_TABLE } from './shared-tables.ts';
import type { SqlFragment } from './sql.ts';

/** A purge cannot be cancelled, because its first commit already removes an item for good. */
export type PurgeOptions = Pick<TaskOptions, 'onProgress'>;

const CHILD_TABLES = ['attachments', 'features', 'layers', 'tracks', 'marks', 'bookmarks'] as const;

const TABLE_BY_KIND: Record<DeletedItemKind, SharedTable> = {
  feature: 'features',
  layer: 'layers',
  track: 'tracks',
  project: 'projects',
};

/** A purge ends by deleting every hidden row, which would be all of another purge's in one commit. */
const enqueue = pLimit(1);

async function selectUnusedPaths(sql: SqlExecutor, paths: ReadonlySet<string>): Promise<string[]> {
  const referencedPaths = await selectReferencedPaths(sql);
  return [...paths].filter((path) => !referencedPaths.has(path));
}

/** Runs `deleteRows` in one transaction, then deletes the files that only those rows referred to. */
export async function purgeWithFiles(
  storage: Storage,
  deleteRows: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const unusedPaths = await storage.database.write(async (transaction) => {
    const previousPaths = await selectReferencedPaths(transaction);
    await deleteRows(transaction);
    return selectUnusedPaths(transaction, previousPaths);
  });
  await deleteFiles(storage, unusedPaths);
}

/** Files go after their rows, so a crash leaves only orphans, which the next launch deletes. */
async function runPurge(
  storage: Storage,
  scope: PurgeScope,
  { onProgress }: PurgeOptions,
): Promise<void> {
  await hideContainers(storage, scope);
  const batches = await planPurge(storage, scope);
  if (batches.length === 0) return;
  const previousPaths = await storage.database.read(selectReferencedPaths);
  try {
    for (const [index, batch] of batches.entries()) {
      await storage.database.write(batch);
      onProgress?.((index + 1) / batches.length);
    }
  } finally {
    // After a failure too: on a full disk, this makes room for the next attempt.
    const unusedPaths = await storage.database.read((sql) => selectUnusedPaths(sql, previousPaths));
    await deleteFiles(storage, unusedPaths);
  }
}

function purgeScope(
  storage: Storage,
  scope: PurgeScope,
  options: PurgeOptions = {},
): Promise<void> {
  return enqueue(runPurge, storage, scope, options);
}

function createChildScope(getCondition: (table: SharedTable) => SqlFragment): PurgeScope {
  return Object.fromEntries(CHILD_TABLES.map((table) => [table, getCondition(table)]));
}

/** Deletes one entry of "Recently deleted" for good. It has no effect on a restored item. */
export function purgeItem(
  storage: Storage,
  { kind, id }: Pick<DeletedItem, 'kind' | 'id'>,
  options?: PurgeOptions,
): Promise<void> {
  const scope = { [TABLE_BY_KIND[kind]]: { text: 'id = ?', parameters: [id] } };
  return purgeScope(storage, scope, options);
}

/** Empties the "Recently deleted" list of one project. */
export function purgeDeletedItems(
  storage: Storage,
  projectId: string,
  options?: PurgeOptions,
): Promise<void> {
  const scope = createChildScope((table) => ({
    text: `${PROJECT_ID_BY_TABLE[table]} = ?`,
    parameters: [projectId],
  }));
  return purgeScope(storage, scope, options);
}

export function purgeDeletedProjects(storage: Storage, options?: PurgeOptions): Promise<void> {
  return purgeScope(storage, { projects: { text: 'TRUE', parameters: [] } }, options);
}

/** Purges everything that was deleted 30 days ago or earlier. The app can be used meanwhile. */
export function purgeExpiredItems(storage: Storage): Promise<void> {
  const isExpired = { text: 'deleted_at_ms <= ?', parameters: [getExpiryCutoffMs(storage)] };
  // An interrupted bulk edit may be about to restore them.
  const features = {
    ...isExpired,
    text: `${isExpired.text} AND layer_key NOT IN (
      SELECT layers.key FROM bulk_edits JOIN layers ON layers.id = layer_id)`,
  };
  return purgeScope(storage, {
    ...createChildScope(() => isExpired),
    projects: isExpired,
    features,
  });
}

/** Waits for the running purge, and deletes what a failed one left hidden. */
export function finishInterruptedPurge(storage: Storage): Promise<void> {
  return purgeScope(storage, {});
}
