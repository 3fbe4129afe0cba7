export interface Hash {
  update(bytes: Uint8Array): void;
  /** Returns the digest as lower-case hexadecimal. */
  digest(): string;
}

/** The cost, block size and parallelization of RFC 7914. */
export interface ScryptParameters {
  N: number;
  r: number;
  p: number;
}

export interface AesGcmParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes, used once with `key`. */
  nonce: Uint8Array;
  additionalData: Uint8Array;
}

export const AES_GCM_TAG_SIZE_BYTES = 16;

export interface Crypto {
  /** Returns a random (version 4) UUID. */
  createUuid(): string;
  createSha256(): Hash;
  createRandomBytes(sizeBytes: number): Uint8Array;
  deriveScryptKey(
    password: Uint8Array,
    salt: Uint8Array,
    sizeBytes: number,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
  /** Returns the ciphertext followed by its authentication tag. */
  encryptAesGcm(plaintext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
  /** `ciphertext` ends with its authentication tag. Rejects when the tag does not match. */
  decryptAesGcm(ciphertext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
}

export function calculateScryptMemoryBytes({ N, r }: ScryptParameters): number {
  return 128 * N * r;
}
