// The console's root.
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../api/queries';
import { SignInPage } from '../pages/sign-in/sign-in';

export function Console(): ReactElement {
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <SignInPage demoRoles={['agent']} />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
