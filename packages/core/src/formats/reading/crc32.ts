const POLYNOMIAL = 0xedb88320;

const REMAINDERS = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++)
    remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
  return remainder;
});

/** Continues a ZIP checksum, which starts at 0, as a signed integer. fflate checks none. */
export function updateCrc32(crc32: number, bytes: Uint8Array): number {
  const remainders = REMAINDERS;
  let state = ~crc32;
  for (let index = 0, { length } = bytes; index < length; index++) {
    state = (remainders[(state ^ (bytes[index] ?? 0)) & 0xff] ?? 0) ^ (state >>> 8);
  }
  return ~state;
}
