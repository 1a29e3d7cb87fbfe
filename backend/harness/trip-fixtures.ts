// Published trips for tests and benchmarks, made through the API.
import type { RequestOf } from '@carpool/domain/contracts/contract';
import { getDirectionsContract } from '@carpool/domain/contracts/place-contract';
import { readClockContract } from '@carpool/domain/contracts/sandbox-contract';
import { searchContract, type Match, type Ride } from '@carpool/domain/contracts/search-contract';
import { publishTripContract, type Trip } from '@carpool/domain/contracts/trip-contract';
import { addVehicleContract, MAX_SEATS } from '@carpool/domain/contracts/vehicle-contract';
import { toDate, toDay } from '@carpool/domain/utils/calendar-day';
import { DAY_MS } from '@carpool/domain/utils/duration';
import { toLocalDate, toZonedIso } from '../src/utils/zoned-time';
import type { ApiClient, UserClient } from './api-client';

export type TripRequest = RequestOf<typeof publishTripContract>;

/** A date some days after the sandbox's today in Montréal. */
export async function findDateAhead(client: ApiClient, days: number): Promise<string> {
  const { now } = await client.call(readClockContract, {});
  return toDate(toDay(toLocalDate(new Date(now), 'America/Toronto')) + days);
}

/** By default Montréal→Québec in three days at 08:00, three seats at the suggested price, in a newly added car. */
export async function draftTrip(driver: UserClient, changes: Partial<TripRequest> = {}): Promise<TripRequest> {
  const { originId = 'montreal-qc', destId = 'quebec-qc', stopIds = [] } = changes;
  const car = { make: 'Toyota', model: 'Sienna', colour: 'Grey', plate: 'ABC 123', seats: MAX_SEATS };
  const places = [originId, ...stopIds, destId];
  return {
    originId,
    destId,
    time: '08:00',
    seatsTotal: 3,
    ...changes,
    vehicleId: changes.vehicleId ?? (await driver.call(addVehicleContract, car)).id,
    date: changes.date ?? (await findDateAhead(driver, 3)),
    seatPriceCents: changes.seatPriceCents ?? (await driver.call(getDirectionsContract, { places })).suggestedCents,
  };
}

/** For a series, its first trip. */
export async function publishTrip(driver: UserClient, changes: Partial<TripRequest> = {}): Promise<Trip> {
  return (await driver.call(publishTripContract, await draftTrip(driver, changes))).trips[0]!;
}

/** One trip a day, as a series, from three days ahead. */
export async function publishDaily(
  driver: UserClient,
  days: number,
  changes: Partial<TripRequest> = {},
): Promise<Trip[]> {
  const draft = await draftTrip(driver, changes);
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: toDate(toDay(draft.date) + days - 1) };
  return (await driver.call(publishTripContract, { ...draft, repeat })).trips;
}

export type SearchRequest = RequestOf<typeof searchContract>;

/** The trip among the results of a search: by default one seat between its own ends, on its own date. */
export async function findMatch(
  client: ApiClient,
  trip: Trip,
  search: Partial<SearchRequest> = {},
): Promise<Match | undefined> {
  const ends = { from: trip.originPlace.placeId, to: trip.destPlace.placeId };
  const { matches } = await client.call(searchContract, {
    ...ends,
    date: trip.departAt.slice(0, 10),
    limit: 100,
    ...search,
  });
  return matches.find((match) => match.trip.id === trip.id);
}

/** The ids that quotes and holds take. */
export function toLegIds({ pickup, dropoff }: Ride): { pickupId: string; dropoffId: string } {
  return { pickupId: pickup.place.placeId, dropoffId: dropoff.place.placeId };
}

/** The next date after tomorrow on which Toronto's clocks go forward (-05:00 to -04:00) or back. */
export async function findClockChange(client: ApiClient, way: 'forward' | 'back'): Promise<string> {
  const offsetOn = (day: number): string => toZonedIso((day + 0.75) * DAY_MS, 'America/Toronto').slice(-6);
  const [before, after] = way === 'forward' ? ['-05:00', '-04:00'] : ['-04:00', '-05:00'];
  let day = toDay(await findDateAhead(client, 2));
  while (offsetOn(day - 1) !== before || offsetOn(day) !== after) day += 1;
  return toDate(day);
}
