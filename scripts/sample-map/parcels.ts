import { areaD, FillRule, intersectD } from 'clipper2-ts';
import { createRectangle, offsetStation, type Path, type Station } from './geometry.ts';
import type { Random } from './random.ts';

interface BoundingBox {
  /** Points along the longer side. */
  center: Station;
  lengthM: number;
  widthM: number;
}

const MIN_PARCEL_AREA_M2 = 500;
const ANGLE_COUNT = 90;

/**
 * Halves `ring` until each part is under a random limit of one to three times `targetAreaM2`. Cuts
 * are square to the smallest bounding box, so parcels line up with the roads around them.
 */
export function splitIntoParcels(ring: Path, targetAreaM2: number, random: Random): Path[] {
  const areaM2 = areaD(ring);
  // Holes have a negative area and are dropped with the slivers.
  if (areaM2 < MIN_PARCEL_AREA_M2) return [];
  if (areaM2 < targetAreaM2 * (1 + 2 * random())) return [ring];

  const { center, lengthM, widthM } = findSmallestBoundingBox(ring);
  const cut = offsetStation(center, lengthM * 0.3 * (random() - 0.5), 0);
  // Cutting a compact parcel lengthwise gives the strips of ploughed land.
  if (lengthM < 1.5 * widthM && random() < 0.4) cut.angleRad += Math.PI / 2;
  return [-1, 1].flatMap((side) => {
    const half = createRectangle(offsetStation(cut, side * lengthM, 0), 2 * lengthM, 4 * lengthM);
    return intersectD([ring], [half], FillRule.NonZero).flatMap((part) =>
      splitIntoParcels(part, targetAreaM2, random),
    );
  });
}

export function findSmallestBoundingBox(ring: Path): BoundingBox {
  return Array.from({ length: ANGLE_COUNT }, (_, index) =>
    measureBoundingBox(ring, (index / ANGLE_COUNT) * Math.PI),
  )
    .filter((box) => box.lengthM >= box.widthM)
    .reduce((best, box) => (box.lengthM * box.widthM < best.lengthM * best.widthM ? box : best));
}

function measureBoundingBox(ring: Path, angleRad: number): BoundingBox {
  const along = ring.map(({ x, y }) => x * Math.cos(angleRad) + y * Math.sin(angleRad));
  const across = ring.map(({ x, y }) => y * Math.cos(angleRad) - x * Math.sin(angleRad));
  const lengthM = Math.max(...along) - Math.min(...along);
  const widthM = Math.max(...across) - Math.min(...across);
  const center = offsetStation(
    { x: 0, y: 0, angleRad },
    Math.min(...along) + lengthM / 2,
    Math.min(...across) + widthM / 2,
  );
  return { center, lengthM, widthM };
}
