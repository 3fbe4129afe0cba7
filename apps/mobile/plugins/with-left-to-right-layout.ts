import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * On an Android device set to Arabic or Hebrew, React Native would swap `left` and `right`, which
 * mirrors the vertex handles and text marks but not the map under them. iOS follows the app's own
 * language, which is English.
 */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    // A library that declares "true" would otherwise fail the manifest merger.
    application.$['tools:replace'] = 'android:supportsRtl';
    return modConfig;
  });

// Expo loads a plugin by its default export.
export default withLeftToRightLayout;
