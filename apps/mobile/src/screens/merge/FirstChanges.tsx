import { listMergeChanges } from '@offline-mapper/core/merge/review.ts';
import type { ChangeType, MergeReview } from '@offline-mapper/core/model/merge.ts';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';
import { formatNumber } from '../../text/numbers.ts';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { ChangeRow } from './ChangeRow.tsx';
import { CHANGE_LABELS } from './merge-text.ts';

const MAX_ROW_COUNT = 3;

interface FirstChangesProps {
  review: MergeReview;
  type: ChangeType;
}

/** Lists the first few changes of one type, and links to the rest. */
export function FirstChanges({ review, type }: FirstChangesProps): ReactNode {
  const storage = useStorage();
  const navigation = useNavigation();
  const { value: changes = [], error } = useAsyncValue(
    useCallback(
      () => listMergeChanges(storage, review, { type, limit: MAX_ROW_COUNT }),
      [storage, review, type],
    ),
  );
  const count = review.changeCounts[type];
  if (changes.length === 0) return <ErrorNotice error={error} />;
  return (
    <Labeled label={CHANGE_LABELS[type]}>
      <RowGroup>
        {changes.map((change) => (
          <ChangeRow key={change.key} review={review} change={change} />
        ))}
        {count > changes.length && (
          <LinkRow
            title={`Show all ${formatNumber(count)}`}
            onPress={() => navigation.navigate('MergeChanges', { review, type })}
          />
        )}
      </RowGroup>
    </Labeled>
  );
}
