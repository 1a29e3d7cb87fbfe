// What the parts of the chat client share. Nothing in this folder imports React Native, so it also runs in Node.
import type { Contract, ReplyOf, RequestOf } from '@carpool/domain/contracts/contract';
import type { StoreApi } from 'zustand/vanilla';
import type { ChatState } from './chat-state';
import type { ChatStorage } from './chat-storage';
import type { Link } from './socket-link';

export interface ChatContext {
  userId: string;
  link: Link;
  call<C extends Contract>(contract: C, request: RequestOf<C>): Promise<ReplyOf<C>>;
  createId(): string;
  storage: ChatStorage;
  store: StoreApi<ChatState>;
}

/**
 * Runs `work` for a key, one run at a time. A call during a run earns one more run afterwards, since
 * the first may have started too early to see what the caller knows.
 */
export function oneAtATime(work: (key: string) => Promise<void>): (key: string) => Promise<void> {
  const runs = new Map<string, { done: Promise<void>; again: boolean }>();
  async function repeat(key: string, run: { again: boolean }): Promise<void> {
    try {
      while (run.again) {
        run.again = false;
        await work(key);
      }
    } finally {
      runs.delete(key);
    }
  }
  return (key) => {
    const running = runs.get(key);
    if (running) {
      running.again = true;
      return running.done;
    }
    const run = { done: Promise.resolve(), again: true };
    runs.set(key, run);
    return (run.done = repeat(key, run));
  };
}
