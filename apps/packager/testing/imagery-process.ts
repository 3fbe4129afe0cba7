// The child process behind `startImageryProcess`. It answers one request at a time.
import { estimateTiles } from '../src/imagery/estimate.ts';
import { isImageryFile, openImagery } from '../src/imagery/open-imagery.ts';
import { renderTiles } from '../src/imagery/render-tiles.ts';
import { createWorkerPool } from '../src/imagery/render/pool.ts';
import { resolveTileOptions } from '../src/imagery/tile-options.ts';

// Starting workers takes longer than rendering a fixture, so most requests share them.
const sharedPool = { ...createWorkerPool(1), close: async () => undefined };

const handlers = {
  isImageryFile,

  async open(paths, sourceOptions) {
    const { layers, ...description } = await openImagery(paths, sourceOptions);
    return description;
  },

  /** `isPoolShared: false` runs on the pool that `renderTiles` starts and closes itself. */
  async render(paths, request = {}) {
    const { sourceCrs, temporaryDirectory, isCancelled, isPoolShared = true, ...chosen } = request;
    const imagery = await openImagery(paths, { sourceCrs });
    const options = resolveTileOptions(imagery, chosen);
    const controller = new AbortController();
    const result = { tiles: [], fractions: [], estimate: estimateTiles(imagery, options) };
    await renderTiles(imagery, options, {
      signal: controller.signal,
      temporaryDirectory,
      workerPool: isPoolShared ? sharedPool : undefined,
      onProgress: (fraction) => result.fractions.push(fraction),
      onTiles(batch) {
        result.tiles.push(...batch);
        if (isCancelled) controller.abort();
      },
    });
    return result;
  },
};

process.on('message', async ({ name, parameters }) => {
  try {
    process.send({ value: await handlers[name](...parameters) });
  } catch (error) {
    process.send({ error: { code: error.failure?.code ?? error.code, message: error.message } });
  }
});
