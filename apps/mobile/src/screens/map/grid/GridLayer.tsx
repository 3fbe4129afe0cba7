import { useMemo } from 'react';
import { useMapLayerGroup } from '../../../map/map-context.ts';
import { createGeoJsonSource } from '../../../map/style/geojson.ts';
import { useViewportArea, type ViewportArea } from '../../../map/viewport-area.ts';
import type { MapLayerGroup } from '../../../services/map-view.ts';
import { useColors } from '../../../ui/theme.ts';
import { listGridLines } from './grid-lines.ts';

const GROUP_ID = 'grid';

/** Further out, the world overview has outlines in most views. */
const MIN_ZOOM = 8;

function buildGridGroup(area: ViewportArea, color: string): MapLayerGroup {
  const coordinates = listGridLines(area);
  return {
    id: GROUP_ID,
    source: createGeoJsonSource([{ geometry: { type: 'MultiLineString', coordinates } }]),
    layers: [
      {
        id: GROUP_ID,
        type: 'line',
        source: GROUP_ID,
        paint: { 'line-color': color, 'line-opacity': 0.08, 'line-width': 1 },
      },
    ],
  };
}

/** Graph paper for a project without a base map, where a pan or a zoom would otherwise not show. */
export function GridLayer(): null {
  const area = useViewportArea();
  const color = useColors().text;
  useMapLayerGroup(
    'baseMap',
    useMemo(() => (area.zoom < MIN_ZOOM ? null : buildGridGroup(area, color)), [area, color]),
  );
  return null;
}
