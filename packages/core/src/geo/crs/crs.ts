import proj4 from 'proj4';
import { createDatumShift, type Transform } from './datum-shift.ts';
import { findCodeByEsriName, findDatum, findEpsgSystem, type Datum } from './registry.ts';

export const WGS84_CODE = 'EPSG:4326';

export type CrsProblem = 'unknownCrs' | 'unknownDatum';

/** `toWgs84` is null when the coordinates are WGS84 already. */
export type ResolvedCrs = { toWgs84: Transform | null } | { problem: CrsProblem };

const GEOGRAPHIC_PROJECTION = '+proj=longlat';

/** Several times the longest WKT. It bounds the patterns below, which backtrack. */
const MAX_DEFINITION_LENGTH = 16_000;

/** `4326`, `EPSG:4326`, or an OGC URN or URL. */
const EPSG_CODE = /^(?:(?:urn:.*:|https?:.*\/)?EPSG[:/](?:[\d.]*[:/])?)?(\d+)$/i;
const CRS84_NAME = /^(?:.*[:/])?CRS:?84$/i;

/** The identifier of the outermost WKT node, which is the last one in the text. */
const WKT_EPSG_CODE = /(?:AUTHORITY|ID)\["EPSG",\s*"?(\d+)"?\]\s*\]$/;
const WKT_DATUM_NAME = /\b(?:DATUM|ENSEMBLE)\["([^"]*)"/;
/** What proj4 looks a datum's shift up by: in WKT 1 the datum's name, and in WKT 2 the base system's. */
const WKT_SHIFT_NAMES = /\b(DATUM|ENSEMBLE|BASEGEO[GD]CRS)\["[^"]*"/g;
const WKT_ELLIPSOID = /(?:SPHEROID|ELLIPSOID)\["[^"]*",\s*([\d.]+),\s*([\d.]+)/;
const WKT_SHIFT = /,\s*TOWGS84\[([^\]]*)\]/;
const WKT_IDENTIFIERS = /,\s*(?:AUTHORITY|ID)\[[^\]]*\]/g;

const WKT_METHOD = /(?:PROJECTION|METHOD)\["([^"]*)"/;

/**
 * The methods whose WKT proj4 reads as GDAL does. It accepts others, such as the polar, New Zealand
 * and south-oriented ones, and silently misplaces them by kilometres.
 */
const RELIABLE_METHOD =
  /^(Transverse[_ ]Mercator|Gauss_Kruger|Lambert_Conformal_Conic(_[12]SP)?|Lambert Conic Conformal \([12]SP\)|Albers(_Conic_Equal_Area| Equal Area)?|(Double|Oblique)[_ ]Stereographic|Lambert[_ ]Azimuthal[_ ]Equal[_ ]Area|Hotine_Oblique_Mercator_Azimuth_Center|Cassini(_Soldner)?)$/i;

/** WKT 2 may leave out a parameter's unit, and proj4 then takes degrees for radians. */
const WKT2_UNITLESS_PARAMETER = /METHOD\[.*PARAMETER\["[^"]*",[^,\]]*(\]|,\s*ID\[)/s;

/** GDAL keeps EPSG's parameter names, with their spaces, for a method that WKT 1 cannot express. */
const WKT1_EPSG_PARAMETER = /PROJECTION\[.*PARAMETER\["[^" ]+ /s;

const GREENWICH_DEGREES = /^GEOG(CS|CRS).*PRIMEM\["Greenwich".*UNIT\["degree/is;

/** OGC WKT wraps both systems in a compound node, and ArcGIS only appends the vertical one. */
const WKT_COMPOUND_START = /^(?:COMPD_CS|COMPOUNDCRS)\["[^"]*",\s*/;
const WKT_VERTICAL_SYSTEM = /,\s*VERT(?:CS|_CS|CRS)\[.*$/s;

function removeVerticalSystem(text: string): string {
  return text.trim().replace(WKT_COMPOUND_START, '').replace(WKT_VERTICAL_SYSTEM, '');
}

function readEpsgCode(definition: string): string | undefined {
  return (EPSG_CODE.exec(definition) ?? WKT_EPSG_CODE.exec(definition))?.[1];
}

/** A projection such as Web Mercator brings its own sphere. */
function addEllipsoid(projection: string, datum: Datum): string {
  return /\+(a|R)=/.test(projection) ? projection : `${projection} ${datum.ellipsoid}`;
}

/** proj4 shifts no datum that it cannot name, so this only undoes the projection. */
function createUnprojection(definition: string, isAxisEnforced: boolean): Transform {
  const converter = proj4(definition, 'WGS84');
  return (coordinates) => converter.forward(coordinates, isAxisEnforced);
}

function combineTransforms(unproject: Transform, datum: Omit<Datum, 'names'>): ResolvedCrs {
  const shift = createDatumShift(datum);
  return { toWgs84: shift ? (coordinates) => shift(unproject(coordinates)) : unproject };
}

function resolveEpsgCode(code: string): ResolvedCrs | null {
  const system = findEpsgSystem(code);
  if (system === null) return null;
  const { projection, datum } = system;
  if (projection === GEOGRAPHIC_PROJECTION) return { toWgs84: createDatumShift(datum) };
  const definition = addEllipsoid(projection, datum);
  return combineTransforms(createUnprojection(definition, projection.includes('+axis')), datum);
}

function readWktDatum(wkt: string): Omit<Datum, 'names'> | null {
  const registeredDatum = findDatum(WKT_DATUM_NAME.exec(wkt)?.[1] ?? '');
  if (registeredDatum) return registeredDatum;
  const [, parameters] = WKT_SHIFT.exec(wkt) ?? [];
  const [, semiMajorAxisM, inverseFlattening] = WKT_ELLIPSOID.exec(wkt) ?? [];
  if (parameters === undefined || semiMajorAxisM === undefined) return null;
  return {
    ellipsoid: `+a=${semiMajorAxisM} +rf=${inverseFlattening}`,
    shifts: [[-180, -90, 180, 90, ...parameters.split(',').map(Number)]],
  };
}

function hasReliableProjection(wkt: string): boolean {
  return (
    RELIABLE_METHOD.test(WKT_METHOD.exec(wkt)?.[1] ?? '') &&
    !WKT1_EPSG_PARAMETER.test(wkt) &&
    !WKT2_UNITLESS_PARAMETER.test(wkt)
  );
}

function resolveWkt(wkt: string): ResolvedCrs {
  const datum = readWktDatum(wkt);
  if (datum === null) return { problem: WKT_DATUM_NAME.test(wkt) ? 'unknownDatum' : 'unknownCrs' };
  if (GREENWICH_DEGREES.test(wkt)) return { toWgs84: createDatumShift(datum) };
  if (!hasReliableProjection(wkt)) {
    return resolveEpsgCode(findCodeByEsriName(getCrsName(wkt))) ?? { problem: 'unknownCrs' };
  }
  const definition = wkt
    .replace(WKT_SHIFT_NAMES, '$1["unknown"')
    .replace(WKT_SHIFT, '')
    .replace(WKT_IDENTIFIERS, '');
  return combineTransforms(createUnprojection(definition, false), datum);
}

/**
 * Resolves an EPSG code or WKT in the OGC or ESRI dialect. Coordinates are always easting or
 * longitude first, as files store them. A datum whose shift is not known is a problem, never zero.
 */
export function resolveCrs(text: string): ResolvedCrs {
  if (text.length > MAX_DEFINITION_LENGTH) return { problem: 'unknownCrs' };
  const definition = removeVerticalSystem(text);
  if (CRS84_NAME.test(definition)) return { toWgs84: null };
  try {
    const code = readEpsgCode(definition);
    return (code === undefined ? null : resolveEpsgCode(code)) ?? resolveWkt(definition);
  } catch {
    // proj4 throws for a projection method that it lacks and for malformed WKT.
    return { problem: 'unknownCrs' };
  }
}

/** Returns the map projection of an EPSG code or WKT for proj4, without a reliable datum shift. */
export function findProjection(text: string): { epsgCode: string | null; definition: string } {
  const definition = removeVerticalSystem(text);
  const epsgCode = readEpsgCode(definition) ?? findCodeByEsriName(getCrsName(definition));
  const system = findEpsgSystem(epsgCode);
  if (system === null) return { epsgCode: null, definition };
  return { epsgCode, definition: addEllipsoid(system.projection, system.datum) };
}

/** Returns the name that WKT gives to the system, or else the definition itself. */
export function getCrsName(definition: string): string {
  return /\["([^"]*)"/.exec(definition)?.[1] ?? definition.trim().slice(0, 80);
}
