// A trip as the index holds it: only what matching and a search result need.
import { PREFERENCES } from '@carpool/domain/contracts/fields';
import { requirePlace } from '../geo/place-catalogue';
import { findCall, getDetourMinAt, listAddedCalls, type IndexedRoute } from './indexed-route';

export interface IndexedDriver {
  id: string;
  /** The public card, ready to send. */
  cardJson: string;
}

/** A seat that a hold or a live booking has over part of the route. */
export interface Claim {
  seat: number;
  fromM: number;
  toM: number;
  /** When a hold lapses; null for a booking. */
  untilMs: number | null;
  passengerId: string;
}

/** An added stop that the car reaches later than the sum of the detours before it says. */
export type StopDelay = { placeId: string; delayMin: number };

/** A trip that is open or full, as the database gives it. */
export interface OfferedTrip {
  id: string;
  version: number;
  driverId: string;
  routeId: number;
  departMs: number;
  seatsTotal: number;
  seatPriceCents: number;
  tollCents: number;
  prefs: string[];
  maxDetourMin: number;
  claims: Claim[];
  /** Stops added by requested and confirmed bookings, and by confirmed ones alone. */
  livePlaceIds: string[];
  addedPlaceIds: string[];
  stopDelays: StopDelay[];
}

/** What fixes the time of every call. */
export interface Schedule {
  route: IndexedRoute;
  departMs: number;
  confirmedCalls: readonly number[];
  delays: readonly { call: number; delayMin: number }[];
}

export interface IndexedTrip
  extends Schedule, Pick<OfferedTrip, 'id' | 'version' | 'seatsTotal' | 'seatPriceCents' | 'tollCents'> {
  driver: IndexedDriver;
  prefsMask: number;
  maxDetourMin: number;
  /** What the stops of live bookings leave of the budget. */
  detourLeftMin: number;
  liveCalls: readonly number[];
  claims: readonly Claim[];
}

/** Most trips have no booking, so they share one empty list. */
const NONE: readonly never[] = [];
const share = <Item>(items: Item[]): readonly Item[] => (items.length ? items : NONE);

export function toPrefsMask(prefs: readonly string[]): number {
  return PREFERENCES.reduce((mask, pref, bit) => (prefs.includes(pref) ? mask | (1 << bit) : mask), 0);
}

export function toDelays(route: IndexedRoute, stopDelays: StopDelay[]): Schedule['delays'] {
  return share(stopDelays.map(({ placeId, delayMin }) => ({ call: findCall(route, requirePlace(placeId)), delayMin })));
}

export function toIndexedTrip(offered: OfferedTrip, route: IndexedRoute, driver: IndexedDriver): IndexedTrip {
  const liveCalls = listAddedCalls(route, offered.livePlaceIds);
  return {
    id: offered.id,
    version: offered.version,
    route,
    driver,
    departMs: offered.departMs,
    seatsTotal: offered.seatsTotal,
    seatPriceCents: offered.seatPriceCents,
    tollCents: offered.tollCents,
    prefsMask: toPrefsMask(offered.prefs),
    maxDetourMin: offered.maxDetourMin,
    detourLeftMin: liveCalls.reduce((leftMin, call) => leftMin - getDetourMinAt(route, call), offered.maxDetourMin),
    liveCalls: share(liveCalls),
    confirmedCalls: share(listAddedCalls(route, offered.addedPlaceIds)),
    delays: toDelays(route, offered.stopDelays),
    claims: share(offered.claims),
  };
}
