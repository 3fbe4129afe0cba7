import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useColors } from './theme.ts';
import { SIZE, type ColorName } from './tokens.ts';

export type { LucideIcon as IconComponent };

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = SIZE.icon }: IconProps): ReactNode {
  return <Glyph aria-hidden color={useColors()[color]} size={size} />;
}
