import { createCorruptFileError } from '../../model/errors.ts';
import { openFile } from '../reading/bytes.ts';
import type { ReaderResult, ReaderSource, RecordSink, Source } from '../reading/source.ts';
import { readText } from '../reading/text.ts';
import { readXml } from '../reading/xml.ts';
import { extractZipEntry } from '../reading/zip-extraction.ts';
import { listZipEntries } from '../reading/zip.ts';
import { KmlDocumentReader } from './document-reader.ts';

/** Where our writer puts attachments, which can be KML files too. */
const OWN_ATTACHMENT_NAME = /^files\/\d+-/;

export async function readKml(source: Source, sink: RecordSink): Promise<ReaderResult> {
  const bytes = openFile(source.platform.fileSystem, source.path, source.sizeBytes);
  const reader = new KmlDocumentReader(sink, source.name, new Map());
  await readXml(readText(bytes, source.answers.encoding), reader);
  return { name: reader.name };
}

/** Reads every KML document of the archive, and attaches the files that balloons refer to. */
export async function readKmz(source: ReaderSource, sink: RecordSink): Promise<ReaderResult> {
  const entries = await listZipEntries(source);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const documents = entries.filter(
    ({ name }) => /\.kml$/i.test(name) && !OWN_ATTACHMENT_NAME.test(name),
  );
  let name: string | undefined;
  for (const [index, document] of documents.entries()) {
    const reader = new KmlDocumentReader(sink, source.name, entriesByName);
    const bytes = await extractZipEntry(source, document);
    await readXml(readText(bytes, source.answers.encoding), {
      textElementName: reader.textElementName,
      closeElement: (element, parent) => reader.closeElement(element, parent),
      flush: (fraction) => sink.flush((index + fraction) / documents.length),
    });
    name ??= reader.name;
  }
  return {
    name,
    readAttachment(key) {
      const entry = entriesByName.get(key);
      if (entry === undefined) throw createCorruptFileError(`archive has no entry ${key}`);
      return entry.readChunks();
    },
  };
}
