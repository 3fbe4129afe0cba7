import { getFailure } from '@offline-mapper/core/model/errors.ts';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/context.ts';
import { useAppContext } from '../../state/app-context.ts';
import { describeError } from '../../text/errors.ts';
import { FailureStep } from './FailureStep.tsx';
import { createImportSession } from './import-session.ts';
import { describeEmptyDataset } from './import-text.ts';
import { PreviewStep } from './preview/PreviewStep.tsx';
import type { TargetChoice } from './preview/use-import-target.ts';
import { ProgressStep } from './ProgressStep.tsx';
import { QuestionStep } from './questions/QuestionStep.tsx';
import { useDataImport } from './use-data-import.ts';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { file, ...defaultTarget } = route.params;
  const services = useServices();
  const { diagnostics } = useAppContext();
  const { pickData } = useDataImport();
  const [choice, setChoice] = useState<TargetChoice>(defaultTarget);
  const session = useMemo(
    () => createImportSession(services, diagnostics, file),
    [services, diagnostics, file],
  );
  const { step, answered, readFile, answerQuestion, reopenQuestion, close } = useStore(session);

  useEffect(() => {
    readFile();
    return () => void close();
  }, [readFile, close]);

  // A repeated question already has an entry, which is not the previous question.
  const previousIndex = answered
    .map(({ question }) => step.kind !== 'question' || question.kind !== step.question.kind)
    .lastIndexOf(true);

  function goBack(): void {
    if (previousIndex < 0) navigation.goBack();
    else reopenQuestion(previousIndex);
  }

  const failureProps = {
    hasAnswers: answered.length > 0,
    onBack: goBack,
    onPickFile: () => pickData(defaultTarget),
  };

  switch (step.kind) {
    case 'copying':
    case 'reading':
      return <ProgressStep fileName={file.name} step={step} onCancel={goBack} />;
    case 'question':
      return (
        <QuestionStep
          key={step.question.kind}
          fileName={file.name}
          step={step}
          isFirst={previousIndex < 0}
          onAnswer={answerQuestion}
          onBack={goBack}
        />
      );
    case 'failure': {
      const canRetry = step.hasCopy && getFailure(step.error)?.code === 'storageFull';
      return (
        <FailureStep
          {...failureProps}
          message={describeError(step.error)}
          onRetry={canRetry ? readFile : null}
        />
      );
    }
    case 'dataset': {
      const { dataset } = step;
      if (dataset.bounds === null)
        return (
          <FailureStep {...failureProps} message={describeEmptyDataset(dataset)} onRetry={null} />
        );
      return (
        <PreviewStep
          fileName={file.name}
          dataset={dataset}
          bounds={dataset.bounds}
          choice={choice}
          answered={answered}
          onChangeChoice={(changes) => setChoice({ ...choice, ...changes })}
          onReopenQuestion={reopenQuestion}
          onBack={goBack}
        />
      );
    }
  }
}
