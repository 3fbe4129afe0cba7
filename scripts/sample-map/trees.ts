import { pointInPolygonD, PointInPolygonResult } from 'clipper2-ts';
import type { Building } from './buildings.ts';
import {
  closeRing,
  measureClearanceM,
  measureDistanceM,
  offsetStation,
  sampleStations,
  type Path,
  type Point,
} from './geometry.ts';
import { GRID_EXTENT_M, sampleGrid } from './grid.ts';
import type { Field, LandCover } from './land-cover.ts';
import { CHURCH, LAKE, RIVER, ROADS, STREAMS } from './layout.ts';
import { createRandom, type Random } from './random.ts';

export interface Trees {
  /** Symbols scattered over the woods. */
  woodland: Point[];
  /** Trees on river banks, along field boundaries and in gardens. */
  solitary: Point[];
  orchard: Point[];
}

const WOODLAND_SPACING_M = 42;
const ORCHARD_SPACING_M = 14;

export function createTrees(landCover: LandCover, buildings: Building[]): Trees {
  const random = createRandom(17);
  const lines = [...ROADS.map(({ path }) => path), RIVER, ...STREAMS].flat();
  const houses = buildings.map(({ center }) => center);
  const isClear = (point: Point): boolean =>
    measureClearanceM(point, lines) > 11 &&
    measureClearanceM(point, houses) > 16 &&
    measureDistanceM(point, CHURCH) > 30 &&
    !containsPoint(LAKE, point);

  const banks = sampleStations(RIVER, 13).flatMap((station) =>
    [-1, 1].map((side) => offsetStation(station, 0, side * (13 + 6 * random()))),
  );
  const gardens = houses.map((house) =>
    offsetStation({ ...house, angleRad: 2 * Math.PI * random() }, 19, 0),
  );
  const hedgerows = landCover.fields
    .filter(({ landUse }) => landUse !== 'pasture' && random() < 0.3)
    .flatMap(({ ring }) => sampleStations(ring, 11).slice(2, 14));

  return {
    woodland: scatterPoints(random).filter(
      (point) => sampleGrid(landCover.woodScores, point) > 0.08 && isClear(point),
    ),
    solitary: [...banks.filter(() => random() < 0.4), ...gardens, ...hedgerows].filter(isClear),
    orchard: landCover.fields.filter(({ landUse }) => landUse === 'orchard').flatMap(plantOrchard),
  };
}

function containsPoint(ring: Path, point: Point): boolean {
  return pointInPolygonD(point, ring) === PointInPolygonResult.IsInside;
}

/** Returns a square lattice with `origin` at its centre. */
function createLattice(origin: Point, angleRad: number, spacingM: number, sizeM: number): Point[] {
  const count = Math.ceil(sizeM / spacingM);
  const offsetsM = Array.from({ length: count }, (_, index) => (index - count / 2) * spacingM);
  return offsetsM.flatMap((alongM) =>
    offsetsM.map((acrossM) => offsetStation({ ...origin, angleRad }, alongM, acrossM)),
  );
}

function scatterPoints(random: Random): Point[] {
  const getJitterM = (): number => 0.65 * WOODLAND_SPACING_M * (random() - 0.5);
  return createLattice({ x: 0, y: 0 }, 0, WOODLAND_SPACING_M, GRID_EXTENT_M).map(({ x, y }) => ({
    x: x + getJitterM(),
    y: y + getJitterM(),
  }));
}

function plantOrchard({ ring, center, angleRad }: Field): Point[] {
  const boundary = sampleStations(closeRing(ring), 3);
  return createLattice(center, angleRad, ORCHARD_SPACING_M, 300).filter(
    (point) => containsPoint(ring, point) && measureClearanceM(point, boundary) > 5,
  );
}
