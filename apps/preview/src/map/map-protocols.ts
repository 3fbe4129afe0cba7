// Serves the map's tiles and glyphs from the same files that the phone reads.
import { MAP_FONT_STACK } from '@offline-mapper/mobile/services/map-view.ts';
import { unzipSync } from 'fflate';
import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import type { Disk } from '../disk/disk.ts';

export const GLYPHS_URL = 'glyphs://{fontstack}/{range}.pbf';

const TILE_QUERY =
  'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';

interface TileRow {
  tile_data: Uint8Array | null;
}

export function getTileUrl(path: string): string {
  return `mbtiles://${encodeURIComponent(path)}/{z}/{x}/{y}`;
}

function splitUrl(url: string): string[] {
  return url.split('/').slice(2).map(decodeURIComponent);
}

/** Bypasses the app's `SqliteDriver`, as the phone's map does, so held reads leave it drawing. */
function addMbtilesProtocol(disk: Disk): void {
  // Like MapLibre Native, this keeps one connection for each path until the process ends.
  const descriptorsByPath = new Map<string, Promise<number>>();

  async function openMbtiles(path: string): Promise<number> {
    if ((await disk.call('getSizeBytes', path)) === null) {
      throw new Error(`MBTiles file ${path} does not exist, which aborts the process on a phone`);
    }
    return disk.call('openDatabase', path);
  }

  addProtocol('mbtiles', async ({ url }) => {
    const [path = '', ...coordinates] = splitUrl(url);
    const [zoom = 0, column = 0, row = 0] = coordinates.map(Number);
    const descriptorPromise = descriptorsByPath.get(path) ?? openMbtiles(path);
    descriptorsByPath.set(path, descriptorPromise);
    const tmsRow = 2 ** zoom - 1 - row;
    const rows = await disk.call('querySql', await descriptorPromise, TILE_QUERY, [
      zoom,
      column,
      tmsRow,
    ]);
    const [tile] = rows as TileRow[];
    // Status 404 makes the map draw a parent tile instead of reporting an error.
    if (!tile?.tile_data?.length) throw Object.assign(new Error(`No tile ${url}`), { status: 404 });
    return { data: tile.tile_data.buffer };
  });
}

function addGlyphsProtocol(): void {
  let archivePromise: Promise<ArrayBuffer> | undefined;

  addProtocol('glyphs', async ({ url }) => {
    const [fontStack, entryName = ''] = splitUrl(url);
    archivePromise ??= fetch('/generated/glyphs.zip').then((response) => response.arrayBuffer());
    const entries = unzipSync(new Uint8Array(await archivePromise), {
      filter: ({ name }) => name === entryName,
    });
    const glyphs = fontStack === MAP_FONT_STACK ? entries[entryName] : undefined;
    // Rejecting would make the browser draw the text with a local font, which a phone cannot.
    if (glyphs === undefined)
      console.error(`No glyphs at ${url}, which on a phone hides every layer of their source`);
    return { data: glyphs?.slice().buffer ?? new ArrayBuffer(0) };
  });
}

export function configureMapLibre(disk: Disk): void {
  setWorkerUrl(`${location.origin}/generated/maplibre-gl-worker.mjs`);
  addMbtilesProtocol(disk);
  addGlyphsProtocol();
}
