import { createFeatureContent, createPoint } from '../../testing/factories.ts';
import { createPackageLayer, HYDRANT_POSITION, PACKAGE_BOUNDS } from '../../testing/map-package.ts';
import { HYDRANT_GEOMETRY, openTestPackage } from '../../testing/packaged-layers.ts';
import { createFeatures } from '../../testing/storage.ts';
import { createTrackPoint, importTrack } from '../../testing/tracks.ts';
import { identifyFeatures } from '../collection/identify.ts';
import { loadSnapTargets } from '../collection/snap-targets.ts';
import { searchProject } from '../search/search-project.ts';
import { createFeature } from '../storage/features.ts';
import { getVisibleLayerIds, listMapLayers } from '../storage/packaged-layers.ts';
import { createProject } from '../storage/projects.ts';
import { FEATURE_BUDGET, loadViewport } from '../storage/viewport.ts';
import { copyPackagedLayer } from './copy-layer.ts';
import { findTappedFeatures } from './tapped-features.ts';

const CAMERA = { center: HYDRANT_POSITION, zoom: 16 };

function openDensePackage(featureCount) {
  const features = Array.from({ length: featureCount }, () => ({ geometry: HYDRANT_GEOMETRY }));
  return openTestPackage({ layers: [createPackageLayer('Trees', features)] });
}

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
