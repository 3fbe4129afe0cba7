import type { Layer } from '@offline-mapper/core/model/layer.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { GEOMETRY_LABELS } from '../../text/features.ts';
import { formatNumber, formatPercent } from '../../text/numbers.ts';
import { LayerTile } from '../../ui/LayerTile.tsx';
import { Measurement } from '../../ui/Measurement.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { NextNearestButton } from '../layer/NextNearestButton.tsx';
import { FigureRow, SummaryCard } from './SummaryCard.tsx';

export function TotalsCard({ layer }: { layer: Layer }): ReactNode {
  const { formatArea, formatDistance } = useFormatter();
  const { featureCount, completeCount, lengthM, areaM2 } = layer.statistics;
  const noun = GEOMETRY_LABELS[layer.geometryType].toLowerCase();
  // Rounded down, so that 100% means that nothing is left.
  const completeFraction = Math.floor((100 * completeCount) / featureCount) / 100;
  return (
    <SummaryCard title={layer.name} leading={<LayerTile layer={layer} />}>
      <FigureRow>
        <Measurement
          size="medium"
          quantity={{
            value: formatNumber(featureCount),
            unit: featureCount === 1 ? noun : `${noun}s`,
          }}
          label="In this layer"
        />
        {layer.geometryType === 'line' && (
          <Measurement size="medium" quantity={formatDistance(lengthM)} label="Total length" />
        )}
        {layer.geometryType === 'polygon' && (
          <Measurement size="medium" quantity={formatArea(areaM2)} label="Total area" />
        )}
      </FigureRow>
      <View style={styles.progress}>
        <View style={styles.progressTexts}>
          <Text variant="bodyStrong" style={styles.progressLabel}>
            {`${formatNumber(completeCount)} of ${formatNumber(featureCount)} complete`}
          </Text>
          <Text color="textSecondary">{formatPercent(completeFraction)}</Text>
        </View>
        <ProgressBar label="Complete features" fraction={completeFraction} color="success" />
      </View>
      {completeCount < featureCount && <NextNearestButton layer={layer} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.sm },
  progressTexts: { flexDirection: 'row', gap: SPACE.md },
  progressLabel: { flex: 1 },
});
