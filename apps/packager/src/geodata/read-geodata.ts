import { mkdtemp, stat } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';
import { readDataset, type ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import type { ReadAnswers } from '@offline-mapper/core/formats/reading/questions.ts';
import type { Platform } from '@offline-mapper/core/io/platform.ts';
import type { TaskOptions } from '@offline-mapper/core/io/task.ts';
import { getFailure, isStorageFailure } from '@offline-mapper/core/model/errors.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { AmbiguousInputError, InputError } from '../errors.ts';
import { describeError } from '../messages.ts';
import { guessFileKind, needsGdal } from '../package/file-kinds.ts';
import { convertWithGdal } from './gdal.ts';
import { zipShapefile } from './shapefile.ts';

export interface GeodataRequest {
  path: string;
  answers: ReadAnswers;
  /** Receives the files behind the dataset. The caller deletes it once it has read the features. */
  temporaryDirectory: string;
}

/** Returns the path of a file with the same content that the app's readers accept. */
async function prepareFile(
  platform: Platform,
  path: string,
  directory: string,
  { signal }: TaskOptions,
): Promise<string> {
  if (needsGdal(path)) return convertWithGdal(path, directory, signal);
  if ((await stat(path)).isDirectory()) {
    throw new InputError(`${basename(path)} is a folder. Use the files inside it.`);
  }
  const isShapefile = extname(path).toLowerCase() === '.shp';
  return isShapefile ? zipShapefile(platform, path, directory, signal) : path;
}

function toInputError(path: string, error: unknown): unknown {
  const code = getFailure(error)?.code;
  if (code === undefined || code === 'cancelled' || isStorageFailure(error)) return error;
  const fileName = basename(path);
  if (guessFileKind(path) === 'geodata' && code !== 'unsupportedFileType') {
    return new InputError(`${fileName}: ${describeError(error)}`, { cause: error });
  }
  return new InputError(
    `${fileName} is in a format that isn't supported. Convert imagery to a GeoTIFF and layers to a GeoPackage, as with QGIS.`,
    { cause: error },
  );
}

/** Throws an `AmbiguousInputError` where the app would ask a question. */
export async function readGeodata(
  { path, answers, temporaryDirectory }: GeodataRequest,
  options: TaskOptions,
): Promise<ReadDataset> {
  const fileName = basename(path);
  const directory = await mkdtemp(join(temporaryDirectory, 'geodata-'));
  const platform = createNodePlatform(directory);
  const request = {
    path: await prepareFile(platform, path, directory, options),
    fileName,
    spoolPath: join(directory, 'spool.sqlite'),
    answers,
  };
  const result = await readDataset(platform, request, options).catch((error: unknown) => {
    throw toInputError(path, error);
  });
  if (result.kind === 'question') throw new AmbiguousInputError(fileName, result.question);
  return result.dataset;
}
