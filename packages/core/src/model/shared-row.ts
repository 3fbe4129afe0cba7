/** The tables whose rows travel between devices, parents first. */
export const SHARED_TABLES = [
  'projects',
  'layers',
  'features',
  'attachments',
  'tracks',
  'marks',
  'bookmarks',
] as const;

export type SharedTable = (typeof SHARED_TABLES)[number];

/** The key in `fieldRevisions` that records a deletion or a restoration. */
export const DELETION_FIELD = 'isDeleted';

/** JSON values by the key under which each is merged. An empty value has no entry. */
export type RowValues = Record<string, unknown>;

/** A row of any shared table, without what is derived or local to one device. */
export interface SharedRow {
  table: SharedTable;
  id: string;
  /** A feature's layer, an attachment's feature, and otherwise the project. */
  parentId: string;
  values: RowValues;
  createdRevision: string;
  /** For the keys that changed after creation, and under `replica:ID` the row's version vector. */
  fieldRevisions: Record<string, string>;
  createdAtMs: number;
  updatedAtMs: number;
  createdBy: string | null;
  updatedBy: string | null;
}

/** All that travels of a deleted row. */
export interface Deletion {
  table: SharedTable;
  id: string;
  revision: string;
}

/** What one copy of a project has of a row. Each property is null where it has nothing. */
export interface RowState {
  row: SharedRow | null;
  deletionRevision: string | null;
}

/** The highest counter seen from each replica. */
export type VersionVector = Record<string, number>;

/** What a copy of a project has seen. */
export interface ProjectVersions {
  data: VersionVector;
  /** What templates have added to `data`. It holds for the project's own row and its layers only. */
  forms: VersionVector;
}

export function getFieldRevision(row: SharedRow, key: string): string {
  return row.fieldRevisions[key] ?? row.createdRevision;
}
