import { toDegrees, toRadians, unwrapLongitude, wrapLongitude } from './angles.ts';
import { EARTH_RADIUS_M } from './distance.ts';
import type { Bounds, Position } from './types.ts';

export function calculateBounds(positions: readonly Position[]): Bounds {
  if (positions.length === 0) throw new RangeError('positions must not be empty');
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  // On an interpreter, an iterator, destructuring and `Math.min` would each slow this loop down.
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index] as Position;
    if (position[0] < west) west = position[0];
    if (position[0] > east) east = position[0];
    if (position[1] < south) south = position[1];
    if (position[1] > north) north = position[1];
  }
  return [west, south, east, north];
}

export function getBoundsCenter([west, south, east, north]: Bounds): Position {
  return [(west + east) / 2, (south + north) / 2];
}

export function shiftBounds([west, south, east, north]: Bounds, offsetDeg: number): Bounds {
  return [west + offsetDeg, south, east + offsetDeg, north];
}

/** Returns the same box with `west` in [-180, 180). */
export function wrapBounds(bounds: Bounds): Bounds {
  return shiftBounds(bounds, wrapLongitude(bounds[0]) - bounds[0]);
}

/** Returns the copy of `bounds`, whole turns east or west, that lies nearest to `reference`. */
export function unwrapBounds(bounds: Bounds, reference: Bounds): Bounds {
  const [longitude] = getBoundsCenter(bounds);
  return shiftBounds(bounds, unwrapLongitude(longitude, getBoundsCenter(reference)[0]) - longitude);
}

/** Returns the box around all of `boxes`, spanning the antimeridian where that is shorter. */
export function unionBounds(boxes: readonly Bounds[]): Bounds | null {
  const [first] = boxes;
  if (first === undefined) return null;
  const corners = boxes.flatMap((box): Position[] => {
    const [west, south, east, north] = unwrapBounds(box, first);
    return [
      [west, south],
      [east, north],
    ];
  });
  return calculateBounds(corners);
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  const [west, south, east, north] = unwrapBounds(second, first);
  return west <= first[2] && east >= first[0] && south <= first[3] && north >= first[1];
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  const [west, south, east, north] = unwrapBounds(inner, outer);
  const containsLongitudes = outer[2] - outer[0] >= 360 || (west >= outer[0] && east <= outer[2]);
  return containsLongitudes && south >= outer[1] && north <= outer[3];
}

/** Returns a box that holds every position within `distanceM` of `bounds`. */
export function padBoundsM([west, south, east, north]: Bounds, distanceM: number): Bounds {
  const heightDeg = toDegrees(distanceM / EARTH_RADIUS_M);
  const maxLatitude = Math.min(90, Math.max(-south, north) + heightDeg);
  const widthDeg = Math.min(180, heightDeg / Math.cos(toRadians(maxLatitude)));
  return [
    west - widthDeg,
    Math.max(-90, south - heightDeg),
    east + widthDeg,
    Math.min(90, north + heightDeg),
  ];
}
