import { createStore, del, get, set } from 'idb-keyval';

import type { SecretStorage } from '@/lib/capabilities';

type EncryptedSecret = { key: CryptoKey; iv: Uint8Array<ArrayBuffer>; ciphertext: ArrayBuffer };

const ALGORITHM = 'AES-GCM';
const objectStore = createStore('bitiki', 'secrets');

/** Each secret is encrypted with its own non-extractable WebCrypto key. */
export const secretStorage: SecretStorage = {
  async getSecret(name) {
    const secret = await get<EncryptedSecret>(name, objectStore);
    if (!secret) return null;
    const plaintext = await crypto.subtle.decrypt(
      { name: ALGORITHM, iv: secret.iv },
      secret.key,
      secret.ciphertext,
    );
    return new TextDecoder().decode(plaintext);
  },
  async setSecret(name, value) {
    const key = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt(
      { name: ALGORITHM, iv },
      key,
      new TextEncoder().encode(value),
    );
    await set(name, { key, iv, ciphertext } satisfies EncryptedSecret, objectStore);
  },
  deleteSecret: (name) => del(name, objectStore),
};
