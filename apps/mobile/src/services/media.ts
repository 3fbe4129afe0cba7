import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';

export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. */
  request(): Promise<PermissionStatus>;
}

export type VisualMediaKind = 'photo' | 'video';

export interface VisualMedia extends ExternalFile {
  kind: VisualMediaKind;
  durationS: number | null;
}

export interface CameraService {
  permission: Permission;
  /** Opens the system camera. Resolves to null when the user cancels. */
  capture(kind: VisualMediaKind): Promise<VisualMedia | null>;
  /** Opens the system photo library. Resolves to an empty array when the user cancels. */
  pickFromLibrary(kind: VisualMediaKind): Promise<VisualMedia[]>;
  /**
   * Returns, once, the results that arrived after Android destroyed the app behind the camera. Call
   * it only when the UI mounts: it reloads the app if an earlier UI's picker never answered.
   */
  takePendingResults(): Promise<VisualMedia[]>;
}

export interface ImageService {
  /** Returns a URI that `Image` can display for the file at the absolute `path`. */
  getDisplayUri(path: string): Promise<string>;
  /** Writes a JPEG, `widthPx` wide, of a photo or of a video's first frame. */
  createThumbnail(request: {
    kind: VisualMediaKind;
    sourcePath: string;
    outputPath: string;
    widthPx: number;
  }): Promise<void>;
}

export interface VoiceRecording extends ExternalFile {
  durationS: number;
}

export interface VoiceRecorder {
  /** Resolves when recording ends: by `stop`, at `maxDurationS`, or by an interruption. */
  result: Promise<VoiceRecording>;
  stop(): void;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionS: number;
}

export interface AudioPlayer {
  /** Plays from the current position, or from the start once the end was reached. */
  play(): void;
  pause(): void;
  seek(positionS: number): void;
  release(): void;
}

export interface AudioService {
  microphonePermission: Permission;
  startRecording(options: {
    maxDurationS: number;
    /** Called about ten times a second. `level` runs from 0 (silence) to 1 (full scale). */
    onProgress: (progress: { durationS: number; level: number }) => void;
  }): Promise<VoiceRecorder>;
  createPlayer(path: string, onStatus: (status: PlaybackStatus) => void): Promise<AudioPlayer>;
}

/** Plays the video at the absolute `path` with the system's controls, filling its parent. */
export interface VideoPlayerProps {
  path: string;
}
