import { identifyFeatures, type IdentifyQuery } from '../collection/identify.ts';
import type { Feature } from '../model/feature.ts';
import type { Storage } from '../storage/context.ts';
import { listLayers } from '../storage/layers.ts';
import { getVisibleLayerIds, listPackagedLayers } from '../storage/packaged-layers.ts';
import { listTracks } from '../storage/tracks.ts';
import { identifyTrack } from '../tracking/identify-track.ts';

/**
 * Returns the features that a tap selects. Packaged ones count only where the project has no
 * feature or track, because a layer such as parcels lies under every tap.
 */
export async function findTappedFeatures(
  storage: Storage,
  projectId: string,
  tap: Omit<IdentifyQuery, 'layerIds'>,
): Promise<Feature[]> {
  const layerIds = getVisibleLayerIds(listLayers(storage, projectId));
  const features = await identifyFeatures(storage, { ...tap, layerIds });
  const packagedLayerIds = getVisibleLayerIds(listPackagedLayers(storage, projectId));
  if (features.length > 0 || packagedLayerIds.length === 0) return features;

  const tracks = listTracks(storage, projectId).filter(({ isVisible }) => isVisible);
  const trackQuery = { tracks, position: tap.position, zoom: tap.camera.zoom };
  if ((await identifyTrack(storage, trackQuery)) !== null) return [];
  return identifyFeatures(storage, { ...tap, layerIds: packagedLayerIds });
}
