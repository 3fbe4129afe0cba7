import { area } from 'clipper2-ts';
import type { Plane } from './buffer-plane.ts';
import { listPolygons } from './geometry.ts';
import { findLabelPosition } from './label-position.ts';
import { splitPath } from './path-sections.ts';
import { closeRing, type PlanePoint } from './planar.ts';
import { buildRingIndex, listItemsAround } from './ring-index.ts';
import { mapInSteps, STEP_EDGE_COUNT, type Steps } from './steps.ts';
import type { Geometry, Position } from './types.ts';

/** Rounding to millimetres leaves slivers, which have less area than this. */
const MIN_OUTLINE_AREA_MM2 = 100;

const ORIGIN: PlanePoint = { x: 0, y: 0 };

interface MeasuredRing {
  ring: Position[];
  areaMm2: number;
}

/** Positive for a shell. Sums the areas of the fans that the outline's parts form with one point. */
function* calculateSignedAreaMm2(outline: readonly PlanePoint[]): Steps<number> {
  let areaMm2 = 0;
  for (const part of splitPath(outline.concat(outline.slice(0, 1)), STEP_EDGE_COUNT)) {
    yield;
    areaMm2 += area([ORIGIN, ...part]);
  }
  return areaMm2;
}

/** Adds the interior of a polygon to the buffer of its rings, by dropping the outlines inside it. */
export function* dropInteriorOutlines(
  outlines: PlanePoint[][],
  geometry: Geometry,
  plane: Plane,
): Steps<PlanePoint[][]> {
  const rings = listPolygons(geometry).flatMap((polygon) =>
    polygon.map((ring, index) => ({ ring, winding: index === 0 ? 1 : -1 })),
  );
  const index = yield* buildRingIndex(rings, ({ ring }) => ring);
  if (index === null) return outlines;
  const keptOutlines: PlanePoint[][] = [];
  for (const outline of outlines) {
    const ringsAround = outline[0] ? listItemsAround(index, plane.toPosition(outline[0])) : [];
    const windingNumber = ringsAround.reduce((sum, { winding }) => sum + winding, 0);
    if (windingNumber <= 0) keptOutlines.push(outline);
    yield;
  }
  return keptOutlines;
}

/** Returns each shell with its holes. A hole belongs to the smallest shell around it. */
export function* buildPolygons(
  outlines: readonly PlanePoint[][],
  plane: Plane,
): Steps<Position[][][]> {
  const shells: (MeasuredRing & { holes: Position[][] })[] = [];
  const holes: MeasuredRing[] = [];
  for (const outline of outlines) {
    const areaMm2 = yield* calculateSignedAreaMm2(outline);
    if (Math.abs(areaMm2) < MIN_OUTLINE_AREA_MM2) continue;
    const ring = closeRing(yield* mapInSteps(outline, plane.toPosition));
    if (areaMm2 > 0) shells.push({ ring, areaMm2, holes: [] });
    else holes.push({ ring, areaMm2: -areaMm2 });
  }
  const index = holes.length === 0 ? null : yield* buildRingIndex(shells, ({ ring }) => ring);
  for (const hole of holes) {
    // A vertex can lie on a shell. An interior position can lie in an island, which is smaller.
    const position = findLabelPosition({ type: 'Polygon', coordinates: [hole.ring] });
    const [shell] = listItemsAround(index, position)
      .filter(({ areaMm2 }) => areaMm2 > hole.areaMm2)
      .sort((first, second) => first.areaMm2 - second.areaMm2);
    shell?.holes.push(hole.ring);
    yield;
  }
  return shells.map((shell) => [shell.ring, ...shell.holes]);
}
