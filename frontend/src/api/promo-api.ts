// The user's promo wallet, and the current offers.
import { getRewardsContract, listOffersContract } from '@carpool/domain/contracts/promo-contract';
import { queryOf } from './queries';

export const rewardsQuery = queryOf(getRewardsContract, {});
export const offersQuery = queryOf(listOffersContract, {});
