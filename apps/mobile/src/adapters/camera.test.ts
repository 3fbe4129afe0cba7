import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { readFileSync } from 'node:fs';
import { PICKER_DIRECTORY_NAME } from './camera-output.ts';
import { camera } from './camera.ts';

jest.mock('expo-image-picker');
// The killed process that these tests simulate has no pending calls left.
jest.mock('./picker-calls.ts', () => ({
  trackPickerCall: (openPicker) => openPicker(),
  reloadIfPickerIsBlocked() {},
}));

const URI = 'file:///mock/cache/1f2e.jpg';
const CANCELLED = { canceled: true, assets: null };

function createResult(asset = {}) {
  return { canceled: false, assets: [{ uri: URI, type: 'image', ...asset }] };
}

beforeAll(() => new File(URI).write(new Uint8Array(3)));

test('reports the camera permission', async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await camera.permission.getStatus()).toBe('undetermined');
});

test('requests the camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await camera.permission.request()).toBe('denied');
});

test.each([
  ['photo', 'images'],
  ['video', 'videos'],
])('opens the camera for a %s at full quality', async (kind, mediaTypes) => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);

  await camera.capture(kind);

  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith({ mediaTypes, quality: 1 });
});

test('describes a photo by the file that was written', async () => {
  const asset = { fileName: null, fileSize: 999, mimeType: 'image/jpeg' };
  ImagePicker.launchCameraAsync.mockResolvedValue(createResult(asset));

  expect(await camera.capture('photo')).toEqual({
    kind: 'photo',
    uri: URI,
    name: '1f2e.jpg',
    mime: 'image/jpeg',
    sizeBytes: 3,
    durationS: null,
  });
});

test("converts a video's duration from milliseconds", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(createResult({ type: 'video', duration: 2500 }));

  expect(await camera.capture('video')).toMatchObject({ kind: 'video', durationS: 2.5 });
});

test('resolves to null when the camera is cancelled', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);

  expect(await camera.capture('photo')).toBeNull();
});

test('rejects when the camera is denied', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('User rejected permissions'));

  await expect(camera.capture('photo')).rejects.toThrow('User rejected permissions');
});

test("keeps a library item's own name", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult({ fileName: 'Pole.jpg' }));

  expect(await camera.pickFromLibrary('photo')).toMatchObject([{ name: 'Pole.jpg' }]);
});

test('asks the library for several items in a compatible format', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  await camera.pickFromLibrary('photo');

  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsMultipleSelection: true,
    preferredAssetRepresentationMode: 'compatible',
  });
});

test('resolves to no items when the library is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  expect(await camera.pickFromLibrary('video')).toEqual([]);
});

test('recovers the photo that arrived after the app was destroyed', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(createResult());

  expect(await camera.takePendingResults()).toMatchObject([{ kind: 'photo', uri: URI }]);
});

test('has no pending results after a normal launch', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await camera.takePendingResults()).toEqual([]);
});

test('rejects when the pending result is an error', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'E_READ', message: 'unreadable' });

  await expect(camera.takePendingResults()).rejects.toThrow('E_READ: unreadable');
});

describe('when the picker loses its result to a killed process', () => {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
  const writePickerFile = (name, sizeBytes) =>
    new File(directory, name).write(new Uint8Array(sizeBytes));

  /** Opens a camera that writes `sizeBytes` and never returns. */
  function openCameraUntilKilled(name, sizeBytes) {
    return new Promise((resolve) => {
      ImagePicker.launchCameraAsync.mockImplementationOnce(() => {
        resolve(writePickerFile(name, sizeBytes));
        return new Promise(() => {});
      });
      camera.capture('photo');
    });
  }

  beforeEach(() => {
    if (directory.exists) directory.delete();
    directory.create();
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  });

  test('recovers the new photo and no older one', async () => {
    await writePickerFile('older.jpeg', 5);
    await openCameraUntilKilled('new.jpeg', 7);

    expect(await camera.takePendingResults()).toMatchObject([
      { kind: 'photo', name: 'new.jpeg', sizeBytes: 7 },
    ]);
  });

  test('recovers the photo only once', async () => {
    await openCameraUntilKilled('new.jpeg', 7);
    await camera.takePendingResults();

    expect(await camera.takePendingResults()).toEqual([]);
  });

  test('recovers nothing from a cancelled camera', async () => {
    await openCameraUntilKilled('new.jpeg', 0);

    expect(await camera.takePendingResults()).toEqual([]);
  });

  test("looks in the directory that the library's Android source names", () => {
    const sourceDirectory =
      'node_modules/expo-image-picker/android/src/main/java/expo/modules/imagepicker';

    const source = readFileSync(`${sourceDirectory}/ImagePickerConstants.kt`, 'utf8');

    expect(source).toContain(`CACHE_DIR_NAME = "${PICKER_DIRECTORY_NAME}"`);
  });
});
