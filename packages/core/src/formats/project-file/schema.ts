import { type } from 'arktype';
import type { SqlExecutor } from '../../io/sqlite.ts';
import { AppError, createCorruptFileError } from '../../model/errors.ts';
import type { RowValues, SharedRow, SharedTable } from '../../model/shared-row.ts';
import { listColumns } from '../geopackage/attachment-reader.ts';

/* The tables that make a GeoPackage a project file. docs/project-file.md specifies them. */

export const FORMAT_VERSION = 1;

export const EXTENSION_PREFIX = 'offline_mapper_';
export const MANIFEST_TABLE = `${EXTENSION_PREFIX}manifest`;
export const RECORD_TABLE = `${EXTENSION_PREFIX}rows`;
export const DELETION_TABLE = `${EXTENSION_PREFIX}deletions`;
export const DISTANCE_TABLE = `${EXTENSION_PREFIX}track_distances`;

/** They are attribute tables, so that GDAL copies them along and needs no extension to read them. */
export const EXTENSION_TABLES = `
CREATE TABLE ${MANIFEST_TABLE} (
  fid INTEGER PRIMARY KEY,
  format_version INTEGER NOT NULL,
  manifest TEXT NOT NULL
);

CREATE TABLE ${RECORD_TABLE} (
  fid INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  parent_id TEXT NOT NULL,
  table_name TEXT,
  row_id INTEGER,
  created_revision TEXT NOT NULL,
  field_revisions TEXT NOT NULL,
  created_at_ms INTEGER NOT NULL,
  updated_at_ms INTEGER NOT NULL,
  created_by TEXT,
  updated_by TEXT,
  hashes TEXT NOT NULL,
  extra_values TEXT NOT NULL
);

CREATE TABLE ${DELETION_TABLE} (
  fid INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE ON CONFLICT IGNORE,
  kind TEXT NOT NULL,
  revision TEXT NOT NULL
);

CREATE TABLE ${DISTANCE_TABLE} (
  fid INTEGER PRIMARY KEY,
  track_id TEXT NOT NULL,
  first_index INTEGER NOT NULL,
  distances_m TEXT NOT NULL,
  UNIQUE (track_id, first_index)
);

INSERT INTO gpkg_contents (table_name, data_type, identifier, description)
SELECT name, 'attributes', name, 'Offline Mapper needs this table to merge the file. Do not edit it.'
FROM sqlite_master WHERE type = 'table' AND name GLOB '${EXTENSION_PREFIX}*';
`;

/** A row of `RECORD_TABLE`. */
export interface RowRecord {
  id: string;
  kind: SharedTable;
  parent_id: string;
  table_name: string | null;
  row_id: number | null;
  created_revision: string;
  field_revisions: string;
  created_at_ms: number;
  updated_at_ms: number;
  created_by: string | null;
  updated_by: string | null;
  hashes: string;
  extra_values: string;
}

export const idSchema = type(/^[\dA-Za-z-]{1,64}$/);

/** SQLite refuses a larger number in an integer column. */
export const integerSchema = type('number.integer & number.safe');

/** Looking up a key such as `constructor` in an object that lacks it gives a function. */
export function hasPlainKeys(record: object): boolean {
  return Object.keys(record).every((key) => !(key in Object.prototype));
}

const vectorSchema = type({ '[string]': integerSchema.atLeast(0) }).narrow(hasPlainKeys);

const visibleTableSchema = type({
  name: 'string',
  kind: "'features' | 'marks' | 'tracks'",
  parentId: idSchema,
  geometryType: "'point' | 'line' | 'polygon'",
  /** The columns that are hashed, each with the key of the value that it shows. */
  columns: type({ name: 'string', key: 'string' }).array(),
  /** Without one, a row is identified by its fid. */
  uuidColumn: 'string | null',
  derivedColumns: 'string[]',
});

const manifestSchema = type({
  fileId: idSchema,
  projectId: idSchema,
  isTemplate: 'boolean',
  sentAtMs: 'number.epoch',
  sentBy: 'string | null',
  baseMap: type({ name: 'string', sizeBytes: integerSchema }).or('null'),
  versions: { data: vectorSchema, forms: vectorSchema },
  /** How the sender's device showed the project. */
  view: { activeLayerId: 'string | null', hiddenIds: 'string[]', landmarkIds: 'string[]' },
  tables: visibleTableSchema.array(),
  trackPoints: type({ tableName: 'string', hashes: 'string[]' }).or('null'),
});

/** A feature table of the GeoPackage, which other programs show and edit. */
export type VisibleTable = typeof visibleTableSchema.infer;

export type Manifest = typeof manifestSchema.infer;

/** Returns null for a GeoPackage that is not a project file. */
export async function readManifest(sql: SqlExecutor): Promise<Manifest | null> {
  if ((await listColumns(sql, MANIFEST_TABLE)).length === 0) return null;
  const [row] = await sql.query<{ format_version: number; manifest: string }>(
    `SELECT * FROM ${MANIFEST_TABLE}`,
  );
  if (row === undefined) throw createCorruptFileError(`${MANIFEST_TABLE} is empty`);
  if (row.format_version > FORMAT_VERSION) {
    throw new AppError(
      { code: 'projectFileTooNew' },
      `format_version must be at most ${FORMAT_VERSION}, received ${row.format_version}`,
    );
  }
  return manifestSchema.assert(JSON.parse(row.manifest));
}

export function toSharedRow(record: RowRecord, values: RowValues): SharedRow {
  return {
    table: record.kind,
    id: record.id,
    parentId: record.parent_id,
    values,
    createdRevision: record.created_revision,
    fieldRevisions: JSON.parse(record.field_revisions),
    createdAtMs: record.created_at_ms,
    updatedAtMs: record.updated_at_ms,
    createdBy: record.created_by,
    updatedBy: record.updated_by,
  };
}
