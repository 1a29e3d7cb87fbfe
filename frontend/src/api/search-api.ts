// Rides between two places, and the ways to ride one trip.
import type { ReplyOf, RequestOf } from '@carpool/domain/contracts/contract';
import {
  listRidesContract,
  searchContract,
  searchDaysContract,
  type Criteria,
} from '@carpool/domain/contracts/search-contract';
import { pagesOf, queryOf, type ContractQuery, type PagedQuery } from './queries';

export type RidesRequest = RequestOf<typeof listRidesContract>;
export type TripRides = ReplyOf<typeof listRidesContract>;

export const matchesQuery = (request: RequestOf<typeof searchContract>): PagedQuery<ReplyOf<typeof searchContract>> =>
  pagesOf(searchContract, request);

export const daysQuery = (criteria: Criteria): ContractQuery<ReplyOf<typeof searchDaysContract>> =>
  queryOf(searchDaysContract, criteria);

export const ridesQuery = (request: RidesRequest): ContractQuery<TripRides> => queryOf(listRidesContract, request);
