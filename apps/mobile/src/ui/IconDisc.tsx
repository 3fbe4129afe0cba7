import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { useColors } from './theme.ts';
import { RADIUS, type ColorName } from './tokens.ts';

interface IconDiscProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconDisc({
  icon,
  size = 44,
  color = 'text',
  background = 'surfaceMuted',
}: IconDiscProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.47)} />
    </View>
  );
}
