// The user's own account, and other people's public profiles.
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { queryOf } from './queries';

export const meQuery = queryOf(getMeContract, {});
