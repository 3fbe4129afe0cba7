import type { Random } from '../random.ts';

export type Mutation = (bytes: Buffer, random: Random) => Buffer;

const EDGE_INTEGERS = [0, 1, 2, 0x7f, 0xff, 0xffff, 999_999, 0x7fffffff, 0x80000000, 0xffffffff];
const EDGE_DOUBLES = [NaN, Infinity, -Infinity, -0, 5e-324, 1.7e308, -1e300, 90, -90, 180, -360];

/** Headers and directories, with their lengths and counts, are at the two ends of a file. */
const HEADER_SIZE_BYTES = 160;

function pickOffset({ length }: Buffer, random: Random): number {
  const headerOffset = random.nextInteger(Math.min(length, HEADER_SIZE_BYTES));
  const anyOffset = random.nextInteger(length);
  return random.pickItem([headerOffset, Math.max(0, length - 1 - headerOffset), anyOffset]);
}

function overwriteBytes(bytes: Buffer, offset: number, replacement: Buffer): Buffer {
  const result = Buffer.from(bytes);
  replacement.copy(result, offset);
  return result;
}

const replaceByte: Mutation = (bytes, random) =>
  overwriteBytes(bytes, pickOffset(bytes, random), Buffer.of(random.nextInteger(256)));

/** Aims at a small integer, which is likely to be a length, a count, an offset or a type. */
const replaceInteger: Mutation = (bytes, random) => {
  const startOffset = pickOffset(bytes, random);
  const index = bytes.subarray(startOffset).findIndex((byte, byteIndex, rest) => {
    return byte !== 0 && rest[byteIndex + 1] === 0;
  });
  const offset = startOffset + Math.max(0, index);
  const integer = Buffer.alloc(4);
  integer.writeUInt32LE(random.pickItem([...EDGE_INTEGERS, (bytes[offset] ?? 0) + 1]));
  return random.pickItem([
    overwriteBytes(bytes, offset, integer),
    overwriteBytes(bytes, offset, integer.subarray(0, 2)),
    overwriteBytes(bytes, Math.max(0, offset - 3), Buffer.from(integer).reverse()),
  ]);
};

/** Aims at a little-endian double between 2 and 131,072, which is likely to be a coordinate. */
const replaceDouble: Mutation = (bytes, random) => {
  const lastOffset = bytes.indexOf(0x40, random.nextInteger(bytes.length));
  const double = Buffer.alloc(8);
  double.writeDoubleLE(random.pickItem(EDGE_DOUBLES));
  return overwriteBytes(bytes, Math.max(0, lastOffset - 7), double);
};

const truncateBytes: Mutation = (bytes, random) => bytes.subarray(0, pickOffset(bytes, random));

/** Deletes or repeats a range. */
const spliceBytes: Mutation = (bytes, random) => {
  const offset = pickOffset(bytes, random);
  const resumeOffset = Math.max(0, offset + random.nextInteger(64) - 32);
  return Buffer.concat([bytes.subarray(0, offset), bytes.subarray(resumeOffset)]);
};

export const mutateBytes: Mutation = (bytes, random) =>
  random.pickItem([
    replaceByte,
    replaceInteger,
    replaceInteger,
    replaceDouble,
    replaceDouble,
    truncateBytes,
    spliceBytes,
  ])(bytes, random);
