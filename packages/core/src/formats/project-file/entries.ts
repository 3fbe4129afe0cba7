import type { Crypto } from '../../io/crypto.ts';
import { AppError } from '../../model/errors.ts';
import type { RowState, RowValues, SharedRow, SharedTable } from '../../model/shared-row.ts';
import { idSchema, type Manifest } from './schema.ts';

/** Stands for the revision of another program's edits, which is known once they all are. */
export const EXTERNAL_REVISION = 'external:1';

export interface IncomingState extends RowState {
  /** Where an attachment's bytes or a track's points are in the file. */
  source?: unknown;
}

/** A row or a deletion in a project file. */
export interface FileEntry {
  table: SharedTable;
  id: string;
  /** Compared as text with the local row's, so that most rows need no decoding. Null once edited. */
  revisions: [created: string, fields: string] | [created: null, deletion: string] | null;
  isEditedExternally: boolean;
  load(): IncomingState;
}

export function toEntry(table: SharedTable, id: string, state: IncomingState): FileEntry {
  const { row, deletionRevision } = state;
  const stamps = row ? [row.createdRevision, ...Object.values(row.fieldRevisions)] : [];
  const isEditedExternally = [deletionRevision, ...stamps].includes(EXTERNAL_REVISION);
  const revisions: FileEntry['revisions'] = row
    ? [row.createdRevision, JSON.stringify(row.fieldRevisions)]
    : [null, deletionRevision ?? ''];
  const load = (): IncomingState => state;
  return { table, id, revisions: isEditedExternally ? null : revisions, isEditedExternally, load };
}

export function toRowEntry(row: SharedRow, source?: unknown): FileEntry {
  return toEntry(row.table, row.id, { row, deletionRevision: null, source });
}

export function toExternalDeletion(table: SharedTable, id: string): FileEntry {
  return toEntry(table, idSchema.assert(id), { row: null, deletionRevision: EXTERNAL_REVISION });
}

export function stampExternalEdits(row: SharedRow, keys: readonly string[]): SharedRow {
  if (keys.length === 0) return row;
  const stamps = Object.fromEntries(keys.map((key) => [key, EXTERNAL_REVISION]));
  return { ...row, fieldRevisions: { ...row.fieldRevisions, ...stamps }, updatedBy: null };
}

export function createExternalRow(
  manifest: Manifest,
  identity: Pick<SharedRow, 'table' | 'id' | 'parentId'>,
  values: RowValues,
): SharedRow {
  return {
    ...identity,
    values,
    createdRevision: EXTERNAL_REVISION,
    fieldRevisions: {},
    createdAtMs: manifest.sentAtMs,
    updatedAtMs: manifest.sentAtMs,
    createdBy: null,
    updatedBy: null,
  };
}

/** Returns a UUID for something that another program added: the same at every reading of the file. */
export function deriveId(
  crypto: Crypto,
  manifest: Manifest,
  ...names: (string | number)[]
): string {
  const hash = crypto.createSha256();
  hash.update(new TextEncoder().encode(JSON.stringify([manifest.fileId, ...names])));
  return hash.digest().replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function createInvalidEditError(
  tableName: string,
  fid: number,
  columnName: string,
): AppError {
  return new AppError(
    { code: 'invalidExternalEdit', tableName, fid, columnName },
    `column ${columnName} of ${tableName} is invalid at fid ${fid}`,
  );
}
