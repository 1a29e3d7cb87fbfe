// The places behind the ids that forms and links hold.
import type { Place } from '@carpool/domain/contracts/place-contract';
import { DAY_MS } from '@carpool/domain/utils/duration';
import { useQueries } from '@tanstack/react-query';
import { placeQuery } from '../api/place-api';
import { joinEnds, nameShortly } from '../utils/place-names';

/** Each is undefined for an empty id, and until it has loaded. */
export function usePlaces(placeIds: string[]): (Place | undefined)[] {
  const queries = placeIds.map((placeId) => ({ ...placeQuery(placeId), enabled: placeId !== '', staleTime: DAY_MS }));
  return useQueries({ queries }).map(({ data }) => data);
}

export function usePlace(placeId: string): Place | undefined {
  return usePlaces([placeId])[0];
}

export function useRouteTitle({ from, to }: { from: string; to: string }): string {
  return joinEnds(nameShortly(usePlace(from)), nameShortly(usePlace(to)));
}
