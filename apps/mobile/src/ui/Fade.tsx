import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface FadeProps {
  color: string;
  height: number;
  /** The edge of the parent where the colour is strongest. */
  edge: 'top' | 'bottom';
  opacity?: number;
  testID?: string;
}

/** A gradient from `color` to transparent along one edge of its parent. */
export function Fade({ color, height, edge, opacity = 1, testID }: FadeProps): ReactNode {
  const gradientId = useId();
  return (
    <View
      aria-hidden
      testID={testID}
      style={{ position: 'absolute', left: 0, right: 0, [edge]: 0, height, pointerEvents: 'none' }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={edge === 'top' ? opacity : 0} />
            <Stop offset="1" stopColor={color} stopOpacity={edge === 'top' ? 0 : opacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
