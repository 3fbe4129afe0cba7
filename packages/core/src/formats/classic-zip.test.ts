import { readFileSync, writeFileSync } from 'node:fs';
import { strToU8, unzipSync } from 'fflate';
import { createTestPlatform } from '../../testing/platform.ts';
import { convertToClassicZip } from './classic-zip.ts';

/** From Python's zipfile with ZIP64_LIMIT = 0: `doc.kml` deflated, and `a.jpg` stored. */
const ZIP64_ARCHIVE = Buffer.from(
  `UEsDBC0AAAAIAABIKl51GGR3//////////8HABQAZG9jLmttbAEAEAAGAAAAAAAAAAgAAAAAAAAAs8nOzdG3AwBQSwMELQAA
  AAAAAEgqXsJBJDX//////////wUAFABhLmpwZwEAEAADAAAAAAAAAAMAAAAAAAAAYWJjUEsBAi0DLQAAAAgAAEgqXnUYZHf/
  /////////wcAFAAAAAAAAAAAAIABAAAAAGRvYy5rbWwBABAABgAAAAAAAAAIAAAAAAAAAFBLAQItAy0AAAAAAABIKl7CQSQ1
  //////////8FABwAAAAAAAAAAACAAf////9hLmpwZwEAGAADAAAAAAAAAAMAAAAAAAAAQQAAAAAAAABQSwYGLAAAAAAAAAAt
  AC0AAAAAAAAAAAACAAAAAAAAAAIAAAAAAAAAmAAAAAAAAAB7AAAAAAAAAFBLBgcAAAAAEwEAAAAAAAABAAAAUEsFBgAAAAAC
  AAIAmAAAAHsAAAAAAA==`,
  'base64',
);

/** APPNOTE 4.3.12: the uncompressed size is 24 bytes into the central directory header. */
const SIZE_OFFSET = 24;

async function convertArchive(source) {
  const platform = createTestPlatform();
  const directory = platform.fileSystem.cacheDirectory;
  writeFileSync(`${directory}/source.zip`, source);
  await convertToClassicZip(
    { platform, path: `${directory}/output.zip` },
    `${directory}/source.zip`,
  );
  return readFileSync(`${directory}/output.zip`);
}

test('keeps the entries of a ZIP64 archive', async () => {
  const entries = unzipSync(new Uint8Array(await convertArchive(ZIP64_ARCHIVE)));

  expect(entries).toEqual({ 'doc.kml': strToU8('<kml/>'), 'a.jpg': strToU8('abc') });
});

test('gives a size in the header itself, where ZIP64 has a placeholder', async () => {
  const archive = await convertArchive(ZIP64_ARCHIVE);

  expect(archive.readUInt32LE(archive.indexOf('PK\x01\x02') + SIZE_OFFSET)).toBe('<kml/>'.length);
});

test('writes no ZIP64 end record', async () => {
  expect((await convertArchive(ZIP64_ARCHIVE)).includes('PK\x06\x06')).toBe(false);
});

test('leaves an archive as it is when an entry has 4 GiB', async () => {
  const source = Buffer.from(ZIP64_ARCHIVE);
  // The 64-bit size follows the name, and the extra field's id and length.
  source.writeBigUInt64LE(2n ** 32n, source.lastIndexOf('doc.kml') + 'doc.kml'.length + 4);

  expect(await convertArchive(source)).toEqual(source);
});
