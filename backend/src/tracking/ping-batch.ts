// Pings as clients send and receive them.
import type { Ping } from '@carpool/domain/contracts/tracking-contract';
import { pingAhead } from '@carpool/domain/refusals/safety-refusals';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import type { Fix } from './car-watch';

/** A ping from further in the future would stay the latest, and hide the real ones. */
const MAX_AHEAD_MS = 5 * MINUTE_MS;

export const toPing = ({ lat, lng, atMs }: Fix): Ping => ({ lat, lng, at: new Date(atMs).toISOString() });

/** In order, one for each instant. */
export function readPings(pings: Ping[], now: Date): Fix[] {
  const fixes = pings.map(({ lat, lng, at }) => ({ lat, lng, atMs: Date.parse(at) }));
  const ahead = fixes.findIndex(({ atMs }) => atMs > now.getTime() + MAX_AHEAD_MS);
  if (ahead >= 0) throw pingAhead(ahead);
  return fixes.sort((a, b) => a.atMs - b.atMs).filter(({ atMs }, index) => atMs !== fixes[index - 1]?.atMs);
}
