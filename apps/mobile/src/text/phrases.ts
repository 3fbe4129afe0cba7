/** Returns "24 points · 1 track", with no-break spaces so that a line breaks only after a dot. */
export function joinPhrases(phrases: readonly string[]): string {
  return phrases.map((phrase) => phrase.replaceAll(' ', '\u00A0')).join('\u00A0· ');
}

const MAX_QUOTED_LENGTH = 32;

/** Puts `name` in quotation marks, shortened so that a sheet's title has room for the rest. */
export function quoteName(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= MAX_QUOTED_LENGTH) return `“${name}”`;
  return `“${characters
    .slice(0, MAX_QUOTED_LENGTH - 1)
    .join('')
    .trimEnd()}…”`;
}
