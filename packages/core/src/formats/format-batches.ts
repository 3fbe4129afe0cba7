/** A longer text is slower to build and encode, since engines keep large strings apart. */
const TEXT_LENGTH = 32_000;

/**
 * Yields the texts of all items, joined into pieces. `formatItem` returns a promise only where it
 * needs a checkpoint, because awaiting would cost a point more than formatting it.
 */
export async function* formatBatches<Batch extends { length: number }>(
  batches: AsyncIterable<Batch>,
  formatItem: (batch: Batch, index: number) => string | Promise<string>,
): AsyncGenerator<string> {
  let text = '';
  for await (const batch of batches) {
    for (let index = 0; index < batch.length; index++) {
      const itemText = formatItem(batch, index);
      text += typeof itemText === 'string' ? itemText : await itemText;
      if (text.length < TEXT_LENGTH) continue;
      yield text;
      text = '';
    }
  }
  yield text;
}
