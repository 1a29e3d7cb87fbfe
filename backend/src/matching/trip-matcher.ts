// The matcher: runs the stages over the index for a search, or over one trip for its detail screen.
import type { IndexedTrip } from './indexed-trip';
import {
  hasRequiredPrefs,
  isOfferedTo,
  isWorthOffering,
  measureRide,
  passesFilters,
  type MeasuredRide,
} from './limit-stage';
import type { MatchQuery, RideQuery } from './match-query';
import { chooseMeeting, findEnds, listMeetings } from './meeting-stage';
import type { Page } from './page-stage';
import { scoreRide } from './score-stage';
import type { TripIndex } from './trip-index';

/** One ride for each trip that matches, in no order. */
export function findRides(index: TripIndex, query: MatchQuery): MeasuredRide[] {
  const rides: MeasuredRide[] = [];
  for (const candidate of index.findSheet(query.day)?.findCandidates(query.from.cells, query.to.cells) ?? []) {
    const ends = findEnds(candidate, query);
    if (!ends) continue;
    for (const trip of candidate.trips) {
      const meeting = hasRequiredPrefs(trip, query) && isOfferedTo(trip, query) && chooseMeeting(trip, ends, query);
      const ride = meeting && measureRide(trip, meeting, query);
      if (ride && passesFilters(ride, query)) rides.push(ride);
    }
  }
  return rides;
}

export function fillPage(index: TripIndex, query: MatchQuery, page: Page): Page {
  for (const ride of findRides(index, query)) page.offer(ride, scoreRide(ride, query));
  return page;
}

/** The ways to ride one trip, one for each pickup that is worth offering, best first. */
export function listTripRides(trip: IndexedTrip, query: RideQuery): MeasuredRide[] {
  if (!isOfferedTo(trip, query)) return [];
  return listMeetings(trip, query)
    .map((meeting) => measureRide(trip, meeting, query))
    .filter((ride) => isWorthOffering(ride, query));
}
