import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { SIZE, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface QuietButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

/** A button without a background, for an action that must not compete with the main one. */
export function QuietButton({ label, icon, onPress }: QuietButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color="textSecondary" size={18} />
      <Text variant="captionStrong" color="textSecondary" isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
