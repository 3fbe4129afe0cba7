import { type } from 'arktype';

export type NumberProblem =
  | { reason: 'notANumber' }
  /** Digits are grouped, as in "1.234,5" or "1 500". */
  | { reason: 'thousandsSeparator' }
  /** As in "1,500". Each text is one of the two readings, written so that it is accepted. */
  | { reason: 'ambiguousSeparator'; decimalText: string; integerText: string }
  /** A double would not keep every digit before the decimal separator. */
  | { reason: 'tooLarge' };

export type NumberResult = { value: number } | { problem: NumberProblem };

const decimalSchema = type(/^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][+-]?\d+)?$/);

/** One separator that can mark either thousands or decimals. "0.125" and "1234.567" cannot. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const GROUPED_PATTERN = /^[+-]?\d{1,3}(?:[.,'\s]\d{3})+(?:[.,]\d*)?$/;

/**
 * Reads a number with a decimal point or a decimal comma. A caller that knows the source's
 * `decimalSeparator` passes it, and "1.500" or "1,500" with that separator is then 1.5.
 */
export function parseNumber(input: string, decimalSeparator?: '.' | ','): NumberResult {
  const text = input.trim().replace('−', '-');
  if (!decimalSchema.allows(text)) {
    const reason = GROUPED_PATTERN.test(text) ? 'thousandsSeparator' : 'notANumber';
    return { problem: { reason } };
  }
  const hasKnownSeparator = decimalSeparator !== undefined && text.includes(decimalSeparator);
  if (AMBIGUOUS_PATTERN.test(text) && !hasKnownSeparator) {
    const decimalText = formatNumberInput(Number(text.replace(',', '.')));
    const integerText = text.replace(/[.,]/, '');
    return { problem: { reason: 'ambiguousSeparator', decimalText, integerText } };
  }
  const value = Number(text.replace(',', '.'));
  const maxValue = /e/i.test(text) ? Number.MAX_VALUE : Number.MAX_SAFE_INTEGER;
  if (Math.abs(value) > maxValue) return { problem: { reason: 'tooLarge' } };
  // Adding zero turns -0 into 0.
  return { value: value + 0 };
}

/** Returns text that `parseNumber` reads back as `value`, such as "1.2340" for 1.234. */
export function formatNumberInput(value: number): string {
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) return value.toExponential();
  const text = String(value);
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}
