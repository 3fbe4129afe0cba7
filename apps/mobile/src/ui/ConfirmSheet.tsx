import type { ReactNode } from 'react';
import { useSheetAction } from '../hooks/use-action.ts';
import { useSheets } from '../state/app-context.ts';
import { Button } from './Button.tsx';
import { ButtonRow } from './ButtonRow.tsx';
import { ErrorNotice } from './ErrorNotice.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this succeeds, and shows the error when it fails. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
}: ConfirmSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  const confirm = useSheetAction(onConfirm);
  return (
    <Sheet
      title={title}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} onPress={hideSheet} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={confirm.isRunning}
            onPress={() => confirm.run()}
          />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">{message}</Text>
      <ErrorNotice error={confirm.error} />
    </Sheet>
  );
}
