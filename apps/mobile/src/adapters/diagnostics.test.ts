// The agent's real JavaScript runs here, over a native module that records its calls.

import { createTestStorage } from '@offline-mapper/core/testing/storage.ts';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import NewRelic from 'newrelic-react-native-agent';
import { NativeModules, Platform } from 'react-native';
import { createPersonalErrors, PERSONAL_DATA_PATTERN } from '../../testing/personal-data.ts';
import { createDiagnostics } from '../diagnostics/create-diagnostics.ts';
import { createDiagnosticsService } from './diagnostics.ts';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('newrelic-react-native-agent', () => {
  const methods = {};
  jest.requireActual('react-native').NativeModules.NRMModularAgent = new Proxy(methods, {
    get: (_methods, name) => (methods[name] ??= jest.fn()),
  });
  return jest.requireActual('newrelic-react-native-agent');
});
// Under Jest the agent would otherwise ask a development server for source positions.
jest.mock(
  'react-native/Libraries/Core/Devtools/symbolicateStackTrace',
  () => () => Promise.reject(new Error('Bundle was not loaded from Metro.')),
);

const nativeAgent = NativeModules.NRMModularAgent;
const handleByDefault = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

const serializeNativeCalls = () =>
  JSON.stringify(Object.values(nativeAgent).map((method) => method.mock.calls));

async function startDiagnostics() {
  const { storage } = await createTestStorage();
  const diagnostics = createDiagnostics(
    { appVersion: '1.2.3', diagnostics: createDiagnosticsService('1.2.3') },
    storage,
  );
  await diagnostics.waitUntilIdle();
  return diagnostics;
}

async function waitUntilSent(diagnostics) {
  await diagnostics.waitUntilIdle();
  await new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'log').mockReturnValue();
  process.env.EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN = 'android-token';
  process.env.EXPO_PUBLIC_NEW_RELIC_IOS_TOKEN = 'ios-token';
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  let errorHandler = handleByDefault;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => errorHandler,
    setGlobalHandler: (handler) => (errorHandler = handler),
  };
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  // Each test is a new process, in which the agent installs its handlers again.
  NewRelic.state = {};
});

test("starts with the platform's token, and without network or interaction capture", async () => {
  await startDiagnostics();

  const [token, , , configuration] = nativeAgent.startAgent.mock.lastCall;
  expect(token).toBe(`${Platform.OS}-token`);
  expect(Object.keys(configuration).filter((key) => configuration[key] === true)).toEqual([
    'analyticsEventEnabled',
    'crashReportingEnabled',
  ]);
});

test('never calls the agent in a build without a token', async () => {
  process.env[`EXPO_PUBLIC_NEW_RELIC_${Platform.OS.toUpperCase()}_TOKEN`] = '';
  const diagnostics = await startDiagnostics();

  diagnostics.recordError(new Error('failed'));
  await waitUntilSent(diagnostics);

  expect(Object.values(nativeAgent).flatMap((method) => method.mock.calls)).toEqual([]);
});

test('tags the session with the install id', async () => {
  await startDiagnostics();

  expect(nativeAgent.setStringAttribute).toHaveBeenCalledWith(
    'installId',
    expect.stringMatching(/^[0-9a-f-]{36}$/),
  );
});

test('shuts the agent down', async () => {
  await startDiagnostics();

  createDiagnosticsService('1.2.3').stopAgent();

  expect(nativeAgent.shutdown).toHaveBeenCalled();
});

test('sends export_done when the network returns', async () => {
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
  const diagnostics = await startDiagnostics();
  diagnostics.recordExport({ format: 'kml', featureCount: 12 });
  await waitUntilSent(diagnostics);
  expect(nativeAgent.recordCustomEvent).not.toHaveBeenCalled();

  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  addNetworkStateListener.mock.lastCall[0]();
  await waitUntilSent(diagnostics);

  expect(nativeAgent.recordCustomEvent.mock.calls).toMatchObject([
    ['export_done', 'export_done', { format: 'kml', featureCount: 12 }],
  ]);
});

test('sends the launch time', async () => {
  const diagnostics = await startDiagnostics();

  diagnostics.recordLaunch();
  await waitUntilSent(diagnostics);

  expect(nativeAgent.recordCustomEvent.mock.calls).toMatchObject([
    ['app_launch', 'app_launch', { durationMs: expect.any(Number) }],
  ]);
});

test("sends an error's class and stack positions", async () => {
  const diagnostics = await startDiagnostics();
  const error = new RangeError('failed');
  error.stack = 'RangeError: failed\n    at save (address at main.jsbundle:1:20345)';

  diagnostics.recordError(error);
  await waitUntilSent(diagnostics);

  expect(nativeAgent.recordHandledException.mock.lastCall[0]).toMatchObject({
    name: 'RangeError',
    message: 'failure=none cause=none version=1.2.3',
    stackFrames: { 0: { methodName: '1:20345', column: 20345 } },
  });
});

test.each([
  ['handled errors', (diagnostics, error) => diagnostics.recordError(error)],
  ['uncaught errors', (_diagnostics, error) => ErrorUtils.getGlobalHandler()(error, false)],
  [
    'unhandled rejections',
    (_diagnostics, error) => enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error),
  ],
])('sends %s without their personal data', async (_name, reportError) => {
  const diagnostics = await startDiagnostics();
  const errors = createPersonalErrors();

  for (const error of errors) reportError(diagnostics, error);
  await waitUntilSent(diagnostics);

  expect(nativeAgent.recordHandledException).toHaveBeenCalledTimes(errors.length);
  expect(serializeNativeCalls()).not.toMatch(PERSONAL_DATA_PATTERN);
});

test('crashes with an error that has no personal data', async () => {
  const diagnostics = await startDiagnostics();
  const errors = createPersonalErrors();

  for (const error of errors) ErrorUtils.getGlobalHandler()(error, true);
  await waitUntilSent(diagnostics);

  const crashes = handleByDefault.mock.calls.map(([error]) =>
    Object.getOwnPropertyNames(error).map((name) => error[name]),
  );
  expect(crashes).toHaveLength(errors.length);
  expect(JSON.stringify(crashes) + serializeNativeCalls()).not.toMatch(PERSONAL_DATA_PATTERN);
});

test.each(['debug', 'error', 'log', 'warn'])('does not send console.%s', async (method) => {
  jest.spyOn(console, method).mockReturnValue();
  await startDiagnostics();

  console[method]('Kowalska');

  expect(serializeNativeCalls()).not.toMatch(PERSONAL_DATA_PATTERN);
});

test("keeps the engine's Promise, which the agent replaces with one that uploads rejections", async () => {
  const enginePromise = Promise;

  await startDiagnostics();

  expect(Promise).toBe(enginePromise);
});
