import { unprojectFromLocal } from './local-plane.ts';
import type { Geometry, Position } from './types.ts';

const VERTEX_COUNT = 48;

/** Returns a polygon for display, accurate for radii up to a few kilometres. */
export function createCircle(center: Position, radiusM: number): Geometry {
  const ring = Array.from({ length: VERTEX_COUNT + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index % VERTEX_COUNT)) / VERTEX_COUNT;
    return unprojectFromLocal(
      { x: radiusM * Math.cos(angleRad), y: radiusM * Math.sin(angleRad) },
      center,
    );
  });
  return { type: 'Polygon', coordinates: [ring] };
}
