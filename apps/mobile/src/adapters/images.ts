import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import type { ImageService } from '../services/media.ts';
import { toFileUri, toPath } from './file-uri.ts';
import { moveFile } from './move-file.ts';

const JPEG_QUALITY = 0.8;

export const VIDEO_LOAD_TIMEOUT_MS = 15_000;

/** iOS returns no thumbnails until the player has loaded its source. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  if (player.status === 'readyToPlay') return Promise.resolve();

  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`video did not load within ${VIDEO_LOAD_TIMEOUT_MS} ms`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    // Releasing the player removes the listener.
    player.addListener('statusChange', ({ status, error }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      if (status === 'readyToPlay') resolve();
      else reject(new Error(`video failed to load: ${error?.message}`));
    });
  });
}

async function extractFirstFrame(uri: string, maxWidth: number): Promise<VideoThumbnail> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth });
    if (frame === undefined) throw new Error('video has no frame at 0 s');
    return frame;
  } finally {
    player.release();
  }
}

async function writeJpeg(
  source: string | VideoThumbnail,
  outputPath: string,
  widthPx: number,
): Promise<void> {
  // `maxWidth` downsamples while decoding; a 50-megapixel photo would otherwise take 200 MB.
  const context = ImageManipulator.manipulate(source, { maxWidth: widthPx });
  try {
    const image = await context.resize({ width: widthPx }).renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    await moveFile(toPath(uri), outputPath, { overwrite: true });
  } finally {
    context.release();
  }
}

export const images: ImageService = {
  getDisplayUri: async (path) => toFileUri(path),

  async createThumbnail({ kind, sourcePath, outputPath, widthPx }) {
    const sourceUri = toFileUri(sourcePath);
    if (kind === 'photo') return writeJpeg(sourceUri, outputPath, widthPx);

    const frame = await extractFirstFrame(sourceUri, widthPx);
    await writeJpeg(frame, outputPath, widthPx).finally(() => frame.release());
  },
};
