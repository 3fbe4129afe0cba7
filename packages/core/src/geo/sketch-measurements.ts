import { calculatePolygonAreaM2 } from './area.ts';
import { calculatePathLengthM } from './distance.ts';
import { getOutline, isCompleteRing, type Sketch } from './sketch.ts';

/** Returns the length of a line, or the perimeter of a polygon including its holes. */
export function calculateSketchLengthM(sketch: Sketch): number {
  const outlines = sketch.parts.flat().map((path) => getOutline(sketch, path));
  return outlines.reduce((lengthM, outline) => lengthM + calculatePathLengthM(outline), 0);
}

export function calculateSketchAreaM2({ geometryType, parts }: Sketch): number {
  if (geometryType !== 'polygon') return 0;
  const areasM2 = parts.map((rings) => calculatePolygonAreaM2(rings.filter(isCompleteRing)));
  return areasM2.reduce((totalM2, areaM2) => totalM2 + Math.max(0, areaM2), 0);
}
