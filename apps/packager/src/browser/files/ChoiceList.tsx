import type { ReadAnswers } from '@offline-mapper/core/formats/reading/questions.ts';
import { ChevronRight, Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { ListMessage } from './ListMessage.tsx';

export interface Choice {
  title: string;
  caption: string;
  answers: ReadAnswers;
}

interface ChoiceListProps {
  choices: Choice[];
  emptyText?: string;
  onAnswer: (answers: ReadAnswers) => void;
}

export function ChoiceList({ choices, emptyText, onAnswer }: ChoiceListProps): ReactNode {
  return (
    <div className="entries">
      {choices.map(({ title, caption, answers }, index) => (
        <button key={index} type="button" className="entry" onClick={() => onAnswer(answers)}>
          <span className="row-text">
            <strong>{title}</strong>
            <span className="caption">{caption}</span>
          </span>
          <ChevronRight size={20} className="secondary" />
        </button>
      ))}
      {choices.length === 0 && emptyText && <ListMessage icon={Search} text={emptyText} />}
    </div>
  );
}
