import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { findFeatureAuthors } from '@offline-mapper/core/storage/feature-authors.ts';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncValue } from '../../../hooks/use-async-value.ts';
import { useStorage } from '../../../state/app-context.ts';
import { formatDateTime } from '../../../text/dates.ts';
import { DetailRow } from '../../../ui/DetailRow.tsx';
import { useIsLargeText } from '../../../ui/primitives.ts';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';

interface HistoryRowProps {
  label: string;
  timeMs: number;
  author: string | null | undefined;
  isLast: boolean;
}

function HistoryRow({ label, timeMs, author, isLast }: HistoryRowProps): ReactNode {
  const textAlign = useIsLargeText() ? 'left' : 'right';
  return (
    <DetailRow label={label} isLast={isLast}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" selectable style={{ textAlign }}>
          {formatDateTime(timeMs)}
        </Text>
        {author ? (
          <Text variant="caption" color="textSecondary" style={{ textAlign }}>
            {`by ${author}`}
          </Text>
        ) : null}
      </View>
    </DetailRow>
  );
}

/** When a feature was added and last changed, and by whom. */
export function HistoryRows({ feature }: { feature: Feature }): ReactNode {
  const storage = useStorage();
  // Depends on the whole feature, so that an edit loads the authors again.
  const { value: authors } = useAsyncValue(
    useCallback(() => findFeatureAuthors(storage, feature.id), [storage, feature]),
  );
  const { createdAtMs, updatedAtMs } = feature;
  const isChanged = updatedAtMs !== createdAtMs || authors?.updatedBy !== authors?.createdBy;
  return (
    <>
      <HistoryRow
        label="Added"
        timeMs={createdAtMs}
        author={authors?.createdBy}
        isLast={!isChanged}
      />
      {isChanged && (
        <HistoryRow label="Last changed" timeMs={updatedAtMs} author={authors?.updatedBy} isLast />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1, paddingVertical: SPACE.sm },
});
