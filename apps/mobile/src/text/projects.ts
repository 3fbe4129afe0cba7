import type { Project } from '@offline-mapper/core/model/project.ts';
import { formatRecentDay } from './dates.ts';
import { formatCount } from './numbers.ts';

/** Returns "Sent or backed up yesterday · 12 changes since". */
export function describeSendState({ sentAtMs, unsentChangeCount }: Project, nowMs: number): string {
  if (sentAtMs === null) return 'Not sent or backed up yet';
  const changes = unsentChangeCount === 0 ? 'No changes' : formatCount(unsentChangeCount, 'change');
  // No-break spaces move this part to a second line as a whole.
  const changesSince = `${changes} since`.replaceAll(' ', '\u00A0');
  return `Sent or backed up ${formatRecentDay(sentAtMs, nowMs)} · ${changesSince}`;
}

/** Returns undefined unless the project's file named a base map that the catalog lacks. */
export function describeMissingMap({ missingMapName }: Project): string | undefined {
  return missingMapName === null ? undefined : `Waiting for “${missingMapName}”`;
}
