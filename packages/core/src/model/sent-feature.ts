import type { FeatureContent } from './feature.ts';
import type { SharedRow } from './shared-row.ts';

/** A feature's shared row, with its content as stored: flattening that into values takes long. */
export type SentFeature = Omit<SharedRow, 'values'> & FeatureContent;
