import {
  AES_GCM_TAG_SIZE_BYTES,
  calculateScryptMemoryBytes,
  type ScryptParameters,
} from '../../io/crypto.ts';
import type { FileSystem } from '../../io/file-system.ts';
import { AppError, createCorruptFileError } from '../../model/errors.ts';
import { decodeAscii, openFileRange, readBytes, toDataView } from '../reading/bytes.ts';
import { updateCrc32 } from '../reading/crc32.ts';

/** The high first byte marks the file as binary. */
export const ENVELOPE_SIGNATURE = '\x89MAPPACK';
const ENVELOPE_VERSION = 1;
export const SALT_SIZE_BYTES = 32;
export const VERIFIER_SIZE_BYTES = 32;

/** Integers are big-endian. The UTF-8 name is followed by the CRC-32 of all that precedes it. */
const OFFSETS = {
  version: 8,
  nameSize: 10,
  scryptN: 12,
  scryptR: 16,
  scryptP: 18,
  chunkSize: 20,
  payloadSize: 24,
  salt: 32,
  verifier: 64,
  name: 96,
};
const CHECKSUM_SIZE_BYTES = 4;

// The limits bound the time and memory that opening a crafted file can take.
const MAX_NAME_SIZE_BYTES = 1024;
const MAX_SCRYPT_MEMORY_BYTES = 256 * 1024 * 1024;
const MIN_CHUNK_SIZE_BYTES = 1024;
const MAX_CHUNK_SIZE_BYTES = 16 * 1024 * 1024;
const MAX_PAYLOAD_SIZE_BYTES = 2 ** 40;

export interface EnvelopeFields {
  /** Readable without the password. */
  name: string;
  scrypt: ScryptParameters;
  /** The plaintext size of every chunk but the last. */
  chunkSizeBytes: number;
  /** The size of the decrypted file. */
  payloadSizeBytes: number;
  salt: Uint8Array;
  verifier: Uint8Array;
}

export interface EnvelopeHeader extends EnvelopeFields {
  /** The encoded header, which every chunk authenticates. */
  bytes: Uint8Array;
  chunkCount: number;
  /** The size of the complete protected file. */
  fileSizeBytes: number;
}

function requireRange(name: string, value: number, min: number, max: number): void {
  if (value >= min && value <= max) return;
  throw createCorruptFileError(`${name} must be between ${min} and ${max}, received ${value}`);
}

function validateFields({ scrypt, chunkSizeBytes, payloadSizeBytes }: EnvelopeFields): void {
  requireRange('scrypt N', scrypt.N, 16, 2 ** 20);
  requireRange('scrypt r', scrypt.r, 2, 32);
  requireRange('scrypt p', scrypt.p, 1, 4);
  requireRange('scrypt memory', calculateScryptMemoryBytes(scrypt), 0, MAX_SCRYPT_MEMORY_BYTES);
  if ((scrypt.N & (scrypt.N - 1)) !== 0) {
    throw createCorruptFileError(`scrypt N must be a power of 2, received ${scrypt.N}`);
  }
  requireRange('chunkSizeBytes', chunkSizeBytes, MIN_CHUNK_SIZE_BYTES, MAX_CHUNK_SIZE_BYTES);
  requireRange('payloadSizeBytes', payloadSizeBytes, 1, MAX_PAYLOAD_SIZE_BYTES);
}

function completeHeader(fields: EnvelopeFields, bytes: Uint8Array): EnvelopeHeader {
  validateFields(fields);
  const chunkCount = Math.ceil(fields.payloadSizeBytes / fields.chunkSizeBytes);
  const fileSizeBytes =
    bytes.length + fields.payloadSizeBytes + chunkCount * AES_GCM_TAG_SIZE_BYTES;
  return { ...fields, bytes, chunkCount, fileSizeBytes };
}

export function createEnvelopeHeader(fields: EnvelopeFields): EnvelopeHeader {
  const name = new TextEncoder().encode(fields.name);
  if (name.length > MAX_NAME_SIZE_BYTES) {
    throw new RangeError(
      `name must be at most ${MAX_NAME_SIZE_BYTES} bytes, received ${name.length}`,
    );
  }
  const checksumOffset = OFFSETS.name + name.length;
  const bytes = new Uint8Array(checksumOffset + CHECKSUM_SIZE_BYTES);
  const view = toDataView(bytes);
  bytes.set(Array.from(ENVELOPE_SIGNATURE, (character) => character.charCodeAt(0)));
  view.setUint16(OFFSETS.version, ENVELOPE_VERSION);
  view.setUint16(OFFSETS.nameSize, name.length);
  view.setUint32(OFFSETS.scryptN, fields.scrypt.N);
  view.setUint16(OFFSETS.scryptR, fields.scrypt.r);
  view.setUint16(OFFSETS.scryptP, fields.scrypt.p);
  view.setUint32(OFFSETS.chunkSize, fields.chunkSizeBytes);
  view.setBigUint64(OFFSETS.payloadSize, BigInt(fields.payloadSizeBytes));
  bytes.set(fields.salt, OFFSETS.salt);
  bytes.set(fields.verifier, OFFSETS.verifier);
  bytes.set(name, OFFSETS.name);
  view.setInt32(checksumOffset, updateCrc32(0, bytes.subarray(0, checksumOffset)));
  return completeHeader(fields, bytes);
}

function parseEnvelopeHeader(head: Uint8Array): EnvelopeHeader {
  const view = toDataView(head);
  requireRange('header size', head.length, OFFSETS.nameSize + 2, Infinity);
  const version = view.getUint16(OFFSETS.version);
  if (version > ENVELOPE_VERSION) {
    throw new AppError(
      { code: 'packageTooNew' },
      `envelope version must be at most ${ENVELOPE_VERSION}, received ${version}`,
    );
  }
  const checksumOffset = OFFSETS.name + view.getUint16(OFFSETS.nameSize);
  const sizeBytes = checksumOffset + CHECKSUM_SIZE_BYTES;
  requireRange('header size', head.length, sizeBytes, Infinity);
  // Without the checksum, a damaged salt or verifier would pass for a wrong password.
  if (view.getInt32(checksumOffset) !== updateCrc32(0, head.subarray(0, checksumOffset))) {
    throw createCorruptFileError('envelope header does not match its checksum');
  }
  const fields: EnvelopeFields = {
    name: new TextDecoder().decode(head.subarray(OFFSETS.name, checksumOffset)),
    scrypt: {
      N: view.getUint32(OFFSETS.scryptN),
      r: view.getUint16(OFFSETS.scryptR),
      p: view.getUint16(OFFSETS.scryptP),
    },
    chunkSizeBytes: view.getUint32(OFFSETS.chunkSize),
    payloadSizeBytes: Number(view.getBigUint64(OFFSETS.payloadSize)),
    salt: head.slice(OFFSETS.salt, OFFSETS.verifier),
    verifier: head.slice(OFFSETS.verifier, OFFSETS.name),
  };
  return completeHeader(fields, head.slice(0, sizeBytes));
}

/**
 * Returns null for a file that is not a protected package. Throws `packageTooNew`, or
 * `corruptFile` for a damaged header or a file whose size differs from what the header declares.
 */
export async function readEnvelopeHeader(
  fileSystem: FileSystem,
  path: string,
): Promise<EnvelopeHeader | null> {
  const maxSizeBytes = OFFSETS.name + MAX_NAME_SIZE_BYTES + CHECKSUM_SIZE_BYTES;
  const head = await readBytes(openFileRange(fileSystem, path, 0, maxSizeBytes));
  if (!decodeAscii(head).startsWith(ENVELOPE_SIGNATURE)) return null;
  const header = parseEnvelopeHeader(head);
  const sizeBytes = await fileSystem.getSizeBytes(path);
  if (sizeBytes !== header.fileSizeBytes) {
    throw createCorruptFileError(`file has ${sizeBytes} bytes, expected ${header.fileSizeBytes}`);
  }
  return header;
}
