import type { PolyPath64 } from 'clipper2-ts';
import type { PlanePoint } from './planar.ts';

/** Clipper works on integers, so local coordinates are whole millimetres. */
export const MILLIMETERS_PER_METER = 1000;

export function toMillimeters({ x, y }: PlanePoint): PlanePoint {
  return { x: Math.round(x * MILLIMETERS_PER_METER), y: Math.round(y * MILLIMETERS_PER_METER) };
}

export function toMeters({ x, y }: PlanePoint): PlanePoint {
  return { x: x / MILLIMETERS_PER_METER, y: y / MILLIMETERS_PER_METER };
}

/** Returns the holes of a shell, or the shells inside a hole or the tree's root. */
export function listChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}
