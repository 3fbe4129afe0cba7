import { promisify } from 'node:util';
import { zipSync, type Zippable } from 'fflate';
// An optional dependency, because it ships binaries for Linux and macOS only.
import fontnik from 'fontnik';

const RANGE_SIZE = 256;
/** MapLibre Native drops a tile's layers when a range is missing, so every range is written. */
const RANGE_COUNT = 256;
/** ZIP stores local time. A constant local date keeps the archive the same in every time zone. */
const ENTRY_DATE = new Date(2000, 0, 1);

const renderRange = promisify(fontnik.range);

/** Returns a ZIP archive with the entries `0-255.pbf` to `65280-65535.pbf`. */
export async function createGlyphArchive(font: Buffer): Promise<Uint8Array> {
  const entries: Zippable = {};
  for (let index = 0; index < RANGE_COUNT; index++) {
    const start = index * RANGE_SIZE;
    const end = start + RANGE_SIZE - 1;
    entries[`${start}-${end}.pbf`] = await renderRange({ font, start, end });
  }
  return zipSync(entries, { level: 9, mtime: ENTRY_DATE });
}
