import type { SqlValue } from '../io/sqlite.ts';
import { RETENTION_MS, type DeletedItem, type DeletedItemKind } from '../model/deleted-item.ts';
import { DELETION_FIELD } from '../model/shared-row.ts';
import { deleteFiles, selectReferencedPaths } from './attachment-files.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { listEntities, type EntityStore, type EntityTable } from './entity-store.ts';
import { publishRow } from './mirror.ts';
import { PROJECT_MIRROR } from './project-rows.ts';
import { PROJECT_ID_BY_TABLE } from './shared-tables.ts';

/** The versioned tables inside a project, children first. Only a merge keeps deleted attachments. */
const CHILD_TABLES = ['attachments', 'features', 'layers', 'tracks', 'marks', 'bookmarks'] as const;

type ChildTable = (typeof CHILD_TABLES)[number];

const TABLE_BY_KIND: Record<Exclude<DeletedItemKind, 'project'>, ChildTable> = {
  feature: 'features',
  layer: 'layers',
  track: 'tracks',
};

/** Replaces the deleted rows that meet `condition` with tombstones. Their children cascade. */
async function purgeRows(
  storage: Storage,
  transaction: Transaction,
  table: ChildTable,
  condition: string,
  parameter: SqlValue,
): Promise<void> {
  const rows = `FROM ${table} WHERE deleted_at_ms IS NOT NULL AND ${condition}`;
  await transaction.query(
    `REPLACE INTO tombstones (project_id, id, table_name, revision)
     SELECT ${PROJECT_ID_BY_TABLE[table]}, id, '${table}', field_revisions ->> '${DELETION_FIELD}'
     ${rows}`,
    [parameter],
  );
  // Undoing a merge needs the rows that it deleted.
  const projects = await transaction.query<{ id: string }>(
    `UPDATE projects SET undoable_merge_key = NULL
     WHERE undoable_merge_key IS NOT NULL AND id IN (SELECT ${PROJECT_ID_BY_TABLE[table]} ${rows})
     RETURNING id`,
    [parameter],
  );
  for (const { id } of projects) await publishRow(storage, transaction, PROJECT_MIRROR, id);
  await transaction.query(`DELETE ${rows}`, [parameter]);
}

/** A project leaves no tombstones: without it, there is nothing to merge a file into. */
async function purgeProjects(
  { store }: Storage,
  transaction: Transaction,
  condition: string,
  parameters: readonly SqlValue[],
): Promise<void> {
  const rows = await transaction.query<{ id: string }>(
    `DELETE FROM projects WHERE deleted_at_ms IS NOT NULL AND ${condition} RETURNING id`,
    parameters,
  );
  const projectIds = new Set(rows.map(({ id }) => id));
  transaction.afterCommit(() => removeProjectEntities(store, projectIds));
}

/** Layers and tracks stay mirrored while their project is in "Recently deleted". */
function removeProjectEntities(store: EntityStore, projectIds: ReadonlySet<string>): void {
  store.transaction(() => {
    for (const table of store.getTableIds() as EntityTable[]) {
      for (const entity of listEntities(store, table)) {
        if ('projectId' in entity && projectIds.has(entity.projectId))
          store.delRow(table, entity.id);
      }
    }
  });
}

/** Runs `deleteRows`, then deletes the files that only those rows referred to. */
export async function purgeWithFiles(
  storage: Storage,
  deleteRows: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const unusedPaths = await storage.database.write(async (transaction) => {
    const previousPaths = await selectReferencedPaths(transaction);
    await deleteRows(transaction);
    const remainingPaths = await selectReferencedPaths(transaction);
    return [...previousPaths].filter((path) => !remainingPaths.has(path));
  });
  await deleteFiles(storage, unusedPaths);
}

/** Deletes one entry of "Recently deleted" for good. It has no effect on a restored item. */
export function purgeItem(
  storage: Storage,
  { kind, id }: Pick<DeletedItem, 'kind' | 'id'>,
): Promise<void> {
  return purgeWithFiles(storage, async (transaction) => {
    if (kind === 'project') return purgeProjects(storage, transaction, 'id = ?', [id]);
    if (kind === 'layer') {
      // A feature that was deleted on its own must stay deleted if a merge keeps its layer.
      const isInLayer = `layer_key = (
        SELECT key FROM layers WHERE layers.id = ? AND layers.deleted_at_ms IS NOT NULL)`;
      await purgeRows(storage, transaction, 'features', isInLayer, id);
    }
    await purgeRows(storage, transaction, TABLE_BY_KIND[kind], 'id = ?', id);
  });
}

/** Empties the "Recently deleted" list of one project. */
export function purgeDeletedItems(storage: Storage, projectId: string): Promise<void> {
  return purgeWithFiles(storage, async (transaction) => {
    for (const table of CHILD_TABLES) {
      await purgeRows(storage, transaction, table, `${PROJECT_ID_BY_TABLE[table]} = ?`, projectId);
    }
  });
}

export function purgeDeletedProjects(storage: Storage): Promise<void> {
  return purgeWithFiles(storage, (transaction) => purgeProjects(storage, transaction, 'TRUE', []));
}

/** Purges everything that was deleted 30 days ago or earlier. Runs at launch. */
export function purgeExpiredItems(storage: Storage): Promise<void> {
  const cutoffMs = storage.clock.now() - RETENTION_MS;
  return purgeWithFiles(storage, async (transaction) => {
    for (const table of CHILD_TABLES) {
      await purgeRows(storage, transaction, table, 'deleted_at_ms <= ?', cutoffMs);
    }
    await purgeProjects(storage, transaction, 'deleted_at_ms <= ?', [cutoffMs]);
  });
}
