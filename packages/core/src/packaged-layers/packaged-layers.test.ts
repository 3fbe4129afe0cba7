import { readdirSync, readFileSync } from 'node:fs';
import { createFeatureContent } from '../../testing/factories.ts';
import {
  HYDRANT_GEOMETRY,
  importTestPackage,
  openTestPackage,
} from '../../testing/packaged-layers.ts';
import { createTestStorage, reopenStorage } from '../../testing/storage.ts';
import { deleteMap } from '../map-catalog/delete-map.ts';
import { exportMap } from '../map-catalog/export-map.ts';
import { importMap } from '../map-catalog/import-map.ts';
import { lockMap } from '../map-catalog/unlock-map.ts';
import { searchProject } from '../search/search-project.ts';
import { getEntity } from '../storage/entity-store.ts';
import { createFeature } from '../storage/features.ts';
import { listLayers } from '../storage/layers.ts';
import { getMap } from '../storage/maps.ts';
import { openFeature } from '../storage/open-features.ts';
import { listPackagedLayers, setPackagedLayerVisible } from '../storage/packaged-layers.ts';
import { loadViewport } from '../storage/viewport.ts';
import { openPackagedLayers } from './open-packaged-layers.ts';

async function openHydrant({ storage, projectId }) {
  const [{ id }] = await searchProject(storage, projectId, 'Mill Lane');
  await openFeature(storage, id).loaded;
  return id;
}

const listNames = (layers) => layers.map(({ name }) => name);

describe('an open package', () => {
  test('has its layers in order', async () => {
    const { storage, projectId } = await openTestPackage();

    expect(listNames(listPackagedLayers(storage, projectId))).toEqual(['Hydrants', 'Parcels']);
  });

  test('has the area of a polygon layer', async () => {
    const { storage, projectId } = await openTestPackage();

    // 0.002° by 0.002° at 47°N is 152.1 m by 222.3 m.
    expect(listPackagedLayers(storage, projectId)[1].statistics.areaM2).toBeCloseTo(33_820, -2);
  });

  test('adds no layer to the project', async () => {
    const { storage, projectId } = await openTestPackage();

    expect(listNames(listLayers(storage, projectId))).not.toContain('Hydrants');
  });

  test('stays open while another handle holds it', async () => {
    const { storage, mapId, projectId, handle } = await openTestPackage();
    await openPackagedLayers(storage, mapId).loaded;

    await handle.release();

    expect(listPackagedLayers(storage, projectId)).toHaveLength(2);
  });

  test('closes with its last handle', async () => {
    const { storage, projectId, handle } = await openTestPackage();

    await handle.release();

    expect(listPackagedLayers(storage, projectId)).toEqual([]);
  });

  test('closes when its map is deleted', async () => {
    const { storage } = await createTestStorage();
    const mapId = await importTestPackage(storage);
    await openPackagedLayers(storage, mapId).loaded;

    await deleteMap(storage, mapId);

    expect(storage.store.getRowIds('layers')).toEqual([]);
  });

  test('keeps a layer hidden after a restart', async () => {
    const { storage, mapId, projectId, packagedLayer } = await openTestPackage();
    await setPackagedLayerVisible(storage, packagedLayer, false);

    const reopened = await reopenStorage(storage);
    await openPackagedLayers(reopened, mapId).loaded;

    expect(listPackagedLayers(reopened, projectId)).toMatchObject([
      { isVisible: false },
      { isVisible: true },
    ]);
  });

  test('keeps an open feature while the project is edited', async () => {
    const context = await openTestPackage();
    const featureId = await openHydrant(context);

    await createFeature(context.storage, context.pointLayer.id, createFeatureContent());

    expect(getEntity(context.storage.store, 'features', featureId).geometry).toEqual(
      HYDRANT_GEOMETRY,
    );
  });
});

describe('a second import of an open package, which has the same layer ids', () => {
  async function openSecondImport() {
    const context = await openTestPackage();
    const { storage, mapId } = context;
    const { path, sizeBytes } = await exportMap(storage, getMap(storage, mapId));
    const secondMap = await importMap(storage, { uri: path, name: 'map.mappack', sizeBytes });
    const secondHandle = openPackagedLayers(storage, secondMap.id);
    await secondHandle.loaded;
    return { ...context, secondHandle };
  }

  test('leaves the first one searchable once it is released', async () => {
    const { storage, projectId, secondHandle } = await openSecondImport();

    await secondHandle.release();

    expect(await searchProject(storage, projectId, 'mill lane')).toHaveLength(1);
  });

  test('keeps its layers when the first one is released', async () => {
    const { storage, handle, view } = await openSecondImport();

    await handle.release();

    expect(storage.store.getRowIds('layers')).toEqual(expect.arrayContaining(view.layerIds));
  });
});

describe('a protected map', () => {
  const SECRET_PATTERN = /hydrants|mill lane|parish/i;

  test('leaves nothing in the store once it is locked', async () => {
    const context = await openTestPackage({ isProtected: true });
    await openHydrant(context);
    expect(context.storage.store.getJson()).toMatch(SECRET_PATTERN);

    await lockMap(context.storage, context.mapId);

    expect(context.storage.store.getJson()).not.toMatch(SECRET_PATTERN);
  });

  test('leaves nothing in the store when it is locked while it opens', async () => {
    const { storage, mapId, handle } = await openTestPackage({ isProtected: true });
    await handle.release();

    await Promise.all([openPackagedLayers(storage, mapId).loaded, lockMap(storage, mapId)]);

    expect(storage.store.getJson()).not.toMatch(SECRET_PATTERN);
  });

  test('answers no query once it is locked', async () => {
    const { storage, mapId, view } = await openTestPackage({ isProtected: true });

    await lockMap(storage, mapId);

    expect(await loadViewport(storage, view)).toEqual({ features: [], clusters: [] });
  });

  test('leaves nothing in the app’s database', async () => {
    const context = await openTestPackage({ isProtected: true });
    const { storage, packagedLayer } = context;
    await openHydrant(context);
    await setPackagedLayerVisible(storage, packagedLayer, false);

    const directory = storage.fileSystem.documentDirectory;
    const texts = readdirSync(directory)
      .filter((name) => name.includes('.sqlite'))
      .map((name) => readFileSync(`${directory}/${name}`, 'latin1'));

    expect(texts.join()).toContain('Survey');
    expect(texts.join()).not.toMatch(SECRET_PATTERN);
  });
});
