import { createHash } from 'node:crypto';

/** A sequence of random choices that depends only on its seed. */
export class Random {
  private state: Buffer;

  constructor(seed: string) {
    this.state = Buffer.from(seed);
  }

  /** Returns an integer from 0 up to, and excluding, `limit`. */
  nextInteger(limit: number): number {
    this.state = createHash('sha256').update(this.state).digest();
    return Math.floor((this.state.readUInt32BE() / 2 ** 32) * limit);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }
}
