import { DatabaseSync } from 'node:sqlite';
import { createMbtilesFile, importTestMap } from '../../../testing/map-import.ts';
import { createPngTile, createTileGrid, PNG_TILE } from '../../../testing/mbtiles.ts';

/** Tiles from 0° to 45° E and from the equator to 40.9799° N. */
const REGION_TILES = createTileGrid(4, [8, 9], [6, 7]);
const REGION_BOUNDS = [0, 0, 45, 40.9799];

/** Tiles from 157.5° E to 157.5° W. */
const PACIFIC_TILES = [
  ...createTileGrid(4, [15, 15], [6, 7]),
  ...createTileGrid(4, [0, 0], [6, 7]),
];

function matchBounds(bounds) {
  return bounds.map((value) => expect.closeTo(value, 3));
}

function explainLookup(path) {
  const database = new DatabaseSync(path, { readOnly: true });
  const steps = database
    .prepare(
      `EXPLAIN QUERY PLAN SELECT tile_data FROM tiles
       WHERE zoom_level = 4 AND tile_column = 8 AND tile_row = 8`,
    )
    .all();
  database.close();
  return steps.map(({ detail }) => detail);
}

describe('metadata', () => {
  test.each(['png', 'JPG', ' Jpeg ', 'WebP', ''])('accepts the format "%s"', async (format) => {
    expect((await importTestMap({ metadata: { format } })).map.maxZoom).toBe(1);
  });

  test('is optional', async () => {
    const { map } = await importTestMap({ sql: 'DROP TABLE metadata' });

    expect(map).toMatchObject({ name: 'North block', attribution: null });
  });

  test('uses the first row of a name, in any letter case', async () => {
    const { map } = await importTestMap({ metadata: { NAME: 'First', name: 'Second' } });

    expect(map.name).toBe('First');
  });

  test.each([
    ['&copy; <a href="https://example.org">Survey</a> &amp; partners', '© Survey & partners'],
    ['Relief<br/>Roads&#160;2024<script>alert(1)</script>', 'Relief Roads 2024'],
    ['Depth < 5 m, slope > 3', 'Depth < 5 m, slope > 3'],
    ['<b></b>', null],
  ])('turns the attribution %s into plain text', async (attribution, expected) => {
    expect((await importTestMap({ metadata: { attribution } })).map.attribution).toBe(expected);
  });
});

describe('zoom levels and tile size', () => {
  test('come from the tiles when the metadata is wrong', async () => {
    const tile = createPngTile({ size: 512 });
    const { map } = await importTestMap({
      metadata: { minzoom: 'low', maxzoom: '22', scale: 'x', tilesize: '256' },
      tiles: [3, 5].map((zoom) => ({ zoom, x: 0, y: 0, data: tile })),
    });

    expect(map).toMatchObject({ minZoom: 3, maxZoom: 5, tileSize: 512 });
  });

  test('ignore a 1 × 1 placeholder', async () => {
    const tiles = [{ zoom: 0, x: 0, y: 0, data: createPngTile({ size: 1 }) }, ...REGION_TILES];

    expect((await importTestMap({ tiles })).map.tileSize).toBe(256);
  });

  test.each([
    ['NULL data', '9, 0, 0, NULL'],
    ['empty data', "9, 0, 0, x''"],
    ['a column beyond the grid', '9, 512, 0, tile_data'],
    ['a negative row', '9, 0, -1, tile_data'],
    ['a NULL row', '9, 0, NULL, tile_data'],
    ['a fractional zoom', '9.5, 0, 0, tile_data'],
    ['a zoom of 99', '99, 0, 0, tile_data'],
  ])('ignore a tile with %s', async (_description, values) => {
    const { map } = await importTestMap({ sql: `INSERT INTO tiles SELECT ${values} FROM tiles` });

    expect(map.maxZoom).toBe(1);
  });

  test('are read from images that are stored as TEXT', async () => {
    const sql = 'UPDATE tiles SET tile_data = CAST(tile_data AS TEXT)';

    expect((await importTestMap({ sql })).map.tileSize).toBe(256);
  });

  test('are read from coordinates that are stored as TEXT', async () => {
    const { map } = await importTestMap({
      tiles: [...createTileGrid(9, [0, 39], [0, 39]), ...createTileGrid(10, [0, 0], [0, 0])],
      sql: `ALTER TABLE tiles RENAME TO source;
        CREATE TABLE tiles (zoom_level TEXT, tile_column TEXT, tile_row TEXT, tile_data BLOB);
        INSERT INTO tiles SELECT * FROM source;
        DROP TABLE source`,
    });

    expect(map).toMatchObject({ minZoom: 9, maxZoom: 10 });
  });
});

describe('bounds', () => {
  test.each([
    ['blank', ''],
    ['not numeric', 'a,b,c,d'],
    ['incomplete', '0,0,45'],
    ['inverted', '1,40,44,1'],
    ['the whole world', '-180,-85,180,85'],
    ['elsewhere', '-100,-40,-90,-30'],
    ['only some of the tiles', '1,1,10,10'],
    ['in metres', '0,0,5009377,5009377'],
  ])('come from the tiles when the declared ones are %s', async (_description, bounds) => {
    const { map } = await importTestMap({ tiles: REGION_TILES, metadata: { bounds } });

    expect(map.bounds).toEqual(matchBounds(REGION_BOUNDS));
  });

  test('are the declared ones when those agree and are tighter', async () => {
    const { map } = await importTestMap({ tiles: REGION_TILES, metadata: { bounds: '1,2,44,39' } });

    expect(map.bounds).toEqual([1, 2, 44, 39]);
  });

  test('ignore a world overview and a small inset', async () => {
    const tiles = [0, 10].map((zoom) => ({ zoom, x: 0, y: 0, data: PNG_TILE }));

    const { map } = await importTestMap({ tiles: [...tiles, ...REGION_TILES] });

    expect(map.bounds).toEqual(matchBounds(REGION_BOUNDS));
  });

  test.each([
    ['', [157.5, 0, 202.5, 40.9799]],
    ['-180,-85,180,85', [157.5, 0, 202.5, 40.9799]],
    ['170,1,-170,40', [170, 1, 190, 40]],
    ['-190,1,-170,40', [170, 1, 190, 40]],
  ])('continue past 180° when declared as "%s"', async (bounds, expected) => {
    const { map } = await importTestMap({ tiles: PACIFIC_TILES, metadata: { bounds } });

    expect(map.bounds).toEqual(matchBounds(expected));
  });

  test('span the world despite an empty column', async () => {
    const tiles = createTileGrid(4, [0, 15], [6, 7]).filter(({ x }) => x !== 6);

    expect((await importTestMap({ tiles })).map.bounds).toEqual(
      matchBounds([-180, 0, 180, 40.9799]),
    );
  });
});

describe('the tile index', () => {
  const fullKeyPattern = /INDEX \w+ \(zoom_level=\? AND tile_column=\? AND tile_row=\?\)/;

  test('leaves an indexed file at its size', async () => {
    expect((await importTestMap()).map.sizeBytes).toBe(createMbtilesFile().sizeBytes);
  });

  test.each([
    ['a table without one', 'DROP INDEX tile_index'],
    [
      'a table indexed by zoom alone',
      'DROP INDEX tile_index; CREATE INDEX z ON tiles (zoom_level)',
    ],
    [
      'a view with computed coordinates',
      `CREATE TABLE source AS SELECT zoom_level + 1 AS z, tile_column AS x, tile_row AS y, tile_data
         FROM tiles;
       DROP TABLE tiles;
       CREATE VIEW tiles AS
         SELECT z - 1 AS zoom_level, x AS tile_column, y AS tile_row, tile_data FROM source`,
    ],
  ])('is added for %s', async (_description, sql) => {
    const { path } = await importTestMap({ tiles: REGION_TILES, sql });

    expect(explainLookup(path)).toEqual([expect.stringMatching(fullKeyPattern)]);
  });

  test('is added to both tables of a deduplicating view', async () => {
    const { path } = await importTestMap({
      tiles: REGION_TILES,
      sql: `CREATE TABLE map AS SELECT zoom_level, tile_column, tile_row, rowid AS tile_id FROM tiles;
        CREATE TABLE images AS SELECT rowid AS tile_id, tile_data FROM tiles;
        DROP TABLE tiles;
        CREATE VIEW tiles AS
          SELECT zoom_level, tile_column, tile_row, tile_data FROM map JOIN images USING (tile_id)`,
    });

    expect(explainLookup(path)).toEqual([
      expect.stringMatching(fullKeyPattern),
      expect.stringMatching(/^SEARCH images USING INDEX \w+ \(tile_id=\?\)/),
    ]);
  });
});
