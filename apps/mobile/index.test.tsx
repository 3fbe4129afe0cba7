import { createStorageProvider } from '@offline-mapper/core/storage/storage.ts';
import { recordFixes } from '@offline-mapper/core/tracking/track-recorder.ts';
import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import './index.ts';
import { App } from './src/App.tsx';
import { createNativeLocation } from './testing/native-location.ts';

jest.mock('@offline-mapper/core/storage/storage.ts', () => ({
  createStorageProvider: jest.fn(() => jest.fn(async () => 'storage')),
}));
jest.mock('@offline-mapper/core/tracking/track-recorder.ts', () => ({
  recordFixes: jest.fn(async () => ({ isRecording: true })),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('./src/App.tsx', () => ({ App: jest.fn(() => null) }));
jest.mock('./src/adapters/map-view/MapView.tsx', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-network', () => ({}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('newrelic-react-native-agent', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({}));

const getStorage = createStorageProvider.mock.results[0].value;
const [, executeTask] = defineTask.mock.lastCall;
const [Root] = registerRootComponent.mock.lastCall;
const callsAtLoad = [...getStorage.mock.calls, ...SplashScreen.preventAutoHideAsync.mock.calls];

test('touches neither the storage nor the splash screen while loading', () => {
  expect(callsAtLoad).toEqual([]);
});

test('records a batch without a UI', async () => {
  await executeTask({ data: { locations: [createNativeLocation({ latitude: 12 })] }, error: null });

  expect(recordFixes).toHaveBeenCalledWith('storage', [expect.objectContaining({ latitude: 12 })]);
});

test("gives the UI the location task's storage", async () => {
  await render(<Root />);

  expect(App.mock.lastCall[0].services.getStorage).toBe(getStorage);
});

test('holds the splash screen until the app is ready', async () => {
  await render(<Root />);
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  App.mock.lastCall[0].onReady();

  expect(SplashScreen.hide).toHaveBeenCalled();
});
