// Each test starts a runtime of its own, as a launch or a reload does. The files outlive it.

import * as FileSystem from 'expo-file-system';
import { PICKER_DIRECTORY_NAME } from './camera-output.ts';

const { Directory, File, Paths } = FileSystem;
const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
const createOutputFile = () => new File(directory, 'new.jpeg');

const reloadAppAsync = jest.fn();
const picker = {
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: async () => null,
  UIImagePickerPreferredAssetRepresentationMode: {},
};

const flushPromises = () => new Promise(setImmediate);
const waitForever = () => new Promise(() => {});

function startRuntime() {
  jest.resetModules();
  jest.doMock('expo', () => ({ reloadAppAsync }));
  jest.doMock('expo-file-system', () => FileSystem);
  jest.doMock('expo-image-picker', () => picker);
  return jest.requireActual('./camera.ts').camera;
}

/** Takes a photo with a camera whose call never settles. */
async function loseCameraCall(camera) {
  picker.launchCameraAsync.mockImplementation(() =>
    createOutputFile().write(new Uint8Array(7)).then(waitForever),
  );
  camera.capture('photo');
  await flushPromises();
}

beforeEach(() => {
  reloadAppAsync.mockReset();
  if (directory.exists) directory.delete();
  directory.create();
});

test('does not reload after a call that settled', async () => {
  const camera = startRuntime();
  picker.launchCameraAsync.mockResolvedValue({ canceled: true });
  await camera.capture('photo');

  await camera.takePendingResults();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads when the photo library never answered the previous UI', async () => {
  const camera = startRuntime();
  picker.launchImageLibraryAsync.mockImplementation(waitForever);
  camera.pickFromLibrary('photo');

  camera.takePendingResults();
  await flushPromises();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('reports no result to the UI that is about to be reloaded', async () => {
  const camera = startRuntime();
  await loseCameraCall(camera);
  const onResults = jest.fn();

  camera.takePendingResults().then(onResults);
  await flushPromises();

  expect(onResults).not.toHaveBeenCalled();
});

test('recovers the photo after a reload in which the picker deletes its output file', async () => {
  const camera = startRuntime();
  await loseCameraCall(camera);
  reloadAppAsync.mockImplementation(async () => {
    if (createOutputFile().exists) createOutputFile().delete();
  });
  camera.takePendingResults();
  await flushPromises();

  expect(await startRuntime().takePendingResults()).toMatchObject([{ sizeBytes: 7 }]);
});

test('recovers the photo when the reload fails', async () => {
  jest.spyOn(console, 'warn').mockReturnValue();
  const camera = startRuntime();
  await loseCameraCall(camera);
  reloadAppAsync.mockRejectedValue(new Error('no activity'));

  expect(await camera.takePendingResults()).toMatchObject([{ sizeBytes: 7 }]);
});
