import * as fc from 'fast-check';
import { createDecoder } from '../reading/text.ts';
import { decodeDbfRecord } from './dbf-reader.ts';

const WIDTH_BYTES = 16;

function decodeCells(cells, encoding) {
  const bytes = Buffer.alloc(1 + cells.length * WIDTH_BYTES, ' ');
  const fields = cells.map((cell, index) => {
    const startOffset = 1 + index * WIDTH_BYTES;
    bytes.set(cell, startOffset);
    return { kind: 'text', startOffset, endOffset: startOffset + WIDTH_BYTES };
  });
  const text = { decode: createDecoder(encoding), isDeclaredUtf8: encoding === 'utf-8' };
  return decodeDbfRecord(bytes, fields, text);
}

const decodeUtf8Cells = (texts) =>
  decodeCells(
    texts.map((text) => Buffer.from(text)),
    'utf-8',
  );

test('finds the cells of a record with characters of any size', () => {
  const unit = fc.constantFrom('a', 'é', '電', '🌲', '\ufffd');

  fc.assert(
    fc.property(fc.array(fc.string({ unit, maxLength: 4 })), (texts) => {
      expect(decodeUtf8Cells(texts)).toEqual(texts);
    }),
    { seed: 1 },
  );
});

test('finds the cells after one that starts with a byte order mark', () => {
  expect(decodeUtf8Cells(['\ufeffOak', 'Elm', 'Hêtre'])).toEqual(['Oak', 'Elm', 'Hêtre']);
});

test('finds the cells of a record in Shift JIS', () => {
  const cells = [[0x61], [0x93, 0x64, 0x92, 0x8c], [0x62], [0x83, 0x5c], [0x63]];

  expect(decodeCells(cells, 'shift_jis')).toEqual(['a', '電柱', 'b', 'ソ', 'c']);
});

test('ends a cell at its first NUL', () => {
  expect(decodeUtf8Cells(['Oak \0x', 'Elm'])).toEqual(['Oak', 'Elm']);
});
