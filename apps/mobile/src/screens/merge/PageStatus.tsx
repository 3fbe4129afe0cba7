import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { LoadFailure } from '../../ui/LoadFailure.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { SPACE } from '../../ui/tokens.ts';
import type { Pages } from './use-pages.ts';

interface PageStatusProps {
  pages: Pick<Pages<unknown>, 'items' | 'isComplete' | 'error' | 'loadNextPage'>;
  /** In the plural. */
  noun: string;
}

/** Ends a paged list that has more to load. */
export function PageStatus({ pages, noun }: PageStatusProps): ReactNode {
  const { items, isComplete, error, loadNextPage } = pages;
  if (isComplete) return null;
  return (
    <View style={items && styles.belowItems}>
      {error === null ? (
        <Card>
          <SkeletonRows label={`Loading ${noun}`} rowCount={items ? 1 : 4} />
        </Card>
      ) : (
        <LoadFailure title={`The ${noun} didn’t load.`} error={error} onRetry={loadNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ belowItems: { paddingTop: SPACE.sm } });
