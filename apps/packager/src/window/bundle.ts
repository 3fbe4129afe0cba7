import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const BROWSER_DIRECTORY = join(import.meta.dirname, '../browser');

/** Compiles the browser code in memory, so that there is no build step. Returns files by name. */
export async function bundleBrowserCode(): Promise<Map<string, Uint8Array<ArrayBuffer>>> {
  const resolveFile = (specifier: string): string => fileURLToPath(import.meta.resolve(specifier));
  const { outputFiles } = await build({
    entryPoints: {
      index: join(BROWSER_DIRECTORY, 'index.html'),
      main: join(BROWSER_DIRECTORY, 'main.tsx'),
      styles: join(BROWSER_DIRECTORY, 'styles/index.css'),
      'map-worker': resolveFile('maplibre-gl/dist/maplibre-gl-worker.mjs'),
      icon: resolveFile('@offline-mapper/mobile/assets/icon.png'),
      world: resolveFile('@offline-mapper/mobile/assets/world-overview.json'),
    },
    loader: { '.html': 'copy', '.png': 'copy', '.json': 'copy', '.ttf': 'file' },
    define: { 'process.env.NODE_ENV': '"production"' },
    bundle: true,
    format: 'esm',
    outdir: 'bundle',
    write: false,
  });
  return new Map(
    outputFiles.map(({ path, contents }) => [basename(path), new Uint8Array(contents)]),
  );
}
