import { getBoundsCenter } from '../geo/bounds.ts';
import type { Bounds, Position } from '../geo/types.ts';
import type { Feature, FeatureStatus } from '../model/feature.ts';

/** What a row of a list shows of a feature. It has no geometry, which can be large. */
export interface FeaturePreview extends Pick<
  Feature,
  'id' | 'status' | 'attributes' | 'createdAtMs' | 'updatedAtMs'
> {
  bounds: Bounds;
  /** The centre of `bounds`. */
  position: Position;
  lengthM: number;
  areaM2: number;
}

/** Selects a `PreviewRow` from `features`. */
export const PREVIEW_COLUMNS = `
  id, layer_key, status, attributes, created_at_ms, updated_at_ms, west, south, east, north,
  length_m, area_m2`;

export interface PreviewRow {
  id: string;
  layer_key: number;
  status: FeatureStatus;
  attributes: string;
  created_at_ms: number;
  updated_at_ms: number;
  west: number;
  south: number;
  east: number;
  north: number;
  length_m: number;
  area_m2: number;
}

export function toFeaturePreview(row: PreviewRow): FeaturePreview {
  const bounds: Bounds = [row.west, row.south, row.east, row.north];
  return {
    id: row.id,
    status: row.status,
    attributes: JSON.parse(row.attributes),
    createdAtMs: row.created_at_ms,
    updatedAtMs: row.updated_at_ms,
    bounds,
    position: getBoundsCenter(bounds),
    lengthM: row.length_m,
    areaM2: row.area_m2,
  };
}
