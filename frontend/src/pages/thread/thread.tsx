// A thread: its trip and meeting point, its messages, and the field to write in.
import type { Message, Thread } from '@carpool/domain/contracts/chat-contract';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/button';
import { QueryState } from '@/components/query-state';
import { ReportSheet } from '@/components/report-sheet';
import { Screen } from '@/components/screen';
import { Tappable } from '@/components/tappable';
import { useChatState } from '@/src/hooks/use-chat';
import { useOnline } from '@/src/hooks/use-online';
import { useThread } from '@/src/hooks/use-thread';
import { nameRide, nameThread } from '@/src/i18n/chat-wording';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import type { PageProps } from '@/src/router/routes';
import { Composer } from './components/composer';
import { MessageList } from './components/message-list';
import { RideHeader } from './components/ride-header';

function useSubtitle(thread: Thread | undefined): string | undefined {
  const { t } = useI18n();
  const connected = useChatState((state) => state.connected);
  // With no network at all, the screen's own strip says so.
  if (useOnline() && !connected) return t('chat.connecting');
  return thread && (thread.ride ? nameRide(thread.ride) : t('chat.supportHours'));
}

export function ThreadPage({ route }: PageProps<'Thread'>): ReactElement {
  const i18n = useI18n();
  const navigation = useAppNavigation();
  const query = useThread(route.params.id);
  const [reporting, setReporting] = useState<{ message?: Message }>();
  const other = query.data?.other;
  const actions = other && (
    <>
      <Tappable
        aria-label={i18n.t('chat.seeProfile', { name: other.name })}
        className="items-center justify-center"
        onPress={() => navigation.navigate('Person', { id: other.id })}
      >
        <Avatar person={other} size={36} />
      </Tappable>
      <IconButton icon={Flag} tone="muted" label={i18n.t('chat.reportOrBlock')} onPress={() => setReporting({})} />
    </>
  );
  return (
    <Screen
      title={query.data ? nameThread(query.data, i18n) : i18n.t('common.tabs.Inbox')}
      subtitle={useSubtitle(query.data)}
      actions={actions}
      scroll={false}
    >
      <QueryState query={query}>
        {(thread) => (
          <>
            <RideHeader thread={thread} />
            <MessageList key={thread.id} thread={thread} onReport={(message) => setReporting({ message })} />
            <Composer thread={thread} />
          </>
        )}
      </QueryState>
      {other && (
        <ReportSheet
          open={reporting !== undefined}
          person={other}
          message={reporting?.message}
          onClose={() => setReporting(undefined)}
        />
      )}
    </Screen>
  );
}
