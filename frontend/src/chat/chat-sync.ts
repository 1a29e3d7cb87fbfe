// Brings the device level with the server. Socket.IO keeps nothing for an absent client, so it catches up by number.
import {
  MAX_MESSAGES_PER_PAGE,
  getThreadContract,
  listMessagesContract,
  listThreadsContract,
  type Message,
  type Thread,
} from '@carpool/domain/contracts/chat-contract';
import { readMessagesEvent, type ReadMark } from '@carpool/domain/contracts/event-contract';
import { oneAtATime, type ChatContext } from './chat-context';
import { applyReadMark, countUnread, findGap, mergeMessages, mergeThread } from './chat-state';

const PAGE_SIZE = 50;

export interface ChatSync {
  /** Takes in a message that arrived live or as an acknowledgement. */
  receive(message: Message): void;
  receiveReadMark(mark: ReadMark): void;
  refreshInbox(): Promise<void>;
  loadMoreThreads(): Promise<void>;
  refreshThread(threadId: string): Promise<void>;
  loadEarlier(threadId: string): Promise<void>;
  markRead(threadId: string): void;
}

export function createChatSync({ userId, link, call, store }: ChatContext): ChatSync {
  const heldIn = (threadId: string): Message[] => store.getState().messages[threadId] ?? [];
  const setMessages = (threadId: string, held: Message[]): void =>
    store.setState(({ messages }) => ({ messages: { ...messages, [threadId]: held } }));
  const setThread = (thread: Thread): void =>
    store.setState(({ threads }) => ({ threads: { ...threads, [thread.id]: thread } }));
  /** Whatever fails in the background is made good by the next refresh of the Inbox. */
  const inBackground = (work: Promise<unknown>): void => void work.catch(() => undefined);

  function addMessages(threadId: string, arrived: Message[]): void {
    const merged = mergeMessages(heldIn(threadId), arrived);
    if (merged !== heldIn(threadId)) setMessages(threadId, merged);
  }

  function addThread(fetched: Thread): void {
    const thread = mergeThread(store.getState().threads[fetched.id], fetched);
    if (fetched.lastMessage) addMessages(thread.id, [fetched.lastMessage]);
    setThread(thread);
    // It was read while offline.
    if (thread.readSeq > fetched.readSeq) sendReadMark(thread.id, thread.readSeq);
  }

  function sendReadMark(threadId: string, seq: number): void {
    inBackground(link.request(readMessagesEvent, { threadId, seq }));
  }

  async function loadEarlier(id: string): Promise<void> {
    const before = heldIn(id)[0]?.seq ?? 0;
    if (before > 1) addMessages(id, (await call(listMessagesContract, { id, before, limit: PAGE_SIZE })).messages);
  }

  const catchUp = oneAtATime(async (id) => {
    for (let gap = findGap(heldIn(id)); gap; gap = findGap(heldIn(id))) {
      const { after, before } = gap;
      // After a long absence, older messages are paged in again only if the reader scrolls back to them.
      if (before - after > MAX_MESSAGES_PER_PAGE) {
        setMessages(
          id,
          heldIn(id).filter(({ seq }) => seq >= before),
        );
      } else {
        const { messages } = await call(listMessagesContract, { id, ...gap, limit: MAX_MESSAGES_PER_PAGE });
        if (messages.length === 0) return;
        addMessages(id, messages);
      }
    }
    if (heldIn(id).length < PAGE_SIZE) await loadEarlier(id);
  });

  const refreshThread = oneAtATime(async (id) => {
    addThread(await call(getThreadContract, { id }));
    await catchUp(id);
  });

  async function loadThreads(cursor?: string): Promise<Thread[]> {
    const { threads, nextCursor } = await call(listThreadsContract, { cursor });
    threads.forEach(addThread);
    if (cursor === store.getState().inboxCursor) store.setState({ inboxCursor: nextCursor });
    return threads;
  }

  const refreshInbox = oneAtATime(async () => {
    try {
      const threads = await loadThreads();
      store.setState({ inboxError: null });
      // Fetched ahead of being opened, so that they can be read where there is no signal.
      for (const { id } of threads) await catchUp(id);
    } catch (error) {
      store.setState({ inboxError: error as Error });
    }
  });

  function receiveReadMark(mark: ReadMark): void {
    const thread = store.getState().threads[mark.threadId];
    if (thread) setThread(applyReadMark(thread, mark, userId));
  }

  return {
    receiveReadMark,
    refreshThread,
    loadEarlier,
    refreshInbox: () => refreshInbox(userId),
    async loadMoreThreads() {
      const { inboxCursor } = store.getState();
      if (inboxCursor) await loadThreads(inboxCursor);
    },
    receive(message) {
      const { threadId } = message;
      addMessages(threadId, [message]);
      // A system line can change the thread itself: its ride, or whether it can be written to.
      const isStale = message.kind === 'system' || !store.getState().threads[threadId];
      inBackground(isStale ? refreshThread(threadId) : catchUp(threadId));
    },
    markRead(threadId) {
      const [thread, held] = [store.getState().threads[threadId], heldIn(threadId)];
      const seq = held.at(-1)?.seq;
      // Never past a gap: its messages have not been on screen.
      if (!thread || !seq || findGap(held) || countUnread(thread, held, userId) === 0) return;
      receiveReadMark({ threadId, seq, userId });
      sendReadMark(threadId, seq);
    },
  };
}
