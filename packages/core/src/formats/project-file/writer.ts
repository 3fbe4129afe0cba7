import type { GeometryType } from '../../geo/types.ts';
import type { SqlExecutor } from '../../io/sqlite.ts';
import type { Field } from '../../model/field.ts';
import { getAttributeKey, type TrackPointsValue } from '../../model/row-values.ts';
import type { SentFeature } from '../../model/sent-feature.ts';
import type { Deletion, SharedRow } from '../../model/shared-row.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { listDerivedColumns } from '../columns.ts';
import { listColumns } from '../geopackage/attachment-reader.ts';
import { ATTACHMENT_TABLE, BEGIN_WITHOUT_JOURNAL } from '../geopackage/schema.ts';
import { createCellDecoders, TRACK_LINE_KEY } from './cells.ts';
import { readHashedRows } from './hashed-rows.ts';
import { appendFeatureRecords, appendRows, toRecord, toVisibleRecord } from './records.ts';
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
  /** In the order of `ids`, without those that are deleted. */
  readFeatures(ids: readonly string[]): Promise<SentFeature[]>;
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

/** Returns the key of each column between `fid` and `geom`, up to the last that is not derived. */
function listColumnKeys(
  { kind, fields, geometryType }: TableSource,
  columnCount: number,
): (string | null)[] {
  if (kind === 'tracks') return ['name'];
  if (kind === 'marks') return ['text', null, 'color', 'widthPx'];
  // The names of people follow the fields, if the layer has such names.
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
async function writeFeatureRecords(
  writer: Writer,
  table: VisibleTable,
  { fields }: TableSource,
): Promise<void> {
  const { sql, source, checkpoint } = writer;
  const codec = { table, decoders: createCellDecoders(table, fields) };
  for await (const visibleRows of readHashedRows(sql, table)) {
    const ids = visibleRows.map(({ uuid }) => String(uuid));
    const features = await source.readFeatures(ids);
    await checkpoint();
    await appendFeatureRecords(sql, codec, visibleRows, features);
    await writeAttachmentRecords(writer, ids);
    await checkpoint(visibleRows.length);
  }
}

/** For marks and tracks, which are identified by their fid. */
async function writeTableRecords(
  { sql, source, checkpoint }: Writer,
  table: VisibleTable,
  { ids: orderedIds }: TableSource,
  adjustRow: (row: SharedRow, fid: number) => SharedRow = (row) => row,
): Promise<void> {
  const codec = { table, decoders: createCellDecoders(table, []) };
  for await (const visibleRows of readHashedRows(sql, table)) {
    const ids = visibleRows.map(({ fid }) => orderedIds?.[fid - 1] ?? '');
    const rows = await source.readRows(table.kind, ids);
    const records = visibleRows.map((visibleRow, index) => {
      const row = rows.get(ids[index] ?? '');
      return toVisibleRecord(codec, visibleRow, row && adjustRow(row, visibleRow.fid));
    });
    await appendRows(sql, RECORD_TABLE, records);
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
  await sql.execute(BEGIN_WITHOUT_JOURNAL + EXTENSION_TABLES);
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
    if (table.kind === 'features') {
      await writeFeatureRecords(writer, table, tableSource);
    } else if (table.kind === 'tracks') {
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
