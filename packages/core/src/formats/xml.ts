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

const SPECIAL_CHARACTERS = /[&<>"\u0000-\u001f\ufffe\uffff]/g;

/** The special characters that JSON does not escape. */
const JSON_SAFE_CHARACTERS = ['&', '<', '>', '\ufffe', '\uffff'];

/** An interpreted regular expression takes three times as long as these native searches. */
function mayNeedEscaping(text: string): boolean {
  const hasJsonEscape = JSON.stringify(text).length > text.length + '""'.length;
  return hasJsonEscape || JSON_SAFE_CHARACTERS.some((character) => text.includes(character));
}

/** Escapes XML or HTML content or an attribute. Characters that XML 1.0 forbids become U+FFFD. */
export function escapeXml(text: string): string {
  if (!mayNeedEscaping(text)) return text;
  return text.replace(SPECIAL_CHARACTERS, (character) => ESCAPES[character] ?? '\ufffd');
}

/** Returns an element with escaped text, or nothing when `text` is empty. */
export function formatElement(name: string, text: string | null): string {
  return text ? `<${name}>${escapeXml(text)}</${name}>` : '';
}
