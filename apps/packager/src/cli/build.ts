import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, extname, parse, resolve } from 'node:path';
import { MAP_PACKAGE_EXTENSION } from '@offline-mapper/core/formats/mappack/schema.ts';
import type { ReadAnswers } from '@offline-mapper/core/formats/reading/questions.ts';
import type { WorkerPool } from '../imagery/render/pool.ts';
import type { TileOptions } from '../imagery/render/tile.ts';
import { formatCount, formatMegabytes } from '../messages.ts';
import { buildPackage, type BuildSummary } from '../package/build-package.ts';
import { excludeSidecars } from '../package/file-kinds.ts';
import { readInput, type Input } from '../package/read-input.ts';
import { withTemporaryDirectory } from '../temporary-directory.ts';
import { checkOutputPath } from './check-paths.ts';
import { UsageError, type CliContext } from './context.ts';
import { withProgressBar } from './progress-bar.ts';
import { toReadAnswers } from './read-answers.ts';
import type { ReadOptions } from './read-options.ts';

/** Fits the header of a protected map in any script. The app shortens a long name itself. */
const MAX_NAME_LENGTH = 255;

export interface BuildOptions extends ReadOptions, Partial<TileOptions> {
  output: string;
  name?: string;
  passwordStdin?: boolean;
  overwrite?: boolean;
}

function checkPaths(inputPaths: string[], outputPath: string, canOverwrite: boolean): void {
  // An input can be a directory, as a File Geodatabase is.
  const missingPath = inputPaths.find((path) => !existsSync(path));
  if (missingPath !== undefined) throw new UsageError(`There is no file at ${missingPath}.`);
  if (extname(outputPath).toLowerCase() !== `.${MAP_PACKAGE_EXTENSION}`) {
    throw new UsageError(`--output must end in .${MAP_PACKAGE_EXTENSION}.`);
  }
  checkOutputPath(outputPath, inputPaths, canOverwrite);
}

async function readInputs(
  context: CliContext,
  paths: string[],
  answers: ReadAnswers,
  temporaryDirectory: string,
): Promise<Input[]> {
  const inputs: Input[] = [];
  for (const path of paths) {
    const input = await withProgressBar(context, (reportProgress) =>
      readInput(
        { path, answers, temporaryDirectory },
        {
          signal: context.signal,
          onProgress: (fraction) => reportProgress(`Reading ${basename(path)}`, fraction),
        },
      ),
    );
    for (const notice of input.notices) context.writeError(`${basename(path)}: ${notice}\n`);
    inputs.push(input);
  }
  return inputs;
}

async function readNewPassword(context: CliContext): Promise<string> {
  const password = await context.readPassword();
  const { isPasswordLongEnough, MIN_PASSWORD_LENGTH } =
    await import('@offline-mapper/core/map-catalog/protect-map.ts');
  if (!isPasswordLongEnough(password)) {
    context.writeError(
      `Warning: a password of fewer than ${MIN_PASSWORD_LENGTH} characters is easy to guess.\n`,
    );
  }
  return password;
}

function describeSummary({ tiles, featureCount, sizeBytes }: BuildSummary): string {
  const parts = [formatMegabytes(sizeBytes)];
  if (tiles) {
    parts.push(`${formatCount(tiles.tileCount, 'tile')} at zoom ${tiles.minZoom}-${tiles.maxZoom}`);
  }
  if (featureCount > 0) parts.push(formatCount(featureCount, 'feature'));
  return parts.join(', ');
}

export async function runBuild(
  context: CliContext,
  inputArgs: string[],
  options: BuildOptions,
  workerPool: WorkerPool | undefined,
): Promise<void> {
  const toPath = (arg: string): string => resolve(context.workingDirectory, arg);
  const inputPaths = excludeSidecars([...new Set(inputArgs.map(toPath))]);
  const outputPath = toPath(options.output);
  const canOverwrite = options.overwrite ?? false;
  checkPaths(inputPaths, outputPath, canOverwrite);
  const name = (options.name ?? parse(outputPath).name).trim();
  if (name === '' || name.length > MAX_NAME_LENGTH) {
    throw new UsageError(`--name must have 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  const answers = toReadAnswers(options);
  const password = options.passwordStdin ? await readNewPassword(context) : null;

  const summary = await withTemporaryDirectory(tmpdir(), async (temporaryDirectory) => {
    const inputs = await readInputs(context, inputPaths, answers, temporaryDirectory);
    const { sourceCrs } = answers;
    return withProgressBar(context, (onProgress) =>
      buildPackage(
        { inputs, sourceCrs, name, tileOptions: options, password, outputPath, canOverwrite },
        { signal: context.signal, onProgress, workerPool },
      ),
    );
  });
  const protection = password === null ? '' : ', protected';
  context.writeOutput(`Wrote ${outputPath} (${describeSummary(summary)}${protection}).\n`);
}
