import { createRectangle, type Point } from './geometry.ts';
import { GRID_EXTENT_M } from './grid.ts';
import type { Landscape } from './landscape.ts';
import { LAKE, RIVER, STREAMS } from './layout.ts';
import { COLORS, LAND_USE_COLORS, type Scale } from './style.ts';
import {
  createElement,
  drawCircles,
  drawLines,
  drawRings,
  formatCircle,
  formatLine,
} from './svg.ts';

const RIVER_WIDTH_M = 11;
const GRID_OUTLINE = createRectangle({ x: 0, y: 0, angleRad: 0 }, GRID_EXTENT_M, GRID_EXTENT_M);

export function drawLandCover({ fields, gardens, woods }: Landscape, { unitM }: Scale): string {
  const boundary = { stroke: COLORS.fieldBoundary, 'stroke-width': Math.min(0.6 * unitM, 1.1) };
  return [
    drawRings([GRID_OUTLINE], { fill: COLORS.paper }),
    drawLines([RIVER, LAKE], LAND_USE_COLORS.clover, 48),
    ...fields
      .filter(({ landUse }) => landUse !== 'pasture')
      .map(({ ring, landUse }) =>
        drawRings([ring], { fill: LAND_USE_COLORS[landUse], ...boundary }),
      ),
    drawRings(gardens, { fill: COLORS.garden, ...boundary }),
    drawRings(woods, { fill: COLORS.wood, stroke: COLORS.woodEdge, 'stroke-width': 0.7 * unitM }),
  ].join('');
}

export function drawRelief({ reliefPng }: Landscape): string {
  return createElement('image', {
    x: -GRID_EXTENT_M / 2,
    y: -GRID_EXTENT_M / 2,
    width: GRID_EXTENT_M,
    height: GRID_EXTENT_M,
    href: `data:image/png;base64,${reliefPng.toString('base64')}`,
  });
}

/** Index contours are interrupted at each of `labelCenters`. */
export function drawContours(
  { contours }: Landscape,
  labelCenters: Point[],
  { zoom, unitM }: Scale,
): string {
  const indexRings = contours.filter(({ isIndex }) => isIndex).flatMap(({ rings }) => rings);
  const otherRings = contours.filter(({ isIndex }) => !isIndex).flatMap(({ rings }) => rings);
  const gaps = labelCenters.map((center) => formatCircle(center, 12 * unitM)).join('');
  const clip = createElement('path', {
    d: `${formatLine(GRID_OUTLINE)}Z${gaps}`,
    'clip-rule': 'evenodd',
  });
  return [
    createElement('clipPath', { id: 'label-gaps' }, clip),
    zoom >= 13
      ? drawLines(otherRings, COLORS.contour, 0.65 * unitM, { 'stroke-opacity': 0.65 })
      : '',
    drawLines(indexRings, COLORS.contour, 1.25 * unitM, {
      'stroke-opacity': 0.8,
      'clip-path': 'url(#label-gaps)',
    }),
  ].join('');
}

export function drawTrees({ trees }: Landscape, { zoom, unitM }: Scale): string {
  if (zoom < 14) return '';
  const outline = { stroke: COLORS.tree, 'stroke-width': Math.min(0.7 * unitM, 1) };
  const sizeM = 2.2 + 1.7 * unitM;
  const conifers = trees.woodland.map(({ x, y }) => [
    { x, y: y - 1.3 * sizeM },
    { x: x + 0.75 * sizeM, y: y + 0.7 * sizeM },
    { x: x - 0.75 * sizeM, y: y + 0.7 * sizeM },
  ]);
  return [
    zoom >= 15 ? drawRings(conifers, { fill: COLORS.tree, 'fill-opacity': 0.6 }) : '',
    drawCircles(trees.solitary, 3.6, { fill: COLORS.treeCrown, ...outline }),
    drawCircles(trees.orchard, 2, { fill: COLORS.tree, 'fill-opacity': 0.8 }),
  ].join('');
}

export function drawWater({ unitM }: Scale): string {
  const edgeWidthM = 1.7 * unitM;
  // Each stream widens in steps, as ever shorter parts of its lower course are drawn over it.
  const streams = [0, 0.15, 0.35, 0.6].map((startFraction) =>
    drawLines(
      STREAMS.map((stream) => stream.slice(startFraction * stream.length)),
      COLORS.waterEdge,
      (0.9 + 1.6 * startFraction) * unitM,
    ),
  );
  return [
    ...streams,
    drawLines([RIVER], COLORS.waterEdge, RIVER_WIDTH_M + edgeWidthM),
    drawLines([LAKE], COLORS.waterEdge, edgeWidthM),
    drawLines([RIVER], COLORS.water, RIVER_WIDTH_M),
    drawRings([LAKE], { fill: COLORS.water }),
  ].join('');
}
