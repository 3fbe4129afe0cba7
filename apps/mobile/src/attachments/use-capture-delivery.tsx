import type { CaptureResult } from '@offline-mapper/core/collection/capture.ts';
import type { AttachmentOptions } from '@offline-mapper/core/collection/store-attachment.ts';
import type { AttachmentSource } from '@offline-mapper/core/model/attachment.ts';
import { isStorageFailure } from '@offline-mapper/core/model/errors.ts';
import { useServices } from '../services/context.ts';
import { useSheets, useStorage, useToasts } from '../state/app-context.ts';
import { MessageSheet } from '../ui/MessageSheet.tsx';
import {
  ATTACHMENT_LABELS,
  describeAttachmentError,
  getAttachmentNoun,
} from './attachment-text.ts';
import { discardCapture } from './capture-media.ts';
import { RetrySheet } from './RetrySheet.tsx';

interface CaptureDelivery {
  /** Null when only the pending capture knows it. */
  source: AttachmentSource | null;
  /** Calls `completeCapture` or `recoverCapture`. */
  storeCapture: (options: AttachmentOptions) => Promise<CaptureResult | null>;
  onStored: (result: CaptureResult) => void;
}

/** Returns a function that stores the camera's result, and offers to retry after a storage failure. */
export function useCaptureDelivery(): (delivery: CaptureDelivery) => Promise<void> {
  const storage = useStorage();
  const { images, device } = useServices();
  const { showSheet } = useSheets();
  const { showToast, hideToast, showError } = useToasts();

  function reportFailure(delivery: CaptureDelivery, error: unknown): void {
    const kind = delivery.source?.kind ?? 'photo';
    const title = `${ATTACHMENT_LABELS[kind]} not saved`;
    device.playHaptic('warning');
    showSheet(
      isStorageFailure(error) ? (
        <RetrySheet
          title={title}
          error={error}
          discardLabel={`Discard ${getAttachmentNoun(kind)}`}
          onDiscard={() => void discardCapture(storage, delivery.source).catch(showError)}
          onRetry={() => void deliverCapture(delivery)}
        />
      ) : (
        <MessageSheet title={title} tone="danger" message={describeAttachmentError(error)} />
      ),
    );
  }

  async function deliverCapture(delivery: CaptureDelivery): Promise<void> {
    const { source, storeCapture, onStored } = delivery;
    const toastId =
      source && showToast({ tone: 'pending', title: `Saving ${getAttachmentNoun(source.kind)}…` });
    try {
      const result = await storeCapture({
        createThumbnail: (request) => images.createThumbnail(request),
      });
      if (result !== null) onStored(result);
    } catch (error) {
      reportFailure(delivery, error);
    } finally {
      if (toastId !== null) hideToast(toastId);
    }
  }

  return deliverCapture;
}
