// The operator's settings, and the server's clock that comes with them.
import type { Terms } from '@carpool/domain/contracts/service-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { termsQuery } from '../api/service-api';
import { dateOf, toPhoneTime } from '../utils/calendar';

export function useTerms(): UseQueryResult<Terms> {
  return useQuery(termsQuery);
}

/** The time by the server's clock, which the sandbox moves and a phone's may not match. */
export function useNow(tickMs: number = MINUTE_MS): Date {
  const { data, dataUpdatedAt } = useTerms();
  const [phoneMs, setPhoneMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneMs(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return new Date(data ? Date.parse(data.now) + Math.max(0, phoneMs - dataUpdatedAt) : phoneMs);
}

/** Today's date where the phone is. */
export function useToday(): string {
  return dateOf(toPhoneTime(useNow()));
}
