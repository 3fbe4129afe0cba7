import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { formatRecentDay } from './dates.ts';
import { formatFileSize } from './numbers.ts';
import { joinPhrases } from './phrases.ts';

/** Returns "3.7 MB · Added today", which tells two maps of the same name apart. */
export function describeMapFile({ sizeBytes, addedAtMs }: BaseMap, nowMs: number): string {
  return joinPhrases([formatFileSize(sizeBytes), `Added ${formatRecentDay(addedAtMs, nowMs)}`]);
}
