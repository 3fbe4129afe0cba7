import { toRadians } from '@offline-mapper/core/geo/angles.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';

/** The length of one degree of a great circle. */
const DEGREE_M = 111_195;

const lengthFormat = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 2 });

export function formatLength(lengthM: number): string {
  if (lengthM < 1) return `${lengthFormat.format(lengthM * 100)} cm`;
  if (lengthM < 1000) return `${lengthFormat.format(lengthM)} m`;
  return `${lengthFormat.format(lengthM / 1000)} km`;
}

/** Returns "1.2 km × 800 m". */
export function formatExtent([west, south, east, north]: Bounds): string {
  const widthM = (east - west) * DEGREE_M * Math.cos(toRadians((south + north) / 2));
  return `${formatLength(widthM)} × ${formatLength((north - south) * DEGREE_M)}`;
}
