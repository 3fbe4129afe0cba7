import { MAX_LEVEL_COUNT, MAX_VOICE_DURATION_S } from '@offline-mapper/core/model/attachment.ts';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatDuration } from '../text/dates.ts';
import { formatPercent } from '../text/numbers.ts';
import { Card } from '../ui/Card.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { ProgressBar } from '../ui/ProgressBar.tsx';
import { Text } from '../ui/Text.tsx';
import { SPACE } from '../ui/tokens.ts';
import { getAttachmentNoun } from './attachment-text.ts';
import type { DraftMediaStore } from './draft-media-store.ts';
import { FailedCopyNotice } from './FailedCopyNotice.tsx';
import { VoiceBar } from './VoiceBar.tsx';
import { Waveform } from './Waveform.tsx';

/** Returns the latest levels, after as much silence as fills the waveform. */
function getRecentLevels(levels: readonly number[]): number[] {
  return Array.from(
    { length: MAX_LEVEL_COUNT },
    (_, index) => levels[levels.length - MAX_LEVEL_COUNT + index] ?? 0,
  );
}

/** Shows a recording, a copy or a failed copy, with the controls that end it. */
export function MediaActivityRow({ mediaStore }: { mediaStore: DraftMediaStore }): ReactNode {
  const { activity, stopRecording, cancelCopy, retryFailedFiles, discardFailedFiles } =
    useStore(mediaStore);

  switch (activity.name) {
    case 'idle':
    case 'waiting':
      return null;
    case 'recording':
      return (
        <VoiceBar
          isRecording
          button={{ icon: Square, label: 'Stop recording', onPress: stopRecording }}
          timeText={`${formatDuration(activity.durationS)} / ${formatDuration(MAX_VOICE_DURATION_S)}`}
        >
          <Waveform levels={getRecentLevels(activity.levels)} fraction={1} color="danger" />
        </VoiceBar>
      );
    case 'storing': {
      const label = `Adding ${getAttachmentNoun(activity.source.kind)}…`;
      return (
        <Card style={styles.copy}>
          <View style={styles.progress}>
            <View style={styles.labels}>
              <Text variant="captionStrong" style={styles.label}>
                {label}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatPercent(activity.fraction)}
              </Text>
            </View>
            <ProgressBar label={label} fraction={activity.fraction} />
          </View>
          <IconButton icon={X} label="Stop adding" variant="plain" onPress={cancelCopy} />
        </Card>
      );
    }
    case 'failed':
      return (
        <FailedCopyNotice
          activity={activity}
          onDiscard={() => void discardFailedFiles()}
          onRetry={retryFailedFiles}
        />
      );
  }
}

const styles = StyleSheet.create({
  copy: {
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  labels: { flexDirection: 'row', gap: SPACE.sm },
  label: { flex: 1 },
  progress: { flex: 1, gap: SPACE.xs },
});
