import { getDocumentAsync } from 'expo-document-picker';
import type { FilePickerService } from '../services/files.ts';

export const filePicker: FilePickerService = {
  async pickFile() {
    const result = await getDocumentAsync({
      // Neither system knows a MIME type for map files, and iOS drops the types it cannot resolve.
      type: '*/*',
      // Android would copy gigabytes on the UI thread. iOS hands over a temporary copy either way.
      copyToCacheDirectory: false,
    });
    const asset = result.assets?.[0];
    if (asset === undefined) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mime: asset.mimeType ?? null,
      sizeBytes: asset.size ?? null,
    };
  },
};
