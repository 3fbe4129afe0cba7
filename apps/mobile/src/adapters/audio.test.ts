import * as ExpoAudio from 'expo-audio';
import { createAudioService } from './audio.ts';
import { startVoiceRecorder } from './voice-recorder.ts';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  getRecordingPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestRecordingPermissionsAsync: async () => ({ status: 'denied' }),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('./voice-recorder.ts', () => ({ startVoiceRecorder: jest.fn() }));

const REQUEST = { maxDurationS: 600, onProgress() {} };
const RECORDING_MODE = { allowsRecording: true, playsInSilentMode: true };
const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true };

async function createPlayer(service = createAudioService()) {
  const native = {
    addListener: jest.fn(() => ({ remove() {} })),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
  };
  ExpoAudio.createAudioPlayer.mockReturnValue(native);
  const onStatus = jest.fn();
  const player = await service.createPlayer('/files/a b.m4a', onStatus);
  return { native, onStatus, player, emitStatus: native.addListener.mock.lastCall[1] };
}

beforeEach(() => jest.resetAllMocks());

test('reports the microphone permission', async () => {
  expect(await createAudioService().microphonePermission.getStatus()).toBe('undetermined');
});

test('requests the microphone permission', async () => {
  expect(await createAudioService().microphonePermission.request()).toBe('denied');
});

test('plays a file by its encoded URI', async () => {
  await createPlayer();

  expect(ExpoAudio.createAudioPlayer.mock.lastCall[0]).toBe('file:///files/a%20b.m4a');
});

test('plays in silent mode', async () => {
  await createPlayer();

  expect(ExpoAudio.setAudioModeAsync).toHaveBeenCalledWith(PLAYBACK_MODE);
});

test('reports the playback position', async () => {
  const { emitStatus, onStatus } = await createPlayer();

  emitStatus({ playing: true, currentTime: 2.5, didJustFinish: false });

  expect(onStatus).toHaveBeenCalledWith({ isPlaying: true, positionS: 2.5 });
});

test('pauses and rewinds at the end', async () => {
  const { emitStatus, onStatus, native } = await createPlayer();

  emitStatus({ playing: true, currentTime: 9, didJustFinish: true });

  expect(native.pause).toHaveBeenCalled();
  expect(native.seekTo).toHaveBeenCalledWith(0);
  expect(onStatus).toHaveBeenCalledWith({ isPlaying: false, positionS: 0 });
});

test('frees the native player', async () => {
  const { player, native } = await createPlayer();

  player.release();

  expect(native.release).toHaveBeenCalled();
});

test('stays in the recording mode when a player opens during a recording', async () => {
  startVoiceRecorder.mockResolvedValue({ result: new Promise(() => {}), stop() {} });
  const service = createAudioService();
  await service.startRecording(REQUEST);

  await createPlayer(service);

  expect(ExpoAudio.setAudioModeAsync.mock.calls).toEqual([[RECORDING_MODE]]);
});

test('returns to the playback mode after a recording', async () => {
  startVoiceRecorder.mockResolvedValue({ result: Promise.resolve({}), stop() {} });

  const recorder = await createAudioService().startRecording(REQUEST);
  await recorder.result;

  expect(ExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
});

test('returns to the playback mode after a recording fails to start', async () => {
  startVoiceRecorder.mockRejectedValue(new Error('permission denied'));

  await expect(createAudioService().startRecording(REQUEST)).rejects.toThrow('permission denied');

  expect(ExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
});

test('keeps the recording when the playback mode is refused', async () => {
  jest.spyOn(console, 'warn').mockReturnValue();
  ExpoAudio.setAudioModeAsync.mockResolvedValueOnce().mockRejectedValueOnce(new Error('in a call'));
  startVoiceRecorder.mockResolvedValue({ result: Promise.resolve({ durationS: 3 }), stop() {} });

  const recorder = await createAudioService().startRecording(REQUEST);

  expect(await recorder.result).toEqual({ durationS: 3 });
});
