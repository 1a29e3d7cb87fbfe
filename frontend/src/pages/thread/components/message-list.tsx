// A thread's messages, newest at the bottom. The list is inverted, so that older pages load without moving it.
import type { Message, Thread } from '@carpool/domain/contracts/chat-contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Headset from 'lucide-react-native/icons/headset';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Text } from '@/components/text';
import { useAction } from '@/src/hooks/use-action';
import { useChat, useChatState } from '@/src/hooks/use-chat';
import { useToday } from '@/src/hooks/use-terms';
import { useTimeline } from '@/src/hooks/use-thread';
import { useI18n } from '@/src/i18n/i18n';
import type { BubbleRow, TimelineRow } from '@/src/utils/timeline';
import { Bubble } from './bubble';
import { MessageActions } from './message-actions';
import { TimelineMarker } from './timeline-marker';

const SCROLLED_AWAY_PX = 400;
/** A reader who has scrolled back stays where they are when a message arrives. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function TypingBubble({ threadId }: { threadId: string }): ReactElement {
  const { t } = useI18n();
  const isTyping = useChatState(({ typing }) => typing[threadId]);
  return (
    <View aria-live="polite">
      {isTyping && (
        <View className="mt-1 self-start rounded-[20px] rounded-bl-md border border-line bg-card px-3.5 py-2">
          <Text variant="small" tone="muted" className="italic">
            {t('chat.typing')}
          </Text>
        </View>
      )}
    </View>
  );
}

interface MessageListProps {
  thread: Thread;
  onReport?: (message: Message) => void;
}

export function MessageList({ thread, onReport }: MessageListProps): ReactElement {
  const { t } = useI18n();
  const chat = useChat();
  const today = useToday();
  const { rows, hasEarlier } = useTimeline(thread);
  const list = useRef<FlatList<TimelineRow>>(null);
  const [isScrolledAway, setScrolledAway] = useState(false);
  const [chosen, setChosen] = useState<BubbleRow>();
  // A failure leaves the button in place, which says enough.
  const earlier = useAction(() => chat.loadEarlier(thread.id), { onError: undefined });
  const scrollToLatest = (): void => list.current?.scrollToOffset({ offset: 0 });
  const latestUnsentId = rows[0]?.kind === 'bubble' ? rows[0].outgoing?.clientId : undefined;
  useEffect(() => {
    if (latestUnsentId) scrollToLatest();
  }, [latestUnsentId]);

  if (rows.length === 0) {
    const [title, message] = [t('chat.supportIntro.title'), t('chat.supportIntro.message')];
    return <EmptyState icon={Headset} tone="blue" title={title} message={message} />;
  }
  return (
    <View className="flex-1">
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={rows}
        initialNumToRender={25}
        renderItem={({ item }) =>
          item.kind === 'bubble' ? (
            <Bubble row={item} onChoose={setChosen} />
          ) : (
            <TimelineMarker row={item} today={today} />
          )
        }
        contentContainerClassName="px-3 py-2"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_PLACE}
        ListHeaderComponent={<TypingBubble threadId={thread.id} />}
        ListFooterComponent={
          hasEarlier ? (
            <Button
              label={t('chat.earlier')}
              variant="ghost"
              size="small"
              busy={earlier.isPending}
              onPress={earlier.mutate}
            />
          ) : null
        }
        onEndReached={() => hasEarlier && !earlier.isPending && earlier.mutate()}
        onScroll={({ nativeEvent }) => setScrolledAway(nativeEvent.contentOffset.y > SCROLLED_AWAY_PX)}
        scrollEventThrottle={50}
      />
      {isScrolledAway && (
        <IconButton
          icon={ArrowDown}
          tone="green"
          label={t('chat.latest')}
          className="absolute bottom-3 right-3 border border-line bg-card"
          onPress={scrollToLatest}
        />
      )}
      {chosen && (
        <MessageActions
          row={chosen}
          onReport={thread.other ? onReport : undefined}
          onClose={() => setChosen(undefined)}
        />
      )}
    </View>
  );
}
