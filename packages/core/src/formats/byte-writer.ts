import type { Steps } from '../geo/steps.ts';
import type { Position } from '../geo/types.ts';
import { SLICE_VERTEX_COUNT } from './slices.ts';

const INITIAL_CAPACITY_BYTES = 64 * 1024;

/** Appends binary values to a buffer that grows. Values are little-endian unless named otherwise. */
export class ByteWriter {
  private bytes = new Uint8Array(INITIAL_CAPACITY_BYTES);
  /** For writing what `reserve` has made room for. Read it after that call, which can replace it. */
  view = new DataView(this.bytes.buffer);
  /** The number of bytes since the last `takeBytes`. */
  length = 0;

  /** Returns the offset of the reserved bytes. One call for a record costs less than one a value. */
  reserve(sizeBytes: number): number {
    const offset = this.length;
    this.length = offset + sizeBytes;
    if (offset + sizeBytes > this.bytes.length) {
      const bytes = new Uint8Array(this.length * 2);
      bytes.set(this.bytes);
      this.bytes = bytes;
      this.view = new DataView(bytes.buffer);
    }
    return offset;
  }

  writeUint8(value: number): void {
    const offset = this.reserve(1);
    this.view.setUint8(offset, value);
  }

  writeInt32(value: number): void {
    const offset = this.reserve(4);
    this.view.setInt32(offset, value, true);
  }

  writeInt32BigEndian(value: number): void {
    const offset = this.reserve(4);
    this.view.setInt32(offset, value, false);
  }

  writeFloat64(value: number): void {
    const offset = this.reserve(8);
    this.view.setFloat64(offset, value, true);
  }

  /** Writes x and y of each position, and z if `hasZ`. A missing z is written as 0. */
  writePositions(positions: readonly Position[], hasZ: boolean): void {
    const positionSizeBytes = hasZ ? 24 : 16;
    let offset = this.reserve(positions.length * positionSizeBytes);
    const { view } = this;
    for (let index = 0; index < positions.length; index++) {
      const position = positions[index] as Position;
      view.setFloat64(offset, position[0], true);
      view.setFloat64(offset + 8, position[1], true);
      if (hasZ) view.setFloat64(offset + 16, position[2] ?? 0, true);
      offset += positionSizeBytes;
    }
  }

  /** Like `writePositions`, for a path of any length. */
  *writePath(path: readonly Position[], hasZ: boolean): Steps<void> {
    for (let index = 0; index < path.length; index += SLICE_VERTEX_COUNT) {
      this.writePositions(path.slice(index, index + SLICE_VERTEX_COUNT), hasZ);
      yield;
    }
  }

  /** Returns a copy of what was written since the last call. */
  takeBytes(): Uint8Array {
    const bytes = this.bytes.slice(0, this.length);
    this.length = 0;
    return bytes;
  }
}
