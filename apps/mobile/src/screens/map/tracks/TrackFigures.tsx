import type { Track } from '@offline-mapper/core/model/track.ts';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { formatDuration } from '../../../text/dates.ts';
import type { Quantity } from '../../../text/quantities.ts';
import { ErrorNotice } from '../../../ui/ErrorNotice.tsx';
import { Measurement } from '../../../ui/Measurement.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { useIsLargeText } from '../../../ui/primitives.ts';
import { useColors } from '../../../ui/theme.ts';
import { SPACE } from '../../../ui/tokens.ts';
import { ElevationProfile } from './ElevationProfile.tsx';
import { CHART_HEIGHT } from './profile-chart.ts';
import { useTrackStatistics } from './use-track-statistics.ts';

/** The height of the profile's distance axis. */
const AXIS_HEIGHT = 22;

function formatTime(durationMs: number): Quantity {
  return { value: formatDuration(durationMs / 1000), unit: '' };
}

/** Lays `Measurement`s out three to a row, or two with large text. */
export function FigureGrid({
  figures,
}: {
  figures: readonly { label: string; quantity: Quantity }[];
}): ReactNode {
  const minWidth = useIsLargeText() ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {figures.map(({ label, quantity }) => (
        <View key={label} accessible style={[styles.cell, { minWidth }]}>
          <Measurement quantity={quantity} label={label} />
        </View>
      ))}
    </View>
  );
}

export function TrackFigures({ track }: { track: Track }): ReactNode {
  const colors = useColors();
  const { formatDistance, formatSpeed, formatHeight } = useFormatter();
  const { value: statistics, error } = useTrackStatistics(track);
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
    value === null
      ? []
      : { label, quantity: value === undefined ? { value: '–', unit: '' } : format(value) },
  );

  function renderProfile(): ReactNode {
    if (error !== null) return <ErrorNotice error={error} />;
    if (statistics === undefined) {
      return (
        <ActivityIndicator aria-label="Calculating" color={colors.text} style={styles.loading} />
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  cell: { paddingRight: SPACE.xs },
  loading: { height: CHART_HEIGHT + AXIS_HEIGHT },
});
