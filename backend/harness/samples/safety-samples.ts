// Samples for tracking, sharing, alerts and reviews.
import * as review from '@carpool/domain/contracts/review-contract';
import * as safety from '@carpool/domain/contracts/safety-contract';
import * as tracking from '@carpool/domain/contracts/tracking-contract';
import { findRoadPoint } from '../tracking-fixtures';
import { privateSample, sample, type Sample } from './sample';
import type { Scene } from './scene';

const FRIEND = { name: 'Friend', phoneOrEmail: '514 555-0142' };

async function createPings(s: Scene): Promise<tracking.Ping[]> {
  const { lat, lng } = findRoadPoint(await s.ride(), 0.01);
  return [{ lat, lng, at: (await s.sandbox.advance(0)).toISOString() }];
}

export const safetySamples: Sample[] = [
  privateSample(tracking.sendTripPingsContract, async (s) => [
    s.driver,
    { id: (await s.ride()).id, pings: await createPings(s) },
  ]),
  privateSample(tracking.sendSharePingsContract, async (s) => [
    s.passenger,
    { id: (await s.share()).id, pings: await createPings(s) },
  ]),
  sample(tracking.listFeedsContract, (s) => [s.driver, {}]),
  privateSample(tracking.getLiveTripContract, async (s) => [s.passenger, { id: (await s.ride()).id }]),
  sample(tracking.getSharedTripContract, async (s) => [s.sandbox, { token: (await s.share()).token }]),
  privateSample(tracking.shareTripContract, async (s) => [s.passenger, { id: (await s.ride()).id }]),
  privateSample(tracking.revokeShareContract, async (s) => [s.passenger, { id: (await s.share()).id }]),
  privateSample(safety.sendSosContract, async (s) => [s.passenger, { id: (await s.ride()).id, lat: 45.6, lng: -73.4 }]),
  privateSample(safety.answerFineContract, async (s) => {
    const { id } = await s.ride();
    await s.passenger.call(safety.sendSosContract, { id });
    return [s.passenger, { id }];
  }),
  sample(safety.addContactContract, (s) => [s.passenger, FRIEND]),
  sample(safety.listContactsContract, (s) => [s.passenger, {}]),
  privateSample(safety.removeContactContract, async (s) => [
    s.passenger,
    { id: (await s.passenger.call(safety.addContactContract, FRIEND)).id },
  ]),
  privateSample(review.reviewBookingContract, async (s) => [
    s.passenger,
    { id: (await s.completedBooking()).id, stars: 4, text: 'Smooth ride' },
  ]),
  sample(review.listReviewsContract, (s) => [s.passenger, { id: s.driver.id }]),
];
