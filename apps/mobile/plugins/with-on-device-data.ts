import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const EXCLUDE_EVERYTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

/** Since Android 12, `allowBackup="false"` no longer stops a transfer to another device. */
const DATA_EXTRACTION_RULES = {
  'data-extraction-rules': {
    'cloud-backup': EXCLUDE_EVERYTHING,
    'device-transfer': EXCLUDE_EVERYTHING,
  },
};

/** `blockedPermissions` would also apply to debug builds, which load their bundle from Metro. */
function createReleaseManifest(isNetworkAllowed: boolean): XML.XMLObject {
  return {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': {
        $: {
          'android:name': 'android.permission.INTERNET',
          'tools:node': isNetworkAllowed ? 'merge' : 'remove',
        },
      },
    },
  };
}

/** Excludes the app's data from Android's backups, and its release build from the network. */
const withOnDeviceData: ConfigPlugin<{ isNetworkAllowed: boolean }> = (
  config,
  { isNetworkAllowed },
) => {
  const configWithFiles = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      await XML.writeXMLAsync({
        path: path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml'),
        xml: DATA_EXTRACTION_RULES,
      });
      await XML.writeXMLAsync({
        path: path.join(sourceDirectory, 'release/AndroidManifest.xml'),
        xml: createReleaseManifest(isNetworkAllowed),
      });
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithFiles, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

// Expo loads a plugin by its default export.
export default withOnDeviceData;
