/** Returns "24 points · 1 track", with no-break spaces so that a line breaks only between phrases. */
export function joinPhrases(phrases: readonly string[]): string {
  return phrases.map((phrase) => phrase.replaceAll(' ', '\u00A0')).join(' · ');
}
