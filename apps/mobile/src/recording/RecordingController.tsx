import { recordFixes, recoverTrack } from '@offline-mapper/core/tracking/track-recorder.ts';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useEntities } from '../hooks/use-entities.ts';
import { useServices } from '../services/context.ts';
import { useAppContext, useLocation, useToasts } from '../state/app-context.ts';

const NOTIFICATION = {
  notificationTitle: 'Recording your track',
  notificationBody: 'Open Offline Mapper to pause or stop.',
};

/**
 * Android can hold the task's fixes back until the app returns. A newer fix from the watch would
 * put that backlog out of order, so for this long only the task records.
 */
const BACKLOG_TIMEOUT_MS = 10_000;

/** Returns true once it is known whether a track from an earlier launch is still active. */
function useLaunchRecovery(): boolean {
  const { location } = useServices();
  const { storage, recordingStore } = useAppContext();
  const { showError } = useToasts();
  useEffect(() => {
    location
      .hasBackgroundUpdates()
      .then((hasBackgroundUpdates) => recoverTrack(storage, { hasBackgroundUpdates }))
      .catch(showError)
      .finally(() => recordingStore.setState({ isRecoveryDone: true }));
  }, [location, storage, recordingStore, showError]);
  return useStore(recordingStore, (state) => state.isRecoveryDone);
}

function useForegroundFixes(isRecording: boolean): void {
  const { device, clock } = useServices();
  const { storage, locationStore, recordingStore } = useAppContext();
  const foregroundAtMsRef = useRef(0);

  useEffect(() => {
    foregroundAtMsRef.current = clock.now();
    return device.watchForeground((isForeground) => {
      if (isForeground) foregroundAtMsRef.current = clock.now();
    });
  }, [device, clock]);

  useEffect(() => {
    if (!isRecording) return undefined;
    const releaseGps = locationStore.getState().retainGps();
    const unsubscribe = locationStore.subscribe(({ reportedFix }, previous) => {
      if (reportedFix === null || reportedFix === previous.reportedFix) return;
      const isBacklogDue = clock.now() - foregroundAtMsRef.current < BACKLOG_TIMEOUT_MS;
      if (isBacklogDue && !recordingStore.getState().isForegroundOnly) return;
      // After a failed commit the recorder keeps the fix, and the banner shows `saveFailure`.
      recordFixes(storage, [reportedFix]).catch(() => undefined);
    });
    return () => {
      unsubscribe();
      releaseGps();
    };
  }, [isRecording, clock, storage, locationStore, recordingStore]);
}

/** Leaves the registration alone at unmount, because the task outlives the UI. */
function useBackgroundUpdates(isRecoveryDone: boolean, shouldRun: boolean): void {
  const { location, device } = useServices();
  const { recordingStore } = useAppContext();
  const { showError } = useToasts();
  // Starting can wait for a system prompt, and a stop must not overtake it.
  const queueRef = useRef(Promise.resolve());

  useEffect(() => {
    if (!isRecoveryDone) return undefined;

    // Starts a registered task too: Android can restore one without its foreground service.
    async function updateRegistration(): Promise<void> {
      if (!shouldRun) await location.stopBackgroundUpdates();
      const isRefused = shouldRun && !(await location.startBackgroundUpdates(NOTIFICATION));
      recordingStore.setState({ isForegroundOnly: isRefused });
    }

    function enqueueUpdate(): void {
      queueRef.current = queueRef.current.then(updateRegistration).catch(showError);
    }

    enqueueUpdate();
    return device.watchForeground((isForeground) => {
      // The user may have allowed background location in the system settings.
      if (isForeground && recordingStore.getState().isForegroundOnly) enqueueUpdate();
    });
  }, [isRecoveryDone, shouldRun, location, device, recordingStore, showError]);
}

/** Runs the GPS for as long as a track records, whichever screen is open. Mount it once. */
export function RecordingController(): null {
  const isRecoveryDone = useLaunchRecovery();
  const tracks = useEntities('tracks');
  const isRecording = isRecoveryDone && tracks.some(({ status }) => status === 'recording');
  // While location is only switched off the task stays, because it cannot start in the background.
  const isPermitted = useLocation(
    ({ access }) => access === null || access === 'granted' || access === 'switchedOff',
  );
  useForegroundFixes(isRecording);
  useBackgroundUpdates(isRecoveryDone, isRecording && isPermitted);
  return null;
}
