import { concatenateBytes } from '@offline-mapper/core/formats/output.ts';
import {
  AES_GCM_TAG_SIZE_BYTES,
  calculateScryptMemoryBytes,
  type Crypto,
} from '@offline-mapper/core/io/crypto.ts';
import QuickCrypto, { Buffer } from 'react-native-quick-crypto';

export const crypto: Crypto = {
  createUuid: () => QuickCrypto.randomUUID(),
  createRandomBytes: (sizeBytes) => new Uint8Array(QuickCrypto.randomBytes(sizeBytes)),

  createSha256() {
    const hash = QuickCrypto.createHash('sha256');
    return {
      update(bytes) {
        hash.update(bytes);
      },
      digest: () => hash.digest('hex'),
    };
  },

  deriveScryptKey(password, salt, sizeBytes, parameters) {
    // The default limit is 32 MiB, and OpenSSL needs a little more than the working memory.
    const maxmem = 2 * calculateScryptMemoryBytes(parameters);
    return new Promise((resolve, reject) => {
      QuickCrypto.scrypt(password, salt, sizeBytes, { ...parameters, maxmem }, (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      );
    });
  },

  async encryptAesGcm(plaintext, { key, nonce, additionalData }) {
    const cipher = QuickCrypto.createCipheriv('aes-256-gcm', key, nonce);
    cipher.setAAD(Buffer.from(additionalData));
    return concatenateBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decryptAesGcm(ciphertext, { key, nonce, additionalData }) {
    const decipher = QuickCrypto.createDecipheriv('aes-256-gcm', key, nonce);
    decipher.setAAD(Buffer.from(additionalData));
    decipher.setAuthTag(Buffer.from(ciphertext.subarray(-AES_GCM_TAG_SIZE_BYTES)));
    const plaintext = decipher.update(ciphertext.subarray(0, -AES_GCM_TAG_SIZE_BYTES));
    // Only `final` verifies the tag.
    decipher.final();
    return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
  },
};
