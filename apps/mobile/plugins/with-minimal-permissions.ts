import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const ANDROID_9_API_LEVEL = '28';

/** expo-image-picker requires the permission for the camera up to Android 9, and nothing later. */
const withStoragePermissionLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign(attributes, {
        'android:maxSdkVersion': ANDROID_9_API_LEVEL,
        'tools:replace': 'android:maxSdkVersion',
      });
    }
    return modConfig;
  });

/** expo-task-manager always adds the "fetch" mode, which a location task does not use. */
const withLocationModeOnly: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });

/** Narrows what libraries declare. List it first, because the first plugin's changes apply last. */
const withMinimalPermissions: ConfigPlugin = (config) =>
  withLocationModeOnly(withStoragePermissionLimit(config));

// Expo loads a plugin by its default export.
export default withMinimalPermissions;
