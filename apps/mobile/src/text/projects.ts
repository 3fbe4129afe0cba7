import type { Project } from '@offline-mapper/core/model/project.ts';
import { formatRecentDay } from './dates.ts';
import { formatCount } from './numbers.ts';

/** Returns "Sent or backed up yesterday · 12 changes since". */
export function describeSendState({ sentAtMs, unsentChangeCount }: Project, nowMs: number): string {
  if (sentAtMs === null) return 'Not sent or backed up yet';
  const changes = unsentChangeCount === 0 ? 'No changes' : formatCount(unsentChangeCount, 'change');
  return `Sent or backed up ${formatRecentDay(sentAtMs, nowMs)} · ${changes} since`;
}

/** Returns undefined unless the project's file named a base map that the catalog lacks. */
export function describeMissingMap({ missingMapName }: Project): string | undefined {
  return missingMapName === null ? undefined : `Waiting for “${missingMapName}”`;
}
