/** An XML element as xml2js parses it: attributes under `$`, and children by tag name. */
interface XmlElement {
  $?: Record<string, string | undefined>;
}

interface Activity extends XmlElement {
  'intent-filter'?: Partial<Record<'action' | 'category' | 'data', XmlElement[]>>[];
}

export interface Manifest {
  'uses-permission'?: XmlElement[];
  application?: (XmlElement & { service?: XmlElement[]; activity?: Activity[] })[];
}

export type DataExtractionRules = Partial<
  Record<'cloud-backup' | 'device-transfer', { exclude?: XmlElement[] }[]>
>;

export interface AndroidProject {
  /** Whether the project was generated with a New Relic token in the environment. */
  hasToken: boolean;
  /** The text of `app/build.gradle`. */
  buildScript: string;
  appManifest: Manifest;
  /** The manifests that Gradle merges into a release: the libraries' and the release variant's. */
  mergedManifests: Manifest[];
  /** The file that `android:dataExtractionRules` names, or null when it names none. */
  dataExtractionRules: DataExtractionRules | null;
}

/** Every permission of a release build without a token, with the reason for it. */
export const PERMISSION_REASONS: Record<string, string> = {
  'android.permission.ACCESS_COARSE_LOCATION': 'Android requires it beside the fine permission',
  'android.permission.ACCESS_FINE_LOCATION': 'the position on the map',
  'android.permission.ACCESS_NETWORK_STATE': 'MapLibre and diagnostics read whether it is online',
  'android.permission.CAMERA': 'photos and videos',
  'android.permission.FOREGROUND_SERVICE': 'track recording',
  'android.permission.FOREGROUND_SERVICE_LOCATION': 'track recording',
  'android.permission.MODIFY_AUDIO_SETTINGS': 'expo-audio selects the speaker',
  'android.permission.POST_NOTIFICATIONS': 'the notification of a track recording',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'expo-task-manager schedules persisted jobs',
  'android.permission.RECORD_AUDIO': 'voice comments',
  'android.permission.VIBRATE': 'haptics',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'the camera up to Android 9',
};

const TOKEN_PERMISSION_REASONS = { 'android.permission.INTERNET': 'diagnostics' };

export function getNames(elements: XmlElement[]): Set<string> {
  return new Set(elements.flatMap((element) => element.$?.['android:name'] ?? []));
}

/** Applies the manifest merger's rule that `tools:node="remove"` wins over any declaration. */
function getMergedNames(elements: XmlElement[]): Set<string> {
  const removals = elements.filter((element) => element.$?.['tools:node'] === 'remove');
  return getNames(elements).difference(getNames(removals));
}

function checkPermissions(manifests: Manifest[], hasToken: boolean): string[] {
  const reasons: Record<string, string> = {
    ...PERMISSION_REASONS,
    ...(hasToken && TOKEN_PERMISSION_REASONS),
  };
  const declared = getMergedNames(
    manifests.flatMap((manifest) => manifest['uses-permission'] ?? []),
  );
  const expected = new Set(Object.keys(reasons));
  return [
    ...[...expected.difference(declared)].map(
      (name) => `Android manifest lacks ${name} (${reasons[name]})`,
    ),
    ...[...declared.difference(expected)].map(
      (name) => `Android manifest has the unused permission ${name}`,
    ),
  ];
}

/** The app's own declaration replaces the limits that libraries declare. */
function checkStoragePermissionLimit(appManifest: Manifest): string[] {
  const maxSdkVersion = appManifest['uses-permission']?.find(
    ({ $ }) => $?.['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  )?.$?.['android:maxSdkVersion'];
  return maxSdkVersion === '28'
    ? []
    : [`WRITE_EXTERNAL_STORAGE must have android:maxSdkVersion "28", received ${maxSdkVersion}`];
}

function checkLayoutDirection(appManifest: Manifest): string[] {
  const supportsRtl = appManifest.application?.[0]?.$?.['android:supportsRtl'];
  return supportsRtl === 'false'
    ? []
    : [`android:supportsRtl must be "false", received ${supportsRtl}`];
}

function checkLocationService(manifests: Manifest[]): string[] {
  const services = manifests
    .flatMap((manifest) => manifest.application?.[0]?.service ?? [])
    .filter((service) => service.$?.['android:name']?.endsWith('.LocationTaskService'));
  const isDeclared =
    services.some((service) => service.$?.['android:foregroundServiceType'] === 'location') &&
    services.every((service) => service.$?.['tools:node'] !== 'remove');
  return isDeclared ? [] : ['Android manifest lacks LocationTaskService of type "location"'];
}

function checkBackup({ appManifest, dataExtractionRules }: AndroidProject): string[] {
  const problems: string[] = [];
  const allowBackup = appManifest.application?.[0]?.$?.['android:allowBackup'];
  if (allowBackup !== 'false') {
    problems.push(`android:allowBackup must be "false", received ${allowBackup}`);
  }
  for (const section of ['cloud-backup', 'device-transfer'] as const) {
    const exclusions = dataExtractionRules?.[section]?.[0]?.exclude ?? [];
    // The "file" domain is the document directory, which holds the database, maps and attachments.
    if (!exclusions.some(({ $ }) => $?.domain === 'file' && $.path === '.')) {
      problems.push(`android:dataExtractionRules must exclude the app's files from ${section}`);
    }
  }
  return problems;
}

function checkInstrumentation({ hasToken, buildScript }: AndroidProject): string[] {
  if (!hasToken) {
    return buildScript.includes('newrelic')
      ? ['build.gradle applies New Relic without a token']
      : [];
  }
  return /apply plugin: 'newrelic'.*logInstrumentationEnabled\.set\(false\)/s.test(buildScript)
    ? []
    : ['build.gradle must apply New Relic and then disable logInstrumentationEnabled'];
}

export function checkAndroidProject(project: AndroidProject): string[] {
  const manifests = [project.appManifest, ...project.mergedManifests];
  return [
    ...checkPermissions(manifests, project.hasToken),
    ...checkStoragePermissionLimit(project.appManifest),
    ...checkLayoutDirection(project.appManifest),
    ...checkInstrumentation(project),
    ...checkLocationService(manifests),
    ...checkBackup(project),
  ];
}
