import { runStepsAsync, type Steps } from '../../geo/steps.ts';
import type { Bounds, Geometry, GeometryType } from '../../geo/types.ts';
import { runOverlapped } from '../../io/overlap.ts';
import { quoteIdentifier, type SqlExecutor } from '../../io/sqlite.ts';
import { cutAtAntimeridian } from '../antimeridian.ts';
import { listColumns, type Column } from '../columns.ts';
import type { DataField, DataFieldType } from '../dataset.ts';
import { createNameAllocator } from '../names.ts';
import type { Output } from '../output.ts';
import type { TableBatch, TableDataset, TableLayer } from '../tables.ts';
import { toTrackLineLayers, toTrackPointLayers } from '../track-layers.ts';
import { createAttachmentWriter, type WriteAttachments } from './attachment-writer.ts';
import { GeometryEncoder, toMultiGeometry } from './geometry-writer.ts';
import { buildInsert } from './insert-writer.ts';
import {
  ATTACHMENT_CHUNK_TABLE,
  ATTACHMENT_TABLE,
  BEGIN_WITHOUT_JOURNAL,
  CORE_TABLES,
  toColumnName,
  toTableName,
  WGS84_SRS_ID,
} from './schema.ts';

const COLUMN_TYPES: Record<DataFieldType, string> = {
  text: 'TEXT',
  number: 'REAL',
  date: 'DATE',
  dateTime: 'DATETIME',
};

const GEOMETRY_TYPE_NAMES: Record<GeometryType, string> = {
  point: 'POINT',
  line: 'LINESTRING',
  polygon: 'POLYGON',
};

const UUID_COLUMN: DataField = { name: 'uuid', type: 'text' };

/** The values of `gpkg_geometry_columns.z`. */
const Z_USAGE = { prohibited: 0, mandatory: 1, optional: 2 };

interface TableSummary {
  bounds: Bounds;
  rowCount: number;
  zRowCount: number;
}

function getGeometryTypeName(layer: TableLayer): string {
  return (layer.hasMultiGeometry ? 'MULTI' : '') + GEOMETRY_TYPE_NAMES[layer.geometryType];
}

/** Returns the columns after `fid`, which counts from 1, with quoted names. */
function listTableColumns(layer: TableLayer): { name: string; type: string }[] {
  const allocateName = createNameAllocator(['fid', 'geom']);
  const fields = [...listColumns(layer), ...(layer.hasMetadata ? [UUID_COLUMN] : [])];
  return [
    ...fields.map(({ name, type }) => ({
      name: quoteIdentifier(allocateName(toColumnName(name))),
      type: COLUMN_TYPES[type],
    })),
    { name: 'geom', type: getGeometryTypeName(layer) },
  ];
}

async function createFeatureTable(
  sql: SqlExecutor,
  tableName: string,
  layer: TableLayer,
): Promise<void> {
  const definitions = [
    'fid INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL',
    ...listTableColumns(layer).map(({ name, type }) => `${name} ${type}`),
  ];
  await sql.execute(`CREATE TABLE ${quoteIdentifier(tableName)} (${definitions.join(', ')})`);
}

/** Lines and polygons keep their continuous longitudes, so that they stay one editable shape. */
function prepareGeometry(layer: TableLayer, geometry: Geometry): Geometry {
  const wrapped = layer.geometryType === 'point' ? cutAtAntimeridian(geometry) : geometry;
  return layer.hasMultiGeometry ? toMultiGeometry(wrapped) : wrapped;
}

/** Returns the offset and the size of each geometry in the encoder's bytes. */
function* encodeGeometries(
  layer: TableLayer,
  { geometries }: TableBatch,
  encoder: GeometryEncoder,
): Steps<Column[]> {
  const { writer } = encoder;
  const offsets: number[] = [];
  const sizesBytes: number[] = [];
  for (let index = 0; index < geometries.length; index++) {
    const geometry = prepareGeometry(layer, geometries[index] as Geometry);
    const offset = writer.length;
    if (geometry.type === 'Point') encoder.writePoint(geometry.coordinates);
    else yield* encoder.writeShape(geometry);
    offsets[index] = offset;
    sizesBytes[index] = writer.length - offset;
  }
  return [offsets, sizesBytes];
}

async function insertFeatures(
  sql: SqlExecutor,
  tableName: string,
  layer: TableLayer,
  writeAttachments: WriteAttachments,
): Promise<TableSummary> {
  const encoder = new GeometryEncoder();
  const columnNames = listTableColumns(layer).map(({ name }) => name);
  const target = `${quoteIdentifier(tableName)} (${columnNames.join()})`;
  let rowCount = 0;
  await runOverlapped(async (startOperation) => {
    for await (const batch of layer.readBatches()) {
      const ranges = await runStepsAsync(encodeGeometries(layer, batch, encoder));
      const columns = [...batch.columns, ...(layer.hasMetadata ? [batch.ids] : []), ...ranges];
      const { statement, parameters } = buildInsert(target, columns, encoder.writer.takeBytes());
      const firstFid = rowCount + 1;
      await startOperation(async () => {
        await sql.query(statement, parameters);
        await writeAttachments(tableName, firstFid, batch.attachments);
      });
      rowCount += batch.length;
    }
  });
  return { bounds: encoder.bounds, rowCount, zRowCount: encoder.zCount };
}

function getZUsage({ rowCount, zRowCount }: TableSummary): number {
  if (zRowCount === 0) return Z_USAGE.prohibited;
  return zRowCount === rowCount ? Z_USAGE.mandatory : Z_USAGE.optional;
}

async function registerFeatureTable(
  sql: SqlExecutor,
  tableName: string,
  layer: TableLayer,
  summary: TableSummary,
): Promise<void> {
  await sql.query(
    `INSERT INTO gpkg_contents (table_name, data_type, identifier, min_x, min_y, max_x, max_y, srs_id)
     VALUES (?, 'features', ?, ?, ?, ?, ?, ${WGS84_SRS_ID})`,
    [tableName, tableName, ...summary.bounds.map((value) => (summary.rowCount > 0 ? value : null))],
  );
  await sql.query(
    `INSERT INTO gpkg_geometry_columns VALUES (?, 'geom', ?, ${WGS84_SRS_ID}, ?, 0)`,
    [tableName, getGeometryTypeName(layer), getZUsage(summary)],
  );
}

/** Writes a table for each layer, `tracks`, `track_points` and the attachments. */
export async function writeGeoPackage(dataset: TableDataset, output: Output): Promise<void> {
  const layers = [
    ...dataset.layers,
    ...toTrackLineLayers(dataset.tracks),
    ...toTrackPointLayers(dataset.tracks),
  ];
  const allocateTableName = createNameAllocator([ATTACHMENT_TABLE, ATTACHMENT_CHUNK_TABLE]);
  const tables = layers.map((layer) => ({
    layer,
    name: allocateTableName(toTableName(layer.name)),
  }));
  const sql = await output.platform.sqlite.open(output.path);
  try {
    await sql.execute(BEGIN_WITHOUT_JOURNAL + CORE_TABLES);
    const writeAttachments = createAttachmentWriter(sql, allocateTableName);
    for (const { layer, name } of tables) {
      await createFeatureTable(sql, name, layer);
      const summary = await insertFeatures(sql, name, layer, writeAttachments);
      await registerFeatureTable(sql, name, layer, summary);
    }
    await sql.execute('COMMIT');
  } finally {
    await sql.close();
  }
}
