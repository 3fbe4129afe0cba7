import type { Platform } from '../io/platform.ts';
import { throwIfCancelled, type TaskOptions } from '../io/task.ts';
import { createCheckpoint } from './checkpoint.ts';
import { writeCsv } from './csv/writer.ts';
import type { Dataset } from './dataset.ts';
import { FILE_FORMATS, type FileFormat } from './file-format.ts';
import { writeGeoJson } from './geojson/writer.ts';
import { writeGeoPackage } from './geopackage/writer.ts';
import { writeGpx } from './gpx/writer.ts';
import { writeKml, writeKmz } from './kml/writer.ts';
import { estimateWork, observeTables } from './observe-dataset.ts';
import type { Output } from './output.ts';
import { writeShapefile } from './shapefile/writer.ts';
import { toTableDataset, type TableDataset } from './tables.ts';

/** The part of the progress that is left for creating a ZIP archive, which reports none. */
const ARCHIVE_PROGRESS_RATIO = 0.2;

const WRITERS: Record<FileFormat, (dataset: TableDataset, output: Output) => Promise<void>> = {
  geopackage: writeGeoPackage,
  gpx: writeGpx,
  kml: writeKml,
  kmz: writeKmz,
  shapefile: writeShapefile,
  geojson: writeGeoJson,
  csv: writeCsv,
};

interface Destination {
  format: FileFormat;
  path: string;
}

export function isArchiveFormat(format: FileFormat): boolean {
  return format === 'kmz' || format === 'shapefile';
}

/** Creates the file at `path`, which must not exist, only once it is complete. */
export async function writeTables(
  platform: Platform,
  dataset: TableDataset,
  { format, path }: Destination,
  options: TaskOptions = {},
): Promise<void> {
  const { fileSystem, crypto } = platform;
  const { signal, onProgress } = options;
  const content = FILE_FORMATS[format].hasAttachments
    ? dataset
    : { ...dataset, attachmentSizeBytes: 0 };
  const writingRatio = isArchiveFormat(format) ? 1 - ARCHIVE_PROGRESS_RATIO : 1;
  const checkpoint = createCheckpoint(estimateWork(content, 1) / writingRatio, options);
  // Beside the result, because a rename cannot cross file systems.
  const temporaryDirectory = `${path}.${crypto.createUuid()}.tmp`;
  const output = {
    platform,
    path: `${temporaryDirectory}/output`,
    temporaryDirectory,
    checkpoint,
    signal,
  };
  try {
    await fileSystem.createDirectory(temporaryDirectory);
    await WRITERS[format](observeTables(content, checkpoint), output);
    throwIfCancelled(signal);
    await fileSystem.move(output.path, path);
  } finally {
    await fileSystem.delete(temporaryDirectory);
  }
  onProgress?.(1);
}

/** Like `writeTables`, for what a reader produces. */
export function writeDataset(
  platform: Platform,
  dataset: Dataset,
  destination: Destination,
  options: TaskOptions = {},
): Promise<void> {
  return writeTables(platform, toTableDataset(dataset), destination, options);
}
