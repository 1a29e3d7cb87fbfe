// A driver's earnings, payouts and payout account.
import {
  getEarningsContract,
  listPayoutsContract,
  listTripEarningsContract,
  setPayoutAccountContract,
} from '@carpool/domain/contracts/earnings-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { call } from './client';
import { invalidate, pagesOf, queryOf, setCached } from './queries';

export const earningsQuery = queryOf(getEarningsContract, {});
export const payoutsQuery = pagesOf(listPayoutsContract, {});
export const tripEarningsQuery = pagesOf(listTripEarningsContract, {});

export const refreshEarnings = (): Promise<void> =>
  invalidate(getEarningsContract, listPayoutsContract, listTripEarningsContract);

export async function setPayoutAccount(accountToken: string): Promise<void> {
  setCached(getMeContract, {}, await call(setPayoutAccountContract, { accountToken }));
  await refreshEarnings();
}
