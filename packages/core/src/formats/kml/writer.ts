import type { Checkpoint } from '../checkpoint.ts';
import type { DataAttachment } from '../dataset.ts';
import { encodeUtf8, writeText, type Output } from '../output.ts';
import type { TableDataset } from '../tables.ts';
import { writeZip, type ZipEntry } from '../zip-writer.ts';
import { formatKml } from './document.ts';
import type { KmlArchive } from './placemark.ts';

const MAX_ENTRY_NAME_LENGTH = 60;

/** Plain ASCII, so that the entry's name and its URL are the same text in every viewer. */
function buildEntryName(attachment: DataAttachment, number: number): string {
  const name = attachment.name.replace(/[^\w.-]+|\.{2,}/g, '_').replace(/\.$/, '');
  // The end is kept because it has the extension.
  return `files/${number}-${name.slice(-MAX_ENTRY_NAME_LENGTH)}`;
}

async function* listKmzEntries(
  dataset: TableDataset,
  checkpoint: Checkpoint,
): AsyncGenerator<ZipEntry> {
  const attachmentsByName = new Map<string, DataAttachment>();
  const archive: KmlArchive = {
    addAttachment(attachment) {
      const name = buildEntryName(attachment, attachmentsByName.size + 1);
      attachmentsByName.set(name, attachment);
      return name;
    },
  };
  const kml = formatKml(dataset, archive, checkpoint);
  // Viewers open the first KML entry, so the document precedes an attached KML file.
  yield { name: 'doc.kml', isCompressible: true, chunks: encodeUtf8(kml) };
  for (const [name, attachment] of attachmentsByName) {
    yield { name, isCompressible: false, chunks: attachment.readBytes() };
  }
}

/** Writes KML 2.2 without attachments. */
export function writeKml(dataset: TableDataset, output: Output): Promise<void> {
  return writeText(output, formatKml(dataset, null, output.checkpoint));
}

/** Writes KML 2.2 in a ZIP archive, with the attachments linked from the balloons. */
export function writeKmz(dataset: TableDataset, output: Output): Promise<void> {
  return writeZip(output, listKmzEntries(dataset, output.checkpoint));
}
