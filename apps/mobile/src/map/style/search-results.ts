import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import { createGeoJsonSource, createPointFeature } from './geojson.ts';

const ID = 'search-results';

export function buildSearchResultGroup(positions: readonly Position[]): MapLayerGroup {
  return {
    id: ID,
    source: createGeoJsonSource(positions.map((position) => createPointFeature(position))),
    layers: [
      {
        id: ID,
        type: 'circle',
        source: ID,
        paint: {
          'circle-radius': 8,
          'circle-color': MAP_COLORS.selection,
          'circle-stroke-color': MAP_COLORS.ink,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
