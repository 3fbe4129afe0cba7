import type { ReadAnswers, ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';

export interface QuestionProps<Kind extends ReadQuestion['kind'] = ReadQuestion['kind']> {
  fileName: string;
  question: ReadQuestion & { kind: Kind };
  isForImagery: boolean;
  onAnswer: (answers: ReadAnswers) => void;
}
