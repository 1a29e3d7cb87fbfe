// Places in few words, for titles.
import type { Place } from '@carpool/domain/contracts/place-contract';

const PENDING = '…';

/** A town without its province, and any other place as it is labelled. */
export function nameShortly(place: Place | undefined): string {
  if (!place) return PENDING;
  return place.kind === 'city' ? place.city : place.label;
}

export const joinEnds = (from: string, to: string): string => `${from}\u00a0→ ${to}`;
