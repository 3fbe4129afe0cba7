import { foldText } from '../model/search-text.ts';

/** UTF-16 offsets. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface HighlightedText {
  text: string;
  /** Ascending, and never overlapping. */
  ranges: TextRange[];
}

/** A text is cut when its first match starts later than one line of a list shows. */
const MAX_LEAD_LENGTH = 32;
const CONTEXT_LENGTH = 16;

/** Returns the folded text, and for each of its offsets the range of `text` that produced it. */
function foldWithSources(text: string): { foldedText: string; sources: TextRange[] } {
  let foldedText = '';
  const sources: TextRange[] = [];
  let source = { start: 0, end: 0 };
  for (const character of text) {
    const folded = foldText(character);
    const end = source.end + character.length;
    // A combining mark folds to nothing, and belongs to the character before it.
    if (folded === '') source.end = end;
    else source = { start: source.end, end };
    foldedText += folded;
    while (sources.length < foldedText.length) sources.push(source);
  }
  return { foldedText, sources };
}

function mergeTextRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

function cutLead({ text, ranges }: HighlightedText): HighlightedText {
  const matchStart = ranges[0]?.start ?? 0;
  if (matchStart <= MAX_LEAD_LENGTH) return { text, ranges };
  const spaceIndex = text.indexOf(' ', matchStart - CONTEXT_LENGTH);
  const cutIndex = spaceIndex >= 0 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart;
  const offset = 1 - cutIndex;
  return {
    text: `…${text.slice(cutIndex)}`,
    ranges: ranges.map(({ start, end }) => ({ start: start + offset, end: end + offset })),
  };
}

/** Returns `text` on one line, with the ranges where one of the normalized `terms` begins a word. */
export function highlightTerms(text: string, terms: readonly string[]): HighlightedText {
  const line = text.replace(/\s+/g, ' ');
  const { foldedText, sources } = foldWithSources(line);
  const ranges = terms.flatMap((term) => {
    // A term has only letters, digits and spaces, so it needs no escaping.
    const pattern = new RegExp(`(?<![^ ])${term.replaceAll(' ', ' +')}`, 'g');
    return [...foldedText.matchAll(pattern)].map((match) => ({
      start: sources[match.index]?.start ?? 0,
      end: sources[match.index + match[0].length - 1]?.end ?? 0,
    }));
  });
  return cutLead({ text: line, ranges: mergeTextRanges(ranges) });
}
