// The promotions that the user can still use.
import type { Promo } from '@carpool/domain/contracts/promo-contract';
import { useQuery } from '@tanstack/react-query';
import { offersQuery } from '../api/promo-api';
import { useRefetchOnReturn } from './use-refetch-on-return';

/** Empty while they load or can't be read: Search works without them. */
export function useOffers(): Promo[] {
  const { data, refetch } = useQuery(offersQuery);
  useRefetchOnReturn(refetch);
  return data?.offers ?? [];
}
