import { MAX_LEVEL_COUNT, type AttachmentContent } from '@offline-mapper/core/model/attachment.ts';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../text/dates.ts';
import { IconButton } from '../ui/IconButton.tsx';
import { SIZE } from '../ui/tokens.ts';
import { useAudioPlayer } from './use-audio-player.ts';
import { VoiceBar } from './VoiceBar.tsx';
import { Waveform } from './Waveform.tsx';

/** Drawn for an imported recording, which has no levels. */
const FLAT_LEVELS = Array.from({ length: MAX_LEVEL_COUNT }, () => 0.3);

interface VoicePlayerProps {
  attachment: AttachmentContent;
  /** For screen readers, such as "voice comment 2". */
  name: string;
  /** Only one player of a list is active. It stops when this turns false. */
  isActive: boolean;
  isDisabled?: boolean;
  onActivate: () => void;
  onRemove?: () => void;
}

export function VoicePlayer({
  attachment: { filePath, durationS, levels },
  name,
  isActive,
  isDisabled,
  onActivate,
  onRemove,
}: VoicePlayerProps): ReactNode {
  const { isPlaying, positionS, play, pause } = useAudioPlayer(filePath, isActive);
  const [waveformWidth, setWaveformWidth] = useState(0);

  function startPlayback(startS?: number): void {
    onActivate();
    play(startS);
  }

  const shownS = isPlaying || positionS > 0 ? positionS : durationS;
  return (
    <VoiceBar
      button={
        isPlaying
          ? { icon: Pause, label: `Pause ${name}`, onPress: pause }
          : { icon: Play, label: `Play ${name}`, onPress: () => startPlayback(), isDisabled }
      }
      timeText={shownS === null ? '' : formatDuration(shownS)}
      trailing={
        onRemove && (
          <IconButton
            icon={X}
            label={`Remove ${name}`}
            variant="plain"
            color="textSecondary"
            onPress={onRemove}
          />
        )
      }
    >
      <View
        style={styles.seekArea}
        onLayout={({ nativeEvent }) => setWaveformWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => !isDisabled && durationS !== null && waveformWidth > 0}
        onResponderRelease={({ nativeEvent }) =>
          startPlayback((Math.max(0, nativeEvent.locationX) / waveformWidth) * (durationS ?? 0))
        }
      >
        <Waveform
          levels={levels?.length ? levels : FLAT_LEVELS}
          fraction={durationS ? positionS / durationS : 0}
          color="text"
        />
      </View>
    </VoiceBar>
  );
}

const styles = StyleSheet.create({
  seekArea: { height: SIZE.touchTarget, justifyContent: 'center' },
});
