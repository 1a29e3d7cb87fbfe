// Puts together the context that the server and the other commands work in.
import { pino } from 'pino';
import type { AppContext } from './config/context';
import type { Settings } from './config/settings';
import { openDatabase } from './dao/database';
import { JOBS } from './jobs/job-list';
import { Sweep } from './jobs/sweep';
import { createLiveDelivery } from './ports/live-delivery';
import { createLocalDelivery } from './ports/local-delivery';
import { createLocalPayments } from './ports/local-payments';
import { loadPaymentsAdapter } from './ports/payments-port';
import { createRealtime } from './realtime/realtime';
import { openInstallation } from './service/installation-service';
import { createBus } from './utils/bus';
import { Clock } from './utils/clock';
import { deriveKeys } from './utils/keys';
import { createRateLimits, NO_RATE_LIMITS } from './utils/rate-limits';
import { closeRedis, connectRedis } from './utils/redis';

/** Database and mail errors repeat the values that they refused. */
const REDACTED = [
  'err.detail',
  'err.meta',
  'err.cause',
  'err.rejected',
  'err.rejectedErrors',
  'err.client',
  'err.command',
];

export interface OpenApp {
  app: AppContext;
  sweep: Sweep;
  stop(): Promise<void>;
}

async function createContext(settings: Settings, onStop: AppContext['onStop']): Promise<Omit<OpenApp, 'stop'>> {
  const isLive = settings.mode === 'live';
  const log = pino({ level: settings.LOG_LEVEL ?? (isLive ? 'info' : 'warn'), redact: REDACTED });
  const database = await openDatabase(settings, log, onStop);
  const { secret, clockOffsetMs } = await openInstallation(database.db, settings);
  const redis = settings.REDIS_URL ? await connectRedis(settings.REDIS_URL, log) : null;
  if (redis) onStop(() => closeRedis(redis));
  const clock = new Clock(clockOffsetMs);
  const app: AppContext = {
    ...database,
    settings,
    log,
    clock,
    onStop,
    keys: deriveKeys(secret),
    redis: redis?.commands ?? null,
    bus: await createBus(redis),
    limits: settings.RATE_LIMITS ? createRateLimits(redis?.commands ?? null) : NO_RATE_LIMITS,
    realtime: createRealtime(redis, settings.CORS_ORIGINS),
    delivery: isLive
      ? await createLiveDelivery(settings)
      : createLocalDelivery(database.db, clock, settings.PRINT_CODES),
    payments: isLive ? await loadPaymentsAdapter(settings.PAYMENTS_ADAPTER!) : createLocalPayments(database),
    publicUrl: () => settings.PUBLIC_URL?.replace(/\/+$/, '') ?? localUrl(settings),
    runDueWork: () => sweep.runUntilIdle(),
  };
  const sweep = new Sweep(app, JOBS);
  if (!isLive) app.bus.on('clock:moved', (offsetMs) => (clock.offsetMs = Math.max(clock.offsetMs, offsetMs)));
  return { app, sweep };
}

/** The address at which this machine reaches the server. */
export function localUrl({ HOST, PORT }: Settings): string {
  const host = ['0.0.0.0', '::'].includes(HOST) ? '127.0.0.1' : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
}

/** `start` does the rest of starting up. If anything fails, whatever was opened is closed again. */
export async function openApp(
  settings: Settings,
  start?: (app: AppContext, sweep: Sweep) => Promise<void>,
): Promise<OpenApp> {
  const cleanUps: (() => unknown)[] = [];
  const stop = async (): Promise<void> => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };
  try {
    const { app, sweep } = await createContext(settings, (cleanUp) => cleanUps.push(cleanUp));
    await start?.(app, sweep);
    return { app, sweep, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
