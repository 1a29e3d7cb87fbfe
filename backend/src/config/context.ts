// Everything that a running server's layers share. Services take it as their first argument.
import type { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { Database } from '../dao/database';
import type { DeliveryPort } from '../ports/delivery-port';
import type { PaymentsPort } from '../ports/payments-port';
import type { Realtime } from '../realtime/realtime';
import type { Bus } from '../utils/bus';
import type { Clock } from '../utils/clock';
import type { Keys } from '../utils/keys';
import type { RateLimits } from '../utils/rate-limits';
import type { Settings } from './settings';

export interface AppContext extends Database {
  settings: Settings;
  log: Logger;
  clock: Clock;
  keys: Keys;
  /** Null when this is the only process. */
  redis: Redis | null;
  bus: Bus;
  limits: RateLimits;
  realtime: Realtime;
  delivery: DeliveryPort;
  payments: PaymentsPort;
  /** Where users reach this server, with no trailing slash. */
  publicUrl(): string;
  /** Runs every timer that is due, until none is. */
  runDueWork(): Promise<void>;
  /** Registers clean-up for shutdown. The last one registered runs first. */
  onStop(cleanUp: () => unknown): void;
}

/** State that each server makes once, on first use: a cache, an index, a queue. */
export function perApp<State>(create: (app: AppContext) => State): (app: AppContext) => State {
  const states = new WeakMap<AppContext, State>();
  return (app) => {
    if (!states.has(app)) states.set(app, create(app));
    return states.get(app) as State;
  };
}
