// Live trips, their links and their alerts.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { answerFineContract, sendSosContract } from '@carpool/domain/contracts/safety-contract';
import {
  getLiveTripContract,
  listFeedsContract,
  revokeShareContract,
  shareTripContract,
  type LiveTrip,
} from '@carpool/domain/contracts/tracking-contract';
import { call } from './client';
import { invalidate, queryOf, type ContractQuery } from './queries';

export const feedsQuery = queryOf(listFeedsContract, {});
export const liveTripQuery = (id: string): ContractQuery<LiveTrip> => queryOf(getLiveTripContract, { id });

async function refreshAfter(write: Promise<unknown>): Promise<void> {
  await write;
  await invalidate(getLiveTripContract, listFeedsContract);
}

export const shareTrip = (id: string): Promise<void> => refreshAfter(call(shareTripContract, { id }));
export const revokeShare = (id: string): Promise<void> => refreshAfter(call(revokeShareContract, { id }));
export const answerFine = (id: string): Promise<void> => refreshAfter(call(answerFineContract, { id }));

export function sendSos(id: string, position?: LatLng): Promise<void> {
  return refreshAfter(call(sendSosContract, { id, ...position }));
}
