import type { ReadAnswers, ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';

export interface QuestionInputProps<Kind extends ReadQuestion['kind']> {
  question: ReadQuestion & { kind: Kind };
  answer: ReadAnswers;
  /** Receives an empty object while the answer is incomplete. */
  onChange: (answer: ReadAnswers) => void;
}
