import type { Attributes } from './field.ts';
import { memoizeByText } from './memoize.ts';

const UNFOLDED_PATTERN = /[^a-z\d ]/;
const NON_ASCII_PATTERN = /[^\0-\x7F]/gu;
const ASCII_SEPARATOR_PATTERN = /[^a-z\d\x80-\uFFFF]+/g;
const MARK_PATTERN = /\p{M}/gu;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]/gu;

/** Thai, Lao, Myanmar, Khmer, kana and Han, which have no spaces between words. */
const UNSPACED_PATTERN =
  /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF\u{20000}-\u{3FFFF}]/gu;

/** Letters that NFKD does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Unicode classes are slow to match, and on Android `normalize` is a call into Java. */
const foldCharacter = memoizeByText((character) =>
  character
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARK_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(UNSPACED_PATTERN, ' $& ')
    .replace(SEPARATOR_PATTERN, ' '),
);

/**
 * Returns the words of `text` in lower case and without accents, with spaces in place of all else.
 * Each character of an unspaced script is a word. No character depends on its neighbours.
 */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!UNFOLDED_PATTERN.test(lowerCaseText) && !text.includes('  ')) return lowerCaseText;
  return lowerCaseText
    .replace(NON_ASCII_PATTERN, foldCharacter)
    .replace(ASCII_SEPARATOR_PATTERN, ' ');
}

/** Returns the form in which stored text and queries are compared: words and single spaces. */
export function normalizeText(text: string): string {
  return foldText(text).trim();
}

/** Returns the normalized values by field id. A choice keeps its id, so its label can change. */
export function normalizeAttributes(attributes: Attributes): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const fieldId in attributes) texts[fieldId] = normalizeText(String(attributes[fieldId]));
  return texts;
}
