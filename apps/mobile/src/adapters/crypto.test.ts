import { crypto } from './crypto.ts';

// The library implements Node's API.
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

test('creates version 4 UUIDs', () => {
  expect(crypto.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/);
});

test('hashes "abc" in two chunks to the FIPS 180 test vector', () => {
  const hash = crypto.createSha256();
  hash.update(Uint8Array.of(0x61));
  hash.update(Uint8Array.of(0x62, 0x63));

  expect(hash.digest()).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});
