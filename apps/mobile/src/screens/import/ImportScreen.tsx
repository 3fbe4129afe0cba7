import { getFailure, type Failure } from '@offline-mapper/core/model/errors.ts';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/context.ts';
import { useAppContext } from '../../state/app-context.ts';
import { describeError } from '../../text/errors.ts';
import { KnownProjectStep } from '../merge/KnownProjectStep.tsx';
import { StagedMergeStep } from '../merge/StagedMergeStep.tsx';
import { FailureStep } from './FailureStep.tsx';
import { createImportSession } from './import-session.ts';
import { describeEmptyDataset } from './import-text.ts';
import { PreviewStep } from './preview/PreviewStep.tsx';
import type { TargetChoice } from './preview/use-import-target.ts';
import { ProgressStep } from './ProgressStep.tsx';
import { QuestionStep } from './questions/QuestionStep.tsx';
import { useDataImport } from './use-data-import.ts';

type FailureCode = Failure['code'] | undefined;

const RETRYABLE_CODES: readonly FailureCode[] = [
  'storageFull',
  'ioError',
  'insufficientSpace',
  'trackRecording',
];

/** These failures leave a project file readable as a plain GeoPackage. */
const UNMERGEABLE_CODES: readonly FailureCode[] = [
  'projectFileTooNew',
  'projectFileReprojected',
  'invalidExternalEdit',
];

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { file, ...defaultTarget } = route.params;
  const services = useServices();
  const appContext = useAppContext();
  const { pickData } = useDataImport();
  const [choice, setChoice] = useState<TargetChoice>(defaultTarget);
  const session = useMemo(
    () => createImportSession(services, appContext, file),
    [services, appContext, file],
  );
  const { step, mode, answered, readFile, chooseMode, answerQuestion, reopenQuestion, close } =
    useStore(session);

  useEffect(() => {
    readFile();
    return () => void close();
  }, [readFile, close]);

  // A repeated question already has an entry, which is not the previous question.
  const previousIndex = answered
    .map(({ question }) => step.kind !== 'question' || question.kind !== step.question.kind)
    .lastIndexOf(true);

  function goBack(): void {
    if (previousIndex >= 0) reopenQuestion(previousIndex);
    else if (mode !== null) chooseMode(null);
    else navigation.goBack();
  }

  const failureProps = {
    hasAnswers: answered.length > 0 || mode !== null,
    onBack: goBack,
    onPickFile: () => pickData(defaultTarget),
  };

  switch (step.kind) {
    case 'copying':
    case 'reading':
    case 'comparing':
      return <ProgressStep fileName={file.name} step={step} onCancel={goBack} />;
    case 'knownProject':
      return <KnownProjectStep file={step.summary} onChoose={chooseMode} onBack={goBack} />;
    case 'stagedMerge':
      return (
        <StagedMergeStep
          key={step.review.mergeKey}
          file={step.file}
          review={step.review}
          onBack={goBack}
          onStageAgain={readFile}
          onImportAsData={() => chooseMode('data')}
        />
      );
    case 'question':
      return (
        <QuestionStep
          key={step.question.kind}
          fileName={file.name}
          step={step}
          isFirst={previousIndex < 0 && mode === null}
          onAnswer={answerQuestion}
          onBack={goBack}
        />
      );
    case 'failure': {
      const code = getFailure(step.error)?.code;
      const canRetry = step.hasCopy && RETRYABLE_CODES.includes(code);
      return (
        <FailureStep
          {...failureProps}
          message={describeError(step.error)}
          onRetry={canRetry ? readFile : null}
          onImportAsData={UNMERGEABLE_CODES.includes(code) ? () => chooseMode('data') : undefined}
        />
      );
    }
    case 'dataset': {
      const { dataset } = step;
      if (dataset.bounds === null) {
        return (
          <FailureStep {...failureProps} message={describeEmptyDataset(dataset)} onRetry={null} />
        );
      }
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
