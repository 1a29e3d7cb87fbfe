// What a support agent can look up and change: users, trips, bookings, campaigns, and the audit log of it all.
import * as z from 'zod';
import { bookingSchema, earningStateSchema, tripSummarySchema } from './booking-contract';
import { byId, defineContract, nothing } from './contract';
import { centsField, idField, lineField, pageSizeField, textField } from './fields';
import { campaignSchema, promoCodeField, promoDraftSchema } from './promo-contract';
import { tripSchema } from './trip-contract';
import { personSchema, userSchema } from './user-contract';

export const MAX_FOUND_USERS = 20;

export const pagingSchema = z.object({
  limit: pageSizeField,
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .optional(),
});
export type ListPaging = z.infer<typeof pagingSchema>;

export interface Listed<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Listed<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Why an agent did something. It goes into the audit log, and never to the user. */
export const reasonSchema = z.object({ reason: textField(500).min(1) });
export const reasonedSchema = byId.extend(reasonSchema.shape);
export type Reasoned = z.infer<typeof reasonedSchema>;

/** A user as support sees them. A deleted account has no name or contact. */
export const accountSchema = personSchema.extend({
  ...userSchema.pick({ contact: true, language: true, idTriesLeft: true, strikes: true, isAgent: true }).shape,
  createdAt: z.string(),
  suspended: z.boolean(),
  deleted: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const bookingRecordSchema = bookingSchema.extend({
  passenger: personSchema,
  driver: personSchema,
  refundableCents: z.int(),
  earningCents: z.int(),
  /** Null when the driver earns nothing from it. */
  earningState: earningStateSchema.nullable(),
});
export type BookingRecord = z.infer<typeof bookingRecordSchema>;

export const tripRecordSchema = tripSummarySchema.extend({ driver: accountSchema, vehicle: tripSchema.shape.vehicle });
export type TripRecord = z.infer<typeof tripRecordSchema>;

export const findRecordsContract = defineContract({
  method: 'GET',
  path: '/agent/search',
  summary: 'Find users by the start of their names or by their contact, or a user, trip or booking by its id or link',
  input: z.object({ q: lineField(300).min(2) }),
  output: z.object({
    users: z.array(accountSchema),
    trip: tripRecordSchema.nullable(),
    booking: bookingRecordSchema.nullable(),
  }),
});

export const getAccountContract = defineContract({
  method: 'GET',
  path: '/agent/users/:id',
  summary: 'A user, with their contact, strikes and standing',
  input: byId,
  output: accountSchema,
});

export const listUserBookingsContract = defineContract({
  method: 'GET',
  path: '/agent/users/:id/bookings',
  summary: 'A user’s bookings as a passenger, latest pickup first',
  input: byId.extend(pagingSchema.shape),
  output: listOf(bookingRecordSchema),
});

export const listUserTripsContract = defineContract({
  method: 'GET',
  path: '/agent/users/:id/trips',
  summary: 'A user’s trips as a driver, latest departure first',
  input: byId.extend(pagingSchema.shape),
  output: listOf(tripRecordSchema),
});

export const giveTriesContract = defineContract({
  method: 'POST',
  path: '/agent/users/:id/tries',
  summary: 'Give a user back all their tries at identity verification',
  input: reasonedSchema,
  output: nothing,
});

export const suspendUserContract = defineContract({
  method: 'POST',
  path: '/agent/users/:id/suspend',
  summary: 'Sign a user out, bar them, and cancel their live bookings and trips with full refunds',
  input: reasonedSchema,
  output: nothing,
});

export const reinstateUserContract = defineContract({
  method: 'POST',
  path: '/agent/users/:id/reinstate',
  summary: 'Lift a suspension',
  input: reasonedSchema,
  output: nothing,
});

export const getTripRecordContract = defineContract({
  method: 'GET',
  path: '/agent/trips/:id',
  summary: 'A trip, with its driver and plate',
  input: byId,
  output: tripRecordSchema,
});

export const listTripRecordBookingsContract = defineContract({
  method: 'GET',
  path: '/agent/trips/:id/bookings',
  summary: 'A trip’s bookings, latest pickup first',
  input: byId.extend(pagingSchema.shape),
  output: listOf(bookingRecordSchema),
});

export const getBookingRecordContract = defineContract({
  method: 'GET',
  path: '/agent/bookings/:id',
  summary: 'A booking, with what can still be refunded and what its driver earns',
  input: byId,
  output: bookingRecordSchema,
});

export const refundBookingContract = defineContract({
  method: 'POST',
  path: '/agent/bookings/:id/refund',
  summary: 'Refund all or part of what is left of a payment',
  input: reasonedSchema.extend({ amountCents: centsField.min(1) }),
  output: nothing,
});

export const decideEarningContract = defineContract({
  method: 'POST',
  path: '/agent/bookings/:id/earning',
  summary: 'Hold a driver’s earning from a booking, release a held one, or withhold it for good',
  input: reasonedSchema.extend({ decision: z.enum(['hold', 'release', 'withhold']) }),
  output: nothing,
});

export const listCampaignsContract = defineContract({
  method: 'GET',
  path: '/agent/campaigns',
  summary: 'Campaigns and their use, newest first',
  input: pagingSchema,
  output: listOf(campaignSchema),
});

export const createCampaignContract = defineContract({
  method: 'POST',
  path: '/agent/campaigns',
  summary: 'Create a campaign',
  input: promoDraftSchema,
  output: campaignSchema,
});

export const endCampaignContract = defineContract({
  method: 'POST',
  path: '/agent/campaigns/end',
  summary: 'End a campaign now; bookings that have its discount keep it',
  input: z.object({ code: promoCodeField }),
  output: campaignSchema,
});

const auditEntrySchema = z.object({
  id: z.int(),
  at: z.string(),
  agent: personSchema,
  action: z.enum([
    'chat_replied',
    'chat_claimed',
    'chat_closed',
    'alert_handled',
    'photos_viewed',
    'identity_approved',
    'identity_rejected',
    'tries_given',
    'report_dismissed',
    'user_warned',
    'user_suspended',
    'user_reinstated',
    'refunded',
    'earning_held',
    'earning_released',
    'earning_withheld',
    'campaign_created',
    'campaign_ended',
  ]),
  /** Whom it concerned. */
  user: personSchema.nullable(),
  tripId: z.uuid().nullable(),
  bookingId: z.uuid().nullable(),
  promoCode: z.string().nullable(),
  amountCents: z.int().nullable(),
  reason: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditAction = AuditEntry['action'];

export const listAuditContract = defineContract({
  method: 'GET',
  path: '/agent/audit',
  summary: 'What agents did, newest first, about everyone or about one user',
  input: pagingSchema.extend({ userId: idField.optional() }),
  output: listOf(auditEntrySchema),
});
