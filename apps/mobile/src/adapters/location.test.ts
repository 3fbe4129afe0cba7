import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { createNativeLocation } from '../../testing/native-location.ts';
import { createLocationService } from './location.ts';
import { RESTART_DELAY_MS } from './restarting-watch.ts';

jest.mock('expo-location');

const IS_ANDROID = Platform.OS === 'android';
const NOTIFICATION = { notificationTitle: 'Recording', notificationBody: 'North field' };
const EVERY_FIX = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(IS_ANDROID ? 35 : '26.0');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('access', () => {
  test.each([
    ['granted', { status: 'granted', android: { accuracy: 'fine' } }],
    ['granted', { status: 'granted', ios: { accuracy: 'full' } }],
    ['approximate', { status: 'granted', android: { accuracy: 'coarse' } }],
    ['approximate', { status: 'granted', ios: { accuracy: 'reduced' } }],
    ['denied', { status: 'denied', ios: { accuracy: 'reduced' } }],
    ['undetermined', { status: 'undetermined', ios: { accuracy: 'reduced' } }],
  ])('is %s for %j', async (expectedAccess, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await createLocationService().getAccess()).toBe(expectedAccess);
  });

  test('is switchedOff whatever the permission', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });

    expect(await createLocationService().getAccess()).toBe('switchedOff');
  });

  test('is requested for the foreground only', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await createLocationService().requestAccess()).toBe('denied');
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('settings', () => {
  test("open on the app's page after a denial", async () => {
    await createLocationService().openSettings('denied');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('open on the location switch where the system links to it', async () => {
    await createLocationService().openSettings('switchedOff');

    expect(Linking.sendIntent.mock.calls).toEqual(
      IS_ANDROID ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
    );
    expect(Linking.openSettings).toHaveBeenCalledTimes(IS_ANDROID ? 0 : 1);
  });
});

describe('watchFixes', () => {
  test('asks for every fix and for no settings dialog', async () => {
    await createLocationService().watchFixes(jest.fn());

    expect(Location.watchPositionAsync.mock.lastCall[0]).toEqual({
      ...EVERY_FIX,
      mayShowUserSettingsDialog: false,
    });
  });

  test("labels the altitude with the platform's reference", async () => {
    const onFix = jest.fn();
    await createLocationService().watchFixes(onFix);

    Location.watchPositionAsync.mock.lastCall[1](createNativeLocation());

    expect(onFix.mock.lastCall[0].altitude.reference).toBe(IS_ANDROID ? 'ellipsoid' : 'seaLevel');
  });

  test('starts again after an error has ended the watch', async () => {
    jest.useFakeTimers();
    Location.watchPositionAsync.mockResolvedValue({ remove() {} });
    await createLocationService().watchFixes(jest.fn());

    Location.watchPositionAsync.mock.lastCall[2]('Cannot obtain current location');
    jest.advanceTimersByTime(RESTART_DELAY_MS);
    jest.useRealTimers();

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('removes the watch when unsubscribed', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    (await createLocationService().watchFixes(jest.fn()))();

    expect(remove).toHaveBeenCalled();
  });
});

describe('background updates', () => {
  test('deliver every fix, undeferred, from a service that outlives the UI', async () => {
    expect(await createLocationService().startBackgroundUpdates(NOTIFICATION)).toBe(true);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('track-recording', {
      ...EVERY_FIX,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { ...NOTIFICATION, killServiceOnDestroy: false },
    });
  });

  test('ask once for notifications, on Android only', async () => {
    const service = createLocationService();

    await service.startBackgroundUpdates(NOTIFICATION);
    await service.startBackgroundUpdates(NOTIFICATION);

    expect(PermissionsAndroid.request.mock.calls).toEqual(
      IS_ANDROID ? [['android.permission.POST_NOTIFICATIONS']] : [],
    );
  });

  test('start although notifications are denied', async () => {
    PermissionsAndroid.request.mockResolvedValue('denied');

    expect(await createLocationService().startBackgroundUpdates(NOTIFICATION)).toBe(true);
  });

  test('resolve to false when the system refuses', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await createLocationService().startBackgroundUpdates(NOTIFICATION)).toBe(false);
  });

  test('can be stopped when they are not running', async () => {
    Location.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await expect(createLocationService().stopBackgroundUpdates()).resolves.toBeUndefined();
  });

  test('reject when they fail to stop', async () => {
    Location.stopLocationUpdatesAsync.mockRejectedValue(new Error('Service error'));
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await expect(createLocationService().stopBackgroundUpdates()).rejects.toThrow('Service error');
  });
});
