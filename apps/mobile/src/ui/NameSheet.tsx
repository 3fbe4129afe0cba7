import { useState, type ReactNode } from 'react';
import { useSheetAction } from '../hooks/use-action.ts';
import { useSheets } from '../state/app-context.ts';
import { describeNameProblem } from '../text/errors.ts';
import { Button } from './Button.tsx';
import { ButtonRow } from './ButtonRow.tsx';
import { ErrorNotice } from './ErrorNotice.tsx';
import { Sheet } from './Sheet.tsx';
import { TextField } from './TextField.tsx';

interface NameSheetProps {
  title: string;
  initialName: string;
  onSave: (name: string) => unknown;
}

export function NameSheet({ title, initialName, onSave }: NameSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useSheetAction(() => onSave(name));
  const problem = describeNameProblem(name);

  function submitName(): void {
    setIsSubmitted(true);
    if (problem === null) save.run();
  }

  return (
    <Sheet
      title={title}
      // A stray tap beside the sheet must not drop typed text.
      onClose={name === initialName ? hideSheet : null}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={hideSheet} />
          <Button label="Save" variant="primary" isBusy={save.isRunning} onPress={submitName} />
        </ButtonRow>
      }
    >
      <TextField
        label="Name"
        value={name}
        error={isSubmitted ? problem : null}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}
