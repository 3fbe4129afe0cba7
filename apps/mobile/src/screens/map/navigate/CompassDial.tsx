import { unwrapLongitude } from '@offline-mapper/core/geo/angles.ts';
import type { Guidance } from '@offline-mapper/core/tracking/navigation.ts';
import Check from 'lucide-react-native/icons/check';
import Satellite from 'lucide-react-native/icons/satellite';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../ui/Icon.tsx';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStylesHook, useColors } from '../../../ui/theme.ts';
import { RADIUS } from '../../../ui/tokens.ts';

const VIEW_BOX = '-70 -70 140 140';
const TURN_DURATION_MS = 250;
const ARROW_PATH = 'M0 -42L27 33L0 18L-27 33Z';

/** A tick every 10°, longer at the four cardinal points. */
const TICKS_PATH = Array.from({ length: 36 }, (_, index) => {
  const angleRad = (index * Math.PI) / 18;
  const toPoint = (radius: number): string =>
    `${(radius * Math.sin(angleRad)).toFixed(2)} ${(-radius * Math.cos(angleRad)).toFixed(2)}`;
  return `M${toPoint(65)}L${toPoint(index % 9 === 0 ? 58 : 61)}`;
}).join('');

/** Fills the dial, and turns to `angleDeg` the short way round. */
function Rotor({ angleDeg, children }: { angleDeg: number; children: ReactNode }): ReactNode {
  const rotationDeg = useSharedValue(angleDeg);
  useEffect(() => {
    const targetDeg = unwrapLongitude(angleDeg, rotationDeg.get());
    rotationDeg.set(withTiming(targetDeg, { duration: TURN_DURATION_MS }));
  }, [angleDeg, rotationDeg]);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

function describeDial(guidance: Guidance | null, isArrived: boolean): string {
  if (isArrived) return 'At the target';
  if (!guidance?.arrow) return 'Direction unknown';
  return `Target at ${Math.round(guidance.arrow.angleDeg / 30) % 12 || 12} o’clock`;
}

interface CompassDialProps {
  guidance: Guidance | null;
  isArrived: boolean;
  /** False greys the arrow, because it points from an old position. */
  hasSignal: boolean;
  size: number;
}

/** Points at the target. While the user's heading is unknown, north is up as on the map. */
export function CompassDial({ guidance, isArrived, hasSignal, size }: CompassDialProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const bearingDeg = guidance?.bearingDeg ?? 0;
  const arrowDeg = guidance?.arrow?.angleDeg ?? bearingDeg;
  return (
    <View
      accessible
      role="img"
      aria-label={describeDial(guidance, isArrived)}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Rotor angleDeg={arrowDeg - bearingDeg}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Path d={TICKS_PATH} stroke={colors.onToolbarSecondary} strokeWidth={1.2} />
        </Svg>
        <Text variant="label" color="dangerOnToolbar" allowFontScaling={false} style={styles.north}>
          N
        </Text>
      </Rotor>
      {guidance === null && <Icon icon={Satellite} color="onToolbarSecondary" size={40} />}
      {guidance && isArrived && (
        <IconDisc icon={Check} size={size / 2} color="success" background="successSurface" />
      )}
      {guidance && !isArrived && (
        <Rotor angleDeg={arrowDeg}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <Path
              d={ARROW_PATH}
              fill={hasSignal ? colors.accent : colors.onToolbarSecondary}
              stroke={hasSignal ? colors.accent : colors.onToolbarSecondary}
              strokeWidth={4}
              strokeLinejoin="round"
            />
          </Svg>
        </Rotor>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    dial: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.toolbarMuted,
    },
    north: { position: 'absolute', top: '9%', left: 0, right: 0, textAlign: 'center' },
  }),
);
