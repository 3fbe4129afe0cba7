import type { Steps } from '../../geo/steps.ts';
import type { Geometry, Position } from '../../geo/types.ts';
import { AppError } from '../../model/errors.ts';
import { ByteWriter } from '../byte-writer.ts';
import {
  createEmptyBounds,
  extendBounds,
  includeBounds,
  includePosition,
  listVertexLists,
  orientPolygons,
} from '../shapes.ts';

const SHAPE_TYPE_CODES = { point: 1, polyline: 3, polygon: 5, multipoint: 8 };
const Z_TYPE_OFFSET = 10;

const FILE_CODE = 9994;
const VERSION = 1000;
const HEADER_SIZE_BYTES = 100;
const RECORD_HEADER_SIZE_BYTES = 8;
const TYPE_CODE_SIZE_BYTES = 4;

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

function extendRange(range: Range, value: number): void {
  if (value < range[0]) range[0] = value;
  if (value > range[1]) range[1] = value;
}

/** Encodes the records of one file in order, and then its headers, which summarize them. */
export class ShapeEncoder {
  private readonly kind: ShapeKind;
  private readonly hasZ: boolean;
  private readonly typeCode: number;
  private readonly shp = new ByteWriter();
  private readonly shx = new ByteWriter();
  private readonly bounds = createEmptyBounds();
  private readonly zRange: Range = [Infinity, -Infinity];
  private sizeBytes = HEADER_SIZE_BYTES;
  recordCount = 0;

  constructor(kind: ShapeKind, hasZ: boolean) {
    this.kind = kind;
    this.hasZ = hasZ;
    this.typeCode = SHAPE_TYPE_CODES[kind] + (hasZ ? Z_TYPE_OFFSET : 0);
  }

  *encodeRecords(geometries: readonly Geometry[]): Steps<ShapeBytes> {
    for (const geometry of geometries) {
      if (this.kind === 'point' && geometry.type === 'Point') this.writePoint(geometry.coordinates);
      else yield* this.writeParts(geometry);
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

  private encodeHeader(fileSizeBytes: number): Uint8Array {
    const header = new ByteWriter();
    for (const value of [FILE_CODE, 0, 0, 0, 0, 0, fileSizeBytes / BYTES_PER_WORD]) {
      header.writeInt32BigEndian(value);
    }
    header.writeInt32(VERSION);
    header.writeInt32(this.typeCode);
    // An extent that nothing contributed to is infinite, and is written as 0.
    for (const value of [...this.bounds, ...this.zRange, 0, 0]) {
      header.writeFloat64(Number.isFinite(value) ? value : 0);
    }
    return header.takeBytes();
  }

  /** `shapeSizeBytes` excludes the type code. */
  private beginRecord(shapeSizeBytes: number): void {
    const { shp, shx } = this;
    const contentWordCount = (TYPE_CODE_SIZE_BYTES + shapeSizeBytes) / BYTES_PER_WORD;
    const indexOffset = shx.reserve(RECORD_HEADER_SIZE_BYTES);
    shx.view.setInt32(indexOffset, this.sizeBytes / BYTES_PER_WORD);
    shx.view.setInt32(indexOffset + 4, contentWordCount);
    const offset = shp.reserve(RECORD_HEADER_SIZE_BYTES + TYPE_CODE_SIZE_BYTES);
    shp.view.setInt32(offset, ++this.recordCount);
    shp.view.setInt32(offset + 4, contentWordCount);
    shp.view.setInt32(offset + 8, this.typeCode, true);
    this.sizeBytes += RECORD_HEADER_SIZE_BYTES + TYPE_CODE_SIZE_BYTES + shapeSizeBytes;
  }

  private writePoint(position: Position): void {
    includePosition(this.bounds, position);
    this.beginRecord(this.hasZ ? 32 : 16);
    const offset = this.shp.reserve(16);
    this.shp.view.setFloat64(offset, position[0], true);
    this.shp.view.setFloat64(offset + 8, position[1], true);
    if (!this.hasZ) return;
    extendRange(this.zRange, position[2] ?? 0);
    this.shp.writeFloat64(position[2] ?? 0);
    this.shp.writeFloat64(NO_MEASURE);
  }

  private *writeParts(geometry: Geometry): Steps<void> {
    const paths = listVertexLists(orientPolygons(geometry, 'clockwise'));
    const vertexCount = paths.reduce((count, path) => count + path.length, 0);
    const hasParts = this.kind !== 'multipoint';
    const partsSizeBytes = hasParts ? 4 + 4 * paths.length : 0;
    const zSizeBytes = this.hasZ ? 16 + 8 * vertexCount : 0;
    this.beginRecord(32 + 4 + partsSizeBytes + 16 * vertexCount + zSizeBytes);
    yield;
    const bounds = extendBounds(createEmptyBounds(), geometry);
    yield;
    includeBounds(this.bounds, bounds);
    for (const value of bounds) this.shp.writeFloat64(value);
    if (hasParts) this.shp.writeInt32(paths.length);
    this.shp.writeInt32(vertexCount);
    if (hasParts) this.writePartIndexes(paths);
    for (const path of paths) yield* this.shp.writePath(path, false);
    if (this.hasZ) yield* this.writeZValues(paths, vertexCount);
  }

  private writePartIndexes(paths: readonly Position[][]): void {
    let startIndex = 0;
    for (const path of paths) {
      this.shp.writeInt32(startIndex);
      startIndex += path.length;
    }
  }

  /** The values follow their range. */
  private *writeZValues(paths: readonly Position[][], vertexCount: number): Steps<void> {
    const rangeOffset = this.shp.reserve(16);
    let offset = this.shp.reserve(8 * vertexCount);
    const { view } = this.shp;
    const range: Range = [Infinity, -Infinity];
    const writeZ = (position: Position): void => {
      const z = position[2] ?? 0;
      extendRange(range, z);
      view.setFloat64(offset, z, true);
      offset += 8;
    };
    for (const path of paths) {
      path.forEach(writeZ);
      yield;
    }
    range.forEach((z, index) => {
      extendRange(this.zRange, z);
      view.setFloat64(rangeOffset + 8 * index, z, true);
    });
  }
}
