import type { GeometryType } from '../geo/types.ts';

export const RETENTION_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

export const RETENTION_MS = RETENTION_DAYS * DAY_MS;

export type DeletedItemKind = 'feature' | 'layer' | 'track' | 'project';

/** An entry of "Recently deleted". */
export interface DeletedItem {
  kind: DeletedItemKind;
  id: string;
  /** Null for a feature without a title. */
  title: string | null;
  deletedAtMs: number;
  daysLeft: number;
  /** The layer itself, or the layer of a feature. Restoring a feature restores a deleted layer. */
  layer: { name: string; color: string; geometryType: GeometryType; isDeleted: boolean } | null;
  /** The features that return with a layer or a project. */
  featureCount: number | null;
}

/** Counts a started day as a whole one. */
export function getDaysLeft(deletedAtMs: number, nowMs: number): number {
  const daysLeft = Math.ceil((deletedAtMs + RETENTION_MS - nowMs) / DAY_MS);
  return Math.max(0, Math.min(RETENTION_DAYS, daysLeft));
}
