import { getGeometryType } from '../geo/geometry.ts';
import { toGeometryColumns } from '../geo/geometry-columns.ts';
import {
  deriveStatus,
  type Feature,
  type FeatureContent,
  type FeatureStatus,
} from '../model/feature.ts';
import type { LayerDefinition } from '../model/layer.ts';
import { normalizeAttributes } from '../model/search-text.ts';
import type { Columns } from './sql.ts';

/** Selects a `FeatureRow` from `features` joined with `layers`. */
export const FEATURE_COLUMNS = `
  features.key, features.id, layers.id AS layer_id, geometry, attributes, is_form_saved, status,
  accuracy_m, heading_deg, features.area_m2, features.created_at_ms, features.updated_at_ms`;

export const FEATURES_WITH_LAYERS = 'features JOIN layers ON layers.key = features.layer_key';

/** The condition on `FEATURES_WITH_LAYERS` that excludes "Recently deleted". */
export const IS_FEATURE_LIVE = 'features.deleted_at_ms IS NULL AND layers.deleted_at_ms IS NULL';

export interface FeatureRow {
  key: number;
  id: string;
  layer_id: string;
  geometry: string;
  attributes: string;
  is_form_saved: number;
  status: FeatureStatus;
  accuracy_m: number | null;
  heading_deg: number | null;
  area_m2: number;
  created_at_ms: number;
  updated_at_ms: number;
}

export function toFeature(row: FeatureRow): Feature {
  return {
    id: row.id,
    layerId: row.layer_id,
    geometry: JSON.parse(row.geometry),
    attributes: JSON.parse(row.attributes),
    isFormSaved: row.is_form_saved === 1,
    status: row.status,
    accuracyM: row.accuracy_m,
    headingDeg: row.heading_deg,
    createdAtMs: row.created_at_ms,
    updatedAtMs: row.updated_at_ms,
  };
}

/** Returns the columns that change when a form is saved. */
export function toAttributeColumns(content: FeatureContent, layer: LayerDefinition): Columns {
  return {
    attributes: JSON.stringify(content.attributes),
    search_texts: JSON.stringify(normalizeAttributes(content.attributes)),
    is_form_saved: Number(content.isFormSaved),
    status: deriveStatus(content, layer.fields),
  };
}

/** Returns the content's columns together with every column that is derived from it. */
export function toFeatureColumns(content: FeatureContent, layer: LayerDefinition): Columns {
  const { geometry } = content;
  if (getGeometryType(geometry) !== layer.geometryType) {
    throw new TypeError(`geometry must be a ${layer.geometryType}, received ${geometry.type}`);
  }
  return {
    ...toAttributeColumns(content, layer),
    ...toGeometryColumns(geometry),
    accuracy_m: content.accuracyM,
    heading_deg: content.headingDeg,
  };
}
