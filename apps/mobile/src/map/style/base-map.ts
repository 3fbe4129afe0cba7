import { getBoundsCenter } from '@offline-mapper/core/geo/bounds.ts';
import { getMinVisibleZoom } from '@offline-mapper/core/map-catalog/map-view.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import type { MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import { createGeoJsonSource, createPointFeature } from './geojson.ts';

export function buildBaseMapGroup(map: BaseMap, path: string): MapLayerGroup {
  const id = `base-map-${map.id}`;
  const { minZoom, maxZoom, tileSize } = map;
  return {
    id,
    source: { type: 'mbtiles', path, minZoom, maxZoom, tileSize },
    layers: [{ id, type: 'raster', source: id, paint: { 'raster-fade-duration': 0 } }],
  };
}

/** Marks where the map lies while the view is too far out for its tiles. */
export function buildBaseMapLocatorGroup(map: BaseMap): MapLayerGroup {
  const id = 'base-map-locator';
  const minVisibleZoom = getMinVisibleZoom(map);
  // MapLibre reads a maxzoom of 0 as no limit.
  const points = minVisibleZoom > 0 ? [createPointFeature(getBoundsCenter(map.bounds))] : [];
  return {
    id,
    source: createGeoJsonSource(points),
    layers: [
      {
        id,
        type: 'circle',
        source: id,
        maxzoom: Math.max(0, minVisibleZoom),
        paint: {
          'circle-radius': 18,
          'circle-color': MAP_COLORS.paper,
          'circle-opacity': 0.5,
          'circle-stroke-color': MAP_COLORS.staleLocation,
          'circle-stroke-width': 2,
        },
      },
    ],
  };
}
