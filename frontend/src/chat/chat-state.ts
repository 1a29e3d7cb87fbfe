// What a device knows of its user's chats. Every change only adds knowledge, so the order of arrival doesn't matter.
import type { Message, Thread } from '@carpool/domain/contracts/chat-contract';
import type { ReadMark, Send } from '@carpool/domain/contracts/event-contract';

/** A message that the server has not acknowledged yet. */
export interface Outgoing extends Send {
  /** Rises with each message, so it also gives their order. */
  queuedAtMs: number;
  /** The server's reason, once it has refused the message. */
  refusal?: string;
}

export interface ChatState {
  connected: boolean;
  /** Why the Inbox could not be fetched last time, if so. */
  inboxError: Error | null;
  /** Null once every page of the Inbox is loaded. */
  inboxCursor: string | null | undefined;
  threads: Record<string, Thread | undefined>;
  /** By thread, oldest first. A gap lasts only until the client has caught up. */
  messages: Record<string, Message[] | undefined>;
  outbox: Outgoing[];
  drafts: Record<string, string | undefined>;
  typing: Record<string, boolean | undefined>;
}

export const EMPTY_CHAT: ChatState = {
  connected: false,
  inboxError: null,
  inboxCursor: undefined,
  threads: {},
  messages: {},
  outbox: [],
  drafts: {},
  typing: {},
};

const lastSeqOf = (thread: Thread): number => thread.lastMessage?.seq ?? 0;

export function mergeMessages(held: Message[], arrived: Message[]): Message[] {
  const bySeq = new Map([...arrived, ...held].map((message) => [message.seq, message]));
  return bySeq.size === held.length ? held : [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** The newest run of missing messages, as the numbers on both sides of it. */
export function findGap(messages: Message[]): { after: number; before: number } | undefined {
  for (let index = messages.length - 1; index > 0; index--) {
    const [after, before] = [messages[index - 1]!.seq, messages[index]!.seq];
    if (before > after + 1) return { after, before };
  }
  return undefined;
}

/** A reply can be overtaken by live events or a later reply, so nothing in it moves a thread backwards. */
export function mergeThread(held: Thread | undefined, fetched: Thread): Thread {
  if (!held) return fetched;
  return {
    ...(lastSeqOf(fetched) >= lastSeqOf(held) ? fetched : held),
    readSeq: Math.max(held.readSeq, fetched.readSeq),
    otherReadSeq: Math.max(held.otherReadSeq, fetched.otherReadSeq),
  };
}

export function applyReadMark(thread: Thread, mark: ReadMark, userId: string): Thread {
  const side = mark.userId === userId ? 'readSeq' : 'otherReadSeq';
  return mark.seq > thread[side] ? { ...thread, [side]: mark.seq } : thread;
}

/** Counted here when every unread message is on the device; otherwise the server's count, plus what came since. */
export function countUnread(thread: Thread, messages: Message[], userId: string): number {
  const countPast = (seq: number): number =>
    messages.filter((message) => message.seq > seq && message.senderId !== userId).length;
  const unreadHeld = messages.filter((message) => message.seq > thread.readSeq).length;
  const holdsAll = thread.readSeq + unreadHeld >= (messages.at(-1)?.seq ?? 0);
  return holdsAll ? countPast(thread.readSeq) : thread.unread + countPast(lastSeqOf(thread));
}

/** Support first, then the latest activity. */
export function listThreads({ threads, messages }: Pick<ChatState, 'threads' | 'messages'>): Thread[] {
  const rank = ({ id, kind }: Thread): number =>
    kind === 'support' ? Number.MAX_SAFE_INTEGER : Date.parse(messages[id]?.at(-1)?.sentAt ?? '');
  return Object.values(threads)
    .filter((thread) => thread !== undefined)
    .sort((a, b) => rank(b) - rank(a));
}

/** A message whose acknowledgement is late or lost is in the thread already, and must not show twice. */
export function listUnsent({ outbox, messages }: Pick<ChatState, 'outbox' | 'messages'>, threadId: string): Outgoing[] {
  const waiting = outbox.filter((outgoing) => outgoing.threadId === threadId);
  const stored = new Set(waiting.length > 0 ? messages[threadId]?.map(({ clientId }) => clientId) : []);
  return waiting.filter(({ clientId }) => !stored.has(clientId));
}
