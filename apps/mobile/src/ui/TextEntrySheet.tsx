import { useState, type ReactNode } from 'react';
import { useSheetAction } from '../hooks/use-action.ts';
import { useSheets } from '../state/app-context.ts';
import { Button } from './Button.tsx';
import { ButtonRow } from './ButtonRow.tsx';
import { ErrorNotice } from './ErrorNotice.tsx';
import { Sheet } from './Sheet.tsx';
import { TextField } from './TextField.tsx';

interface TextEntrySheetProps {
  title: string;
  label: string;
  initialText: string;
  /** The return key then adds a line. Otherwise it saves, and typing replaces `initialText`. */
  isMultiline?: boolean;
  /** Returns the message for an invalid text, or null. */
  describeProblem: (text: string) => string | null;
  onSave: (text: string) => unknown;
}

/** Asks for one text, and stays open with it when saving fails. */
export function TextEntrySheet({
  title,
  label,
  initialText,
  isMultiline = false,
  describeProblem,
  onSave,
}: TextEntrySheetProps): ReactNode {
  const { hideSheet } = useSheets();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useSheetAction(() => onSave(text));
  const problem = describeProblem(text);

  function submitText(): void {
    setIsSubmitted(true);
    if (problem === null) save.run();
  }

  return (
    <Sheet
      title={title}
      // A stray tap beside the sheet must not drop typed text.
      onClose={text === initialText ? hideSheet : null}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={hideSheet} />
          <Button label="Save" variant="primary" isBusy={save.isRunning} onPress={submitText} />
        </ButtonRow>
      }
    >
      <TextField
        label={label}
        value={text}
        error={isSubmitted ? problem : null}
        autoFocus
        multiline={isMultiline}
        selectTextOnFocus={!isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        onChangeText={setText}
        onSubmitEditing={isMultiline ? undefined : submitText}
      />
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}
