import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { AudioService, VoiceRecorder, VoiceRecording } from '../services/media.ts';
import { device } from './device.ts';

type RecordingRequest = Parameters<AudioService['startRecording']>[0];

const POLL_INTERVAL_MS = 100;

/** The meter reads down to -160 dBFS, but a quiet room is already near this value. */
const SILENCE_DBFS = -60;

function toLevel(meteringDbfs: number = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - meteringDbfs / SILENCE_DBFS));
}

/** Mono AAC in an .m4a file: 4.8 MB for ten minutes. */
function createNativeRecorder(): AudioRecorder {
  const { extension, sampleRate, android, ios } = RecordingPresets.HIGH_QUALITY;
  // The constructor expects the platform's options at the top level.
  return new AudioModule.AudioRecorder({
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    ...(Platform.OS === 'android' ? android : ios),
  });
}

/** Follows a recorder that has started, and finishes its file however the recording ends. */
function monitorRecording(recorder: AudioRecorder, request: RecordingRequest): VoiceRecorder {
  const file = new File(recorder.uri ?? '');
  // The recorder resets its duration when it stops.
  let durationS = 0;
  let failureMessage: string | null = null;
  let stop = (): void => {};
  const stopRequest = new Promise<void>((resolve) => {
    stop = resolve;
  });

  function pollStatus(): void {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    durationS = Math.min(request.maxDurationS, Math.max(durationS, durationMillis / 1000));
    // A call pauses the recorder without an event.
    if (isRecording) request.onProgress({ durationS, level: toLevel(metering) });
    else stop();
  }

  const pollTimer = setInterval(pollStatus, POLL_INTERVAL_MS);
  let reportFinish = (): void => {};
  const finishReport = new Promise<void>((resolve) => {
    reportFinish = resolve;
  });
  const statusSubscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (status.hasError) failureMessage = status.error ?? 'unknown error';
    if (status.isFinished) reportFinish();
  });
  // The system pauses the recorder in the background, where it may end the process and leave a
  // file that cannot be played. So leaving the app stops the recording, and the screen stays on.
  const unwatchForeground = device.watchForeground((isForeground) => {
    if (!isForeground) stop();
  });
  const allowScreenSleep = device.keepScreenAwake();

  async function finishRecording(): Promise<VoiceRecording> {
    await Promise.race([stopRequest, finishReport]);
    clearInterval(pollTimer);
    unwatchForeground();
    allowScreenSleep();
    try {
      await recorder.stop();
      // On Android `stop` resolves even when the file is unplayable, and a later event says so.
      if (Platform.OS === 'android') await finishReport;
    } finally {
      statusSubscription.remove();
      recorder.release();
    }
    if (failureMessage !== null) throw new Error(`recording failed: ${failureMessage}`);
    return { uri: file.uri, name: file.name, mime: 'audio/mp4', sizeBytes: file.size, durationS };
  }

  return { result: finishRecording(), stop };
}

/** Requires an audio mode that allows recording. */
export async function startVoiceRecorder(request: RecordingRequest): Promise<VoiceRecorder> {
  const recorder = createNativeRecorder();
  try {
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: request.maxDurationS });
  } catch (error) {
    recorder.release();
    throw error;
  }
  return monitorRecording(recorder, request);
}
