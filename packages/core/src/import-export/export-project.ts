import type { FileFormat } from '../formats/file-format.ts';
import type { TaskOptions } from '../io/task.ts';
import type { Storage } from '../storage/context.ts';
import { attemptPendingWork } from '../storage/pending-work.ts';
import { openProjectDataset, type ExportSelection } from './export-dataset.ts';
import { exportTables, removeOldExports, type ExportedFile } from './export-file.ts';

export type { ExportSelection };

export interface ExportResult extends ExportedFile {
  /** Features and tracks in the file. */
  featureCount: number;
}

/** Writes the selection to a new file in the cache. A failed or cancelled export leaves none. */
export async function exportProject(
  storage: Storage,
  selection: ExportSelection,
  format: FileFormat,
  options: TaskOptions = {},
): Promise<ExportResult> {
  await removeOldExports(storage);
  await attemptPendingWork(storage);
  const dataset = await openProjectDataset(storage, selection, format);
  const file = await exportTables(storage, dataset, format, options);
  const featureCount = dataset.layers.reduce((count, layer) => count + layer.featureCount, 0);
  return { ...file, featureCount: featureCount + dataset.tracks.length };
}
