import type { Track } from '@offline-mapper/core/model/track.ts';
import { filterProjectTracks } from '@offline-mapper/core/storage/tracks.ts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useEntities } from '../hooks/use-entities.ts';
import { useServices } from '../services/context.ts';
import { useAppContext } from '../state/app-context.ts';

/**
 * Returns all tracks, unchanging while the app is in the background. Android queues every view
 * update there, and would apply those of a whole day's points at once when the app returns.
 */
function useDisplayedTracks(): Track[] {
  const { device } = useServices();
  const tracks = useEntities('tracks');
  const [frozenTracks, setFrozenTracks] = useState<Track[] | null>(null);
  const handleChange = useEffectEvent((isForeground: boolean) =>
    setFrozenTracks(isForeground ? null : tracks),
  );
  useEffect(() => device.watchForeground((isForeground) => handleChange(isForeground)), [device]);
  return frozenTracks ?? tracks;
}

/** Undefined once the track is deleted. */
export function useTrack(trackId: string): Track | undefined {
  return useDisplayedTracks().find(({ id }) => id === trackId);
}

/** Returns the project's tracks, newest first. */
export function useTracks(projectId: string): Track[] {
  return filterProjectTracks(useDisplayedTracks(), projectId);
}

/** Returns the one track, of any project, that is recording or paused. */
export function useActiveTrack(): Track | undefined {
  const isRecoveryDone = useStore(useAppContext().recordingStore, (state) => state.isRecoveryDone);
  return useDisplayedTracks().find(({ status }) => isRecoveryDone && status !== 'saved');
}

/** Returns a track that a force-close ended, until the user has said whether to continue it. */
export function useInterruptedTrack(): Track | undefined {
  const projects = useEntities('projects');
  return useEntities('tracks').find(
    (track) => track.isInterrupted && projects.some(({ id }) => id === track.projectId),
  );
}
