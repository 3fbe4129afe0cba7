import type { Guidance } from '@offline-mapper/core/tracking/navigation.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { formatBearing } from '../../../location/bearing-text.ts';
import { useMapState } from '../../../map/map-context.ts';
import { useLocation } from '../../../state/app-context.ts';
import { Measurement } from '../../../ui/Measurement.tsx';
import { useIsLargeText } from '../../../ui/primitives.ts';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { CompassDial } from './CompassDial.tsx';

const DIAL_SIZES = { regular: 140, compact: 108 };

/** On a narrower map, the regular dial leaves too little room for the distance. */
const MIN_REGULAR_MAP_WIDTH = 360;

/** A longer distance, such as "12,345", fits beside the dial only in a smaller size. */
const MAX_LARGE_DISTANCE_LENGTH = 4;

/** Returns why the arrow cannot be taken at face value, or null when it can. */
function describeLimitation(guidance: Guidance, hasSignal: boolean): string | null {
  if (!hasSignal) return 'No GPS signal. This is measured from your last position.';
  if (guidance.arrow === null) return 'No compass. North is up until you move.';
  if (guidance.arrow.source === 'course') return 'No compass. The arrow follows the way you move.';
  return null;
}

interface GuidanceFiguresProps {
  guidance: Guidance;
  isArrived: boolean;
  isCompact: boolean;
}

function GuidanceFigures({ guidance, isArrived, isCompact }: GuidanceFiguresProps): ReactNode {
  const distance = useFormatter().formatDistance(guidance.distanceM);
  const isDistanceLong = distance.value.length > MAX_LARGE_DISTANCE_LENGTH;
  return (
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
          quantity={{ value: formatBearing(guidance.bearingDeg), unit: '' }}
          label="Bearing, true north"
        />
      )}
    </View>
  );
}

function NoFixMessage(): ReactNode {
  return (
    <View role="status" style={styles.message}>
      <Text variant="heading">Waiting for GPS…</Text>
      <Text variant="caption" color="textSecondary">
        It finds you fastest under open sky.
      </Text>
    </View>
  );
}

interface GuidanceReadoutProps {
  guidance: Guidance | null;
  isArrived: boolean;
}

export function GuidanceReadout({ guidance, isArrived }: GuidanceReadoutProps): ReactNode {
  const hasSignal = useLocation((state) => state.hasSignal);
  const isNarrow = useMapState((state) => state.size.width < MIN_REGULAR_MAP_WIDTH);
  const isCompact = useIsLargeText() || isNarrow;
  const limitation = guidance && !isArrived ? describeLimitation(guidance, hasSignal) : null;
  return (
    <>
      <View style={styles.row}>
        <CompassDial
          guidance={guidance}
          isArrived={isArrived}
          hasSignal={hasSignal}
          size={DIAL_SIZES[isCompact ? 'compact' : 'regular']}
        />
        {guidance ? (
          <GuidanceFigures guidance={guidance} isArrived={isArrived} isCompact={isCompact} />
        ) : (
          <NoFixMessage />
        )}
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
  message: { flex: 1, gap: SPACE.xs },
});
