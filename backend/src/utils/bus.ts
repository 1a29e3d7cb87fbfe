// Signals between the parts of a server and, through Redis, between servers. Delivery is at most once.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Redis } from 'ioredis';

const CHANNEL = 'carpool:bus';

export interface Signals {
  /** A POST or a timer has just changed the database. Heard by this process only. */
  wrote: [];
  /** A user's standing or sessions changed. */
  'user:changed': [userId: string];
  'clock:moved': [offsetMs: number];
}

export interface Bus {
  on<Name extends keyof Signals>(name: Name, listener: (...values: Signals[Name]) => void): void;
  /** Tells this process at once. */
  emit<Name extends keyof Signals>(name: Name, ...values: Signals[Name]): void;
  /** Tells this process at once, and the others soon. */
  publish<Name extends keyof Signals>(name: Name, ...values: Signals[Name]): void;
}

/** One connection to send commands on, and one to listen on. */
export interface RedisPair {
  commands: Redis;
  subscriber: Redis;
}

export async function createBus(redis: RedisPair | null): Promise<Bus> {
  const emitter = new EventEmitter();
  const processId = randomUUID();
  await redis?.subscriber.subscribe(CHANNEL);
  redis?.subscriber.on('message', (channel: string, message: string) => {
    if (channel !== CHANNEL) return;
    const [sender, name, ...values] = JSON.parse(message) as [string, string, ...unknown[]];
    if (sender !== processId) emitter.emit(name, ...values);
  });
  return {
    on: (name, listener) => emitter.on(name, listener as (...values: unknown[]) => void),
    emit: (name, ...values) => emitter.emit(name, ...values),
    publish(name, ...values) {
      emitter.emit(name, ...values);
      void redis?.commands.publish(CHANNEL, JSON.stringify([processId, name, ...values]));
    },
  };
}
