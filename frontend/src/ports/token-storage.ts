// Keeps tokens in the phone's keychain or keystore.
import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// Background pings need the token while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenStorage: StateStorage = {
  getItem: (name) => SecureStore.getItem(name, OPTIONS),
  setItem: (name, value) => SecureStore.setItem(name, value, OPTIONS),
  removeItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
