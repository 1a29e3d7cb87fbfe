// The base map of the web build.
import type { RequestOf } from '@carpool/domain/contracts/contract';
import { getBaseMapContract, type BaseMap } from '@carpool/domain/contracts/place-contract';
import { queryOf, TRANSIENT, type ContractQuery } from './queries';

export function baseMapQuery(box: RequestOf<typeof getBaseMapContract>): ContractQuery<BaseMap> {
  return { ...queryOf(getBaseMapContract, box), ...TRANSIENT };
}
