import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import type { MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import { createGeoJsonSource, IS_POINT, IS_POLYGON, ROUND_LINE_LAYOUT } from './geojson.ts';

/** Draws geometries in the yellow of what is selected or being edited. `id` names the group. */
export function buildSelectionGroup(id: string, geometries: readonly Geometry[]): MapLayerGroup {
  const { selection, ink } = MAP_COLORS;
  return {
    id,
    source: createGeoJsonSource(geometries.map((geometry) => ({ geometry }))),
    layers: [
      {
        id: `${id}-fill`,
        type: 'fill',
        source: id,
        filter: IS_POLYGON,
        paint: { 'fill-color': selection, 'fill-opacity': 0.28 },
      },
      {
        id: `${id}-casing`,
        type: 'line',
        source: id,
        layout: ROUND_LINE_LAYOUT,
        paint: { 'line-color': ink, 'line-width': 6.5 },
      },
      {
        id: `${id}-line`,
        type: 'line',
        source: id,
        layout: ROUND_LINE_LAYOUT,
        paint: { 'line-color': selection, 'line-width': 3 },
      },
      {
        id: `${id}-halo`,
        type: 'circle',
        source: id,
        filter: IS_POINT,
        paint: { 'circle-radius': 22, 'circle-color': selection, 'circle-opacity': 0.38 },
      },
      {
        id: `${id}-point`,
        type: 'circle',
        source: id,
        filter: IS_POINT,
        paint: {
          'circle-radius': 10,
          'circle-color': selection,
          'circle-stroke-color': ink,
          'circle-stroke-width': 3,
        },
      },
      {
        id: `${id}-center`,
        type: 'circle',
        source: id,
        filter: IS_POINT,
        paint: { 'circle-radius': 3, 'circle-color': ink },
      },
    ],
  };
}
