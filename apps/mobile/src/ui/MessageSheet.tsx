import type { ReactNode } from 'react';
import { useSheets } from '../state/app-context.ts';
import { Button } from './Button.tsx';
import { ButtonRow } from './ButtonRow.tsx';
import { Notice } from './Notice.tsx';
import { Sheet } from './Sheet.tsx';
import type { Message } from '../text/errors.ts';

interface MessageSheetProps {
  title: string;
  tone: 'warning' | 'danger';
  message: Message;
  /** The way forward. It runs after the sheet has closed. */
  action?: { label: string; onPress: () => void };
  dismissLabel?: string;
  /** True when closing loses work, so that only the labelled button does it. */
  isDismissExplicit?: boolean;
}

/** Says why something did not happen, and offers the next step. */
export function MessageSheet({
  title,
  tone,
  message,
  action,
  dismissLabel = 'Not now',
  isDismissExplicit,
}: MessageSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  return (
    <Sheet
      title={title}
      onClose={isDismissExplicit ? null : hideSheet}
      footer={
        <ButtonRow>
          <Button label={action ? dismissLabel : 'OK'} onPress={hideSheet} />
          {action && (
            <Button
              label={action.label}
              variant="primary"
              onPress={() => {
                hideSheet();
                action.onPress();
              }}
            />
          )}
        </ButtonRow>
      }
    >
      <Notice tone={tone} {...message} />
    </Sheet>
  );
}
