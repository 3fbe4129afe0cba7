import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../ui/theme.ts';
import { SPACE } from '../../ui/tokens.ts';

/** Follows a list's last item, and calls `onLoad` when the list has been scrolled near to it. */
export function NextPageLoader({ onLoad }: { onLoad: () => void }): ReactNode {
  const colors = useColors();
  const loadNextPage = useEffectEvent(onLoad);
  useEffect(() => loadNextPage(), []);
  return <ActivityIndicator aria-label="Loading more" color={colors.text} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { marginTop: SPACE.lg } });
