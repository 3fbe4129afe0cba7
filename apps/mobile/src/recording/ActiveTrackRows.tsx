import { getElapsedMs, type Track } from '@offline-mapper/core/model/track.ts';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../hooks/use-formatter.ts';
import { useNowMs } from '../hooks/use-now.ts';
import { useServices } from '../services/context.ts';
import { useAppContext, useLocation, useSheets, useToasts } from '../state/app-context.ts';
import { formatDuration } from '../text/dates.ts';
import { formatNumber } from '../text/numbers.ts';
import { joinQuantity } from '../text/quantities.ts';
import { Measurement } from '../ui/Measurement.tsx';
import { createStylesHook } from '../ui/theme.ts';
import { MAP_COLORS, RADIUS, SIZE, SPACE } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';
import { useIsScreenLow } from '../ui/use-is-screen-low.ts';
import { BannerButton, BannerRow } from './BannerRow.tsx';
import { listRecordingStatuses, STATUS_MESSAGES } from './recording-status.ts';
import { RecordingMenu } from './RecordingMenu.tsx';
import { useRecorder } from './use-recorder.ts';

function StatusRows({ track, nowMs }: { track: Track; nowMs: number }): ReactNode {
  const { location } = useServices();
  const { showError } = useToasts();
  const { stopRecording } = useRecorder();
  const access = useLocation((state) => state.access ?? 'granted');
  const isForegroundOnly = useStore(
    useAppContext().recordingStore,
    (state) => state.isForegroundOnly,
  );
  const conditions = { nowMs, isForegroundOnly, isAccessLost: access !== 'granted' };
  const statuses = listRecordingStatuses(track, conditions);
  // In landscape a second row would cover the rest of the map.
  const shownStatuses = useIsScreenLow() ? statuses.slice(0, 1) : statuses;
  return shownStatuses.map((status) => (
    <BannerRow key={status} {...STATUS_MESSAGES[status]} hasDivider>
      {status === 'paused' && (
        <BannerButton label="Stop and save" color="dangerOnToolbar" onPress={stopRecording} />
      )}
      {(status === 'accessLost' || status === 'foregroundOnly') && (
        <BannerButton
          label="Settings"
          onPress={() => void location.openSettings(access).catch(showError)}
        />
      )}
    </BannerRow>
  ));
}

/** The figures of the track that is recording or paused, and whatever keeps it from growing. */
export function ActiveTrackRows({ track }: { track: Track }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const { showSheet } = useSheets();
  const { pauseRecording, resumeRecording } = useRecorder();
  const isPaused = track.status === 'paused';
  const elapsedTime = formatDuration(getElapsedMs(track, nowMs) / 1000);
  const distance = formatter.formatDistance(track.distanceM);
  const points = {
    value: formatNumber(track.pointCount),
    unit: track.pointCount === 1 ? 'pt' : 'pts',
  };
  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={`${isPaused ? 'Paused' : 'Recording'}, ${elapsedTime}, ${joinQuantity(distance)}, ${joinQuantity(points)}`}
          onPress={() => showSheet(<RecordingMenu track={track} />)}
          style={styles.summary}
        >
          <View style={[styles.halo, isPaused && styles.pausedHalo]}>
            <View style={[styles.dot, isPaused && styles.pausedDot]} />
          </View>
          <View style={styles.figures}>
            <Measurement isOnToolbar quantity={{ value: elapsedTime, unit: '' }} />
            <Measurement isOnToolbar quantity={distance} />
            <Measurement isOnToolbar quantity={points} />
          </View>
        </Touchable>
        {isPaused ? (
          <BannerButton label="Resume track" icon={Play} color="accent" onPress={resumeRecording} />
        ) : (
          <BannerButton label="Pause track" icon={Pause} onPress={pauseRecording} />
        )}
      </View>
      <StatusRows track={track} nowMs={nowMs} />
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
    summary: {
      flex: 1,
      minHeight: SIZE.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: 10,
    },
    halo: {
      padding: SPACE.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: `${MAP_COLORS.track}47`,
    },
    pausedHalo: { backgroundColor: colors.toolbarMuted },
    dot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: MAP_COLORS.track },
    pausedDot: { backgroundColor: colors.onToolbarSecondary },
    figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  }),
);
