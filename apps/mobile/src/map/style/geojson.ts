import type { FilterSpecification } from '@maplibre/maplibre-gl-style-spec';
import { serializeGeometry } from '@offline-mapper/core/geo/geometry-json.ts';
import type { Geometry, Position } from '@offline-mapper/core/geo/types.ts';
import type { MapSource } from '../../services/map-view.ts';

export type MapProperties = Record<string, string | number | boolean>;

export interface MapFeature {
  /** A geometry, or one that is already serialized. */
  geometry: Geometry | string;
  properties?: MapProperties;
}

export function createPointFeature(position: Position, properties?: MapProperties): MapFeature {
  return { geometry: { type: 'Point', coordinates: position }, properties };
}

export function createGeoJsonSource(features: readonly MapFeature[]): MapSource {
  const serializedFeatures = features.map(({ geometry, properties = {} }) => {
    const geometryJson = typeof geometry === 'string' ? geometry : serializeGeometry(geometry);
    return `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":${geometryJson}}`;
  });
  return {
    type: 'geojson',
    data: `{"type":"FeatureCollection","features":[${serializedFeatures.join(',')}]}`,
  };
}

function matchGeometryType(type: string): FilterSpecification {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

export const IS_POINT = matchGeometryType('Point');
export const IS_LINE = matchGeometryType('LineString');
export const IS_POLYGON = matchGeometryType('Polygon');

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
