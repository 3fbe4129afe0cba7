import type { FeatureStatus } from '../../model/feature.ts';
import type { DataFieldType, DataValue } from '../dataset.ts';
import { assertWithinLimit } from './limits.ts';
import { QuestionError, type ReadAnswers } from './questions.ts';
import {
  isUtcTimestamp,
  parseDateText,
  parseExactNumber,
  parseMachineDate,
  parseNumberText,
} from './value-text.ts';

/** One way to read a column's text. `parse` returns null for text that does not fit. */
interface Notation {
  type: DataFieldType;
  parse(text: string): DataValue;
  /** The answer that selects this notation over its rival. */
  answer?: Pick<ReadAnswers, 'dateOrder' | 'decimalSeparator'>;
}

const POINT_NUMBER: Notation = {
  type: 'number',
  parse: (text) => parseNumberText(text, '.'),
  answer: { decimalSeparator: '.' },
};
const COMMA_NUMBER: Notation = {
  type: 'number',
  parse: (text) => parseNumberText(text, ','),
  answer: { decimalSeparator: ',' },
};
const DAY_FIRST_DATE: Notation = {
  type: 'date',
  parse: (text) => parseDateText(text, 'dayFirst'),
  answer: { dateOrder: 'dayFirst' },
};
const MONTH_FIRST_DATE: Notation = {
  type: 'date',
  parse: (text) => parseDateText(text, 'monthFirst'),
  answer: { dateOrder: 'monthFirst' },
};
const UNGROUPED_NUMBER: Notation = {
  type: 'number',
  parse: (text) => (/[,\s]/.test(text) ? null : parseNumberText(text, '.')),
};
const DECLARED_NUMBER: Notation = {
  type: 'number',
  parse: parseExactNumber,
};
const ISO_DATE: Notation = { type: 'date', parse: parseMachineDate };
const TIMESTAMP: Notation = {
  type: 'dateTime',
  parse: (text) => (isUtcTimestamp(text) ? text : null),
};

/** What a column's text may turn out to be. Text that fits none of them makes it a text field. */
const NOTATIONS = {
  text: [],
  number: [DECLARED_NUMBER],
  date: [ISO_DATE],
  dateTime: [TIMESTAMP],
  /** A string in a format that has numbers but no dates. */
  string: [ISO_DATE, TIMESTAMP],
  /** Written by a program, without a declared type. */
  untyped: [UNGROUPED_NUMBER, ISO_DATE, TIMESTAMP],
  /** Typed by a person, or formatted for one. */
  localized: [POINT_NUMBER, COMMA_NUMBER, DAY_FIRST_DATE, MONTH_FIRST_DATE, TIMESTAMP],
} satisfies Record<string, Notation[]>;

export type ColumnKind = keyof typeof NOTATIONS;

export interface SourceColumn {
  name: string;
  kind: ColumnKind;
  /** Those that fit all text so far. */
  notations: readonly Notation[];
  hasText: boolean;
  hasNumbers: boolean;
  /** True while every value is one of a feature's statuses. */
  hasOnlyStatuses: boolean;
  /** The first text that two of the notations read differently. */
  ambiguousText: string | null;
}

export function toStatus(value: unknown): FeatureStatus | null {
  return value === 'complete' || value === 'needs_description' ? value : null;
}

/** Both number notations read this the same. */
const UNAMBIGUOUS_NUMBER = /^(?:-?[1-9]\d{0,14}|0)$/;

/** Tells cheaply that `text` teaches nothing about a column that has text and these notations. */
function fitsAllNotations(notations: readonly Notation[], text: string): boolean {
  const first = notations[0];
  if (notations.length === 1) return first?.parse(text) !== null;
  return first?.type === 'date' ? parseMachineDate(text) !== null : UNAMBIGUOUS_NUMBER.test(text);
}

function observeText(column: SourceColumn, text: string): void {
  const { notations } = column;
  if (text === '' || (column.hasText && fitsAllNotations(notations, text))) return;
  column.hasText = true;
  const values = notations.map(({ parse }) => parse(text));
  const [first, second = first] = values.filter((value) => value !== null);
  if (first !== second) column.ambiguousText ??= text;
  column.notations = notations.filter((_, index) => values[index] !== null);
}

/** The columns of a table, with what their values have shown about their types. */
export class SourceColumns {
  readonly list: SourceColumn[] = [];
  private readonly indexesByName = new Map<string, number>();

  /** Appends a column, even when its name repeats, and returns its index. */
  add(name: string, kind: ColumnKind): number {
    const index = this.list.length;
    assertWithinLimit('fieldCount', index + 1);
    const notations = NOTATIONS[kind];
    this.list.push({
      name,
      kind,
      notations,
      hasText: false,
      hasNumbers: false,
      hasOnlyStatuses: true,
      ambiguousText: null,
    });
    this.indexesByName.set(name, index);
    return index;
  }

  getOrAddIndex(name: string, kind: ColumnKind): number {
    return this.indexesByName.get(name) ?? this.add(name, kind);
  }

  /** Returns the total length of the record's text. */
  observe(values: readonly (DataValue | undefined)[]): number {
    let textLength = 0;
    for (let index = 0; index < values.length; index++) {
      const column = this.list[index];
      const value = values[index];
      if (column === undefined || value === null || value === undefined) continue;
      column.hasOnlyStatuses &&= value === '' || toStatus(value) !== null;
      if (typeof value === 'number') {
        column.hasNumbers = true;
        continue;
      }
      textLength += value.length;
      if (column.notations.length === 0) column.hasText ||= value !== '';
      else observeText(column, value.trim());
    }
    return textLength;
  }
}

/** Returns the conventions that the file's unambiguous columns show, where they all agree. */
export function inferConventions(columns: readonly SourceColumn[]): ReadAnswers {
  const conventions: ReadAnswers = {};
  const shown = new Set(
    columns.flatMap(({ notations }) => (notations.length === 1 ? notations : [])),
  );
  for (const rivals of [
    [POINT_NUMBER, COMMA_NUMBER],
    [DAY_FIRST_DATE, MONTH_FIRST_DATE],
  ]) {
    const [notation, rival] = rivals.filter((candidate) => shown.has(candidate));
    if (rival === undefined) Object.assign(conventions, notation?.answer);
  }
  return conventions;
}

function chooseNotation(column: SourceColumn, answers: ReadAnswers): Notation | undefined {
  const { name, notations, ambiguousText } = column;
  if (notations.length < 2 || ambiguousText === null) return notations[0];
  const kind = notations[0]?.type === 'date' ? 'dateOrder' : 'decimalSeparator';
  const notation = notations.find(({ answer }) => answer?.[kind] === answers[kind]);
  if (notation) return notation;
  throw new QuestionError({ kind, columnName: name, sampleValue: ambiguousText });
}

export interface ColumnType {
  type: DataFieldType;
  convert(value: DataValue | undefined): DataValue;
}

const TEXT_TYPE: ColumnType = {
  type: 'text',
  convert: (value) => (typeof value === 'number' ? String(value) : value || null),
};

/** Returns the narrowest type that holds every value, or asks when two notations differ. */
export function resolveColumnType(column: SourceColumn, answers: ReadAnswers): ColumnType {
  const { hasText, hasNumbers, notations } = column;
  if (!hasText && hasNumbers) {
    return { type: 'number', convert: (value) => (typeof value === 'number' ? value : null) };
  }
  if (!hasText && notations.length > 1) return TEXT_TYPE;
  const notation = chooseNotation(column, answers);
  if (notation === undefined || (hasNumbers && notation.type !== 'number')) return TEXT_TYPE;
  return {
    type: notation.type,
    convert(value) {
      if (typeof value !== 'string') return value ?? null;
      const text = value.trim();
      return text === '' ? null : notation.parse(text);
    },
  };
}
