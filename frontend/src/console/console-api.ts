// The console's writes, and the socket that keeps its queues and chats live.
import type { Contract, RequestOf } from '@carpool/domain/contracts/contract';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import { randomUUID } from 'expo-crypto';
import { call } from '../api/client';
import { readAgain } from '../api/queries';
import { link } from '../api/realtime';
import { startChatClient, type ChatClient } from '../chat/chat-client';
import { eraseChats, type KeyValueStore } from '../chat/chat-storage';
import { currentSession } from '../store/session-store';

/** New reports, checks and held earnings come with no event. */
const POLL_MS = 15 * SECOND_MS;
const LIVE_EVENTS = ['connect', 'message:new', 'alert:new', 'alert:fine', 'queues:changed'] as const;

/** Other people's chats go when the tab does, and never mix with those that the app keeps in this browser. */
const tabStorage: KeyValueStore = {
  getAllKeys: async () => Object.keys(sessionStorage),
  multiGet: async (keys) => keys.map((key) => [key, sessionStorage.getItem(key)] as const),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};

function refreshConsole(): Promise<void> {
  return readAgain({ predicate: ({ queryKey }) => String(queryKey[0]).startsWith('/agent/') });
}

/** Resolves once the screen shows the result. A refusal often means that the screen was behind, so it is read again too. */
export function decide<C extends Contract>(
  contract: C,
  input: RequestOf<C>,
  idempotencyKey?: string,
): Promise<unknown> {
  return call(contract, input, { idempotencyKey }).finally(refreshConsole);
}

export async function connectConsole(userId: string): Promise<ChatClient> {
  const chat = await startChatClient({ userId, link, call, createId: randomUUID, keyValues: tabStorage });
  const subscriptions = LIVE_EVENTS.map((event) => link.on(event, () => void refreshConsole()));
  const poll = setInterval(() => void refreshConsole(), POLL_MS);
  link.open();
  const stop = (): void => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(poll);
    chat.stop();
    link.close();
    if (!currentSession()) void eraseChats(tabStorage);
  };
  return { ...chat, stop };
}
