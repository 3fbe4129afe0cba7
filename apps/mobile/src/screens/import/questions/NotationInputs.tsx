import { parseDateText, parseNumberText } from '@offline-mapper/core/formats/reading/value-text.ts';
import type { ReactNode } from 'react';
import { RadioOptions } from '../RadioOptions.tsx';
import type { QuestionInputProps } from './input-props.ts';
import {
  DATE_ORDER_LABELS,
  DECIMAL_SEPARATOR_LABELS,
  getEncodingName,
  QUESTION_LABELS,
} from './question-text.ts';

// The options spell out the month and leave out digit grouping, or they would be ambiguous too.
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});
const numberFormat = new Intl.NumberFormat(undefined, { useGrouping: false });

export function EncodingInput({
  question,
  answer,
  onChange,
}: QuestionInputProps<'encoding'>): ReactNode {
  return (
    <RadioOptions
      label={QUESTION_LABELS.encoding}
      options={question.options.map(({ encoding, sampleValues }) => ({
        value: encoding,
        title: sampleValues.join(' · ') || 'Plain letters only',
        subtitle: getEncodingName(encoding),
      }))}
      selectedValue={answer.encoding}
      onSelect={(encoding) => onChange({ encoding })}
    />
  );
}

export function DateOrderInput({
  question: { sampleValue },
  answer,
  onChange,
}: QuestionInputProps<'dateOrder' | 'decimalSeparator'>): ReactNode {
  const options = (['dayFirst', 'monthFirst'] as const).map((value) => {
    const isoDate = parseDateText(sampleValue, value);
    const title = isoDate === null ? sampleValue : dateFormat.format(new Date(isoDate));
    return { value, title, subtitle: DATE_ORDER_LABELS[value] };
  });
  return (
    <RadioOptions
      label={QUESTION_LABELS.dateOrder}
      options={options}
      selectedValue={answer.dateOrder}
      onSelect={(dateOrder) => onChange({ dateOrder })}
    />
  );
}

export function DecimalSeparatorInput({
  question: { sampleValue },
  answer,
  onChange,
}: QuestionInputProps<'dateOrder' | 'decimalSeparator'>): ReactNode {
  const options = (['.', ','] as const).map((value) => {
    const number = parseNumberText(sampleValue, value);
    const title = number === null ? sampleValue : numberFormat.format(number);
    return {
      value,
      title,
      subtitle: `The file uses a ${DECIMAL_SEPARATOR_LABELS[value].toLowerCase()}`,
    };
  });
  return (
    <RadioOptions
      label={QUESTION_LABELS.decimalSeparator}
      options={options}
      selectedValue={answer.decimalSeparator}
      onSelect={(decimalSeparator) => onChange({ decimalSeparator })}
    />
  );
}
