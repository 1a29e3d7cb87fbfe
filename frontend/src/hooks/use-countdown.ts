// The whole seconds left until an instant, by the server's clock.
import { SECOND_MS } from '@carpool/domain/utils/duration';
import { useNow } from './use-terms';

export function useCountdown(until: string | undefined): number {
  const now = useNow(SECOND_MS);
  return until ? Math.max(0, Math.floor((Date.parse(until) - now.getTime()) / SECOND_MS)) : 0;
}
