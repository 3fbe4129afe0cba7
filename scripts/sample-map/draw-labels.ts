import { toDegrees } from '@offline-mapper/core/geo/angles.ts';
import type { ContourLabel } from './contours.ts';
import type { Point } from './geometry.ts';
import { sampleGrid } from './grid.ts';
import type { Landscape } from './landscape.ts';
import { HILLS, PLACE_NAMES, RIVER_NAME, type PlaceName } from './layout.ts';
import { COLORS, type Scale } from './style.ts';
import { createElement, drawCircles, formatLine, type Attributes } from './svg.ts';

interface TextStyle {
  /** In units of `Scale.unitM`. */
  size: number;
  minZoom: number;
  attributes: Attributes;
}

const ITALIC = { 'font-style': 'italic', 'font-weight': 500 };

const TEXT_STYLES = {
  village: { size: 23, minZoom: 12, attributes: { fill: COLORS.ink, 'font-weight': 600 } },
  farm: { size: 13, minZoom: 14, attributes: { fill: COLORS.ink, 'font-weight': 500 } },
  wood: { size: 15, minZoom: 13, attributes: { fill: COLORS.woodText, ...ITALIC } },
  lake: {
    size: 14,
    minZoom: 13,
    attributes: { fill: COLORS.waterText, stroke: 'none', ...ITALIC },
  },
  river: { size: 14, minZoom: 14, attributes: { fill: COLORS.waterText, ...ITALIC } },
  hill: { size: 15, minZoom: 13, attributes: { fill: COLORS.ink, ...ITALIC } },
  height: { size: 11, minZoom: 14, attributes: { fill: COLORS.ink, 'font-weight': 500 } },
  contour: {
    size: 10,
    minZoom: 14,
    attributes: { fill: COLORS.contourText, stroke: 'none', ...ITALIC },
  },
} satisfies Record<PlaceName['kind'], TextStyle> & Record<string, TextStyle>;

export function listContourLabels({ contourLabels }: Landscape, { zoom }: Scale): ContourLabel[] {
  return zoom >= TEXT_STYLES.contour.minZoom ? contourLabels : [];
}

export function drawLabels(landscape: Landscape, scale: Scale): string {
  const riverText = createElement(
    'textPath',
    { href: '#river-name', startOffset: '50%' },
    RIVER_NAME.text,
  );
  return [
    ...listContourLabels(landscape, scale).map(({ x, y, angleRad, elevationM }) =>
      drawText(String(elevationM), TEXT_STYLES.contour, scale, {
        y: 3.6 * scale.unitM,
        transform: `translate(${x} ${y}) rotate(${toDegrees(angleRad)})`,
      }),
    ),
    ...HILLS.map((hill) => drawSpotHeight(landscape, hill, scale)),
    ...PLACE_NAMES.map(({ text, kind, x, y }) =>
      drawText(text, TEXT_STYLES[kind], scale, { x, y }),
    ),
    createElement('path', { id: 'river-name', d: formatLine(RIVER_NAME.path), fill: 'none' }),
    drawText(riverText, TEXT_STYLES.river, scale, {}),
  ].join('');
}

function drawSpotHeight(
  { terrain }: Landscape,
  summit: Point & { name?: string },
  scale: Scale,
): string {
  const { x, y, name } = summit;
  const { zoom, unitM } = scale;
  if (zoom < TEXT_STYLES.hill.minZoom) return '';
  const height = sampleGrid(terrain, summit).toFixed(0);
  return [
    drawCircles([summit], 2 * unitM, { fill: COLORS.ink }),
    drawText(height, TEXT_STYLES.height, scale, { x, y: y + 15 * unitM }),
    name ? drawText(name, TEXT_STYLES.hill, scale, { x, y: y - 9 * unitM }) : '',
  ].join('');
}

function drawText(content: string, style: TextStyle, scale: Scale, placement: Attributes): string {
  if (scale.zoom < style.minZoom) return '';
  const attributes = {
    'font-family': 'Inter',
    'font-size': style.size * scale.unitM,
    'text-anchor': 'middle',
    'paint-order': 'stroke',
    stroke: COLORS.halo,
    'stroke-opacity': 0.7,
    'stroke-width': 2.6 * scale.unitM,
    ...style.attributes,
    ...placement,
  };
  return createElement('text', attributes, content);
}
