import { completeCapture } from '@offline-mapper/core/collection/capture.ts';
import {
  releaseSource,
  storeAttachment,
  type AttachmentOptions,
} from '@offline-mapper/core/collection/store-attachment.ts';
import {
  MAX_VOICE_DURATION_S,
  type AttachmentContent,
  type AttachmentSource,
} from '@offline-mapper/core/model/attachment.ts';
import { addDraftAttachment } from '@offline-mapper/core/model/draft.ts';
import { isStorageFailure } from '@offline-mapper/core/model/errors.ts';
import { createStore, type StoreApi } from 'zustand';
import type { VisualMediaKind } from '../services/media.ts';
import type { Services } from '../services/services.ts';
import type { AppContextValue } from '../state/app-context.ts';
import { isCancellation } from '../text/errors.ts';
import { describeAttachmentError } from './attachment-text.ts';
import { captureMedia, discardCapture } from './capture-media.ts';

/** The recorder's last report can precede its limit by one polling interval. */
const VOICE_LIMIT_TOLERANCE_S = 1;

interface PendingFile {
  source: AttachmentSource;
  /** True for the camera's result, which is delivered through the pending capture. */
  isCapture: boolean;
}

export type MediaActivity =
  | { name: 'idle' }
  /** The camera, a picker or the microphone is opening or open. */
  | { name: 'waiting' }
  | { name: 'recording'; durationS: number; levels: readonly number[] }
  | { name: 'storing'; source: AttachmentSource; fraction: number }
  /** `files` met a storage failure, and are kept for another attempt. */
  | { name: 'failed'; files: PendingFile[]; error: unknown };

/** Adds attachments to the open draft, one activity at a time. No action rejects. */
export interface DraftMediaState {
  activity: MediaActivity;
  captureMedia: (kind: VisualMediaKind) => void;
  pickMedia: (kind: VisualMediaKind) => void;
  pickDocument: () => void;
  recordVoice: () => void;
  /** Keeps what was recorded. */
  stopRecording: () => void;
  cancelCopy: () => void;
  retryFailedFiles: () => void;
  discardFailedFiles: () => Promise<void>;
  /** Stops a recording and waits for the copies. Resolves to false when one of them failed. */
  finishActivity: () => Promise<boolean>;
}

export type DraftMediaStore = StoreApi<DraftMediaState>;

export function createDraftMediaStore(
  { camera, filePicker, audio, images, device }: Services,
  { storage, draftStore, toastStore }: AppContextValue,
  draftId: string,
): DraftMediaStore {
  const { showToast, showError } = toastStore.getState();
  let completion = Promise.resolve();
  let hasError = false;
  let recordingController = new AbortController();
  let copyController = new AbortController();

  function setActivity(activity: MediaActivity): void {
    store.setState({ activity });
  }

  function reportError(error: unknown): void {
    hasError = true;
    if (!isCancellation(error)) showToast({ tone: 'danger', ...describeAttachmentError(error) });
  }

  async function storeFile({ source, isCapture }: PendingFile): Promise<AttachmentContent> {
    setActivity({ name: 'storing', source, fraction: 0 });
    const options: AttachmentOptions = {
      signal: copyController.signal,
      onProgress: (fraction) => setActivity({ name: 'storing', source, fraction }),
      createThumbnail: (request) => images.createThumbnail(request),
    };
    if (isCapture) return (await completeCapture(storage, source, options)).attachment;
    return storeAttachment(storage, source, options);
  }

  async function storeFiles(files: PendingFile[]): Promise<MediaActivity> {
    for (const [index, file] of files.entries()) {
      try {
        const attachment = await storeFile(file);
        draftStore.getState().updateDraft((draft) => addDraftAttachment(draft, attachment));
      } catch (error) {
        if (isStorageFailure(error)) return { name: 'failed', files: files.slice(index), error };
        reportError(error);
      }
    }
    return { name: 'idle' };
  }

  function startActivity(getFiles: () => Promise<PendingFile[]>): void {
    if (store.getState().activity.name !== 'idle') return;
    recordingController = new AbortController();
    copyController = new AbortController();
    hasError = false;
    setActivity({ name: 'waiting' });
    completion = getFiles()
      .then(storeFiles)
      .then(setActivity, (error: unknown) => {
        setActivity({ name: 'idle' });
        reportError(error);
      });
  }

  async function recordVoice(): Promise<PendingFile[]> {
    const levels: number[] = [];
    const recorder = await audio.startRecording({
      maxDurationS: MAX_VOICE_DURATION_S,
      onProgress({ durationS, level }) {
        levels.push(level);
        setActivity({ name: 'recording', durationS, levels });
      },
    });
    const { signal } = recordingController;
    setActivity({ name: 'recording', durationS: 0, levels });
    device.playHaptic('selection');
    if (signal.aborted) recorder.stop();
    else signal.addEventListener('abort', () => recorder.stop());

    const recording = await recorder.result;
    if (!signal.aborted) {
      const isAtLimit = recording.durationS >= MAX_VOICE_DURATION_S - VOICE_LIMIT_TOLERANCE_S;
      showToast({
        tone: 'neutral',
        title: isAtLimit ? 'Recording stopped at 10 minutes' : 'Recording was interrupted',
        detail: 'What you recorded is kept.',
      });
    }
    return [{ source: { ...recording, kind: 'voice', levels }, isCapture: false }];
  }

  /** Returns the files that are waiting for another attempt, and forgets them. */
  function takeFailedFiles(): PendingFile[] {
    const { activity } = store.getState();
    if (activity.name !== 'failed') return [];
    setActivity({ name: 'idle' });
    return activity.files;
  }

  const store: DraftMediaStore = createStore<DraftMediaState>((_, get) => ({
    activity: { name: 'idle' },
    captureMedia: (kind) =>
      startActivity(async () => {
        const target = { kind: 'draftAttachment', draftId } as const;
        const source = await captureMedia(storage, camera, { kind, target });
        return source === null ? [] : [{ source, isCapture: true }];
      }),
    pickMedia: (kind) =>
      startActivity(async () =>
        (await camera.pickFromLibrary(kind)).map((source) => ({ source, isCapture: false })),
      ),
    pickDocument: () =>
      startActivity(async () => {
        const file = await filePicker.pickFile();
        return file === null ? [] : [{ source: { ...file, kind: 'document' }, isCapture: false }];
      }),
    recordVoice: () => startActivity(recordVoice),
    stopRecording: () => recordingController.abort(),
    cancelCopy: () => copyController.abort(),
    retryFailedFiles() {
      const files = takeFailedFiles();
      startActivity(async () => files);
    },
    async discardFailedFiles() {
      for (const { source, isCapture } of takeFailedFiles()) {
        await (isCapture ? discardCapture : releaseSource)(storage, source).catch(showError);
      }
    },
    async finishActivity() {
      if (get().activity.name === 'idle') return true;
      recordingController.abort();
      await completion;
      return get().activity.name === 'idle' && !hasError;
    },
  }));
  return store;
}
