// From a choice of seats to a paid request: the quote, the hold and the booking.
import * as z from 'zod';
import { because } from '../utils/validation';
import { bookingSchema, priceSchema, stopsSchema } from './booking-contract';
import { defineContract, nothing } from './contract';
import { centsField, idField } from './fields';
import { paymentLabelField, tokenField } from './payment-contract';
import { placeIdField } from './place-contract';
import { promoCodeField, promoSchema } from './promo-contract';
import { MAX_SEATS } from './vehicle-contract';

const seatChoiceSchema = z.object({
  tripId: idField,
  pickupId: placeIdField,
  dropoffId: placeIdField,
  seatNumbers: z
    .array(z.int().min(1).max(MAX_SEATS))
    .min(1)
    .max(MAX_SEATS)
    .refine(
      (seats) => new Set(seats).size === seats.length,
      because({ en: 'Choose each seat only once.', fr: 'Choisissez chaque place une seule fois.' }),
    )
    .overwrite((seats) => [...seats].sort((a, b) => a - b)),
});
export type SeatChoice = z.infer<typeof seatChoiceSchema>;

/** Absent: the promo that saves most. Null or blank: none. A code that doesn't apply is refused as `promo_invalid`. */
const promoChoiceField = promoCodeField.nullish();
export type PromoChoice = z.infer<typeof promoChoiceField>;

const quoteSchema = priceSchema.extend({
  ...stopsSchema.shape,
  /** One seat on this leg, before the fee. */
  seatPriceCents: z.int(),
  promoCode: z.string().nullable(),
  /** The user's wallet against this ride, best first. */
  promos: z.array(
    promoSchema.extend({
      /** What it would save here; 0 when it doesn't apply. */
      discountCents: z.int(),
      /** Exactly why it doesn't apply, in the caller's language. */
      reason: z.string().nullable(),
    }),
  ),
  /** What the seat pays toward: estimates for the whole car over this leg, and the whole trip's tolls. */
  covers: z.object({ distanceKm: z.number(), fuelCents: z.int(), tollCents: z.int() }),
  /** A confirmed booking is refunded in full before this time, which may have passed. At the pickup's offset. */
  freeCancellationUntil: z.string(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const getQuoteContract = defineContract({
  method: 'POST',
  path: '/quotes',
  summary: 'The price of some seats on a leg, with the promos that apply; it changes nothing',
  input: seatChoiceSchema.extend({ promoCode: promoChoiceField }),
  output: quoteSchema,
});

const holdSchema = z.object({ id: z.uuid(), expiresAt: z.string() });
export type Hold = z.infer<typeof holdSchema>;

export const holdSeatsContract = defineContract({
  method: 'POST',
  path: '/holds',
  summary: 'Hold seats for 10 minutes, in place of the user’s earlier hold on the trip',
  input: seatChoiceSchema,
  output: holdSchema,
});

export const releaseHoldContract = defineContract({
  method: 'POST',
  path: '/holds/:id/release',
  summary: 'Give up a hold, unless it is being paid for or is already booked',
  input: z.object({ id: idField }),
  output: nothing,
});

const orderSchema = z.object({
  holdId: idField,
  paymentToken: tokenField,
  paymentLabel: paymentLabelField.optional(),
  /** The total that the passenger saw. */
  expectedTotalCents: centsField,
  promoCode: promoChoiceField,
});
export type Order = z.infer<typeof orderSchema>;

/**
 * These refusals keep the hold: `payment_declined`, `promo_invalid`, `processor_unavailable`, `request_in_progress`
 * and `price_changed`, whose `details` are the new price and `promoCode`. After `hold_expired`, hold again.
 * `already_booked` means that an earlier try worked; the booking has the hold's id.
 */
export const createBookingContract = defineContract({
  method: 'POST',
  path: '/bookings',
  summary: 'Authorise the payment and request the held seats',
  input: orderSchema,
  output: bookingSchema,
});

export const getCostSettingsContract = defineContract({
  method: 'GET',
  path: '/cost-settings',
  summary: 'The fuel price, consumption and no-profit limit behind the cost-sharing estimates',
  input: nothing,
  output: z.object({ fuelCentsPerLitre: z.number(), litresPer100Km: z.number(), noProfitCentsPerKm: z.number() }),
});
