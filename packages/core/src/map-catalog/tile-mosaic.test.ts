import { existsSync, rmSync } from 'node:fs';
import { importTestMap } from '../../testing/map-import.ts';
import { createPngTile, createTileGrid, PNG_TILE } from '../../testing/mbtiles.ts';
import { loadTileMosaic } from './tile-mosaic.ts';

/** The whole world, which is 512 pixels wide at zoom 0. */
const WORLD_VIEW = {
  camera: { center: [0, 0], zoom: 0 },
  size: { width: 512, height: 512 },
  pixelRatio: 1,
};

function createWorldTiles(zooms) {
  return zooms.flatMap((zoom) => createTileGrid(zoom, [0, 2 ** zoom - 1], [0, 2 ** zoom - 1]));
}

async function loadMosaic(tiles, view = {}) {
  const { storage, map } = await importTestMap({ tiles });
  return loadTileMosaic(storage, map, { ...WORLD_VIEW, ...view });
}

function listKeys(mosaic) {
  return mosaic.map(({ key }) => key);
}

test('positions the tiles of the level that matches the screen', async () => {
  expect(await loadMosaic(createWorldTiles([0, 1, 2]))).toMatchObject([
    { key: '1/0/0', left: 0, top: 0, size: 256 },
    { key: '1/1/0', left: 256, top: 0, size: 256 },
    { key: '1/0/1', left: 0, top: 256, size: 256 },
    { key: '1/1/1', left: 256, top: 256, size: 256 },
  ]);
});

test('draws the northern row at the top', async () => {
  const northernTile = createPngTile({ color: [255, 255, 255] });
  const tiles = [
    { zoom: 1, x: 0, y: 0, data: northernTile },
    { zoom: 1, x: 0, y: 1, data: PNG_TILE },
  ];

  const [topTile] = await loadMosaic(tiles);

  expect([topTile.top, topTile.mime]).toEqual([0, 'image/png']);
  expect(northernTile.equals(topTile.bytes)).toBe(true);
});

test('uses the next level on a screen of twice the density', async () => {
  const view = { size: { width: 200, height: 200 }, pixelRatio: 2 };

  const mosaic = await loadMosaic(createWorldTiles([1, 2, 3]), view);

  expect(listKeys(mosaic)).toEqual(['2/1/1', '2/2/1', '2/1/2', '2/2/2']);
});

test('uses a coarser level rather than more than 12 tiles', async () => {
  expect(await loadMosaic(createWorldTiles([1, 2, 3]), { pixelRatio: 4 })).toHaveLength(4);
});

test('loads 12 tiles when the lowest level has more', async () => {
  expect(await loadMosaic(createWorldTiles([4]))).toHaveLength(12);
});

test('puts a coarser tile behind a hole', async () => {
  const tiles = [...createWorldTiles([0]), ...createWorldTiles([2]).slice(1)];

  const mosaic = await loadMosaic(tiles, {
    camera: { center: [-90, 66.51326], zoom: 1 },
    size: { width: 400, height: 400 },
  });

  expect(listKeys(mosaic)).toEqual(['0/0/0', '2/1/0', '2/0/1', '2/1/1']);
});

test('continues across the antimeridian', async () => {
  const mosaic = await loadMosaic(createWorldTiles([1]), { camera: { center: [180, 0], zoom: 0 } });

  expect(mosaic.map(({ left }) => left)).toEqual([0, 256, 0, 256]);
});

test('returns no tiles for a view outside the map', async () => {
  const tiles = createTileGrid(4, [2, 3], [2, 3]);

  expect(await loadMosaic(tiles, { camera: { center: [100, 0], zoom: 4 } })).toEqual([]);
});

test('returns no tiles for a missing file, and does not create it', async () => {
  const { storage, map, path } = await importTestMap();
  rmSync(path);

  expect(await loadTileMosaic(storage, map, WORLD_VIEW)).toEqual([]);
  expect(existsSync(path)).toBe(false);
});
