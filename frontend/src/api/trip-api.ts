// Trips: reading, publishing and editing them.
import { getCostSettingsContract } from '@carpool/domain/contracts/checkout-contract';
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import {
  editTripContract,
  getTripContract,
  publishTripContract,
  type Repeat,
  type Trip,
  type TripDraft,
} from '@carpool/domain/contracts/trip-contract';
import { call } from './client';
import { queryOf, setCached, type ContractQuery } from './queries';

export const tripQuery = (id: string): ContractQuery<Trip> => queryOf(getTripContract, { id });

export const costSettingsQuery = queryOf(getCostSettingsContract, {});

export function publishTrip(
  draft: TripDraft & { repeat: Repeat | null },
  idempotencyKey: string,
): Promise<ReplyOf<typeof publishTripContract>> {
  return call(publishTripContract, draft, { idempotencyKey });
}

export async function editTrip(id: string, draft: TripDraft): Promise<void> {
  setCached(getTripContract, { id }, await call(editTripContract, { ...draft, id }));
}
