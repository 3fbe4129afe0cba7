import type { SqlValue } from '../../io/sqlite.ts';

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

/** Skips the header, which other programs write differently for the same geometry. */
function hashGeometry(blob: Uint8Array): number {
  const headerSizeBytes = GEOMETRY_HEADER_SIZES_BYTES[((blob[3] ?? 0) >> 1) & 0b111] ?? 0;
  const { length } = blob;
  let hash = FNV_OFFSET_BASIS;
  for (let index = headerSizeBytes; index < length; index++) {
    hash = imul(hash ^ (blob[index] as number), FNV_PRIME);
  }
  return hash;
}

/** Returns the hash in base 36, or the empty string for an empty cell. */
export function hashCell(cell: SqlValue): string {
  if (cell === null || cell === '') return '';
  const hash = typeof cell === 'object' ? hashGeometry(cell) : hashText(String(cell));
  return (hash >>> 0).toString(36);
}

/** Returns the hashes of a row's cells, separated by commas. */
export function hashCells(cells: readonly SqlValue[]): string {
  return cells.map(hashCell).join();
}
