import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { usePrimitives } from './primitives.ts';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'children'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
}

/** The base of every control: a button by default, with pressed and disabled states. */
export function Touchable({ style, isDisabled = false, ...props }: TouchableProps): ReactNode {
  const { Pressable } = usePrimitives();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.72 }, isDisabled && { opacity: 0.4 }]}
    />
  );
}
