import type { GeometryType } from '../../geo/types.ts';
import type { Crypto } from '../../io/crypto.ts';
import type { SqlExecutor } from '../../io/sqlite.ts';
import { AppError } from '../../model/errors.ts';
import { repairFieldReferences } from '../../model/field-rules.ts';
import type { Field, FieldType } from '../../model/field.ts';
import { LAYER_COLORS, type LayerDefinition } from '../../model/layer.ts';
import { toImportedName } from '../../model/name.ts';
import {
  fromLayerValues,
  getAttributeKey,
  listLayerChanges,
  parseAttributeKey,
  toLayerValues,
} from '../../model/row-values.ts';
import type { SharedRow } from '../../model/shared-row.ts';
import { listColumns } from '../geopackage/attachment-reader.ts';
import { createExternalRow, deriveId, stampExternalEdits } from './entries.ts';
import type { Manifest, VisibleTable } from './schema.ts';

/* Another program can add and drop tables and columns. They become layers and fields. */

export interface FileContext {
  sql: SqlExecutor;
  crypto: Crypto;
  manifest: Manifest;
}

/** A feature table as it is in the file now. */
export interface ActualTable {
  name: string;
  geometryColumn: string;
  geometryTypeName: string;
  isWgs84: boolean;
  columns: { name: string; type: string }[];
}

/** A visible table with the columns that it has now. */
export interface TableLayout {
  table: VisibleTable;
  /** For each of the table's columns, its index among the hashes, or -1 if it was added. */
  hashIndexes: number[];
  /** With the fields that were added or dropped. Null for marks and tracks. */
  layer: SharedRow | null;
}

export async function listActualTables(sql: SqlExecutor): Promise<Map<string, ActualTable>> {
  const rows = await sql.query<Omit<ActualTable, 'columns'>>(
    `SELECT table_name AS name, column_name AS geometryColumn,
       upper(geometry_type_name) AS geometryTypeName,
       upper(organization) = 'EPSG' AND organization_coordsys_id IN (4326, 4979) AS isWgs84
     FROM gpkg_geometry_columns LEFT JOIN gpkg_spatial_ref_sys USING (srs_id)`,
  );
  const tables = new Map<string, ActualTable>();
  for (const row of rows) {
    const columns = await listColumns(sql, row.name);
    if (columns.length > 0) tables.set(row.name, { ...row, columns });
  }
  return tables;
}

export function assertWgs84({ name, isWgs84 }: ActualTable): void {
  if (isWgs84) return;
  throw new AppError({ code: 'projectFileReprojected', tableName: name }, `${name} is not WGS84`);
}

function getFieldType(columnType: string): FieldType {
  if (columnType === 'DATE') return 'date';
  return /INT|REAL|DOUBLE|FLOAT|BOOLEAN/.test(columnType) ? 'number' : 'text';
}

export function listAddedColumns(table: VisibleTable, actual: ActualTable): ActualTable['columns'] {
  const knownNames = [
    'fid',
    actual.geometryColumn,
    table.uuidColumn,
    ...table.derivedColumns,
    ...table.columns.map(({ name }) => name),
  ];
  return actual.columns.filter(({ name }) => !knownNames.includes(name));
}

function createAddedFields(
  { crypto, manifest }: FileContext,
  table: VisibleTable,
  actual: ActualTable,
): Field[] {
  return listAddedColumns(table, actual).map(({ name, type }) => ({
    id: deriveId(crypto, manifest, table.name, name, getFieldType(type)).slice(-12),
    label: name,
    type: getFieldType(type),
    choices: [],
    isRequired: false,
    prefill: { kind: 'none' },
  }));
}

function setLayerFields(layer: SharedRow, getFields: (fields: Field[]) => Field[]): SharedRow {
  const previous = fromLayerValues(layer.values);
  const next = repairFieldReferences({ ...previous, fields: getFields(previous.fields) });
  const values = { ...toLayerValues(next), order: layer.values.order };
  return stampExternalEdits({ ...layer, values }, listLayerChanges(previous, next));
}

/** `layer` is the table's layer as it was sent, or null for marks and tracks. */
export function resolveLayout(
  context: FileContext,
  sentTable: VisibleTable,
  actual: ActualTable,
  layer: SharedRow | null,
): TableLayout {
  assertWgs84(actual);
  const hasColumn = (name: string | null): boolean => actual.columns.some((c) => c.name === name);
  const sentColumns = sentTable.columns.map((column, hashIndex) => ({ ...column, hashIndex }));
  const geometryColumns = sentColumns.slice(-1).map((c) => ({ ...c, name: actual.geometryColumn }));
  const addedFields = layer === null ? [] : createAddedFields(context, sentTable, actual);
  // A field goes with its column. Any other column that was dropped counts as emptied.
  const keptColumns = sentColumns
    .slice(0, -1)
    .filter(({ name, key }) => hasColumn(name) || parseAttributeKey(key) === null);
  const columns = [
    ...keptColumns,
    ...addedFields.map(({ id, label }) => ({
      name: label,
      key: getAttributeKey(id),
      hashIndex: -1,
    })),
    ...geometryColumns,
  ];
  const uuidColumn = hasColumn(sentTable.uuidColumn) ? sentTable.uuidColumn : null;
  const isShown = ({ id }: Field): boolean =>
    columns.some(({ key }) => key === getAttributeKey(id));
  return {
    table: { ...sentTable, columns, uuidColumn },
    hashIndexes: columns.map(({ hashIndex }) => hashIndex),
    layer: layer && setLayerFields(layer, (fields) => [...fields.filter(isShown), ...addedFields]),
  };
}

function getGeometryType({ geometryTypeName }: ActualTable): GeometryType | undefined {
  const types: Record<string, GeometryType> = {
    POINT: 'point',
    LINESTRING: 'line',
    POLYGON: 'polygon',
  };
  return types[geometryTypeName.replace(/^MULTI/, '')];
}

/** Returns the layout of a table that another program added, or null if it cannot be a layer. */
export function resolveAddedLayout(context: FileContext, actual: ActualTable): TableLayout | null {
  const { crypto, manifest } = context;
  const geometryType = getGeometryType(actual);
  const hasFid = actual.columns.some(({ name, type }) => name === 'fid' && type === 'INTEGER');
  if (geometryType === undefined || !actual.isWgs84 || !hasFid) return null;
  const id = deriveId(crypto, manifest, actual.name, geometryType);
  const table: VisibleTable = {
    name: actual.name,
    kind: 'features',
    parentId: id,
    geometryType,
    columns: [{ name: actual.geometryColumn, key: 'geometry' }],
    uuidColumn: null,
    derivedColumns: [],
  };
  const definition: LayerDefinition = {
    name: toImportedName(actual.name),
    geometryType,
    color: LAYER_COLORS[manifest.tables.length % LAYER_COLORS.length] ?? LAYER_COLORS[0],
    fields: [],
    titleFieldId: createAddedFields(context, table, actual)[0]?.id ?? null,
    hasLabels: true,
    colorFieldId: null,
  };
  const identity = { table: 'layers', id, parentId: manifest.projectId } as const;
  const layer = createExternalRow(manifest, identity, { ...toLayerValues(definition), order: 0 });
  return resolveLayout(context, table, actual, layer);
}
