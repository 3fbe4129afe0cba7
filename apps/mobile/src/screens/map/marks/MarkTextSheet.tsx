import { MAX_MARK_TEXT_LENGTH } from '@offline-mapper/core/model/mark.ts';
import type { ReactNode } from 'react';
import { TextEntrySheet } from '../../../ui/TextEntrySheet.tsx';

function describeTextProblem(text: string): string | null {
  const { length } = text.trim();
  if (length === 0) return 'Enter the text to show on the map.';
  return length > MAX_MARK_TEXT_LENGTH ? `Use ${MAX_MARK_TEXT_LENGTH} characters or fewer.` : null;
}

interface MarkTextSheetProps {
  /** Empty for a new mark. */
  initialText: string;
  /** Not called for an unchanged text, which would add an empty undo step. */
  onSave: (text: string) => Promise<void>;
}

export function MarkTextSheet({ initialText, onSave }: MarkTextSheetProps): ReactNode {
  return (
    <TextEntrySheet
      title={initialText === '' ? 'Add text' : 'Edit text'}
      label="Text on the map"
      initialText={initialText}
      isMultiline
      describeProblem={describeTextProblem}
      onSave={(text) => text !== initialText && onSave(text)}
    />
  );
}
