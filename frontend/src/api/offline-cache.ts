// Keeps the cache on the device, and tells it when the network and the app come and go.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { removeOldestQuery, type PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { currentSession, onSignOut } from '../store/session-store';
import { CACHE_MAX_AGE_MS } from './queries';

const persister = createAsyncStoragePersister({
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    // Writes are throttled, so one can come due after its user has signed out.
    setItem: async (key, json) => currentSession() && AsyncStorage.setItem(key, json),
    removeItem: (key) => AsyncStorage.removeItem(key),
  },
  throttleTime: 250,
  retry: removeOldestQuery,
});

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  maxAge: CACHE_MAX_AGE_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // By data, not by status: a failed refetch must not drop what was saved.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
    shouldDehydrateMutation: () => false,
  },
};

onSignOut(() => void persister.removeClient());

onlineManager.setEventListener((setOnline) => {
  const report = ({ isConnected }: NetworkState): void => setOnline(isConnected !== false);
  // The listener reports changes only, and the app may start in airplane mode.
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});
