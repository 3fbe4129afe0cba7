import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { getGeometryType } from '@offline-mapper/core/geo/geometry.ts';
import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import type { MergeConflict, MergeShape, MergeSide } from '@offline-mapper/core/model/merge.ts';
import {
  createGeoJsonSource,
  IS_POINT,
  IS_POLYGON,
  ROUND_LINE_LAYOUT,
} from '../../map/style/geojson.ts';
import type { ThumbnailShape } from '../../map/thumbnail/ShapeOverlay.tsx';
import { MAP_FONT_STACK, type MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';

export const MERGE_SIDES = ['local', 'incoming'] as const;

export type ShapeType = MergeShape['type'] | MergeSide;

export interface ReviewShape {
  type: ShapeType;
  geometry: Geometry;
}

interface ShapeStyle {
  color: string;
  /** A hollow point is a ring, and a hollow line or polygon is dashed. */
  isHollow: boolean;
  /** Drawn on the full map, so that colour alone does not tell the types apart. */
  symbol: string;
}

export const SHAPE_STYLES: Record<ShapeType, ShapeStyle> = {
  new: { color: '#0B8A5F', isHollow: false, symbol: '+' },
  updated: { color: '#7C4DFF', isHollow: false, symbol: '' },
  deleted: { color: '#D92D2A', isHollow: true, symbol: '×' },
  conflict: { color: MAP_COLORS.unfinished, isHollow: true, symbol: '!' },
  local: { color: MAP_COLORS.location, isHollow: false, symbol: '' },
  incoming: { color: MAP_COLORS.unfinished, isHollow: true, symbol: '' },
};

const GROUP_ID = 'merge';
const COLOR: ExpressionSpecification = ['get', 'color'];
const IS_HOLLOW: ExpressionSpecification = ['==', ['get', 'isHollow'], true];

const LAYERS: MapLayerGroup['layers'] = [
  {
    id: 'merge-fill',
    type: 'fill',
    source: GROUP_ID,
    filter: IS_POLYGON,
    paint: { 'fill-color': COLOR, 'fill-opacity': 0.25 },
  },
  {
    id: 'merge-casing',
    type: 'line',
    source: GROUP_ID,
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': MAP_COLORS.paper, 'line-width': 6 },
  },
  {
    id: 'merge-line',
    type: 'line',
    source: GROUP_ID,
    filter: ['!', IS_HOLLOW],
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': COLOR, 'line-width': 3.5 },
  },
  {
    id: 'merge-dashed-line',
    type: 'line',
    source: GROUP_ID,
    filter: IS_HOLLOW,
    paint: { 'line-color': COLOR, 'line-width': 3.5, 'line-dasharray': [2, 1.5] },
  },
  {
    id: 'merge-point',
    type: 'circle',
    source: GROUP_ID,
    filter: IS_POINT,
    paint: {
      'circle-radius': 8,
      'circle-color': ['case', IS_HOLLOW, MAP_COLORS.paper, COLOR],
      'circle-stroke-color': ['case', IS_HOLLOW, COLOR, MAP_COLORS.paper],
      'circle-stroke-width': ['case', IS_HOLLOW, 3, 2],
    },
  },
  {
    id: 'merge-symbol',
    type: 'symbol',
    source: GROUP_ID,
    layout: { 'text-field': ['get', 'symbol'], 'text-font': [MAP_FONT_STACK], 'text-size': 14 },
    paint: {
      'text-color': ['case', IS_HOLLOW, MAP_COLORS.ink, MAP_COLORS.paper],
      'text-halo-color': ['case', IS_HOLLOW, MAP_COLORS.paper, COLOR],
      'text-halo-width': 1.5,
    },
  },
];

export function buildReviewGroup(shapes: readonly ReviewShape[]): MapLayerGroup {
  const features = shapes.map(({ type, geometry }) => ({
    geometry,
    properties: { type, ...SHAPE_STYLES[type] },
  }));
  return { id: GROUP_ID, source: createGeoJsonSource(features), layers: LAYERS };
}

export function toThumbnailShape({ type, geometry }: ReviewShape, radius: number): ThumbnailShape {
  const { color, isHollow } = SHAPE_STYLES[type];
  if (isHollow && getGeometryType(geometry) === 'point')
    return { geometry, color: MAP_COLORS.paper, outlineColor: color, radius };
  return { geometry, color, radius, lineWidth: 3, isDashed: isHollow };
}

/** Returns both sides of a geometry conflict, and nothing for any other conflict. */
export function listConflictShapes(conflict: Pick<MergeConflict, MergeSide>): ReviewShape[] {
  return MERGE_SIDES.flatMap((side) => {
    const value = conflict[side];
    return value.kind === 'geometry' ? [{ type: side, geometry: value.geometry }] : [];
  });
}
