import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { TrackChunk } from '@offline-mapper/core/storage/track-viewport.ts';
import type { MapLayerGroup } from '../../services/map-view.ts';
import { LIGHT_COLORS, MAP_COLORS } from '../../ui/tokens.ts';
import {
  createGeoJsonSource,
  createPointFeature,
  ROUND_LINE_LAYOUT,
  type MapFeature,
} from './geojson.ts';

const START_ID = 'track-start';
const OPACITY: ExpressionSpecification = ['case', ['==', ['get', 'isDimmed'], true], 0.35, 1];

function buildLineGroup(id: string, features: readonly MapFeature[]): MapLayerGroup {
  return {
    id,
    source: createGeoJsonSource(features),
    layers: [
      {
        id: `${id}-casing`,
        type: 'line',
        source: id,
        // A round cap would cut a white arc into the chunk that this line continues.
        layout: { 'line-join': 'round' },
        paint: { 'line-color': MAP_COLORS.paper, 'line-width': 6.5, 'line-opacity': OPACITY },
      },
      {
        id: `${id}-line`,
        type: 'line',
        source: id,
        layout: ROUND_LINE_LAYOUT,
        paint: { 'line-color': MAP_COLORS.track, 'line-width': 3.5, 'line-opacity': OPACITY },
      },
    ],
  };
}

/** With a `selectedTrackId` the other tracks are dimmed. */
export function buildTrackGroup(
  chunks: readonly TrackChunk[],
  selectedTrackId: string | null,
): MapLayerGroup {
  return buildLineGroup(
    'tracks',
    chunks.map(({ trackId, geometryJson }) => ({
      geometry: geometryJson,
      properties: { isDimmed: selectedTrackId !== null && trackId !== selectedTrackId },
    })),
  );
}

/** The newest points of the active track, which are all that a new point resends. */
export function buildTrackTailGroup(paths: readonly Position[][]): MapLayerGroup {
  return buildLineGroup(
    'track-tail',
    paths.map((coordinates) => ({ geometry: { type: 'LineString', coordinates } })),
  );
}

export function buildTrackStartGroup(position: Position): MapLayerGroup {
  return {
    id: START_ID,
    source: createGeoJsonSource([createPointFeature(position)]),
    layers: [
      {
        id: START_ID,
        type: 'circle',
        source: START_ID,
        paint: {
          'circle-radius': 6,
          'circle-color': LIGHT_COLORS.success,
          'circle-stroke-color': MAP_COLORS.paper,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
