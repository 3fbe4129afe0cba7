import type { Track } from '@offline-mapper/core/model/track.ts';
import { formatDateTime } from '../text/dates.ts';
import { formatCount } from '../text/numbers.ts';
import { joinQuantity, type Formatter } from '../text/quantities.ts';

export function createTrackName(startTimeMs: number): string {
  return `Track ${formatDateTime(startTimeMs)}`;
}

/** Returns "1.62 km · 214 points". */
export function formatTrackSize({ distanceM, pointCount }: Track, formatter: Formatter): string {
  const distance = joinQuantity(formatter.formatDistance(distanceM));
  return `${distance} · ${formatCount(pointCount, 'point')}`;
}

export function formatTrackStart({ startedAtMs }: Track): string {
  return startedAtMs === null ? 'No date' : formatDateTime(startedAtMs);
}
