import { createNoise2D } from 'simplex-noise';
import { measureClearanceM, measureDistanceM, type Path, type Point } from './geometry.ts';
import { createGrid, type Grid } from './grid.ts';
import { HILLS, LAKE, RIVER, STREAMS } from './layout.ts';
import { createRandom } from './random.ts';

interface BedPoint extends Point {
  elevationM: number;
}

const FLOODPLAIN_HALF_WIDTH_M = 50;
const UPLAND_HEIGHT_M = 95;
const SUMMIT_RADIUS_M = 30;
const MAX_INCISION_M = 32;
const BANK_SLOPE = 0.33;

const noise = createNoise2D(createRandom(11));
const SHORE = [...RIVER, ...LAKE].filter((_, index) => index % 3 === 0);

/** Returns elevations in metres: hills on both sides of the river, with a valley per stream. */
export function createTerrain(): Grid {
  const beds = STREAMS.map(createBed);
  return createGrid((point) => {
    const uncutM = calculateUncutElevationM(point);
    // Rounding lowers the ground, so it fades out towards the flat valley floor.
    const roundingM = Math.min(30, 0.01 + 0.5 * (uncutM - calculateFloorElevationM(point)));
    return beds.reduce(
      (elevationM, bed) =>
        blendMinimum(elevationM, calculateValleyElevationM(point, bed), roundingM),
      uncutM,
    );
  });
}

/** The floor falls to the west. The lake lies between two contours, so none crosses it. */
export function calculateFloorElevationM({ x }: Point): number {
  return 652 + 0.008 * x;
}

function calculateUncutElevationM(point: Point): number {
  const hillsM = HILLS.reduce((sumM, hill) => {
    // A cone with a rounded tip, which keeps the summit where the layout puts it.
    const distanceM = Math.hypot(measureDistanceM(point, hill), SUMMIT_RADIUS_M);
    return sumM + hill.heightM * Math.exp(-((distanceM / hill.radiusM) ** 1.25));
  }, UPLAND_HEIGHT_M);
  const distanceM = Math.max(0, measureClearanceM(point, SHORE) - FLOODPLAIN_HALF_WIDTH_M);
  const uplandWeight = 1 - Math.exp(-((distanceM / 640) ** 2.3));
  return calculateFloorElevationM(point) + uplandWeight * (hillsM + calculateRoughnessM(point));
}

/** Fractal noise. Its absolute value forms rounded spurs with sharp gullies between them. */
function calculateRoughnessM({ x, y }: Point): number {
  const sampleNoise = (wavelengthM: number): number =>
    noise(x / wavelengthM + wavelengthM, y / wavelengthM);
  const gulliesM = 20 * Math.hypot(sampleNoise(760), 0.1) + 13 * Math.hypot(sampleNoise(380), 0.15);
  return gulliesM - 14 + 2 * sampleNoise(170) + 0.4 * sampleNoise(62);
}

/** Cuts the stream into the slope, deepest in mid-course, and never lets it run uphill. */
function createBed(stream: Path): BedPoint[] {
  let elevationM = Infinity;
  return stream.map((point, index) => {
    const uncutM = calculateUncutElevationM(point);
    const maxIncisionM = MAX_INCISION_M * Math.min(1, 0.2 + index / 30);
    const incisionM = Math.min(maxIncisionM, 0.4 * (uncutM - calculateFloorElevationM(point)));
    elevationM = Math.min(elevationM, uncutM - incisionM);
    return { ...point, elevationM };
  });
}

function calculateValleyElevationM(point: Point, bed: BedPoint[]): number {
  return bed.reduce((minimumM, bedPoint) => {
    const distanceM = measureDistanceM(point, bedPoint);
    return Math.min(minimumM, bedPoint.elevationM + distanceM * (BANK_SLOPE + distanceM / 1500));
  }, Infinity);
}

/** A minimum whose crease is rounded where `a` and `b` differ by less than `width`. */
function blendMinimum(a: number, b: number, width: number): number {
  const overlap = Math.max(0, 1 - Math.abs(a - b) / width);
  return Math.min(a, b) - (overlap ** 2 * width) / 4;
}
