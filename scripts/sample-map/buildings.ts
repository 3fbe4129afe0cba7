import {
  createRectangle,
  measureClearanceM,
  measureDistanceM,
  offsetStation,
  sampleStations,
  type Path,
  type Point,
  type Station,
} from './geometry.ts';
import { CHURCH, POWER_LINE, RIVER, ROADS, SETTLEMENTS, STREAMS } from './layout.ts';
import { createRandom, type Random } from './random.ts';

export interface Building {
  center: Station;
  /** Overlapping rectangles that together form the footprint. */
  wings: Path[];
}

const PLOT_WIDTH_M = 13;
const MIN_SPACING_M = 25;
const MIN_CLEARANCE_M = 15;
const CHURCHYARD_RADIUS_M = 42;

/** Lines the roads of each settlement with houses, which thin out towards its edge. */
export function createBuildings(): Building[] {
  const random = createRandom(5);
  const roads = ROADS.map(({ path }) => path);
  const obstacles = [...roads, RIVER, ...STREAMS, sampleStations(POWER_LINE, 8)].flat();
  const sites = ROADS.filter(({ roadClass }) => roadClass !== 'footpath')
    .flatMap(({ path }) => sampleStations(path, PLOT_WIDTH_M))
    .flatMap((station) =>
      [-1, 1].map((side) => offsetStation(station, 0, side * (16 + 26 * random() ** 4))),
    );

  const centers: Station[] = [];
  for (const site of sites) {
    const isVacant =
      measureClearanceM(site, obstacles) > MIN_CLEARANCE_M &&
      measureClearanceM(site, centers) > MIN_SPACING_M &&
      measureDistanceM(site, CHURCH) > CHURCHYARD_RADIUS_M;
    if (isVacant && random() < calculateDensity(site)) centers.push(site);
  }
  return [createChurch(), ...centers.map((center) => createHouse(center, random))];
}

/** Returns 1 at the centre of a settlement and 0 outside all of them. */
function calculateDensity(point: Point): number {
  const densities = SETTLEMENTS.map(
    (settlement) => 1 - (measureDistanceM(point, settlement) / settlement.radiusM) ** 2,
  );
  return Math.max(0, ...densities);
}

function createHouse(site: Station, random: Random): Building {
  const turnRad = (random() < 0.25 ? Math.PI / 2 : 0) + 0.14 * (random() - 0.5);
  const center = { ...site, angleRad: site.angleRad + turnRad };
  const lengthM = 11 + 9 * random();
  const wings = [createRectangle(center, lengthM, 8 + 3 * random())];
  if (random() < 0.4) {
    const alongM = Math.sign(random() - 0.5) * (lengthM / 2 - 3.5);
    const acrossM = Math.sign(random() - 0.5) * 4;
    wings.push(createRectangle(offsetStation(center, alongM, acrossM), 7, 11));
  }
  return { center, wings };
}

function createChurch(): Building {
  const nave = createRectangle(CHURCH, 32, 12);
  const transept = createRectangle(offsetStation(CHURCH, 6, 0), 9, 24);
  return { center: CHURCH, wings: [nave, transept] };
}
