import {
  parseFieldDraft,
  toFieldDraft,
  type FieldDraft,
  type FieldDraftResult,
} from '@offline-mapper/core/model/field-draft.ts';
import type { Field } from '@offline-mapper/core/model/field.ts';
import { useState } from 'react';

export interface FieldForm {
  draft: FieldDraft;
  result: FieldDraftResult;
  hasChanges: boolean;
  /** Problems are shown only after the first attempt to save. */
  isSubmitted: boolean;
  submitCount: number;
  updateDraft: (changes: Partial<FieldDraft>) => void;
  /** Shows the problems, and returns the field when there are none. */
  validateField: () => Field | null;
}

export function useFieldForm(field: Field, storedFields: readonly Field[]): FieldForm {
  const [draft, setDraft] = useState(() => toFieldDraft(field));
  const [submitCount, setSubmitCount] = useState(0);
  const result = parseFieldDraft(draft, storedFields);
  return {
    draft,
    result,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(toFieldDraft(field)),
    isSubmitted: submitCount > 0,
    submitCount,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    validateField() {
      setSubmitCount(submitCount + 1);
      return result.isValid ? result.field : null;
    },
  };
}
