import { cpSync } from 'node:fs';
import { BULK_BATCH_SIZE } from '../src/storage/bulk-edits.ts';
import { insertFeature } from '../src/storage/features.ts';
import { openStorage } from '../src/storage/storage.ts';
import { createFormProject } from './collection.ts';
import { createFeatureContent } from './factories.ts';
import { createTestPlatform } from './platform.ts';

/** Runs `task` as soon as an edit is committed, which publishes its project, and gives its result. */
export function afterNextEdit({ store }, task) {
  return new Promise((resolve) => {
    const listenerId = store.addTableListener('projects', () => {
      store.delListener(listenerId);
      resolve(task());
    });
  });
}

/** Runs `edit` on a disk that is full from its first commit until it fails. Returns the error. */
export async function interruptEdit({ platform, storage }, edit) {
  void afterNextEdit(storage, () => (platform.faults.isDiskFull = true));
  const attempt = edit();
  await expect(attempt).rejects.toThrow('disk is full');
  platform.faults.isDiskFull = false;
  return attempt.catch((error) => error);
}

async function createTemplate() {
  const project = await createFormProject([
    { label: 'Name', type: 'text' },
    { label: 'Height', type: 'number' },
  ]);
  const { storage, layerId, fields } = project;
  const content = createFeatureContent({ attributes: { [fields[0].id]: 'Pole' } });
  const featureIds = [];
  await storage.database.write(async (transaction) => {
    while (featureIds.length < BULK_BATCH_SIZE + 2) {
      featureIds.push(await insertFeature(storage, transaction, layerId, content));
    }
  });
  await storage.database.close();
  return { ...project, name: fields[0], height: fields[1], featureIds, lastId: featureIds.at(-1) };
}

let templatePromise;

/** A layer of two features more than a batch, each with the name "Pole" and no height. */
export async function createTwoBatchProject() {
  const template = await (templatePromise ??= createTemplate());
  const platform = createTestPlatform();
  cpSync(template.platform.fileSystem.documentDirectory, platform.fileSystem.documentDirectory, {
    recursive: true,
  });
  return { ...template, platform, storage: await openStorage(platform) };
}
