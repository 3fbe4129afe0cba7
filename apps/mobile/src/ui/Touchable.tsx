import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
}

/** The base of every control: a button by default, with pressed and disabled states. */
export function Touchable({ style, isDisabled = false, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.72 }, isDisabled && { opacity: 0.4 }]}
    />
  );
}
