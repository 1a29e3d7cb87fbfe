// A driver's balance, earnings and payouts.
import * as z from 'zod';
import { defineContract, nothing } from './contract';
import { timePagingSchema } from './fields';
import { tokenField } from './payment-contract';
import { placeSchema } from './place-contract';
import { userSchema } from './user-contract';

const payoutSchema = z.object({
  id: z.uuid(),
  driverId: z.uuid(),
  amountCents: z.int(),
  status: z.enum(['pending', 'paid', 'failed']),
  at: z.string(),
  /** Why it failed, in the caller's language. The amount is back in the balance; saving an account tries again. */
  reason: z.string().nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

const tripEarningSchema = z.object({
  tripId: z.uuid(),
  originPlace: placeSchema,
  destPlace: placeSchema,
  departAt: z.string(),
  /** Bookings that earned something, late cancellations included. */
  bookingCount: z.int(),
  earningCents: z.int(),
  /** The part of it that waits for support. */
  heldCents: z.int(),
  /** When the rest falls due, at the latest. Null once it has. */
  dueAt: z.string().nullable(),
});
export type TripEarning = z.infer<typeof tripEarningSchema>;

const earningsSchema = z.object({
  /** Earned and not yet paid out: `upcomingCents + heldCents + dueCents`. */
  balanceCents: z.int(),
  /** Earned, and due 24 h after its trip ends. */
  upcomingCents: z.int(),
  /** Waiting for support. */
  heldCents: z.int(),
  /** On its way, or waiting for a payout account that works. */
  dueCents: z.int(),
  paidCents: z.int(),
  /** Not yet earned: confirmed bookings on trips still to come. */
  bookedCents: z.int(),
  hasPayoutAccount: z.boolean(),
  /** The last twelve months, oldest first, by the date of the ride. `month` is YYYY-MM. */
  months: z.array(z.object({ month: z.string(), earnedCents: z.int() })),
  /** The first page of each list, newest first. */
  payouts: z.array(payoutSchema),
  nextPayoutsCursor: z.string().nullable(),
  trips: z.array(tripEarningSchema),
  nextTripsCursor: z.string().nullable(),
});
export type Earnings = z.infer<typeof earningsSchema>;

export const getEarningsContract = defineContract({
  method: 'GET',
  path: '/earnings',
  summary: 'The driver’s balance, monthly earnings, latest payouts and latest trips',
  input: nothing,
  output: earningsSchema,
});

export const listPayoutsContract = defineContract({
  method: 'GET',
  path: '/earnings/payouts',
  summary: 'Payouts, newest first',
  input: timePagingSchema,
  output: z.object({ payouts: z.array(payoutSchema), nextCursor: z.string().nullable() }),
});

export const listTripEarningsContract = defineContract({
  method: 'GET',
  path: '/earnings/trips',
  summary: 'Earnings by trip, newest first',
  input: timePagingSchema,
  output: z.object({ trips: z.array(tripEarningSchema), nextCursor: z.string().nullable() }),
});

export const setPayoutAccountContract = defineContract({
  method: 'POST',
  path: '/payout-account',
  summary: 'Set the payout account, and send it whatever is due',
  input: z.object({ accountToken: tokenField }),
  output: userSchema,
});
