/** Text that a spreadsheet would evaluate, or that looks like such text after escaping. */
const FORMULA = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

const SIGNED_NUMBER = /^[+-]\d+([.,]\d+)?$/;

/** Puts an apostrophe before a formula. Text such as "-5" is harmless and stays as it is. */
export function escapeFormula(text: string): string {
  return FORMULA.test(text) && !SIGNED_NUMBER.test(text) ? `'${text}` : text;
}

/** Undoes `escapeFormula`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && escapeFormula(text.slice(1)) === text ? text.slice(1) : text;
}
