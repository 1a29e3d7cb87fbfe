// Writes results as JSON from parts that are serialised once: stringifying a whole page would cost more than the search.
// Names and labels only ever pass through JSON.stringify; the templates add numbers, ids and times.
import { PREFERENCES } from '@carpool/domain/contracts/fields';
import { MAX_SEATS } from '@carpool/domain/contracts/vehicle-contract';
import type { Language } from '@carpool/domain/utils/text';
import type { GeoPlace } from '../geo/geo-types';
import { PLACES, toPlace } from '../geo/place-catalogue';
import { toZonedIso } from '../utils/zoned-time';
import { getMetresAt, getPlaceAt } from './indexed-route';
import type { IndexedTrip } from './indexed-trip';
import { maskFreeSeats, timeDropoff } from './leg-measures';
import type { MeasuredRide } from './limit-stage';
import type { MatchQuery, RideQuery } from './match-query';
import type { Page, RankedRide } from './page-stage';
import { measureTimeDiffMin } from './score-stage';

const pickByMask = <Item>(items: readonly Item[], mask: number): Item[] => items.filter((_, bit) => mask & (1 << bit));

const SEAT_NUMBERS = Array.from({ length: MAX_SEATS }, (_, bit) => bit + 1);
const SEAT_LISTS = Array.from({ length: 1 << MAX_SEATS }, (_, mask) => JSON.stringify(pickByMask(SEAT_NUMBERS, mask)));
const PREF_LISTS = Array.from({ length: 1 << PREFERENCES.length }, (_, mask) =>
  JSON.stringify(pickByMask(PREFERENCES, mask)),
);
const CITIES = PLACES.map(({ city }) => toAsciiJson(city));
const PLACE_JSONS = { en: listPlaceJsons('en'), fr: listPlaceJsons('fr') };

/** A reply with no accented letter becomes bytes by a plain copy. The buffer makes the string itself one byte a letter. */
export function toAsciiJson(value: unknown): string {
  const escape = (letter: string): string => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return Buffer.from(JSON.stringify(value).replace(/[^ -~]/g, escape)).toString('latin1');
}

function listPlaceJsons(language: Language): string[] {
  return PLACES.map((place) => toAsciiJson(toPlace(place, language)));
}

function writeEnd(place: GeoPlace, atMs: number, distanceHm: number, language: Language): string {
  const placeJson = PLACE_JSONS[language][place.index];
  return `{"place":${placeJson},"at":"${toZonedIso(atMs, place.timeZone)}","distanceKm":${distanceHm / 10}}`;
}

/** A call at a terminal can be a few metres into the crossing, so a crossing's middle decides. */
function writeFerries({ trip: { route }, pickup, dropoff }: MeasuredRide, language: Language): string {
  if (route.ferries.length === 0) return '[]';
  const isRidden = (atM: number): boolean => getMetresAt(route, pickup) < atM && atM < getMetresAt(route, dropoff);
  return toAsciiJson(
    route.ferries
      .filter(({ fromM, toM }) => isRidden((fromM + toM) / 2))
      .map(({ name, durationMin, perPersonCents }) => ({ name: name[language], durationMin, perPersonCents })),
  );
}

function writeRideFields(ride: MeasuredRide, query: RideQuery, language: Language): string {
  const { trip, pickup, dropoff } = ride;
  const pickupJson = writeEnd(getPlaceAt(trip.route, pickup), ride.pickupMs, ride.pickupHm, language);
  const dropoffMs = timeDropoff(trip, pickup, dropoff);
  const dropoffJson = writeEnd(getPlaceAt(trip.route, dropoff), dropoffMs, ride.dropoffHm, language);
  const freeSeats = SEAT_LISTS[maskFreeSeats(trip, pickup, dropoff, query)];
  return `"pickup":${pickupJson},"dropoff":${dropoffJson},"seatPriceCents":${ride.seatPriceCents},"totalCents":${ride.totalCents},"freeSeats":${freeSeats},"detourMin":${ride.detourMin},"ferries":${writeFerries(ride, language)}`;
}

function writeTrip({ id, route: { origin, dest }, departMs, prefsMask, driver }: IndexedTrip): string {
  return `{"id":"${id}","departAt":"${toZonedIso(departMs, origin.timeZone)}","originCity":${CITIES[origin.index]},"destCity":${CITIES[dest.index]},"prefs":${PREF_LISTS[prefsMask]},"driver":${driver.cardJson}}`;
}

function writeMatch({ ride, score }: RankedRide, query: MatchQuery, language: Language): string {
  const timeDiffMin = measureTimeDiffMin(ride, query);
  return `{"trip":${writeTrip(ride.trip)},${writeRideFields(ride, query, language)},"timeDiffMin":${timeDiffMin},"score":${score}}`;
}

export function writePage(page: Page, query: MatchQuery, language: Language): string {
  let matches = '';
  for (const ranked of page.rides) matches += `${matches && ','}${writeMatch(ranked, query, language)}`;
  return `{"matches":[${matches}],"nextCursor":${JSON.stringify(page.nextCursor)},"total":${page.total}}`;
}

export function writeRides(rides: MeasuredRide[], query: RideQuery, language: Language): string {
  return `[${rides.map((ride) => `{${writeRideFields(ride, query, language)}}`).join()}]`;
}
