import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type TaskOptions, throwIfCancelled } from '@offline-mapper/core/io/task.ts';
import { withTemporaryDirectory } from '../temporary-directory.ts';
import { ImageryError } from './errors.ts';
import type { Layer } from './layer.ts';
import type { Imagery } from './open-imagery.ts';
import { encodeTiles } from './render/encode.ts';
import { createMetatileTask, listMetatiles, type Metatile } from './render/plan.ts';
import { createWorkerPool, type WorkerPool } from './render/pool.ts';
import { createPyramid } from './render/pyramid.ts';
import type { StageRowsTask } from './render/stage-rows.ts';
import { prepareStaging } from './render/staging.ts';
import { type EncodedTile, TILE_PIXEL_COUNT, type TileOptions } from './render/tile.ts';
import { validateTileOptions } from './tile-options.ts';

export interface RenderControls extends TaskOptions {
  /** Receives up to about 100 tiles at a time. Rendering waits for the promise that it returns. */
  onTiles(batch: EncodedTile[]): void | Promise<void>;
  /** Where large untiled inputs are staged, at 4 bytes a pixel. Defaults to the system's. */
  temporaryDirectory?: string;
  /** A pool that was started while the inputs were opened. Rendering closes it. */
  workerPool?: WorkerPool;
}

/** Staging this many pixels takes about as long as rendering one metatile. */
const STAGED_PIXELS_PER_METATILE = 8_000_000;

function getStageWork({ raster, height }: StageRowsTask): number {
  return (raster.width * height) / STAGED_PIXELS_PER_METATILE;
}

async function prepareLayers(
  layers: Layer[],
  directory: string,
): Promise<{ layers: Layer[]; stageTasks: StageRowsTask[] }> {
  const stagings = await Promise.all(
    layers.map(({ raster }, index) => prepareStaging(raster, join(directory, String(index)))),
  );
  return {
    layers: layers.map((layer, index) => ({
      ...layer,
      raster: stagings[index]?.raster ?? layer.raster,
    })),
    stageTasks: stagings.flatMap((staging) => staging?.tasks ?? []),
  };
}

/** Yields each step's tiles with its share of the work, measured in metatiles. */
async function* runTasks(
  pool: WorkerPool,
  stageTasks: StageRowsTask[],
  metatiles: Metatile[],
  options: TileOptions,
): AsyncGenerator<{ tiles: EncodedTile[]; work: number }> {
  yield* pool.mapInOrder(stageTasks, async (task) => {
    await pool.stageRows(task);
    return { tiles: [], work: getStageWork(task) };
  });
  const pyramid = createPyramid(options.minZoom, () => new Int32Array(TILE_PIXEL_COUNT));
  const results = pool.mapInOrder(metatiles, (metatile) =>
    pool.renderMetatile(createMetatileTask(metatile, options)),
  );
  for await (const { tiles, root } of results) {
    const overviews = root === null ? [] : await encodeTiles(pyramid.addTile(root), options);
    yield { tiles: [...tiles, ...overviews], work: 1 };
  }
  yield { tiles: await encodeTiles(pyramid.finish(), options), work: 0 };
}

/**
 * Renders the mosaic as 256 px Web Mercator tiles on worker threads. Each tile is delivered once,
 * and a wholly transparent one never. Throws an `ImageryError`, or an `AppError` when cancelled.
 */
export async function renderTiles(
  imagery: Imagery,
  options: TileOptions,
  { signal, onProgress, onTiles, temporaryDirectory = tmpdir(), workerPool }: RenderControls,
): Promise<{ tileCount: number }> {
  validateTileOptions(imagery, options);
  throwIfCancelled(signal);
  let tileCount = 0;
  await withTemporaryDirectory(temporaryDirectory, async (directory) => {
    const { layers, stageTasks } = await prepareLayers(imagery.layers, directory);
    const metatiles = listMetatiles(layers, options.maxZoom);
    const totalWork =
      stageTasks.reduce((sum, task) => sum + getStageWork(task), 0) + metatiles.length;
    let completedWork = 0;
    const pool = workerPool ?? createWorkerPool(metatiles.length);
    try {
      for await (const { tiles, work } of runTasks(pool, stageTasks, metatiles, options)) {
        throwIfCancelled(signal);
        if (tiles.length > 0) await onTiles(tiles);
        tileCount += tiles.length;
        completedWork += work;
        onProgress?.(work === 0 ? 1 : Math.min(1, completedWork / totalWork));
      }
    } finally {
      await pool.close();
    }
  });
  if (tileCount === 0) {
    throw new ImageryError(
      'emptyImagery',
      'The imagery is completely transparent, so the map would be empty.',
    );
  }
  return { tileCount };
}
