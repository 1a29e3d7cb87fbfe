// pg deprecates a query sent while its connection is busy, as Prisma does when a transaction includes two relations.
import { completeTripContract } from '@carpool/domain/contracts/booking-contract';
import { reviewBookingContract } from '@carpool/domain/contracts/review-contract';
import { answerFineContract, sendSosContract } from '@carpool/domain/contracts/safety-contract';
import { shareTripContract } from '@carpool/domain/contracts/tracking-contract';
import pg from 'pg';
import { advanceTo, confirmSeat } from '../../harness/booking-fixtures';
import { startRide } from '../../harness/ride-fixtures';
import { findRoadPoint, stayAt } from '../../harness/tracking-fixtures';
import { useMoneyServer } from './money-setup';

const { server, setUp } = useMoneyServer();

/** The list fills with each statement that is sent to a busy connection. */
function watchOverlaps() {
  const overlaps: unknown[] = [];
  const prototype = pg.Client.prototype as unknown as { query(statement: unknown, ...rest: unknown[]): unknown };
  const { query } = prototype;
  const busy = new Set<unknown>();
  prototype.query = function (statement, ...rest) {
    if (busy.has(this)) overlaps.push(statement);
    const result = query.call(this, statement, ...rest);
    if (!(result instanceof Promise)) return result;
    busy.add(this);
    return result.finally(() => busy.delete(this));
  };
  return overlaps;
}

test('no connection is sent two queries at once, from an added stop to a review', async () => {
  const overlaps = watchOverlaps();
  const { driver, ana, trip } = await setUp({ originId: 'toronto-on', destId: 'montreal-qc' });
  await confirmSeat(ana, driver, trip, { pickupId: 'kingston-on.on-401' });

  const ride = await startRide(server());
  await ride.passenger.call(shareTripContract, ride.trip);
  await advanceTo(server(), ride.trip.departAt);
  await stayAt(ride, findRoadPoint(ride.trip, 0.5, 3000), 4);
  await ride.passenger.call(answerFineContract, ride.trip);
  await ride.passenger.call(sendSosContract, ride.trip);
  await ride.driver.call(completeTripContract, ride.trip);
  await ride.passenger.call(reviewBookingContract, { id: ride.bookingId, stars: 5 });
  expect(overlaps).toEqual([]);
});
