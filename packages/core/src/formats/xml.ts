export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

// Parsers normalize literal white space in attributes, and carriage returns everywhere.
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

const SPECIAL_CHARACTER = /[&<>"\u0000-\u001f\ufffe\uffff]/;
const SPECIAL_CHARACTERS = new RegExp(SPECIAL_CHARACTER, 'g');

/** Escapes XML or HTML content or an attribute. Characters that XML 1.0 forbids become U+FFFD. */
export function escapeXml(text: string): string {
  // Most text needs no change, and a test costs less than a replacement.
  if (!SPECIAL_CHARACTER.test(text)) return text;
  return text.replace(SPECIAL_CHARACTERS, (character) => ESCAPES[character] ?? '\ufffd');
}

/** Returns an element with escaped text, or nothing when `text` is empty. */
export function formatElement(name: string, text: string | null): string {
  return text ? `<${name}>${escapeXml(text)}</${name}>` : '';
}
