import { crc32 } from 'node:zlib';
import { mutateBytes, type Mutation } from './bytes.ts';

const NAME_SIZE_OFFSET = 10;
const NAME_OFFSET = 96;
/** The signature, the version, the lengths and the scrypt parameters. */
const NUMERIC_FIELDS_SIZE_BYTES = 32;

/** Changes a field of the header and corrects the checksum, which would otherwise refuse it. */
export const mutateEnvelopeHeader: Mutation = (bytes, random) => {
  const result = Buffer.from(bytes);
  const fields = mutateBytes(bytes.subarray(0, NUMERIC_FIELDS_SIZE_BYTES), random);
  fields.copy(result, 0, 0, NUMERIC_FIELDS_SIZE_BYTES);
  const checksumOffset = Math.min(
    NAME_OFFSET + result.readUInt16BE(NAME_SIZE_OFFSET),
    result.length - 4,
  );
  result.writeUInt32BE(crc32(result.subarray(0, checksumOffset)), checksumOffset);
  return result;
};
