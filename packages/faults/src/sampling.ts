import { createHash } from 'node:crypto';
import type { KillMoment } from './kill.ts';

/** Returns a number from 0 up to 1 that depends only on the arguments. */
function hashToFraction(seed: number, index: number): number {
  return createHash('sha256').update(`${seed}:${index}`).digest().readUInt32BE() / 2 ** 32;
}

/** Returns `count` seeded write indexes, one from each equal share of the operation's writes. */
export function sampleWriteIndexes(writeCount: number, count: number, seed: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    Math.floor(((index + hashToFraction(seed, index)) * writeCount) / count),
  );
}

export function sampleKillMoments(writeCount: number, count: number, seed: number): KillMoment[] {
  return sampleWriteIndexes(writeCount, count, seed).map((writeIndex, index) => ({
    writeIndex,
    timing: (seed + index) % 2 === 0 ? 'before' : 'during',
  }));
}
