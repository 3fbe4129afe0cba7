/** A longer text is slower to build and encode, since engines keep large strings apart. */
const TEXT_LENGTH = 32_000;

/**
 * Yields the texts of all items, joined into pieces. `formatItem` returns a promise only where it
 * needs a checkpoint, because awaiting would cost a point more than formatting it.
 */
export async function* formatBatches<Item>(
  batches: AsyncIterable<readonly Item[]>,
  formatItem: (item: Item) => string | Promise<string>,
): AsyncGenerator<string> {
  let text = '';
  for await (const items of batches) {
    for (const item of items) {
      const itemText = formatItem(item);
      text += typeof itemText === 'string' ? itemText : await itemText;
      if (text.length < TEXT_LENGTH) continue;
      yield text;
      text = '';
    }
  }
  yield text;
}
