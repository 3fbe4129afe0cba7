import { basename } from 'node:path';
import type { ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import type { TaskOptions } from '@offline-mapper/core/io/task.ts';
import { InputError } from '../errors.ts';
import type { GeodataRequest } from '../geodata/read-geodata.ts';
import { isImageryFile } from '../imagery/open-imagery.ts';
import { detectImageryFormat } from '../imagery/sources/imagery-format.ts';
import { describeSkipped, formatCount } from '../messages.ts';
import { hasTable, withDatabase } from '../sqlite-file.ts';
import { describeUnsupportedFormat, needsGdal } from './file-kinds.ts';

/** One file of a map. It has imagery, a dataset or both. */
export interface Input {
  path: string;
  hasImagery: boolean;
  dataset: ReadDataset | null;
  /** What the map will lack, in the user's words. */
  notices: string[];
}

async function canHoldFeatures(imageryPath: string): Promise<boolean> {
  const formatName = (await detectImageryFormat(imageryPath))?.name;
  if (formatName !== 'GeoPackage') return formatName === 'KMZ';
  return withDatabase(imageryPath, (database) => hasTable(database, 'gpkg_geometry_columns'));
}

function listNotices({ skipped, attachmentCount }: ReadDataset, hasImagery: boolean): string[] {
  const notices = skipped
    .filter(({ reason }) => reason !== 'imagery' || !hasImagery)
    .map(describeSkipped);
  if (attachmentCount === 0) return notices;
  return [...notices, `Left out ${formatCount(attachmentCount, 'attachment')}: a map holds none.`];
}

/** Reads the features of a file, and finds out whether it has imagery, which it leaves unopened. */
export async function readInput(request: GeodataRequest, options: TaskOptions): Promise<Input> {
  const { path } = request;
  const problem = describeUnsupportedFormat(path);
  if (problem !== null) throw new InputError(`${basename(path)} ${problem}`);
  const hasImagery = !needsGdal(path) && (await isImageryFile(path));
  if (hasImagery && !(await canHoldFeatures(path))) {
    return { path, hasImagery, dataset: null, notices: [] };
  }
  // Imported on demand, because the readers would slow the start of every imagery build.
  const { readGeodata } = await import('../geodata/read-geodata.ts');
  const dataset = await readGeodata(request, options);
  const notices = listNotices(dataset, hasImagery);
  if (dataset.bounds !== null) return { path, hasImagery, dataset, notices };
  if (hasImagery) return { path, hasImagery, dataset: null, notices };
  throw new InputError([`${basename(path)} holds no features.`, ...notices].join(' '));
}

/** A track becomes one line. */
export function countFeatures({ layers, tracks }: ReadDataset): number {
  return layers.reduce((count, layer) => count + layer.featureCount, tracks.length);
}
