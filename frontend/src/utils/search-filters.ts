// The filters of a search, as the chips and the sheet hold them.
import { centsField, type Preference } from '@carpool/domain/contracts/fields';
import type { Criteria } from '@carpool/domain/contracts/search-contract';

export interface Filters extends Pick<Criteria, 'earliest' | 'latest' | 'maxPickupKm'> {
  /** Infinity for no limit, and NaN while what is typed is no amount. */
  maxPriceCents: number;
  prefs: Preference[];
}

export const ANY_TIME = { earliest: undefined, latest: undefined };
export const NO_FILTERS: Filters = { ...ANY_TIME, maxPickupKm: undefined, maxPriceCents: Infinity, prefs: [] };

export const DAY_PARTS = [
  { name: 'morning', window: { earliest: undefined, latest: '11:59' } },
  { name: 'afternoon', window: { earliest: '12:00', latest: '16:59' } },
  { name: 'evening', window: { earliest: '17:00', latest: undefined } },
] as const;

export function findDayPart({ earliest, latest }: Filters): (typeof DAY_PARTS)[number] | undefined {
  return DAY_PARTS.find(({ window }) => window.earliest === earliest && window.latest === latest);
}

/** The filters as the API takes them. */
export function toCriteria(filters: Filters): Partial<Criteria> {
  return {
    ...filters,
    maxPriceCents: centsField.safeParse(filters.maxPriceCents).data,
    prefs: filters.prefs.length > 0 ? filters.prefs : undefined,
  };
}

export function countFilters(filters: Filters): number {
  const { earliest, latest, maxPickupKm, maxPriceCents, prefs = [] } = toCriteria(filters);
  return [earliest ?? latest, maxPickupKm, maxPriceCents, ...prefs].filter((value) => value !== undefined).length;
}
