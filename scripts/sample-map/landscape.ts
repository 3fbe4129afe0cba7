import { createBuildings, type Building } from './buildings.ts';
import {
  createContourLabels,
  createContours,
  type Contour,
  type ContourLabel,
} from './contours.ts';
import { offsetStation } from './geometry.ts';
import type { Grid } from './grid.ts';
import { createLandCover, type LandCover } from './land-cover.ts';
import { HILLS, PLACE_NAMES, RIVER, RIVER_NAME, ROADS, STREAMS } from './layout.ts';
import { renderRelief } from './relief.ts';
import { createTerrain } from './terrain.ts';
import { createTrees, type Trees } from './trees.ts';

/** Everything that is derived from the layout, and is the same at every zoom. */
export interface Landscape extends LandCover {
  terrain: Grid;
  reliefPng: Buffer;
  contours: Contour[];
  contourLabels: ContourLabel[];
  buildings: Building[];
  trees: Trees;
}

export async function createLandscape(): Promise<Landscape> {
  const terrain = createTerrain();
  const contours = createContours(terrain);
  const buildings = createBuildings();
  const landCover = createLandCover(terrain, buildings);
  const textExtents = [...PLACE_NAMES, ...HILLS].flatMap(({ x, y }) =>
    [-120, -60, 0, 60, 120].map((alongM) => offsetStation({ x, y, angleRad: 0 }, alongM, -15)),
  );
  const lines = [RIVER, RIVER_NAME.path, ...STREAMS, ...ROADS.map(({ path }) => path)];
  return {
    ...landCover,
    terrain,
    reliefPng: await renderRelief(terrain),
    contours,
    contourLabels: createContourLabels(terrain, contours, [...textExtents, ...lines.flat()]),
    buildings,
    trees: createTrees(landCover, buildings),
  };
}
