import { join } from 'node:path';
import { importMap } from '../src/map-catalog/import-map.ts';
import { unlockMap } from '../src/map-catalog/unlock-map.ts';
import { openPackagedLayers } from '../src/packaged-layers/open-packaged-layers.ts';
import { listLayers } from '../src/storage/layers.ts';
import {
  getVisibleLayerIds,
  listMapLayers,
  listPackagedLayers,
} from '../src/storage/packaged-layers.ts';
import { createProject } from '../src/storage/projects.ts';
import { createPoint } from './factories.ts';
import { HYDRANT_POSITION, PACKAGE_BOUNDS, writeMapPackage } from './map-package.ts';
import { createExternalFile } from './mbtiles.ts';
import { createTemporaryDirectory } from './platform.ts';
import { createProtectedFile, PASSWORD } from './protected-map.ts';
import { createTestStorage } from './storage.ts';

/** Imports a package with the options of `writeMapPackage`. A protected one is then unlocked. */
export async function importTestPackage(storage, { isProtected = false, ...options } = {}) {
  const path = await writeMapPackage(join(createTemporaryDirectory(), 'map.mappack'), options);
  const file = isProtected ? await createProtectedFile(path) : createExternalFile(path);
  const { id } = await importMap(storage, file);
  if (isProtected) await unlockMap(storage, id, PASSWORD);
  return id;
}

export const HYDRANT_GEOMETRY = createPoint(...HYDRANT_POSITION);

/** Opens a project on a package that has, by default, two hydrants and a parcel. */
export async function openTestPackage(options = {}) {
  const { storage, platform } = await createTestStorage();
  const mapId = await importTestPackage(storage, options);
  const projectId = await createProject(storage, { name: 'Survey', description: '', mapId });
  const handle = openPackagedLayers(storage, mapId);
  await handle.loaded;
  const [packagedLayer] = listPackagedLayers(storage, projectId);
  const pointLayer = listLayers(storage, projectId).find((layer) => layer.geometryType === 'point');
  const layerIds = getVisibleLayerIds(listMapLayers(storage, projectId));
  const view = { layerIds, bounds: PACKAGE_BOUNDS, zoom: 16 };
  return { storage, platform, mapId, projectId, handle, packagedLayer, pointLayer, view };
}
