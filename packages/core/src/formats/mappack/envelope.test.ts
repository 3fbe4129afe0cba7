import { createDecipheriv, randomBytes, scryptSync } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { createTemporaryDirectory, createTestPlatform } from '../../../testing/platform.ts';
import { createProtectedFile, PASSWORD } from '../../../testing/protected-map.ts';
import { readEnvelopeHeader } from './envelope-header.ts';
import { decryptMapPackage } from './envelope.ts';

const platform = createTestPlatform();
const PAYLOAD = randomBytes(3500);
const HEADER_SIZE_BYTES = 96 + 'Substation plan'.length + 4;
const STORED_CHUNK_SIZE_BYTES = 1024 + 16;

function writeTemporaryFile(bytes) {
  const path = join(createTemporaryDirectory(), 'input');
  writeFileSync(path, bytes);
  return path;
}

async function encryptPayload(overrides = {}, payload = PAYLOAD) {
  const file = await createProtectedFile(writeTemporaryFile(payload), {
    chunkSizeBytes: 1024,
    ...overrides,
  });
  return readFileSync(file.uri);
}

async function decryptEnvelope(
  bytes,
  { password = PASSWORD, directory = createTemporaryDirectory(), ...options } = {},
) {
  const destinationPath = join(directory, 'output');
  await decryptMapPackage(
    platform,
    { sourcePath: writeTemporaryFile(bytes), destinationPath, password },
    options,
  );
  return readFileSync(destinationPath);
}

function selectChunks(bytes, indexes) {
  const chunks = indexes.map((index) =>
    bytes
      .subarray(HEADER_SIZE_BYTES + index * STORED_CHUNK_SIZE_BYTES)
      .subarray(0, STORED_CHUNK_SIZE_BYTES),
  );
  return Buffer.concat([bytes.subarray(0, HEADER_SIZE_BYTES), ...chunks]);
}

function flipBit(bytes, offset) {
  bytes[offset] ^= 1;
  return bytes;
}

/** Changes the header and corrects its checksum. */
function editHeader(bytes, edit) {
  edit(bytes);
  bytes.writeUInt32BE(crc32(bytes.subarray(0, HEADER_SIZE_BYTES - 4)), HEADER_SIZE_BYTES - 4);
  return bytes;
}

const failure = (code) => ({ failure: { code } });

test.each([1, 1024, 2048, 3500])('restores a payload of %i bytes', async (sizeBytes) => {
  const payload = PAYLOAD.subarray(0, sizeBytes);

  expect(await decryptEnvelope(await encryptPayload({}, payload))).toEqual(payload);
});

test('waits on no timer, which Android pauses in the background', async () => {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await decryptEnvelope(await encryptPayload());

  const timerCount = setTimeoutSpy.mock.calls.length;
  setTimeoutSpy.mockRestore();
  expect(timerCount).toBe(0);
});

test('follows the documented layout, with scrypt N = 2^17, r = 8, p = 1 by default', async () => {
  const bytes = await encryptPayload({ scrypt: undefined });

  const key = scryptSync(PASSWORD, bytes.subarray(32, 64), 32, {
    N: 2 ** 17,
    r: 8,
    p: 1,
    maxmem: 2 ** 28,
  });
  const finalChunk = bytes.subarray(HEADER_SIZE_BYTES + 3 * STORED_CHUNK_SIZE_BYTES);
  const decipher = createDecipheriv(
    'aes-256-gcm',
    key,
    Buffer.from('000000000000000000000301', 'hex'),
  )
    .setAAD(bytes.subarray(0, HEADER_SIZE_BYTES))
    .setAuthTag(finalChunk.subarray(-16));
  expect(Buffer.concat([decipher.update(finalChunk.subarray(0, -16)), decipher.final()])).toEqual(
    PAYLOAD.subarray(3072),
  );
}, 30_000);

test('never repeats a ciphertext for the same password', async () => {
  const [first, second] = [await encryptPayload(), await encryptPayload()];

  expect(first.subarray(-100, -16)).not.toEqual(second.subarray(-100, -16));
});

test('reads the name and size without the password', async () => {
  const path = writeTemporaryFile(await encryptPayload({ name: 'Łódź 北' }));

  expect(await readEnvelopeHeader(platform.fileSystem, path)).toMatchObject({
    name: 'Łódź 北',
    payloadSizeBytes: 3500,
  });
});

test('finds no header in a plain file', async () => {
  expect(
    await readEnvelopeHeader(platform.fileSystem, writeTemporaryFile('SQLite format 3')),
  ).toBeNull();
});

test('accepts a password in another Unicode form', async () => {
  const bytes = await encryptPayload({ password: 'caf\u00e9 \uff11' });

  expect(await decryptEnvelope(bytes, { password: 'cafe\u0301 1' })).toEqual(PAYLOAD);
});

test('reports a wrong password', async () => {
  await expect(
    decryptEnvelope(await encryptPayload(), { password: 'Correct horse' }),
  ).rejects.toMatchObject(failure('wrongPassword'));
});

test.each([
  ['a truncated header', (bytes) => bytes.subarray(0, 40)],
  ['a truncated chunk', (bytes) => bytes.subarray(0, -1)],
  ['a missing final chunk', (bytes) => selectChunks(bytes, [0, 1, 2])],
  [
    'a missing final chunk and a size to match',
    (bytes) =>
      editHeader(selectChunks(bytes, [0, 1, 2]), (header) => header.writeUInt32BE(3072, 28)),
  ],
  ['reordered chunks', (bytes) => selectChunks(bytes, [1, 0, 2, 3])],
  ['a chunk in place of another', (bytes) => selectChunks(bytes, [0, 0, 2, 3])],
  ['a duplicated chunk', (bytes) => selectChunks(bytes, [0, 1, 1, 2, 3])],
  ['an altered chunk', (bytes) => flipBit(bytes, 2000)],
  ['an altered tag', (bytes) => flipBit(bytes, bytes.length - 1)],
  ['appended bytes', (bytes) => Buffer.concat([bytes, Buffer.of(0)])],
  ['a damaged salt', (bytes) => flipBit(bytes, 40)],
  ['an altered name', (bytes) => editHeader(bytes, (header) => flipBit(header, 96))],
])('rejects a file with %s as damaged', async (_, damage) => {
  await expect(decryptEnvelope(damage(await encryptPayload()))).rejects.toMatchObject(
    failure('corruptFile'),
  );
});

test.each([
  ['a gigabyte of scrypt memory', (header) => header.writeUInt32BE(2 ** 20, 12)],
  ['an N that is no power of 2', (header) => header.writeUInt32BE(1000, 12)],
  ['an r of 0', (header) => header.writeUInt16BE(0, 16)],
  ['a p of 60,000', (header) => header.writeUInt16BE(60_000, 18)],
  ['empty chunks', (header) => header.writeUInt32BE(0, 20)],
  ['chunks of 2 GB', (header) => header.writeUInt32BE(2 ** 31, 20)],
])('refuses a header with %s before deriving a key', async (_, edit) => {
  const path = writeTemporaryFile(editHeader(await encryptPayload(), edit));

  await expect(readEnvelopeHeader(platform.fileSystem, path)).rejects.toMatchObject(
    failure('corruptFile'),
  );
});

test('reports a newer version, whatever follows it', async () => {
  const bytes = Buffer.from('\x89MAPPACK\x00\x02 another layout', 'latin1');

  await expect(decryptEnvelope(bytes)).rejects.toMatchObject(failure('packageTooNew'));
});

test('reports progress after each chunk', async () => {
  const fractions = [];

  await decryptEnvelope(await encryptPayload(), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('leaves no plaintext when cancelled', async () => {
  const directory = createTemporaryDirectory();
  const controller = new AbortController();

  await expect(
    decryptEnvelope(await encryptPayload(), {
      directory,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toMatchObject(failure('cancelled'));

  expect(readdirSync(directory)).toEqual([]);
});
