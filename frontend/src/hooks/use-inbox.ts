// The Inbox's rows, and the state of their loading.
import type { Message, Thread } from '@carpool/domain/contracts/chat-contract';
import type { Loading } from '@/components/query-state';
import { countUnread, listThreads, listUnsent, type Outgoing } from '../chat/chat-state';
import { useChat, useChatState } from './use-chat';
import { useOnline } from './use-online';

export interface InboxRow {
  thread: Thread;
  last: Message | undefined;
  unsent: Outgoing | undefined;
  draft: string | undefined;
  isTyping: boolean;
  unread: number;
}

export function useInbox(): Loading<InboxRow[]> {
  const chat = useChat();
  const state = useChatState((whole) => whole);
  const rows = listThreads(state)
    .filter(({ memberIds }) => memberIds.includes(chat.userId))
    .map((thread) => {
      const messages = state.messages[thread.id] ?? [];
      return {
        thread,
        last: messages.at(-1),
        unsent: listUnsent(state, thread.id).at(-1),
        draft: state.drafts[thread.id],
        isTyping: Boolean(state.typing[thread.id]),
        unread: countUnread(thread, messages, chat.userId),
      };
    });
  return {
    // A loaded Inbox is never empty: it holds the support thread.
    data: rows.length > 0 ? rows : undefined,
    error: state.inboxError,
    isPaused: !useOnline(),
    isFetching: false,
    refetch: chat.refreshInbox,
  };
}
