import { existsSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createMapPackage } from '@offline-mapper/core/formats/mappack/writer.ts';
import type { Platform } from '@offline-mapper/core/io/platform.ts';
import { throwIfCancelled, type TaskOptions } from '@offline-mapper/core/io/task.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { estimateTiles } from '../imagery/estimate.ts';
import { openImagery, type Imagery } from '../imagery/open-imagery.ts';
import { renderTiles } from '../imagery/render-tiles.ts';
import type { WorkerPool } from '../imagery/render/pool.ts';
import type { TileOptions } from '../imagery/render/tile.ts';
import { resolveTileOptions, validateTileOptions } from '../imagery/tile-options.ts';
import { withTemporaryDirectory } from '../temporary-directory.ts';
import { countFeatures, type Input } from './read-input.ts';

/** The relative durations of the steps, with one tile as the unit. */
const WORK = { feature: 0.1, keyDerivation: 1000, tileEncryption: 0.1 };

export interface BuildRequest {
  /** Later imagery is drawn over earlier imagery. Layers are listed in this order. */
  inputs: readonly Input[];
  /** For the imagery that states no usable coordinate system. */
  sourceCrs: string | undefined;
  name: string;
  tileOptions: Partial<TileOptions>;
  password: string | null;
  outputPath: string;
  canOverwrite: boolean;
}

export interface BuildControls {
  signal: AbortSignal;
  /** Receives the current step in the user's words, and the fraction of the whole build. */
  onProgress: (label: string, fraction: number) => void;
  workerPool?: WorkerPool | undefined;
}

export interface BuildSummary {
  tiles: { tileCount: number; minZoom: number; maxZoom: number } | null;
  featureCount: number;
  sizeBytes: number;
}

interface Plan {
  tiling: { imagery: Imagery; options: TileOptions; work: number } | null;
  featureCount: number;
  encryptionWork: number;
  /** Returns the options for the next step, which takes `work` of the total. */
  startStep(label: string, work: number): TaskOptions;
}

async function planTiling(request: BuildRequest): Promise<Plan['tiling']> {
  const paths = request.inputs.filter(({ hasImagery }) => hasImagery).map(({ path }) => path);
  if (paths.length === 0) return null;
  const imagery = await openImagery(paths, { sourceCrs: request.sourceCrs });
  const options = resolveTileOptions(imagery, request.tileOptions);
  validateTileOptions(imagery, options);
  return { imagery, options, work: estimateTiles(imagery, options).tileCount };
}

async function createPlan(request: BuildRequest, controls: BuildControls): Promise<Plan> {
  const tiling = await planTiling(request);
  const tileWork = tiling?.work ?? 0;
  const featureCount = request.inputs.reduce(
    (count, { dataset }) => count + (dataset ? countFeatures(dataset) : 0),
    0,
  );
  const encryptionWork =
    request.password === null ? 0 : WORK.keyDerivation + tileWork * WORK.tileEncryption;
  const totalWork = tileWork + featureCount * WORK.feature + encryptionWork;
  let startedWork = 0;
  function startStep(label: string, work: number): TaskOptions {
    const previousWork = startedWork;
    startedWork += work;
    const onProgress = (fraction: number): void =>
      controls.onProgress(label, (previousWork + fraction * work) / totalWork);
    onProgress(0);
    return { signal: controls.signal, onProgress };
  }
  return { tiling, featureCount, encryptionWork, startStep };
}

async function writePlainPackage(
  platform: Platform,
  path: string,
  { inputs, name }: BuildRequest,
  { tiling, startStep }: Plan,
  workerPool: WorkerPool | undefined,
): Promise<BuildSummary['tiles']> {
  const writer = await createMapPackage(platform, path);
  try {
    let tiles: BuildSummary['tiles'] = null;
    if (tiling !== null) {
      const { imagery, options, work } = tiling;
      const { tileCount } = await renderTiles(imagery, options, {
        ...startStep('Cutting the imagery into tiles', work),
        workerPool,
        temporaryDirectory: dirname(path),
        onTiles: (batch) => writer.addTiles(batch.map((tile) => ({ ...tile, bytes: tile.data }))),
      });
      tiles = { tileCount, minZoom: options.minZoom, maxZoom: options.maxZoom };
    }
    for (const dataset of inputs.flatMap((input) => input.dataset ?? [])) {
      const work = countFeatures(dataset) * WORK.feature;
      await writer.addDataset(dataset, startStep('Adding the layers', work));
    }
    await writer.finish({ name, bounds: tiling?.imagery.bounds });
    return tiles;
  } catch (error) {
    await writer.discard();
    throw error;
  }
}

async function writePackage(
  path: string,
  request: BuildRequest,
  plan: Plan,
  workerPool: WorkerPool | undefined,
): Promise<BuildSummary['tiles']> {
  const { name, password } = request;
  const platform = createNodePlatform(dirname(path));
  if (password === null) return writePlainPackage(platform, path, request, plan, workerPool);
  // The plain file stays away from the output's directory, which may be shared or synchronized.
  return withTemporaryDirectory(tmpdir(), async (directory) => {
    const sourcePath = join(directory, 'plain.mappack');
    const tiles = await writePlainPackage(platform, sourcePath, request, plan, workerPool);
    const { encryptMapPackage } = await import('@offline-mapper/core/formats/mappack/envelope.ts');
    await encryptMapPackage(
      platform,
      { sourcePath, destinationPath: path, name, password },
      plan.startStep('Encrypting', plan.encryptionWork),
    );
    return tiles;
  });
}

/** Makes the content durable, so that a power cut cannot leave a partial output. Returns its size. */
async function syncFile(path: string): Promise<number> {
  await using file = await open(path, 'r+');
  await file.sync();
  return (await file.stat()).size;
}

/** Creates `outputPath` only once the package is complete. Leaves no other file, however it ends. */
export async function buildPackage(
  request: BuildRequest,
  controls: BuildControls,
): Promise<BuildSummary> {
  const { outputPath, canOverwrite } = request;
  const plan = await createPlan(request, controls);
  // Beside the output, because a rename is atomic only within one file system.
  return withTemporaryDirectory(dirname(outputPath), async (directory) => {
    const path = join(directory, 'output.partial');
    const tiles = await writePackage(path, request, plan, controls.workerPool);
    const sizeBytes = await syncFile(path);
    throwIfCancelled(controls.signal);
    if (!canOverwrite && existsSync(outputPath)) {
      throw new Error(`Another program created ${outputPath} during the build. It was kept.`);
    }
    await rename(path, outputPath);
    return { tiles, featureCount: plan.featureCount, sizeBytes };
  });
}
