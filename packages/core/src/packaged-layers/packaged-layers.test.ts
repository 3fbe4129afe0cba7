import { readdirSync, readFileSync } from 'node:fs';
import { createFeatureContent, createPoint } from '../../testing/factories.ts';
import { createPackageLayer, HYDRANT_POSITION, PACKAGE_BOUNDS } from '../../testing/map-package.ts';
import { importTestPackage } from '../../testing/packaged-layers.ts';
import { createFeatures, createTestStorage, reopenStorage } from '../../testing/storage.ts';
import { createTrackPoint, importTrack } from '../../testing/tracks.ts';
import { identifyFeatures } from '../collection/identify.ts';
import { loadSnapTargets } from '../collection/snap-targets.ts';
import { deleteMap } from '../map-catalog/delete-map.ts';
import { exportMap } from '../map-catalog/export-map.ts';
import { importMap } from '../map-catalog/import-map.ts';
import { lockMap } from '../map-catalog/unlock-map.ts';
import { getFeatureTitle } from '../model/feature.ts';
import { searchProject } from '../search/search-project.ts';
import { getEntity } from '../storage/entity-store.ts';
import { listNewestFeatures } from '../storage/feature-queries.ts';
import { createFeature } from '../storage/features.ts';
import { listLayers } from '../storage/layers.ts';
import { getMap } from '../storage/maps.ts';
import { openFeature } from '../storage/open-features.ts';
import {
  getVisibleLayerIds,
  listMapLayers,
  listPackagedLayers,
  setPackagedLayerVisible,
} from '../storage/packaged-layers.ts';
import { createProject } from '../storage/projects.ts';
import { FEATURE_BUDGET, loadViewport } from '../storage/viewport.ts';
import { copyPackagedLayer } from './copy-layer.ts';
import { openPackagedLayers } from './open-packaged-layers.ts';
import { findTappedFeatures } from './tapped-features.ts';

const CAMERA = { center: HYDRANT_POSITION, zoom: 16 };
const HYDRANT_GEOMETRY = createPoint(...HYDRANT_POSITION);

/** Opens a project on a package that has, by default, two hydrants and a parcel. */
async function openTestPackage(options = {}) {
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

function openDensePackage(featureCount) {
  const features = Array.from({ length: featureCount }, () => ({ geometry: HYDRANT_GEOMETRY }));
  return openTestPackage({ layers: [createPackageLayer('Trees', features)] });
}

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

describe('the viewport', () => {
  test('has the project’s features, and then the packaged ones with their titles', async () => {
    const { storage, pointLayer, view } = await openTestPackage();
    await createFeatures(storage, pointLayer.id, [HYDRANT_GEOMETRY]);

    const [first, ...others] = (await loadViewport(storage, view)).features;

    expect(first.layerId).toBe(pointLayer.id);
    expect(others.map(({ titleValue }) => titleValue).sort()).toEqual([
      'Kościelna',
      'Mill Lane',
      'P-17',
    ]);
  });

  test('counts the packaged features that exceed what the project leaves of the budget', async () => {
    const { storage, pointLayer, view } = await openDensePackage(FEATURE_BUDGET);
    await createFeatures(storage, pointLayer.id, [HYDRANT_GEOMETRY]);

    expect(await loadViewport(storage, view)).toMatchObject({
      features: [{ layerId: pointLayer.id }],
      clusters: [{ featureCount: FEATURE_BUDGET }],
    });
  });

  test('has one count for a cell when the project alone exceeds the budget', async () => {
    const { storage, projectId, packagedLayer } = await openDensePackage(FEATURE_BUDGET + 1);
    await copyPackagedLayer(storage, packagedLayer, projectId);
    const layerIds = getVisibleLayerIds(listMapLayers(storage, projectId));

    expect(await loadViewport(storage, { layerIds, bounds: PACKAGE_BOUNDS, zoom: 16 })).toEqual({
      features: [],
      clusters: [
        {
          position: HYDRANT_POSITION.map((value) => expect.closeTo(value, 6)),
          featureCount: 10_002,
        },
      ],
    });
  });
});

describe('identify and snapping', () => {
  test('list the project’s feature before a packaged one at the same position', async () => {
    const { storage, pointLayer, packagedLayer, view } = await openTestPackage();
    await createFeatures(storage, pointLayer.id, [HYDRANT_GEOMETRY]);

    const query = { layerIds: view.layerIds, position: HYDRANT_POSITION, camera: CAMERA };

    expect(await identifyFeatures(storage, query)).toMatchObject([
      { layerId: pointLayer.id },
      { layerId: packagedLayer.id },
    ]);
  });

  test('offer packaged geometries as targets', async () => {
    const { storage, view } = await openTestPackage();

    expect(await loadSnapTargets(storage, view)).toContainEqual(HYDRANT_GEOMETRY);
  });

  test('keep the project’s targets when the package has too many', async () => {
    const { storage, pointLayer, view } = await openDensePackage(FEATURE_BUDGET);
    await createFeatures(storage, pointLayer.id, [createPoint(10.001, 47.001)]);

    expect(await loadSnapTargets(storage, view)).toEqual([createPoint(10.001, 47.001)]);
  });
});

describe('a tap on a packaged feature', () => {
  const TAP = { position: HYDRANT_POSITION, camera: CAMERA };

  test('selects it', async () => {
    const { storage, projectId, packagedLayer } = await openTestPackage();

    expect(await findTappedFeatures(storage, projectId, TAP)).toMatchObject([
      { layerId: packagedLayer.id },
    ]);
  });

  test('selects only the project’s feature above it', async () => {
    const { storage, projectId, pointLayer } = await openTestPackage();
    await createFeatures(storage, pointLayer.id, [HYDRANT_GEOMETRY]);

    expect(await findTappedFeatures(storage, projectId, TAP)).toMatchObject([
      { layerId: pointLayer.id },
    ]);
  });

  test('is left to a track above it', async () => {
    const { storage, projectId } = await openTestPackage();
    const points = [10.004, 10.006].map((longitude) =>
      createTrackPoint({ longitude, latitude: 47.005 }),
    );
    await importTrack(storage, projectId, points);

    expect(await findTappedFeatures(storage, projectId, TAP)).toEqual([]);
  });
});

describe('search', () => {
  test.each([
    ['koscielna', { kind: 'feature', title: 'Kościelna', field: null }],
    ['mill la', { kind: 'feature', title: 'Mill Lane', position: HYDRANT_POSITION }],
    ['parish', { kind: 'feature', title: 'P-17', field: { label: 'Owner' } }],
    ['1200', { kind: 'feature', title: 'Mill Lane', field: { label: 'Flow' } }],
    ['hydrants', { kind: 'layer', title: 'Hydrants' }],
  ])('finds %s in the package', async (text, expected) => {
    const { storage, projectId } = await openTestPackage();

    expect(await searchProject(storage, projectId, text)).toMatchObject([expected]);
  });

  test('ranks an exact packaged title above a partial match in the project', async () => {
    const { storage, projectId, pointLayer } = await openTestPackage();
    const attributes = { [pointLayer.titleFieldId]: 'Mill Lane gate' };
    await createFeature(storage, pointLayer.id, createFeatureContent({ attributes }));

    const results = await searchProject(storage, projectId, 'mill lane');

    expect(results.map(({ title }) => title)).toEqual(['Mill Lane', 'Mill Lane gate']);
  });

  test('finds nothing of a package in a project on another map', async () => {
    const { storage } = await openTestPackage();
    const projectId = await createProject(storage, { name: 'Other', description: '', mapId: null });

    expect(await searchProject(storage, projectId, 'mill lane')).toEqual([]);
  });
});

describe('copyPackagedLayer', () => {
  test('adds a layer with the same fields, values and geometries', async () => {
    const { storage, projectId, packagedLayer } = await openTestPackage();

    await copyPackagedLayer(storage, packagedLayer, projectId);

    const layer = listLayers(storage, projectId).find(({ name }) => name === 'Hydrants');
    const [, feature] = await listNewestFeatures(storage, layer.id, 10);
    expect(layer.fields).toMatchObject([{ label: 'Name' }, { label: 'Flow', type: 'number' }]);
    expect(getFeatureTitle(layer, feature.attributes)).toBe('Mill Lane');
    expect(feature).toMatchObject({
      geometry: HYDRANT_GEOMETRY,
      attributes: { [layer.fields[1].id]: 1200 },
    });
  });

  test('refuses a layer of a protected map', async () => {
    const { storage, projectId, packagedLayer } = await openTestPackage({ isProtected: true });

    await expect(copyPackagedLayer(storage, packagedLayer, projectId)).rejects.toMatchObject({
      failure: { code: 'invalidInput' },
    });
  });

  test('refuses a layer of a closed map', async () => {
    const { storage, projectId, packagedLayer, handle } = await openTestPackage();
    await handle.release();

    await expect(copyPackagedLayer(storage, packagedLayer, projectId)).rejects.toMatchObject({
      failure: { code: 'notFound' },
    });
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
