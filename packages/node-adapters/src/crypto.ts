import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomUUID,
  scrypt,
} from 'node:crypto';
import {
  AES_GCM_TAG_SIZE_BYTES,
  calculateScryptMemoryBytes,
  type Crypto,
} from '@offline-mapper/core/io/crypto.ts';

export const nodeCrypto: Crypto = {
  createUuid: () => randomUUID(),
  createRandomBytes: (sizeBytes) => randomBytes(sizeBytes),

  createSha256() {
    const hash = createHash('sha256');
    return { update: (bytes) => void hash.update(bytes), digest: () => hash.digest('hex') };
  },

  deriveScryptKey(password, salt, sizeBytes, parameters) {
    // OpenSSL needs a little more than the working memory itself.
    const options = { ...parameters, maxmem: 2 * calculateScryptMemoryBytes(parameters) };
    return new Promise((resolve, reject) => {
      scrypt(password, salt, sizeBytes, options, (error, key) =>
        error ? reject(error) : resolve(key),
      );
    });
  },

  async encryptAesGcm(plaintext, { key, nonce, additionalData }) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
    return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decryptAesGcm(ciphertext, { key, nonce, additionalData }) {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce)
      .setAAD(additionalData)
      .setAuthTag(ciphertext.subarray(-AES_GCM_TAG_SIZE_BYTES));
    const plaintext = decipher.update(ciphertext.subarray(0, -AES_GCM_TAG_SIZE_BYTES));
    decipher.final();
    return plaintext;
  },
};
