import { drawContours, drawLandCover, drawRelief, drawTrees, drawWater } from './draw-ground.ts';
import { drawLabels, listContourLabels } from './draw-labels.ts';
import { drawBuildings, drawRoads } from './draw-structures.ts';
import type { Landscape } from './landscape.ts';
import { NORTH_WEST, SOUTH_EAST } from './projection.ts';
import { createScale } from './style.ts';
import { createElement } from './svg.ts';

/** Returns the SVG elements of the whole sheet at `zoom`, in sheet coordinates. */
export function drawSheet(landscape: Landscape, zoom: number): string {
  const scale = createScale(zoom);
  const layers = [
    drawLandCover(landscape, scale),
    drawRelief(landscape),
    drawContours(landscape, listContourLabels(landscape, scale), scale),
    drawWater(scale),
    drawTrees(landscape, scale),
    drawRoads(scale),
    drawBuildings(landscape, scale),
    drawLabels(landscape, scale),
  ];
  const outline = createElement('rect', {
    ...NORTH_WEST,
    width: SOUTH_EAST.x - NORTH_WEST.x,
    height: SOUTH_EAST.y - NORTH_WEST.y,
  });
  const attributes = {
    'clip-path': 'url(#sheet)',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return (
    createElement('clipPath', { id: 'sheet' }, outline) +
    createElement('g', attributes, layers.join(''))
  );
}
