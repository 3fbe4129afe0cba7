import type { LandUse } from './land-cover.ts';

/** Muted, so that a project's purple, teal and red features stand out. */
export const COLORS = {
  paper: '#F1F3DC',
  garden: '#F5EBDD',
  fieldBoundary: '#ADB08C',
  wood: '#C3DCAA',
  woodEdge: '#8FB673',
  tree: '#7FAA66',
  treeCrown: '#B2D193',
  contour: '#B0814F',
  contourText: '#94642F',
  water: '#BCDFF2',
  waterEdge: '#4A97C9',
  waterText: '#2470A3',
  woodText: '#41693A',
  ink: '#33363A',
  building: '#625C5A',
  roadCasing: '#5C5A56',
  mainRoad: '#FBDDA0',
  lane: '#FFFFFF',
  halo: '#FAF9F0',
};

export const LAND_USE_COLORS: Record<LandUse, string> = {
  wheat: '#F6EDC8',
  barley: '#F8F4DF',
  meadow: '#EAF0D3',
  clover: '#DFEAC6',
  orchard: '#E6EFCF',
  pasture: COLORS.paper,
};

export interface Scale {
  zoom: number;
  /** The unit of line widths and font sizes. */
  unitM: number;
}

/** Symbols grow by 1.25 per zoom on the screen, while the ground doubles. */
export function createScale(zoom: number): Scale {
  return { zoom, unitM: 0.62 * 1.6 ** (17 - zoom) };
}
