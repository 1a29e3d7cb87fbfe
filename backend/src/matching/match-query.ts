// A search, turned into the numbers and tables that the stages compare.
import type { Criteria } from '@carpool/domain/contracts/search-contract';
import { toDay } from '@carpool/domain/utils/calendar-day';
import { measureM } from '../geo/geometry';
import { requirePlace } from '../geo/place-catalogue';
import { STREET_WINDING } from '../geo/road-graph';
import { DAY_MIN, toWallMinutes } from '../utils/zoned-time';
import { toPrefsMask } from './indexed-trip';
import type { Asker } from './leg-measures';
import { findReach, tabulateSpots, type Reach, type SpotTable } from './place-reach';

/** The person who searches, as far as that changes the results. */
export interface Searcher {
  userId: string | null;
  /** Saved on the profile. */
  prefs: readonly string[];
  /** Users on the other side of a block, whoever made it. */
  blockedIds: ReadonlySet<string>;
}

export const STRANGER: Searcher = { userId: null, prefs: [], blockedIds: new Set() };

/** Enough to choose meeting points on one trip. */
export interface RideQuery extends Asker {
  from: Reach;
  to: Reach;
  pickupSpots: SpotTable;
  dropoffSpots: SpotTable;
  /** Roughly, by road, from one place asked for to the other. */
  directHm: number;
  seats: number;
  blockedIds: ReadonlySet<string>;
}

/** Times are minutes into the day, on the pickup's clock. */
export interface MatchQuery extends RideQuery {
  day: number;
  earliestMin: number;
  latestMin: number;
  wantedMin: number | null;
  maxPriceCents: number;
  requiredPrefs: number;
  likedPrefs: number;
}

type RideCriteria = Pick<Criteria, 'from' | 'to' | 'seats' | 'maxPickupKm'>;

const toMinutes = (time: string): number => toWallMinutes('1970-01-01', time);

export function toRideQuery(criteria: RideCriteria, searcher: Searcher, nowMs: number): RideQuery {
  const from = findReach(requirePlace(criteria.from, 'from'));
  const to = findReach(requirePlace(criteria.to, 'to'));
  return {
    nowMs,
    userId: searcher.userId,
    blockedIds: searcher.blockedIds,
    from,
    to,
    pickupSpots: tabulateSpots(from, to, (criteria.maxPickupKm ?? Infinity) * 10 + 1e-6),
    dropoffSpots: tabulateSpots(to, from),
    directHm: (measureM(from.place, to.place) * STREET_WINDING) / 100,
    seats: criteria.seats,
  };
}

export function toMatchQuery(criteria: Criteria & { time?: string }, searcher: Searcher, nowMs: number): MatchQuery {
  const requiredPrefs = toPrefsMask(criteria.prefs ?? []);
  return Object.assign(toRideQuery(criteria, searcher, nowMs), {
    day: toDay(criteria.date),
    earliestMin: criteria.earliest ? toMinutes(criteria.earliest) : 0,
    latestMin: criteria.latest ? toMinutes(criteria.latest) : DAY_MIN,
    wantedMin: criteria.time ? toMinutes(criteria.time) : null,
    maxPriceCents: criteria.maxPriceCents ?? Infinity,
    requiredPrefs,
    likedPrefs: toPrefsMask(searcher.prefs) & ~requiredPrefs,
  });
}
