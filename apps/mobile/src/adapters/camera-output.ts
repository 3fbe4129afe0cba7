import { Directory, File, Paths } from 'expo-file-system';
import type { VisualMedia } from '../services/media.ts';

/*
 * When Android kills the process behind the camera, expo-image-picker usually loses the result.
 * The camera app has still written its file into the picker's directory. A marker file lists
 * what that directory held when the camera opened, which tells the new file from older ones.
 */

export const PICKER_DIRECTORY_NAME = 'ImagePicker';

const MEDIA_BY_EXTENSION: Record<string, Pick<VisualMedia, 'kind' | 'mime'>> = {
  '.jpeg': { kind: 'photo', mime: 'image/jpeg' },
  '.mp4': { kind: 'video', mime: 'video/mp4' },
};

function getMarkerFile(): File {
  return new File(Paths.cache, 'open-camera.json');
}

function listPickerFiles(): File[] {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function deleteMarkerFile(): void {
  if (getMarkerFile().exists) getMarkerFile().delete();
}

/** Runs `openCamera`, leaving the marker file behind only if it never returns. */
export async function trackCameraOutput<Result>(
  openCamera: () => Promise<Result>,
): Promise<Result> {
  await getMarkerFile().write(JSON.stringify(listPickerFiles().map(({ name }) => name)));
  try {
    return await openCamera();
  } finally {
    deleteMarkerFile();
  }
}

/** Returns the files that appeared after a camera that never returned was opened. */
async function listUnclaimedFiles(): Promise<File[]> {
  if (!getMarkerFile().exists) return [];
  const olderNames: string[] = JSON.parse(await getMarkerFile().text());
  return listPickerFiles().filter(({ name }) => !olderNames.includes(name));
}

/** Renames the camera's file, which the picker deletes when a reload cancels its call. */
export async function preserveUnclaimedOutput(): Promise<void> {
  for (const file of await listUnclaimedFiles()) file.rename(`recovered-${file.name}`);
}

/** Returns, once, what a camera that never returned has written. A cancelled one leaves 0 bytes. */
export async function takeUnclaimedOutput(): Promise<VisualMedia[]> {
  const files = await listUnclaimedFiles().finally(deleteMarkerFile);
  return files.flatMap(({ uri, name, extension, size }) => {
    const media = MEDIA_BY_EXTENSION[extension];
    if (media === undefined || size === 0) return [];
    return { ...media, uri, name, sizeBytes: size, durationS: null };
  });
}
