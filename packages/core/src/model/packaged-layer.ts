import type { Bounds } from '../geo/types.ts';
import type { Layer } from './layer.ts';

/** The `projectId` of a packaged layer, so that no project lists, edits or exports it. */
export const NO_PROJECT_ID = '';

/** Separates the layer's id from the key in a packaged feature's id. A UUID never contains it. */
export const FEATURE_ID_SEPARATOR = ':';

/** A read-only vector layer of a map package. It exists only while its map is open. */
export interface PackagedLayer extends Layer {
  mapId: string;
  /** Its position in the package, which tells nothing about its content. */
  key: number;
  /** Null for a layer without features. */
  bounds: Bounds | null;
}

export function isPackagedLayer(layer: Layer): layer is PackagedLayer {
  return 'mapId' in layer;
}

/** Returns the id of a packaged feature's layer, or null for a feature of a project. */
export function getPackagedLayerId(featureId: string): string | null {
  const separatorIndex = featureId.indexOf(FEATURE_ID_SEPARATOR);
  return separatorIndex < 0 ? null : featureId.slice(0, separatorIndex);
}

/** Returns the packaged layers of `mapId` from the top down. */
export function filterPackagedLayers(
  layers: readonly Layer[],
  mapId: string | null,
): PackagedLayer[] {
  return layers
    .filter(isPackagedLayer)
    .filter((layer) => layer.mapId === mapId)
    .sort((first, second) => first.order - second.order);
}
