import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';

// Reads the committed archive, so that the tests also run where fontnik is not installed.
const entries = unzipSync(readFileSync('apps/mobile/assets/glyphs.zip'));

test('holds all 256 ranges as flat entries', () => {
  const expectedNames = Array.from(
    { length: 256 },
    (_, index) => `${index * 256}-${index * 256 + 255}.pbf`,
  );

  expect(Object.keys(entries)).toEqual(expectedNames);
});

test('holds the heading arrow U+25B2', () => {
  // Protocol Buffers: the tag of a glyph's `id` field, 0x25B2 as a varint, the tag of `bitmap`.
  const glyphHeader = Buffer.from([0x08, 0xb2, 0x4b, 0x12]);

  expect(Buffer.from(entries['9472-9727.pbf']).includes(glyphHeader)).toBe(true);
});
