import type { ReactNode } from 'react';
import type { Action } from '../hooks/use-action.ts';
import { Button } from './Button.tsx';
import { ErrorNotice } from './ErrorNotice.tsx';

interface SubmitFooterProps {
  label: string;
  action: Action<[]>;
}

/** The footer of a long form: its main button, and why saving failed. */
export function SubmitFooter({ label, action }: SubmitFooterProps): ReactNode {
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button
        label={label}
        variant="primary"
        isBusy={action.isRunning}
        onPress={() => action.run()}
      />
    </>
  );
}
