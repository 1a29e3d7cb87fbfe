// What a device keeps of its user's chats across restarts: the outbox, drafts and the latest messages.
import type { Message, Thread } from '@carpool/domain/contracts/chat-contract';
import { listThreads, type ChatState, type Outgoing } from './chat-state';

const ROOT = 'chat/';
const KEPT_THREADS = 50;
const KEPT_MESSAGES = 100;

/** The part of AsyncStorage that chat uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

type History = Pick<ChatState, 'threads' | 'messages'>;

export interface ChatStorage {
  load(): Promise<History & Pick<ChatState, 'outbox' | 'drafts'>>;
  saveOutgoing(outgoing: Outgoing): Promise<void>;
  removeOutgoing(outgoing: Outgoing): Promise<void>;
  saveDrafts(drafts: ChatState['drafts']): Promise<void>;
  saveThreads(history: History): Promise<void>;
}

export function createChatStorage(store: KeyValueStore, userId: string): ChatStorage {
  const prefix = `${ROOT}${userId}/`;
  // A key for each message, so that two browser tabs can't overwrite each other's outbox.
  const outgoingKey = ({ clientId }: Outgoing): string => `${prefix}outbox/${clientId}`;
  const threadKey = ({ id }: Thread): string => `${prefix}thread/${id}`;
  let saved: History = { threads: {}, messages: {} };

  async function readAll<Value>(name: string): Promise<Value[]> {
    const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix + name));
    return (await store.multiGet(keys)).flatMap(([, json]) => (json ? [JSON.parse(json) as Value] : []));
  }

  return {
    async load() {
      const kept = await readAll<{ thread: Thread; messages: Message[] }>('thread/');
      saved = {
        threads: Object.fromEntries(kept.map(({ thread }) => [thread.id, thread])),
        messages: Object.fromEntries(kept.map(({ thread, messages }) => [thread.id, messages])),
      };
      const [drafts = {}] = await readAll<ChatState['drafts']>('drafts');
      const outbox = (await readAll<Outgoing>('outbox/')).sort((a, b) => a.queuedAtMs - b.queuedAtMs);
      return { ...saved, drafts, outbox };
    },
    saveOutgoing: (outgoing) => store.setItem(outgoingKey(outgoing), JSON.stringify(outgoing)),
    removeOutgoing: (outgoing) => store.multiRemove([outgoingKey(outgoing)]),
    saveDrafts: (drafts) => store.setItem(`${prefix}drafts`, JSON.stringify(drafts)),
    async saveThreads(history) {
      const listed = listThreads(history);
      const writes = listed.slice(0, KEPT_THREADS).flatMap((thread) => {
        const messages = history.messages[thread.id];
        if (thread === saved.threads[thread.id] && messages === saved.messages[thread.id]) return [];
        return store.setItem(threadKey(thread), JSON.stringify({ thread, messages: messages?.slice(-KEPT_MESSAGES) }));
      });
      saved = history;
      if (listed.length > KEPT_THREADS) writes.push(store.multiRemove(listed.slice(KEPT_THREADS).map(threadKey)));
      await Promise.all(writes);
    },
  };
}

export async function eraseChats(store: KeyValueStore): Promise<void> {
  await store.multiRemove((await store.getAllKeys()).filter((key) => key.startsWith(ROOT)));
}
