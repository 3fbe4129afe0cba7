import geographiclib from 'geographiclib-geodesic';
import type { Position } from './types.ts';

/** Returns the ring's geodesic area on the WGS84 ellipsoid, whether it is open or closed. */
export function calculateRingAreaM2(ring: readonly Position[]): number {
  const polygon = geographiclib.Geodesic.WGS84.Polygon(false);
  for (const [longitude, latitude] of ring) polygon.AddPoint(latitude, longitude);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}

/** Returns the area of the first ring less that of the holes that follow it. */
export function calculatePolygonAreaM2(rings: readonly (readonly Position[])[]): number {
  const [shellAreaM2 = 0, ...holeAreasM2] = rings.map(calculateRingAreaM2);
  return holeAreasM2.reduce((areaM2, holeAreaM2) => areaM2 - holeAreaM2, shellAreaM2);
}
