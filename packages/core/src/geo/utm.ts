import { wrapLongitude } from './angles.ts';
import { getTransverseMercator, type TransverseMercator } from './transverse-mercator.ts';
import type { Position } from './types.ts';

export interface UtmCoordinates {
  zone: number;
  /** The letter of the latitude band. N and later letters are north of the equator. */
  band: string;
  eastingM: number;
  northingM: number;
}

/** Bands of 8° from 80°S. X has 12°. */
const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const BAND_HEIGHT_DEG = 8;
const MIN_LATITUDE = -80;
const MAX_LATITUDE = 84;

/** The centre of a 100 km MGRS square can lie this far outside the band that names it. */
const BAND_TOLERANCE_DEG = 0.5;

const SCALE_FACTOR = 0.9996;
const FALSE_EASTING_M = 500_000;
const SOUTHERN_FALSE_NORTHING_M = 10_000_000;

const UTM_PATTERN =
  /^(?:UTM )?(\d{1,2}) ?([C-HJ-NP-X]),? (\d{6,7}(?:\.\d+)?)(?: ?M? ?E)?(?:,? |,)(\d{1,8}(?:\.\d+)?)(?: ?M? ?N)?$/;

function getZone(longitude: number, band: string): number {
  const isNorway = band === 'V' && longitude >= 3 && longitude < 12;
  if (isNorway) return 32;
  // Svalbard has only the odd zones 31 to 37, widened to 12°.
  const isSvalbard = band === 'X' && longitude >= 0 && longitude < 42;
  if (isSvalbard) return 31 + 2 * Math.floor((longitude + 3) / 12);
  return Math.floor(longitude / 6) + 31;
}

function getZoneProjection(zone: number): TransverseMercator {
  return getTransverseMercator(zone * 6 - 183);
}

function getFalseNorthingM(band: string): number {
  return band < 'N' ? SOUTHERN_FALSE_NORTHING_M : 0;
}

/** Returns null in the polar regions, which UTM does not cover. */
export function projectToUtm(position: Position): UtmCoordinates | null {
  const latitude = position[1];
  if (latitude < MIN_LATITUDE || latitude >= MAX_LATITUDE) return null;
  const bandIndex = Math.floor(latitude / BAND_HEIGHT_DEG) - MIN_LATITUDE / BAND_HEIGHT_DEG;
  const band = BANDS.charAt(Math.min(bandIndex, BANDS.length - 1));
  const zone = getZone(wrapLongitude(position[0]), band);
  const { x, y } = getZoneProjection(zone).project(position);
  return {
    zone,
    band,
    eastingM: FALSE_EASTING_M + x * SCALE_FACTOR,
    northingM: getFalseNorthingM(band) + y * SCALE_FACTOR,
  };
}

function unprojectFromUtm({ zone, band, eastingM, northingM }: UtmCoordinates): Position | null {
  const isOnGrid =
    zone >= 1 &&
    zone <= 60 &&
    eastingM < 2 * FALSE_EASTING_M &&
    northingM <= SOUTHERN_FALSE_NORTHING_M;
  if (!isOnGrid) return null;
  const [longitude, latitude] = getZoneProjection(zone).unproject({
    x: (eastingM - FALSE_EASTING_M) / SCALE_FACTOR,
    y: (northingM - getFalseNorthingM(band)) / SCALE_FACTOR,
  });
  return [wrapLongitude(longitude), latitude];
}

/** Returns null when the coordinates are off the grid or outside their band. */
export function unprojectInBand(coordinates: UtmCoordinates): Position | null {
  const position = unprojectFromUtm(coordinates);
  if (position === null) return null;
  const south = MIN_LATITUDE + BANDS.indexOf(coordinates.band) * BAND_HEIGHT_DEG;
  const north = coordinates.band === 'X' ? MAX_LATITUDE : south + BAND_HEIGHT_DEG;
  const isInBand =
    position[1] >= south - BAND_TOLERANCE_DEG && position[1] <= north + BAND_TOLERANCE_DEG;
  return isInBand ? position : null;
}

/**
 * Returns "32T 575313 5261214", rounded to a metre. Band S is written with its hemisphere, N,
 * because an S is also read as "south".
 */
export function formatUtm({ zone, band, eastingM, northingM }: UtmCoordinates): string {
  return `${zone}${band === 'S' ? 'N' : band} ${Math.round(eastingM)} ${Math.round(northingM)}`;
}

/**
 * Parses upper-case text with single spaces, and returns every position that it can mean. The
 * letter is a band, or a hemisphere as in "UTM zone 33N". Only an S can give two positions: band S
 * (32°N to 40°N) first, then the southern hemisphere (50°S to 58°S).
 */
export function parseUtm(text: string): Position[] {
  const [, zone, band, easting, northing] = UTM_PATTERN.exec(text) ?? [];
  if (band === undefined) return [];
  const coordinates = {
    zone: Number(zone),
    band,
    eastingM: Number(easting),
    northingM: Number(northing),
  };
  const positions = [
    band === 'N' ? unprojectFromUtm(coordinates) : unprojectInBand(coordinates),
    // M is the first band south of the equator.
    band === 'S' ? unprojectFromUtm({ ...coordinates, band: 'M' }) : null,
  ];
  return positions.filter((position) => position !== null);
}
