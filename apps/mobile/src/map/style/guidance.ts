import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import { createGeoJsonSource, ROUND_LINE_LAYOUT } from './geojson.ts';

/** A dashed line for what has not been walked: the way to a target, or a boundary's closing gap. */
export function buildDashedLineGroup(id: string, line: Position[] | undefined): MapLayerGroup {
  return {
    id,
    source: createGeoJsonSource(
      line ? [{ geometry: { type: 'LineString', coordinates: line } }] : [],
    ),
    layers: [
      {
        id: `${id}-casing`,
        type: 'line',
        source: id,
        layout: ROUND_LINE_LAYOUT,
        paint: { 'line-color': MAP_COLORS.ink, 'line-width': 6.5 },
      },
      {
        id: `${id}-dashes`,
        type: 'line',
        source: id,
        paint: {
          'line-color': MAP_COLORS.selection,
          'line-width': 3,
          'line-dasharray': [1.5, 1.5],
        },
      },
    ],
  };
}
