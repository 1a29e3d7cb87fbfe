// The console's root: providers, then sign-in or the desk.
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { ErrorBoundary } from '@/components/error-boundary';
import { QueryState } from '@/components/query-state';
import { Toasts } from '@/components/toast';
import { queryClient } from '../api/queries';
import type { ChatClient } from '../chat/chat-client';
import { useMeQuery } from '../hooks/use-account';
import { ChatClientContext } from '../hooks/use-chat';
import { MeContext, useMe } from '../hooks/use-me';
import { useSessionStore } from '../store/session-store';
import { connectConsole } from './console-api';
import { Navigator } from './navigator';
import { NotAnAgentPage, SignInPage } from './pages/sign-in';

function Desk(): ReactElement {
  const { id } = useMe();
  const [chat, setChat] = useState<ChatClient | null>(null);
  useEffect(() => {
    const connecting = connectConsole(id);
    void connecting.then(setChat);
    return () => void connecting.then((connected) => connected.stop());
  }, [id]);
  return <ChatClientContext value={chat}>{chat && <Navigator />}</ChatClientContext>;
}

function AgentGate(): ReactElement {
  return (
    <QueryState query={useMeQuery()}>
      {(me) => <MeContext value={me}>{me.isAgent ? <Desk /> : <NotAnAgentPage />}</MeContext>}
    </QueryState>
  );
}

export function Console(): ReactElement {
  const userId = useSessionStore((state) => state.session?.userId);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <View className="flex-1 bg-page">
          <ErrorBoundary onRestart={() => window.location.assign('/console')}>
            {userId ? <AgentGate key={userId} /> : <SignInPage />}
          </ErrorBoundary>
          <Toasts />
          <ConfirmDialog />
        </View>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
