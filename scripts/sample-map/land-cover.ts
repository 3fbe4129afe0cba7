import {
  areaD,
  differenceD,
  EndType,
  FillRule,
  inflatePathsD,
  JoinType,
  simplifyPathsD,
} from 'clipper2-ts';
import { createNoise2D } from 'simplex-noise';
import type { Building } from './buildings.ts';
import {
  createRectangle,
  measureClearanceM,
  measureDistanceM,
  type Path,
  type Point,
} from './geometry.ts';
import {
  createGrid,
  GRID_EXTENT_M,
  sampleGradient,
  sampleGrid,
  traceRings,
  type Grid,
} from './grid.ts';
import { HILLS, LAKE, PLACE_NAMES, RIVER, ROADS, SETTLEMENTS, STREAMS } from './layout.ts';
import { findSmallestBoundingBox, splitIntoParcels } from './parcels.ts';
import { createRandom } from './random.ts';
import { calculateFloorElevationM } from './terrain.ts';

export type LandUse = 'wheat' | 'barley' | 'meadow' | 'clover' | 'orchard' | 'pasture';

export interface Field {
  ring: Path;
  center: Point;
  /** The direction of the longer side. */
  angleRad: number;
  landUse: LandUse;
}

export interface LandCover {
  /** Positive inside the woods. */
  woodScores: Grid;
  woods: Path[];
  gardens: Path[];
  fields: Field[];
}

const FIELD_AREA_M2 = 7500;
const MIN_WOOD_AREA_M2 = 5000;
/** Land that is higher above the valley floor is pasture. */
const MAX_ARABLE_HEIGHT_M = 55;
const ORCHARD_RANGE_M = 90;
const ARABLE_USES: LandUse[] = ['wheat', 'barley', 'meadow', 'meadow', 'clover'];

const noise = createNoise2D(createRandom(23));

export function createLandCover(terrain: Grid, buildings: Building[]): LandCover {
  const woodScores = createGrid((point) => calculateWoodScore(terrain, point));
  const woods = simplifyPathsD(traceRings(woodScores, 0), 2.5).filter(
    (ring) => Math.abs(areaD(ring)) > MIN_WOOD_AREA_M2,
  );
  const plots = buildings.map(({ center }) => createRectangle(center, 36, 40));
  // Growing and then shrinking the plots closes the gaps between neighbours.
  const gardens = inflateRings(inflateRings(plots, 22), -22);

  const random = createRandom(3);
  const houses = buildings.map(({ center }) => center);
  const fields = createFarmland(woods, gardens)
    .flatMap((block) => splitIntoParcels(block, FIELD_AREA_M2, random))
    .map((ring): Field => {
      const { angleRad, ...center } = findSmallestBoundingBox(ring).center;
      const isOrchard = measureClearanceM(center, houses) < ORCHARD_RANGE_M && random() < 0.3;
      const arableUse = ARABLE_USES[Math.floor(random() * ARABLE_USES.length)] ?? 'meadow';
      const isArable = measureHeightM(terrain, center) < MAX_ARABLE_HEIGHT_M;
      const lowlandUse = isOrchard ? 'orchard' : arableUse;
      return { ring, center, angleRad, landUse: isArable ? lowlandUse : 'pasture' };
    });
  return { woodScores, woods, gardens, fields };
}

function measureHeightM(terrain: Grid, point: Point): number {
  return sampleGrid(terrain, point) - calculateFloorElevationM(point);
}

/** Woods favour steep ground and their own names, and avoid summits and settlements. */
function calculateWoodScore(terrain: Grid, point: Point): number {
  const { x, y } = point;
  const calculateProximity = (target: Point, radiusM: number): number =>
    Math.exp(-((measureDistanceM(point, target) / radiusM) ** 2));
  const gradient = sampleGradient(terrain, point);
  const terms = [
    -0.76,
    1.3 * Math.hypot(gradient.x, gradient.y),
    0.55 * Math.min(1, measureHeightM(terrain, point) / 90),
    0.42 * noise(x / 620, y / 620) + 0.16 * noise(x / 210, y / 210) + 0.04 * noise(x / 70, y / 70),
    ...HILLS.map((hill) => -0.9 * calculateProximity(hill, 170)),
    ...SETTLEMENTS.map((site) => -calculateProximity(site, site.radiusM + 60)),
    ...PLACE_NAMES.filter(({ kind }) => kind === 'wood').map((name) =>
      calculateProximity(name, 200),
    ),
  ];
  return terms.reduce((sum, term) => sum + term);
}

/** Returns the blocks of open land between roads, watercourses, woods and gardens. */
function createFarmland(woods: Path[], gardens: Path[]): Path[] {
  const roads = ROADS.filter(({ roadClass }) => roadClass !== 'footpath').map(({ path }) => path);
  const exclusions = [
    woods,
    gardens,
    inflateLines(roads, 5),
    inflateLines(STREAMS, 3),
    inflateLines([RIVER], 24),
    inflateRings([LAKE], 24),
  ];
  const sheet = createRectangle(
    { x: 0, y: 0, angleRad: 0 },
    GRID_EXTENT_M - 40,
    GRID_EXTENT_M - 40,
  );
  const blocks = exclusions.reduce(
    (remainder, exclusion) => differenceD(remainder, exclusion, FillRule.EvenOdd),
    [sheet],
  );
  return simplifyPathsD(blocks, 0.6);
}

function inflateRings(rings: Path[], distanceM: number): Path[] {
  return inflatePathsD(rings, distanceM, JoinType.Miter, EndType.Polygon);
}

function inflateLines(lines: Path[], distanceM: number): Path[] {
  return inflatePathsD(lines, distanceM, JoinType.Miter, EndType.Butt);
}
