import { createCheckpoint } from '@offline-mapper/core/formats/checkpoint.ts';
import { writeZip, type ZipEntry } from '@offline-mapper/core/formats/zip-writer.ts';
import type { Platform } from '@offline-mapper/core/io/platform.ts';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { InputError } from '../errors.ts';
import { removeExtension } from '../package/file-kinds.ts';

async function* listEntries(shpPath: string): AsyncGenerator<ZipEntry> {
  const directory = dirname(shpPath);
  const siblingNames = await readdir(directory);
  const stem = removeExtension(basename(shpPath));
  for (const extension of ['.shp', '.dbf', '.prj', '.cpg']) {
    const name = [extension, extension.toUpperCase()]
      .map((suffix) => stem + suffix)
      .find((candidate) => siblingNames.includes(candidate));
    if (name !== undefined) {
      yield { name, isCompressible: false, chunks: createReadStream(join(directory, name)) };
    } else if (extension === '.dbf') {
      throw new InputError(`${basename(shpPath)} needs ${stem}.dbf beside it, for its values.`);
    }
  }
}

/** Packs a .shp and its sidecar files as the app's reader expects them. Returns the ZIP's path. */
export async function zipShapefile(
  platform: Platform,
  shpPath: string,
  temporaryDirectory: string,
  signal: AbortSignal | undefined,
): Promise<string> {
  const path = join(temporaryDirectory, 'shapefile.zip');
  const checkpoint = createCheckpoint(1, { signal });
  await writeZip({ platform, path, temporaryDirectory, checkpoint }, listEntries(shpPath));
  return path;
}
