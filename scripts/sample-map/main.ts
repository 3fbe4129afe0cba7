// Regenerates apps/preview/samples. The output is committed, so only a change here needs a run.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { format } from 'prettier';
import { writeDataFiles } from './data-files.ts';
import { drawSheet } from './draw-sheet.ts';
import { createLandscape } from './landscape.ts';
import { writeMbtiles, type Tile } from './mbtiles.ts';
import { BOUNDS, CENTER } from './projection.ts';
import { createSampleProject } from './sample-project.ts';
import { renderTiles } from './tiles.ts';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../apps/preview/samples');
const MIN_ZOOM = 12;
const MAX_ZOOM = 17;
const DEFAULT_ZOOM = 15;
/** Keeps the SQLite header and the schema, and cuts the file off among its first tiles. */
const DAMAGED_SIZE_BYTES = 20_000;

const FONT_FILES = ['500Medium', '500Medium_Italic', '600SemiBold'].map((face) =>
  fileURLToPath(import.meta.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`)),
);

const landscape = await createLandscape();
const tiles: Tile[] = [];
for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++) {
  console.log(`Rendering zoom ${zoom}`);
  tiles.push(...(await renderTiles(drawSheet(landscape, zoom), zoom, FONT_FILES)));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const mapPath = join(OUTPUT_DIRECTORY, 'sample-map.mbtiles');
writeMbtiles(
  mapPath,
  {
    name: 'Alder Valley',
    format: 'webp',
    type: 'baselayer',
    bounds: BOUNDS.join(','),
    center: [...CENTER, DEFAULT_ZOOM].join(','),
    minzoom: String(MIN_ZOOM),
    maxzoom: String(MAX_ZOOM),
    attribution: 'Fictional sample map',
  },
  tiles,
);

const project = createSampleProject(landscape.terrain, landscape.fields);
const projectJson = await format(JSON.stringify(project), { parser: 'json', printWidth: 100 });
await writeFile(join(OUTPUT_DIRECTORY, 'sample-project.json'), projectJson);
await writeDataFiles(OUTPUT_DIRECTORY, project);

// Two files that the app rejects. An empty message is a valid vector tile without layers.
writeMbtiles(
  join(OUTPUT_DIRECTORY, 'vector-tiles.mbtiles'),
  { name: 'Vector tiles', format: 'pbf', minzoom: '0', maxzoom: '0', json: '{"vector_layers":[]}' },
  [{ zoom: 0, column: 0, row: 0, data: gzipSync('') }],
);
const damagedMap = (await readFile(mapPath)).subarray(0, DAMAGED_SIZE_BYTES);
await writeFile(join(OUTPUT_DIRECTORY, 'damaged.mbtiles'), damagedMap);
