import { createDataFeature, type DataLayer } from '../formats/dataset.ts';
import { toDataLayerSchema } from '../import-export/export-layer-schema.ts';
import { importDataset } from '../import-export/import-dataset.ts';
import type { TaskOptions } from '../io/task.ts';
import { AppError } from '../model/errors.ts';
import type { PackagedLayer } from '../model/packaged-layer.ts';
import type { Storage } from '../storage/context.ts';
import { getEntity } from '../storage/entity-store.ts';
import { readFeatureBatches } from '../storage/feature-queries.ts';
import { getLayerDatabase, type FeatureDatabase } from '../storage/feature-sources.ts';

function toDataLayer(database: FeatureDatabase, layer: PackagedLayer): DataLayer {
  const { fields } = layer;
  return {
    ...toDataLayerSchema(layer),
    // A package does not record it, and only file writers read it.
    hasMultiGeometry: true,
    hasMetadata: false,
    featureCount: layer.statistics.featureCount,
    async *readFeatures() {
      for await (const features of readFeatureBatches({ database }, layer.id)) {
        yield features.map(({ geometry, attributes }) =>
          createDataFeature(
            geometry,
            fields.map(({ id }) => attributes[id] ?? null),
          ),
        );
      }
    },
  };
}

/**
 * Adds an editable copy of a layer of an open, unprotected map to the project, all or nothing.
 * Throws `notFound` once the map is closed.
 */
export async function copyPackagedLayer(
  storage: Storage,
  layer: PackagedLayer,
  projectId: string,
  options: TaskOptions = {},
): Promise<void> {
  const map = getEntity(storage.store, 'maps', layer.mapId);
  if (map?.isProtected) {
    throw new AppError({ code: 'invalidInput' }, `map ${layer.mapId} must not be protected`);
  }
  const database = getLayerDatabase(storage, layer.id);
  if (map === undefined || database === storage.database) {
    throw new AppError({ code: 'notFound' }, `map ${layer.mapId} is not open`);
  }
  const dataset = {
    name: map.name,
    description: '',
    layers: [toDataLayer(database, layer)],
    tracks: [],
    attachmentSizeBytes: 0,
  };
  await importDataset(storage, dataset, { projectId }, options);
}
