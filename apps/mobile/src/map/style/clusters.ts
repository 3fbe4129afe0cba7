import type { Cluster } from '@offline-mapper/core/storage/viewport.ts';
import { MAP_FONT_STACK, type MapLayerGroup } from '../../services/map-view.ts';
import { formatNumber } from '../../text/numbers.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import { createGeoJsonSource, createPointFeature } from './geojson.ts';

const ID = 'clusters';

export const MAX_CLUSTER_RADIUS_PX = 28;

const STYLE_LAYERS: MapLayerGroup['layers'] = [
  {
    id: 'cluster-circle',
    type: 'circle',
    source: ID,
    paint: {
      'circle-radius': [
        'step',
        ['get', 'count'],
        14,
        100,
        18,
        1000,
        23,
        10_000,
        MAX_CLUSTER_RADIUS_PX,
      ],
      'circle-color': MAP_COLORS.ink,
      'circle-stroke-color': MAP_COLORS.paper,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'cluster-count',
    type: 'symbol',
    source: ID,
    layout: {
      'text-field': ['get', 'text'],
      'text-font': [MAP_FONT_STACK],
      'text-size': 12,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': MAP_COLORS.paper },
  },
];

export function buildClusterGroup(clusters: readonly Cluster[]): MapLayerGroup {
  const points = clusters.map(({ position, featureCount }) =>
    createPointFeature(position, { count: featureCount, text: formatNumber(featureCount) }),
  );
  return { id: ID, source: createGeoJsonSource(points), layers: STYLE_LAYERS };
}
