import { listPaths, listPolygons, listPositions } from '../../geo/geometry.ts';
import type { Steps } from '../../geo/steps.ts';
import type { Bounds, Geometry, Position } from '../../geo/types.ts';
import { ByteWriter } from '../byte-writer.ts';
import {
  createEmptyBounds,
  extendBounds,
  hasAltitude,
  includeBounds,
  includePosition,
} from '../shapes.ts';
import { WGS84_SRS_ID } from './schema.ts';

const WKB_TYPE_CODES: Record<Geometry['type'], number> = {
  Point: 1,
  LineString: 2,
  Polygon: 3,
  MultiPoint: 4,
  MultiLineString: 5,
  MultiPolygon: 6,
};
const WKB_Z_OFFSET = 1000;
const WKB_LITTLE_ENDIAN = 1;

/** "GP", version 0, and the flags for little-endian, without and with an XY envelope. */
const HEADER_WITHOUT_ENVELOPE = 0x01_00_50_47;
const HEADER_WITH_ENVELOPE = 0x03_00_50_47;

export function toMultiGeometry(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'Point':
      return { type: 'MultiPoint', coordinates: listPositions(geometry) };
    case 'LineString':
      return { type: 'MultiLineString', coordinates: listPaths(geometry) };
    case 'Polygon':
      return { type: 'MultiPolygon', coordinates: listPolygons(geometry) };
    default:
      return geometry;
  }
}

/** The header (4 bytes), the SRS id (4), the byte order (1), the WKB type (4), x (8) and y (8). */
const POINT_SIZE_BYTES = 29;
const Z_SIZE_BYTES = 8;

/**
 * Encodes GeoPackageBinary values, which are a header and then ISO WKB, one after the other, and
 * summarizes them.
 */
export class GeometryEncoder {
  readonly writer = new ByteWriter();
  readonly bounds: Bounds = createEmptyBounds();
  /** The number of geometries that had an altitude. */
  zCount = 0;

  /** It has no steps, because they would cost a point more than encoding it. */
  writePoint(position: Position): void {
    const hasZ = position.length > 2;
    if (hasZ) this.zCount++;
    includePosition(this.bounds, position);
    const offset = this.writer.reserve(POINT_SIZE_BYTES + (hasZ ? Z_SIZE_BYTES : 0));
    const { view } = this.writer;
    view.setInt32(offset, HEADER_WITHOUT_ENVELOPE, true);
    view.setInt32(offset + 4, WGS84_SRS_ID, true);
    view.setUint8(offset + 8, WKB_LITTLE_ENDIAN);
    view.setInt32(offset + 9, WKB_TYPE_CODES.Point + (hasZ ? WKB_Z_OFFSET : 0), true);
    view.setFloat64(offset + 13, position[0], true);
    view.setFloat64(offset + 21, position[1], true);
    if (hasZ) view.setFloat64(offset + 29, position[2] ?? 0, true);
  }

  *writeShape(geometry: Geometry): Steps<void> {
    const hasZ = hasAltitude(geometry);
    if (hasZ) this.zCount++;
    const envelope = extendBounds(createEmptyBounds(), geometry);
    includeBounds(this.bounds, envelope);
    this.writer.writeInt32(HEADER_WITH_ENVELOPE);
    this.writer.writeInt32(WGS84_SRS_ID);
    const [west, south, east, north] = envelope;
    for (const value of [west, east, south, north]) this.writer.writeFloat64(value);
    yield* this.writeWkb(geometry, hasZ);
  }

  private writeType(type: Geometry['type'], hasZ: boolean): void {
    const offset = this.writer.reserve(5);
    const { view } = this.writer;
    view.setUint8(offset, WKB_LITTLE_ENDIAN);
    view.setInt32(offset + 1, WKB_TYPE_CODES[type] + (hasZ ? WKB_Z_OFFSET : 0), true);
  }

  private writePath(path: readonly Position[], hasZ: boolean): Steps<void> {
    this.writer.writeInt32(path.length);
    return this.writer.writePath(path, hasZ);
  }

  private *writeWkb({ type, coordinates }: Geometry, hasZ: boolean): Steps<void> {
    this.writeType(type, hasZ);
    if (type === 'Point') return yield* this.writer.writePath([coordinates], hasZ);
    if (type === 'LineString') return yield* this.writePath(coordinates, hasZ);
    this.writer.writeInt32(coordinates.length);
    switch (type) {
      case 'Polygon':
        for (const ring of coordinates) yield* this.writePath(ring, hasZ);
        break;
      case 'MultiPoint':
        for (const part of coordinates)
          yield* this.writeWkb({ type: 'Point', coordinates: part }, hasZ);
        break;
      case 'MultiLineString':
        for (const part of coordinates)
          yield* this.writeWkb({ type: 'LineString', coordinates: part }, hasZ);
        break;
      case 'MultiPolygon':
        for (const part of coordinates)
          yield* this.writeWkb({ type: 'Polygon', coordinates: part }, hasZ);
    }
  }
}
