import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../ui/Icon.tsx';
import { IconDisc } from '../ui/IconDisc.tsx';
import { Text } from '../ui/Text.tsx';
import { useColors } from '../ui/theme.ts';
import { RADIUS, SIZE, SPACE } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';

interface VoiceBarProps {
  button: { icon: IconComponent; label: string; onPress: () => void; isDisabled?: boolean };
  timeText: string;
  isRecording?: boolean;
  trailing?: ReactNode;
  /** The waveform. */
  children: ReactNode;
}

/** The frame that the voice player and the voice recorder share. */
export function VoiceBar({
  button: { icon, label, ...buttonProps },
  timeText,
  isRecording,
  trailing,
  children,
}: VoiceBarProps): ReactNode {
  const backgroundColor = useColors()[isRecording ? 'dangerSurface' : 'surfaceMuted'];
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <Touchable aria-label={label} {...buttonProps} style={styles.button}>
        <IconDisc
          icon={icon}
          size={42}
          color="background"
          background={isRecording ? 'danger' : 'text'}
        />
      </Touchable>
      <View style={styles.waveform}>{children}</View>
      <Text
        variant="caption"
        color={isRecording ? 'danger' : 'textSecondary'}
        style={[styles.time, !trailing && styles.lastTime]}
      >
        {timeText}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
  },
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  waveform: { flex: 1, marginLeft: SPACE.sm, marginRight: SPACE.md },
  time: { fontVariant: ['tabular-nums'] },
  lastTime: { marginRight: SPACE.md },
});
