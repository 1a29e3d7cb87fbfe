// One signed-in user's chat on one device: its state, and everything that the screens can do with it.
import { typingEvent } from '@carpool/domain/contracts/event-contract';
import { MINUTE_MS, SECOND_MS } from '@carpool/domain/utils/duration';
import { createStore } from 'zustand/vanilla';
import type { ChatContext } from './chat-context';
import { createChatOutbox, type ChatOutbox } from './chat-outbox';
import { EMPTY_CHAT, type ChatState } from './chat-state';
import { createChatStorage, type KeyValueStore } from './chat-storage';
import { createChatSync, type ChatSync } from './chat-sync';

const TYPING_EVERY_MS = 3 * SECOND_MS;
const TYPING_SHOWN_MS = 5 * SECOND_MS;
const SAVE_DELAY_MS = SECOND_MS / 2;

interface ChatSettings extends Pick<ChatContext, 'userId' | 'link' | 'call' | 'createId'> {
  keyValues: KeyValueStore;
  /** A server that dies between storing a message and announcing it leaves no gap to see, so the Inbox is also polled. */
  pollMs?: number;
}

export interface ChatClient
  extends
    Pick<ChatContext, 'userId' | 'store'>,
    Omit<ChatOutbox, 'flush'>,
    Omit<ChatSync, 'receive' | 'receiveReadMark'> {
  /** Keeps the text, and tells the other side that the user is typing. */
  setDraft(threadId: string, text: string): void;
  stop(): void;
}

/** Resolves once storage has been read. Open the link after that. */
export async function startChatClient({
  keyValues,
  pollMs = MINUTE_MS,
  ...settings
}: ChatSettings): Promise<ChatClient> {
  const { userId, link } = settings;
  const storage = createChatStorage(keyValues, userId);
  const kept = await storage.load();
  const store = createStore<ChatState>(() => ({ ...EMPTY_CHAT, ...kept }));
  const context = { ...settings, store, storage };
  const { receive, receiveReadMark, ...sync } = createChatSync(context);
  const { flush, ...outbox } = createChatOutbox(context, receive);
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let typedAtMs = 0;

  function schedule(name: string, delayMs: number, work: () => void): void {
    clearTimeout(timers.get(name));
    const run = (): void => {
      timers.delete(name);
      work();
    };
    timers.set(name, setTimeout(run, delayMs));
  }

  function setTyping(threadId: string, isTyping: boolean): void {
    if (Boolean(store.getState().typing[threadId]) !== isTyping)
      store.setState(({ typing }) => ({ typing: { ...typing, [threadId]: isTyping } }));
    if (isTyping) schedule(threadId, TYPING_SHOWN_MS, () => setTyping(threadId, false));
  }

  function poll(): void {
    if (store.getState().connected) void sync.refreshInbox();
    schedule('poll', pollMs, poll);
  }

  const subscriptions = [
    link.on('connect', () => {
      store.setState({ connected: true });
      flush();
      poll();
    }),
    link.on('disconnect', () => store.setState({ connected: false })),
    link.on('message:new', (message) => {
      receive(message);
      if (message.senderId !== userId) setTyping(message.threadId, false);
    }),
    link.on('message:read', receiveReadMark),
    link.on('message:typing', ({ threadId }) => setTyping(threadId, true)),
    link.on('threads:changed', poll),
    store.subscribe((state, before) => {
      const changed = state.threads !== before.threads || state.messages !== before.messages;
      if (changed && !timers.has('save'))
        schedule('save', SAVE_DELAY_MS, () => void storage.saveThreads(store.getState()));
    }),
  ];

  return {
    ...sync,
    ...outbox,
    userId,
    store,
    setDraft(threadId, text) {
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [threadId]: text || undefined } }));
      void storage.saveDrafts(store.getState().drafts);
      if (!text) typedAtMs = 0;
      if (!text || Date.now() - typedAtMs < TYPING_EVERY_MS) return;
      typedAtMs = Date.now();
      link.request(typingEvent, { threadId }).catch(() => undefined);
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      timers.forEach((timer) => clearTimeout(timer));
      store.setState({ connected: false });
    },
  };
}
