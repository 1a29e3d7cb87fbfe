// A confirmed booking of two $20 seats, for tests to vary.
import { HOUR_MS, addMs } from '../../utils/duration';
import type { BookingFacts } from '../booking-rules';
import { priceSeats } from '../price-rules';

const departAt = new Date('2027-03-10T13:00:00Z');

/** An instant so many hours after the trip departs. */
export const hour = (hours: number) => addMs(departAt, hours * HOUR_MS);

export function makeBooking(changes: Partial<BookingFacts> = {}, price = priceSeats(2000, 2)): BookingFacts {
  return {
    ...price,
    status: 'confirmed',
    refundedCents: 0,
    earningCents: price.subtotalCents,
    earningState: 'booked',
    departAt,
    pickupAt: hour(2),
    promisedPickupAt: hour(2),
    answerBy: hour(-60),
    acceptedAt: null,
    completedAt: null,
    driverNoShow: null,
    passengerNoShow: null,
    rideInDoubt: false,
    ...changes,
  };
}
