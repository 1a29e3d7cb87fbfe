// One thread's state, which is marked as read for as long as it is in view.
import type { Thread } from '@carpool/domain/contracts/chat-contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import type { Loading } from '@/components/query-state';
import { TRANSIENT } from '../api/queries';
import { listUnsent } from '../chat/chat-state';
import { toTimeline, type TimelineRow } from '../utils/timeline';
import { useChat, useChatState } from './use-chat';

export function useThread(id: string): Loading<Thread> {
  const chat = useChat();
  const thread = useChatState(({ threads }) => threads[id]);
  const messages = useChatState((state) => state.messages[id]);
  // The chat client holds the data; the query only follows its loading.
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['thread', id],
    queryFn: () => chat.refreshThread(id).then(() => null),
    ...TRANSIENT,
  });
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isInView = useIsFocused() && isAppInFront;
  useEffect(() => {
    if (isInView) chat.markRead(id);
  }, [chat, id, isInView, thread, messages]);
  return { data: thread, error, isPaused, isFetching, refetch };
}

interface Timeline {
  /** Newest first. */
  rows: TimelineRow[];
  hasEarlier: boolean;
}

export function useTimeline({ id, other, readSeq, otherReadSeq }: Thread): Timeline {
  const { userId } = useChat();
  const messages = useChatState((state) => state.messages[id]);
  const outbox = useChatState((state) => state.outbox);
  // The "New messages" line stays where it was when the thread was opened.
  const [firstUnreadSeq] = useState(
    () => messages?.find(({ seq, senderId }) => seq > readSeq && senderId !== userId)?.seq,
  );
  const otherId = other?.id;
  const rows = useMemo(() => {
    const unsent = listUnsent({ outbox, messages: { [id]: messages } }, id);
    // Agents share one side of a support thread.
    const isOwn = (senderId: string | null): boolean => (otherId ? senderId !== otherId : senderId === userId);
    return toTimeline(messages ?? [], unsent, { isOwn, otherReadSeq, firstUnreadSeq });
  }, [id, messages, outbox, userId, otherId, otherReadSeq, firstUnreadSeq]);
  return { rows, hasEarlier: (messages?.[0]?.seq ?? 1) > 1 };
}
