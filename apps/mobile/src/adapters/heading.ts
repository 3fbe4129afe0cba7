import { watchHeadingAsync, type LocationSubscription } from 'expo-location';
import { Dimensions, Platform } from 'react-native';
import type { HeadingService } from '../services/location.ts';

type HeadingListener = (headingDeg: number | null) => void;

function normalizeHeading(trueHeadingDeg: number): number | null {
  // Android marks "unknown" with exactly -1. It adds the declination without wrapping, so its other
  // negative values are valid.
  const isUnknown = Platform.OS === 'android' ? trueHeadingDeg === -1 : trueHeadingDeg < 0;
  return isUnknown ? null : (trueHeadingDeg + 360) % 360;
}

/**
 * Both systems report where the top edge of the upright device points. On a turned screen that is
 * 90° from where the user faces, to a side that React Native does not report.
 */
function isScreenUpright(): boolean {
  const { width, height } = Dimensions.get('screen');
  return height >= width;
}

/** Android serves only the newest heading watch, so all listeners share one. */
export function createHeadingService(): HeadingService {
  const watchers = new Set<{ onHeading: HeadingListener }>();
  let sharedWatch: Promise<LocationSubscription> | null = null;
  let lastHeadingDeg: number | null = null;

  function startWatch(): Promise<LocationSubscription> {
    return watchHeadingAsync(({ trueHeading }) => {
      lastHeadingDeg = isScreenUpright() ? normalizeHeading(trueHeading) : null;
      for (const { onHeading } of watchers) onHeading(lastHeadingDeg);
    });
  }

  return {
    async watchHeading(onHeading) {
      const watcher = { onHeading };
      watchers.add(watcher);
      // The compass reports only changes, which a device at rest does not have.
      if (lastHeadingDeg !== null) onHeading(lastHeadingDeg);

      try {
        sharedWatch ??= startWatch();
        const subscription = await sharedWatch;
        return () => {
          if (!watchers.delete(watcher) || watchers.size > 0) return;
          subscription.remove();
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
