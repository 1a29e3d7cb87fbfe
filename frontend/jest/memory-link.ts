// Stands in for the socket in component tests: an emitter that acknowledges sends and stores nothing.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Message } from '@carpool/domain/contracts/chat-contract';
import type { Link } from '@/src/chat/socket-link';
import { currentSession } from '@/src/store/session-store';

const emitter = new EventEmitter();

export const peer = {
  /** Every request that the app has made. */
  requests: [] as { event: string; input: unknown }[],
  /** While set, sends are refused for this reason. */
  refusal: undefined as string | undefined,
  lastSeq: 0,
  emit: (event: string, payload?: unknown) => void emitter.emit(event, payload),
  /** Delivers the thread's next message. */
  post(fields: Pick<Message, 'threadId' | 'senderId' | 'body'> & Partial<Message>): Message {
    const stamp = { id: randomUUID(), seq: ++peer.lastSeq, sentAt: new Date().toISOString() };
    const message = { kind: 'text' as const, clientId: null, line: null, readAt: null, ...stamp, ...fields };
    peer.emit('message:new', message);
    return message;
  },
};

export const link: Link = {
  open: () => peer.emit('connect'),
  close: () => peer.emit('disconnect'),
  on(event, handler) {
    emitter.on(event, handler);
    return () => void emitter.off(event, handler);
  },
  async request({ event }, input) {
    peer.requests.push({ event, input });
    if (event !== 'message:send') return { data: {} };
    if (peer.refusal) return { error: { code: 'refused', message: peer.refusal } };
    return { data: peer.post({ ...input, senderId: currentSession()!.userId }) };
  },
};
