import {
  measureClearanceM,
  sampleStations,
  type Path,
  type Point,
  type Station,
} from './geometry.ts';
import { sampleGradient, traceRings, type Grid } from './grid.ts';
import { SOUTH_EAST } from './projection.ts';

export interface Contour {
  elevationM: number;
  isIndex: boolean;
  rings: Path[];
}

export interface ContourLabel extends Station {
  elevationM: number;
}

const INTERVAL_M = 10;
const INDEX_INTERVAL_M = 50;
const LABEL_SPACING_M = 330;
const LABEL_CLEARANCE_M = 45;
const LABEL_MARGIN_M = 70;

export function createContours(terrain: Grid): Contour[] {
  const minimumM = terrain.reduce((a, b) => Math.min(a, b));
  const maximumM = terrain.reduce((a, b) => Math.max(a, b));
  const contours: Contour[] = [];
  const lowestM = Math.ceil(minimumM / INTERVAL_M) * INTERVAL_M;
  for (let elevationM = lowestM; elevationM < maximumM; elevationM += INTERVAL_M) {
    const isIndex = elevationM % INDEX_INTERVAL_M === 0;
    contours.push({ elevationM, isIndex, rings: traceRings(terrain, elevationM) });
  }
  return contours;
}

/** Labels index contours where they run straight, clear of `obstacles` and of the sheet's edge. */
export function createContourLabels(
  terrain: Grid,
  contours: Contour[],
  obstacles: Point[],
): ContourLabel[] {
  const labels: ContourLabel[] = [];
  for (const { elevationM, rings } of contours.filter(({ isIndex }) => isIndex)) {
    for (const station of rings.flatMap(findStraightStations)) {
      const isClear =
        Math.max(Math.abs(station.x), Math.abs(station.y)) < SOUTH_EAST.x - LABEL_MARGIN_M &&
        measureClearanceM(station, labels) > LABEL_SPACING_M &&
        measureClearanceM(station, obstacles) > LABEL_CLEARANCE_M;
      if (!isClear) continue;
      const gradient = sampleGradient(terrain, station);
      // Parallel to the contour and never upside down.
      labels.push({ ...station, angleRad: Math.atan(-gradient.x / gradient.y), elevationM });
    }
  }
  return labels;
}

function findStraightStations(ring: Path): Station[] {
  return sampleStations(ring, 20).filter((station, index, stations) =>
    [stations[index - 1], stations[index + 1]].every(
      (neighbor) => neighbor && Math.cos(neighbor.angleRad - station.angleRad) > 0.98,
    ),
  );
}
