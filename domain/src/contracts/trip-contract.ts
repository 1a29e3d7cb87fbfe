// Trips: publishing, editing and reading them.
import * as z from 'zod';
import { byId, defineContract } from './contract';
import { centsField, dateField, idField, prefsField, timeField } from './fields';
import { ferrySchema, MAX_STOPS, placeIdField, placeSchema, viaField } from './place-contract';
import { personSchema } from './user-contract';
import { MAX_SEATS } from './vehicle-contract';

export const DEFAULT_DETOUR_MIN = 15;
export const MAX_DETOUR_MIN = 60;
/** How far ahead a trip can be published, and a series can end. */
export const MAX_DAYS_AHEAD = 366;
const MAX_TOLL_CENTS = 200_000;

const tripStatusSchema = z.enum(['open', 'full', 'started', 'completed', 'cancelled']);
export type TripStatus = z.infer<typeof tripStatusSchema>;

const stopSchema = z.object({
  /** The place's id: a trip calls at a place once. */
  id: z.string(),
  tripId: z.uuid(),
  /** From 1, in driving order. */
  order: z.int(),
  place: placeSchema,
  etaAt: z.string(),
  /** Added for a passenger. Only the driver and confirmed passengers get these. */
  added: z.boolean(),
});
export type Stop = z.infer<typeof stopSchema>;

/**
 * The driver and confirmed passengers get the trip as it will be driven: added stops, and the line, times and
 * duration that follow from them. Everyone else gets it as published. Times carry their own place's offset.
 */
export const tripSchema = z.object({
  id: z.uuid(),
  driverId: z.uuid(),
  driver: personSchema,
  vehicleId: z.uuid(),
  /** `plate` is null except for the driver and confirmed passengers. */
  vehicle: z.object({ make: z.string(), model: z.string(), colour: z.string(), plate: z.string().nullable() }),
  originPlace: placeSchema,
  destPlace: placeSchema,
  /** Without the two ends. */
  stops: z.array(stopSchema),
  departAt: z.string(),
  arriveAt: z.string(),
  seriesId: z.uuid().nullable(),
  seatsTotal: z.int(),
  /** For the whole route, before the fee. */
  seatPriceCents: z.int(),
  currency: z.literal('CAD'),
  prefs: prefsField,
  /** Of the route as published, which prices follow. */
  distanceKm: z.number(),
  durationMin: z.int(),
  polyline: z.string(),
  /** The route choice, such as "A-20". */
  via: z.string(),
  /** Show each before booking, with its `perPersonCents`. */
  ferries: z.array(ferrySchema),
  /** The driver's estimate of tolls and the car's ferry fares. It is shared through the seat price. */
  tollCents: z.int(),
  maxDetourMin: z.int(),
  status: tripStatusSchema,
  /** True for its driver while it is open, yet to leave and has no live booking. */
  editable: z.boolean(),
});
export type Trip = z.infer<typeof tripSchema>;

/** What a single trip and a series both set. `time` is wall-clock time at the origin. */
export const offerSchema = z.object({
  vehicleId: idField,
  originId: placeIdField,
  destId: placeIdField,
  stopIds: z.array(placeIdField).max(MAX_STOPS).default([]),
  /** One of the choices of `/directions`; the best when left out. */
  via: viaField.optional(),
  time: timeField,
  seatsTotal: z.int().min(1).max(MAX_SEATS),
  /** Refused outside the range of `/directions`: `price_out_of_range`, with `minCents` and `maxCents` in `details`. */
  seatPriceCents: z.int(),
  prefs: prefsField.default([]),
  tollCents: centsField.max(MAX_TOLL_CENTS).default(0),
  /** Extra driving minutes for all passengers together; 0 keeps to the listed stops. */
  maxDetourMin: z.int().min(0).max(MAX_DETOUR_MIN).default(DEFAULT_DETOUR_MIN),
});
export type Offer = z.infer<typeof offerSchema>;

export const repeatSchema = z.object({
  /** Monday is 1, Sunday 7. */
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(14)
    .overwrite((weekdays) => [...new Set(weekdays)].sort()),
  /** The last day, included. */
  until: dateField,
});
export type Repeat = z.infer<typeof repeatSchema>;

const tripDraftSchema = offerSchema.extend({ date: dateField });
export type TripDraft = z.infer<typeof tripDraftSchema>;

export const publishTripContract = defineContract({
  method: 'POST',
  path: '/trips',
  summary: 'Publish a trip, or a weekly series that starts on `date`',
  input: tripDraftSchema.extend({ repeat: repeatSchema.nullish() }),
  /** Earliest first. A series has trips for the next 8 weeks only, so one that starts later has none yet. */
  output: z.object({ trips: z.array(tripSchema), seriesId: z.uuid().nullable() }),
});

export const getTripContract = defineContract({
  method: 'GET',
  path: '/trips/:id',
  summary: 'A trip with its stops',
  input: byId,
  output: tripSchema,
});

export const editTripContract = defineContract({
  method: 'POST',
  path: '/trips/:id/edit',
  summary: 'Replace the details of a trip that has no live booking',
  input: tripDraftSchema.extend(byId.shape),
  output: tripSchema,
});
