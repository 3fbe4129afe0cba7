import proj4 from 'proj4';
import { wrapLongitude } from '../angles.ts';
import type { Datum } from './registry.ts';

/** Maps `[x, y]` to a new pair. The result is not finite where the transformation is undefined. */
export type Transform = (coordinates: number[]) => number[];

/** Published areas cut off coasts, islands and border strips, where the same shift still holds. */
const AREA_MARGIN_DEG = 1;

/** Returns how far the position lies outside the shift's area, or 0 when it is inside. */
function getDistanceDeg(shift: readonly number[], longitude: number, latitude: number): number {
  const [west = 0, south = 0, east = 0, north = 0] = shift;
  const halfWidthDeg = (east - west + (east < west ? 360 : 0)) / 2;
  const offsetDeg = Math.abs(wrapLongitude(longitude - west - halfWidthDeg));
  return Math.max(0, offsetDeg - halfWidthDeg, south - latitude, latitude - north);
}

/**
 * Returns the shift from the datum's longitude and latitude to WGS84, or null when there is none.
 * As in PROJ, each position takes the most accurate shift whose area covers it. A position outside
 * every area, where PROJ would apply no shift at all, takes the nearest one within
 * `AREA_MARGIN_DEG`, and is otherwise undefined.
 */
export function createDatumShift({ ellipsoid, shifts }: Omit<Datum, 'names'>): Transform | null {
  const areas = shifts.map((shift) => ({
    shift,
    converter: proj4(`+proj=longlat ${ellipsoid} +towgs84=${shift.slice(4).join(',')}`, 'WGS84'),
  }));
  const [defaultArea] = areas;
  if (defaultArea === undefined) return null;
  return (coordinates) => {
    const [longitude = 0, latitude = 0] = coordinates;
    let nearestArea = defaultArea;
    let minDistanceDeg = Infinity;
    for (const area of areas) {
      const distanceDeg = getDistanceDeg(area.shift, longitude, latitude);
      if (distanceDeg < minDistanceDeg) [nearestArea, minDistanceDeg] = [area, distanceDeg];
      if (distanceDeg === 0) break;
    }
    if (minDistanceDeg > AREA_MARGIN_DEG) return [NaN, NaN];
    return nearestArea.converter.forward(coordinates);
  };
}
