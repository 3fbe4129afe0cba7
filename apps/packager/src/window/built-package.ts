import { randomUUID } from 'node:crypto';
import { MAP_PACKAGE_EXTENSION } from '@offline-mapper/core/formats/mappack/schema.ts';
import {
  readTiles,
  type TileAddress,
  type TileImage,
} from '@offline-mapper/core/formats/mbtiles/tiles.ts';
import { toFileStem } from '@offline-mapper/core/formats/names.ts';
import type { TaskOptions } from '@offline-mapper/core/io/task.ts';
import { toPackagedLayer } from '@offline-mapper/core/packaged-layers/to-packaged-layer.ts';
import { addFeatureSource } from '@offline-mapper/core/storage/feature-sources.ts';
import { openStorage } from '@offline-mapper/core/storage/storage.ts';
import {
  loadViewport,
  type ViewportContent,
  type ViewportQuery,
} from '@offline-mapper/core/storage/viewport.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import type { BuildSummary } from '../package/build-package.ts';
import { openPackage, type OpenRequest } from '../package/open-package.ts';
import type { BuiltMap } from './protocol.ts';

/** A finished package, read through the same queries as on the phone. */
export interface BuiltPackage {
  path: string;
  map: BuiltMap;
  readTile(address: TileAddress): Promise<TileImage | null>;
  loadViewport(query: ViewportQuery): Promise<ViewportContent>;
  close(): Promise<void>;
}

export async function openBuiltPackage(
  request: OpenRequest,
  { tiles, sizeBytes }: BuildSummary,
  options: TaskOptions,
): Promise<BuiltPackage> {
  const { info, database } = await openPackage(request, options);
  const id = randomUUID();
  const layers = info.layers.map((layer) => toPackagedLayer(layer, id, true));
  const storage = await openStorage(createNodePlatform(request.temporaryDirectory));
  addFeatureSource(storage, { database, layerIds: layers.map((layer) => layer.id) });
  return {
    path: request.path,
    map: {
      id,
      name: info.name,
      fileName: `${toFileStem(info.name, 'Map')}.${MAP_PACKAGE_EXTENSION}`,
      sizeBytes,
      isProtected: request.password !== null,
      bounds: info.bounds,
      tiles,
      layers,
    },
    readTile: (address) =>
      database.read(async (sql) => (await readTiles(sql, [address]))[0] ?? null),
    loadViewport: (query) => loadViewport(storage, query),
    async close() {
      await database.close();
      await storage.database.close();
    },
  };
}
