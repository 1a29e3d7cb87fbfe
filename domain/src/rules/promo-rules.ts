// Which promos a person can use on a ride, what each saves, and when loyalty earns a credit.
import type { PromoKind } from '../contracts/promo-contract';
import { DAY_MS } from '../utils/duration';
import { takePercent } from './price-rules';

export const TRIPS_PER_CREDIT = 5;
export const CREDIT_CENTS = 500;
export const CREDIT_LIFE_MS = 365 * DAY_MS;

export interface PromoTerms {
  code: string;
  kind: PromoKind;
  percentOff: number | null;
  amountOffCents: number | null;
  validUntil: Date | null;
  maxUses: number | null;
  usedCount: number;
  minSubtotalCents: number;
  fromCityId: string | null;
  toCityId: string | null;
}

export const WELCOME_BONUS: PromoTerms = {
  code: 'WELCOME',
  kind: 'welcome',
  percentOff: 20,
  amountOffCents: null,
  validUntil: null,
  maxUses: 1,
  usedCount: 0,
  minSubtotalCents: 0,
  fromCityId: null,
  toCityId: null,
};

/** A person's record, over every account that has had their contact or ID photo. */
export interface Standing {
  /** They have a live, completed or late-cancelled booking. */
  hasBooked: boolean;
  usedCodes: string[];
}

export interface PromoRide {
  subtotalCents: number;
  fromCityId: string;
  toCityId: string;
}

export type PromoBar = 'not_first' | 'used' | 'ended' | 'used_up' | 'other_route' | 'below_minimum';

export function hasEnded(promo: PromoTerms, now: Date): boolean {
  return promo.validUntil !== null && promo.validUntil <= now;
}

/** Why this person can't use the promo on any ride, or null. */
export function findPersonBar(promo: PromoTerms, standing: Standing, now: Date): PromoBar | null {
  if (promo.kind === 'welcome' && standing.hasBooked) return 'not_first';
  if (standing.usedCodes.includes(promo.code)) return 'used';
  if (hasEnded(promo, now)) return 'ended';
  return promo.maxUses !== null && promo.usedCount >= promo.maxUses ? 'used_up' : null;
}

/** Why the promo doesn't apply to this ride, or null. */
export function findRideBar(promo: PromoTerms, ride: PromoRide): PromoBar | null {
  const elsewhere = promo.fromCityId !== ride.fromCityId || promo.toCityId !== ride.toCityId;
  if (promo.fromCityId !== null && elsewhere) return 'other_route';
  return ride.subtotalCents < promo.minSubtotalCents ? 'below_minimum' : null;
}

export function findSavingCents(promo: PromoTerms, ride: PromoRide): number {
  if (findRideBar(promo, ride)) return 0;
  return Math.min(ride.subtotalCents, promo.amountOffCents ?? takePercent(ride.subtotalCents, promo.percentOff ?? 0));
}

/** The one that saves most comes first; between equals, the one that ends sooner. */
export function rankPromos(promos: PromoTerms[], ride: PromoRide): PromoTerms[] {
  const endMs = (promo: PromoTerms): number => promo.validUntil?.getTime() ?? Number.MAX_SAFE_INTEGER;
  return [...promos].sort(
    (a, b) => findSavingCents(b, ride) - findSavingCents(a, ride) || endMs(a) - endMs(b) || (a.code < b.code ? -1 : 1),
  );
}

export function countCreditsEarned(completedTrips: number): number {
  return Math.floor(completedTrips / TRIPS_PER_CREDIT);
}

export function countTripsToNextCredit(completedTrips: number): number {
  return TRIPS_PER_CREDIT - (completedTrips % TRIPS_PER_CREDIT);
}
