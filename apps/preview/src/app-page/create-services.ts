import type { Platform } from '@offline-mapper/core/io/platform.ts';
import { createStorageProvider } from '@offline-mapper/core/storage/storage.ts';
import { recordFixes } from '@offline-mapper/core/tracking/track-recorder.ts';
import { version } from '@offline-mapper/mobile/package.json';
import type { Services } from '@offline-mapper/mobile/services/services.ts';
import type { WorldOverview } from '@offline-mapper/mobile/services/world-overview.ts';
import { deviceClock, updateDeviceState } from '../device/device-store.ts';
import type { Disk } from '../disk/disk.ts';
import { createFakeArchiver } from '../fakes/archiver.ts';
import { createFakeAudioService, type FakeAudioService } from '../fakes/audio.ts';
import { createFakeCameraService, type FakeCameraService } from '../fakes/camera.ts';
import { createFakeCrypto } from '../fakes/crypto.ts';
import { DatePicker } from '../fakes/DatePicker.tsx';
import { createFakeDeviceService, type FakeDeviceService } from '../fakes/device.ts';
import { createFakeDiagnosticsService } from '../fakes/diagnostics.ts';
import { createFakeFileSystem } from '../fakes/file-system.ts';
import {
  createFakeFilePickerService,
  createFakeIncomingFileService,
  createFakeSharingService,
  type FakeIncomingFileService,
} from '../fakes/files.ts';
import { createFakeImageService } from '../fakes/images.ts';
import { startLocationReceiver, type LocationReceiver } from '../fakes/location-receiver.ts';
import { createFakeHeadingService, createFakeLocationService } from '../fakes/location.ts';
import { createFakeSqliteDriver } from '../fakes/sqlite.ts';
import { VideoPlayer } from '../fakes/VideoPlayer.tsx';
import { MapView } from '../map/MapView.tsx';

/** `Services` with the extra members through which the panel and the tests cause events. */
export interface FakeServices extends Services {
  audio: FakeAudioService;
  camera: FakeCameraService;
  device: FakeDeviceService;
  incomingFiles: FakeIncomingFileService;
  locationReceiver: LocationReceiver;
}

async function fetchWorldOverview(): Promise<WorldOverview> {
  const response = await fetch('/generated/world-overview.json');
  return response.json();
}

export function createFakeServices(disk: Disk): FakeServices {
  const fileSystem = createFakeFileSystem(disk);
  const platform: Platform = {
    sqlite: createFakeSqliteDriver(disk),
    fileSystem,
    archiver: createFakeArchiver(fileSystem),
    crypto: createFakeCrypto(),
    clock: deviceClock,
  };
  // The phone's bundle also yields the same object each time.
  let worldPromise: Promise<WorldOverview> | undefined;
  const getStorage = createStorageProvider(platform);
  const locationReceiver = startLocationReceiver(async (fixes) => {
    const { isRecording } = await recordFixes(await getStorage(), fixes);
    if (!isRecording) updateDeviceState({ hasBackgroundUpdates: false });
  });

  return {
    ...platform,
    appVersion: version,
    getStorage,
    locationReceiver,
    loadWorldOverview: () => (worldPromise ??= fetchWorldOverview()),
    location: createFakeLocationService(locationReceiver),
    heading: createFakeHeadingService(),
    camera: createFakeCameraService(disk),
    images: createFakeImageService(disk, fileSystem),
    audio: createFakeAudioService(disk),
    filePicker: createFakeFilePickerService(),
    incomingFiles: createFakeIncomingFileService(),
    sharing: createFakeSharingService(disk),
    device: createFakeDeviceService(),
    diagnostics: createFakeDiagnosticsService(),
    MapView,
    VideoPlayer,
    DatePicker,
  };
}
