import {
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  isPositive,
  JoinType,
  PolyTree64,
  type PolyPath64,
} from 'clipper2-ts';
import { calculateBounds, getBoundsCenter, padBoundsM } from './bounds.ts';
import { listChildren, MILLIMETERS_PER_METER, toMeters, toMillimeters } from './clipper.ts';
import { listPaths, listPolygons, listPositions } from './geometry.ts';
import { closeRing, listSegments, openRing, type PlanePoint } from './planar.ts';
import { getTransverseMercator } from './transverse-mercator.ts';
import type { Geometry, Position } from './types.ts';

/** A circle gets 41 vertices, and 0.4% less than its true area. Time grows with the vertex count. */
const ARC_TOLERANCE_RATIO = 0.003;

/** An edge of this length is straight to within a few centimetres in the projection too. */
const MAX_EDGE_DEG = 0.01;

/** At the edge of a result this wide, the projection's scale is off by 1% at most. */
const MAX_WIDTH_DEG = 16;

/** About a millimetre. More digits would only make the stored geometry larger. */
const STEPS_PER_DEGREE = 1e8;

function densifyPath(path: readonly Position[]): Position[] {
  const positions = listSegments(path).flatMap(([[startX, startY], [endX, endY]]) => {
    const length = Math.ceil(Math.hypot(endX - startX, endY - startY) / MAX_EDGE_DEG);
    return Array.from({ length }, (_, index): Position => [
      startX + ((endX - startX) * index) / length,
      startY + ((endY - startY) * index) / length,
    ]);
  });
  return [...positions, ...path.slice(-1)];
}

/** Returns each shell under `node` with its holes, followed by the islands in those holes. */
function collectPolygons(node: PolyPath64): PlanePoint[][][] {
  return listChildren(node).flatMap((shell) => {
    const holes = listChildren(shell);
    return [[shell, ...holes].map(({ poly }) => poly ?? []), ...holes.flatMap(collectPolygons)];
  });
}

function nestRings(rings: PlanePoint[][]): PlanePoint[][][] {
  if (rings.length === 1) return [rings];
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Union, rings, null, tree, FillRule.NonZero);
  return collectPolygons(tree);
}

/** Clipper tells a hole from a shell by its winding, which stored polygons do not guarantee. */
function orientRing(ring: PlanePoint[], ringIndex: number): PlanePoint[] {
  return isPositive(ring) === (ringIndex === 0) ? ring : ring.reverse();
}

/**
 * Returns the area within `distanceM` of `geometry`, measured on the WGS84 ellipsoid. Returns null
 * when that area reaches a pole or spans more than 16° of longitude, or the geometry is degenerate.
 */
export function bufferGeometry(geometry: Geometry, distanceM: number): Geometry | null {
  const bounds = padBoundsM(calculateBounds(listPositions(geometry)), distanceM);
  if (bounds[2] - bounds[0] > MAX_WIDTH_DEG) return null;
  // Whole degrees let the features of a layer share a projection.
  const projection = getTransverseMercator(Math.round(getBoundsCenter(bounds)[0]));
  const toLocal = (position: Position): PlanePoint => toMillimeters(projection.project(position));
  const toPosition = (point: PlanePoint): Position => {
    const [longitude, latitude] = projection.unproject(toMeters(point));
    return [
      Math.round(longitude * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
      Math.round(latitude * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    ];
  };

  const rings = listPolygons(geometry).flatMap((polygon) =>
    polygon.map((ring) => openRing(densifyPath(ring)).map(toLocal)).map(orientRing),
  );
  const [paths, endType] =
    rings.length > 0
      ? [rings, EndType.Polygon]
      : [listPaths(geometry).map((path) => densifyPath(path).map(toLocal)), EndType.Round];
  const distanceMm = distanceM * MILLIMETERS_PER_METER;
  const outlines = inflatePaths(
    paths,
    distanceMm,
    JoinType.Round,
    endType,
    undefined,
    distanceMm * ARC_TOLERANCE_RATIO,
  );
  const polygons = nestRings(outlines).map((polygon) =>
    polygon.map((ring) => closeRing(ring.map(toPosition))),
  );
  if (polygons.length > 1) return { type: 'MultiPolygon', coordinates: polygons };
  return polygons[0] ? { type: 'Polygon', coordinates: polygons[0] } : null;
}
