import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretStorage } from '@/lib/capabilities';

/** No `requireAuthentication`: enrolling a new fingerprint would destroy the database key. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage: SecretStorage = {
  getSecret: (name) => getItemAsync(name, OPTIONS),
  setSecret: (name, value) => setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => deleteItemAsync(name, OPTIONS),
};
