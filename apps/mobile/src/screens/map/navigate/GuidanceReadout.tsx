import { getCompassPoint } from '@offline-mapper/core/geo/bearing.ts';
import type { Guidance } from '@offline-mapper/core/tracking/navigation.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useMapState } from '../../../map/map-context.ts';
import { useLocation } from '../../../state/app-context.ts';
import { Measurement } from '../../../ui/Measurement.tsx';
import { useIsLargeText } from '../../../ui/primitives.ts';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { CompassDial } from './CompassDial.tsx';

const UNKNOWN = { value: '–', unit: '' };

const DIAL_SIZES = { regular: 140, compact: 108 };

/** On a narrower map, the regular dial leaves too little room for the distance. */
const MIN_REGULAR_MAP_WIDTH = 360;

/** A longer distance, such as "12,345", fits beside the dial only in a smaller size. */
const MAX_LARGE_DISTANCE_LENGTH = 4;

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
  const isNarrow = useMapState((state) => state.size.width < MIN_REGULAR_MAP_WIDTH);
  const isCompact = useIsLargeText() || isNarrow;
  const distance = guidance ? formatter.formatDistance(guidance.distanceM) : UNKNOWN;
  const isDistanceLong = distance.value.length > MAX_LARGE_DISTANCE_LENGTH;
  const limitation = isArrived ? null : describeLimitation(guidance, hasSignal);
  return (
    <>
      <View style={styles.row}>
        <CompassDial
          guidance={guidance}
          isArrived={isArrived}
          hasSignal={hasSignal}
          size={DIAL_SIZES[isCompact ? 'compact' : 'regular']}
        />
        <View style={styles.figures}>
          <Measurement
            size={isCompact || isDistanceLong ? 'medium' : 'large'}
            quantity={distance}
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
