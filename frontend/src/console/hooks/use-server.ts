// Reading the console's records and lists. Nothing is kept for long: it is all other people's data.
import { viewPhotosContract } from '@carpool/domain/contracts/console-queue-contract';
import type { Listed } from '@carpool/domain/contracts/console-record-contract';
import type { Contract, ReplyOf, RequestOf } from '@carpool/domain/contracts/contract';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { call } from '@/src/api/client';
import { pagesOf, queryOf, TRANSIENT } from '@/src/api/queries';
import { useAction, type Action } from '@/src/hooks/use-action';

export function useRecord<C extends Contract>(contract: C, input: RequestOf<C>): UseQueryResult<ReplyOf<C>> {
  return useQuery({ ...queryOf(contract, input), ...TRANSIENT });
}

export type List<Item> = UseInfiniteQueryResult<Item[]>;

export function useList<Item, Input extends { cursor?: string }>(
  contract: Contract<ZodType<unknown, Input>, ZodType<Listed<Item>>>,
  input: NoInfer<Input>,
): List<Item> {
  return useInfiniteQuery({
    ...pagesOf(contract, input),
    ...TRANSIENT,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** An action rather than a query: each view is logged, so none may happen by itself. */
export function usePhotos(id: string): Action<void, ReplyOf<typeof viewPhotosContract>> {
  return useAction(() => call(viewPhotosContract, { id }), { gcTime: 0 });
}
