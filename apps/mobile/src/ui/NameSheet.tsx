import type { ReactNode } from 'react';
import { describeNameProblem } from '../text/errors.ts';
import { TextEntrySheet } from './TextEntrySheet.tsx';

interface NameSheetProps {
  title: string;
  initialName: string;
  onSave: (name: string) => unknown;
}

export function NameSheet({ title, initialName, onSave }: NameSheetProps): ReactNode {
  return (
    <TextEntrySheet
      title={title}
      label="Name"
      initialText={initialName}
      describeProblem={describeNameProblem}
      onSave={onSave}
    />
  );
}
