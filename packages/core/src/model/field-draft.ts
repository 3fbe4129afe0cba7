import { findLabelProblem, isLabelStored, type LabelProblem } from './field-rules.ts';
import type { Choice, Field, FieldType, Prefill } from './field.ts';
import { formatFieldText, parseFieldText, type FieldProblem } from './form.ts';
import type { FieldTemplate } from './layer-template.ts';
import { PREFILL_KINDS } from './prefill.ts';

/** A field while it is edited. It keeps what was typed for other types until it is saved. */
export interface FieldDraft extends Omit<Field, 'prefill'> {
  prefillKind: Prefill['kind'];
  defaultTexts: Partial<Record<FieldType, string>>;
}

export type DefaultValueProblem = FieldProblem | { reason: 'missing' };

export interface FieldDraftResult {
  /** Can be saved when `isValid` is true. */
  field: Field;
  isValid: boolean;
  labelProblem: LabelProblem | null;
  /** By choice id. */
  choiceProblems: Record<string, LabelProblem>;
  isChoiceMissing: boolean;
  defaultValueProblem: DefaultValueProblem | null;
}

export function toFieldDraft(field: Field): FieldDraft {
  const { prefill, ...definition } = field;
  const defaultTexts =
    prefill.kind === 'value' ? { [field.type]: formatFieldText(field, prefill.value) } : {};
  return { ...definition, prefillKind: prefill.kind, defaultTexts };
}

/** Returns the draft's prefill kind, or `none` when its current type does not offer that kind. */
export function getPrefillKind({ type, prefillKind }: FieldDraft): Prefill['kind'] {
  return PREFILL_KINDS[type].includes(prefillKind) ? prefillKind : 'none';
}

function parsePrefill(
  draft: FieldDraft,
  field: Field,
): { prefill: Prefill } | { problem: DefaultValueProblem } {
  const kind = getPrefillKind(draft);
  if (kind !== 'value') return { prefill: { kind } };
  const result = parseFieldText(field, draft.defaultTexts[draft.type] ?? '');
  if ('problem' in result) return result;
  if (result.value === null) return { problem: { reason: 'missing' } };
  return { prefill: { kind, value: result.value } };
}

function findChoiceProblems(
  choices: readonly Choice[],
  storedChoices: readonly Choice[],
): Record<string, LabelProblem> {
  const problems: Record<string, LabelProblem> = {};
  for (const choice of choices) {
    const problem = isLabelStored(choice, storedChoices) ? null : findLabelProblem(choice, choices);
    if (problem !== null) problems[choice.id] = problem;
  }
  return problems;
}

/** Checks `draft` against the layer's `storedFields`. A new choice that is blank is left out. */
export function parseFieldDraft(
  draft: FieldDraft,
  storedFields: readonly Field[],
): FieldDraftResult {
  const { id, label, type, isRequired } = draft;
  const storedChoices = storedFields.find((field) => field.id === id)?.choices ?? [];
  const isKept = (choice: Choice): boolean =>
    choice.label.trim() !== '' || storedChoices.some((stored) => stored.id === choice.id);
  const choices = type === 'choice' ? draft.choices.filter(isKept) : [];
  const field: Field = { id, label, type, isRequired, choices, prefill: { kind: 'none' } };

  const labelProblem = isLabelStored(field, storedFields)
    ? null
    : findLabelProblem(field, storedFields);
  const choiceProblems = findChoiceProblems(choices, storedChoices);
  const isChoiceMissing = type === 'choice' && choices.length === 0;
  const areChoicesValid = !isChoiceMissing && Object.keys(choiceProblems).length === 0;
  const prefillResult = parsePrefill(draft, field);
  return {
    field: 'prefill' in prefillResult ? { ...field, ...prefillResult } : field,
    isValid: labelProblem === null && areChoicesValid && 'prefill' in prefillResult,
    labelProblem,
    choiceProblems,
    isChoiceMissing,
    defaultValueProblem: 'problem' in prefillResult ? prefillResult.problem : null,
  };
}

/** Describes a field of a layer that is not stored yet. The prefill is left out. */
export function toFieldTemplate({ label, type, choices, isRequired }: Field): FieldTemplate {
  const choiceLabels = choices.map((choice) => choice.label.trim());
  return { label: label.trim(), type, isRequired, choices: choiceLabels };
}
