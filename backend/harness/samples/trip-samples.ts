// Samples for places, publishing and search.
import * as place from '@carpool/domain/contracts/place-contract';
import * as alert from '@carpool/domain/contracts/route-alert-contract';
import * as search from '@carpool/domain/contracts/search-contract';
import * as series from '@carpool/domain/contracts/series-contract';
import * as trip from '@carpool/domain/contracts/trip-contract';
import { draftTrip, findDateAhead } from '../trip-fixtures';
import { privateSample, sample, type Sample } from './sample';
import type { Scene } from './scene';

const ENDS = { from: 'montreal-qc', to: 'quebec-qc' };

/** An alert can be saved only where there is no ride, and nobody publishes this one. */
const UNSERVED_ENDS = { from: 'whitehorse-yt', to: 'dawson-city-yt' };

async function describeJourney(s: Scene, ends = ENDS): Promise<typeof ENDS & { date: string; seats: number }> {
  return { ...ends, date: await findDateAhead(s.sandbox, 3), seats: 1 };
}

export const tripSamples: Sample[] = [
  sample(place.suggestPlacesContract, (s) => [s.sandbox, { q: 'st hya' }]),
  sample(place.getPlaceContract, (s) => [s.sandbox, { placeId: ENDS.from }]),
  sample(place.getDirectionsContract, (s) => [s.sandbox, { places: [ENDS.from, ENDS.to] }]),
  sample(place.getBaseMapContract, (s) => [s.sandbox, { west: -74, south: 45, east: -71, north: 47 }]),
  sample(search.searchContract, async (s) => [s.passenger, await describeJourney(s)]),
  sample(search.searchDaysContract, async (s) => [s.passenger, await describeJourney(s)]),
  sample(search.listRidesContract, async (s) => [s.passenger, { id: (await s.trip()).id, ...ENDS }]),
  sample(trip.getTripContract, async (s) => [s.passenger, { id: (await s.trip()).id }]),
  privateSample(trip.publishTripContract, async (s) => [s.driver, await draftTrip(s.driver)]),
  privateSample(trip.editTripContract, async (s) => [
    s.driver,
    { id: (await s.trip()).id, ...(await draftTrip(s.driver)) },
  ]),
  sample(series.listSeriesContract, (s) => [s.driver, {}]),
  privateSample(series.editSeriesContract, async (s) => {
    const { id, draft, until } = await s.series();
    return [s.driver, { ...draft, id, until, weekdays: [2] }];
  }),
  privateSample(series.endSeriesContract, async (s) => [s.driver, { id: (await s.series()).id }]),
  sample(alert.saveRouteAlertContract, async (s) => [s.passenger, await describeJourney(s, UNSERVED_ENDS)]),
  sample(alert.listRouteAlertsContract, (s) => [s.passenger, {}]),
  privateSample(alert.removeRouteAlertContract, async (s) => {
    const { id } = await s.passenger.call(alert.saveRouteAlertContract, await describeJourney(s, UNSERVED_ENDS));
    return [s.passenger, { id }];
  }),
];
