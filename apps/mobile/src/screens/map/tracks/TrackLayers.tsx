import { identifyFeatures } from '@offline-mapper/core/collection/identify.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Track } from '@offline-mapper/core/model/track.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { getVisibleLayerIds } from '@offline-mapper/core/storage/packaged-layers.ts';
import {
  getChunkVersion,
  loadTrackChunks,
  loadTrackTail,
} from '@offline-mapper/core/storage/track-viewport.ts';
import { identifyTrack } from '@offline-mapper/core/tracking/identify-track.ts';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAsyncValue } from '../../../hooks/use-async-value.ts';
import { useMapLayerGroup, useMapPress, useMapStore } from '../../../map/map-context.ts';
import { buildTrackGroup, buildTrackTailGroup } from '../../../map/style/tracks.ts';
import { useViewportArea } from '../../../map/viewport-area.ts';
import { useTracks } from '../../../recording/use-tracks.ts';
import { useAppContext, useStorage, useToasts } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';

function useTrackChunks(tracks: readonly Track[], highlightedTrackId: string | null): void {
  const storage = useStorage();
  const area = useViewportArea();
  const { showError } = useToasts();
  // The active track's entity changes with every fix. This text changes only with the chunks.
  const versionsJson = JSON.stringify(
    Object.fromEntries(tracks.map((track) => [track.id, getChunkVersion(track)])),
  );
  const { value: chunks, error } = useAsyncValue(
    useCallback(
      () => loadTrackChunks(storage, { ...area, trackIds: Object.keys(JSON.parse(versionsJson)) }),
      [storage, area, versionsJson],
    ),
  );
  useEffect(() => {
    if (error !== null) showError(error);
  }, [error, showError]);
  useMapLayerGroup(
    'tracks',
    useMemo(() => buildTrackGroup(chunks ?? [], highlightedTrackId), [chunks, highlightedTrackId]),
  );
}

function useTrackTail(activeTrack: Track | undefined): void {
  const storage = useStorage();
  const trackId = activeTrack?.id;
  const pointCount = activeTrack?.pointCount ?? 0;
  const { value: paths } = useAsyncValue(
    useCallback(
      async () => (trackId !== undefined && pointCount > 1 ? loadTrackTail(storage, trackId) : []),
      [storage, trackId, pointCount],
    ),
  );
  useMapLayerGroup(
    'tracks',
    useMemo(() => buildTrackTailGroup(paths ?? []), [paths]),
  );
}

/** Opens the tapped track, unless a feature is under the tap or a tool is in use. */
function useTrackTap(tracks: readonly Track[]): void {
  const { storage, mapModeStore } = useAppContext();
  const mapStore = useMapStore();
  const { projectId } = useOpenProject();
  const { showError } = useToasts();

  async function openTrackAt(position: Position): Promise<void> {
    const { mode, setMode } = mapModeStore.getState();
    if (tracks.length === 0 || (mode.name !== 'browse' && mode.name !== 'track')) return;
    const { camera } = mapStore.getState();
    const trackId = await identifyTrack(storage, { tracks, position, zoom: camera.zoom });
    if (trackId === null) return;
    const layerIds = getVisibleLayerIds(listLayers(storage, projectId));
    const features = await identifyFeatures(storage, { layerIds, position, camera });
    const isSameMode = mapModeStore.getState().mode.name === mode.name;
    if (features.length === 0 && isSameMode) setMode({ name: 'track', trackId });
  }

  useMapPress('tap', (position) => {
    openTrackAt(position).catch(showError);
    return false;
  });
}

/** Draws the project's visible tracks, and the one whose detail is open even if it is hidden. */
export function TrackLayers(): null {
  const selectedTrackId = useStore(useAppContext().mapModeStore, ({ mode }) =>
    mode.name === 'track' ? mode.trackId : null,
  );
  const tracks = useTracks(useOpenProject().projectId).filter(
    ({ id, isVisible }) => isVisible || id === selectedTrackId,
  );
  const activeTrack = tracks.find(({ status }) => status !== 'saved');
  // All tracks have one colour, so only dimming the others makes the growing one stand out.
  useTrackChunks(tracks, selectedTrackId ?? activeTrack?.id ?? null);
  useTrackTail(activeTrack);
  useTrackTap(tracks);
  return null;
}
