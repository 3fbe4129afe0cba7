import { type } from 'arktype';
import { AppError } from './errors.ts';

export const MAX_NAME_LENGTH = 80;

const nameSchema = type('string.trim').to(`1 <= string <= ${MAX_NAME_LENGTH}`);

export type NameProblem = 'empty' | 'tooLong';

/** Checks the name of a map, project, layer, field or track. */
export function findNameProblem(text: string): NameProblem | null {
  if (!(nameSchema(text) instanceof type.errors)) return null;
  return text.trim() === '' ? 'empty' : 'tooLong';
}

/** Returns the trimmed name, or throws `invalidInput`. */
export function parseName(text: string): string {
  const name = nameSchema(text);
  if (name instanceof type.errors) {
    throw new AppError(
      { code: 'invalidInput' },
      `name must have 1 to ${MAX_NAME_LENGTH} characters, received ${text.trim().length}`,
    );
  }
  return name;
}

/** Cuts a name from a file to `maxLength` without splitting a surrogate pair. */
export function toImportedName(name: string, maxLength = MAX_NAME_LENGTH): string {
  const words = name.replace(/\s+/g, ' ').trim();
  return words.slice(0, maxLength).replace(/[\ud800-\udbff ]$/, '') || 'Imported';
}
