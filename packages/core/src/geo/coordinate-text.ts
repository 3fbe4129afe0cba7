import { wrapLongitude } from './angles.ts';
import { formatMgrs } from './mgrs.ts';
import type { Position } from './types.ts';
import { formatUtm, projectToUtm } from './utm.ts';

export const COORDINATE_FORMATS = ['decimal', 'dms', 'utm', 'mgrs'] as const;

export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

const DECIMAL_PLACES = 6;

function formatAngle(angleDeg: number): string {
  // Rounding first turns a tiny negative value into -0, which toFixed prints without a sign.
  return Number(angleDeg.toFixed(DECIMAL_PLACES)).toFixed(DECIMAL_PLACES);
}

function formatAngles([longitude, latitude]: Position): string[] {
  return [formatAngle(latitude), formatAngle(wrapLongitude(longitude))];
}

/** Returns "51.188956, 4.593808": latitude first, with a decimal point in every locale. */
export function formatDecimalDegrees(position: Position): string {
  return formatAngles(position).join(', ');
}

function formatDmsAngle(angleDeg: number, [positive, negative]: [string, string]): string {
  // Rounding before the split carries 59.999" into the minutes.
  const centiseconds = Math.round(Math.abs(angleDeg) * 360_000);
  const degrees = Math.floor(centiseconds / 360_000);
  const minutes = String(Math.floor(centiseconds / 6000) % 60).padStart(2, '0');
  const seconds = ((centiseconds % 6000) / 100).toFixed(2).padStart(5, '0');
  const hemisphere = angleDeg < 0 && centiseconds > 0 ? negative : positive;
  return `${degrees}°${minutes}'${seconds}"${hemisphere}`;
}

function formatDms([longitude, latitude]: Position): string {
  return `${formatDmsAngle(latitude, ['N', 'S'])} ${formatDmsAngle(wrapLongitude(longitude), ['E', 'W'])}`;
}

/** UTM and MGRS fall back to decimal degrees from 84°N and beyond 80°S. */
export function formatCoordinates(position: Position, format: CoordinateFormat): string {
  if (format === 'dms') return formatDms(position);
  const utm = format === 'decimal' ? null : projectToUtm(position);
  if (utm === null) return formatDecimalDegrees(position);
  return format === 'utm' ? formatUtm(utm) : formatMgrs(utm);
}

/** Returns the position as an RFC 5870 `geo:` URI. */
export function buildGeoUri(position: Position): string {
  return `geo:${formatAngles(position).join(',')}`;
}
