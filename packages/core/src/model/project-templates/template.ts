import type { Prefill } from '../field.ts';
import type { FieldTemplate, LayerTemplate } from '../layer-template.ts';
import { LAYER_COLORS } from '../layer.ts';

/** The layers that a project starts with in one field of work. */
export interface ProjectTemplate<Id extends string = string> {
  id: Id;
  name: string;
  /** One line. */
  description: string;
  layers: readonly LayerTemplate[];
}

type FieldOptions = Pick<FieldTemplate, 'isRequired' | 'prefill'>;

const [violet, blue, teal, pink, green, brown, indigo, slate] = LAYER_COLORS;

export const COLORS = { violet, blue, teal, pink, green, brown, indigo, slate };

const AUTO_NUMBER: Prefill = { kind: 'autoNumber' };

export const REQUIRED: FieldOptions = { isRequired: true };
export const REMEMBERED: FieldOptions = { prefill: { kind: 'lastValue' } };
export const NUMBERED: FieldOptions = { isRequired: true, prefill: AUTO_NUMBER };
export const TODAY: FieldOptions = { prefill: { kind: 'today' } };

export function defineText(label: string, options?: FieldOptions): FieldTemplate {
  return { label, type: 'text', ...options };
}

export function defineNumber(label: string, options?: FieldOptions): FieldTemplate {
  return { label, type: 'number', ...options };
}

export function defineDate(label: string, options?: FieldOptions): FieldTemplate {
  return { label, type: 'date', ...options };
}

export function defineChoice(
  label: string,
  choices: readonly string[],
  options?: FieldOptions,
): FieldTemplate {
  return { label, type: 'choice', choices, ...options };
}

export const NOTES = defineText('Notes');

export const CONDITION = defineChoice('Condition', ['Good', 'Fair', 'Poor', 'Critical']);

export const SEVERITY = defineChoice('Severity', ['Low', 'Medium', 'High', 'Critical'], REQUIRED);
