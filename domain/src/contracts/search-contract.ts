// Searching for rides, and the ways to ride one trip.
import * as z from 'zod';
import { byId, defineContract } from './contract';
import { centsField, dateField, pageSizeField, prefsField, queryList, queryNumber, timeField } from './fields';
import { ferrySchema, placeIdField, placeSchema } from './place-contract';
import { tripSchema } from './trip-contract';
import { personSchema } from './user-contract';
import { MAX_SEATS } from './vehicle-contract';

export const SORTS = ['best', 'earliest', 'cheapest'] as const;
export type Sort = (typeof SORTS)[number];

const legEndSchema = z.object({
  place: placeSchema,
  /** With the place's own offset. */
  at: z.string(),
  /** By road from the place that was searched for; 0 when it is that place. */
  distanceKm: z.number(),
});

/** One way to ride a trip. Quotes and holds take the two `place.placeId`s as `pickupId` and `dropoffId`. */
const rideSchema = z.object({
  pickup: legEndSchema,
  dropoff: legEndSchema,
  /** One seat on this leg, before the fee. */
  seatPriceCents: z.int(),
  /** The seats asked for, fee included, before any promo: the figure to show first. */
  totalCents: z.int(),
  /** Numbers of the seats that are free over the whole leg. The caller's own hold counts as free. */
  freeSeats: z.array(z.int()),
  /** Driving minutes that this ride adds for the driver. */
  detourMin: z.int(),
  /** The crossings between the pickup and the drop-off. */
  ferries: z.array(ferrySchema.pick({ name: true, durationMin: true, perPersonCents: true })),
});
export type Ride = z.infer<typeof rideSchema>;

const matchSchema = rideSchema.extend({
  trip: z.object({
    id: z.uuid(),
    /** From the trip's own origin; the passenger's time is `pickup.at`. */
    departAt: z.string(),
    originCity: z.string(),
    destCity: z.string(),
    prefs: prefsField,
    driver: personSchema,
  }),
  /** Pickup time minus the `time` searched for ("20 min after your time"); null without one. */
  timeDiffMin: z.int().nullable(),
  /** 0 to 100, higher is better. */
  score: z.number(),
});
export type Match = z.infer<typeof matchSchema>;

const seatsField = queryNumber(z.int().min(1).max(MAX_SEATS)).default(1);

/** `from` and `to` are place ids. Dates and times are those of the pickup, on its local clock. */
const criteriaSchema = z.object({
  from: placeIdField,
  to: placeIdField,
  date: dateField,
  seats: seatsField,
  /** Both are included. An `earliest` after `latest` means the two ends of the day. */
  earliest: timeField.optional(),
  latest: timeField.optional(),
  maxPickupKm: queryNumber(z.number().min(0)).optional(),
  /** Compared with `totalCents`. */
  maxPriceCents: queryNumber(centsField).optional(),
  /** Only trips that have all of these. Those saved on the caller's profile rank without filtering. */
  prefs: queryList(prefsField).optional(),
});
export type Criteria = z.infer<typeof criteriaSchema>;

export const searchContract = defineContract({
  method: 'GET',
  path: '/search',
  summary: 'Rides between two places on one date',
  input: criteriaSchema.extend({
    /** Ranks and never filters. */
    time: timeField.optional(),
    sort: z.enum(SORTS).default('best'),
    limit: pageSizeField,
    /** The `nextCursor` of the page before, with the other fields unchanged. */
    cursor: z.string().max(100).optional(),
  }),
  /** `total` counts the rides on all pages. */
  output: z.object({ matches: z.array(matchSchema), nextCursor: z.string().nullable(), total: z.int() }),
});

const daySummarySchema = z.object({
  date: z.string(),
  rides: z.int(),
  /** The lowest `totalCents`; null on a day with no ride. */
  lowestCents: z.int().nullable(),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

export const searchDaysContract = defineContract({
  method: 'GET',
  path: '/search/days',
  summary: 'The number of rides and the lowest price on seven days around `date`, none of them past',
  input: criteriaSchema,
  output: z.object({ days: z.array(daySummarySchema) }),
});

export const listRidesContract = defineContract({
  method: 'GET',
  path: '/trips/:id/rides',
  summary: 'Up to three ways to ride a trip, each from another meeting point',
  input: byId.extend({
    /** The places that were searched for; the trip's own ends when left out. */
    from: placeIdField.optional(),
    to: placeIdField.optional(),
    seats: seatsField,
    /** The pickup of the result that was opened: it comes first while it can still be booked. */
    pickupId: placeIdField.optional(),
  }),
  /** Best first. `rides` is empty when the trip is closed, has passed or lacks the seats. */
  output: z.object({ trip: tripSchema, rides: z.array(rideSchema) }),
});
