import type { Track } from '@offline-mapper/core/model/track.ts';
import { dismissInterruption } from '@offline-mapper/core/storage/tracks.ts';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../hooks/use-formatter.ts';
import { useStorage, useToasts } from '../state/app-context.ts';
import { createStylesHook } from '../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SPACE } from '../ui/tokens.ts';
import { ActiveTrackRows } from './ActiveTrackRows.tsx';
import { BannerButton, BannerRow } from './BannerRow.tsx';
import { formatTrackSize } from './track-text.ts';
import { useRecorder } from './use-recorder.ts';
import { useActiveTrack, useInterruptedTrack } from './use-tracks.ts';

function InterruptedTrackRow({ track }: { track: Track }): ReactNode {
  const storage = useStorage();
  const formatter = useFormatter();
  const { showError } = useToasts();
  const { continueRecording } = useRecorder();
  return (
    <BannerRow
      icon={Route}
      color="accent"
      title="Track interrupted"
      detail={`${formatTrackSize(track, formatter)} saved`}
    >
      <BannerButton label="Continue" onPress={() => continueRecording(track.id)} />
      <BannerButton
        label="Keep the track as it is"
        icon={X}
        onPress={() => void dismissInterruption(storage, track.id).catch(showError)}
      />
    </BannerRow>
  );
}

/** Shows the active track on every screen, or offers to continue one that a force-close ended. */
export function RecordingBanner({ isOverMap = false }: { isOverMap?: boolean }): ReactNode {
  const styles = useStyles();
  const activeTrack = useActiveTrack();
  const interruptedTrack = useInterruptedTrack();
  const track = activeTrack ?? interruptedTrack;
  if (track === undefined) return null;
  return (
    <View style={[styles.banner, isOverMap ? styles.overMap : styles.onPage]}>
      {activeTrack ? <ActiveTrackRows track={track} /> : <InterruptedTrackRow track={track} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    banner: {
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.toolbarMuted,
      backgroundColor: colors.toolbar,
    },
    overMap: { boxShadow: FLOATING_SHADOW },
    onPage: { marginHorizontal: SPACE.lg, marginVertical: SPACE.sm },
  }),
);
