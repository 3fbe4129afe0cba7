import type { ReactNode } from 'react';
import { useSheets } from '../state/app-context.ts';
import { Button } from '../ui/Button.tsx';
import { ButtonRow } from '../ui/ButtonRow.tsx';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';
import { Sheet } from '../ui/Sheet.tsx';

interface RetrySheetProps {
  title: string;
  error: unknown;
  discardLabel: string;
  onDiscard?: () => void;
  onRetry: () => void;
}

/** Holds a capture that could not be stored. Only its two buttons close it. */
export function RetrySheet({
  title,
  error,
  discardLabel,
  onDiscard,
  onRetry,
}: RetrySheetProps): ReactNode {
  const { hideSheet } = useSheets();

  function closeSheet(onClosed: (() => void) | undefined): void {
    hideSheet();
    onClosed?.();
  }

  return (
    <Sheet
      title={title}
      onClose={null}
      footer={
        <ButtonRow>
          <Button label={discardLabel} onPress={() => closeSheet(onDiscard)} />
          <Button label="Try again" variant="primary" onPress={() => closeSheet(onRetry)} />
        </ButtonRow>
      }
    >
      <ErrorNotice error={error} />
    </Sheet>
  );
}
