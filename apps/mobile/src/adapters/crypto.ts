import type { Crypto } from '@offline-mapper/core/io/crypto.ts';
import QuickCrypto from 'react-native-quick-crypto';

export const crypto: Crypto = {
  createUuid: () => QuickCrypto.randomUUID(),

  createSha256() {
    const hash = QuickCrypto.createHash('sha256');
    return {
      update(bytes) {
        hash.update(bytes);
      },
      digest: () => hash.digest('hex'),
    };
  },
};
