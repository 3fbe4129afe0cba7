import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { TONES } from './Badge.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';
import { RADIUS, SPACE } from './tokens.ts';

export const TONE_ICONS = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title: string;
  detail?: string;
}

export function Notice({ tone, title, detail }: NoticeProps): ReactNode {
  const { background, foreground } = TONES[tone];

  // On a phone the `alert` role alone makes no screen reader speak.
  useEffect(() => {
    if (tone === 'danger') AccessibilityInfo.announceForAccessibility(title);
  }, [tone, title]);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Icon icon={TONE_ICONS[tone]} color={foreground} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={foreground}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.md, padding: 14, borderRadius: RADIUS.button },
  texts: { flex: 1 },
});
