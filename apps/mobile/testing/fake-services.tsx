import { createStorageProvider } from '@offline-mapper/core/storage/storage.ts';
import { createFakeDiagnosticsService } from '@offline-mapper/core/testing/diagnostics.ts';
import { createFix } from '@offline-mapper/core/testing/factories.ts';
import { recordFixes } from '@offline-mapper/core/tracking/track-recorder.ts';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import worldOverview from '../../../test/world-overview.json';
import { createFileInbox } from '../src/services/file-inbox.ts';

function createEmitter() {
  const listeners = new Set();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

function createPermission() {
  const permission = {
    status: 'granted',
    getStatus: async () => permission.status,
    request: async () => permission.status,
  };
  return permission;
}

/** Keeps its props on a view, and reports each requested camera as reached. */
function FakeMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => props.onCameraChange({ camera, isUserGesture: false, isSettled: true }),
  }));
  return <View testID="map-view" mapProps={props} />;
}

/**
 * Returns `Services` over `platform`, and the `device` that a test drives them with. Functions that
 * only cause an effect or open a system dialog are Jest mocks.
 */
export function createFakeServices(platform) {
  const [fixes, headings, foreground, backButton, fatalErrors] = Array.from(
    { length: 5 },
    createEmitter,
  );
  const getStorage = createStorageProvider(platform);

  const inbox = createFileInbox();

  const device = {
    locationAccess: 'granted',
    isBackgroundLocationAllowed: true,
    hasBackgroundUpdates: false,
    isWatchingFixes: () => fixes.listeners.size > 0,
    async emitFix(overrides = {}) {
      const fix = createFix({ timestampMs: platform.clock.now(), ...overrides });
      fixes.emit(fix);
      if (device.hasBackgroundUpdates) await recordFixes(await getStorage(), [fix]);
    },
    /** Opens an `ExternalFile` from another app. Before the launch, it is the launching file. */
    openWith: inbox.addFile,
    emitHeading: headings.emit,
    emitFatalError: fatalErrors.emit,
    setForeground: foreground.emit,
    pressBack: () => [...backButton.listeners].reverse().some((listener) => listener()),
  };

  const services = {
    ...platform,
    appVersion: '1.2.3',
    getStorage,
    loadWorldOverview: async () => worldOverview,
    location: {
      getAccess: async () => device.locationAccess,
      requestAccess: jest.fn(async () => device.locationAccess),
      openSettings: jest.fn(async () => undefined),
      watchFixes: async (onFix) => fixes.subscribe(onFix),
      startBackgroundUpdates: async () =>
        (device.hasBackgroundUpdates = device.isBackgroundLocationAllowed),
      stopBackgroundUpdates: async () => void (device.hasBackgroundUpdates = false),
      hasBackgroundUpdates: async () => device.hasBackgroundUpdates,
    },
    heading: { watchHeading: async (onHeading) => headings.subscribe(onHeading) },
    camera: {
      permission: createPermission(),
      capture: jest.fn(async () => null),
      pickFromLibrary: jest.fn(async () => []),
      takePendingResults: jest.fn(async () => []),
    },
    images: {
      getDisplayUri: async (path) => `file://${path}`,
      createThumbnail: jest.fn(async () => undefined),
    },
    audio: {
      microphonePermission: createPermission(),
      startRecording: jest.fn(),
      createPlayer: jest.fn(),
    },
    filePicker: { pickFile: jest.fn(async () => null) },
    incomingFiles: inbox,
    sharing: {
      saveFile: jest.fn(async () => true),
      shareFile: jest.fn(async () => true),
      shareText: jest.fn(async () => true),
      openFile: jest.fn(async () => true),
      copyText: jest.fn(async () => undefined),
    },
    device: {
      playHaptic: jest.fn(),
      setColorScheme: jest.fn(),
      openAppSettings: jest.fn(async () => undefined),
      keepScreenAwake: jest.fn(() => jest.fn()),
      watchForeground: foreground.subscribe,
      watchFatalErrors: fatalErrors.subscribe,
      watchBackButton: backButton.subscribe,
    },
    diagnostics: createFakeDiagnosticsService(),
    MapView: FakeMapView,
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
  };

  return { services, device };
}
