import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import type { Message } from '../../text/errors.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { PlainDataButton } from '../merge/PlainDataButton.tsx';
import { ImportPage } from './ImportPage.tsx';

interface FailureStepProps {
  message: Message;
  hasAnswers: boolean;
  onBack: () => void;
  /** Null when reading the same file again cannot help. */
  onRetry: (() => void) | null;
  onPickFile: () => void;
  /** For a project file that cannot be merged, but whose layers can be read. */
  onImportAsData?: () => void;
}

export function FailureStep({
  message,
  hasAnswers,
  onBack,
  onRetry,
  onPickFile,
  onImportAsData,
}: FailureStepProps): ReactNode {
  return (
    <ImportPage
      onBack={onBack}
      footer={
        <>
          {onRetry ? (
            <Button label="Try again" variant="primary" onPress={onRetry} />
          ) : (
            <Button label="Choose a file" variant="primary" onPress={onPickFile} />
          )}
          {hasAnswers && <Button label="Change my answer" onPress={onBack} />}
          {onImportAsData && <PlainDataButton onPress={onImportAsData} />}
        </>
      }
    >
      <EmptyState icon={FileX} title={message.title} message={message.detail} isFailure />
    </ImportPage>
  );
}
