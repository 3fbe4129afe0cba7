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

const textEncoder = new TextEncoder();

/** Returns the longest start of `text` that has whole characters and fits `maxBytes` of UTF-8. */
export function truncateUtf8(text: string, maxBytes: number): string {
  // A UTF-16 code unit takes at most three bytes.
  if (3 * text.length <= maxBytes) return text;
  return text.slice(0, textEncoder.encodeInto(text, new Uint8Array(maxBytes)).read);
}
