import type { Track } from '@offline-mapper/core/model/track.ts';
import { filterProjectTracks } from '@offline-mapper/core/storage/tracks.ts';
import { useStore } from 'zustand';
import { useEntities } from '../hooks/use-entities.ts';
import { useAppContext } from '../state/app-context.ts';

/** Returns the project's tracks, newest first. */
export function useTracks(projectId: string): Track[] {
  return filterProjectTracks(useEntities('tracks'), projectId);
}

/** Returns the one track, of any project, that is recording or paused. */
export function useActiveTrack(): Track | undefined {
  const isRecoveryDone = useStore(useAppContext().recordingStore, (state) => state.isRecoveryDone);
  return useEntities('tracks').find(({ status }) => isRecoveryDone && status !== 'saved');
}

/** Returns a track that a force-close ended, until the user has said whether to continue it. */
export function useInterruptedTrack(): Track | undefined {
  const projects = useEntities('projects');
  return useEntities('tracks').find(
    (track) => track.isInterrupted && projects.some(({ id }) => id === track.projectId),
  );
}
