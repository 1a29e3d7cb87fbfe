// The checks that a single trip and a series share: vehicle, places, route and price.
import { hash } from 'node:crypto';
import type { Offer } from '@carpool/domain/contracts/trip-contract';
import * as refusals from '@carpool/domain/refusals/trip-refusals';
import { suggestSeatPrice } from '@carpool/domain/rules/price-rules';
import type { AppContext } from '../config/context';
import type { Db } from '../dao/database';
import { findRouteId, insertRoute } from '../dao/route-dao';
import type { Terms } from '../dao/trip-dao';
import { findVehicles } from '../dao/vehicle-dao';
import type { GeoPlace, Route } from '../geo/geo-types';
import { PLACE_RECORDS, requirePlace } from '../geo/place-catalogue';
import { planRoute } from '../geo/route-planner';
import { toDistanceKm } from '../geo/route-view';
import { listCalls } from '../matching/indexed-route';

const digest = (value: unknown): string => hash('sha256', JSON.stringify(value), 'base64url');
const PLACES_DIGEST = digest(PLACE_RECORDS);

function readPlaces({ originId, stopIds, destId }: Offer): GeoPlace[] {
  const named = [['originId', originId], ...stopIds.map((id) => ['stopIds', id] as const), ['destId', destId]] as const;
  const places: GeoPlace[] = [];
  for (const [field, placeId] of named) {
    const place = requirePlace(placeId, field);
    if (place.kind === 'position') throw refusals.privatePlace(field);
    if (places.includes(place)) throw refusals.repeatedPlace(field);
    places.push(place);
  }
  return places;
}

/** A route's calls also depend on the detour budget and the known places, so each of those makes a route of its own. */
export async function storeRoute(db: Db, plan: Route, maxDetourMin: number): Promise<number> {
  const fingerprint = digest([plan, maxDetourMin, PLACES_DIGEST]);
  return (
    (await findRouteId(db, fingerprint)) ?? insertRoute(db, { fingerprint, plan, calls: listCalls(plan, maxDetourMin) })
  );
}

export async function checkOffer(
  app: AppContext,
  driverId: string,
  offer: Offer,
): Promise<{ terms: Terms; plan: Route }> {
  const { vehicleId, seatsTotal, seatPriceCents, tollCents, prefs, maxDetourMin } = offer;
  const vehicle = (await findVehicles(app.db, driverId)).find(({ id }) => id === vehicleId);
  if (!vehicle) throw refusals.unknownVehicle();
  if (seatsTotal > vehicle.seats) throw refusals.tooManySeats(vehicle.seats);
  const plan = planRoute(readPlaces(offer), offer.via);
  const { minCents, maxCents } = suggestSeatPrice(toDistanceKm(plan.distanceM));
  if (seatPriceCents < minCents || seatPriceCents > maxCents) throw refusals.priceOutOfRange(minCents, maxCents);
  const routeId = await storeRoute(app.db, plan, maxDetourMin);
  return { plan, terms: { driverId, vehicleId, routeId, seatsTotal, seatPriceCents, tollCents, prefs, maxDetourMin } };
}
