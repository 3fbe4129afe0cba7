import { findLabelPosition } from '@offline-mapper/core/geo/label-position.ts';
import { formatTitleValue } from '@offline-mapper/core/model/feature.ts';
import { MAP_FONT_STACK, type MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import type { DrawnFeature } from './features.ts';
import { createGeoJsonSource, createPointFeature } from './geojson.ts';

const ID = 'labels';
const MAX_LABEL_LENGTH = 40;

/** White on a dark halo reads on imagery and on a topographic sheet. */
export const LABEL_PAINT = {
  'text-color': MAP_COLORS.paper,
  'text-halo-color': MAP_COLORS.ink,
  'text-halo-width': 1.5,
};

const STYLE_LAYERS: MapLayerGroup['layers'] = [
  {
    id: ID,
    type: 'symbol',
    source: ID,
    minzoom: 12,
    layout: {
      'text-field': ['get', 'text'],
      'text-font': [MAP_FONT_STACK],
      'text-size': 13,
      'text-padding': 6,
      'text-anchor': ['case', ['==', ['get', 'isCentered'], true], 'center', 'top'],
      'text-offset': [
        'case',
        ['==', ['get', 'isCentered'], true],
        ['literal', [0, 0]],
        ['literal', [0, 1]],
      ],
    },
    paint: LABEL_PAINT,
  },
];

function shortenLabel(text: string): string {
  const characters = [...text];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH).join('')}…`
    : text;
}

/**
 * Labels have their own source, because a missing glyph blanks every layer of its source. Of two
 * that collide, the earlier in `features` is shown.
 */
export function buildLabelGroup(features: readonly DrawnFeature[]): MapLayerGroup {
  const labels = features.flatMap(({ layer, titleValue, geometryJson }) => {
    const title = layer.hasLabels ? formatTitleValue(layer, titleValue) : null;
    if (title === null) return [];
    return createPointFeature(findLabelPosition(JSON.parse(geometryJson)), {
      text: shortenLabel(title),
      isCentered: layer.geometryType === 'polygon',
    });
  });
  return { id: ID, source: createGeoJsonSource(labels), layers: STYLE_LAYERS };
}
