import * as fc from 'fast-check';
import { CachedFile } from './cached-file.ts';

const LIMITS = { blockSizeBytes: 4, maxBlockCount: 3 };

/** An access handle over an array. */
function createHandle() {
  const handle = {
    bytes: [],
    isFull: false,
    read(buffer, { at }) {
      const bytes = handle.bytes.slice(at, at + buffer.length);
      buffer.set(bytes);
      return bytes.length;
    },
    write(buffer, { at }) {
      if (handle.isFull) return 0;
      handle.truncate(Math.max(handle.bytes.length, at + buffer.length));
      handle.bytes.splice(at, buffer.length, ...buffer);
      return buffer.length;
    },
    truncate(length) {
      handle.bytes = Array.from({ length }, (_, index) => handle.bytes[index] ?? 0);
    },
    getSize: () => handle.bytes.length,
    flush() {},
    close() {},
  };
  return handle;
}

function readAll(file) {
  const bytes = new Uint8Array(file.sizeBytes);
  file.read(bytes, 0);
  return [...bytes];
}

const operationsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('write', 'append', 'truncate'),
    bytes: fc.uint8Array({ minLength: 1, maxLength: 20 }),
    offsetBytes: fc.nat(30),
  }),
);

/** Applies `operations` to a cached file, and directly to a second handle. */
function applyOperations(operations) {
  const handle = createHandle();
  const file = new CachedFile(handle, LIMITS);
  const reference = createHandle();
  for (const { kind, bytes, offsetBytes } of operations) {
    if (kind === 'truncate') {
      file.truncate(offsetBytes);
      reference.truncate(offsetBytes);
    } else if (kind === 'append') {
      file.append(bytes);
      reference.write(bytes, { at: reference.getSize() });
    } else {
      file.write(bytes, offsetBytes);
      reference.write(bytes, { at: offsetBytes });
    }
  }
  return { file, handle, expectedBytes: reference.bytes };
}

test('reads what an uncached file would hold', () => {
  const property = fc.property(operationsArbitrary, (operations) => {
    const { file, expectedBytes } = applyOperations(operations);

    expect(readAll(file)).toEqual(expectedBytes);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('leaves on the disk what an uncached file would hold, once synced', () => {
  const property = fc.property(operationsArbitrary, (operations) => {
    const { file, handle, expectedBytes } = applyOperations(operations);

    file.sync();

    expect(handle.bytes).toEqual(expectedBytes);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('keeps a write readable after the disk has refused it', () => {
  const handle = createHandle();
  const file = new CachedFile(handle, LIMITS);
  file.write(Uint8Array.of(1, 2, 3, 4, 5), 0);
  handle.isFull = true;

  expect(() => file.sync()).toThrow('ENOSPC');

  expect(readAll(file)).toEqual([1, 2, 3, 4, 5]);
});
