import type { Steps } from '../../geo/steps.ts';
import type { SqlValue } from '../../io/sqlite.ts';
import { isLargeBlob, LARGE_BLOB_SIZE_BYTES, type VisibleRow } from './visible-rows.ts';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The size of a GeoPackage geometry's header, by the envelope indicator in its flags. */
const GEOMETRY_HEADER_SIZES_BYTES = [8, 40, 56, 56, 72];

const { imul } = Math;

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
function hashText(text: string): number {
  const { length } = text;
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < length; index++)
    hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash;
}

/** Continues `hash` over the bytes from `start` up to `end`. */
function hashBytes(bytes: Uint8Array, start: number, end: number, hash: number): number {
  for (let index = start; index < end; index++) {
    hash = imul(hash ^ (bytes[index] as number), FNV_PRIME);
  }
  return hash;
}

/** A hash skips the header, which other programs write differently for the same geometry. */
function getHeaderSizeBytes(blob: Uint8Array): number {
  return GEOMETRY_HEADER_SIZES_BYTES[((blob[3] ?? 0) >> 1) & 0b111] ?? 0;
}

/** Returns the hash in base 36, or the empty string for an empty cell. */
export function hashCell(cell: SqlValue): string {
  if (cell === null || cell === '') return '';
  const hash =
    typeof cell === 'object'
      ? hashBytes(cell, getHeaderSizeBytes(cell), cell.length, FNV_OFFSET_BASIS)
      : hashText(`${cell}`);
  return (hash >>> 0).toString(36);
}

/** Returns the hashes of a row's cells, separated by commas. */
export function hashCells(cells: readonly SqlValue[]): string {
  return cells.map(hashCell).join();
}

function* hashGeometryInSteps(blob: Uint8Array): Steps<string> {
  let hash = FNV_OFFSET_BASIS;
  for (let start = getHeaderSizeBytes(blob); start < blob.length; start += LARGE_BLOB_SIZE_BYTES) {
    hash = hashBytes(blob, start, Math.min(start + LARGE_BLOB_SIZE_BYTES, blob.length), hash);
    yield;
  }
  return (hash >>> 0).toString(36);
}

/** Returns `hashCells` of each row, and pauses within a large geometry. */
export function* hashRowsInSteps(rows: readonly VisibleRow[]): Steps<string[]> {
  const rowHashes: string[] = [];
  for (const { cells } of rows) {
    const blob = cells.at(-1);
    if (isLargeBlob(blob)) {
      const geometryHash = yield* hashGeometryInSteps(blob);
      rowHashes.push([...cells.slice(0, -1).map(hashCell), geometryHash].join());
    } else {
      rowHashes.push(hashCells(cells));
    }
  }
  return rowHashes;
}
