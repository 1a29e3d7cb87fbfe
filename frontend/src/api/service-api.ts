// What the server says of itself.
import { getTermsContract } from '@carpool/domain/contracts/service-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { queryOf } from './queries';

export const termsQuery = { ...queryOf(getTermsContract, {}), staleTime: MINUTE_MS };
