import { type } from 'arktype';
import { createCheckpoint } from '../formats/checkpoint.ts';
import { createDataFeature, type DataFeature, type DataLayer } from '../formats/dataset.ts';
import { bufferGeometryInSteps } from '../geo/buffer.ts';
import { countPathVertices, listPaths } from '../geo/geometry.ts';
import { runStepsAsync } from '../geo/steps.ts';
import { openProjectDataset } from '../import-export/export-dataset.ts';
import { importDataset } from '../import-export/import-dataset.ts';
import { toSubtask, type TaskOptions } from '../io/task.ts';
import { AppError } from '../model/errors.ts';
import { parseName } from '../model/name.ts';
import type { Storage } from '../storage/context.ts';
import { selectLayerRow } from '../storage/layer-rows.ts';

export const MIN_BUFFER_DISTANCE_M = 0.1;
export const MAX_BUFFER_DISTANCE_M = 100_000;

const MIN_PROGRESS_VERTEX_COUNT = 1000;

const bufferDistanceSchema = type.number
  .atLeast(MIN_BUFFER_DISTANCE_M)
  .atMost(MAX_BUFFER_DISTANCE_M);

export interface BufferRequest {
  layerId: string;
  /** Limits the buffer to these features of the layer. */
  featureIds?: readonly string[];
  distanceM: number;
  /** Of the new layer. A name that the project already has gets a number. */
  name: string;
}

async function bufferFeature(
  { id, geometry, values }: DataFeature,
  distanceM: number,
  { signal, onProgress }: TaskOptions,
): Promise<DataFeature> {
  const polygon = await runStepsAsync(
    bufferGeometryInSteps(geometry, distanceM, onProgress),
    signal,
  );
  if (polygon === null) {
    throw new AppError(
      { code: 'invalidGeometry' },
      `feature ${id} has no buffer at distanceM ${distanceM}`,
    );
  }
  return createDataFeature(polygon, values);
}

function toBufferLayer(
  source: DataLayer,
  { name, distanceM }: BufferRequest,
  options: TaskOptions,
): DataLayer {
  const checkpoint = createCheckpoint(source.featureCount, options);
  let bufferedCount = 0;

  /** One large shape can take a minute, so it moves the progress through its own share. */
  function createFeatureOptions({ geometry }: DataFeature): TaskOptions {
    const { featureCount } = source;
    if (countPathVertices(listPaths(geometry)) < MIN_PROGRESS_VERTEX_COUNT)
      return { signal: options.signal };
    return toSubtask(options, bufferedCount / featureCount, (bufferedCount + 1) / featureCount);
  }

  return {
    ...source,
    name: parseName(name),
    geometryType: 'polygon',
    color: null,
    async *readFeatures() {
      for await (const features of source.readFeatures()) {
        const buffers: DataFeature[] = [];
        for (const feature of features) {
          buffers.push(await bufferFeature(feature, distanceM, createFeatureOptions(feature)));
          bufferedCount++;
          await checkpoint(1);
        }
        yield buffers;
      }
    },
  };
}

/**
 * Adds a polygon layer with the buffer and the values of each feature, and returns its id. It is
 * stored as an import is, so a failure, a cancellation or a crash leaves nothing behind.
 */
export async function bufferLayer(
  storage: Storage,
  request: BufferRequest,
  options: TaskOptions = {},
): Promise<string> {
  const { layerId, featureIds, distanceM } = request;
  if (!bufferDistanceSchema.allows(distanceM)) {
    throw new AppError(
      { code: 'invalidInput' },
      `distanceM must be between ${MIN_BUFFER_DISTANCE_M} and ${MAX_BUFFER_DISTANCE_M}, received ${distanceM}`,
    );
  }
  const { project_id: projectId } = await storage.database.read((sql) =>
    selectLayerRow(sql, layerId),
  );
  const selection = { projectId, layerIds: [layerId], trackIds: [], featureIds };
  // GeoJSON holds every geometry type and no attachments, which is what a buffer copies.
  const source = await openProjectDataset(storage, selection, 'geojson');
  const layers = source.layers.map((layer) => toBufferLayer(layer, request, options));
  const { layerIds } = await importDataset(
    storage,
    { ...source, layers },
    { projectId },
    { signal: options.signal },
  );
  const [bufferLayerId] = layerIds;
  if (bufferLayerId === undefined) throw new AppError({ code: 'notFound' }, `no layer ${layerId}`);
  return bufferLayerId;
}
