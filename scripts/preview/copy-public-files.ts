// Copies the files that the preview fetches by URL, rather than bundles, to its public directory.
import { cpSync, statSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'apps/preview/public/generated');

const SOURCE_PATHS_BY_OUTPUT_NAME = {
  sqlite: 'node_modules/@sqlite.org/sqlite-wasm/dist',
  'maplibre-gl-worker.mjs': 'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs',
  'inter-400.ttf': 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'inter-600.ttf': 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  'glyphs.zip': 'apps/mobile/assets/glyphs.zip',
  'world-overview.json': 'apps/mobile/assets/world-overview.json',
  samples: 'apps/preview/samples',
};

/** Leaves a current copy untouched, because another preview may be serving it. */
function needsCopy(sourcePath: string, outputPath: string): boolean {
  const source = statSync(sourcePath);
  const output = statSync(outputPath, { throwIfNoEntry: false });
  return source.isDirectory() || output === undefined || output.mtimeMs < source.ctimeMs;
}

for (const [outputName, sourcePath] of Object.entries(SOURCE_PATHS_BY_OUTPUT_NAME)) {
  cpSync(join(ROOT_DIRECTORY, sourcePath), join(OUTPUT_DIRECTORY, outputName), {
    recursive: true,
    filter: needsCopy,
  });
}
