import type { ExternalFile } from '../io/file-system.ts';

export type AttachmentKind = 'photo' | 'video' | 'document' | 'voice';

export const MAX_ATTACHMENT_SIZE_BYTES = 500_000_000;

export const MAX_VOICE_DURATION_S = 600;

/** The most levels that a voice comment keeps for its waveform. */
export const MAX_LEVEL_COUNT = 48;

/** Holds every attachment and thumbnail. Relative to the document directory. */
export const ATTACHMENT_DIRECTORY = 'attachments';

/** A file as a picker, the camera or the microphone delivers it. */
export interface AttachmentSource extends ExternalFile {
  kind: AttachmentKind;
  durationS?: number | null;
  /** Every level measured during a voice comment, each from 0 to 1. */
  levels?: readonly number[];
}

/** A stored file, which belongs to a draft until that is committed to a feature. */
export interface AttachmentContent {
  id: string;
  kind: AttachmentKind;
  /** The original file name, which is never part of a path. */
  name: string;
  /** Relative to the document directory. */
  filePath: string;
  mime: string;
  sizeBytes: number;
  durationS: number | null;
  /** Lower-case hexadecimal. */
  sha256: string;
  /** A JPEG, relative to the document directory. */
  thumbnailPath: string | null;
  /** The waveform of a voice comment, each level from 0 to 1. */
  levels: number[] | null;
}

export interface Attachment extends AttachmentContent {
  featureId: string;
  createdAtMs: number;
}

const KINDS_BY_MEDIA_TYPE: Record<string, AttachmentKind> = {
  image: 'photo',
  video: 'video',
  audio: 'voice',
};

export function getAttachmentKind(mime: string): AttachmentKind {
  return KINDS_BY_MEDIA_TYPE[/^(image|video|audio)\//.exec(mime)?.[1] ?? ''] ?? 'document';
}

/** Keeps the extension of `name`, by which players and other apps recognize the format. */
export function buildAttachmentPath(id: string, name: string): string {
  const extension = /\.[a-z0-9]{1,10}$/.exec(name.toLowerCase())?.[0] ?? '';
  return `${ATTACHMENT_DIRECTORY}/${id}${extension}`;
}

export function buildThumbnailPath(id: string): string {
  return `${ATTACHMENT_DIRECTORY}/${id}-thumbnail.jpg`;
}

export function listAttachmentPaths({ filePath, thumbnailPath }: AttachmentContent): string[] {
  return thumbnailPath === null ? [filePath] : [filePath, thumbnailPath];
}

/** Reduces a recording's levels to at most `MAX_LEVEL_COUNT` peaks with two decimals. */
export function downsampleLevels(levels: readonly number[]): number[] {
  const count = Math.min(levels.length, MAX_LEVEL_COUNT);
  const getStartIndex = (index: number): number => Math.floor((index * levels.length) / count);
  return Array.from({ length: count }, (_, index) => {
    const peak = Math.max(...levels.slice(getStartIndex(index), getStartIndex(index + 1)));
    return Math.round(peak * 100) / 100;
  });
}
