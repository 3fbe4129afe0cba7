import type { PurgeOptions } from '@offline-mapper/core/storage/purge.ts';
import { useState, type ReactNode } from 'react';
import { useSheetAction } from '../../hooks/use-action.ts';
import { useSheets } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';

interface PurgeSheetProps {
  title: string;
  message: string;
  purge: (options: PurgeOptions) => Promise<void>;
}

/** Confirms a purge and shows its progress. Once it has begun, the sheet cannot be closed. */
export function PurgeSheet({ title, message, purge }: PurgeSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  const [fraction, setFraction] = useState(0);
  const { run, isRunning, error } = useSheetAction(() => {
    setFraction(0);
    return purge({ onProgress: setFraction });
  });
  return (
    <Sheet
      title={title}
      onClose={isRunning ? null : hideSheet}
      footer={
        <ButtonRow>
          <Button
            label={error === null ? 'Cancel' : 'Close'}
            isDisabled={isRunning}
            onPress={hideSheet}
          />
          <Button label="Delete for good" variant="danger" isBusy={isRunning} onPress={run} />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {isRunning && <ProgressBar label="Deleting" fraction={fraction} />}
      <ErrorNotice error={error} />
    </Sheet>
  );
}
