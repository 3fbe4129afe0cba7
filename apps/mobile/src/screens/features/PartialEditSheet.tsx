import type { ReactNode } from 'react';
import { useSheetAction } from '../../hooks/use-action.ts';
import { useSheets } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';

interface PartialEditSheetProps {
  title: string;
  message: string;
  /** What stopped the edit. */
  cause: unknown;
  onRetry: () => Promise<void>;
  onUndo?: () => Promise<void>;
}

/** Reports a bulk edit that stopped midway, and offers to finish or undo it. */
export function PartialEditSheet({
  title,
  message,
  cause,
  onRetry,
  onUndo,
}: PartialEditSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  // One action for both buttons, so that neither starts while the other runs.
  const { run, isRunning, error } = useSheetAction((perform: () => Promise<void>) => perform());
  return (
    <Sheet
      title={title}
      onClose={isRunning ? null : hideSheet}
      footer={
        <ButtonRow>
          {onUndo && <Button label="Undo" isDisabled={isRunning} onPress={() => run(onUndo)} />}
          <Button
            label="Finish the rest"
            variant="primary"
            isBusy={isRunning}
            onPress={() => run(onRetry)}
          />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">{message}</Text>
      <ErrorNotice error={error ?? cause} />
    </Sheet>
  );
}
