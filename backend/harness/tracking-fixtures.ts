// Points on and beside a trip's road, and the pings of a car that drives it.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { sendTripPingsContract, type Ping } from '@carpool/domain/contracts/tracking-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { PING_EVERY_MS } from '@carpool/domain/rules/tracking-rules';
import { addMs, MINUTE_MS } from '@carpool/domain/utils/duration';
import { DEGREE_M, shrinkAt } from '../src/geo/geometry';
import { findPointAt } from '../src/geo/route-gauge';
import type { ApiClient } from './api-client';
import type { StartedRide } from './ride-fixtures';

const HEADING_SPAN_M = 3000;

/** The point at a share of a trip's length, or so many metres to the right of it. */
export function findRoadPoint(
  { polyline, distanceKm }: Pick<Trip, 'polyline' | 'distanceKm'>,
  share: number,
  asideM = 0,
): LatLng {
  const findPoint = (aheadM: number): LatLng =>
    findPointAt({ polyline, timings: [] }, share * distanceKm * 1000 + aheadM);
  const [behind, here, ahead] = [findPoint(-HEADING_SPAN_M), findPoint(0), findPoint(HEADING_SPAN_M)];
  const shrink = shrinkAt(here.lat);
  const heading = Math.atan2((ahead.lng - behind.lng) * shrink, ahead.lat - behind.lat);
  const aside = asideM / DEGREE_M;
  return { lat: here.lat - aside * Math.sin(heading), lng: here.lng + (aside * Math.cos(heading)) / shrink };
}

/** Moves the clock on, and returns a ping for each 15 s of that time. `locate` is given how much of it has passed, 0 to 1. */
export async function passTime(client: ApiClient, minutes: number, locate: (share: number) => LatLng): Promise<Ping[]> {
  const end = await client.advance(minutes);
  const count = (minutes * MINUTE_MS) / PING_EVERY_MS;
  return Array.from({ length: count }, (_ping, index) => {
    const { lat, lng } = locate((index + 1) / count);
    return { lat, lng, at: addMs(end, (index + 1 - count) * PING_EVERY_MS).toISOString() };
  });
}

/** The driver's phone reports one position for some minutes, first ping to last. */
export async function stayAt(
  { driver, trip }: Pick<StartedRide, 'driver' | 'trip'>,
  position: LatLng,
  minutes = 0,
): Promise<void> {
  const pings = await passTime(driver, minutes + PING_EVERY_MS / MINUTE_MS, () => position);
  await driver.call(sendTripPingsContract, { id: trip.id, pings });
}
