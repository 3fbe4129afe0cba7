import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { getFeatureColor } from '@offline-mapper/core/model/layer.ts';
import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEntity } from '../../../hooks/use-entities.ts';
import { formatFeatureName } from '../../../text/features.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { LayerTile } from '../../../ui/LayerTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { useFontScale } from '../../../ui/primitives.ts';
import { formatFeatureSubtitle } from './feature-text.ts';

const ROW_HEIGHT = 68;

/** The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 5.5;

function FeatureRow({ feature, onPress }: { feature: Feature; onPress: () => void }): ReactNode {
  const layer = useEntity('layers', feature.layerId);
  if (layer === undefined) return null;
  const color = getFeatureColor(layer, feature.attributes[layer.colorFieldId ?? '']);
  return (
    <ListRow
      title={formatFeatureName(layer, feature.attributes)}
      subtitle={formatFeatureSubtitle(feature, layer)}
      leading={<LayerTile layer={{ geometryType: layer.geometryType, color }} />}
      trailing={<Icon icon={ChevronRight} color="textSecondary" />}
      onPress={onPress}
    />
  );
}

interface TappedFeatureListProps {
  features: readonly Feature[];
  onSelect: (feature: Feature) => void;
}

/** The features under a tap. It scrolls by itself, so its sheet needs `isScrollable={false}`. */
export function TappedFeatureList({ features, onSelect }: TappedFeatureListProps): ReactNode {
  const fontScale = useFontScale();
  const rowCount = Math.min(features.length, MAX_VISIBLE_ROW_COUNT);
  return (
    <View style={{ height: rowCount * ROW_HEIGHT * Math.max(1, fontScale), flexShrink: 1 }}>
      <FlashList
        data={features}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FeatureRow feature={item} onPress={() => onSelect(item)} />}
      />
    </View>
  );
}
