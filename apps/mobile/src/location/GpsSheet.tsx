import { getFixPosition, isAccuracyPoor } from '@offline-mapper/core/model/fix.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../hooks/use-formatter.ts';
import { useLocation } from '../state/app-context.ts';
import { joinQuantity } from '../text/quantities.ts';
import { DetailRow } from '../ui/DetailRow.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { CoordinateButtons } from './CoordinateButtons.tsx';

const SIGNAL_ADVICE = 'Move away from buildings and trees, and give it a moment.';

const ALTITUDE_LABELS = { seaLevel: 'Elevation', ellipsoid: 'Ellipsoid height' };

export function GpsSheet(): ReactNode {
  const formatter = useFormatter();
  const fix = useLocation((state) => (state.hasSignal ? state.fix : null));
  return (
    <Sheet
      title="Your position"
      footer={fix && <CoordinateButtons name="My position" position={getFixPosition(fix)} />}
    >
      {fix === null && (
        <Notice tone="neutral" title="Looking for satellites" detail={SIGNAL_ADVICE} />
      )}
      {fix && isAccuracyPoor(fix.accuracyM) && (
        <Notice tone="warning" title="Accuracy is poor" detail={SIGNAL_ADVICE} />
      )}
      {fix && (
        <View>
          <DetailRow label="Coordinates" value={formatter.formatPosition(getFixPosition(fix))} />
          {fix.altitude && (
            <DetailRow
              label={ALTITUDE_LABELS[fix.altitude.reference]}
              value={joinQuantity(formatter.formatHeight(fix.altitude.heightM))}
            />
          )}
          <DetailRow
            label="Accuracy"
            value={fix.accuracyM === null ? 'Unknown' : formatter.formatAccuracy(fix.accuracyM)}
            isLast
          />
        </View>
      )}
    </Sheet>
  );
}
