import { calculateBounds, getBoundsCenter } from '@offline-mapper/core/geo/bounds.ts';
import { calculateDistanceM } from '@offline-mapper/core/geo/distance.ts';
import { getOuterNormal, type SketchHandle } from '@offline-mapper/core/geo/sketch-handles.ts';
import type { Position, ScreenPoint } from '@offline-mapper/core/geo/types.ts';
import { MAP_FONT_STACK, type MapLayerGroup } from '../../services/map-view.ts';
import { joinQuantity, type Formatter } from '../../text/quantities.ts';
import { LIGHT_COLORS, MAP_COLORS } from '../../ui/tokens.ts';
import { createGeoJsonSource, createPointFeature } from '../style/geojson.ts';
import { LABEL_PAINT } from '../style/labels.ts';

const { ink, paper, selection } = MAP_COLORS;

const HANDLES_ID = 'sketch-handles';
const CUES_ID = 'sketch-cues';
const LABELS_ID = 'sketch-labels';

const CIRCLES = {
  midpoint: { radius: 4, color: ink, strokeColor: selection, strokeWidth: 2 },
  vertex: { radius: 7, color: paper, strokeColor: ink, strokeWidth: 3 },
  snapCasing: { radius: 20, color: 'transparent', strokeColor: ink, strokeWidth: 7 },
  snap: { radius: 22, color: 'transparent', strokeColor: paper, strokeWidth: 3 },
  problem: { radius: 12, color: LIGHT_COLORS.danger, strokeColor: paper, strokeWidth: 2.5 },
};

function createCircleLayer(
  source: string,
  name: keyof typeof CIRCLES,
  kind: string = name,
): MapLayerGroup['layers'][number] {
  const { radius, color, strokeColor, strokeWidth } = CIRCLES[name];
  return {
    id: `${source}-${name}`,
    type: 'circle',
    source,
    filter: ['==', ['get', 'kind'], kind],
    paint: {
      'circle-radius': radius,
      'circle-color': color,
      'circle-stroke-color': strokeColor,
      'circle-stroke-width': strokeWidth,
    },
  };
}

const HANDLE_LAYERS = [
  createCircleLayer(HANDLES_ID, 'midpoint'),
  createCircleLayer(HANDLES_ID, 'vertex'),
];

const CUE_LAYERS: MapLayerGroup['layers'] = [
  createCircleLayer(CUES_ID, 'snapCasing', 'snap'),
  createCircleLayer(CUES_ID, 'snap'),
  createCircleLayer(CUES_ID, 'problem'),
  {
    id: `${CUES_ID}-problem-sign`,
    type: 'symbol',
    source: CUES_ID,
    filter: ['==', ['get', 'kind'], 'problem'],
    layout: {
      'text-field': '!',
      'text-font': [MAP_FONT_STACK],
      'text-size': 18,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': paper },
  },
];

const LABEL_LAYERS: MapLayerGroup['layers'] = [
  {
    id: LABELS_ID,
    type: 'symbol',
    source: LABELS_ID,
    layout: {
      'text-field': ['get', 'text'],
      'text-font': [MAP_FONT_STACK],
      'text-size': 14,
      'text-anchor': ['get', 'anchor'],
      'text-radial-offset': 0.85,
    },
    paint: { ...LABEL_PAINT, 'text-color': selection, 'text-halo-width': 2 },
  },
];

/** The anchors that put a label east, south-east, south and so on of its position. */
const ANCHORS = [
  'left',
  'top-left',
  'top',
  'top-right',
  'right',
  'bottom-right',
  'bottom',
  'bottom-left',
] as const;

function getAnchor(direction: ScreenPoint): string {
  const turnCount = Math.atan2(direction.y, direction.x) / (2 * Math.PI);
  return ANCHORS.at(Math.round(turnCount * ANCHORS.length)) ?? 'left';
}

export function buildHandleGroup(handles: readonly SketchHandle[]): MapLayerGroup {
  const features = handles.map(({ position, kind }) => createPointFeature(position, { kind }));
  return { id: HANDLES_ID, source: createGeoJsonSource(features), layers: HANDLE_LAYERS };
}

/** Rings a vertex that has snapped, and marks where the shape is invalid. */
export function buildCueGroup(cues: Record<'snap' | 'problem', Position | null>): MapLayerGroup {
  const features = Object.entries(cues).flatMap(([kind, position]) =>
    position ? createPointFeature(position, { kind }) : [],
  );
  return { id: CUES_ID, source: createGeoJsonSource(features), layers: CUE_LAYERS };
}

/** Writes each edge's length beside its midpoint, on the side away from the shape's centre. */
export function buildLengthLabelGroup(
  handles: readonly SketchHandle[],
  formatter: Formatter,
): MapLayerGroup {
  const positions = handles.map(({ position }) => position);
  const center: Position =
    handles.length > 0 ? getBoundsCenter(calculateBounds(positions)) : [0, 0];
  const labels = handles
    .filter((handle) => handle.kind === 'midpoint')
    .map(({ position, segment }) =>
      createPointFeature(position, {
        text: joinQuantity(formatter.formatDistance(calculateDistanceM(...segment))),
        anchor: getAnchor(getOuterNormal(segment, center)),
      }),
    );
  return { id: LABELS_ID, source: createGeoJsonSource(labels), layers: LABEL_LAYERS };
}
