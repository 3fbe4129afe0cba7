import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { getFeatureColor, type Layer } from '@offline-mapper/core/model/layer.ts';
import type { ViewportFeature } from '@offline-mapper/core/storage/viewport.ts';
import type { MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import {
  createGeoJsonSource,
  IS_LINE,
  IS_POINT,
  IS_POLYGON,
  ROUND_LINE_LAYOUT,
} from './geojson.ts';

const ID = 'features';

const COLOR: ExpressionSpecification = ['get', 'color'];
const SORT_KEY: ExpressionSpecification = ['get', 'sortKey'];
const IS_UNFINISHED: ExpressionSpecification = ['==', ['get', 'isUnfinished'], true];

/** Shrinks a size towards low zooms, where features crowd together. */
function scaleWithZoom(sizePx: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 11, sizePx * 0.55, 16, sizePx];
}

const LINE_LAYOUT = { ...ROUND_LINE_LAYOUT, 'line-sort-key': SORT_KEY };

/** Polygons, then lines, then points, each with an outline that reads on any base map. */
const STYLE_LAYERS: MapLayerGroup['layers'] = [
  {
    id: 'polygon-fill',
    type: 'fill',
    source: ID,
    filter: IS_POLYGON,
    layout: { 'fill-sort-key': SORT_KEY },
    paint: { 'fill-color': COLOR, 'fill-opacity': 0.3 },
  },
  {
    id: 'polygon-casing',
    type: 'line',
    source: ID,
    filter: IS_POLYGON,
    layout: LINE_LAYOUT,
    paint: {
      'line-color': MAP_COLORS.paper,
      'line-opacity': 0.85,
      'line-width': scaleWithZoom(4.5),
    },
  },
  {
    id: 'polygon-outline',
    type: 'line',
    source: ID,
    filter: IS_POLYGON,
    layout: LINE_LAYOUT,
    paint: { 'line-color': COLOR, 'line-width': scaleWithZoom(2.5) },
  },
  {
    id: 'line-casing',
    type: 'line',
    source: ID,
    filter: IS_LINE,
    layout: LINE_LAYOUT,
    paint: { 'line-color': MAP_COLORS.paper, 'line-width': scaleWithZoom(6.5) },
  },
  {
    id: 'line',
    type: 'line',
    source: ID,
    filter: IS_LINE,
    layout: LINE_LAYOUT,
    paint: { 'line-color': COLOR, 'line-width': scaleWithZoom(3.5) },
  },
  {
    id: 'unfinished-dashes',
    type: 'line',
    source: ID,
    filter: IS_UNFINISHED,
    paint: {
      'line-color': MAP_COLORS.unfinished,
      'line-width': scaleWithZoom(3.5),
      'line-dasharray': [2, 2],
    },
  },
  {
    id: 'point-shadow',
    type: 'circle',
    source: ID,
    filter: IS_POINT,
    paint: {
      'circle-radius': scaleWithZoom(12),
      'circle-color': MAP_COLORS.ink,
      'circle-opacity': 0.45,
      'circle-blur': 0.4,
    },
  },
  {
    id: 'point',
    type: 'circle',
    source: ID,
    filter: IS_POINT,
    layout: { 'circle-sort-key': SORT_KEY },
    paint: {
      'circle-radius': scaleWithZoom(6.5),
      'circle-color': ['case', IS_UNFINISHED, MAP_COLORS.paper, COLOR],
      'circle-stroke-color': ['case', IS_UNFINISHED, MAP_COLORS.unfinished, MAP_COLORS.paper],
      'circle-stroke-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        11,
        1.5,
        16,
        ['case', IS_UNFINISHED, 3.5, 2.5],
      ],
    },
  },
];

/** A feature in view, with the layer that it belongs to. */
export interface DrawnFeature extends ViewportFeature {
  layer: Layer;
}

export function buildFeatureGroup(features: readonly DrawnFeature[]): MapLayerGroup {
  const source = createGeoJsonSource(
    features.map(({ geometryJson, layer, colorValue, status }) => ({
      geometry: geometryJson,
      properties: {
        color: getFeatureColor(layer, colorValue),
        sortKey: -layer.order,
        isUnfinished: status === 'needs_description',
      },
    })),
  );
  return { id: ID, source, layers: STYLE_LAYERS };
}
