import type { Track } from '@offline-mapper/core/model/track.ts';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { formatDuration } from '../../../text/dates.ts';
import type { Quantity } from '../../../text/quantities.ts';
import { LoadFailure } from '../../../ui/LoadFailure.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton.tsx';
import { ElevationProfile } from './ElevationProfile.tsx';
import { FigureGrid } from './FigureGrid.tsx';
import { PROFILE_HEIGHT } from './profile-chart.ts';
import { useTrackStatistics } from './use-track-statistics.ts';

function formatTime(durationMs: number): Quantity {
  return { value: formatDuration(durationMs / 1000), unit: '' };
}

export function TrackFigures({ track }: { track: Track }): ReactNode {
  const { formatDistance, formatSpeed, formatHeight } = useFormatter();
  const { value: statistics, error, retry } = useTrackStatistics(track);
  const rows = [
    ['Distance', track.distanceM, formatDistance],
    ['Time', statistics?.durationMs, formatTime],
    ['Ascent', statistics?.ascentM, formatHeight],
    ['Speed', statistics?.movingSpeedMps, formatSpeed],
    ['Moving time', statistics?.movingMs, formatTime],
    ['Descent', statistics?.descentM, formatHeight],
  ] as const;
  // A figure is undefined while it is calculated, and null when the track cannot have it.
  const figures = rows.flatMap(([label, value, format]) =>
    value === null || (value === undefined && error !== null)
      ? []
      : { label, quantity: value === undefined ? { value: '–', unit: '' } : format(value) },
  );

  function renderProfile(): ReactNode {
    if (error !== null) {
      return <LoadFailure title="Time and elevation didn’t load." error={error} onRetry={retry} />;
    }
    if (statistics === undefined) {
      return (
        <Skeleton label="Calculating time and elevation">
          <SkeletonBlock height={PROFILE_HEIGHT} />
        </Skeleton>
      );
    }
    if (statistics.profile.length > 1) return <ElevationProfile samples={statistics.profile} />;
    return (
      <Notice
        tone="neutral"
        title="No elevation profile"
        detail={
          track.pointCount < 2
            ? 'This track has too few points.'
            : `This track has no altitudes${statistics.durationMs === null ? ' and no times' : ''}.`
        }
      />
    );
  }

  return (
    <>
      <FigureGrid figures={figures} />
      {renderProfile()}
    </>
  );
}
