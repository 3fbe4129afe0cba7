import { calculateRingAreaInSteps } from './area.ts';
import { calculatePathLengthM } from './distance.ts';
import { listPolygons } from './geometry.ts';
import { splitPath } from './path-sections.ts';
import { STEP_EDGE_COUNT, type Steps } from './steps.ts';
import type { Geometry, Position } from './types.ts';

/** Returns the total length of `paths`, in metres. */
export function* calculateLengthInSteps(paths: readonly (readonly Position[])[]): Steps<number> {
  let lengthM = 0;
  for (const path of paths) {
    for (const part of splitPath(path, STEP_EDGE_COUNT)) {
      lengthM += calculatePathLengthM(part);
      yield;
    }
  }
  return lengthM;
}

/** Like `calculateAreaM2`. */
export function* calculateAreaInSteps(geometry: Geometry): Steps<number> {
  let areaM2 = 0;
  for (const rings of listPolygons(geometry)) {
    for (const [ringIndex, ring] of rings.entries()) {
      areaM2 += (ringIndex === 0 ? 1 : -1) * (yield* calculateRingAreaInSteps(ring));
    }
  }
  return areaM2;
}
