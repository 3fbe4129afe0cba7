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
import { estimateWork, observeDataset } from './observe-dataset.ts';
import type { Output } from './output.ts';
import { writeShapefile } from './shapefile/writer.ts';

interface Writer {
  write(dataset: Dataset, output: Output): Promise<void>;
  /** How often `write` reads each record. */
  passCount: number;
}

const WRITERS: Record<FileFormat, Writer> = {
  geopackage: { write: writeGeoPackage, passCount: 1 },
  gpx: { write: writeGpx, passCount: 1 },
  kml: { write: writeKml, passCount: 1 },
  kmz: { write: writeKmz, passCount: 1 },
  shapefile: { write: writeShapefile, passCount: 2 },
  geojson: { write: writeGeoJson, passCount: 1 },
  csv: { write: writeCsv, passCount: 1 },
};

/** Creates the file at `path`, which must not exist, only once it is complete. */
export async function writeDataset(
  platform: Platform,
  dataset: Dataset,
  { format, path }: { format: FileFormat; path: string },
  options: TaskOptions = {},
): Promise<void> {
  const { fileSystem, crypto } = platform;
  const { signal, onProgress } = options;
  const writer = WRITERS[format];
  const content = FILE_FORMATS[format].hasAttachments
    ? dataset
    : { ...dataset, attachmentSizeBytes: 0 };
  const checkpoint = createCheckpoint(estimateWork(content, writer.passCount), options);
  // Beside the result, because a rename cannot cross file systems.
  const temporaryDirectory = `${path}.${crypto.createUuid()}.tmp`;
  const output = { platform, path: `${temporaryDirectory}/output`, temporaryDirectory, checkpoint };
  try {
    await fileSystem.createDirectory(temporaryDirectory);
    await writer.write(observeDataset(content, checkpoint), output);
    throwIfCancelled(signal);
    await fileSystem.move(output.path, path);
  } finally {
    await fileSystem.delete(temporaryDirectory);
  }
  onProgress?.(1);
}
