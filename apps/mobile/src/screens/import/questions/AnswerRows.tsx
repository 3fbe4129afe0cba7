import type { ReactNode } from 'react';
import { Labeled } from '../../../ui/Labeled.tsx';
import { LinkRow } from '../../../ui/LinkRow.tsx';
import { RowGroup } from '../../../ui/RowGroup.tsx';
import type { AnsweredQuestion } from '../import-session.ts';
import { describeAnswer, QUESTION_LABELS } from './question-text.ts';

export interface AnswerRowsProps {
  answered: readonly AnsweredQuestion[];
  onReopenQuestion: (index: number) => void;
}

export function AnswerRows({ answered, onReopenQuestion }: AnswerRowsProps): ReactNode {
  if (answered.length === 0) return null;
  return (
    <Labeled label="Your answers">
      <RowGroup>
        {answered.map(({ question, answer }, index) => (
          <LinkRow
            key={question.kind}
            title={QUESTION_LABELS[question.kind]}
            subtitle={describeAnswer(answer)}
            onPress={() => onReopenQuestion(index)}
          />
        ))}
      </RowGroup>
    </Labeled>
  );
}
