import {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import type { AudioPlayer, AudioService, PlaybackStatus } from '../services/media.ts';
import { toFileUri } from './file-uri.ts';
import { createPermission } from './permission.ts';
import { startVoiceRecorder } from './voice-recorder.ts';

const STATUS_INTERVAL_MS = 100;

function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

function openPlayer(path: string, onStatus: (status: PlaybackStatus) => void): AudioPlayer {
  const player = createAudioPlayer(toFileUri(path), { updateInterval: STATUS_INTERVAL_MS });

  function seek(positionS: number): void {
    player.seekTo(positionS).catch((error: unknown) => console.warn('seekTo failed', error));
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (!status.didJustFinish) {
      onStatus({ isPlaying: status.playing, positionS: status.currentTime });
      return;
    }
    // The player stays at the end, and on Android would resume as soon as it is rewound.
    player.pause();
    seek(0);
    onStatus({ isPlaying: false, positionS: 0 });
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seek,
    release() {
      subscription.remove();
      player.remove();
      player.release();
    },
  };
}

export function createAudioService(): AudioService {
  let isRecording = false;

  /** In the recording mode iOS keeps Bluetooth headphones at telephone quality. */
  async function leaveRecordingMode(): Promise<void> {
    isRecording = false;
    try {
      await setAudioMode(false);
    } catch (error) {
      // The recording's own outcome matters more, and the next player sets the mode again.
      console.warn('setAudioModeAsync failed', error);
    }
  }

  return {
    microphonePermission: createPermission(
      getRecordingPermissionsAsync,
      requestRecordingPermissionsAsync,
    ),

    async startRecording(request) {
      isRecording = true;
      try {
        await setAudioMode(true);
        const { result, stop } = await startVoiceRecorder(request);
        return { result: result.finally(leaveRecordingMode), stop };
      } catch (error) {
        await leaveRecordingMode();
        throw error;
      }
    },

    async createPlayer(path, onStatus) {
      // On iOS, leaving the recording mode stops a recording in progress.
      if (!isRecording) await setAudioMode(false);
      return openPlayer(path, onStatus);
    },
  };
}
