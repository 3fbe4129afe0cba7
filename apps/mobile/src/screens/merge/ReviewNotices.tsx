import type { MergeReview } from '@offline-mapper/core/model/merge.ts';
import type { ReactNode } from 'react';
import { formatCount } from '../../text/numbers.ts';
import { Notice } from '../../ui/Notice.tsx';
import { describeDuplicate, describeSkippedTables } from './merge-text.ts';

/** More would push the conflicts far down the page. */
const MAX_DUPLICATE_NOTICE_COUNT = 4;

export function ReviewNotices({ review }: { review: MergeReview }): ReactNode {
  const { duplicates, isEditedExternally, skippedTableNames } = review;
  const hiddenCount = duplicates.length - MAX_DUPLICATE_NOTICE_COUNT;
  return (
    <>
      {isEditedExternally && (
        <Notice
          tone="neutral"
          title="Edited in another program"
          detail="This file was changed after it was sent, for example in QGIS. Those edits are included."
        />
      )}
      {skippedTableNames.length > 0 && (
        <Notice tone="warning" {...describeSkippedTables(skippedTableNames)} />
      )}
      {duplicates.slice(0, MAX_DUPLICATE_NOTICE_COUNT).map((warning, index) => (
        <Notice key={index} tone="warning" {...describeDuplicate(warning)} />
      ))}
      {hiddenCount > 0 && (
        <Notice
          tone="warning"
          title={formatCount(hiddenCount, 'more duplicate warning')}
          detail="Check your layers and their fields after merging."
        />
      )}
    </>
  );
}
