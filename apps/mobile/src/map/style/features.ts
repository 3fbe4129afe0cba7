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

const PROJECT_ID = 'features';
const PACKAGED_ID = 'packaged-features';

const COLOR: ExpressionSpecification = ['get', 'color'];
const SORT_KEY: ExpressionSpecification = ['get', 'sortKey'];
const IS_UNFINISHED: ExpressionSpecification = ['==', ['get', 'isUnfinished'], true];

/** Shrinks a size towards low zooms, where features crowd together. */
function scaleWithZoom(sizePx: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 11, sizePx * 0.55, 16, sizePx];
}

const LINE_LAYOUT = { ...ROUND_LINE_LAYOUT, 'line-sort-key': SORT_KEY };

interface Appearance {
  source: string;
  layerIdPrefix: string;
  /** Multiplies every width and radius. */
  scale: number;
  fillOpacity: number;
}

/** Polygons, then lines, then points, each with an outline that reads on any base map. */
function buildStyleLayers({
  source,
  layerIdPrefix,
  scale,
  fillOpacity,
}: Appearance): MapLayerGroup['layers'] {
  return [
    {
      id: `${layerIdPrefix}polygon-fill`,
      type: 'fill',
      source,
      filter: IS_POLYGON,
      layout: { 'fill-sort-key': SORT_KEY },
      paint: { 'fill-color': COLOR, 'fill-opacity': fillOpacity },
    },
    {
      id: `${layerIdPrefix}polygon-casing`,
      type: 'line',
      source,
      filter: IS_POLYGON,
      layout: LINE_LAYOUT,
      paint: {
        'line-color': MAP_COLORS.paper,
        'line-opacity': 0.85,
        'line-width': scaleWithZoom(scale * 4.5),
      },
    },
    {
      id: `${layerIdPrefix}polygon-outline`,
      type: 'line',
      source,
      filter: IS_POLYGON,
      layout: LINE_LAYOUT,
      paint: { 'line-color': COLOR, 'line-width': scaleWithZoom(scale * 2.5) },
    },
    {
      id: `${layerIdPrefix}line-casing`,
      type: 'line',
      source,
      filter: IS_LINE,
      layout: LINE_LAYOUT,
      paint: { 'line-color': MAP_COLORS.paper, 'line-width': scaleWithZoom(scale * 6.5) },
    },
    {
      id: `${layerIdPrefix}line`,
      type: 'line',
      source,
      filter: IS_LINE,
      layout: LINE_LAYOUT,
      paint: { 'line-color': COLOR, 'line-width': scaleWithZoom(scale * 3.5) },
    },
    {
      id: `${layerIdPrefix}unfinished-dashes`,
      type: 'line',
      source,
      filter: IS_UNFINISHED,
      paint: {
        'line-color': MAP_COLORS.unfinished,
        'line-width': scaleWithZoom(scale * 3.5),
        'line-dasharray': [2, 2],
      },
    },
    {
      id: `${layerIdPrefix}point-shadow`,
      type: 'circle',
      source,
      filter: IS_POINT,
      paint: {
        'circle-radius': scaleWithZoom(scale * 12),
        'circle-color': MAP_COLORS.ink,
        'circle-opacity': 0.45,
        'circle-blur': 0.4,
      },
    },
    {
      id: `${layerIdPrefix}point`,
      type: 'circle',
      source,
      filter: IS_POINT,
      layout: { 'circle-sort-key': SORT_KEY },
      paint: {
        'circle-radius': scaleWithZoom(scale * 6.5),
        'circle-color': ['case', IS_UNFINISHED, MAP_COLORS.paper, COLOR],
        'circle-stroke-color': ['case', IS_UNFINISHED, MAP_COLORS.unfinished, MAP_COLORS.paper],
        'circle-stroke-width': [
          'interpolate',
          ['linear'],
          ['zoom'],
          11,
          1.5,
          16,
          ['case', IS_UNFINISHED, 3.5, scale * 2.5],
        ],
      },
    },
  ];
}

const PROJECT_STYLE_LAYERS = buildStyleLayers({
  source: PROJECT_ID,
  layerIdPrefix: '',
  scale: 1,
  fillOpacity: 0.3,
});

/** Lighter, so that the user's own features stand out and the imagery shows through. */
const PACKAGED_STYLE_LAYERS = buildStyleLayers({
  source: PACKAGED_ID,
  layerIdPrefix: 'packaged-',
  scale: 0.7,
  fillOpacity: 0.15,
});

/** A feature in view, with the layer that it belongs to. */
export interface DrawnFeature extends ViewportFeature {
  layer: Layer;
}

function buildSource(features: readonly DrawnFeature[]): MapLayerGroup['source'] {
  return createGeoJsonSource(
    features.map(({ geometryJson, layer, colorValue, status }) => ({
      geometry: geometryJson,
      properties: {
        color: getFeatureColor(layer, colorValue),
        sortKey: -layer.order,
        isUnfinished: status === 'needs_description',
      },
    })),
  );
}

export function buildFeatureGroup(features: readonly DrawnFeature[]): MapLayerGroup {
  return { id: PROJECT_ID, source: buildSource(features), layers: PROJECT_STYLE_LAYERS };
}

export function buildPackagedFeatureGroup(features: readonly DrawnFeature[]): MapLayerGroup {
  return { id: PACKAGED_ID, source: buildSource(features), layers: PACKAGED_STYLE_LAYERS };
}
