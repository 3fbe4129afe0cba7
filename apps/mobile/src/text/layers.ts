import type { LabelProblem } from '@offline-mapper/core/model/field-rules.ts';
import type { Field, FieldType, Prefill } from '@offline-mapper/core/model/field.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { MAX_NAME_LENGTH } from '@offline-mapper/core/model/name.ts';
import { GEOMETRY_LABELS } from './features.ts';
import { formatCount } from './numbers.ts';
import { joinPhrases } from './phrases.ts';
import { joinQuantity, type Formatter } from './quantities.ts';

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  choice: 'Choice',
};

export const PREFILL_LABELS: Record<Prefill['kind'], string> = {
  none: 'Nothing',
  value: 'Default value',
  today: 'Today’s date',
  lastValue: 'Last value',
  autoNumber: 'Next number',
};

/** Returns "400 points", "12 lines · 18.4 km" or "No polygons yet". */
export function describeLayerContent(
  { geometryType, statistics }: Layer,
  formatter: Formatter,
): string {
  const noun = GEOMETRY_LABELS[geometryType].toLowerCase();
  if (statistics.featureCount === 0) return `No ${noun}s yet`;
  const count = formatCount(statistics.featureCount, noun);
  if (geometryType === 'point') return count;
  const total =
    geometryType === 'line'
      ? formatter.formatDistance(statistics.lengthM)
      : formatter.formatArea(statistics.areaM2);
  return `${count} · ${joinQuantity(total)}`;
}

/** Returns "Text · Required · Next number" or "3 choices". */
export function describeField({ type, choices, isRequired, prefill }: Field): string {
  const parts = [
    type === 'choice' ? formatCount(choices.length, 'choice') : FIELD_TYPE_LABELS[type],
  ];
  if (isRequired) parts.push('Required');
  if (prefill.kind !== 'none') parts.push(PREFILL_LABELS[prefill.kind]);
  return joinPhrases(parts);
}

export function describeLabelProblem(problem: LabelProblem, subject: 'field' | 'choice'): string {
  switch (problem) {
    case 'empty':
      return `Enter a label for this ${subject}.`;
    case 'tooLong':
      return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
    case 'duplicate':
      return `Another ${subject} has this label.`;
  }
}
