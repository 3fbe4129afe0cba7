import type { ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import { intersectsBounds } from '@offline-mapper/core/geo/bounds.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import { importDataset } from '@offline-mapper/core/import-export/import-dataset.ts';
import type { ReactNode } from 'react';
import { useAction } from '../../../hooks/use-action.ts';
import { useLayers } from '../../../hooks/use-entities.ts';
import { useProgressTask } from '../../../hooks/use-progress-task.tsx';
import { useServices } from '../../../services/context.ts';
import { useStorage, useToasts } from '../../../state/app-context.ts';
import { Notice } from '../../../ui/Notice.tsx';
import { PageScrollView } from '../../../ui/Page.tsx';
import { SubmitFooter } from '../../../ui/SubmitFooter.tsx';
import { describeContent, describeSkipped } from '../import-text.ts';
import { ImportPage } from '../ImportPage.tsx';
import { AnswerRows, type AnswerRowsProps } from '../questions/AnswerRows.tsx';
import { ContentRows } from './ContentRows.tsx';
import { ExtentCard } from './ExtentCard.tsx';
import { TargetRows } from './TargetRows.tsx';
import { useImportTarget, type TargetChoice } from './use-import-target.ts';
import { useShowImported } from './use-show-imported.ts';

interface PreviewStepProps extends AnswerRowsProps {
  fileName: string;
  dataset: ReadDataset;
  bounds: Bounds;
  choice: TargetChoice;
  onChangeChoice: (changes: TargetChoice) => void;
  onBack: () => void;
}

export function PreviewStep({
  fileName,
  dataset,
  bounds,
  choice,
  onChangeChoice,
  onBack,
  ...answerProps
}: PreviewStepProps): ReactNode {
  const storage = useStorage();
  const { images } = useServices();
  const { showToast } = useToasts();
  const runWithProgress = useProgressTask();
  const showImported = useShowImported();
  const target = useImportTarget(choice, dataset, bounds);
  const { project, name, map } = target;
  const isOutsideMap = map !== undefined && !intersectsBounds(map.bounds, bounds);
  const firstLayerIndex = useLayers(project?.id ?? '').length;

  const importAction = useAction(async () => {
    const destination = project ? { projectId: project.id } : { name, mapId: map?.id ?? null };
    await runWithProgress({ title: 'Importing', subtitle: fileName }, async (options) => {
      const { projectId } = await importDataset(storage, dataset, destination, {
        ...options,
        createThumbnail: images.createThumbnail,
      });
      // Still under the progress sheet, so that the preview cannot be used again.
      await showImported(projectId, bounds);
    });
    showToast({ tone: 'success', title: 'Data imported', detail: describeContent(dataset) });
  });

  return (
    <ImportPage
      onBack={onBack}
      footer={
        <SubmitFooter
          label={importAction.error === null ? 'Import' : 'Try again'}
          action={importAction}
        />
      }
    >
      <PageScrollView>
        <ExtentCard
          fileName={fileName}
          dataset={dataset}
          bounds={bounds}
          map={isOutsideMap ? undefined : map}
          firstLayerIndex={firstLayerIndex}
        />
        {isOutsideMap && (
          <Notice
            tone="warning"
            title={`This lies outside “${map.name}”`}
            detail="You can import it, but the base map won’t show there."
          />
        )}
        {dataset.skipped.map((skipped) => (
          <Notice key={skipped.reason} tone="warning" {...describeSkipped(skipped)} />
        ))}
        <TargetRows target={target} onChange={onChangeChoice} />
        <ContentRows dataset={dataset} firstLayerIndex={firstLayerIndex} />
        <AnswerRows {...answerProps} />
      </PageScrollView>
    </ImportPage>
  );
}
