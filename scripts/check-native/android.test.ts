import { checkAndroidProject, PERMISSION_REASONS } from './android.ts';

const LOCATION_SERVICE = '.services.LocationTaskService';
const EXCLUDE_FILES = [{ exclude: [{ $: { domain: 'file', path: '.' } }] }];

function createElement(name, attributes = {}) {
  return { $: { 'android:name': name, ...attributes } };
}

function createProject({
  hasToken = false,
  buildScript = '',
  permissions = Object.keys(PERMISSION_REASONS),
  maxSdkVersion = '28',
  attributes = {},
  service = createElement(LOCATION_SERVICE, { 'android:foregroundServiceType': 'location' }),
  otherManifests = [],
  dataExtractionRules = { 'cloud-backup': EXCLUDE_FILES, 'device-transfer': EXCLUDE_FILES },
} = {}) {
  return {
    hasToken,
    buildScript,
    appManifest: {
      'uses-permission': permissions.map((name) =>
        createElement(
          name,
          name.endsWith('STORAGE') ? { 'android:maxSdkVersion': maxSdkVersion } : {},
        ),
      ),
      application: [
        { $: { 'android:allowBackup': 'false', 'android:supportsRtl': 'false', ...attributes } },
      ],
    },
    mergedManifests: [{ application: [{ service: [service] }] }, ...otherManifests],
    dataExtractionRules,
  };
}

const declarePermission = (name) => ({ 'uses-permission': [createElement(name)] });
const removePermission = (name) => ({
  'uses-permission': [createElement(name, { 'tools:node': 'remove' })],
});

test('accepts a complete project', () => {
  expect(checkAndroidProject(createProject())).toEqual([]);
});

test('reports a missing permission', () => {
  const permissions = Object.keys(PERMISSION_REASONS).filter((name) => !name.endsWith('CAMERA'));

  expect(checkAndroidProject(createProject({ permissions }))).toEqual([
    'Android manifest lacks android.permission.CAMERA (photos and videos)',
  ]);
});

test('reports a required permission that is blocked', () => {
  const otherManifests = [removePermission('android.permission.RECORD_AUDIO')];

  expect(checkAndroidProject(createProject({ otherManifests }))).toEqual([
    'Android manifest lacks android.permission.RECORD_AUDIO (voice comments)',
  ]);
});

test('reports a permission that a library adds', () => {
  const otherManifests = [declarePermission('android.permission.ACCESS_BACKGROUND_LOCATION')];

  expect(checkAndroidProject(createProject({ otherManifests }))).toEqual([
    'Android manifest has the unused permission android.permission.ACCESS_BACKGROUND_LOCATION',
  ]);
});

test("accepts a library's permission that is blocked", () => {
  const name = 'android.permission.INTERNET';
  const otherManifests = [declarePermission(name), removePermission(name)];

  expect(checkAndroidProject(createProject({ otherManifests }))).toEqual([]);
});

test('reports a storage permission that applies after Android 9', () => {
  expect(checkAndroidProject(createProject({ maxSdkVersion: '32' }))).toEqual([
    'WRITE_EXTERNAL_STORAGE must have android:maxSdkVersion "28", received 32',
  ]);
});

test('reports a layout that mirrors in right-to-left languages', () => {
  const attributes = { 'android:supportsRtl': 'true' };

  expect(checkAndroidProject(createProject({ attributes }))).toEqual([
    'android:supportsRtl must be "false", received true',
  ]);
});

test.each([
  ['is missing', { service: createElement('.OtherService') }],
  ['has no type', { service: createElement(LOCATION_SERVICE) }],
  [
    'is removed',
    {
      otherManifests: [
        {
          application: [{ service: [createElement(LOCATION_SERVICE, { 'tools:node': 'remove' })] }],
        },
      ],
    },
  ],
])('reports a location service that %s', (_fault, overrides) => {
  expect(checkAndroidProject(createProject(overrides))).toEqual([
    'Android manifest lacks LocationTaskService of type "location"',
  ]);
});

test.each(['true', undefined])('reports an allowBackup of %s', (allowBackup) => {
  const attributes = { 'android:allowBackup': allowBackup };

  expect(checkAndroidProject(createProject({ attributes }))).toEqual([
    `android:allowBackup must be "false", received ${allowBackup}`,
  ]);
});

test('reports rules that allow a device transfer', () => {
  const dataExtractionRules = { 'cloud-backup': EXCLUDE_FILES };

  expect(checkAndroidProject(createProject({ dataExtractionRules }))).toEqual([
    "android:dataExtractionRules must exclude the app's files from device-transfer",
  ]);
});

test('reports both sections of a project without rules', () => {
  expect(checkAndroidProject(createProject({ dataExtractionRules: null }))).toEqual([
    expect.stringContaining('cloud-backup'),
    expect.stringContaining('device-transfer'),
  ]);
});

describe('with a token', () => {
  const APPLY_PLUGIN = "apply plugin: 'newrelic'\n";
  const OPTIONS = 'newrelic { logInstrumentationEnabled.set(false) }\n';
  const TOKEN_PROJECT = {
    hasToken: true,
    buildScript: APPLY_PLUGIN + OPTIONS,
    otherManifests: [declarePermission('android.permission.INTERNET')],
  };

  test('accepts the network permission and the instrumentation', () => {
    expect(checkAndroidProject(createProject(TOKEN_PROJECT))).toEqual([]);
  });

  test('reports a missing network permission', () => {
    expect(checkAndroidProject(createProject({ ...TOKEN_PROJECT, otherManifests: [] }))).toEqual([
      'Android manifest lacks android.permission.INTERNET (diagnostics)',
    ]);
  });

  test('reports options that precede the Gradle plugin', () => {
    const project = createProject({ ...TOKEN_PROJECT, buildScript: OPTIONS + APPLY_PLUGIN });

    expect(checkAndroidProject(project)).toEqual([
      'build.gradle must apply New Relic and then disable logInstrumentationEnabled',
    ]);
  });
});

test('reports the instrumentation in a build without a token', () => {
  expect(checkAndroidProject(createProject({ buildScript: "apply plugin: 'newrelic'" }))).toEqual([
    'build.gradle applies New Relic without a token',
  ]);
});
