import { beginCapture, cancelCapture } from '@offline-mapper/core/collection/capture.ts';
import { releaseSource } from '@offline-mapper/core/collection/store-attachment.ts';
import type { AttachmentSource } from '@offline-mapper/core/model/attachment.ts';
import type { CaptureTarget } from '@offline-mapper/core/model/capture.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import type { CameraService, VisualMedia, VisualMediaKind } from '../services/media.ts';

/**
 * Stores `target`, so that the result arrives even if the system kills the app, then opens the
 * camera. Resolves to null when the user cancels. Pass any other result to `completeCapture`.
 */
export async function captureMedia(
  storage: Storage,
  camera: CameraService,
  { kind, target }: { kind: VisualMediaKind; target: CaptureTarget },
): Promise<VisualMedia | null> {
  await beginCapture(storage, target);
  let media: VisualMedia | null = null;
  try {
    media = await camera.capture(kind);
    return media;
  } finally {
    if (media === null) await cancelCapture(storage);
  }
}

/** Gives up a capture that could not be stored, so that the next launch does not recover it. */
export async function discardCapture(
  storage: Storage,
  source: AttachmentSource | null,
): Promise<void> {
  // The file goes first: on a full disk that makes room for the write.
  if (source !== null) await releaseSource(storage, source);
  await cancelCapture(storage);
}
