import type { Position } from '@offline-mapper/core/geo/types.ts';
import { MAP_FONT_STACK, type MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import { createGeoJsonSource, createPointFeature } from './geojson.ts';

/** A double ring under a pointer. It is hollow, so the feature's own symbol shows through. */
export function buildLandmarkGroup(featureId: string, position: Position): MapLayerGroup {
  const id = `landmark-${featureId}`;
  const { ink, paper } = MAP_COLORS;
  const buildRing = (
    name: string,
    color: string,
    width: number,
  ): MapLayerGroup['layers'][number] => ({
    id: `${id}-${name}`,
    type: 'circle',
    source: id,
    paint: {
      'circle-radius': 14 - width / 2,
      'circle-opacity': 0,
      'circle-stroke-color': color,
      'circle-stroke-width': width,
    },
  });
  return {
    id,
    source: createGeoJsonSource([createPointFeature(position)]),
    layers: [
      buildRing('casing', paper, 6),
      buildRing('ring', ink, 3),
      {
        id: `${id}-pointer`,
        type: 'symbol',
        source: id,
        layout: {
          'text-field': '▲',
          'text-font': [MAP_FONT_STACK],
          'text-size': 22,
          'text-rotate': 180,
          'text-offset': [0, 1.25],
          'text-allow-overlap': true,
          'text-ignore-placement': true,
        },
        paint: { 'text-color': ink, 'text-halo-color': paper, 'text-halo-width': 2 },
      },
    ],
  };
}
