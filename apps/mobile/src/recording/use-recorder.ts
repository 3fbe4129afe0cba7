import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import {
  continueTrack,
  pauseTrack,
  resumeTrack,
  startTrack,
  stopTrack,
} from '@offline-mapper/core/tracking/track-recorder.ts';
import { useAction } from '../hooks/use-action.ts';
import { useFormatter } from '../hooks/use-formatter.ts';
import { useLocationAccess } from '../location/use-location-access.tsx';
import { useServices } from '../services/context.ts';
import { useStorage, useToasts } from '../state/app-context.ts';
import { createTrackName, formatTrackSize } from './track-text.ts';

/** Each command shows its own failure, and is ignored while an earlier one is running. */
export interface Recorder {
  startRecording: (projectId: string, onStart?: () => void) => void;
  /** Records a saved track further. */
  continueRecording: (trackId: string) => void;
  pauseRecording: () => void;
  resumeRecording: () => void;
  stopRecording: () => void;
}

export function useRecorder(): Recorder {
  const storage = useStorage();
  const { device, clock } = useServices();
  const formatter = useFormatter();
  const ensureAccess = useLocationAccess();
  const { showToast, showError } = useToasts();
  const { run } = useAction((command: () => Promise<void>) => command().catch(showError));

  function runWithAccess(command: () => Promise<unknown>): void {
    run(async () => {
      if (!(await ensureAccess())) return;
      await command();
      device.playHaptic('selection');
    });
  }

  function continueRecording(trackId: string): void {
    runWithAccess(() => continueTrack(storage, trackId));
  }

  async function saveTrack(): Promise<void> {
    const trackId = await stopTrack(storage);
    const track = trackId === null ? undefined : getEntity(storage.store, 'tracks', trackId);
    if (track === undefined) return;
    const isEmpty = track.pointCount === 0;
    const tone = isEmpty ? 'warning' : 'success';
    device.playHaptic(tone);
    showToast({
      tone,
      title: isEmpty ? 'Track saved without points' : 'Track saved',
      detail: isEmpty
        ? 'GPS found no position.'
        : `${formatTrackSize(track, formatter)}\nTap it on the map to open it.`,
      action: { label: 'Resume', onPress: () => continueRecording(track.id) },
    });
  }

  return {
    startRecording: (projectId, onStart) =>
      runWithAccess(async () => {
        await startTrack(storage, projectId, createTrackName(clock.now()));
        onStart?.();
      }),
    continueRecording,
    pauseRecording: () => run(() => pauseTrack(storage)),
    resumeRecording: () => runWithAccess(() => resumeTrack(storage)),
    stopRecording: () => run(saveTrack),
  };
}
