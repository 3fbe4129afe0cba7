const POLYNOMIAL = 0xedb88320;

function shiftRemainder(value: number, bitCount: number): number {
  let remainder = value;
  for (let bit = 0; bit < bitCount; bit++)
    remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
  return remainder;
}

interface Tables {
  byte: Int32Array;
  /** For the halves of a 32-bit word. */
  low: Int32Array;
  high: Int32Array;
}

let cachedTables: Tables | undefined;

function createTables(): Tables {
  const byte = Int32Array.from({ length: 0x100 }, (_, value) => shiftRemainder(value, 8));
  const high = new Int32Array(0x10000);
  const low = new Int32Array(0x10000);
  const shiftByte = (state: number): number => (byte[state & 0xff] ?? 0) ^ (state >>> 8);
  for (let value = 0; value < high.length; value++) {
    const remainder = shiftByte(shiftByte(value));
    high[value] = remainder;
    low[value] = shiftByte(shiftByte(remainder));
  }
  return { byte, low, high };
}

/**
 * Continues a ZIP checksum, which starts at 0, as a signed integer. An
 * interpreter pays for each step, so this takes four bytes at a time. The host is little-endian.
 */
export function updateCrc32(crc32: number, bytes: Uint8Array): number {
  const { byte, low, high } = (cachedTables ??= createTables());
  // The copy starts at a word boundary.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 2);
  let state = ~crc32;
  for (let index = 0, { length } = words; index < length; index++) {
    state ^= words[index] ?? 0;
    state = (low[state & 0xffff] ?? 0) ^ (high[state >>> 16] ?? 0);
  }
  for (const value of bytes.subarray(words.byteLength)) {
    state = (byte[(state ^ value) & 0xff] ?? 0) ^ (state >>> 8);
  }
  return ~state;
}
