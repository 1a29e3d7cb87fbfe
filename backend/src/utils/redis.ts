// Connections to Redis, which carries sockets, signals and rate limits between processes.
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { StartupError } from '../config/settings';
import type { RedisPair } from './bus';

export async function connectRedis(url: string, log: Logger): Promise<RedisPair> {
  // With no limit on retries, commands wait out a restart instead of rejecting where nobody awaits them.
  const open = (): Redis =>
    new Redis(url, { lazyConnect: true, maxRetriesPerRequest: null }).on('error', (err) => log.warn({ err }, 'redis'));
  const pair = { commands: open(), subscriber: open() };
  try {
    await Promise.all([pair.commands.connect(), pair.subscriber.connect()]);
  } catch {
    closeRedis(pair);
    throw new StartupError('REDIS_URL: Redis does not answer there.');
  }
  return pair;
}

export function closeRedis(pair: RedisPair): void {
  pair.commands.disconnect();
  pair.subscriber.disconnect();
}
