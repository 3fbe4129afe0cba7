import { listPaths } from '../../geo/geometry.ts';
import type { Geometry, Position } from '../../geo/types.ts';
import { AppError } from '../../model/errors.ts';
import { ByteWriter } from '../byte-writer.ts';
import { createEmptyBounds, extendBounds, orientPolygons } from '../shapes.ts';

const SHAPE_TYPE_CODES = { point: 1, polyline: 3, polygon: 5, multipoint: 8 };
const Z_TYPE_OFFSET = 10;

const FILE_CODE = 9994;
const VERSION = 1000;
const HEADER_SIZE_BYTES = 100;
const RECORD_HEADER_SIZE_BYTES = 8;

/** Offsets and lengths are signed 32-bit counts of 16-bit words. */
const BYTES_PER_WORD = 2;
const MAX_FILE_SIZE_BYTES = 0x7fffffff * BYTES_PER_WORD;

/** Any measure below -1e38 means "no data". */
const NO_MEASURE = -1e39;

export type ShapeKind = keyof typeof SHAPE_TYPE_CODES;

/** Parts of the `.shp` file and of its `.shx` index. */
export interface ShapeBytes {
  shp: Uint8Array;
  shx: Uint8Array;
}

type Range = [min: number, max: number];

/** Encodes the records of one file in order, and then its headers, which summarize them. */
export class ShapeEncoder {
  private readonly kind: ShapeKind;
  private readonly hasZ: boolean;
  private readonly shp = new ByteWriter();
  private readonly shx = new ByteWriter();
  private readonly bounds = createEmptyBounds();
  private readonly zRange: Range = [Infinity, -Infinity];
  private sizeBytes = HEADER_SIZE_BYTES;
  recordCount = 0;

  constructor(kind: ShapeKind, hasZ: boolean) {
    this.kind = kind;
    this.hasZ = hasZ;
  }

  encodeRecords(geometries: readonly Geometry[]): ShapeBytes {
    for (const geometry of geometries) {
      extendBounds(this.bounds, geometry);
      if (this.kind === 'point' && geometry.type === 'Point') this.writePoint(geometry.coordinates);
      else this.writeParts(geometry);
    }
    return { shp: this.shp.takeBytes(), shx: this.shx.takeBytes() };
  }

  encodeHeaders(): ShapeBytes {
    if (this.sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw new AppError(
        { code: 'shapefileTooLarge' },
        `.shp must have at most ${MAX_FILE_SIZE_BYTES} bytes, has ${this.sizeBytes}`,
      );
    }
    return {
      shp: this.encodeHeader(this.sizeBytes),
      shx: this.encodeHeader(HEADER_SIZE_BYTES + this.recordCount * RECORD_HEADER_SIZE_BYTES),
    };
  }

  private getTypeCode(): number {
    return SHAPE_TYPE_CODES[this.kind] + (this.hasZ ? Z_TYPE_OFFSET : 0);
  }

  private encodeHeader(fileSizeBytes: number): Uint8Array {
    const header = new ByteWriter();
    for (const value of [FILE_CODE, 0, 0, 0, 0, 0, fileSizeBytes / BYTES_PER_WORD]) {
      header.writeInt32BigEndian(value);
    }
    header.writeInt32(VERSION);
    header.writeInt32(this.getTypeCode());
    // An extent that nothing contributed to is infinite, and is written as 0.
    for (const value of [...this.bounds, ...this.zRange, 0, 0]) {
      header.writeFloat64(Number.isFinite(value) ? value : 0);
    }
    return header.takeBytes();
  }

  /** `shapeSizeBytes` excludes the type code. */
  private beginRecord(shapeSizeBytes: number): void {
    const contentSizeBytes = 4 + shapeSizeBytes;
    this.shx.writeInt32BigEndian(this.sizeBytes / BYTES_PER_WORD);
    this.shx.writeInt32BigEndian(contentSizeBytes / BYTES_PER_WORD);
    this.shp.writeInt32BigEndian(++this.recordCount);
    this.shp.writeInt32BigEndian(contentSizeBytes / BYTES_PER_WORD);
    this.shp.writeInt32(this.getTypeCode());
    this.sizeBytes += RECORD_HEADER_SIZE_BYTES + contentSizeBytes;
  }

  private writeZ(z: number): void {
    this.shp.writeFloat64(z);
    this.zRange[0] = Math.min(this.zRange[0], z);
    this.zRange[1] = Math.max(this.zRange[1], z);
  }

  private writePoint(position: Position): void {
    this.beginRecord(this.hasZ ? 32 : 16);
    this.shp.writeFloat64(position[0]);
    this.shp.writeFloat64(position[1]);
    if (!this.hasZ) return;
    this.writeZ(position[2] ?? 0);
    this.shp.writeFloat64(NO_MEASURE);
  }

  private writeParts(geometry: Geometry): void {
    const paths = listPaths(orientPolygons(geometry, 'clockwise'));
    const positions = paths.flat();
    const hasParts = this.kind !== 'multipoint';
    const partsSizeBytes = hasParts ? 4 + 4 * paths.length : 0;
    const zSizeBytes = this.hasZ ? 16 + 8 * positions.length : 0;
    this.beginRecord(32 + 4 + partsSizeBytes + 16 * positions.length + zSizeBytes);
    const bounds = extendBounds(createEmptyBounds(), geometry);
    for (const value of bounds) this.shp.writeFloat64(value);
    if (hasParts) this.shp.writeInt32(paths.length);
    this.shp.writeInt32(positions.length);
    if (hasParts) this.writePartIndexes(paths);
    for (const position of positions) {
      this.shp.writeFloat64(position[0]);
      this.shp.writeFloat64(position[1]);
    }
    if (this.hasZ) this.writeZValues(positions.map((position) => position[2] ?? 0));
  }

  private writePartIndexes(paths: readonly Position[][]): void {
    let startIndex = 0;
    for (const path of paths) {
      this.shp.writeInt32(startIndex);
      startIndex += path.length;
    }
  }

  private writeZValues(zValues: readonly number[]): void {
    this.shp.writeFloat64(zValues.reduce((min, z) => Math.min(min, z)));
    this.shp.writeFloat64(zValues.reduce((max, z) => Math.max(max, z)));
    for (const z of zValues) this.writeZ(z);
  }
}
