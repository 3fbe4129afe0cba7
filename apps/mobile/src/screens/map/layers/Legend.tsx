import { findColorField } from '@offline-mapper/core/model/layer.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Palette from 'lucide-react-native/icons/palette';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayers } from '../../../hooks/use-entities.ts';
import { MapChip } from '../../../map/controls/MapChip.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStylesHook } from '../../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SPACE } from '../../../ui/tokens.ts';
import { ChoiceLegend } from '../../layer/ChoiceLegend.tsx';
import { useOpenProject } from '../project-context.ts';

const MAX_HEIGHT_FRACTION = 0.25;

/** Explains the visible layers that are coloured by a choice field. */
export function Legend(): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const entries = useLayers(useOpenProject().projectId).flatMap((layer) => {
    const field = findColorField(layer);
    return layer.isVisible && field ? [{ layer, field }] : [];
  });
  if (entries.length === 0) return null;
  return (
    <View style={styles.container}>
      <MapChip
        label="Legend"
        accessibilityLabel={isExpanded ? 'Hide legend' : 'Show legend'}
        leading={<Icon icon={Palette} size={16} />}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ScrollView style={[styles.card, { maxHeight }]} contentContainerStyle={styles.content}>
          {entries.map(({ layer, field }) => (
            <View key={layer.id} style={styles.entry}>
              <Text variant="captionStrong" numberOfLines={2}>
                {`${layer.name} · ${field.label}`}
              </Text>
              <ChoiceLegend layer={layer} />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    container: { alignItems: 'flex-start', pointerEvents: 'box-none' },
    card: {
      flexGrow: 0,
      width: 220,
      marginTop: SPACE.xs,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    content: { padding: SPACE.md, gap: SPACE.md },
    entry: { gap: SPACE.xs },
  }),
);
