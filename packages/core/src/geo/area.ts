import geographiclib from 'geographiclib-geodesic';
import { RADIANS_PER_DEGREE } from './angles.ts';
import { splitPath } from './path-sections.ts';
import { closeRing } from './planar.ts';
import { STEP_EDGE_COUNT, type Steps } from './steps.ts';
import type { Position } from './types.ts';

const { AREA, WGS84 } = geographiclib.Geodesic;

/** The radius of the sphere whose area equals that of the WGS84 ellipsoid. */
const AUTHALIC_RADIUS_M = 6_371_007.180_918;

const ECCENTRICITY = Math.sqrt(WGS84.f * (2 - WGS84.f));

/** About 220 m. Up to here an edge on the authalic sphere is within 0.001 m² of the geodesic. */
const MAX_SHORT_EDGE_DEG = 0.002;

/** About 5 km, and within 3 mm of the geodesic. A large ring of geodesics would take seconds. */
const LARGE_RING_MAX_SHORT_EDGE_DEG = 0.05;
const LARGE_RING_VERTEX_COUNT = 1000;

/** Nearer to a pole, the authalic latitude loses precision. */
const MAX_AUTHALIC_LATITUDE = 89;

/** Returns a value proportional to the ellipsoid's area between the equator and the latitude. */
function calculateZoneArea(latitudeDeg: number): number {
  const sine = Math.sin(latitudeDeg * RADIANS_PER_DEGREE);
  const scaledSine = ECCENTRICITY * sine;
  return sine / (1 - scaledSine * scaledSine) + Math.atanh(scaledSine) / ECCENTRICITY;
}

const HEMISPHERE_ZONE_AREA = calculateZoneArea(90);

/** Returns the tangent of half the authalic latitude. */
function calculateHalfTangent(latitudeDeg: number): number {
  const sine = calculateZoneArea(latitudeDeg) / HEMISPHERE_ZONE_AREA;
  return sine / (1 + Math.sqrt(1 - sine * sine));
}

/**
 * Sums the signed area between each edge of `path` and the equator. For a short edge that is the spherical
 * excess on the authalic sphere, which is many times faster than solving the geodesic. Returns null
 * for a path that comes near a pole or goes around one.
 */
function sumEdgeAreasM2(path: readonly Position[], ringVertexCount: number): number | null {
  let previous = path[0];
  if (previous === undefined) return 0;
  const maxShortEdgeDeg =
    ringVertexCount < LARGE_RING_VERTEX_COUNT ? MAX_SHORT_EDGE_DEG : LARGE_RING_MAX_SHORT_EDGE_DEG;
  let previousTangent = calculateHalfTangent(previous[1]);
  let excessRad = 0;
  let geodesicAreaM2 = 0;
  for (const position of path) {
    if (Math.abs(position[1]) > MAX_AUTHALIC_LATITUDE) return null;
    const widthDeg = position[0] - previous[0];
    const heightDeg = position[1] - previous[1];
    const tangent = calculateHalfTangent(position[1]);
    if (widthDeg * widthDeg + heightDeg * heightDeg <= maxShortEdgeDeg * maxShortEdgeDeg) {
      const slope = (previousTangent + tangent) / (1 + previousTangent * tangent);
      excessRad += 2 * Math.atan(Math.tan((widthDeg * RADIANS_PER_DEGREE) / 2) * slope);
    } else {
      if (Math.abs(widthDeg) >= 180) return null;
      const geodesic = WGS84.Inverse(previous[1], previous[0], position[1], position[0], AREA);
      geodesicAreaM2 += geodesic.S12 ?? 0;
    }
    previous = position;
    previousTangent = tangent;
  }
  return excessRad * AUTHALIC_RADIUS_M ** 2 + geodesicAreaM2;
}

function calculatePolarAreaM2(ring: readonly Position[]): number {
  const polygon = WGS84.Polygon(false);
  for (const [longitude, latitude] of ring) polygon.AddPoint(latitude, longitude);
  return polygon.Compute(false, true).area ?? 0;
}

/** Returns the ring's geodesic area on the WGS84 ellipsoid, whether it is open or closed. */
export function calculateRingAreaM2(ring: readonly Position[]): number {
  return Math.abs(sumEdgeAreasM2(closeRing(ring), ring.length) ?? calculatePolarAreaM2(ring));
}

export function* calculateRingAreaInSteps(ring: readonly Position[]): Steps<number> {
  let areaM2 = 0;
  for (const part of splitPath(closeRing(ring), STEP_EDGE_COUNT)) {
    const partAreaM2 = sumEdgeAreasM2(part, ring.length);
    if (partAreaM2 === null) return Math.abs(calculatePolarAreaM2(ring));
    areaM2 += partAreaM2;
    yield;
  }
  return Math.abs(areaM2);
}

/** Returns the area of the first ring less that of the holes that follow it. */
export function calculatePolygonAreaM2(rings: readonly (readonly Position[])[]): number {
  const [shellAreaM2 = 0, ...holeAreasM2] = rings.map(calculateRingAreaM2);
  return holeAreasM2.reduce((areaM2, holeAreaM2) => areaM2 - holeAreaM2, shellAreaM2);
}
