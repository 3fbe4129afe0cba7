import { normalizeText } from '../model/search-text.ts';

/** Bounds the size of the FTS5 expression when a long text is pasted. */
const MAX_QUERY_LENGTH = 100;

/** Normalized text. Punctuation only separates words, so nothing in a query is an operator. */
export interface SearchQuery {
  phrase: string;
  /** The parts between spaces. Each is a phrase: "2027-01" and "電柱" have two words. */
  terms: string[];
}

/** How much of a text a phrase matches: all of it, whole words, or words with the last one begun. */
export type Precision = 'exact' | 'words' | 'prefix';

/** In a tier, each of `phrases` must match some text of an item. */
export interface Tier {
  phrases: string[];
  precision: Precision;
  isTitleOnly: boolean;
}

/** Returns null when `text` has no letter or digit. */
export function parseSearchQuery(text: string): SearchQuery | null {
  const terms = text
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .split(/\s+/)
    .map(normalizeText)
    .filter(Boolean);
  return terms.length === 0 ? null : { phrase: terms.join(' '), terms };
}

/** Returns the ways to match `query`, best first. The index of a tier is the rank of its results. */
export function listTiers({ phrase, terms }: SearchQuery): Tier[] {
  const phrases = [phrase];
  const tiers: Tier[] = [
    { phrases, precision: 'exact', isTitleOnly: true },
    { phrases, precision: 'words', isTitleOnly: true },
    { phrases, precision: 'words', isTitleOnly: false },
    { phrases, precision: 'prefix', isTitleOnly: true },
    { phrases, precision: 'prefix', isTitleOnly: false },
  ];
  if (terms.length > 1) tiers.push({ phrases: terms, precision: 'prefix', isTitleOnly: false });
  return tiers;
}

export function matchesPhrase(
  normalizedText: string,
  phrase: string,
  precision: Precision,
): boolean {
  if (precision === 'exact') return normalizedText === phrase;
  return ` ${normalizedText} `.includes(precision === 'words' ? ` ${phrase} ` : ` ${phrase}`);
}
