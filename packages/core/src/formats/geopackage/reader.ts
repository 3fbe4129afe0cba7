import { resolveCrs } from '../../geo/crs/crs.ts';
import { quoteIdentifier, type SqlExecutor } from '../../io/sqlite.ts';
import { checkViews } from '../mbtiles/sqlite-file.ts';
import type { ColumnKind } from '../reading/columns.ts';
import { findTrackLineColumns, findTrackPointColumns } from '../reading/own-tracks.ts';
import type { ReaderResult, RecordSink, Source, SourceAttachment } from '../reading/source.ts';
import {
  listAttachments,
  listColumns,
  listMediaRelations,
  openGeoPackage,
  readAttachment,
} from './attachment-reader.ts';
import { decodeGeometryLazily } from './geometry-reader.ts';
import { readRowBatches, type TableLayout } from './row-reader.ts';
import { ATTACHMENT_CHUNK_TABLE } from './schema.ts';

interface Content {
  name: string;
  dataType: string;
  geometryColumn: string | null;
  /** `EPSG:code`, where the system has one. */
  epsgCode: string | null;
  definition: string | null;
}

type FeatureTable = Content & TableLayout;

const CONTENTS_QUERY = `
  SELECT table_name AS name, data_type AS dataType, column_name AS geometryColumn, definition,
    CASE WHEN upper(organization) = 'EPSG' THEN 'EPSG:' || organization_coordsys_id END AS epsgCode
  FROM gpkg_contents
  LEFT JOIN gpkg_geometry_columns AS geometry USING (table_name)
  LEFT JOIN gpkg_spatial_ref_sys AS crs ON crs.srs_id = geometry.srs_id
  ORDER BY gpkg_contents.rowid`;

/** A GeoPackage without features may lack `gpkg_geometry_columns`. */
const CONTENTS_WITHOUT_GEOMETRY_QUERY = `
  SELECT table_name AS name, data_type AS dataType, NULL AS geometryColumn, NULL AS definition,
    NULL AS epsgCode
  FROM gpkg_contents`;

async function listContents(sql: SqlExecutor): Promise<Content[]> {
  const hasGeometry = (await listColumns(sql, 'gpkg_geometry_columns')).length > 0;
  return sql.query(hasGeometry ? CONTENTS_QUERY : CONTENTS_WITHOUT_GEOMETRY_QUERY);
}

function getColumnKind(type: string): ColumnKind {
  if (type === 'DATE') return 'date';
  if (type === 'DATETIME') return 'dateTime';
  return /INT|REAL|DOUBLE|FLOAT/.test(type) ? 'number' : 'text';
}

/** GDAL names its placeholder for a missing system "Undefined SRS". */
function getCrs({ epsgCode, definition }: Content): string | null {
  const wkt = definition && !/^(\w+\[")?undefined/i.test(definition) ? definition : null;
  return epsgCode !== null && (wkt === null || 'toWgs84' in resolveCrs(epsgCode)) ? epsgCode : wkt;
}

async function countRows(sql: SqlExecutor, name: string): Promise<number> {
  const [row] = await sql.query<{ count: number }>(
    `SELECT count(*) AS count FROM ${quoteIdentifier(name)}`,
  );
  return row?.count ?? 0;
}

async function describeTable(sql: SqlExecutor, content: Content): Promise<FeatureTable> {
  const allColumns = await listColumns(sql, content.name);
  const keyColumn = allColumns.find(({ pk, type }) => pk === 1 && type === 'INTEGER')?.name ?? null;
  const columns = allColumns.filter(
    ({ name }) =>
      name !== keyColumn && name.toLowerCase() !== content.geometryColumn?.toLowerCase(),
  );
  return { ...content, columns, keyColumn, rowCount: await countRows(sql, content.name) };
}

/** Our `tracks` table only draws the tracks that `track_points` holds in full. */
function omitTrackLines(tables: readonly FeatureTable[]): readonly FeatureTable[] {
  const listNames = ({ columns }: FeatureTable): string[] => columns.map(({ name }) => name);
  if (!tables.some((table) => findTrackPointColumns(table.name, listNames(table)))) return tables;
  const isTrackLines = (table: FeatureTable): boolean =>
    findTrackLineColumns(table.name, listNames(table)) !== null &&
    !listNames(table).includes('status');
  return tables.filter((table) => !isTrackLines(table));
}

async function readTable(
  sql: SqlExecutor,
  featureTable: FeatureTable,
  {
    sink,
    attachmentsById,
    flush,
  }: {
    sink: RecordSink;
    attachmentsById: ReadonlyMap<unknown, SourceAttachment[]>;
    flush: (rowCount: number) => Promise<void>;
  },
): Promise<void> {
  const table = sink.createTable({ name: featureTable.name, crs: getCrs(featureTable) });
  for (const { name, type } of featureTable.columns) table.columns.add(name, getColumnKind(type));
  for await (const rows of readRowBatches(sql, featureTable)) {
    for (const row of rows) {
      sink.addRecord(table, {
        geometry: decodeGeometryLazily(row.geometry),
        values: row.values,
        attachments: attachmentsById.get(row.key),
      });
    }
    await flush(rows.length);
  }
}

/** Reads each feature table with its related media. Other tables are counted as skipped. */
export async function readGeoPackage(source: Source, sink: RecordSink): Promise<ReaderResult> {
  const sql = await openGeoPackage(source);
  try {
    await checkViews(sql, source.sizeBytes);
    const relations = await listMediaRelations(sql);
    const mediaTableNames = relations.flatMap((relation) => [
      relation.related_table_name,
      relation.mapping_table_name,
    ]);
    const tables: FeatureTable[] = [];
    for (const content of await listContents(sql)) {
      // QGIS keeps its styles in layer_styles.
      if ([...mediaTableNames, ATTACHMENT_CHUNK_TABLE, 'layer_styles'].includes(content.name))
        continue;
      if (content.geometryColumn !== null) tables.push(await describeTable(sql, content));
      else if (content.dataType !== 'attributes') sink.skipRecords('imagery');
      else sink.skipRecords('noGeometry', await countRows(sql, content.name));
    }
    const totalCount = tables.reduce((count, table) => count + table.rowCount, 0);
    let completedCount = 0;
    const flush = (rowCount: number): Promise<void> =>
      sink.flush((completedCount += rowCount) / totalCount);
    for (const table of omitTrackLines(tables)) {
      const tableRelations = relations.filter(
        (relation) => relation.base_table_name === table.name,
      );
      await readTable(sql, table, {
        sink,
        attachmentsById: await listAttachments(sql, tableRelations),
        flush,
      });
    }
  } finally {
    await sql.close();
  }
  return { readAttachment: (key) => readAttachment(source, key) };
}
