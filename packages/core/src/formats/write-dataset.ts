import type { Platform } from '../io/platform.ts';
import { throwIfCancelled, type TaskOptions } from '../io/task.ts';
import type { Dataset } from './dataset.ts';
import type { FileFormat } from './file-format.ts';
import { writeGpx } from './gpx/writer.ts';
import { observeDataset } from './observe-dataset.ts';
import type { Output } from './output.ts';

interface Writer {
  write(dataset: Dataset, output: Output): Promise<void>;
  /** How often `write` reads each record. */
  passCount: number;
}

const WRITERS: Partial<Record<FileFormat, Writer>> = {
  gpx: { write: writeGpx, passCount: 1 },
};

/** Creates the file at `path`, which must not exist, only once it is complete. */
export async function writeDataset(
  platform: Platform,
  dataset: Dataset,
  { format, path }: { format: FileFormat; path: string },
  options: TaskOptions = {},
): Promise<void> {
  const { fileSystem, crypto } = platform;
  const writer = WRITERS[format];
  if (writer === undefined) throw new RangeError(`format has no writer: ${format}`);
  // Beside the result, because a rename cannot cross file systems.
  const temporaryDirectory = `${path}.${crypto.createUuid()}.tmp`;
  const output = { platform, path: `${temporaryDirectory}/output`, temporaryDirectory };
  try {
    await fileSystem.createDirectory(temporaryDirectory);
    await writer.write(observeDataset(dataset, writer.passCount, options), output);
    throwIfCancelled(options.signal);
    await fileSystem.move(output.path, path);
  } finally {
    await fileSystem.delete(temporaryDirectory);
  }
  options.onProgress?.(1);
}
