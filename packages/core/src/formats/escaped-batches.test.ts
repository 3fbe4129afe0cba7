import { createRecordLayer } from '../../testing/datasets.ts';
import { readEscapedBatches, TEXT_SLICE_LENGTH } from './escaped-batches.ts';
import { toTableLayer } from './tables.ts';
import { escapeXml } from './xml.ts';

async function escapeRecord(record) {
  const layer = toTableLayer(createRecordLayer(record));
  const [batch] = await Array.fromAsync(readEscapedBatches(layer, escapeXml));
  return batch.columns.flat();
}

test('escapes text and keeps numbers', async () => {
  expect(await escapeRecord({ a: 'x', b: '<y>', c: 5 })).toEqual(['x', '&lt;y&gt;', 5]);
});

test('keeps a character that lies across the end of a slice', async () => {
  const start = 'a'.repeat(TEXT_SLICE_LENGTH - 1);

  expect(await escapeRecord({ notes: `${start}🌲&` })).toEqual([`${start}🌲&amp;`]);
});
