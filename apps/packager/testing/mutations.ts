// Free of Jest globals, so that a script can run many more mutations than the tests do.
import * as fc from 'fast-check';

const EXTREME_BYTES = [0, 1, 2, 0x7f, 0x80, 0xff];
const EXTREME_NUMBERS = '0 -1 1e-300 1e-12 1e-7 0.001 89.99 -90 180 361 1e6 1e12 1e308 NaN x';
const NUMBER = /(-?\d+(?:\.\d+)?)/;

function sampleEdits(length, values, { seed, count }) {
  const edit = fc.record({ index: fc.nat(length - 1), value: values });
  const edits = fc.array(edit, { minLength: 1, maxLength: 3 });
  return fc.sample(edits, { seed, numRuns: count, unbiased: true });
}

/** Returns `count` copies of `bytes`, each with up to three of the first `length` bytes replaced. */
export async function mutateBytes(bytes, { length = bytes.length, ...options }) {
  const values = fc.oneof(fc.constantFrom(...EXTREME_BYTES), fc.nat(0xff));
  const samples = await sampleEdits(Math.min(length, bytes.length), values, options);
  return samples.map((edits) => {
    const copy = Uint8Array.from(bytes);
    for (const { index, value } of edits) copy[index] = value;
    return copy;
  });
}

/** Returns `count` copies of `text`, each with up to three of its numbers replaced. */
export async function mutateNumbers(text, options) {
  // The numbers are the odd parts.
  const parts = text.split(NUMBER);
  const values = fc.constantFrom(...EXTREME_NUMBERS.split(' '));
  const samples = await sampleEdits(parts.length >> 1, values, options);
  return samples.map((edits) => {
    const copy = [...parts];
    for (const { index, value } of edits) copy[2 * index + 1] = value;
    return copy.join('');
  });
}
