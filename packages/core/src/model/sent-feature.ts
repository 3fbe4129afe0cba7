import type { FeatureContent } from './feature.ts';

/** A feature with its content as stored: flattening that into values takes long. */
export interface SentFeature extends FeatureContent {
  id: string;
  /** What a project file records besides the values, in the order of its columns. */
  history: RowHistory;
}

export type RowHistory = [
  createdRevision: string,
  fieldRevisionsJson: string,
  createdAtMs: number,
  updatedAtMs: number,
  createdBy: string | null,
  updatedBy: string | null,
];
