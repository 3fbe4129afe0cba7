import type { GeometryType } from '../geo/types.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { Layer, LayerDefinition } from '../model/layer.ts';
import { parseName } from '../model/name.ts';
import type { Mirror } from './mirror.ts';
import { queryOne, type Columns } from './sql.ts';

export interface LayerRow {
  key: number;
  id: string;
  project_id: string;
  name: string;
  geometry_type: GeometryType;
  color: string;
  fields: string;
  title_field_id: string | null;
  has_labels: number;
  color_field_id: string | null;
  sort_order: number;
  is_visible: number;
  feature_count: number;
  complete_count: number;
  length_m: number;
  area_m2: number;
  content_version: number;
}

export function toLayer(row: LayerRow): Layer {
  return {
    id: row.id,
    projectId: row.project_id,
    name: row.name,
    geometryType: row.geometry_type,
    color: row.color,
    fields: JSON.parse(row.fields),
    titleFieldId: row.title_field_id,
    hasLabels: row.has_labels === 1,
    colorFieldId: row.color_field_id,
    order: row.sort_order,
    isVisible: row.is_visible === 1,
    statistics: {
      featureCount: row.feature_count,
      completeCount: row.complete_count,
      // Adding and subtracting the same values can leave a rounding error below zero.
      lengthM: Math.max(0, row.length_m),
      areaM2: Math.max(0, row.area_m2),
    },
    contentVersion: row.content_version,
  };
}

export function toLayerColumns(definition: LayerDefinition): Columns {
  return {
    name: parseName(definition.name),
    geometry_type: definition.geometryType,
    color: definition.color,
    fields: JSON.stringify(definition.fields),
    title_field_id: definition.titleFieldId,
    has_labels: Number(definition.hasLabels),
    color_field_id: definition.colorFieldId,
  };
}

export const LAYER_MIRROR: Mirror<'layers', LayerRow> = {
  table: 'layers',
  condition: 'deleted_at_ms IS NULL AND is_staged = 0',
  toEntity: toLayer,
};

/** Throws `notFound` for a layer that is missing or deleted. */
export function selectLayerRow(sql: SqlExecutor, layerId: string): Promise<LayerRow> {
  return queryOne(sql, 'SELECT * FROM layers WHERE id = ? AND deleted_at_ms IS NULL', [layerId]);
}

/** Returns the `sort_order` that puts a new layer at the top of the project's list. */
export async function selectTopOrder(sql: SqlExecutor, projectId: string): Promise<number> {
  const { order } = await queryOne<{ order: number }>(
    sql,
    'SELECT coalesce(min(sort_order) - 1, 0) AS "order" FROM layers WHERE project_id = ?',
    [projectId],
  );
  return order;
}
