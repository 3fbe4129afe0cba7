import type { AttachmentKind } from '@offline-mapper/core/model/attachment.ts';
import { getFailure } from '@offline-mapper/core/model/errors.ts';
import { describeError, type Message } from '../text/errors.ts';

export const ATTACHMENT_LABELS: Record<AttachmentKind, string> = {
  photo: 'Photo',
  video: 'Video',
  document: 'Document',
  voice: 'Voice comment',
};

/** Returns "photo" or "voice comment", for use inside a sentence. */
export function getAttachmentNoun(kind: AttachmentKind): string {
  return ATTACHMENT_LABELS[kind].toLowerCase();
}

/** Unlike `describeError`, never says that nothing was lost: the file's source is gone. */
export function describeAttachmentError(error: unknown): Message {
  if (getFailure(error) !== null) return describeError(error);
  return { title: 'The file couldn’t be added.', detail: 'Take, record or choose it again.' };
}
