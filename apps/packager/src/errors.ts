import type { ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';

/** An input that cannot be used. `message` is written for users, names the file and says what to do. */
export class InputError extends Error {}

/** An input that can be read once `question` is answered. */
export class AmbiguousInputError extends Error {
  readonly fileName: string;
  readonly question: ReadQuestion;

  constructor(fileName: string, question: ReadQuestion) {
    super(`answers.${question.kind} is required for ${fileName}`);
    this.fileName = fileName;
    this.question = question;
  }
}
