import { insertFeature } from '../src/storage/features.ts';
import { listLayers } from '../src/storage/layers.ts';
import { createProject } from '../src/storage/projects.ts';
import { openStorage } from '../src/storage/storage.ts';
import { createFeatureContent } from './factories.ts';
import { createTestPlatform } from './platform.ts';

export async function createTestStorage(platform = createTestPlatform()) {
  return { platform, storage: await openStorage(platform) };
}

/** Opens a new database with one project, which has the basic layers unless overridden. */
export async function createTestProject(overrides = {}, platform = createTestPlatform()) {
  const storage = await openStorage(platform);
  const projectId = await createProject(storage, {
    name: 'Line 4',
    description: '',
    mapId: null,
    ...overrides,
  });
  const layers = listLayers(storage, projectId);
  const findLayer = (geometryType) => layers.find((layer) => layer.geometryType === geometryType);
  return {
    platform,
    storage,
    projectId,
    pointLayer: findLayer('point'),
    lineLayer: findLayer('line'),
    polygonLayer: findLayer('polygon'),
  };
}

/** Closes the database and opens it again, as a restart of the app does. */
export async function reopenStorage(storage) {
  await storage.database.close();
  return openStorage(storage);
}

export function queryRows(storage, statement, parameters = []) {
  return storage.database.read((sql) => sql.query(statement, parameters));
}

/** Stores one feature for each geometry in a single commit, and returns their ids. */
export function createFeatures(storage, layerId, geometries) {
  return storage.database.write(async (transaction) => {
    const ids = [];
    for (const geometry of geometries) {
      ids.push(
        await insertFeature(storage, transaction, layerId, createFeatureContent({ geometry })),
      );
    }
    return ids;
  });
}
