// Messages on their way out: kept in storage until acknowledged, and sent one at a time in each thread.
import type { Message } from '@carpool/domain/contracts/chat-contract';
import { sendMessageEvent } from '@carpool/domain/contracts/event-contract';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import { oneAtATime, type ChatContext } from './chat-context';
import type { Outgoing } from './chat-state';

/** These say nothing against the message itself, so it keeps its place and goes again. */
const PASSING_REFUSALS = ['rate_limited', 'server_error', 'unauthorised'];

export interface ChatOutbox {
  /** Resolves once the message is in storage. */
  send(threadId: string, body: string): Promise<void>;
  retry(outgoing: Outgoing): Promise<void>;
  discard(outgoing: Outgoing): Promise<void>;
  flush(): void;
}

export function createChatOutbox(
  { link, createId, storage, store }: ChatContext,
  onStored: (message: Message) => void,
): ChatOutbox {
  const others = ({ clientId }: Outgoing): Outgoing[] =>
    store.getState().outbox.filter((outgoing) => outgoing.clientId !== clientId);

  function findNext(threadId: string): Outgoing | undefined {
    const { connected, outbox } = store.getState();
    return connected ? outbox.find((outgoing) => outgoing.threadId === threadId && !outgoing.refusal) : undefined;
  }

  async function keep(outgoing: Outgoing): Promise<void> {
    store.setState({ outbox: [...others(outgoing), outgoing].sort((a, b) => a.queuedAtMs - b.queuedAtMs) });
    await storage.saveOutgoing(outgoing);
  }

  async function discard(outgoing: Outgoing): Promise<void> {
    store.setState({ outbox: others(outgoing) });
    await storage.removeOutgoing(outgoing);
  }

  async function deliver(outgoing: Outgoing): Promise<void> {
    const { threadId, clientId, body } = outgoing;
    const reply = await link.request(sendMessageEvent, { threadId, clientId, body }).catch(() => undefined);
    if (reply && 'data' in reply) {
      onStored(reply.data);
      return discard(outgoing);
    }
    if (reply && !PASSING_REFUSALS.includes(reply.error.code))
      return keep({ ...outgoing, refusal: reply.error.message });
    const waitSec = Number(reply?.error.details?.retryAfterSec ?? 0.5);
    await new Promise((resolve) => setTimeout(resolve, waitSec * SECOND_MS));
  }

  const drain = oneAtATime(async (threadId) => {
    for (let next = findNext(threadId); next; next = findNext(threadId)) await deliver(next);
  });

  async function queue({ threadId, clientId, body }: Pick<Outgoing, 'threadId' | 'clientId' | 'body'>): Promise<void> {
    const queuedAtMs = Math.max(Date.now(), (store.getState().outbox.at(-1)?.queuedAtMs ?? 0) + 1);
    const kept = keep({ threadId, clientId, body, queuedAtMs });
    void drain(threadId);
    await kept;
  }

  return {
    discard,
    retry: queue,
    send: (threadId, body) => queue({ threadId, body, clientId: createId() }),
    flush() {
      for (const threadId of new Set(store.getState().outbox.map((outgoing) => outgoing.threadId)))
        void drain(threadId);
    },
  };
}
