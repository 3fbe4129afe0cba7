import type { ScreenPoint, Size } from '@offline-mapper/core/geo/types.ts';

// These run on the UI thread during a gesture, so each is a worklet.

const MAX_SCALE = 8;

/** A scale about the frame's centre, followed by a translation. */
export type PhotoTransform = Record<'scale' | 'x' | 'y', number>;

export const FITTED_TRANSFORM: PhotoTransform = { scale: 1, x: 0, y: 0 };

export interface PhotoLayout {
  frame: Size;
  /** The photo's width divided by its height. */
  aspectRatio: number;
}

/** Keeps the photo's edges from leaving the frame's, and centres it where it is smaller. */
export function clampTransform(
  { scale, x, y }: PhotoTransform,
  { frame, aspectRatio }: PhotoLayout,
): PhotoTransform {
  'worklet';
  const fittedWidth = Math.min(frame.width, frame.height * aspectRatio);
  const maxX = Math.max(0, (fittedWidth * scale - frame.width) / 2);
  const maxY = Math.max(0, ((fittedWidth / aspectRatio) * scale - frame.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}

/** Zooms by `factor`, keeping the detail at `focus`, in the frame's coordinates, where it is. */
export function zoomTransform(
  transform: PhotoTransform,
  factor: number,
  focus: ScreenPoint,
  layout: PhotoLayout,
): PhotoTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const appliedFactor = scale / transform.scale;
  const focusX = focus.x - layout.frame.width / 2;
  const focusY = focus.y - layout.frame.height / 2;
  const x = focusX - (focusX - transform.x) * appliedFactor;
  const y = focusY - (focusY - transform.y) * appliedFactor;
  return clampTransform({ scale, x, y }, layout);
}
