import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { useColors } from '../../ui/theme.ts';
import { SPACE } from '../../ui/tokens.ts';
import type { Pages } from './use-pages.ts';

type PageStatusProps = Pick<Pages<unknown>, 'isComplete' | 'error' | 'loadNextPage'>;

/** Ends a paged list that has more to load. */
export function PageStatus({ isComplete, error, loadNextPage }: PageStatusProps): ReactNode {
  const colors = useColors();
  if (isComplete) return null;
  return (
    <View style={styles.status}>
      <ErrorNotice error={error} />
      {error === null ? (
        <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />
      ) : (
        <Button label="Load again" onPress={loadNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { paddingVertical: SPACE.lg, gap: SPACE.md } });
