import type { GeometryType } from '../../geo/types.ts';
import type { SqlExecutor, SqlValue } from '../../io/sqlite.ts';
import { AppError } from '../../model/errors.ts';
import type { Field } from '../../model/field.ts';
import { getAttributeKey, type TrackPointsValue } from '../../model/row-values.ts';
import type { Deletion, RowValues, SharedRow } from '../../model/shared-row.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { listDerivedColumns } from '../columns.ts';
import { listColumns } from '../geopackage/attachment-reader.ts';
import { ATTACHMENT_TABLE } from '../geopackage/schema.ts';
import { insertRows } from '../insert-rows.ts';
import { createCellDecoders, readVisibleRows, TRACK_LINE_KEY } from './cells.ts';
import { listExtraValues } from './extra-values.ts';
import { hashCells } from './hash.ts';
import {
  DELETION_TABLE,
  DISTANCE_TABLE,
  EXTENSION_TABLES,
  FORMAT_VERSION,
  MANIFEST_TABLE,
  RECORD_TABLE,
  type Manifest,
  type VisibleTable,
} from './schema.ts';
import { scanTrackPoints } from './track-points.ts';

/** What one feature table of the GeoPackage shows. */
export interface TableSource {
  kind: VisibleTable['kind'];
  parentId: string;
  geometryType: GeometryType;
  fields: readonly Field[];
  /** In fid order. Null for features, which have a uuid column. */
  ids: readonly string[] | null;
}

export interface ProjectSource {
  manifest: Omit<Manifest, 'tables' | 'trackPoints'>;
  /** The rows that no feature table shows. */
  hiddenRows: readonly SharedRow[];
  /** In the order of the GeoPackage's feature tables, which `track_points` follows. */
  tables: readonly TableSource[];
  readRows(kind: VisibleTable['kind'], ids: readonly string[]): Promise<Map<string, SharedRow>>;
  /** In the order of `featureIds`, then as the GeoPackage has them. */
  readAttachments(featureIds: readonly string[]): Promise<SharedRow[]>;
  readDeletions(): AsyncIterable<Deletion[]>;
  readTrackDistances(trackId: string): AsyncIterable<number[]>;
}

interface Writer {
  sql: SqlExecutor;
  source: ProjectSource;
  checkpoint: Checkpoint;
  attachmentCount: number;
}

type Location = [tableName: string | null, rowId: number | null];

/** Inserts into one of the extra tables, whose first column is a key that SQLite assigns. */
function appendRows(sql: SqlExecutor, table: string, rows: readonly SqlValue[][]): Promise<void> {
  return insertRows(
    sql,
    table,
    rows.map((row) => [null, ...row]),
  );
}

function toRecord(
  row: SharedRow,
  location: Location,
  hashes: string,
  extra: RowValues,
): SqlValue[] {
  return [
    row.id,
    row.table,
    row.parentId,
    ...location,
    row.createdRevision,
    JSON.stringify(row.fieldRevisions),
    row.createdAtMs,
    row.updatedAtMs,
    row.createdBy,
    row.updatedBy,
    hashes,
    JSON.stringify(extra),
  ];
}

/** Returns the key of each column between `fid` and `geom`, up to the last that is not derived. */
function listColumnKeys(
  { kind, fields, geometryType }: TableSource,
  columnCount: number,
): (string | null)[] {
  if (kind === 'tracks') return ['name'];
  if (kind === 'marks') return ['text', null, 'color', 'widthPx'];
  // The names of people follow the fields, if the layer has any.
  const statusIndex =
    columnCount - listDerivedColumns({ fields: [], geometryType, hasMetadata: true }).length;
  const fieldKeys = Array.from({ length: statusIndex }, (_, index) =>
    fields[index] ? getAttributeKey(fields[index].id) : null,
  );
  return [...fieldKeys, null, 'accuracyM', 'headingDeg'];
}

async function describeTable(
  sql: SqlExecutor,
  name: string,
  source: TableSource,
): Promise<VisibleTable> {
  const { kind, parentId, geometryType } = source;
  const names = (await listColumns(sql, name)).map((column) => column.name).slice(1, -1);
  const uuidColumn = source.ids === null ? (names.pop() ?? null) : null;
  const keys = listColumnKeys(source, names.length);
  const columns = names.flatMap((name, index) => (keys[index] ? [{ name, key: keys[index] }] : []));
  columns.push({ name: 'geom', key: kind === 'tracks' ? TRACK_LINE_KEY : 'geometry' });
  const derivedColumns = names.filter((_, index) => !keys[index]);
  return { name, kind, parentId, geometryType, columns, uuidColumn, derivedColumns };
}

async function writeAttachmentRecords(writer: Writer, featureIds: string[]): Promise<void> {
  const attachments = await writer.source.readAttachments(featureIds);
  const records = attachments.map((row) =>
    toRecord(row, [ATTACHMENT_TABLE, ++writer.attachmentCount], '', row.values),
  );
  await appendRows(writer.sql, RECORD_TABLE, records);
}

/** Reads the table back, so that the hashes are of what the file really holds. */
async function writeTableRecords(
  writer: Writer,
  table: VisibleTable,
  { ids: orderedIds, fields }: TableSource,
  adjustRow: (row: SharedRow, fid: number) => SharedRow = (row) => row,
): Promise<void> {
  const { sql, source, checkpoint } = writer;
  const codec = { table, decoders: createCellDecoders(table, fields) };
  const columnNames = table.columns.map(({ name }) => name);
  const query = { tableName: table.name, columnNames, uuidColumn: table.uuidColumn };
  for await (const visibleRows of readVisibleRows(sql, query)) {
    const ids = visibleRows.map(({ fid, uuid }) => String(orderedIds?.[fid - 1] ?? uuid));
    const rows = await source.readRows(table.kind, ids);
    const records = visibleRows.map(({ fid, cells }, index) => {
      const storedRow = rows.get(ids[index] ?? '');
      if (!storedRow) throw new AppError({ code: 'projectChanged' }, `row ${ids[index]} is gone`);
      const row = adjustRow(storedRow, fid);
      return toRecord(row, [table.name, fid], hashCells(cells), listExtraValues(codec, row, cells));
    });
    await appendRows(sql, RECORD_TABLE, records);
    if (table.kind === 'features') await writeAttachmentRecords(writer, ids);
    await checkpoint(visibleRows.length);
  }
}

async function writeTrackDistances({ sql, source }: Writer, trackId: string): Promise<void> {
  let firstIndex = 0;
  for await (const distancesM of source.readTrackDistances(trackId)) {
    await appendRows(sql, DISTANCE_TABLE, [[trackId, firstIndex, JSON.stringify(distancesM)]]);
    firstIndex += distancesM.length;
  }
}

async function writeTrackRecords(
  writer: Writer,
  table: VisibleTable,
  source: TableSource,
  tableName: string,
): Promise<Manifest['trackPoints']> {
  const ranges = await scanTrackPoints(writer.sql, tableName, writer.checkpoint);
  // A track that is being recorded has grown since its points were written.
  await writeTableRecords(writer, table, source, (row, fid) => {
    const pointCount = ranges.get(fid)?.pointCount;
    const points = { ...(row.values.points as TrackPointsValue), pointCount };
    return { ...row, values: { ...row.values, points } };
  });
  for (const id of source.ids ?? []) await writeTrackDistances(writer, id);
  return { tableName, hashes: [...ranges.values()].map(({ hash }) => hash) };
}

/** Adds the tables of a project file to the GeoPackage that `writeDataset` wrote for `source`. */
export async function writeProjectTables(
  sql: SqlExecutor,
  source: ProjectSource,
  checkpoint: Checkpoint,
): Promise<void> {
  // The file is discarded on failure, so it needs no journal.
  await sql.execute(`PRAGMA journal_mode = OFF; BEGIN; ${EXTENSION_TABLES}`);
  const writer = { sql, source, checkpoint, attachmentCount: 0 };
  const hiddenRecords = source.hiddenRows.map((row) => toRecord(row, [null, null], '', row.values));
  await appendRows(sql, RECORD_TABLE, hiddenRecords);

  const contents = await sql.query<{ name: string }>(
    `SELECT table_name AS name FROM gpkg_contents WHERE data_type = 'features' ORDER BY rowid`,
  );
  const manifest: Manifest = { ...source.manifest, tables: [], trackPoints: null };
  for (const [index, tableSource] of source.tables.entries()) {
    const table = await describeTable(sql, contents[index]?.name ?? '', tableSource);
    manifest.tables.push(table);
    if (table.kind === 'tracks') {
      const pointTableName = contents[index + 1]?.name ?? '';
      manifest.trackPoints = await writeTrackRecords(writer, table, tableSource, pointTableName);
    } else {
      await writeTableRecords(writer, table, tableSource);
    }
  }
  for await (const deletions of source.readDeletions()) {
    const rows = deletions.map(({ id, table, revision }) => [id, table, revision]);
    await appendRows(sql, DELETION_TABLE, rows);
    await checkpoint();
  }
  await appendRows(sql, MANIFEST_TABLE, [[FORMAT_VERSION, JSON.stringify(manifest)]]);
  await sql.execute('COMMIT');
}
