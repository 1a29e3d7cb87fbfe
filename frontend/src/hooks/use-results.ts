// The rides of a search, with its sort, its filters and the neighbouring days.
import type { DaySummary, Match, Sort } from '@carpool/domain/contracts/search-contract';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { TRANSIENT } from '../api/queries';
import { daysQuery, matchesQuery } from '../api/search-api';
import type { Journey } from '../store/recent-store';
import { NO_FILTERS, toCriteria, type Filters } from '../utils/search-filters';
import { useRefetchOnReturn } from './use-refetch-on-return';
import { useToday } from './use-terms';

export interface Results {
  matches: UseInfiniteQueryResult<{ rides: Match[]; total: number }>;
  /** Empty while they load, and undefined when they can't. */
  days: DaySummary[] | undefined;
  /** Only when the date searched for has passed: the first that hasn't. */
  firstOpenDate: string | undefined;
  refresh: () => Promise<unknown>;
  sort: Sort;
  setSort: (sort: Sort) => void;
  filters: Filters;
  filter: (changes: Partial<Filters>) => void;
}

export function useResults({ time, ...journey }: Journey): Results {
  const [sort, setSort] = useState<Sort>('best');
  const [filters, setFilters] = useState(NO_FILTERS);
  const criteria = { ...journey, ...toCriteria(filters) };
  const matches = useInfiniteQuery({
    ...matchesQuery({ ...criteria, time, sort }),
    ...TRANSIENT,
    select: ({ pages }) => ({ rides: pages.flatMap((page) => page.matches), total: pages[0]?.total ?? 0 }),
  });
  const days = useQuery({ ...daysQuery(criteria), ...TRANSIENT, placeholderData: keepPreviousData });
  useRefetchOnReturn(days.refetch);
  const today = useToday();
  // The server's days go by the clock at the departure, where it may not be the phone's today.
  const firstDate = (days.isPlaceholderData ? undefined : days.data?.days[0]?.date) ?? today;
  return {
    matches,
    days: days.data?.days ?? (days.isFetching ? [] : undefined),
    firstOpenDate: journey.date < firstDate ? firstDate : undefined,
    refresh: () => Promise.all([matches.refetch(), days.refetch()]),
    sort,
    setSort,
    filters,
    filter: (changes) => setFilters((current) => ({ ...current, ...changes })),
  };
}
