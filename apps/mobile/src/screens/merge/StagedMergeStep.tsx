import type { ReactNode } from 'react';
import { isEmptyMerge } from './merge-text.ts';
import { NewProjectStep } from './NewProjectStep.tsx';
import { NothingNewStep } from './NothingNewStep.tsx';
import { ReviewStep } from './ReviewStep.tsx';
import type { StagedMergeProps } from './use-apply-merge.ts';

export function StagedMergeStep(props: StagedMergeProps): ReactNode {
  if (props.review.isNewProject) return <NewProjectStep {...props} />;
  return isEmptyMerge(props.review) ? <NothingNewStep {...props} /> : <ReviewStep {...props} />;
}
