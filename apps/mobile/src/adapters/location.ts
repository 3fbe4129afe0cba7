import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocationAccess, LocationService } from '../services/location.ts';
import { toFix } from './location-fix.ts';
import { startRestartingWatch } from './restarting-watch.ts';

/** The system stores this name with the registration, so it must not change between releases. */
export const LOCATION_TASK_NAME = 'track-recording';

// Android skips up to 100 m between fixes unless `distanceInterval` is given. iOS ignores
// `timeInterval` and reports about once a second.
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

async function resolveAccess(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  // iOS reports every app as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';

  const { status, android, ios } = await getPermission();
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}

export async function stopBackgroundUpdates(): Promise<void> {
  // Stopping a task that is not registered rejects. Checking afterwards rather than before also
  // covers the UI and the task stopping it at the same time.
  try {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  } catch (error) {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) throw error;
  }
}

export function createLocationService(): LocationService {
  let hasRequestedNotifications = false;

  /**
   * Without the permission Android runs the service but hides its notification. A request briefly
   * sends the app to the background even when no prompt appears, so it is made only once.
   */
  async function requestNotificationPermission(): Promise<void> {
    if (Platform.OS !== 'android' || hasRequestedNotifications) return;
    if (Platform.Version < FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION) return;
    hasRequestedNotifications = true;
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }

  return {
    getAccess: () => resolveAccess(Location.getForegroundPermissionsAsync),

    requestAccess: () => resolveAccess(Location.requestForegroundPermissionsAsync),

    openSettings(access) {
      // iOS has no public link to its location switch.
      return access === 'switchedOff' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings();
    },

    watchFixes(onFix) {
      const altitudeReference = Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid';
      return startRestartingWatch((onError) =>
        Location.watchPositionAsync(
          // Android's dialog asks for network location, and declining it would fail the watch.
          { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
          (location) => {
            const fix = toFix(location, altitudeReference);
            if (fix !== null) onFix(fix);
          },
          onError,
        ),
      );
    },

    async startBackgroundUpdates({ notificationTitle, notificationBody }) {
      try {
        await requestNotificationPermission();
        await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
          ...UPDATE_OPTIONS,
          // Other activity types let iOS snap positions to roads.
          activityType: Location.ActivityType.OtherNavigation,
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
          foregroundService: { notificationTitle, notificationBody, killServiceOnDestroy: false },
        });
        return true;
      } catch (error) {
        // Whatever the cause, the recording has to go on in the foreground.
        console.warn('startLocationUpdatesAsync was refused', error);
        return false;
      }
    },

    stopBackgroundUpdates,

    hasBackgroundUpdates: () => Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME),
  };
}
