import { precomputeGeometryColumns } from '../geo/geometry-columns.ts';
import type { SqlExecutor, SqlValue } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import type { LayerDefinition } from '../model/layer.ts';
import {
  fromFeatureValues,
  fromLayerValues,
  toFeatureValues,
  toLayerValues,
  type TrackPointsValue,
} from '../model/row-values.ts';
import {
  DELETION_FIELD,
  getFieldRevision,
  type RowState,
  type RowValues,
  type SharedRow,
  type SharedTable,
} from '../model/shared-row.ts';
import {
  toAttributeColumns,
  toFeature,
  toFeatureColumns,
  type FeatureRow,
} from './feature-rows.ts';
import { toLayer, toLayerColumns, type LayerRow } from './layer-rows.ts';
import { PARENT_ID_BY_TABLE, PROJECT_ID_BY_TABLE } from './shared-tables.ts';
import type { Columns } from './sql.ts';
import type { TrackRow } from './track-rows.ts';

export interface LocalState extends RowState {
  /** Every column of the stored row, and `parent_id`. Null for a purged row. */
  columns: Columns | null;
}

/** Features are many, and over half of their columns are derived. */
const SHARED_FEATURE_COLUMNS = `id, created_revision, field_revisions, created_at_ms, updated_at_ms,
  created_by, updated_by, is_form_saved, accuracy_m, heading_deg, attributes, geometry`;

function parseJson(text: SqlValue | undefined): unknown {
  return typeof text === 'string' ? JSON.parse(text) : null;
}

function toTrackValues(row: TrackRow): RowValues {
  const totals = {
    startedAtMs: row.started_at_ms,
    endedAtMs: row.ended_at_ms,
    recordedMs: row.recorded_ms,
    distanceM: row.distance_m,
  };
  const points: TrackPointsValue = {
    pointCount: row.point_count,
    altitudeReference: row.altitude_reference,
    totals: row.status === 'saved' ? totals : null,
  };
  return { name: row.name, points };
}

const VALUE_READERS: Record<SharedTable, (columns: Columns) => RowValues> = {
  projects: ({ name, description }) => ({ name, description }),
  layers: (columns) => ({
    ...toLayerValues(toLayer(columns as unknown as LayerRow)),
    order: columns.sort_order,
  }),
  features: (columns) => toFeatureValues(toFeature(columns as unknown as FeatureRow)),
  attachments: ({ kind, name, mime, size_bytes, duration_s, sha256, levels }) => ({
    kind,
    name,
    mime,
    sizeBytes: size_bytes,
    durationS: duration_s,
    sha256,
    levels: parseJson(levels),
  }),
  tracks: (columns) => toTrackValues(columns as unknown as TrackRow),
  marks: ({ kind, text, color, width_px, geometry }) => ({
    kind,
    text,
    color,
    widthPx: width_px,
    geometry: parseJson(geometry),
  }),
  bookmarks: ({ name, bounds, zoom }) => ({ name, bounds: parseJson(bounds), zoom }),
};

export function toSharedRow(table: SharedTable, columns: Columns): SharedRow {
  return {
    table,
    id: columns.id as string,
    parentId: columns.parent_id as string,
    values: VALUE_READERS[table](columns),
    createdRevision: columns.created_revision as string,
    fieldRevisions: JSON.parse(columns.field_revisions as string),
    createdAtMs: columns.created_at_ms as number,
    updatedAtMs: columns.updated_at_ms as number,
    createdBy: columns.created_by as string | null,
    updatedBy: columns.updated_by as string | null,
  };
}

function toValueColumns({ table, values }: SharedRow): RowValues {
  const { name, kind } = values;
  switch (table) {
    case 'projects':
      return { name, description: values.description };
    case 'layers':
      return { ...toLayerColumns(fromLayerValues(values)), sort_order: values.order };
    case 'features':
      throw new TypeError('a feature must be converted by fromFeatureRow');
    case 'attachments': {
      const levels = values.levels ? JSON.stringify(values.levels) : null;
      return { kind, name, mime: values.mime, duration_s: values.durationS ?? null, levels };
    }
    case 'tracks':
      return { name };
    case 'marks': {
      const { text = null, color, widthPx } = values;
      return { kind, text, color, width_px: widthPx, geometry: JSON.stringify(values.geometry) };
    }
    case 'bookmarks':
      return { name, bounds: JSON.stringify(values.bounds), zoom: values.zoom };
  }
}

/** Adds the columns that every shared table has, and `parent_id`. */
function addSharedColumns(columns: Columns, row: SharedRow): Columns {
  columns.parent_id = row.parentId;
  columns.created_revision = row.createdRevision;
  columns.field_revisions = JSON.stringify(row.fieldRevisions);
  columns.created_at_ms = row.createdAtMs;
  columns.updated_at_ms = row.updatedAtMs;
  columns.created_by = row.createdBy;
  columns.updated_by = row.updatedBy;
  return columns;
}

/** Returns the columns to store, apart from an attachment's file and a track's points. */
export function fromSharedRow(row: SharedRow): Columns {
  return addSharedColumns(toValueColumns(row) as Columns, row);
}

/** Returns a feature's columns, without those of a geometry that it has kept from `storedRow`. */
export async function fromFeatureRow(
  row: SharedRow,
  layer: LayerDefinition,
  storedRow: SharedRow | null,
): Promise<Columns> {
  const content = fromFeatureValues(row.values);
  if (row.values.geometry === storedRow?.values.geometry) {
    const columns = toAttributeColumns(content, layer);
    columns.heading_deg = content.headingDeg;
    return addSharedColumns(columns, row);
  }
  if (content.geometry.type !== 'Point') await precomputeGeometryColumns(content.geometry);
  return addSharedColumns(toFeatureColumns(content, layer), row);
}

/** The columns that `toSharedRow` reads. */
function buildSharedColumns(table: SharedTable): string {
  return `${table === 'features' ? SHARED_FEATURE_COLUMNS : '*'}, ${PARENT_ID_BY_TABLE[table]} AS parent_id`;
}

/** Returns the rows that meet `condition` and are not deleted, in the order of their creation. */
export async function selectSharedRows(
  sql: SqlExecutor,
  table: SharedTable,
  condition: string,
  parameters: readonly SqlValue[],
): Promise<SharedRow[]> {
  const rows = await sql.query<Columns>(
    `SELECT ${buildSharedColumns(table)} FROM ${table}
     WHERE ${condition} AND deleted_at_ms IS NULL ORDER BY key`,
    parameters,
  );
  return rows.map((columns) => toSharedRow(table, columns));
}

/** Returns what the project has of each id. Throws if another project has one of the rows. */
export async function selectLocalStates(
  sql: SqlExecutor,
  projectId: string,
  table: SharedTable,
  ids: readonly string[],
): Promise<Map<string, LocalState>> {
  const idList = JSON.stringify(ids);
  const states = new Map<string, LocalState>();
  const tombstones = await sql.query<{ id: string; revision: string }>(
    `SELECT id, revision FROM tombstones
     WHERE project_id = ? AND id IN (SELECT value FROM json_each(?))`,
    [projectId, idList],
  );
  for (const { id, revision } of tombstones) {
    states.set(id, { row: null, deletionRevision: revision, columns: null });
  }
  const rows = await sql.query<Columns>(
    `SELECT *, ${PARENT_ID_BY_TABLE[table]} AS parent_id, ${PROJECT_ID_BY_TABLE[table]} AS owner_id
     FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    [idList],
  );
  for (const columns of rows) {
    if (columns.is_staged) continue;
    if (columns.owner_id !== projectId) {
      throw new AppError({ code: 'corruptFile' }, `${columns.id} belongs to another project`);
    }
    const row = toSharedRow(table, columns);
    // Deleting a project only removes it from this device.
    const isDeleted = columns.deleted_at_ms !== null && table !== 'projects';
    const deletionRevision = isDeleted ? getFieldRevision(row, DELETION_FIELD) : null;
    states.set(row.id, { row, deletionRevision, columns });
  }
  return states;
}
