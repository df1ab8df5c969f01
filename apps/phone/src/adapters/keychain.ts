import type { Keychain } from '@milestones/core/ports/keychain';
import * as SecureStore from 'expo-secure-store';

// The default hides an item while the phone is locked, which is when most fixes arrive.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
