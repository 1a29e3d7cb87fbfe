// How often positions are sent, and when their absence means that there is no signal.
import { MINUTE_MS, SECOND_MS } from '../utils/duration';

export const PING_EVERY_MS = 15 * SECOND_MS;
export const SILENCE_MS = 2 * MINUTE_MS;

export function isSilent(lastAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(lastAt) > SILENCE_MS;
}
