import { parseMgrs } from './mgrs.ts';
import type { Position } from './types.ts';
import { parseUtm } from './utm.ts';

export type Axis = 'latitude' | 'longitude';

export type CoordinateProblem =
  | 'empty'
  | 'unrecognized'
  | 'ambiguous'
  | 'latitude_out_of_range'
  | 'longitude_out_of_range'
  | 'minutes_or_seconds_out_of_range';

interface ParseFailure {
  isValid: false;
  reason: CoordinateProblem;
  /** For UTM whose S is a band or a hemisphere: the northern position, then the southern. */
  candidates?: Position[];
}

export type ParsedAngle = { isValid: true; angleDeg: number } | ParseFailure;
export type ParsedCoordinates = { isValid: true; position: Position } | ParseFailure;

/** An angle as it was written, before its range is checked. */
interface AngleSyntax {
  sign: 1 | -1;
  /** Degrees, then minutes and seconds where present. */
  components: number[];
  /** The axis that a hemisphere letter names. */
  axis: Axis | null;
  hasUnit: boolean;
}

const MAX_ANGLE_DEG = { latitude: 90, longitude: 180 };
const MAX_TEXT_LENGTH = 100;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const SECONDS = String.raw`(?:(?: ?[':] ?| )${NUMBER}(?: ?")?| ?')?`;
const MINUTES = String.raw`(?:(?: ?[°:] ?| )${NUMBER}${SECONDS}| ?°)?`;
const ANGLE_PATTERN = new RegExp(`^([NSEW])? ?([+-])?${NUMBER}${MINUTES} ?([NSEW])?$`);

/** Wherever one angle can end and the next begin, including beside a hemisphere letter. */
const SEPARATOR_PATTERN = / ?[,;/] ?| |(?=[NSEW])|(?<=[NSEW])/g;

const GEO_URI_PATTERN = /^geo:([^,;?]+),([^,;?]+)(?:,[^,;?]+)?(;[^?]*)?(?:\?(.*))?$/i;
const GEO_QUERY_PATTERN = /(?:^|&)q=(-?[\d.]+)(?:,|%2C)(?: |\+|%20)?(-?[\d.]+)(?:$|[&(%+ ])/i;

function createFailure(reason: CoordinateProblem): ParseFailure {
  return { isValid: false, reason };
}

function normalizeSymbols(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

function matchAngle(text: string): AngleSyntax | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const numbers = [degrees, minutes, seconds].filter((number) => number !== undefined);
  const hasInnerFraction = numbers.slice(0, -1).some((number) => /[.,]/.test(number));
  if (hasInnerFraction || [prefix, sign, suffix].filter(Boolean).length > 1) return null;

  const hemisphere = prefix ?? suffix;
  const hemisphereAxis = hemisphere === 'N' || hemisphere === 'S' ? 'latitude' : 'longitude';
  return {
    sign: sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? -1 : 1,
    components: numbers.map((number) => Number(number.replace(',', '.'))),
    axis: hemisphere ? hemisphereAxis : null,
    hasUnit: /[°:]/.test(text),
  };
}

function evaluateAngle(angle: AngleSyntax | null, axis: Axis): ParsedAngle {
  if (angle === null || (angle.axis ?? axis) !== axis) return createFailure('unrecognized');
  const [degrees = 0, minutes = 0, seconds = 0] = angle.components;
  if (minutes >= 60 || seconds >= 60) return createFailure('minutes_or_seconds_out_of_range');
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  if (magnitudeDeg > MAX_ANGLE_DEG[axis]) return createFailure(`${axis}_out_of_range`);
  return { isValid: true, angleDeg: magnitudeDeg === 0 ? 0 : angle.sign * magnitudeDeg };
}

/** Parses one angle in decimal degrees, degrees and minutes, or DMS. A comma is a decimal mark. */
export function parseAngle(text: string, axis: Axis): ParsedAngle {
  const normalizedText = normalizeSymbols(text);
  if (normalizedText === '') return createFailure('empty');
  return evaluateAngle(matchAngle(normalizedText), axis);
}

function combineAngles(latitude: ParsedAngle, longitude: ParsedAngle): ParsedCoordinates {
  if (!latitude.isValid) return latitude;
  if (!longitude.isValid) return longitude;
  return { isValid: true, position: [longitude.angleDeg, latitude.angleDeg] };
}

function parseGeoUri(uri: string): ParsedCoordinates {
  const [, latitude, longitude, parameters = '', query = ''] = GEO_URI_PATTERN.exec(uri) ?? [];
  // Android links carry the position or an address in `q`, after a placeholder of 0,0.
  const isPlaceholder = Number(latitude) === 0 && Number(longitude) === 0 && /\bq=/.test(query);
  const [latitudeText, longitudeText] = isPlaceholder
    ? (GEO_QUERY_PATTERN.exec(query) ?? []).slice(1)
    : [latitude, longitude];
  if (!latitudeText || !longitudeText || /;crs=(?!wgs84(;|$))/i.test(parameters)) {
    return createFailure('unrecognized');
  }
  return combineAngles(
    parseAngle(latitudeText, 'latitude'),
    parseAngle(longitudeText, 'longitude'),
  );
}

/** Without hemisphere letters or units, only a matching notation shows where to split. */
function isConsistentPair(first: AngleSyntax, second: AngleSyntax): boolean {
  if (first.axis !== null || second.axis !== null) {
    return first.axis !== null && second.axis !== null;
  }
  return (first.hasUnit && second.hasUnit) || first.components.length === second.components.length;
}

/** Returns the distinct results of splitting `text` into two angles at each possible separator. */
function listInterpretations(text: string): ParsedCoordinates[] {
  const interpretations = new Map<string, ParsedCoordinates>();
  for (const separator of text.matchAll(SEPARATOR_PATTERN)) {
    const first = matchAngle(text.slice(0, separator.index).trim());
    const second = matchAngle(text.slice(separator.index + separator[0].length).trim());
    if (!first || !second || !isConsistentPair(first, second)) continue;
    const [latitude, longitude] = first.axis === 'longitude' ? [second, first] : [first, second];
    interpretations.set(
      JSON.stringify([latitude, longitude]),
      combineAngles(evaluateAngle(latitude, 'latitude'), evaluateAngle(longitude, 'longitude')),
    );
  }
  return [...interpretations.values()];
}

/**
 * Parses a `geo:` URI, UTM, MGRS or two angles. Latitude is first unless hemisphere letters say
 * otherwise.
 */
export function parseCoordinates(text: string): ParsedCoordinates {
  if (/^\s*geo:/i.test(text)) return parseGeoUri(text.trim());
  const normalizedText = normalizeSymbols(text).replace(/^\( ?(.*?) ?\)$/, '$1');
  if (normalizedText === '') return createFailure('empty');
  if (normalizedText.length > MAX_TEXT_LENGTH) return createFailure('unrecognized');
  const candidates = parseUtm(normalizedText);
  if (candidates.length > 1) return { ...createFailure('ambiguous'), candidates };
  const gridPosition = candidates[0] ?? parseMgrs(normalizedText);
  if (gridPosition !== null) return { isValid: true, position: gridPosition };

  const [interpretation, ...alternatives] = listInterpretations(normalizedText);
  if (interpretation === undefined) return createFailure('unrecognized');
  // "51,5" is two integers, or one angle with a decimal comma.
  const isSingleAngle = normalizedText.includes(',') && matchAngle(normalizedText) !== null;
  return alternatives.length > 0 || isSingleAngle ? createFailure('ambiguous') : interpretation;
}
