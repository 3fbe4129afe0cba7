import { getFeatureColor, type Layer } from '@offline-mapper/core/model/layer.ts';
import type { FeatureSort } from '@offline-mapper/core/storage/feature-list.ts';
import type { FeaturePreview } from '@offline-mapper/core/storage/feature-previews.ts';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { formatDateTime } from '../../text/dates.ts';
import { formatFeatureName } from '../../text/features.ts';
import { CheckboxMark } from '../../ui/CheckboxRow.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { LayerTile } from '../../ui/LayerTile.tsx';
import { useIsLargeText } from '../../ui/primitives.ts';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { STATUS_LABELS } from '../analysis/analysis-text.ts';
import { DistanceLabel } from '../map/search/DistanceLabel.tsx';
import { describeFeatureDetails } from './query-text.ts';

interface FeatureRowProps {
  layer: Layer;
  feature: FeaturePreview;
  sort: FeatureSort;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

function StatusTile({ layer, feature }: Pick<FeatureRowProps, 'layer' | 'feature'>): ReactNode {
  if (feature.status !== 'complete') {
    return <IconDisc icon={CircleDashed} color="warning" background="warningSurface" />;
  }
  const color = getFeatureColor(layer, feature.attributes[layer.colorFieldId ?? '']);
  return <LayerTile layer={{ geometryType: layer.geometryType, color }} />;
}

export function FeatureRow({
  layer,
  feature,
  sort,
  isSelected,
  onPress,
  onLongPress,
}: FeatureRowProps): ReactNode {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const isComplete = feature.status === 'complete';
  const details = describeFeatureDetails(layer, feature, sort, formatter);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
    >
      {isSelected === undefined ? (
        <StatusTile layer={layer} feature={feature} />
      ) : (
        <View style={styles.checkbox}>
          <CheckboxMark isChecked={isSelected} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatFeatureName(layer, feature.attributes)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={isLargeText ? 3 : 1}>
          {!isComplete && (
            <Text variant="captionStrong" color="warning">
              {STATUS_LABELS.needs_description}
            </Text>
          )}
          {isComplete ? details || formatDateTime(feature.createdAtMs) : details && ` · ${details}`}
        </Text>
      </View>
      <DistanceLabel position={feature.position} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  // As large as the tile that it replaces.
  checkbox: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
