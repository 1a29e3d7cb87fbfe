// The promotions that the user can still use.
import type { Promo } from '@carpool/domain/contracts/promo-contract';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { offersQuery } from '../api/promo-api';

/** Empty while they load or can't be read: Search works without them. */
export function useOffers(): Promo[] {
  const { data, refetch } = useQuery(offersQuery);
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return data?.offers ?? [];
}
