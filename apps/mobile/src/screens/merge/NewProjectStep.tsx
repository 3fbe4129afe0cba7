import type { ReactNode } from 'react';
import { PageScrollView } from '../../ui/Page.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { SubmitFooter } from '../../ui/SubmitFooter.tsx';
import { ImportPage } from '../import/ImportPage.tsx';
import { BaseMapRow, LayersRow, SenderRow } from './FileDetails.tsx';
import { PlainDataButton } from './PlainDataButton.tsx';
import { ReviewNotices } from './ReviewNotices.tsx';
import { listAttachmentFigures, SummaryCard } from './SummaryCard.tsx';
import { useApplyMerge, type StagedMergeProps } from './use-apply-merge.ts';

/** Previews a project that this device lacks, or a separate copy of one that it has. */
export function NewProjectStep(props: StagedMergeProps): ReactNode {
  const { review, onBack, onImportAsData } = props;
  const { file } = review;
  const importAction = useApplyMerge(props);
  const label = file.isKnownProject ? 'Create separate copy' : 'Import project';
  const figures = [
    { label: 'Items', count: review.changeCounts.new },
    ...listAttachmentFigures(review),
  ];
  return (
    <ImportPage
      title={file.isKnownProject ? 'Separate copy' : 'Import project'}
      onBack={onBack}
      footer={
        <SubmitFooter
          label={importAction.error === null ? label : 'Try again'}
          action={importAction}
          hasInputError={false}
        />
      }
    >
      <PageScrollView>
        <SummaryCard review={review} figures={file.isTemplate ? [] : figures} />
        <ReviewNotices review={review} />
        <RowGroup>
          <LayersRow review={review} />
          <SenderRow file={file} />
          <BaseMapRow file={file} />
        </RowGroup>
        <PlainDataButton onPress={onImportAsData} />
      </PageScrollView>
    </ImportPage>
  );
}
