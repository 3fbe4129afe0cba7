/** Formats a number without an exponent, which `xsd:decimal` and dBASE do not allow. */
export function formatDecimal(value: number): string {
  const text = `${value}`;
  if (!text.includes('e')) return text;
  const [mantissa = '', exponentText] = Math.abs(value).toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const exponent = Number(exponentText);
  const magnitude =
    exponent < 0 ? `0.${'0'.repeat(-exponent - 1)}${digits}` : digits.padEnd(exponent + 1, '0');
  return value < 0 ? `-${magnitude}` : magnitude;
}

let lastTimestamp = { timestampMs: NaN, text: '' };

/** Remembers its last result, because a feature has the same time in up to three places. */
export function formatTimestamp(timestampMs: number | null): string | null {
  if (timestampMs === null) return null;
  if (timestampMs !== lastTimestamp.timestampMs) {
    lastTimestamp = { timestampMs, text: new Date(timestampMs).toISOString() };
  }
  return lastTimestamp.text;
}

const NON_ASCII_CHARACTER = /[^\u0000-\u007f]/;

const textEncoder = new TextEncoder();

export function getUtf8SizeBytes(text: string): number {
  return NON_ASCII_CHARACTER.test(text) ? textEncoder.encode(text).length : text.length;
}

/** Returns the longest start of `text` that has whole characters and fits `maxBytes` of UTF-8. */
export function truncateUtf8(text: string, maxBytes: number): string {
  let sizeBytes = 0;
  let length = 0;
  for (const character of text) {
    sizeBytes += getUtf8SizeBytes(character);
    if (sizeBytes > maxBytes) break;
    length += character.length;
  }
  return text.slice(0, length);
}
