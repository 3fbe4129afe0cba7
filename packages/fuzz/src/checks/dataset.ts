import assert from 'node:assert/strict';
import { dirname } from 'node:path';
import { FILE_FORMATS, type FileFormat } from '@offline-mapper/core/formats/file-format.ts';
import { readDataset, type ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import type { ReadAnswers, ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';
import { exportProject } from '@offline-mapper/core/import-export/export-project.ts';
import { importDataset } from '@offline-mapper/core/import-export/import-dataset.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { listTracks } from '@offline-mapper/core/storage/tracks.ts';
import type { Random } from '../random.ts';
import { catchRefusal, type Check } from './check.ts';

const FORMATS = Object.keys(FILE_FORMATS) as FileFormat[];

function answerQuestion(question: ReadQuestion, random: Random): ReadAnswers {
  switch (question.kind) {
    case 'encoding':
      return { encoding: random.pickItem(['windows-1252', 'ibm850', 'shift_jis']) };
    case 'sourceCrs':
      return { sourceCrs: question.fitsWgs84 ? 'EPSG:4326' : 'EPSG:27700' };
    case 'coordinateColumns': {
      const names = question.columns.map(({ name }) => name);
      return { coordinateColumns: { x: names.at(-1) ?? '', y: names.at(-2) ?? '' } };
    }
    case 'dateOrder':
      return { dateOrder: 'dayFirst' };
    case 'decimalSeparator':
      return { decimalSeparator: ',' };
  }
}

/** Returns null when an answer does not help, where a user would give up. */
async function readWithAnswers(
  path: string,
  storage: Storage,
  random: Random,
): Promise<ReadDataset | null> {
  const answers: ReadAnswers = {};
  for (;;) {
    const spoolPath = `${path}.${storage.crypto.createUuid()}`;
    const result = await readDataset(storage, { path, fileName: 'Input', spoolPath, answers });
    if (result.kind === 'dataset') return result.dataset;
    if (result.question.kind in answers) return null;
    Object.assign(answers, answerQuestion(result.question, random));
  }
}

/** Exports the whole project in a random format, and reads the file back. */
export async function assertExportable(
  storage: Storage,
  projectId: string,
  random: Random,
): Promise<void> {
  const selection = {
    projectId,
    layerIds: listLayers(storage, projectId).map(({ id }) => id),
    trackIds: listTracks(storage, projectId).map(({ id }) => id),
  };
  const format = random.pickItem(FORMATS);
  const { path, featureCount } = await exportProject(storage, selection, format);
  if (featureCount > 0) {
    assert.ok(await readWithAnswers(path, storage, random), `${format} export is unreadable`);
  }
  await storage.fileSystem.delete(dirname(path));
}

export const checkDataset: Check = async (path, storage, random) => {
  const dataset = await readWithAnswers(path, storage, random).catch(catchRefusal);
  if (dataset === null || dataset.bounds === null) return 'refused';
  const importing = importDataset(storage, dataset, { name: 'Fuzz', mapId: null });
  // Only attachments are first read by the import.
  const result = await (dataset.attachmentCount > 0 ? importing.catch(catchRefusal) : importing);
  if (result === null) return 'refused';
  await assertExportable(storage, result.projectId, random);
  return 'accepted';
};
