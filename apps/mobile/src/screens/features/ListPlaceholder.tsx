import FunnelX from 'lucide-react-native/icons/funnel-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { GEOMETRY_ICONS } from '../../ui/LayerTile.tsx';
import { useColors } from '../../ui/theme.ts';
import { SPACE } from '../../ui/tokens.ts';
import type { QueryProps } from './query-props.ts';

interface ListPlaceholderProps extends QueryProps {
  isLoading: boolean;
  error: unknown;
}

/** Stands in for the rows while they load, when they fail to, and when there are none. */
export function ListPlaceholder({
  layer,
  query,
  onChange,
  isLoading,
  error,
}: ListPlaceholderProps): ReactNode {
  const colors = useColors();
  if (error !== null) {
    return (
      <View style={styles.failure}>
        <ErrorNotice error={error} />
        <Button label="Try again" onPress={() => onChange({ ...query })} />
      </View>
    );
  }
  if (isLoading) {
    return (
      <ActivityIndicator aria-label="Loading features" color={colors.text} style={styles.spinner} />
    );
  }
  return layer.statistics.featureCount === 0 ? (
    <EmptyState
      icon={GEOMETRY_ICONS[layer.geometryType]}
      title="Nothing in this layer yet."
      message="Add features on the map, import a file, or choose another layer above."
    />
  ) : (
    <EmptyState
      icon={FunnelX}
      title="Nothing matches."
      message="Remove a filter or choose another layer."
    />
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACE.md },
  spinner: { padding: SPACE.xxl },
});
