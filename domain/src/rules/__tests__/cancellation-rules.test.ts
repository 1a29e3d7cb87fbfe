import fc from 'fast-check';
import { addMs } from '../../utils/duration';
import { findEnding, findRefundCents, settle } from '../cancellation-rules';
import { postCharge, postEarningMove, postGoodwill, postRefund, postSettlement, type Entry } from '../ledger-rules';
import { priceSeats } from '../price-rules';
import { hour, makeBooking } from './booking-facts';

describe('a passenger’s cancellation', () => {
  it('is free until 24 h before the trip departs, whatever their own pickup time', () => {
    expect(findEnding(makeBooking(), 'passenger', addMs(hour(-24), -1))).toBe('free_cancellation');
    expect(findEnding(makeBooking(), 'passenger', hour(-24))).toBe('late_cancellation');
  });

  it('is free when other pickups moved theirs by more than 15 minutes', () => {
    expect(findEnding(makeBooking({ pickupAt: hour(2.25) }), 'passenger', hour(0))).toBe('late_cancellation');
    expect(findEnding(makeBooking({ pickupAt: hour(2.3) }), 'passenger', hour(0))).toBe('free_cancellation');
  });

  it('only withdraws a request, which refunds nothing', () => {
    const request = makeBooking({ status: 'requested' });
    expect(findEnding(request, 'passenger', hour(-1))).toBe('withdrawn');
    expect(findRefundCents(request, 'withdrawn', hour(-1))).toBe(0);
  });

  test.each([
    [priceSeats(2000, 2), 2000, 2000],
    [priceSeats(2000, 2, 800), 2000, 1200],
    [priceSeats(2000, 2, 3000), 1000, 0],
    [priceSeats(2051, 1), 1026, 1025],
  ])('when late, of %j, refunds %i¢ and leaves the driver %i¢', (price, refundCents, earningCents) => {
    expect(settle(makeBooking({}, price), 'late_cancellation', hour(-1))).toEqual({
      refundCents,
      earningCents,
      feeCents: price.feeCents,
      discountCents: 0,
    });
  });

  it('refunds nothing when a block forces it after the pickup', () => {
    expect(settle(makeBooking(), 'late_cancellation', hour(3))).toMatchObject({ refundCents: 0, earningCents: 4000 });
  });
});

it('settles any booking so that the ledger owes the passenger nothing and keeps what the rule says', () => {
  const cases = fc.record({
    price: fc.tuple(fc.integer({ min: 50, max: 9000 }), fc.integer({ min: 1, max: 7 }), fc.nat(9000)),
    ending: fc.constantFrom('free_cancellation', 'late_cancellation', 'cancelled_by_driver' as const),
    hours: fc.constantFrom(-1, 3),
    goodwillShare: fc.constantFrom(0, 0, 0.3, 0.9),
    withheld: fc.boolean(),
  });
  fc.assert(
    fc.property(cases, ({ price: [cents, seats, discount], ending, hours, goodwillShare, withheld }) => {
      const price = priceSeats(cents, seats, discount);
      const refundedCents = Math.floor(price.totalCents * goodwillShare);
      const booking = makeBooking({ refundedCents, earningCents: withheld ? 0 : price.subtotalCents }, price);
      const settlement = settle(booking, ending, hour(hours));
      const entries: Entry[] = [
        ...postCharge(price),
        ...postGoodwill(refundedCents),
        ...postEarningMove('booked', 'support', price.subtotalCents - booking.earningCents),
        ...postSettlement(booking, 'booked', settlement),
        ...postRefund(refundedCents + settlement.refundCents),
      ];
      const total = (account: string) =>
        entries.reduce((sum, e) => sum + (e.credit === account ? e.cents : 0) - (e.debit === account ? e.cents : 0), 0);

      expect(entries.every((entry) => Number.isInteger(entry.cents) && entry.cents > 0)).toBe(true);
      expect(total('passenger')).toBe(0);
      expect(total('processor')).toBeLessThanOrEqual(0);
      expect([total('booked'), total('fees')]).toEqual([settlement.earningCents, settlement.feeCents]);
      if (!refundedCents && !withheld) expect(total('support')).toBe(0);
    }),
    { seed: 2027, numRuns: 2000 },
  );
});
