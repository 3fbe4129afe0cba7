import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';
import { updateCrc32 } from './crc32.ts';

test('agrees with zlib wherever the bytes are split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40 }), fc.nat(40), (bytes, index) => {
      const checksum = updateCrc32(updateCrc32(0, bytes.subarray(0, index)), bytes.subarray(index));

      expect(checksum >>> 0).toBe(crc32(bytes));
    }),
    { seed: 1 },
  );
});
