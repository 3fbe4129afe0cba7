import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { createCircle } from '@offline-mapper/core/geo/circle.ts';
import { getFixPosition, type Fix } from '@offline-mapper/core/model/fix.ts';
import { MAP_FONT_STACK, type MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import {
  createGeoJsonSource,
  createPointFeature,
  IS_POINT,
  IS_POLYGON,
  type MapFeature,
} from './geojson.ts';

const DOT_ID = 'location';
const HEADING_ID = 'heading';
const COLOR: ExpressionSpecification = ['get', 'color'];

const DOT_LAYERS: MapLayerGroup['layers'] = [
  {
    id: 'accuracy-fill',
    type: 'fill',
    source: DOT_ID,
    filter: IS_POLYGON,
    paint: { 'fill-color': COLOR, 'fill-opacity': 0.18 },
  },
  {
    id: 'accuracy-outline',
    type: 'line',
    source: DOT_ID,
    filter: IS_POLYGON,
    paint: { 'line-color': MAP_COLORS.paper, 'line-opacity': 0.8, 'line-width': 1 },
  },
  {
    id: 'location-shadow',
    type: 'circle',
    source: DOT_ID,
    filter: IS_POINT,
    paint: {
      'circle-radius': 16,
      'circle-color': MAP_COLORS.ink,
      'circle-opacity': 0.4,
      'circle-blur': 0.6,
    },
  },
  {
    id: 'location-dot',
    type: 'circle',
    source: DOT_ID,
    filter: IS_POINT,
    paint: {
      'circle-radius': 8,
      'circle-color': COLOR,
      'circle-stroke-color': MAP_COLORS.paper,
      'circle-stroke-width': 3,
    },
  },
];

const HEADING_LAYERS: MapLayerGroup['layers'] = [
  {
    id: HEADING_ID,
    type: 'symbol',
    source: HEADING_ID,
    layout: {
      'text-field': '▲',
      'text-font': [MAP_FONT_STACK],
      'text-size': 13,
      'text-offset': [0, -1.35],
      'text-rotate': ['get', 'headingDeg'],
      'text-rotation-alignment': 'map',
      'text-allow-overlap': true,
      'text-ignore-placement': true,
    },
    paint: {
      'text-color': MAP_COLORS.location,
      'text-halo-color': MAP_COLORS.paper,
      'text-halo-width': 1.6,
    },
  },
];

/** The GPS dot with its accuracy circle. Without a signal it turns grey and loses the circle. */
export function buildLocationGroup(fix: Fix | null, hasSignal: boolean): MapLayerGroup {
  const features: MapFeature[] = [];
  if (fix) {
    const properties = { color: hasSignal ? MAP_COLORS.location : MAP_COLORS.staleLocation };
    features.push(createPointFeature(getFixPosition(fix), properties));
    if (hasSignal && fix.accuracyM !== null) {
      features.push({ geometry: createCircle(getFixPosition(fix), fix.accuracyM), properties });
    }
  }
  return { id: DOT_ID, source: createGeoJsonSource(features), layers: DOT_LAYERS };
}

export function buildHeadingGroup(fix: Fix | null, headingDeg: number | null): MapLayerGroup {
  const features =
    fix && headingDeg !== null ? [createPointFeature(getFixPosition(fix), { headingDeg })] : [];
  return { id: HEADING_ID, source: createGeoJsonSource(features), layers: HEADING_LAYERS };
}
