import { calculateBearingDeg, getCompassPoint } from '@offline-mapper/core/geo/bearing.ts';
import { calculateDistanceM } from '@offline-mapper/core/geo/distance.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { getFixPosition } from '@offline-mapper/core/model/fix.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useLocation } from '../../../state/app-context.ts';
import { joinQuantity } from '../../../text/quantities.ts';
import { Text } from '../../../ui/Text.tsx';

/** The distance and direction from the user. A fix re-renders only this, and only if they change. */
export function DistanceLabel({ position }: { position: Position }): ReactNode {
  const { formatDistance } = useFormatter();
  const distanceText = useLocation(({ fix, hasSignal }) =>
    fix && hasSignal
      ? joinQuantity(formatDistance(calculateDistanceM(getFixPosition(fix), position)))
      : null,
  );
  const compassPoint = useLocation(
    ({ fix }) => fix && getCompassPoint(calculateBearingDeg(getFixPosition(fix), position)),
  );
  if (distanceText === null) return null;
  return (
    <View style={styles.label}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.figure}>
        {distanceText}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {compassPoint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'flex-end' },
  figure: { fontVariant: ['tabular-nums'] },
});
