import { EXTERNAL_REVISION, type IncomingState } from '../formats/project-file/entries.ts';
import type { Manifest } from '../formats/project-file/schema.ts';
import { selectPages, type PageQuery } from '../formats/select-pages.ts';
import type { SqlExecutor, SqlValue } from '../io/sqlite.ts';
import { listChangedKeys } from '../model/row-values.ts';
import {
  DELETION_FIELD,
  type ProjectVersions,
  type RowState,
  type SharedRow,
  type SharedTable,
} from '../model/shared-row.ts';
import type { Storage } from '../storage/context.ts';
import { selectLocalStates, type LocalState } from '../storage/shared-rows.ts';
import { queryOne } from '../storage/sql.ts';
import type { Sides } from './merge-row.ts';
import { hasSeen } from './revisions.ts';

/** What staging found out, as the table `merges` stores it. */
export interface MergeState {
  versions: Sides<ProjectVersions>;
  /** The merge is a replica of its own, with this one revision. */
  revision: string;
  /** All edits by another program are one more replica's. Null when there are none. */
  externalRevision: string | null;
  manifest: Pick<Manifest, 'fileId' | 'baseMap' | 'view'>;
}

export interface StagedMerge extends MergeState {
  storage: Storage;
  mergeKey: number;
  projectId: string;
}

export interface StagedRow {
  table: SharedTable;
  id: string;
  local: LocalState;
  incoming: IncomingState;
}

const ABSENT: LocalState = { row: null, deletionRevision: null, columns: null };

/** Without a row from the file, as for a deletion, what can be large is the local geometry. */
const STAGED_SIZE_BYTES = `iif(parent_id IS NOT NULL, octet_length(incoming),
  (SELECT octet_length(geometry) FROM features WHERE features.id = merge_rows.id))`;

/** Pages through the app's database, which is free for other work between two pages. */
export function selectStoredPages<Row>(storage: Storage, query: PageQuery): AsyncGenerator<Row[]> {
  const runQuery = <Result>(
    statement: string,
    parameters?: readonly SqlValue[],
  ): Promise<Result[]> => storage.database.read((sql) => sql.query<Result>(statement, parameters));
  return selectPages<Row>({ query: runQuery }, query);
}

export async function loadStagedMerge(storage: Storage, mergeKey: number): Promise<StagedMerge> {
  const row = await storage.database.read((sql) =>
    queryOne<{ project_id: string; state: string }>(sql, 'SELECT * FROM merges WHERE key = ?', [
      mergeKey,
    ]),
  );
  return { ...JSON.parse(row.state), storage, mergeKey, projectId: row.project_id };
}

function bindExternalRevision(state: IncomingState, externalRevision: string): IncomingState {
  const bind = (revision: string): string =>
    revision === EXTERNAL_REVISION ? externalRevision : revision;
  const { row, deletionRevision } = state;
  const stamps = Object.entries(row?.fieldRevisions ?? {}).map(([key, value]) => [
    key,
    bind(value),
  ]);
  return {
    ...state,
    deletionRevision: deletionRevision && bind(deletionRevision),
    row: row && {
      ...row,
      createdRevision: bind(row.createdRevision),
      fieldRevisions: Object.fromEntries(stamps),
    },
  };
}

/** Returns the start of the revisions that edits of this file take, whichever they are. */
export function getExternalPrefix({ manifest }: Pick<MergeState, 'manifest'>): string {
  return `${manifest.fileId}-`;
}

/**
 * If an earlier edited state of this file was merged, a value or a row that has gone back to what
 * was sent looks unedited. Stamping it makes it a conflict.
 */
function stampRevertedEdits(merge: StagedMerge, local: RowState, incoming: SharedRow): void {
  const { externalRevision, versions } = merge;
  if (externalRevision === null || hasSeen(versions.local.data, externalRevision)) return;
  const isFromFile = (revision?: string | null): boolean =>
    revision?.includes(getExternalPrefix(merge)) === true;
  if (isFromFile(local.deletionRevision))
    incoming.fieldRevisions[DELETION_FIELD] = externalRevision;
  if (local.row === null) return;
  for (const key of listChangedKeys(local.row.values, incoming.values)) {
    if (isFromFile(local.row.fieldRevisions[key])) incoming.fieldRevisions[key] = externalRevision;
  }
}

async function toStagedRows(
  merge: StagedMerge,
  sql: SqlExecutor,
  table: SharedTable,
  records: { id: string; incoming: string | null }[],
): Promise<StagedRow[]> {
  const ids = records.map(({ id }) => id);
  const localStates = await selectLocalStates(sql, merge.projectId, table, ids);
  return records.map((record) => {
    const local = localStates.get(record.id) ?? ABSENT;
    let incoming: IncomingState = record.incoming === null ? ABSENT : JSON.parse(record.incoming);
    if (merge.externalRevision) incoming = bindExternalRevision(incoming, merge.externalRevision);
    if (incoming.row) stampRevertedEdits(merge, local, incoming.row);
    // An attachment that another program added has a SHA-256 only once it is stored.
    if (table === 'attachments' && local.row && incoming.row) {
      incoming.row.values.sha256 ??= local.row.values.sha256;
    }
    return { table, id: record.id, local, incoming };
  });
}

/** Yields the staged rows of `table`, each with what this device has of it. */
export async function* readStagedRows(
  merge: StagedMerge,
  table: SharedTable,
  parentId: string | null = null,
): AsyncGenerator<StagedRow[]> {
  const pages = selectStoredPages<{ id: string; incoming: string | null }>(merge.storage, {
    columns: 'id, incoming',
    from: 'merge_rows',
    condition: 'merge_key = ?2 AND table_name = ?3 AND (?4 IS NULL OR parent_id = ?4)',
    parameters: [merge.mergeKey, table, parentId],
    key: 'key',
    sizeBytes: STAGED_SIZE_BYTES,
  });
  for await (const records of pages) {
    yield await merge.storage.database.read((sql) => toStagedRows(merge, sql, table, records));
  }
}

/** Returns the features with `ids`, each with what the file has of it if that is staged. */
export function selectStagedFeatures(
  merge: StagedMerge,
  ids: readonly string[],
): Promise<StagedRow[]> {
  return merge.storage.database.read(async (sql) => {
    const records = await sql.query<{ id: string; incoming: string | null }>(
      `SELECT value AS id, incoming FROM json_each(?)
       LEFT JOIN merge_rows ON merge_key = ? AND merge_rows.id = value`,
      [JSON.stringify(ids), merge.mergeKey],
    );
    return toStagedRows(merge, sql, 'features', records);
  });
}

export async function listStagedRows(merge: StagedMerge, table: SharedTable): Promise<StagedRow[]> {
  const rows: StagedRow[] = [];
  for await (const page of readStagedRows(merge, table)) rows.push(...page);
  return rows;
}

export async function countStagedRows({ storage, mergeKey }: StagedMerge): Promise<number> {
  const statement = 'SELECT count(*) AS count FROM merge_rows WHERE merge_key = ?';
  const { count } = await storage.database.read((sql) =>
    queryOne<{ count: number }>(sql, statement, [mergeKey]),
  );
  return count;
}
