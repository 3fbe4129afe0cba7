import { countNewItems, type NewItemCounts } from '@offline-mapper/core/merge/count-new-items.ts';
import { useCallback, type ReactNode } from 'react';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';
import { PageScrollView } from '../../ui/Page.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { SubmitFooter } from '../../ui/SubmitFooter.tsx';
import { ImportPage } from '../import/ImportPage.tsx';
import { BaseMapRow, LayersRow, SenderRow } from './FileDetails.tsx';
import { PlainDataButton } from './PlainDataButton.tsx';
import { ReviewNotices } from './ReviewNotices.tsx';
import {
  createFigure,
  listAttachmentFigures,
  SummaryCard,
  type SummaryFigure,
} from './SummaryCard.tsx';
import { useApplyMerge, type StagedMergeProps } from './use-apply-merge.ts';

function listDataFigures({ featureCount, trackCount }: NewItemCounts): SummaryFigure[] {
  const features = createFigure(featureCount, 'Feature');
  return trackCount > 0 ? [features, createFigure(trackCount, 'Track')] : [features];
}

/** Previews a project that this device lacks, or a separate copy of one that it has. */
export function NewProjectStep(props: StagedMergeProps): ReactNode {
  const { review, onBack, onImportAsData } = props;
  const { file } = review;
  const storage = useStorage();
  const importAction = useApplyMerge(props);
  const label = file.isKnownProject ? 'Create separate copy' : 'Import project';
  const { value: counts } = useAsyncValue(
    useCallback(() => countNewItems(storage, review), [storage, review]),
  );
  const figures = [...(counts ? listDataFigures(counts) : []), ...listAttachmentFigures(review)];
  return (
    <ImportPage
      title={file.isKnownProject ? 'Separate copy' : 'Import project'}
      onBack={onBack}
      footer={
        <SubmitFooter
          label={importAction.error === null ? label : 'Try again'}
          action={importAction}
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
