import type { ReadAnswers, ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';
import { searchCrs } from '@offline-mapper/core/geo/crs/registry.ts';
import type { Message } from '../../../text/errors.ts';

const ENCODING_NAMES: Record<string, string> = {
  'utf-8': 'Unicode',
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1257': 'Baltic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  'iso-8859-2': 'Central European (ISO)',
  'koi8-r': 'Cyrillic (KOI8)',
  ibm866: 'Cyrillic (DOS)',
  ibm850: 'Western European (DOS)',
  ibm852: 'Central European (DOS)',
  macintosh: 'Western European (Mac)',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
};

export const DATE_ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first' };

export const DECIMAL_SEPARATOR_LABELS = { '.': 'Decimal point', ',': 'Decimal comma' };

export const QUESTION_LABELS: Record<ReadQuestion['kind'], string> = {
  encoding: 'Text',
  sourceCrs: 'Coordinate system',
  coordinateColumns: 'Location columns',
  dateOrder: 'Dates',
  decimalSeparator: 'Numbers',
};

export function getEncodingName(encoding: string): string {
  return ENCODING_NAMES[encoding] ?? encoding;
}

/** `code` is one that `searchCrs` returns. */
export function getCrsName(code: string): string {
  return searchCrs(code, 1)[0]?.name ?? code;
}

function describeCrsProblem({ reason, crsName }: ReadQuestion & { kind: 'sourceCrs' }): string {
  const system = crsName === null ? 'The file’s coordinate system' : `“${crsName}”`;
  switch (reason) {
    case 'missing':
      return 'The file doesn’t say.';
    case 'unknownCrs':
      return `${system} isn’t one that this app knows.`;
    case 'unknownDatum':
      return `${system} uses a datum that this app can’t convert.`;
  }
}

export function describeQuestion(question: ReadQuestion): Message {
  switch (question.kind) {
    case 'encoding':
      return {
        title: 'Which text looks right?',
        detail: 'The file’s letters can be read in several ways. Choose the correct spelling.',
      };
    case 'sourceCrs':
      return {
        title: 'Which coordinate system is this?',
        detail: `${describeCrsProblem(question)} A wrong choice puts the data in the wrong place, so ask whoever made the file if you aren’t sure.`,
      };
    case 'coordinateColumns':
      return {
        title: 'Which columns hold the location?',
        detail: 'The column names don’t make it clear.',
      };
    case 'dateOrder':
      return {
        title: `Which date is ${question.sampleValue}?`,
        detail: `The dates in “${question.columnName}” can be read in two ways.`,
      };
    case 'decimalSeparator':
      return {
        title: `Which number is ${question.sampleValue}?`,
        detail: `The numbers in “${question.columnName}” can be read in two ways.`,
      };
  }
}

/** `answer` has one member. */
export function describeAnswer(answer: ReadAnswers): string {
  const { encoding, sourceCrs, coordinateColumns, dateOrder, decimalSeparator = '.' } = answer;
  if (encoding) return getEncodingName(encoding);
  if (sourceCrs) return getCrsName(sourceCrs);
  if (coordinateColumns) return [...new Set(Object.values(coordinateColumns))].join(' and ');
  return dateOrder ? DATE_ORDER_LABELS[dateOrder] : DECIMAL_SEPARATOR_LABELS[decimalSeparator];
}
