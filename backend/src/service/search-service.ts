// Search, the strip of neighbouring days, and the ways to ride one trip. All are answered from the index.
import type { InputOf } from '@carpool/domain/contracts/contract';
import type {
  Criteria,
  DaySummary,
  listRidesContract,
  searchContract,
} from '@carpool/domain/contracts/search-contract';
import { toDate, toDay } from '@carpool/domain/utils/calendar-day';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { getPlaceAt } from '../matching/indexed-route';
import type { MeasuredRide } from '../matching/limit-stage';
import { writePage, writeRides } from '../matching/match-json';
import { toMatchQuery, toRideQuery, type MatchQuery } from '../matching/match-query';
import { Page } from '../matching/page-stage';
import type { TripIndex } from '../matching/trip-index';
import { fillPage, findRides, listTripRides } from '../matching/trip-matcher';
import { toLocalDate } from '../utils/zoned-time';
import { tripFeedOf } from './trip-feed-service';
import { getTrip } from './trip-view-service';

const STRIP_DAYS = 7;
const MAX_RIDE_OPTIONS = 3;

export async function prepareSearch(
  app: AppContext,
  userId: string | null,
  criteria: Criteria,
): Promise<{ index: TripIndex; query: MatchQuery }> {
  const feed = tripFeedOf(app);
  const index = await feed.read();
  return { index, query: toMatchQuery(criteria, await feed.findSearcher(userId), app.clock.now().getTime()) };
}

/** The reply, as JSON. */
export async function searchRides(
  app: AppContext,
  userId: string | null,
  input: InputOf<typeof searchContract>,
  language: Language,
): Promise<string> {
  const { index, query } = await prepareSearch(app, userId, input);
  return writePage(fillPage(index, query, new Page(input.sort, input.limit, input.cursor)), query, language);
}

export function findLowestCents(rides: MeasuredRide[]): number {
  return rides.reduce((lowest, { totalCents }) => Math.min(lowest, totalCents), Infinity);
}

export async function summariseDays(app: AppContext, userId: string | null, criteria: Criteria): Promise<DaySummary[]> {
  const { index, query } = await prepareSearch(app, userId, criteria);
  const today = toDay(toLocalDate(query.nowMs, query.from.place.timeZone));
  const firstDay = Math.max(today, query.day - Math.floor(STRIP_DAYS / 2));
  return Array.from({ length: STRIP_DAYS }, (_, offset) => {
    const day = firstDay + offset;
    const rides = findRides(index, { ...query, day });
    return { date: toDate(day), rides: rides.length, lowestCents: rides.length > 0 ? findLowestCents(rides) : null };
  });
}

/** The reply, as JSON. */
export async function listRides(
  app: AppContext,
  userId: string | null,
  { id, from, to, seats, pickupId }: InputOf<typeof listRidesContract>,
  language: Language,
): Promise<string> {
  const trip = await getTrip(app, id, userId, language);
  const feed = tripFeedOf(app);
  const indexed = (await feed.read()).findTrip(id) ?? (await feed.catchUp()).findTrip(id);
  const criteria = { from: from ?? trip.originPlace.placeId, to: to ?? trip.destPlace.placeId, seats };
  const query = toRideQuery(criteria, await feed.findSearcher(userId), app.clock.now().getTime());
  const isOpened = (ride: MeasuredRide): number =>
    Number(getPlaceAt(ride.trip.route, ride.pickup).placeId === pickupId);
  const rides = (indexed ? listTripRides(indexed, query) : []).sort((a, b) => isOpened(b) - isOpened(a));
  return `{"trip":${JSON.stringify(trip)},"rides":${writeRides(rides.slice(0, MAX_RIDE_OPTIONS), query, language)}}`;
}
