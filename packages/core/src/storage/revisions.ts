import { DELETION_FIELD } from '../model/shared-row.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import type { EntityStore } from './entity-store.ts';
import { publishRow } from './mirror.ts';
import { PROJECT_MIRROR } from './project-rows.ts';
import { getAuthor } from './settings.ts';
import { insertRow, queryOne, toAssignments, type Columns } from './sql.ts';

/** One change to a project. Every row and field that it touches is stamped with `revision`. */
export interface Edit {
  storage: Storage;
  transaction: Transaction;
  projectId: string;
  /** `replicaId:counter`. */
  revision: string;
  timeMs: number;
  author: string | null;
}

const REPLICA_KEY_PREFIX = 'replica:';

/** Returns the key in `field_revisions` of a replica's latest revision of the row. */
export function getReplicaKey(replicaId: string): string {
  return REPLICA_KEY_PREFIX + replicaId;
}

export function isReplicaKey(key: string): boolean {
  return key.startsWith(REPLICA_KEY_PREFIX);
}

/**
 * Returns the patch for `field_revisions` that stamps `keys`. Its replica key outlasts the next edit
 * of those values, so that a merge knows which edits the row has had.
 */
export function createStamps(keys: readonly string[], revision: string): Record<string, string> {
  const [replicaId = ''] = revision.split(':');
  return Object.fromEntries([...keys, getReplicaKey(replicaId)].map((key) => [key, revision]));
}

/** Replica ids by project id, where they differ from the process's. */
const renewedReplicaIds = new WeakMap<EntityStore, Map<string, string>>();

/** A project that is recreated from a file may lack revisions that this process has given out. */
export function renewReplicaId({ store, crypto }: Storage, projectId: string): void {
  const replicaIds = renewedReplicaIds.get(store) ?? new Map<string, string>();
  renewedReplicaIds.set(store, replicaIds.set(projectId, crypto.createUuid()));
}

/** Takes the project's next revision and marks the project as changed. */
export async function beginEdit(
  storage: Storage,
  transaction: Transaction,
  projectId: string,
): Promise<Edit> {
  const replicaId = renewedReplicaIds.get(storage.store)?.get(projectId) ?? storage.replicaId;
  const { counter } = await queryOne<{ counter: number }>(
    transaction,
    `INSERT INTO project_versions (project_id, replica_id, counter) VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET counter = counter + 1 RETURNING counter`,
    [projectId, replicaId],
  );
  const timeMs = storage.clock.now();
  await transaction.query(
    `UPDATE projects
     SET updated_at_ms = ?, unsent_change_count = unsent_change_count + 1, undoable_merge_key = NULL
     WHERE id = ?`,
    [timeMs, projectId],
  );
  await publishRow(storage, transaction, PROJECT_MIRROR, projectId);
  const revision = `${replicaId}:${counter}`;
  return { storage, transaction, projectId, revision, timeMs, author: getAuthor(storage) };
}

export async function insertVersionedRow(
  { transaction, revision, timeMs, author }: Edit,
  table: string,
  columns: Columns,
): Promise<void> {
  await insertRow(transaction, table, {
    created_revision: revision,
    created_at_ms: timeMs,
    updated_at_ms: timeMs,
    created_by: author,
    updated_by: author,
    ...columns,
  });
}

export interface VersionedUpdate {
  table: string;
  id: string;
  columns: Columns;
  /** The mergeable fields whose values differ from the stored ones. */
  changedFields: readonly string[];
}

export async function updateVersionedRow(
  { transaction, revision, timeMs, author }: Edit,
  { table, id, columns, changedFields }: VersionedUpdate,
): Promise<void> {
  const allColumns = { ...columns, updated_at_ms: timeMs, updated_by: author };
  await queryOne(
    transaction,
    `UPDATE ${table}
     SET ${toAssignments(allColumns).join(', ')}, field_revisions = json_patch(field_revisions, ?)
     WHERE id = ? RETURNING id`,
    [...Object.values(allColumns), JSON.stringify(createStamps(changedFields, revision)), id],
  );
}

/** Moves a row into or out of "Recently deleted". Its children follow without being touched. */
export async function setRowDeleted(
  edit: Edit,
  table: string,
  id: string,
  isDeleted: boolean,
): Promise<void> {
  await updateVersionedRow(edit, {
    table,
    id,
    columns: { deleted_at_ms: isDeleted ? edit.timeMs : null },
    changedFields: [DELETION_FIELD],
  });
}
