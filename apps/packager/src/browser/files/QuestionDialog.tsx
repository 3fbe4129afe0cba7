import type { ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';
import type { ReactNode } from 'react';
import { Dialog } from '../ui/Dialog.tsx';
import { ChoiceList, type Choice } from './ChoiceList.tsx';
import { ColumnQuestion } from './ColumnQuestion.tsx';
import { CrsQuestion } from './CrsQuestion.tsx';
import type { QuestionProps } from './question-props.ts';

export const QUESTION_TITLES: Record<ReadQuestion['kind'], string> = {
  sourceCrs: 'Which coordinate system?',
  encoding: 'Which text looks right?',
  coordinateColumns: 'Which columns hold the position?',
  dateOrder: 'How are the dates written?',
  decimalSeparator: 'How are the numbers written?',
};

const VALUE_CHOICES: Record<'dateOrder' | 'decimalSeparator', Choice[]> = {
  dateOrder: [
    { title: 'Day first', caption: '01/02/2024 is 1 February', answers: { dateOrder: 'dayFirst' } },
    {
      title: 'Month first',
      caption: '01/02/2024 is January 2',
      answers: { dateOrder: 'monthFirst' },
    },
  ],
  decimalSeparator: [
    {
      title: 'Decimal point',
      caption: '1.500 is one and a half',
      answers: { decimalSeparator: '.' },
    },
    {
      title: 'Decimal comma',
      caption: '1,500 is one and a half',
      answers: { decimalSeparator: ',' },
    },
  ],
};

function Question(props: QuestionProps): ReactNode {
  const { fileName, question, onAnswer } = props;
  switch (question.kind) {
    case 'sourceCrs':
      return <CrsQuestion {...props} question={question} />;
    case 'coordinateColumns':
      return <ColumnQuestion {...props} question={question} />;
    case 'encoding': {
      const choices = question.options.map(({ encoding, sampleValues }) => ({
        title: sampleValues.join(', '),
        caption: encoding,
        answers: { encoding },
      }));
      return (
        <>
          <p className="secondary">The letters in {fileName} can be read in several ways.</p>
          <ChoiceList choices={choices} onAnswer={onAnswer} />
        </>
      );
    }
    default:
      return (
        <>
          <p className="secondary">
            “{question.sampleValue}” in the column “{question.columnName}” can be read in two ways.
          </p>
          <ChoiceList choices={VALUE_CHOICES[question.kind]} onAnswer={onAnswer} />
        </>
      );
  }
}

export function QuestionDialog({
  onClose,
  ...props
}: QuestionProps & { onClose: () => void }): ReactNode {
  const { kind } = props.question;
  return (
    <Dialog
      title={QUESTION_TITLES[kind]}
      className={kind === 'sourceCrs' ? 'search-dialog' : undefined}
      onClose={onClose}
    >
      <Question {...props} />
    </Dialog>
  );
}
