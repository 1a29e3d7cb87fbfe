// The app's root: providers, a phone-wide column, and the layers that float above every page.
import './global.css';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { ErrorBoundary } from '@/components/error-boundary';
import { Toasts } from '@/components/toast';
import { persistOptions } from './api/offline-cache';
import { queryClient } from './api/queries';
import { AppShell } from './ports/app-shell';
import { Gate } from './router/gate';
import { forgetLink } from './router/linking';

/** Leaves behind the page and the saved data that may have caused a crash. */
function restart(): void {
  forgetLink();
  queryClient.clear();
}

export function App(): ReactElement {
  return (
    <AppShell>
      <SafeAreaProvider>
        {/* What was saved is shown at once, and read again however fresh it looks. */}
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={() => void queryClient.invalidateQueries()}
        >
          <StatusBar style="auto" />
          <View role="main" className="flex-1 items-center bg-grey-tint">
            <View className="w-full max-w-phone flex-1 overflow-hidden bg-page">
              <ErrorBoundary onRestart={restart}>
                <Gate />
              </ErrorBoundary>
              <Toasts />
            </View>
            <ConfirmDialog />
          </View>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </AppShell>
  );
}
