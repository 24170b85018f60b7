import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../tokenStore';

const CREDENTIALS_KEY = 'quotient.credentials';

/** Keeps the credentials in the Keychain or Keystore, and out of backups that move to another phone. */
export function createNativeTokenStore(): TokenStore {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    loadCredentials: async () => JSON.parse((await SecureStore.getItemAsync(CREDENTIALS_KEY, options)) ?? 'null'),
    saveCredentials: (credentials) => SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), options),
    clearCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, options),
  };
}
