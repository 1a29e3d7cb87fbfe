// The matcher: runs the stages over the index for a search, or over one trip for its detail screen.
import type { IndexedTrip } from './indexed-trip';
import { isAhead } from './leg-measures';
import { hasRequiredPrefs, isOfferedTo, measureRide, passesFilters, type MeasuredRide } from './limit-stage';
import type { MatchQuery, RideQuery } from './match-query';
import { chooseMeeting, listMeetings } from './meeting-stage';
import type { Page } from './page-stage';
import { scoreRide } from './score-stage';
import type { TripIndex } from './trip-index';

/** One ride for each trip that matches, in no order. */
export function findRides(index: TripIndex, query: MatchQuery): MeasuredRide[] {
  const rides: MeasuredRide[] = [];
  index.findSheet(query.day)?.visitCandidates(query.from.cells, query.to.cells, (trip, span) => {
    const meeting = hasRequiredPrefs(trip, query) && chooseMeeting(trip, span, query);
    if (!meeting) return;
    const ride = measureRide(trip, meeting, query);
    if (passesFilters(ride, query) && isOfferedTo(trip, query)) rides.push(ride);
  });
  return rides;
}

export function fillPage(index: TripIndex, query: MatchQuery, page: Page): Page {
  for (const ride of findRides(index, query)) page.offer(ride, scoreRide(ride, query));
  return page;
}

/** The ways to ride one trip, one for each pickup that is still ahead, best first. */
export function listTripRides(trip: IndexedTrip, query: RideQuery): MeasuredRide[] {
  if (!isOfferedTo(trip, query)) return [];
  const last = trip.route.places.length - 1;
  return listMeetings(trip, { firstPickup: 0, lastPickup: last, firstDropoff: 0, lastDropoff: last }, query)
    .map((meeting) => measureRide(trip, meeting, query))
    .filter((ride) => isAhead(ride.pickupMs, query.nowMs));
}
