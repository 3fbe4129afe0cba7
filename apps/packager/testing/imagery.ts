import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import sharp from 'sharp';

/**
 * Runs the tiling engine in a child process for the tests of one file. Jest cannot load it, since
 * it uses `import.meta` and worker threads. A failure rejects with `{ code, message }`.
 */
export function startImageryProcess() {
  let child;
  beforeAll(() => {
    child = fork(join(__dirname, 'imagery-process.ts'), {
      serialization: 'advanced',
      execArgv: [],
    });
  });
  afterAll(() => child.kill());

  const createCall =
    (name) =>
    async (...parameters) => {
      child.send({ name, parameters });
      const [{ value, error }] = await once(child, 'message');
      if (error) throw error;
      return value;
    };
  return {
    isImageryFile: createCall('isImageryFile'),
    open: createCall('open'),
    render: createCall('render'),
  };
}

export function getMaxZoom(tiles) {
  return Math.max(...tiles.map(({ zoom }) => zoom));
}

/** Returns the position in pixels from the top left of the world, by the XYZ scheme's formula. */
export function projectToPixel([longitude, latitude], zoom) {
  const mercatorY = Math.log(Math.tan(Math.PI / 4 + (latitude * Math.PI) / 360));
  return [(longitude + 180) / 360, (1 - mercatorY / Math.PI) / 2].map(
    (value) => value * 256 * 2 ** zoom,
  );
}

export function decodeTile({ data }) {
  return sharp(Buffer.from(data)).ensureAlpha().raw().toBuffer();
}

/** Returns `{ x, y, color }` for each pixel of one zoom that is not wholly transparent. */
export async function listPixels(tiles, zoom = getMaxZoom(tiles)) {
  const pixels = [];
  for (const tile of tiles.filter((candidate) => candidate.zoom === zoom)) {
    const bytes = await decodeTile(tile);
    for (let offset = 0; offset < bytes.length; offset += 4) {
      if (bytes[offset + 3] === 0) continue;
      const [x, y] = [tile.x * 256 + ((offset >> 2) % 256), tile.y * 256 + (offset >> 10)];
      pixels.push({
        x,
        y,
        color: [bytes[offset], bytes[offset + 1], bytes[offset + 2], bytes[offset + 3]],
      });
    }
  }
  return pixels;
}

/** Returns each distinct colour as `red,green,blue,alpha`. */
export async function listColors(tiles, zoom = getMaxZoom(tiles)) {
  return [...new Set((await listPixels(tiles, zoom)).map(({ color }) => color.join()))];
}

/** Returns the RGBA at a longitude and latitude. Where there is no tile, it is transparent. */
export async function readColor(tiles, position, zoom = getMaxZoom(tiles)) {
  const [x, y] = projectToPixel(position, zoom).map(Math.floor);
  const tile = tiles.find((tile) => tile.zoom === zoom && tile.x === x >> 8 && tile.y === y >> 8);
  if (tile === undefined) return [0, 0, 0, 0];
  const offset = 4 * ((y % 256) * 256 + (x % 256));
  return [...(await decodeTile(tile)).subarray(offset, offset + 4)];
}
