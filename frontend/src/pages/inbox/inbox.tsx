// The Inbox tab: support first, then every trip thread by its latest message.
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useAction } from '@/src/hooks/use-action';
import { useChat } from '@/src/hooks/use-chat';
import { useInbox } from '@/src/hooks/use-inbox';
import { useToday } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { ThreadRow } from './components/thread-row';

export function InboxPage(): ReactElement {
  const { t } = useI18n();
  const chat = useChat();
  const navigation = useAppNavigation();
  const today = useToday();
  const refresh = useAction(chat.refreshInbox);
  const loadMore = useAction(chat.loadMoreThreads, { networkMode: 'online' });
  const noTrips = (
    <EmptyState icon={MessagesSquare} title={t('chat.empty.title')} message={t('chat.empty.message')}>
      <Button
        label={t('chat.empty.action')}
        variant="secondary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
      />
    </EmptyState>
  );
  return (
    <Screen title={t('common.tabs.Inbox')} scroll={false}>
      <QueryState query={useInbox()}>
        {(rows) => (
          <FlatList
            data={rows}
            keyExtractor={({ thread }) => thread.id}
            renderItem={({ item }) => (
              <ThreadRow
                row={item}
                today={today}
                onPress={() => navigation.navigate('Thread', { id: item.thread.id })}
              />
            )}
            contentContainerClassName="grow gap-2 p-4"
            ListFooterComponent={rows.length === 1 ? noTrips : null}
            refreshing={refresh.isPending}
            onRefresh={() => refresh.mutate()}
            onEndReached={() => loadMore.isPending || loadMore.mutate()}
          />
        )}
      </QueryState>
    </Screen>
  );
}
