/** WGS84 `[longitude, latitude]` in degrees, with an optional altitude in metres. */
export type Position = [number, number] | [number, number, number];

/**
 * `[west, south, east, north]` in degrees. `west` never exceeds `east`: a box that crosses the
 * antimeridian continues past 180, as in `[175, 0, 185, 5]`.
 */
export type Bounds = [number, number, number, number];

/**
 * A GeoJSON geometry. Polygon rings are closed. Longitudes are continuous, so a shape that crosses
 * the antimeridian runs from 179 to 181 rather than to -179; file writers wrap them.
 */
export type Geometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'MultiPoint'; coordinates: Position[] }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiLineString'; coordinates: Position[][] }
  | { type: 'Polygon'; coordinates: Position[][] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

export type GeometryType = 'point' | 'line' | 'polygon';

/** A point on the screen in density-independent pixels from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A north-up view. At `zoom` the world is 512 × 2^zoom pixels wide, as in MapLibre. */
export interface Camera {
  center: Position;
  zoom: number;
}
