import { listPaths, listPolygons, listPositions } from '../../geo/geometry.ts';
import type { Geometry, Position } from '../../geo/types.ts';
import type { ByteWriter } from '../byte-writer.ts';
import { createEmptyBounds, extendBounds } from '../shapes.ts';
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

function writePosition(writer: ByteWriter, position: Position, hasZ: boolean): void {
  writer.writeFloat64(position[0]);
  writer.writeFloat64(position[1]);
  if (hasZ) writer.writeFloat64(position[2] ?? 0);
}

function writePath(writer: ByteWriter, path: readonly Position[], hasZ: boolean): void {
  writer.writeInt32(path.length);
  for (const position of path) writePosition(writer, position, hasZ);
}

function writeWkb(writer: ByteWriter, { type, coordinates }: Geometry, hasZ: boolean): void {
  writer.writeUint8(WKB_LITTLE_ENDIAN);
  writer.writeInt32(WKB_TYPE_CODES[type] + (hasZ ? WKB_Z_OFFSET : 0));
  if (type === 'Point') return writePosition(writer, coordinates, hasZ);
  if (type === 'LineString') return writePath(writer, coordinates, hasZ);
  writer.writeInt32(coordinates.length);
  switch (type) {
    case 'Polygon':
      for (const ring of coordinates) writePath(writer, ring, hasZ);
      break;
    case 'MultiPoint':
      for (const part of coordinates) writeWkb(writer, { type: 'Point', coordinates: part }, hasZ);
      break;
    case 'MultiLineString':
      for (const part of coordinates)
        writeWkb(writer, { type: 'LineString', coordinates: part }, hasZ);
      break;
    case 'MultiPolygon':
      for (const part of coordinates)
        writeWkb(writer, { type: 'Polygon', coordinates: part }, hasZ);
  }
}

/** Returns a GeoPackageBinary value: a header, then ISO WKB. `writer` is scratch space. */
export function encodeGeometry(writer: ByteWriter, geometry: Geometry, hasZ: boolean): Uint8Array {
  const hasEnvelope = geometry.type !== 'Point';
  writer.writeInt32(hasEnvelope ? HEADER_WITH_ENVELOPE : HEADER_WITHOUT_ENVELOPE);
  writer.writeInt32(WGS84_SRS_ID);
  if (hasEnvelope) {
    const [west, south, east, north] = extendBounds(createEmptyBounds(), geometry);
    for (const value of [west, east, south, north]) writer.writeFloat64(value);
  }
  writeWkb(writer, geometry, hasZ);
  return writer.takeBytes();
}
