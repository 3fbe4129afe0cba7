import {
  AES_GCM_TAG_SIZE_BYTES,
  type AesGcmParameters,
  type Crypto,
  type ScryptParameters,
} from '../../io/crypto.ts';
import { writeChunksAtomically } from '../../io/file-chunks.ts';
import type { FileReader, FileSystem } from '../../io/file-system.ts';
import type { Platform } from '../../io/platform.ts';
import { throwIfCancelled, type TaskOptions } from '../../io/task.ts';
import { AppError, createCorruptFileError } from '../../model/errors.ts';
import { concatenateBytes } from '../output.ts';
import { toDataView } from '../reading/bytes.ts';
import {
  createEnvelopeHeader,
  readEnvelopeHeader,
  SALT_SIZE_BYTES,
  VERIFIER_SIZE_BYTES,
  type EnvelopeFields,
  type EnvelopeHeader,
} from './envelope-header.ts';

const DEFAULT_SCRYPT_PARAMETERS: ScryptParameters = { N: 2 ** 17, r: 8, p: 1 };
const DEFAULT_CHUNK_SIZE_BYTES = 1024 * 1024;
const KEY_SIZE_BYTES = 32;

/** The nonce is seven zero bytes, the chunk's index, and 1 for the final chunk or else 0. */
const NONCE_SIZE_BYTES = 12;
const NONCE_INDEX_OFFSET = 7;
const NONCE_FINAL_FLAG_OFFSET = 11;

type EnvelopePlatform = Pick<Platform, 'fileSystem' | 'crypto'>;

export interface DecryptionRequest {
  sourcePath: string;
  /** Its directory must exist, and the file must not. */
  destinationPath: string;
  password: string;
}

export interface EncryptionRequest extends DecryptionRequest {
  name: string;
  scrypt?: ScryptParameters;
  chunkSizeBytes?: number;
}

export interface DecryptionOptions extends TaskOptions {
  /** Awaited once the password is known to be right, before anything is written. */
  onPasswordVerified?: () => Promise<void>;
}

/** NFKC gives the same bytes for a password whichever keyboard composed its characters. */
async function deriveSecrets(
  crypto: Crypto,
  password: string,
  { salt, scrypt }: Pick<EnvelopeFields, 'salt' | 'scrypt'>,
): Promise<{ key: Uint8Array; verifier: Uint8Array }> {
  const bytes = await crypto.deriveScryptKey(
    new TextEncoder().encode(password.normalize('NFKC')),
    salt,
    KEY_SIZE_BYTES + VERIFIER_SIZE_BYTES,
    scrypt,
  );
  return { key: bytes.subarray(0, KEY_SIZE_BYTES), verifier: bytes.subarray(KEY_SIZE_BYTES) };
}

/** Each file has a new salt and thus a new key, so a counter is a safe nonce. */
function getChunkParameters(
  header: EnvelopeHeader,
  key: Uint8Array,
  index: number,
): AesGcmParameters {
  const nonce = new Uint8Array(NONCE_SIZE_BYTES);
  toDataView(nonce).setUint32(NONCE_INDEX_OFFSET, index);
  nonce[NONCE_FINAL_FLAG_OFFSET] = index === header.chunkCount - 1 ? 1 : 0;
  return { key, nonce, additionalData: header.bytes };
}

async function readExactly(reader: FileReader, sizeBytes: number): Promise<Uint8Array> {
  const bytes = await reader.read(sizeBytes);
  if (bytes.length === sizeBytes) return bytes;
  if (bytes.length === 0) throw createCorruptFileError(`file ends ${sizeBytes} bytes early`);
  return concatenateBytes([bytes, await readExactly(reader, sizeBytes - bytes.length)]);
}

/**
 * Yields each chunk's index and plaintext size, with cancellation and progress in between. Reading
 * and writing let the event loop run; a timer would stall while an Android app is in the background.
 */
function* iterateChunks(
  { chunkCount, chunkSizeBytes, payloadSizeBytes }: EnvelopeHeader,
  { signal, onProgress }: TaskOptions,
): Generator<{ index: number; sizeBytes: number }> {
  for (let index = 0; index < chunkCount; index++) {
    throwIfCancelled(signal);
    yield { index, sizeBytes: Math.min(chunkSizeBytes, payloadSizeBytes - index * chunkSizeBytes) };
    onProgress?.((index + 1) / chunkCount);
  }
}

/** A failure leaves no file at `destinationPath`. */
async function transformFile(
  fileSystem: FileSystem,
  { sourcePath, destinationPath }: DecryptionRequest,
  transform: (reader: FileReader) => AsyncIterable<Uint8Array>,
): Promise<void> {
  const reader = await fileSystem.openReader(sourcePath);
  try {
    await writeChunksAtomically(fileSystem, destinationPath, transform(reader));
  } finally {
    await reader.close();
  }
}

/** Writes a protected package in constant memory. A cancelled or failed call leaves no file. */
export async function encryptMapPackage(
  { fileSystem, crypto }: EnvelopePlatform,
  request: EncryptionRequest,
  options: TaskOptions = {},
): Promise<EnvelopeHeader> {
  const {
    name,
    scrypt = DEFAULT_SCRYPT_PARAMETERS,
    chunkSizeBytes = DEFAULT_CHUNK_SIZE_BYTES,
  } = request;
  const payloadSizeBytes = (await fileSystem.getSizeBytes(request.sourcePath)) ?? 0;
  const salt = crypto.createRandomBytes(SALT_SIZE_BYTES);
  const { key, verifier } = await deriveSecrets(crypto, request.password, { salt, scrypt });
  const header = createEnvelopeHeader({
    name,
    scrypt,
    chunkSizeBytes,
    payloadSizeBytes,
    salt,
    verifier,
  });
  await transformFile(fileSystem, request, async function* (reader) {
    yield header.bytes;
    for (const { index, sizeBytes } of iterateChunks(header, options)) {
      const plaintext = await readExactly(reader, sizeBytes);
      yield await crypto.encryptAesGcm(plaintext, getChunkParameters(header, key, index));
    }
  });
  return header;
}

/**
 * Writes the content of a protected package in constant memory. Throws `wrongPassword`,
 * `corruptFile` or `packageTooNew`. A cancelled or failed call leaves no file.
 */
export async function decryptMapPackage(
  { fileSystem, crypto }: EnvelopePlatform,
  request: DecryptionRequest,
  options: DecryptionOptions = {},
): Promise<EnvelopeHeader> {
  const header = await readEnvelopeHeader(fileSystem, request.sourcePath);
  if (!header) throw createCorruptFileError('file does not start with the envelope signature');
  const { key, verifier } = await deriveSecrets(crypto, request.password, header);
  // The verifier is public, so the time of this comparison reveals nothing.
  if (!verifier.every((byte, index) => byte === header.verifier[index])) {
    throw new AppError({ code: 'wrongPassword' }, 'password does not match the verifier');
  }
  await options.onPasswordVerified?.();
  await transformFile(fileSystem, request, async function* (reader) {
    await reader.seek(header.bytes.length);
    for (const { index, sizeBytes } of iterateChunks(header, options)) {
      const ciphertext = await readExactly(reader, sizeBytes + AES_GCM_TAG_SIZE_BYTES);
      yield await crypto
        .decryptAesGcm(ciphertext, getChunkParameters(header, key, index))
        .catch((cause: unknown) => {
          throw createCorruptFileError(`chunk ${index} failed authentication`, { cause });
        });
    }
  });
  return header;
}
