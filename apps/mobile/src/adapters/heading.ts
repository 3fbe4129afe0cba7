import { watchHeadingAsync } from 'expo-location';
import { Dimensions, Platform } from 'react-native';
import type { HeadingService } from '../services/location.ts';
import type { Unsubscribe } from '../services/subscription.ts';
import { getDeviceSupport } from './device-support.ts';
import { startRestartingWatch } from './restarting-watch.ts';

type HeadingListener = (headingDeg: number | null) => void;

function isHeadingKnown(trueHeadingDeg: number): boolean {
  // Android marks "unknown" with exactly -1. It adds the declination without wrapping, so its other
  // negative values are valid.
  return Platform.OS === 'android' ? trueHeadingDeg !== -1 : trueHeadingDeg >= 0;
}

/**
 * Both systems report the direction of the device's top edge in its natural orientation, which on
 * many tablets is landscape. Adding the screen's rotation gives the direction that the user faces.
 */
async function watchScreenHeading(onHeading: HeadingListener): Promise<Unsubscribe> {
  let deviceHeadingDeg: number | null = null;
  let isStopped = false;

  // The rotation is read each time, because a half turn changes no dimensions and has no event.
  async function reportHeading(): Promise<void> {
    const rotationDeg = await getDeviceSupport().getScreenRotationDeg();
    if (isStopped) return;
    onHeading(deviceHeadingDeg === null ? null : (deviceHeadingDeg + rotationDeg + 360) % 360);
  }

  function setDeviceHeading(headingDeg: number | null): void {
    deviceHeadingDeg = headingDeg;
    void reportHeading();
  }

  const stopCompass = await startRestartingWatch((onError) =>
    watchHeadingAsync(
      ({ trueHeading }) => setDeviceHeading(isHeadingKnown(trueHeading) ? trueHeading : null),
      () => {
        setDeviceHeading(null);
        onError();
      },
    ),
  );
  // The screen turns after the device has come to rest, when the compass has nothing to report.
  const dimensionsSubscription = Dimensions.addEventListener('change', () => void reportHeading());

  return () => {
    isStopped = true;
    dimensionsSubscription.remove();
    stopCompass();
  };
}

/** Android serves only the newest heading watch, so all listeners share one. */
export function createHeadingService(): HeadingService {
  const watchers = new Set<{ onHeading: HeadingListener }>();
  let sharedWatch: Promise<Unsubscribe> | null = null;
  let lastHeadingDeg: number | null = null;

  function notifyWatchers(headingDeg: number | null): void {
    lastHeadingDeg = headingDeg;
    for (const { onHeading } of watchers) onHeading(headingDeg);
  }

  return {
    async watchHeading(onHeading) {
      const watcher = { onHeading };
      watchers.add(watcher);
      // The compass reports only changes, which a device at rest does not have.
      if (lastHeadingDeg !== null) onHeading(lastHeadingDeg);

      try {
        sharedWatch ??= watchScreenHeading(notifyWatchers);
        const stopWatch = await sharedWatch;
        return () => {
          if (!watchers.delete(watcher) || watchers.size > 0) return;
          stopWatch();
          sharedWatch = null;
          lastHeadingDeg = null;
        };
      } catch (error) {
        watchers.delete(watcher);
        sharedWatch = null;
        throw error;
      }
    },
  };
}
