import { unzipSync, zipSync } from 'fflate';
import type { Random } from '../random.ts';
import { mutateBytes, type Mutation } from './bytes.ts';
import { EDGE_WORDS, mutateText } from './text.ts';

type Entry = [name: string, content: Uint8Array];

const TEXT_ENTRY_NAME = /\.(kml|prj|cpg)$/i;

const PADDING_SIZE_BYTES = 1_000_000;

/** The same entries always give the same bytes. */
export function createZip(entries: readonly Entry[]): Buffer {
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1, mtime: '2027-01-01' }));
}

export function listEntries(zip: Buffer): Entry[] {
  return Object.entries(unzipSync(zip));
}

function mutateEntry([name, content]: Entry, random: Random): Entry[] {
  const mutateContent = TEXT_ENTRY_NAME.test(name) ? mutateText : mutateBytes;
  switch (random.nextInteger(12)) {
    case 0:
      return [];
    case 1:
      return [[random.pickItem(EDGE_WORDS) + name.slice(name.lastIndexOf('.')), content]];
    case 2:
      return [[name, Buffer.concat([content, Buffer.alloc(PADDING_SIZE_BYTES)])]];
    default:
      return [[name, mutateContent(Buffer.from(content), random)]];
  }
}

/** Changes one entry and keeps the archive valid, so that the change passes the checksum. */
export const mutateZipEntry: Mutation = (zip, random) => {
  const entries = listEntries(zip);
  const index = random.nextInteger(entries.length);
  return createZip(
    entries.flatMap((entry, entryIndex) =>
      entryIndex === index ? mutateEntry(entry, random) : [entry],
    ),
  );
};
