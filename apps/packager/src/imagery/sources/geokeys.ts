import { createDatumShift } from '@offline-mapper/core/geo/crs/datum-shift.ts';
import { type Datum, findDatum, findEpsgSystem } from '@offline-mapper/core/geo/crs/registry.ts';
import type { GeoKeys as ProjectionKeys } from 'geotiff-geokeys-to-proj4';
import proj4 from 'proj4';
import { createCrs, type Crs, type DeclaredCrs, parseCrs } from './crs.ts';

export type GeoKeys = ProjectionKeys & {
  GTModelTypeGeoKey?: number;
  GTCitationGeoKey?: string;
  GeogCitationGeoKey?: string;
  PCSCitationGeoKey?: string;
};

const GEOGRAPHIC_MODEL = 2;
/** EPSG numbers a classic datum 2,000 above its geographic system. */
const DATUM_CODE_OFFSET = 2000;

/** By EPSG unit code and by PROJ's name. */
const UNIT_LENGTHS_M: Record<string, number> = {
  9001: 1,
  9002: 0.3048,
  9003: 1200 / 3937,
  m: 1,
  ft: 0.3048,
  'us-ft': 1200 / 3937,
};

function scaleCrs(crs: Crs, factor: number): Crs {
  return {
    ...crs,
    toWgs84: ([x, y]) => crs.toWgs84([x * factor, y * factor]),
    fromWgs84(position) {
      const [x, y] = crs.fromWgs84(position);
      return [x / factor, y / factor];
    },
  };
}

/** A file may state a unit that differs from its EPSG system's, such as feet for a State Plane. */
function getUnitFactor(keys: GeoKeys, projection: string): number {
  const fileUnitM = UNIT_LENGTHS_M[String(keys.ProjLinearUnitsGeoKey)];
  const systemUnitM = UNIT_LENGTHS_M[/\+(?:units|to_meter)=(\S+)/.exec(projection)?.[1] ?? 'm'];
  return fileUnitM && systemUnitM ? fileUnitM / systemUnitM : 1;
}

function findKeyDatum(keys: GeoKeys, projection: string): Omit<Datum, 'names'> | null {
  const registeredDatum =
    findEpsgSystem(String(keys.GeographicTypeGeoKey))?.datum ??
    findEpsgSystem(String(Number(keys.GeogGeodeticDatumGeoKey) - DATUM_CODE_OFFSET))?.datum ??
    findDatum(/Datum = ([^|]*)/.exec(keys.GeogCitationGeoKey ?? '')?.[1] ?? '');
  if (registeredDatum) return registeredDatum;
  const ellipsoid = projection.match(/\+(a|b|rf)=\S+/g)?.join(' ') ?? '';
  if (keys.GeogTOWGS84GeoKey) {
    return { ellipsoid, shifts: [[-180, -90, 180, 90, ...Array.from(keys.GeogTOWGS84GeoKey)]] };
  }
  // A datum on the ellipsoid of WGS84 or GRS80 is geocentric, and needs no shift.
  return /\+a=6378137\b/.test(ellipsoid) ? { ellipsoid, shifts: [] } : null;
}

/** The library knows every projection key but drops datum shifts, so those come from the registry. */
async function createCustomCrs(name: string, keys: GeoKeys): Promise<Crs | null> {
  const { toProj4 } = await import('geotiff-geokeys-to-proj4');
  const { proj4: definition, conversionParameters, errors } = toProj4(keys);
  const projection = definition.replace(/ \+(axis|towgs84|datum|nadgrids)=\S+/g, '');
  const datum = findKeyDatum(keys, projection);
  const isComplete = Object.keys(errors).every((error) => error === 'bothGCSAndPCSAreSet');
  const isProjectionMissing =
    keys.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL && projection.includes('+proj=longlat');
  if (datum === null || !isComplete || isProjectionMissing) return null;
  const converter = proj4(projection, 'WGS84');
  const shift = createDatumShift(datum) ?? ((position: number[]) => position);
  const crs = createCrs(name, projection, (coordinates) => shift(converter.forward(coordinates)));
  return scaleCrs(crs, conversionParameters.x);
}

/** Returns null when the keys name no coordinate system. */
export async function readGeoKeyCrs(keys: GeoKeys): Promise<DeclaredCrs | null> {
  const isGeographic = keys.GTModelTypeGeoKey === GEOGRAPHIC_MODEL;
  const code = isGeographic ? keys.GeographicTypeGeoKey : keys.ProjectedCSTypeGeoKey;
  const system = findEpsgSystem(String(code));
  if (system !== null) {
    const { name, crs } = parseCrs(String(code));
    const factor = isGeographic ? 1 : getUnitFactor(keys, system.projection);
    return { name, crs: crs && scaleCrs(crs, factor) };
  }
  const [, esriWkt] = /ESRI PE String = (.*\])/s.exec(keys.PCSCitationGeoKey ?? '') ?? [];
  if (esriWkt !== undefined) return parseCrs(esriWkt);
  if ((code ?? keys.ProjCoordTransGeoKey ?? keys.ProjectionGeoKey) === undefined) return null;
  const name = keys.GTCitationGeoKey ?? keys.PCSCitationGeoKey ?? 'Custom coordinate system';
  // proj4 throws for a projection method that it lacks.
  return { name, crs: await createCustomCrs(name, keys).catch(() => null) };
}
