import geographiclib from 'geographiclib-geodesic';
import { toRadians } from './angles.ts';
import type { Position } from './types.ts';

const { WGS84 } = geographiclib.Geodesic;

/** The radius of the sphere whose area equals that of the WGS84 ellipsoid. */
const AUTHALIC_RADIUS_M = 6_371_007.180_918;

const ECCENTRICITY = Math.sqrt(WGS84.f * (2 - WGS84.f));

/** About 220 m. Up to here an edge on the authalic sphere is within 0.001 m² of the geodesic. */
const MAX_SHORT_EDGE_DEG = 0.002;

/** Nearer to a pole, the authalic latitude loses precision. */
const MAX_SHORT_EDGE_LATITUDE = 89;

/** Returns a value proportional to the ellipsoid's area between the equator and the latitude. */
function calculateZoneArea(latitudeDeg: number): number {
  const sine = Math.sin(toRadians(latitudeDeg));
  return sine / (1 - (ECCENTRICITY * sine) ** 2) + Math.atanh(ECCENTRICITY * sine) / ECCENTRICITY;
}

const HEMISPHERE_ZONE_AREA = calculateZoneArea(90);

/**
 * Sums the spherical excess under each edge on the authalic sphere, which is many times faster than
 * solving geodesics. Returns null for a ring where that is not accurate enough.
 */
function calculateShortEdgeAreaM2(ring: readonly Position[]): number | null {
  let previous = ring.at(-1);
  if (previous === undefined) return 0;
  const getHalfTangent = ([, latitude]: Position): number =>
    Math.tan(Math.asin(calculateZoneArea(latitude) / HEMISPHERE_ZONE_AREA) / 2);
  let previousTangent = getHalfTangent(previous);
  let excessRad = 0;
  for (const position of ring) {
    const widthDeg = position[0] - previous[0];
    if (Math.hypot(widthDeg, position[1] - previous[1]) > MAX_SHORT_EDGE_DEG) return null;
    if (Math.abs(position[1]) > MAX_SHORT_EDGE_LATITUDE) return null;
    const tangent = getHalfTangent(position);
    const slope = (previousTangent + tangent) / (1 + previousTangent * tangent);
    excessRad += 2 * Math.atan(Math.tan(toRadians(widthDeg) / 2) * slope);
    previous = position;
    previousTangent = tangent;
  }
  return Math.abs(excessRad) * AUTHALIC_RADIUS_M ** 2;
}

function calculateGeodesicAreaM2(ring: readonly Position[]): number {
  const polygon = WGS84.Polygon(false);
  for (const [longitude, latitude] of ring) polygon.AddPoint(latitude, longitude);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}

/** Returns the ring's geodesic area on the WGS84 ellipsoid, whether it is open or closed. */
export function calculateRingAreaM2(ring: readonly Position[]): number {
  return calculateShortEdgeAreaM2(ring) ?? calculateGeodesicAreaM2(ring);
}

/** Returns the area of the first ring less that of the holes that follow it. */
export function calculatePolygonAreaM2(rings: readonly (readonly Position[])[]): number {
  const [shellAreaM2 = 0, ...holeAreasM2] = rings.map(calculateRingAreaM2);
  return holeAreasM2.reduce((areaM2, holeAreaM2) => areaM2 - holeAreaM2, shellAreaM2);
}
