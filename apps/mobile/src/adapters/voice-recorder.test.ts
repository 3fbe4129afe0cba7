import { AudioModule } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { device } from './device.ts';
import { startVoiceRecorder } from './voice-recorder.ts';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      android: { outputFormat: 'mpeg4' },
      ios: { outputFormat: 'aac ' },
    },
  },
}));
jest.mock('./device.ts');

const URI = 'file:///mock/cache/recording.m4a';
const allowScreenSleep = jest.fn();

function mockNativeRecorder() {
  const native = {
    uri: URI,
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    getStatus: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
    stop: jest.fn(async () => {
      await new File(URI).write(new Uint8Array(8));
      native.addListener.mock.lastCall[1]({ isFinished: true, hasError: false });
    }),
    release: jest.fn(),
  };
  AudioModule.AudioRecorder.mockImplementation(() => native);
  return native;
}

async function startRecording() {
  const native = mockNativeRecorder();
  const onProgress = jest.fn();
  const recorder = await startVoiceRecorder({ maxDurationS: 600, onProgress });
  return {
    native,
    onProgress,
    recorder,
    emitStatus: (status) => native.addListener.mock.lastCall[1](status),
    poll(status) {
      native.getStatus.mockReturnValue({ isRecording: true, durationMillis: 0, ...status });
      jest.advanceTimersByTime(100);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  device.watchForeground.mockReturnValue(() => {});
  device.keepScreenAwake.mockReturnValue(allowScreenSleep);
});

afterEach(() => jest.clearAllTimers());

test("records with metering in the platform's format", async () => {
  await startRecording();

  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    extension: '.m4a',
    isMeteringEnabled: true,
    outputFormat: Platform.OS === 'android' ? 'mpeg4' : 'aac ',
  });
});

test('passes the duration limit to the recorder', async () => {
  const { native } = await startRecording();

  expect(native.record).toHaveBeenCalledWith({ forDuration: 600 });
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [2, 1],
  [undefined, 0],
])('reports %s dBFS as level %d', async (metering, level) => {
  const { poll, onProgress } = await startRecording();

  poll({ durationMillis: 1500, metering });

  expect(onProgress).toHaveBeenCalledWith({ durationS: 1.5, level });
});

test('returns the finished file when stopped', async () => {
  const { poll, recorder } = await startRecording();
  poll({ durationMillis: 4200 });

  recorder.stop();

  expect(await recorder.result).toEqual({
    uri: URI,
    name: 'recording.m4a',
    mime: 'audio/mp4',
    sizeBytes: 8,
    durationS: 4.2,
  });
});

test('keeps a recording that reaches the limit', async () => {
  const { poll, recorder } = await startRecording();

  poll({ durationMillis: 600_040 });
  poll({ isRecording: false, durationMillis: 0 });

  expect(await recorder.result).toMatchObject({ uri: URI, durationS: 600 });
});

test('finishes and keeps a recording that a call pauses', async () => {
  const { poll, recorder, native } = await startRecording();

  poll({ isRecording: false, durationMillis: 31_000 });

  expect(await recorder.result).toMatchObject({ uri: URI, durationS: 31 });
  expect(native.stop).toHaveBeenCalledTimes(1);
});

test('finishes and keeps a recording when the app leaves the foreground', async () => {
  const { poll, recorder } = await startRecording();
  poll({ durationMillis: 7000 });

  device.watchForeground.mock.lastCall[0](false);

  expect(await recorder.result).toMatchObject({ uri: URI, durationS: 7 });
});

test('rejects when the encoder fails', async () => {
  const { emitStatus, recorder } = await startRecording();

  emitStatus({ isFinished: true, hasError: true, error: 'The media server has crashed' });

  await expect(recorder.result).rejects.toThrow('media server');
});

test('rejects when Android reports a failure after the stop has resolved', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const { emitStatus, recorder, native } = await startRecording();
  native.stop.mockResolvedValue();
  recorder.stop();
  await jest.advanceTimersByTimeAsync(0);
  platform.restore();

  emitStatus({ isFinished: true, hasError: true, error: 'stop failed.' });

  await expect(recorder.result).rejects.toThrow('stop failed.');
});

test('releases the recorder, the screen and its timer at the end', async () => {
  const { recorder, native } = await startRecording();

  recorder.stop();
  await recorder.result;

  expect(native.release).toHaveBeenCalled();
  expect(allowScreenSleep).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('releases the recorder when the microphone is denied', async () => {
  const native = mockNativeRecorder();
  native.prepareToRecordAsync.mockRejectedValue(new Error('permission denied'));

  const start = startVoiceRecorder({ maxDurationS: 600, onProgress() {} });

  await expect(start).rejects.toThrow('permission denied');
  expect(native.release).toHaveBeenCalled();
});
