import type { GeometryType } from '../geo/types.ts';
import { BASIC_LAYERS } from '../model/layer-template.ts';
import { findTargetLayer, type Layer } from '../model/layer.ts';
import type { Storage } from '../storage/context.ts';
import { getEntity } from '../storage/entity-store.ts';
import { createLayer } from '../storage/layer-edits.ts';
import { listLayers } from '../storage/layers.ts';
import { setActiveLayer } from '../storage/projects.ts';

/**
 * Returns the layer for a new feature, and creates a basic one when the project has none. The first
 * point also makes its layer the active one, so that a layer imported later cannot take over.
 */
export async function resolveTargetLayer(
  storage: Storage,
  projectId: string,
  geometryType: GeometryType,
): Promise<Layer> {
  const activeLayerId = getEntity(storage.store, 'projects', projectId)?.activeLayerId ?? null;
  const layer = findTargetLayer(listLayers(storage, projectId), activeLayerId, geometryType);
  if (layer) {
    if (activeLayerId === null && geometryType === 'point') {
      await setActiveLayer(storage, projectId, layer.id);
    }
    return layer;
  }

  const template = BASIC_LAYERS.find((basicLayer) => basicLayer.geometryType === geometryType);
  if (template === undefined)
    throw new RangeError(`no basic layer has geometryType ${geometryType}`);
  await createLayer(storage, projectId, template);
  return resolveTargetLayer(storage, projectId, geometryType);
}
