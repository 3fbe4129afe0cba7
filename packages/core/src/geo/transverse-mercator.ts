import proj4 from 'proj4';
import { unwrapLongitude, wrapLongitude } from './angles.ts';
import type { PlanePoint } from './planar.ts';
import type { Position } from './types.ts';

/** Metres east of the central meridian and north of the equator, on the WGS84 ellipsoid. */
export interface TransverseMercator {
  project(position: Position): PlanePoint;
  /** The resulting longitude is continuous with the central meridian. */
  unproject(point: PlanePoint): Position;
}

const projectionsByLongitude = new Map<number, TransverseMercator>();

function createProjection(centralLongitude: number): TransverseMercator {
  const converter = proj4(`+proj=tmerc +lon_0=${wrapLongitude(centralLongitude)} +datum=WGS84`);
  return {
    project: ([longitude, latitude]) =>
      converter.forward({ x: wrapLongitude(longitude), y: latitude }),
    unproject(point) {
      const { x, y } = converter.inverse({ x: point.x, y: point.y });
      return [unwrapLongitude(x, centralLongitude), y];
    },
  };
}

/** Returns the projection with true scale along `centralLongitude`. Each one is created once. */
export function getTransverseMercator(centralLongitude: number): TransverseMercator {
  const projection =
    projectionsByLongitude.get(centralLongitude) ?? createProjection(centralLongitude);
  projectionsByLongitude.set(centralLongitude, projection);
  return projection;
}
