import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { CameraService, VisualMedia, VisualMediaKind } from '../services/media.ts';
import { takeUnclaimedOutput, trackCameraOutput } from './camera-output.ts';
import { createPermission } from './permission.ts';
import { reloadIfPickerIsBlocked, trackPickerCall } from './picker-calls.ts';

function getPickerOptions(kind: VisualMediaKind): ImagePicker.ImagePickerOptions {
  // Below a quality of 1 Android decodes and re-encodes the whole photo in memory.
  return { mediaTypes: kind === 'photo' ? 'images' : 'videos', quality: 1 };
}

function toVisualMedia(asset: ImagePicker.ImagePickerAsset): VisualMedia {
  const file = new File(asset.uri);
  const durationMs = asset.duration ?? null;
  return {
    kind: asset.type === 'video' ? 'video' : 'photo',
    uri: asset.uri,
    name: asset.fileName ?? file.name,
    mime: asset.mimeType ?? null,
    // `asset.fileSize` can describe the original rather than the copy at `asset.uri`.
    sizeBytes: file.size,
    durationS: durationMs === null ? null : durationMs / 1000,
  };
}

function getMedia(result: ImagePicker.ImagePickerResult): VisualMedia[] {
  return result.canceled ? [] : result.assets.map(toVisualMedia);
}

export const camera: CameraService = {
  permission: createPermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),

  async capture(kind) {
    const result = await trackCameraOutput(() =>
      trackPickerCall(() => ImagePicker.launchCameraAsync(getPickerOptions(kind))),
    );
    return getMedia(result)[0] ?? null;
  },

  async pickFromLibrary(kind) {
    const options = {
      ...getPickerOptions(kind),
      allowsMultipleSelection: true,
      // Makes iOS convert HEIC, which few of the programs that receive an export can open.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    };
    return getMedia(await trackPickerCall(() => ImagePicker.launchImageLibraryAsync(options)));
  },

  async takePendingResults() {
    await reloadIfPickerIsBlocked();
    const result = await ImagePicker.getPendingResultAsync();
    const unclaimedMedia = await takeUnclaimedOutput();
    if (result === null) return unclaimedMedia;
    if ('code' in result) {
      throw new Error(`getPendingResultAsync failed with ${result.code}: ${result.message}`);
    }
    return getMedia(result);
  },
};
