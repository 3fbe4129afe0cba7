import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { setLayerVisible } from '@offline-mapper/core/storage/layers.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useStorage, useToasts } from '../../../state/app-context.ts';
import { describeLayerContent } from '../../../text/layers.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { LayerTile } from '../../../ui/LayerTile.tsx';
import { useIsLargeText } from '../../../ui/primitives.ts';
import { Switch } from '../../../ui/Switch.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

interface LayerRowProps {
  layer: Layer;
  isActive: boolean;
  onPress: () => void;
}

export function LayerRow({ layer, isActive, onPress }: LayerRowProps): ReactNode {
  const storage = useStorage();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { showError } = useToasts();
  return (
    <View style={styles.row}>
      <Touchable accessibilityHint="Opens the layer" onPress={onPress} style={styles.summary}>
        <LayerTile layer={layer} />
        <View style={styles.texts}>
          <View style={[styles.title, isLargeText && styles.wrappingTitle]}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {layer.name}
            </Text>
            {isActive && <Badge label="Active" />}
          </View>
          <Text variant="caption" color="textSecondary">
            {describeLayerContent(layer, formatter)}
          </Text>
        </View>
      </Touchable>
      <Switch
        label={`Show ${layer.name}`}
        isOn={layer.isVisible}
        onChange={(isOn) => void setLayerVisible(storage, layer.id, isOn).catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  summary: {
    flex: 1,
    minHeight: 64,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wrappingTitle: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
});
