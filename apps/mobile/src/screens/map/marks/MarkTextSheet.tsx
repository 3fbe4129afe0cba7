import { MAX_MARK_TEXT_LENGTH } from '@offline-mapper/core/model/mark.ts';
import { useState, type ReactNode } from 'react';
import { useSheetAction } from '../../../hooks/use-action.ts';
import { useSheets } from '../../../state/app-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { ErrorNotice } from '../../../ui/ErrorNotice.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { TextField } from '../../../ui/TextField.tsx';

function describeTextProblem(text: string): string | null {
  const { length } = text.trim();
  if (length === 0) return 'Enter the text to show on the map.';
  return length > MAX_MARK_TEXT_LENGTH ? `Use at most ${MAX_MARK_TEXT_LENGTH} characters.` : null;
}

interface MarkTextSheetProps {
  /** Empty for a new mark. */
  initialText: string;
  onSave: (text: string) => Promise<void>;
}

export function MarkTextSheet({ initialText, onSave }: MarkTextSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isChanged = text !== initialText;
  const save = useSheetAction(() => isChanged && onSave(text));
  const problem = describeTextProblem(text);

  function submitText(): void {
    setIsSubmitted(true);
    if (problem === null) save.run();
  }

  return (
    <Sheet
      title={initialText === '' ? 'Add text' : 'Edit text'}
      onClose={isChanged ? null : hideSheet}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={hideSheet} />
          <Button label="Save" variant="primary" isBusy={save.isRunning} onPress={submitText} />
        </ButtonRow>
      }
    >
      <TextField
        label="Text on the map"
        value={text}
        error={isSubmitted ? problem : null}
        multiline
        autoFocus
        onChangeText={setText}
      />
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}
