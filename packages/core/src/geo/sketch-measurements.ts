import { calculatePolygonAreaM2 } from './area.ts';
import { calculateLengthInSteps } from './measure-steps.ts';
import { getOutline, isCompleteRing, type Sketch } from './sketch.ts';
import type { Steps } from './steps.ts';

/** Returns the length of a line, or the perimeter of a polygon including its holes. */
export function calculateSketchLengthInSteps(sketch: Sketch): Steps<number> {
  return calculateLengthInSteps(sketch.parts.flat().map((path) => getOutline(sketch, path)));
}

export function calculateSketchAreaM2({ geometryType, parts }: Sketch): number {
  if (geometryType !== 'polygon') return 0;
  const areasM2 = parts.map((rings) => calculatePolygonAreaM2(rings.filter(isCompleteRing)));
  return areasM2.reduce((totalM2, areaM2) => totalM2 + Math.max(0, areaM2), 0);
}
