import type { FileEntry, IncomingState } from '../formats/project-file/entries.ts';
import { readProjectEntries, type ProjectReader } from '../formats/project-file/reader.ts';
import { assertValidRow } from '../formats/project-file/row-schemas.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { createCorruptFileError } from '../model/errors.ts';
import { toImportedName, MAX_NAME_LENGTH } from '../model/name.ts';
import { DELETION_FIELD, SHARED_TABLES, type SharedTable } from '../model/shared-row.ts';
import type { Storage } from '../storage/context.ts';
import { createCommitBuffer, type BufferedRow } from './commit-buffer.ts';
import { iterateFromFile, readFromFile } from './project-file.ts';

const COPY_SUFFIX = ' (copy)';

const ROW_COLUMNS = ['merge_key', 'table_name', 'id', 'parent_id', 'incoming'];

/** The project and its layers are always staged, since the other rows are merged against them. */
const SKIPPABLE_TABLES = SHARED_TABLES.filter(
  (table) => table !== 'projects' && table !== 'layers',
);

export interface EntryStaging {
  storage: Storage;
  mergeKey: number;
  projectId: string;
  /** For a separate copy, gives the new id of each of the file's rows. */
  getCopyId: ((id: string) => string) | null;
}

/** Returns the ids whose rows or deletions this device has with the same revisions. */
async function selectKnownIds(
  sql: SqlExecutor,
  projectId: string,
  table: SharedTable,
  entries: readonly FileEntry[],
): Promise<string[]> {
  const revisions = entries.flatMap((entry) =>
    entry.table === table && entry.revisions ? [[entry.id, ...entry.revisions]] : [],
  );
  if (revisions.length === 0) return [];
  const [row] = await sql.query<{ ids: string }>(
    `SELECT json_group_array(value ->> 0) AS ids FROM json_each(?1) AS entry
     WHERE EXISTS (
       SELECT 1 FROM ${table} WHERE ${table}.id = entry.value ->> 0 AND iif(
         entry.value ->> 1 IS NULL,
         deleted_at_ms IS NOT NULL AND field_revisions ->> '${DELETION_FIELD}' = entry.value ->> 2,
         created_revision = entry.value ->> 1 AND field_revisions = entry.value ->> 2)
     ) OR entry.value ->> 1 IS NULL AND EXISTS (
       SELECT 1 FROM tombstones
       WHERE project_id = ?2 AND tombstones.id = entry.value ->> 0 AND revision = entry.value ->> 2)`,
    [JSON.stringify(revisions), projectId],
  );
  return JSON.parse(row?.ids ?? '[]');
}

async function listUnknownEntries(
  { storage, projectId, getCopyId }: EntryStaging,
  entries: FileEntry[],
): Promise<FileEntry[]> {
  if (getCopyId !== null) return entries;
  const knownIds = new Set<string>();
  await storage.database.read(async (sql) => {
    for (const table of SKIPPABLE_TABLES) {
      for (const id of await selectKnownIds(sql, projectId, table, entries)) knownIds.add(id);
    }
  });
  // An attachment is merged with its feature, so that has to be staged too.
  for (const entry of entries) {
    if (entry.table === 'attachments' && !knownIds.has(entry.id)) {
      knownIds.delete(entry.load().row?.parentId ?? '');
    }
  }
  return entries.filter(({ id }) => !knownIds.has(id));
}

function toCopy(state: IncomingState, getCopyId: (id: string) => string): IncomingState {
  const { row } = state;
  if (row === null) return state;
  const name = toImportedName(String(row.values.name), MAX_NAME_LENGTH - COPY_SUFFIX.length);
  const values =
    row.table === 'projects' ? { ...row.values, name: name + COPY_SUFFIX } : row.values;
  return {
    ...state,
    row: { ...row, values, id: getCopyId(row.id), parentId: getCopyId(row.parentId) },
  };
}

/** A file lists every row by its id alone, so a project with one id in two tables cannot be sent. */
async function assertIdsUnique(sql: SqlExecutor, mergeKey: number): Promise<void> {
  const otherTables = SHARED_TABLES.filter((table) => table !== 'features');
  // CROSS JOIN keeps the features, which are many, out of the outer loop.
  const queries = otherTables.flatMap((table) => [
    `SELECT id FROM ${table} CROSS JOIN merge_rows USING (id)
     WHERE merge_key = ?1 AND table_name <> '${table}'`,
    `SELECT id FROM merge_rows CROSS JOIN features USING (id)
     WHERE merge_key = ?1 AND table_name = '${table}'`,
  ]);
  const [row] = await sql.query<{ id: string }>(`${queries.join(' UNION ALL ')} LIMIT 1`, [
    mergeKey,
  ]);
  if (row) throw createCorruptFileError(`id ${row.id} belongs to a row of another table`);
}

/**
 * Stores the file's rows and deletions that differ from this device's. Returns a digest of the
 * edits that another program made, or null when it made none.
 */
export async function stageEntries(
  staging: EntryStaging,
  reader: ProjectReader,
): Promise<string | null> {
  const { storage, mergeKey, getCopyId } = staging;
  const hash = storage.crypto.createSha256();
  const stagedIds = new Set<string>();
  const records = createCommitBuffer(storage, 'merge_rows', ROW_COLUMNS);
  let isEditedExternally = false;

  const toRecord = (entry: FileEntry): BufferedRow => {
    if (stagedIds.has(entry.id)) throw createCorruptFileError(`id ${entry.id} is repeated`);
    stagedIds.add(entry.id);
    const loadedState = entry.load();
    if (loadedState.row) assertValidRow(loadedState.row);
    const state = getCopyId ? toCopy(loadedState, getCopyId) : loadedState;
    if (entry.isEditedExternally) {
      isEditedExternally = true;
      hash.update(new TextEncoder().encode(entry.id + JSON.stringify(state)));
    }
    const id = getCopyId?.(entry.id) ?? entry.id;
    return [mergeKey, entry.table, id, state.row?.parentId ?? null, state];
  };

  for await (const entries of iterateFromFile(readProjectEntries(reader))) {
    const unknownEntries = await listUnknownEntries(staging, entries);
    await records.add(await readFromFile(async () => unknownEntries.map(toRecord)));
    await reader.checkpoint(entries.length);
  }
  await records.flush();
  await storage.database.read((sql) => assertIdsUnique(sql, mergeKey));
  return isEditedExternally ? hash.digest() : null;
}
