// The signed-in user's chat client, and the parts of its state that a component follows.
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ChatClient } from '../chat/chat-client';
import { countUnread, type ChatState } from '../chat/chat-state';

export const ChatClientContext = createContext<ChatClient | null>(null);

export function useChat(): ChatClient {
  const chat = use(ChatClientContext);
  if (!chat) throw new Error('useChat needs a signed-in user');
  return chat;
}

export function useChatState<Part>(select: (state: ChatState) => Part): Part {
  return useStore(useChat().store, select);
}

export function useUnreadTotal(): number {
  const { userId } = useChat();
  return useChatState(({ threads, messages }) =>
    Object.values(threads).reduce(
      (total, thread) => total + (thread ? countUnread(thread, messages[thread.id] ?? [], userId) : 0),
      0,
    ),
  );
}
