// Free of Jest globals, because the Playwright tests import it too.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { createDataFeature } from '../src/formats/dataset.ts';
import { createMapPackage } from '../src/formats/mappack/writer.ts';
import { getGeometryType } from '../src/geo/geometry.ts';
import { createTilePyramid } from './mbtiles.ts';

export const PACKAGE_BOUNDS = [10, 47, 10.01, 47.01];

export const HYDRANT_POSITION = [10.005, 47.005];

/** Returns a layer with a text or number field for each property. The first one is the title. */
export function createPackageLayer(name, features, overrides = {}) {
  const { geometry, ...properties } = features[0];
  const fields = Object.entries(properties).map(([fieldName, value]) => ({
    name: fieldName,
    type: typeof value === 'number' ? 'number' : 'text',
  }));
  return {
    name,
    geometryType: getGeometryType(geometry),
    hasMultiGeometry: false,
    color: null,
    fields,
    titleFieldIndex: fields.length > 0 ? 0 : null,
    hasMetadata: false,
    featureCount: features.length,
    async *readFeatures() {
      yield features.map((feature) =>
        createDataFeature(
          feature.geometry,
          fields.map((field) => feature[field.name] ?? null),
        ),
      );
    },
    ...overrides,
  };
}

export const HYDRANT_LAYER = createPackageLayer('Hydrants', [
  { geometry: { type: 'Point', coordinates: HYDRANT_POSITION }, Name: 'Mill Lane', Flow: 1200 },
  { geometry: { type: 'Point', coordinates: [10.008, 47.008] }, Name: 'Kościelna', Flow: 800 },
]);

const PARCEL_RING = [
  [10.001, 47.001],
  [10.003, 47.001],
  [10.003, 47.003],
  [10.001, 47.003],
  [10.001, 47.001],
];

const PARCEL_LAYER = createPackageLayer('Parcels', [
  { geometry: { type: 'Polygon', coordinates: [PARCEL_RING] }, Number: 'P-17', Owner: 'Parish' },
]);

/**
 * Writes a package, by default with tiles at zooms 12 to 14, two hydrants and a parcel. `tiles` are
 * as for `writeMbtiles`, and `sql` runs last, to introduce a fault.
 */
export async function writeMapPackage(path, options = {}) {
  const {
    name = 'Water network',
    bounds = PACKAGE_BOUNDS,
    attribution = null,
    tiles = createTilePyramid(bounds, [12, 13, 14]),
    layers = [HYDRANT_LAYER, PARCEL_LAYER],
    tracks = [],
    sql = '',
  } = options;
  const rootDirectory = mkdtempSync(join(tmpdir(), 'offline-mapper-'));
  try {
    const writer = await createMapPackage(createNodePlatform(rootDirectory), path);
    await writer.addTiles(tiles.map(({ data, ...address }) => ({ ...address, bytes: data })));
    await writer.addDataset({ name, description: '', layers, tracks, attachmentSizeBytes: 0 });
    await writer.finish({ name, bounds: tiles.length > 0 ? bounds : null, attribution });
  } finally {
    rmSync(rootDirectory, { recursive: true });
  }
  const database = new DatabaseSync(path);
  database.exec(sql);
  database.close();
  return path;
}
