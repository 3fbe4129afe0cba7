import proj4 from 'proj4';
import type { Datum } from './registry.ts';

/** Maps `[x, y]` to a new pair. The result is not finite where the transformation is undefined. */
export type Transform = (coordinates: number[]) => number[];

function coversPosition(
  shift: readonly number[],
  [longitude = 0, latitude = 0]: number[],
): boolean {
  const [west = 0, south = 0, east = 0, north = 0] = shift;
  const coversLongitude =
    west <= east ? longitude >= west && longitude <= east : longitude >= west || longitude <= east;
  return coversLongitude && latitude >= south && latitude <= north;
}

/**
 * Returns the shift from the datum's longitude and latitude to WGS84, or null when there is none.
 * As in PROJ, each position takes the most accurate shift whose area covers it. A position outside
 * every area takes the most accurate one.
 */
export function createDatumShift({ ellipsoid, shifts }: Omit<Datum, 'names'>): Transform | null {
  const areas = shifts.map((shift) => ({
    shift,
    converter: proj4(`+proj=longlat ${ellipsoid} +towgs84=${shift.slice(4).join(',')}`, 'WGS84'),
  }));
  const [defaultArea] = areas;
  if (defaultArea === undefined) return null;
  return (coordinates) => {
    const area = areas.find(({ shift }) => coversPosition(shift, coordinates)) ?? defaultArea;
    return area.converter.forward(coordinates);
  };
}
