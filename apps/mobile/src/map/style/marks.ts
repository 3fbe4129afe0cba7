import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { listMarkPaths } from '@offline-mapper/core/collection/mark-geometry.ts';
import type { MarkContent } from '@offline-mapper/core/model/mark.ts';
import type { MapLayerGroup } from '../../services/map-view.ts';
import { MAP_COLORS } from '../../ui/tokens.ts';
import {
  createGeoJsonSource,
  createPointFeature,
  IS_LINE,
  IS_POINT,
  ROUND_LINE_LAYOUT,
  type MapFeature,
} from './geojson.ts';

const OUTLINE_WIDTH_PX = 1.5;
const HALO_WIDTH_PX = 8;

/** Returns the perceived brightness of a `#RRGGBB` colour, from 0 to 1 (Rec. 601 luma). */
function calculateLuma(color: string): number {
  const getChannel = (index: number): number => parseInt(color.slice(index, index + 2), 16) / 255;
  return 0.299 * getChannel(1) + 0.587 * getChannel(3) + 0.114 * getChannel(5);
}

export function getMarkOutlineColor(color: string): string {
  return calculateLuma(color) > 0.65 ? MAP_COLORS.ink : MAP_COLORS.paper;
}

/** Returns the colour of text or an icon on a background of `color`. */
export function getMarkForegroundColor(color: string): string {
  return calculateLuma(color) > 0.4 ? MAP_COLORS.ink : MAP_COLORS.paper;
}

function createMarkFeatures(mark: MarkContent, zoom: number, isSelected: boolean): MapFeature[] {
  if (mark.kind === 'text') return [];
  const { kind, color, widthPx } = mark;
  const line: MapFeature = {
    geometry: { type: 'MultiLineString', coordinates: listMarkPaths(mark, zoom) },
    properties: { kind, color, widthPx, outlineColor: getMarkOutlineColor(color), isSelected },
  };
  const handlePositions = isSelected && kind === 'arrow' ? mark.geometry.coordinates : [];
  return [line, ...handlePositions.map((position) => createPointFeature(position))];
}

function widenLine(marginPx: number): ExpressionSpecification {
  return ['+', ['get', 'widthPx'], 2 * marginPx];
}

interface MarkGroupOptions {
  /** Sizes the arrowheads. */
  zoom: number;
  /** One of `marks`. It gets a halo and, if it is an arrow, a handle at each end. */
  selectedMark?: MarkContent;
}

/** Draws the arrows and strokes among `marks`. `id` names the group. */
export function buildMarkGroup(
  id: string,
  marks: readonly MarkContent[],
  { zoom, selectedMark }: MarkGroupOptions,
): MapLayerGroup {
  const line = { type: 'line', source: id, filter: IS_LINE, layout: ROUND_LINE_LAYOUT } as const;
  return {
    id,
    source: createGeoJsonSource(
      marks.flatMap((mark) => createMarkFeatures(mark, zoom, mark === selectedMark)),
    ),
    layers: [
      {
        ...line,
        id: `${id}-halo`,
        filter: ['==', ['get', 'isSelected'], true],
        paint: {
          'line-color': MAP_COLORS.selection,
          'line-opacity': 0.7,
          'line-width': widenLine(HALO_WIDTH_PX),
        },
      },
      {
        ...line,
        id: `${id}-outline`,
        paint: { 'line-color': ['get', 'outlineColor'], 'line-width': widenLine(OUTLINE_WIDTH_PX) },
      },
      {
        ...line,
        id: `${id}-line`,
        paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'widthPx'] },
      },
      {
        id: `${id}-handle`,
        type: 'circle',
        source: id,
        filter: IS_POINT,
        paint: {
          'circle-radius': 6,
          'circle-color': MAP_COLORS.selection,
          'circle-stroke-color': MAP_COLORS.ink,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
