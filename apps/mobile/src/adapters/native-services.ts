import type { Platform } from '@offline-mapper/core/io/platform.ts';
import { createStorageProvider } from '@offline-mapper/core/storage/storage.ts';
import { version } from '../../package.json';
import type { Services } from '../services/services.ts';
import { archiver } from './archiver.ts';
import { createAudioService } from './audio.ts';
import { camera } from './camera.ts';
import { crypto } from './crypto.ts';
import { DatePicker } from './DatePicker.tsx';
import { device } from './device.ts';
import { createDiagnosticsService } from './diagnostics.ts';
import { filePicker } from './file-picker.ts';
import { fileSystem } from './file-system.ts';
import { createHeadingService } from './heading.ts';
import { images } from './images.ts';
import { createIncomingFileService } from './incoming-files.ts';
import { createLocationService } from './location.ts';
import { MapView } from './map-view/MapView.tsx';
import { sharing } from './sharing.ts';
import { sqlite } from './sqlite.ts';
import { VideoPlayer } from './VideoPlayer.tsx';
import { loadWorldOverview } from './world-overview.ts';

/** Opens and starts nothing, so it is safe to call in a process without a UI. */
export function createNativeServices(): Services {
  const platform: Platform = {
    sqlite,
    fileSystem,
    archiver,
    crypto,
    clock: { now: () => Date.now() },
  };
  return {
    ...platform,
    appVersion: version,
    getStorage: createStorageProvider(platform),
    loadWorldOverview,
    location: createLocationService(),
    heading: createHeadingService(),
    camera,
    images,
    audio: createAudioService(),
    filePicker,
    incomingFiles: createIncomingFileService(),
    sharing,
    device,
    diagnostics: createDiagnosticsService(version),
    MapView,
    VideoPlayer,
    DatePicker,
  };
}
