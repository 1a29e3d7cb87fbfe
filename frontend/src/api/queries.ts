// The cache of server data, keyed by contract: `[path, input]`.
import type { Contract, ReplyOf, RequestOf } from '@carpool/domain/contracts/contract';
import { DAY_MS } from '@carpool/domain/utils/duration';
import { notifyManager, QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { onSignOut } from '../store/session-store';
import { hasCode, isRefusal } from '../utils/api-error';
import { call } from './client';

/** Under the 24 days that a timer can count. */
export const CACHE_MAX_AGE_MS = 14 * DAY_MS;

// By default screens hear of a write after a timer, which leaves a button open to the second half of a double tap.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_MAX_AGE_MS,
      retry: (failures, error) => failures < 1 && !isRefusal(error) && !hasCode(error, 'timeout'),
    },
    // A write made offline fails at once. Paused, it would fire later by itself.
    mutations: { networkMode: 'always' },
  },
});

onSignOut(() => queryClient.clear());

export interface ContractQuery<Data> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
}

/** Options for `useQuery`. Add `...TRANSIENT` to what is useless offline. */
export function queryOf<C extends Contract>(contract: C, input: RequestOf<C>): ContractQuery<ReplyOf<C>> {
  return { queryKey: [contract.path, input], queryFn: ({ signal }) => call(contract, input, { signal }) };
}

export interface PagedQuery<Page> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal; pageParam: string | undefined }) => Promise<Page>;
  initialPageParam: string | undefined;
  getNextPageParam: (page: Page) => string | null;
}

type PagedContract = Contract<ZodType<unknown, { cursor?: string }>, ZodType<{ nextCursor: string | null }>>;

/** Options for `useInfiniteQuery`, over a list whose reply has a `nextCursor`. */
export function pagesOf<C extends PagedContract>(contract: C, input: RequestOf<C>): PagedQuery<ReplyOf<C>> {
  return {
    queryKey: [contract.path, input, 'pages'],
    queryFn: ({ signal, pageParam }) => call(contract, { ...input, cursor: pageParam }, { signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Keeps a query (suggestions, quotes, search results) out of the device's storage. */
export const TRANSIENT = { gcTime: 60_000, meta: { transient: true } };

/** Puts what a write returned where the matching read will find it. */
export function setCached<C extends Contract>(contract: C, input: RequestOf<C>, data: ReplyOf<C>): void {
  queryClient.setQueryData<unknown>(queryOf(contract, input).queryKey, data);
}

/** Invalidating only waits for a first load that is under way, whose reply may be older than the news. */
export async function readAgain(filters: QueryFilters = {}): Promise<void> {
  const loading = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' });
  const firstLoads = loading.filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** Reads again whatever is on screen from these contracts, for any input. */
export async function invalidate(...contracts: Contract[]): Promise<void> {
  await Promise.all(contracts.map(({ path }) => readAgain({ queryKey: [path] })));
}
