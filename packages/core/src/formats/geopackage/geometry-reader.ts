import { runSteps, STEP_EDGE_COUNT, type Steps } from '../../geo/steps.ts';
import { AppError } from '../../model/errors.ts';
import { toDataView } from '../reading/bytes.ts';
import {
  MALFORMED_GEOMETRY,
  UNSUPPORTED_GEOMETRY,
  type LazyGeometry,
} from '../reading/geometry.ts';
import { assertWithinLimit } from '../reading/limits.ts';

/** "GP" in ASCII. */
const MAGIC = 0x4750;
const HEADER_SIZE_BYTES = 8;
const EMPTY_FLAG = 0x10;

/** By the envelope indicator in the header's flags. */
const ENVELOPE_SIZES_BYTES = [0, 32, 48, 48, 64];

// ISO WKB types. 1000 is added for Z, 2000 for M and 3000 for both.
const POINT = 1;
const LINE_STRING = 2;
const POLYGON = 3;
const COMPOUND_CURVE = 9;
const CURVE_POLYGON = 10;

/** MultiPoint to GeometryCollection, MultiCurve and MultiSurface. */
const COLLECTION_TYPES = [4, 5, 6, 7, 11, 12];

/** Older writers flag Z and M in the type's highest bits. */
const EXTENDED_Z_FLAG = 0x80000000;
const EXTENDED_M_FLAG = 0x40000000;

class UnsupportedTypeError extends Error {}

interface WkbGeometry {
  type: string;
  coordinates?: unknown[];
  geometries?: WkbGeometry[];
}

class WkbReader {
  private readonly view: DataView;
  private offset: number;
  private isLittleEndian = true;
  private hasZ = false;
  private hasM = false;

  constructor(view: DataView, offset: number) {
    this.view = view;
    this.offset = offset;
  }

  /** Returns null, and stays at its offset, unless a point follows. */
  readPoint(): WkbGeometry | null {
    const { offset } = this;
    if (this.readType() === POINT) return { type: 'Point', coordinates: this.readPosition() };
    this.offset = offset;
    return null;
  }

  /** Curve containers are read when all their segments are straight, as ArcGIS exports have. */
  *readGeometry(depth: number): Steps<WkbGeometry> {
    assertWithinLimit('nestingDepth', depth);
    const type = this.readType();
    if (type === POINT) return { type: 'Point', coordinates: this.readPosition() };
    if (type === LINE_STRING) return { type: 'LineString', coordinates: yield* this.readPath() };
    if (type === POLYGON)
      return { type: 'Polygon', coordinates: yield* this.readList(() => this.readPath()) };
    if (type !== COMPOUND_CURVE && type !== CURVE_POLYGON && !COLLECTION_TYPES.includes(type)) {
      throw new UnsupportedTypeError(`WKB type ${type} has no linear form`);
    }
    const geometries = yield* this.readList(() => this.readGeometry(depth + 1));
    if (type !== COMPOUND_CURVE && type !== CURVE_POLYGON)
      return { type: 'GeometryCollection', geometries };
    const paths = geometries.map(({ coordinates = [] }) => coordinates);
    if (type === CURVE_POLYGON) return { type: 'Polygon', coordinates: paths };
    return {
      type: 'LineString',
      coordinates: paths.flatMap((path, index) => path.slice(index > 0 ? 1 : 0)),
    };
  }

  private readType(): number {
    this.isLittleEndian = this.view.getUint8(this.offset++) === 1;
    const code = this.readUint32();
    const isoCode = code & 0xffff;
    const dimensions = Math.floor(isoCode / 1000);
    this.hasZ = dimensions % 2 === 1 || (code & EXTENDED_Z_FLAG) !== 0;
    this.hasM = dimensions >= 2 || (code & EXTENDED_M_FLAG) !== 0;
    return isoCode % 1000;
  }

  private readUint32(): number {
    this.offset += 4;
    return this.view.getUint32(this.offset - 4, this.isLittleEndian);
  }

  private *readList<Item>(readItem: () => Steps<Item>): Steps<Item[]> {
    const items: Item[] = [];
    for (let count = this.readUint32(); count > 0; count--) {
      items.push(yield* readItem());
      yield;
    }
    return items;
  }

  private *readPath(): Steps<number[][]> {
    const path: number[][] = [];
    for (let count = this.readUint32(); count > 0; count--) {
      if (path.push(this.readPosition()) % STEP_EDGE_COUNT === 0) yield;
    }
    return path;
  }

  private readPosition(): number[] {
    const { view, offset, isLittleEndian } = this;
    const position = [
      view.getFloat64(offset, isLittleEndian),
      view.getFloat64(offset + 8, isLittleEndian),
    ];
    if (this.hasZ) position.push(view.getFloat64(offset + 16, isLittleEndian));
    this.offset += 8 * (position.length + (this.hasM ? 1 : 0));
    return position;
  }
}

function toFailedGeometry(error: unknown): WkbGeometry {
  if (error instanceof AppError) throw error;
  // Otherwise a count led past the end of the blob.
  return error instanceof UnsupportedTypeError ? UNSUPPORTED_GEOMETRY : MALFORMED_GEOMETRY;
}

function* readShape(reader: WkbReader): Steps<object> {
  try {
    return yield* reader.readGeometry(0);
  } catch (error) {
    return toFailedGeometry(error);
  }
}

/** Like `decodeGeometry`, but leaves any shape other than a point to be decoded in steps. */
export function decodeGeometryLazily(blob: unknown): LazyGeometry {
  if (blob === null) return null;
  if (typeof blob !== 'object') return MALFORMED_GEOMETRY;
  const view = toDataView(blob as Uint8Array);
  assertWithinLimit('recordLength', view.byteLength);
  try {
    const flags = view.getUint8(3);
    const envelopeSizeBytes = ENVELOPE_SIZES_BYTES[(flags >> 1) & 0b111];
    if (view.getUint16(0) !== MAGIC || envelopeSizeBytes === undefined) return MALFORMED_GEOMETRY;
    if (flags & EMPTY_FLAG) return null;
    const reader = new WkbReader(view, HEADER_SIZE_BYTES + envelopeSizeBytes);
    return reader.readPoint() ?? (() => readShape(reader));
  } catch (error) {
    return toFailedGeometry(error);
  }
}

/** Decodes a GeoPackage geometry as GeoJSON that is yet to be validated, or null when empty. */
export function decodeGeometry(blob: unknown): object | null {
  const geometry = decodeGeometryLazily(blob);
  return typeof geometry === 'function' ? runSteps(geometry()) : geometry;
}
