import { dateSchema } from '../../model/date-text.ts';
import { memoizeByText } from '../../model/memoize.ts';
import type { DateOrder, DecimalSeparator } from './questions.ts';

// A leading zero or plus sign marks a code or a telephone number. An exponent needs a fraction or
// a sign, since "12E3" is more often a code too.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[-−]?(?:(?:0|[1-9]\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:[eE][+-]\d+)?|(?:0?|[1-9]\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)\.\d+(?:[eE][+-]?\d+)?)$/,
  ',': /^[-−]?(?:(?:0|[1-9]\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:[eE][+-]\d+)?|(?:0?|[1-9]\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+),\d+(?:[eE][+-]?\d+)?)$/,
};

const GROUP_SEPARATORS: Record<DecimalSeparator, RegExp> = { '.': /[,'’\s]/g, ',': /[.'’\s]/g };

const PLAIN_NUMBER = /^-?(?:0|[1-9]\d{0,14})(?:\.\d+)?$/;

/** Returns null unless `text` is a number, with or without digit groups, that a double holds. */
export function parseNumberText(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (decimalSeparator === '.' && PLAIN_NUMBER.test(text)) return Number(text);
  if (!NUMBER_PATTERNS[decimalSeparator].test(text)) return null;
  const digits = text.replace(GROUP_SEPARATORS[decimalSeparator], '');
  const value = Number(digits.replace(',', '.').replace('−', '-'));
  const maxValue = /e/i.test(text) ? Number.MAX_VALUE : Number.MAX_SAFE_INTEGER;
  return Math.abs(value) <= maxValue ? value : null;
}

/** Parses a number that a program wrote. Returns null for an integer that a double would round. */
export function parseExactNumber(text: string): number | null {
  const value = Number(text);
  if (Math.abs(value) <= Number.MAX_SAFE_INTEGER) return value;
  const isRounded = /^-?\d+$/.test(text) && String(value) !== text;
  return Number.isFinite(value) && !isRounded ? value : null;
}

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const DOTTED_DATE = /^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4})$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/](\d{1,2})[-/](\d{4})$/;
const DAY_AND_MONTH_NAME = /^(\d{1,2})[- ]([a-z]{3})[a-z]{0,6}\.?[- ](\d{4})$/i;
const MONTH_NAME_AND_DAY = /^([a-z]{3})[a-z]{0,6}\.? (\d{1,2}),? (\d{4})$/i;

/** Every year has these days, so they need no calendar. */
const COMMON_YEAR_DATE =
  /^\d{4}-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)$/;

function parseIsoDate(text: string): string | null {
  const isValid =
    COMMON_YEAR_DATE.test(text) || (text.endsWith('-02-29') && dateSchema.allows(text));
  return isValid ? text : null;
}

/** GDAL writes a date as 2024/03/15 in CSV, GPX and KML. A large file repeats its dates. */
export const parseMachineDate = memoizeByText((text) =>
  parseIsoDate(text[4] === '/' ? text.replaceAll('/', '-') : text),
);

function buildDate(year = '', month = '', day = ''): string | null {
  const monthNumber = /\d/.test(month)
    ? month
    : String(MONTH_NAMES.indexOf(month.toLowerCase()) + 1);
  return parseIsoDate(`${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`);
}

/** Returns `YYYY-MM-DD`, or null. `order` decides only a date such as 01/02/2024. */
export function parseDateText(text: string, order: DateOrder): string | null {
  const machineDate = parseMachineDate(text);
  if (machineDate !== null) return machineDate;
  const yearLast = YEAR_LAST_DATE.exec(text);
  const dayFirst =
    (order === 'dayFirst' ? yearLast : null) ??
    DOTTED_DATE.exec(text) ??
    DAY_AND_MONTH_NAME.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  const monthFirst = yearLast ?? MONTH_NAME_AND_DAY.exec(text);
  if (monthFirst) return buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  return yearFirst && buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
}

const UTC_TIMESTAMP = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(?:\.\d{3})?Z$/;
const TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(\.\d+)? ?(?:Z|([+-]\d\d):?(\d\d)?)?$/;

export function isUtcTimestamp(text: string): boolean {
  return UTC_TIMESTAMP.test(text);
}

/** Parses ISO 8601 to milliseconds since the epoch. A time without a zone is UTC, as in GPX. */
export function parseTimestamp(text: unknown): number | null {
  if (typeof text !== 'string') return null;
  let standardText = text;
  if (!isUtcTimestamp(text)) {
    const [, date, time, fraction, zoneHours, zoneMinutes = '00'] =
      TIMESTAMP.exec(text.trim()) ?? [];
    if (date === undefined) return null;
    const milliseconds = fraction?.padEnd(4, '0').slice(0, 4) ?? '';
    standardText = `${date}T${time}${milliseconds}${zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z'}`;
  }
  const timestampMs = Date.parse(standardText);
  return Number.isNaN(timestampMs) ? null : timestampMs;
}

/** Like `Number`, but missing and blank text is NaN rather than 0. */
export function parseFloatStrictly(text: string | undefined): number {
  const value = Number(text);
  return value === 0 && text?.trim() === '' ? NaN : value;
}
