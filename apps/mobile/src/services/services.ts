import type { DiagnosticsService } from '@offline-mapper/core/diagnostics/service.ts';
import type { Platform } from '@offline-mapper/core/io/platform.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import type { ComponentType } from 'react';
import type { DatePickerProps, DeviceService } from './device.ts';
import type { FilePickerService, IncomingFileService, SharingService } from './files.ts';
import type { HeadingService, LocationService } from './location.ts';
import type { MapViewProps } from './map-view.ts';
import type { AudioService, CameraService, ImageService, VideoPlayerProps } from './media.ts';
import type { WorldOverview } from './world-overview.ts';

/** Every device capability that the app uses. An entry point creates it and hands it to `App`. */
export interface Services extends Platform {
  appVersion: string;
  /** Returns the process's one `Storage`, which the UI shares with the location task. */
  getStorage: () => Promise<Storage>;
  /** Reads `assets/world-overview.json` from the app's bundle on demand, never during launch. */
  loadWorldOverview: () => Promise<WorldOverview>;
  location: LocationService;
  heading: HeadingService;
  camera: CameraService;
  images: ImageService;
  audio: AudioService;
  filePicker: FilePickerService;
  incomingFiles: IncomingFileService;
  sharing: SharingService;
  device: DeviceService;
  /** The monitoring agent. Screens report through `createDiagnostics`, never through this. */
  diagnostics: DiagnosticsService;
  MapView: ComponentType<MapViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
