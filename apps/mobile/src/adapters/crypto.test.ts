import { crypto } from './crypto.ts';

// The library implements Node's API.
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  Buffer: jest.requireActual('node:buffer').Buffer,
}));

const toHex = (bytes) => Buffer.from(bytes).toString('hex');

// Test case 14 of the GCM specification: 16 zero bytes under a zero key and nonce.
const ZERO_PARAMETERS = {
  key: new Uint8Array(32),
  nonce: new Uint8Array(12),
  additionalData: new Uint8Array(),
};
const CIPHERTEXT_HEX = 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919';

test('creates version 4 UUIDs', () => {
  expect(crypto.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/);
});

test('hashes "abc" in two chunks to the FIPS 180 test vector', () => {
  const hash = crypto.createSha256();
  hash.update(Uint8Array.of(0x61));
  hash.update(Uint8Array.of(0x62, 0x63));

  expect(hash.digest()).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

test('derives the RFC 7914 test vector', async () => {
  const key = await crypto.deriveScryptKey(Buffer.from('password'), Buffer.from('NaCl'), 16, {
    N: 1024,
    r: 8,
    p: 16,
  });

  expect(toHex(key)).toBe('fdbabe1c9d3472007856e7190d01e9fe');
});

test('encrypts to the GCM test vector', async () => {
  expect(toHex(await crypto.encryptAesGcm(new Uint8Array(16), ZERO_PARAMETERS))).toBe(
    CIPHERTEXT_HEX,
  );
});

test('decrypts the GCM test vector', async () => {
  const plaintext = await crypto.decryptAesGcm(Buffer.from(CIPHERTEXT_HEX, 'hex'), ZERO_PARAMETERS);

  expect(toHex(plaintext)).toBe('00'.repeat(16));
});

test('rejects a ciphertext whose additional data differs', async () => {
  const parameters = { ...ZERO_PARAMETERS, additionalData: Uint8Array.of(1) };

  await expect(
    crypto.decryptAesGcm(Buffer.from(CIPHERTEXT_HEX, 'hex'), parameters),
  ).rejects.toThrow('authenticate');
});
