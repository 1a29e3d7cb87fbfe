// Support chats: the queue, the chosen conversation, and its user's bookings beside it.
import {
  claimChatContract,
  closeChatContract,
  getChatContract,
  listChatsContract,
  type SupportChat,
} from '@carpool/domain/contracts/console-queue-contract';
import { MINUTE_MS, SECOND_MS } from '@carpool/domain/utils/duration';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { QueryState } from '@/components/query-state';
import { Text } from '@/components/text';
import { useAction } from '@/src/hooks/use-action';
import { useChatState } from '@/src/hooks/use-chat';
import { useMe } from '@/src/hooks/use-me';
import { useNow } from '@/src/hooks/use-terms';
import { useThread } from '@/src/hooks/use-thread';
import { LANGUAGE_NAMES, useI18n } from '@/src/i18n/i18n';
import { Composer } from '@/src/pages/thread/components/composer';
import { MessageList } from '@/src/pages/thread/components/message-list';
import { cx } from '@/src/utils/class-names';
import { AccountSummary } from '../components/account-summary';
import { Fact, Items } from '../components/layout';
import { Link } from '../components/link';
import { UserRides } from '../components/rides';
import { decide } from '../console-api';
import { useList, useRecord } from '../hooks/use-server';
import { namePerson, useTexts } from '../i18n/texts';
import type { PageProps } from '../routes';

const WAIT_TICK_MS = 10 * SECOND_MS;

function ChatBadges({ chat: { waitingSince, claimedBy, closed } }: { chat: SupportChat }): ReactElement {
  const [t, { format }, me] = [useTexts(), useI18n(), useMe()];
  const nowMs = useNow(WAIT_TICK_MS).getTime();
  const waitMin = waitingSince ? Math.max(0, nowMs - Date.parse(waitingSince)) / MINUTE_MS : null;
  return (
    <ChipRow>
      {waitMin === null ? (
        <Badge label={t(closed ? 'chats.closed' : 'chats.answered')} />
      ) : (
        <Badge tone="amber" label={t('chats.waiting', { time: format.duration(waitMin) })} />
      )}
      {claimedBy && (
        <Badge
          tone="blue"
          label={claimedBy.id === me.id ? t('chats.yours') : t('chats.claimedBy', { name: namePerson(claimedBy, t) })}
        />
      )}
    </ChipRow>
  );
}

function ChatHeader({ chat }: { chat: SupportChat }): ReactElement {
  const [t, me] = [useTexts(), useMe()];
  const { id, user, claimedBy, closed } = chat;
  const seenSeq = useChatState(({ messages }) => messages[id]?.at(-1)?.seq ?? 0);
  const claim = useAction(() => decide(claimChatContract, { id, takeOver: claimedBy !== null }));
  const close = useAction(() => decide(closeChatContract, { id, seenSeq }));
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-b border-line bg-card px-4 py-3">
      <View className="shrink grow basis-40 gap-1">
        <Text variant="heading" headingLevel={2} numberOfLines={1}>
          {namePerson(user, t)}
        </Text>
        <ChatBadges chat={chat} />
      </View>
      {!closed && (
        <ChipRow>
          {claimedBy?.id !== me.id && (
            <Button
              label={t(claimedBy ? 'chats.takeOver' : 'chats.claim')}
              size="small"
              busy={claim.isPending}
              onPress={claim.mutate}
            />
          )}
          <Button
            label={t('chats.close')}
            variant="outline"
            size="small"
            busy={close.isPending}
            onPress={close.mutate}
          />
        </ChipRow>
      )}
    </View>
  );
}

function Conversation({ chat }: { chat: SupportChat }): ReactElement {
  const t = useTexts();
  return (
    <>
      <View className="flex-[3] border-r border-line">
        <ChatHeader chat={chat} />
        <QueryState query={useThread(chat.id)}>
          {(thread) => (
            <>
              <MessageList thread={thread} />
              <Composer thread={thread} />
            </>
          )}
        </QueryState>
      </View>
      <ScrollView className="min-w-72 max-w-md flex-[2]" contentContainerClassName="gap-3 p-3">
        <Card>
          <AccountSummary account={chat.user} />
          <Fact label={t('user.language')}>{LANGUAGE_NAMES[chat.user.language]}</Fact>
        </Card>
        <UserRides id={chat.user.id} />
      </ScrollView>
    </>
  );
}

function ChosenChat({ id }: { id: string }): ReactElement {
  return <QueryState query={useRecord(getChatContract, { id })}>{(chat) => <Conversation chat={chat} />}</QueryState>;
}

export function ChatsPage({ route }: PageProps<'Chats'>): ReactElement {
  const t = useTexts();
  const id = route.params?.id;
  return (
    <View className="flex-1 flex-row">
      <ScrollView className="w-60 shrink-0 grow-0 border-r border-line" contentContainerClassName="grow gap-2 p-3">
        <Text variant="title" headingLevel={1} className="px-1 py-3">
          {t('menu.Chats')}
        </Text>
        <Items list={useList(listChatsContract, {})} empty={t('chats.empty')}>
          {(chat) => (
            <Link
              page="Chats"
              id={chat.id}
              current={chat.id === id}
              className={cx('gap-2 rounded-2xl border bg-card p-3', chat.id === id ? 'border-primary' : 'border-line')}
            >
              <Text variant="strong" numberOfLines={1}>
                {namePerson(chat.user, t)}
              </Text>
              <ChatBadges chat={chat} />
            </Link>
          )}
        </Items>
      </ScrollView>
      {id ? (
        <ChosenChat key={id} id={id} />
      ) : (
        <EmptyState icon={MessageCircle} tone="grey" title={t('chats.choose')} message={t('chats.emptyHint')} />
      )}
    </View>
  );
}
