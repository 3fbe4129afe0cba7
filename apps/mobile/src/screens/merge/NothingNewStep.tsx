import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { SubmitFooter } from '../../ui/SubmitFooter.tsx';
import { ImportPage } from '../import/ImportPage.tsx';
import { describeSkippedTables } from './merge-text.ts';
import { PlainDataButton } from './PlainDataButton.tsx';
import { isBlockedByDraft, UnsavedWorkButton, UnsavedWorkNotice } from './UnsavedWork.tsx';
import { useApplyMerge, type StagedMergeProps } from './use-apply-merge.ts';

export function NothingNewStep(props: StagedMergeProps): ReactNode {
  const { review, onBack, onImportAsData } = props;
  const { skippedTableNames, file } = review;
  // The file can still carry deletions of things that this device never had.
  const merge = useApplyMerge(props);
  const source = file.sentBy === null ? 'this file' : `this file from ${file.sentBy}`;
  return (
    <ImportPage
      title="Merge changes"
      onBack={onBack}
      footer={
        isBlockedByDraft(review, merge) ? (
          <>
            <UnsavedWorkNotice />
            <UnsavedWorkButton review={review} />
          </>
        ) : (
          <>
            {skippedTableNames.length > 0 && (
              <>
                <Notice tone="warning" {...describeSkippedTables(skippedTableNames)} />
                <PlainDataButton onPress={onImportAsData} />
              </>
            )}
            <SubmitFooter
              label={merge.error === null ? 'Open project' : 'Try again'}
              action={merge}
            />
          </>
        )
      }
    >
      <EmptyState
        icon={CheckCheck}
        title="Nothing new"
        message={`“${file.projectName}” already has every change in ${source}.`}
      />
    </ImportPage>
  );
}
