import { getCompassPoint } from '@offline-mapper/core/geo/bearing.ts';
import type { Guidance } from '@offline-mapper/core/tracking/navigation.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useLocation } from '../../../state/app-context.ts';
import { Measurement } from '../../../ui/Measurement.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { CompassDial } from './CompassDial.tsx';

const UNKNOWN = { value: '–', unit: '' };

/** Returns "66° NE". */
function formatBearing(bearingDeg: number): string {
  return `${Math.round(bearingDeg) % 360}° ${getCompassPoint(bearingDeg)}`;
}

/** Returns why the arrow cannot be taken at face value, or null when it can. */
function describeLimitation(guidance: Guidance | null, hasSignal: boolean): string | null {
  if (guidance === null) return 'Waiting for GPS. It works best under open sky.';
  if (!hasSignal) return 'No GPS signal. This is measured from your last position.';
  if (guidance.arrow === null) return 'No compass. North is up until you move.';
  if (guidance.arrow.source === 'course') return 'No compass. The arrow follows the way you move.';
  return null;
}

interface GuidanceReadoutProps {
  guidance: Guidance | null;
  isArrived: boolean;
}

export function GuidanceReadout({ guidance, isArrived }: GuidanceReadoutProps): ReactNode {
  const formatter = useFormatter();
  const hasSignal = useLocation((state) => state.hasSignal);
  const limitation = isArrived ? null : describeLimitation(guidance, hasSignal);
  return (
    <>
      <View style={styles.row}>
        <CompassDial guidance={guidance} isArrived={isArrived} hasSignal={hasSignal} />
        <View style={styles.figures}>
          <Measurement
            size="large"
            quantity={guidance ? formatter.formatDistance(guidance.distanceM) : UNKNOWN}
            label="Straight line"
          />
          {isArrived ? (
            <Text role="status" variant="heading" color="success">
              You have arrived
            </Text>
          ) : (
            <Measurement
              quantity={
                guidance ? { value: formatBearing(guidance.bearingDeg), unit: '' } : UNKNOWN
              }
              label="Bearing, true north"
            />
          )}
        </View>
      </View>
      {limitation !== null && (
        <Text role="status" variant="captionStrong" color="warning">
          {limitation}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xl },
  figures: { flex: 1, gap: SPACE.sm },
});
