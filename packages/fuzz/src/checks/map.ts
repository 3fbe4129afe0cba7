import assert from 'node:assert/strict';
import { deleteMap } from '@offline-mapper/core/map-catalog/delete-map.ts';
import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import { fitCameraToMap } from '@offline-mapper/core/map-catalog/map-view.ts';
import { loadTileMosaic } from '@offline-mapper/core/map-catalog/tile-mosaic.ts';
import { unlockMap } from '@offline-mapper/core/map-catalog/unlock-map.ts';
import { isPackagedLayer } from '@offline-mapper/core/model/packaged-layer.ts';
import { copyPackagedLayer } from '@offline-mapper/core/packaged-layers/copy-layer.ts';
import { openPackage } from '@offline-mapper/core/packaged-layers/open-package.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { getMap } from '@offline-mapper/core/storage/maps.ts';
import { createProject } from '@offline-mapper/core/storage/projects.ts';
import type { Random } from '../random.ts';
import { PASSWORD } from '../samples/maps.ts';
import { catchRefusal, type Check } from './check.ts';
import { assertExportable } from './dataset.ts';

const SIZE = { width: 400, height: 400 };

async function assertDrawable(storage: Storage, mapId: string): Promise<void> {
  const map = getMap(storage, mapId);
  const camera = fitCameraToMap(map, { size: SIZE });
  assert.ok([...camera.center, camera.zoom].every(Number.isFinite), `bounds are ${map.bounds}`);
  await loadTileMosaic(storage, map, { camera, size: SIZE, pixelRatio: 1 });
}

async function assertCopyable(storage: Storage, mapId: string, random: Random): Promise<void> {
  const closePackage = await openPackage(storage, mapId);
  if (closePackage === null) return;
  try {
    const details = { name: 'Fuzz', description: '', mapId: null, layers: [] };
    const projectId = await createProject(storage, details);
    for (const layer of listEntities(storage.store, 'layers').filter(isPackagedLayer)) {
      await copyPackagedLayer(storage, layer, projectId);
    }
    await assertExportable(storage, projectId, random);
  } finally {
    await closePackage();
  }
}

export const checkMap: Check = async (path, storage, random) => {
  const file = { uri: path, name: 'Input', mime: null, sizeBytes: null };
  const map = await importMap(storage, file).catch(catchRefusal);
  if (map === null) return 'refused';
  try {
    await unlockMap(storage, map.id, PASSWORD).catch(catchRefusal);
    if (getMap(storage, map.id).isLocked) return 'refused';
    await assertDrawable(storage, map.id);
    if (!map.isProtected) await assertCopyable(storage, map.id, random);
    return 'accepted';
  } finally {
    await deleteMap(storage, map.id);
  }
};
