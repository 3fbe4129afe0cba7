import type { ReactNode } from 'react';
import type { Action } from '../hooks/use-action.ts';
import { Button } from './Button.tsx';
import { ErrorNotice } from './ErrorNotice.tsx';
import { Text } from './Text.tsx';

interface SubmitFooterProps {
  label: string;
  action: Action<[]>;
  /** True while an input shows an error, which may be scrolled out of view. */
  hasInputError: boolean;
}

/** The footer of a long form: its main button, and why pressing it had no effect. */
export function SubmitFooter({ label, action, hasInputError }: SubmitFooterProps): ReactNode {
  return (
    <>
      <ErrorNotice error={action.error} />
      {hasInputError && (
        <Text variant="caption" color="danger" isCentered>
          Correct what is marked above first.
        </Text>
      )}
      <Button
        label={label}
        variant="primary"
        isBusy={action.isRunning}
        onPress={() => action.run()}
      />
    </>
  );
}
