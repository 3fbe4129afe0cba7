import { wrapLongitude } from '@offline-mapper/core/geo/angles.ts';
import { findProjection, getCrsName, resolveCrs } from '@offline-mapper/core/geo/crs/crs.ts';
import type { Transform } from '@offline-mapper/core/geo/crs/datum-shift.ts';
import { findEpsgSystem } from '@offline-mapper/core/geo/crs/registry.ts';
import proj4 from 'proj4';
import { createFileError, ImageryError } from '../errors.ts';
import type { Point } from './pixel-transform.ts';
import type { SourceOptions } from './source.ts';

/** Both functions return NaN outside the projection's domain. */
export interface Crs {
  name: string;
  /** The coordinates are angles, and longitudes may run past 180°. */
  isGeographic: boolean;
  toWgs84(coordinates: Point): Point;
  fromWgs84(position: Point): Point;
}

/** What a file says about its coordinate system. `crs` is null when that is not usable. */
export interface DeclaredCrs {
  name: string;
  crs: Crs | null;
}

const GEOGRAPHIC_DEFINITION = /^(\+proj=longlat|GEO[GD]|.*CRS:?84$)/i;

/** About 0.1 mm. */
const CONVERGENCE_DEG = 1e-9;
/** About 50 m: more than the step between the datum shifts of two adjacent areas. */
const MAX_RESIDUAL_DEG = 5e-4;
const MAX_ITERATION_COUNT = 8;

/** proj4 signals a position outside the domain by throwing or by a result that is not finite. */
function guardDomain(transform: Transform): (point: Point) => Point {
  return (point) => {
    try {
      const [x = NaN, y = NaN] = transform(point);
      return Number.isFinite(x + y) ? [x, y] : [NaN, NaN];
    } catch {
      return [NaN, NaN];
    }
  };
}

function createProjection(definition: string): Transform {
  const converter = proj4('WGS84', definition);
  const isAxisEnforced = definition.includes('+axis');
  return (position) => converter.forward(position, isAxisEnforced);
}

/**
 * `toWgs84` is exact. `projection` is its map projection for proj4, whatever the datum: the inverse
 * corrects the projected position until `toWgs84` agrees. Imagery and vector layers in the same
 * system therefore always take the same datum shift.
 */
export function createCrs(name: string, projection: string, toWgs84: Transform | null): Crs {
  const isGeographic = GEOGRAPHIC_DEFINITION.test(projection);
  const project = guardDomain(isGeographic ? (point) => point : createProjection(projection));
  const unproject = guardDomain(toWgs84 ?? ((point) => point));

  function fromWgs84(position: Point): Point {
    let estimate = position;
    for (let iteration = 1; ; iteration++) {
      const coordinates = project(estimate);
      const [longitude, latitude] = unproject(coordinates);
      const residual: Point = [wrapLongitude(position[0] - longitude), position[1] - latitude];
      const residualDeg = Math.hypot(...residual);
      if (Number.isNaN(residualDeg) || iteration === MAX_ITERATION_COUNT) {
        return residualDeg <= MAX_RESIDUAL_DEG ? coordinates : [NaN, NaN];
      }
      if (residualDeg <= CONVERGENCE_DEG) return coordinates;
      estimate = [estimate[0] + residual[0], estimate[1] + residual[1]];
    }
  }
  return { name, isGeographic, toWgs84: unproject, fromWgs84 };
}

/** `text` is an EPSG code or WKT. */
export function parseCrs(text: string): DeclaredCrs {
  const { epsgCode, definition } = findProjection(text);
  const name =
    epsgCode === null ? getCrsName(text) : `${findEpsgSystem(epsgCode)?.name} (EPSG:${epsgCode})`;
  const resolved = resolveCrs(text);
  return {
    name,
    crs: 'problem' in resolved ? null : createCrs(name, definition, resolved.toWgs84),
  };
}

/** Returns the file's own system, or else the one that the user gave. */
export function selectCrs(path: string, declared: DeclaredCrs | null, options: SourceOptions): Crs {
  if (declared?.crs) return declared.crs;
  if (options.sourceCrs !== undefined) {
    const { name, crs } = parseCrs(options.sourceCrs);
    if (crs !== null) return crs;
    const message = `--source-crs "${name}" is not a known coordinate system. Give an EPSG code, such as EPSG:32633.`;
    throw new ImageryError('unsupportedCrs', message);
  }
  const advice = 'Give its EPSG code with --source-crs, such as --source-crs EPSG:32633.';
  if (declared === null) {
    throw createFileError(
      'missingCrs',
      path,
      `doesn't say which coordinate system it uses. ${advice}`,
    );
  }
  const problem = `uses a coordinate system or datum that isn't known ("${declared.name}").`;
  throw createFileError('unsupportedCrs', path, `${problem} ${advice}`);
}
