import { withAppBuildGradle, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** New Relic's Gradle plugin would otherwise capture Android's log, which quotes error messages. */
const GRADLE_OPTIONS = `
newrelic {
    logInstrumentationEnabled.set(false)
    defaultInteractionsEnabled.set(false)
}
`;

const withGradleOptions: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(GRADLE_OPTIONS)) modResults.contents += GRADLE_OPTIONS;
    return modConfig;
  });

/**
 * Adds New Relic to the Android build; iOS needs only the autolinked pod. The last plugin's changes
 * apply first, so the options follow the line that applies the Gradle plugin.
 */
const withDiagnostics: ConfigPlugin = (config) =>
  withPlugins(config, [withGradleOptions, 'newrelic-react-native-agent']);

// Expo loads a plugin by its default export.
export default withDiagnostics;
