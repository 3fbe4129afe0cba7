import {
  isPasswordLongEnough,
  MIN_PASSWORD_LENGTH,
} from '@offline-mapper/core/map-catalog/protect-map.ts';
import { findNameProblem, MAX_NAME_LENGTH } from '@offline-mapper/core/model/name.ts';

/** The settings as the user has entered them so far. */
export interface SettingsDraft {
  /** Null follows the name of the first file. */
  name: string | null;
  detailIndex: number;
  isProtected: boolean;
  password: string;
  repeatedPassword: string;
}

export const EMPTY_DRAFT: SettingsDraft = {
  name: null,
  detailIndex: 0,
  isProtected: false,
  password: '',
  repeatedPassword: '',
};

export type DraftErrors = Partial<Record<'name' | 'password' | 'repeatedPassword', string>>;

const NAME_ERRORS = {
  empty: 'Enter a name.',
  tooLong: `Use at most ${MAX_NAME_LENGTH} characters.`,
};

/** Turns "north_field.tif" into "North field". */
export function suggestName(fileName: string): string {
  const words = fileName
    .replace(/\.[^.]*$/, '')
    .replaceAll('_', ' ')
    .trim();
  return (words.charAt(0).toUpperCase() + words.slice(1)).slice(0, MAX_NAME_LENGTH);
}

export function findDraftErrors(name: string, draft: SettingsDraft): DraftErrors {
  const errors: DraftErrors = {};
  const nameProblem = findNameProblem(name);
  if (nameProblem !== null) errors.name = NAME_ERRORS[nameProblem];
  if (!draft.isProtected) return errors;
  if (!isPasswordLongEnough(draft.password))
    errors.password = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  else if (draft.repeatedPassword !== draft.password)
    errors.repeatedPassword = 'The passwords differ.';
  return errors;
}
