import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { useScaledIconSize } from './primitives.ts';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';
import { RADIUS, SPACE, type ColorName } from './tokens.ts';

export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  raised: { background: 'surface', foreground: 'text' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const iconSize = useScaledIconSize(14);
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={iconSize} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    // A pill's ends would cut into a label of two lines.
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
