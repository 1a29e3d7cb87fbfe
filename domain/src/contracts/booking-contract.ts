// A booking, what each side may do with it, and the lists behind Trips and Driver trip.
import * as z from 'zod';
import { byId, defineContract } from './contract';
import { centsField, textField, timePagingSchema } from './fields';
import { placeSchema } from './place-contract';
import { tripSchema } from './trip-contract';
import { ROLES, personSchema } from './user-contract';

export const bookingStatusSchema = z.enum(['requested', 'confirmed', 'declined', 'cancelled', 'completed', 'refunded']);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

const endingSchema = z.enum([
  'declined',
  'expired',
  'capture_failed',
  'withdrawn',
  'free_cancellation',
  'late_cancellation',
  'cancelled_by_driver',
  'refunded_by_support',
]);
/** Why a booking ended without a ride. */
export type Ending = z.infer<typeof endingSchema>;

/** `dispute` goes to the no-show route, `confirm_ride` to the took-place route, the others to their own. */
const bookingActionSchema = z.enum([
  'accept',
  'decline',
  'cancel',
  'review',
  'report_no_show',
  'dispute',
  'confirm_ride',
]);
export type BookingAction = z.infer<typeof bookingActionSchema>;

const tripActionSchema = z.enum(['start', 'complete', 'cancel']);
export type TripAction = z.infer<typeof tripActionSchema>;

/** A driver's earning is `booked` until the ride ends, `upcoming` for 24 h, then `due`; support may keep it `held`. */
export const earningStateSchema = z.enum(['booked', 'upcoming', 'held', 'due']);
export type EarningState = z.infer<typeof earningStateSchema>;

export const priceSchema = z.object({
  subtotalCents: z.int(),
  feeCents: z.int(),
  discountCents: z.int(),
  totalCents: z.int(),
});

/** The times are current estimates, which other pickups can move, each at its own place's offset. */
export const stopsSchema = z.object({
  pickup: placeSchema,
  dropoff: placeSchema,
  pickupAt: z.string(),
  dropoffAt: z.string(),
});
export type Stops = z.infer<typeof stopsSchema>;

/** Its other times are at the pickup's offset. */
export const bookingSchema = priceSchema.extend({
  id: z.uuid(),
  tripId: z.uuid(),
  passengerId: z.uuid(),
  threadId: z.uuid(),
  status: bookingStatusSchema,
  seatNumbers: z.array(z.int()),
  /** One seat on this leg, before the fee. */
  seatPriceCents: z.int(),
  /** Only the passenger sees it. */
  promoCode: z.string().nullable(),
  refundedCents: z.int(),
  paymentIntentId: z.string(),
  pickupStopId: z.string(),
  dropoffStopId: z.string(),
  ...stopsSchema.shape,
  /** An unanswered request is declined at this time. */
  answerBy: z.string(),
  createdAt: z.string(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const tripSummarySchema = tripSchema.pick({
  id: true,
  status: true,
  originPlace: true,
  destPlace: true,
  departAt: true,
  arriveAt: true,
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

/** What cancelling now would do, to show before the user confirms. */
const cancellationSchema = z.object({
  /** `release`: a request, never charged. `full`: everything comes back. `late`: part of it. */
  kind: z.enum(['release', 'full', 'late']),
  refundCents: z.int(),
  /** The passenger's free-cancellation deadline, which may have passed. */
  freeUntil: z.string(),
  /** Other pickups moved the passenger's time enough that cancelling is free whatever the deadline. */
  pickupMoved: z.boolean(),
  /** The viewer is the driver, and would get a strike. */
  strike: z.boolean(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

const bookingDetailSchema = bookingSchema.extend({
  /** The viewer's side. */
  role: z.enum(ROLES),
  /** What the viewer may do now. */
  actions: z.array(bookingActionSchema),
  /** Set when `actions` has `cancel`. */
  cancellation: cancellationSchema.nullable(),
  ending: endingSchema.nullable(),
  /** The reason typed with a cancellation or decline. After a failed capture, the bank's, for the passenger alone. */
  endingReason: z.string().nullable(),
  /** Who has been reported as never having come. */
  absent: z.array(z.enum(ROLES)),
  completedAt: z.string().nullable(),
  trip: tripSummarySchema,
  driver: personSchema,
  passenger: personSchema,
  /** The plate is null unless the booking is confirmed or completed. */
  vehicle: tripSchema.shape.vehicle,
  /** Driving minutes that this pickup and drop-off add to the route as published. */
  detourMin: z.int(),
  /** What the driver earns from it; for a request, what accepting would earn. */
  earningCents: z.int(),
  earningState: earningStateSchema.nullable(),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

const reasonField = textField(300);

export const getBookingContract = defineContract({
  method: 'GET',
  path: '/bookings/:id',
  summary: 'A booking, for its passenger or driver',
  input: byId,
  output: bookingDetailSchema,
});

/** If the card can't be charged, the booking is declined and the reply is a 402 `payment_declined`. */
export const acceptBookingContract = defineContract({
  method: 'POST',
  path: '/bookings/:id/accept',
  summary: 'Accept a request and capture its payment',
  input: byId,
  output: bookingDetailSchema,
});

export const declineBookingContract = defineContract({
  method: 'POST',
  path: '/bookings/:id/decline',
  summary: 'Decline a request and release its authorisation',
  input: byId.extend({ reason: reasonField.optional() }),
  output: bookingDetailSchema,
});

export const cancelBookingContract = defineContract({
  method: 'POST',
  path: '/bookings/:id/cancel',
  summary: 'Withdraw a request, cancel a booking or, as the driver, drop a passenger',
  input: byId.extend({
    reason: reasonField.optional(),
    /** The refund that was shown. If it differs, nothing happens and the reply is a 409 `refund_changed`. */
    expectedRefundCents: centsField.optional(),
  }),
  output: bookingDetailSchema,
});

export const reportNoShowContract = defineContract({
  method: 'POST',
  path: '/bookings/:id/no-show',
  summary: 'Report that the other side never came or, as a passenger who was reported, dispute it',
  input: byId.extend({ note: textField(1000).default('') }),
  output: bookingDetailSchema,
});

export const confirmRideContract = defineContract({
  method: 'POST',
  path: '/bookings/:id/took-place',
  summary: 'Say whether a ride took place, after a trip that was never started; a no is a no-show report',
  input: byId.extend({ tookPlace: z.boolean() }),
  output: bookingDetailSchema,
});

/** Upcoming is everything still live or under way, soonest first. Past is the rest, latest first. */
const tripListSchema = z.object({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
  ...timePagingSchema.shape,
});
export type TripList = z.infer<typeof tripListSchema>;

export const listMyBookingsContract = defineContract({
  method: 'GET',
  path: '/me/bookings',
  summary: 'The user’s bookings as a passenger',
  input: tripListSchema,
  output: z.object({ bookings: z.array(bookingDetailSchema), nextCursor: z.string().nullable() }),
});

const drivenTripSchema = tripSummarySchema.extend({
  seriesId: z.uuid().nullable(),
  seatsTotal: z.int(),
  seatPriceCents: z.int(),
  /** Seats that a confirmed or completed booking has on any leg. */
  seatsBooked: z.int(),
  /** Requests that wait for an answer. */
  requestCount: z.int(),
  earningCents: z.int(),
  /** What the driver may do now. */
  actions: z.array(tripActionSchema),
  /** When Start and Complete open, to explain a disabled button. At the origin's offset. */
  startFrom: z.string(),
  completeFrom: z.string(),
  /** Cancelling the trip would give a strike, since it has a live booking. */
  cancelStrike: z.boolean(),
});
export type DrivenTrip = z.infer<typeof drivenTripSchema>;

/** Waiting is the upcoming trips that have a request to answer, however far ahead they leave. */
const drivenListSchema = tripListSchema.extend({ when: z.enum(['upcoming', 'waiting', 'past']).default('upcoming') });
export type DrivenList = z.infer<typeof drivenListSchema>;

export const listMyTripsContract = defineContract({
  method: 'GET',
  path: '/me/trips',
  summary: 'The user’s trips as a driver',
  input: drivenListSchema,
  output: z.object({ trips: z.array(drivenTripSchema), nextCursor: z.string().nullable() }),
});

export const listTripBookingsContract = defineContract({
  method: 'GET',
  path: '/trips/:id/bookings',
  summary: 'For its driver, a trip with its bookings: requests first, then those riding by pickup time, then the rest',
  input: byId,
  output: z.object({ trip: drivenTripSchema, bookings: z.array(bookingDetailSchema) }),
});

export const startTripContract = defineContract({
  method: 'POST',
  path: '/trips/:id/start',
  summary: 'Start a trip, from an hour before it departs',
  input: byId,
  output: tripSchema,
});

export const completeTripContract = defineContract({
  method: 'POST',
  path: '/trips/:id/complete',
  summary: 'Complete a started trip, once the last pickup’s time has come',
  input: byId,
  output: tripSchema,
});

export const cancelTripContract = defineContract({
  method: 'POST',
  path: '/trips/:id/cancel',
  summary: 'Cancel a trip and refund its passengers in full',
  input: byId.extend({ reason: reasonField.optional() }),
  output: tripSchema,
});
