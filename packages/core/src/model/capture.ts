import type { Fix } from './fix.ts';

/** What the result of the camera is for. */
export type CaptureTarget =
  | { kind: 'cameraPoint'; layerId: string; fix: Fix; headingDeg: number | null }
  | { kind: 'draftAttachment'; draftId: string };
