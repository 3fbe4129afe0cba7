export interface Hash {
  update(bytes: Uint8Array): void;
  /** Returns the digest as lower-case hexadecimal. */
  digest(): string;
}

export interface Crypto {
  /** Returns a random (version 4) UUID. */
  createUuid(): string;
  createSha256(): Hash;
}
