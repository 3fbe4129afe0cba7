export const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the same meridian within 180° of `referenceLongitude`. */
export function unwrapLongitude(longitude: number, referenceLongitude: number): number {
  return longitude + 360 * Math.round((referenceLongitude - longitude) / 360);
}

/** Returns the same meridian in [-180, 180). A value in that range is returned unchanged. */
export function wrapLongitude(longitude: number): number {
  // Adding 180 to the largest value below 180 would round up to a whole turn.
  if (longitude >= -180 && longitude < 180) return longitude;
  return longitude - 360 * Math.floor((longitude + 180) / 360);
}
