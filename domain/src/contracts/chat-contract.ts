// Threads, their messages, and the system lines that record what happened to a booking.
import * as z from 'zod';
import { MAX_MESSAGE_CHARACTERS, isBlank } from '../rules/message-rules';
import { because } from '../utils/validation';
import { bookingStatusSchema } from './booking-contract';
import { byId, defineContract } from './contract';
import { charactersField, queryNumber, timePagingSchema } from './fields';
import { placeSchema } from './place-contract';
import { personSchema } from './user-contract';

export const MAX_MESSAGES_PER_PAGE = 200;

export const seqField = z.int32().min(0);

export const messageBodyField = charactersField(MAX_MESSAGE_CHARACTERS).refine(
  (body) => !isBlank(body),
  because({ en: 'Write a message first.', fr: 'Écrivez d’abord un message.' }),
);

const BOOKING_LINE_CODES = [
  'requested',
  'accepted',
  'declined',
  'expired',
  'capture_failed',
  'withdrawn',
  'cancelled_by_passenger',
  'cancelled_by_driver',
  'pickup_moved',
  'dropoff_moved',
  'started',
  'completed',
  'passenger_no_show',
  'driver_no_show',
  'refunded',
] as const;
export type BookingLineCode = (typeof BOOKING_LINE_CODES)[number];

const lineSchema = z.object({
  code: z.enum([...BOOKING_LINE_CODES, 'automatic_reply', 'erased']),
  tripId: z.uuid().optional(),
  bookingId: z.uuid().optional(),
  /** With `pickup_moved`: the new time, at the pickup's offset. */
  pickupAt: z.string().optional(),
  /** With `dropoff_moved`: the new time, at the drop-off's offset. */
  dropoffAt: z.string().optional(),
  /** With `refunded`. */
  amountCents: z.int().optional(),
});
export type Line = z.infer<typeof lineSchema>;

export const messageSchema = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  /** 1, 2, 3… in its thread. */
  seq: z.int(),
  kind: z.enum(['text', 'system']),
  /** For a system line, whoever caused it; null when neither member did. */
  senderId: z.uuid().nullable(),
  clientId: z.uuid().nullable(),
  body: z.string(),
  /** What a system line records, for clients that word it themselves. */
  line: lineSchema.nullable(),
  sentAt: z.string(),
  /** When the other side read it. */
  readAt: z.string().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** The booking that a trip thread is about: a live one if there is any, otherwise the latest. */
const rideSchema = z.object({
  bookingId: z.uuid(),
  status: bookingStatusSchema,
  /** The reader's part in it. */
  role: z.enum(['driver', 'passenger']),
  pickup: placeSchema,
  pickupAt: z.string(),
  dropoff: placeSchema,
});
export type Ride = z.infer<typeof rideSchema>;

const threadSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['trip', 'support']),
  tripId: z.uuid().nullable(),
  memberIds: z.array(z.uuid()),
  /** Who the reader talks to; null for support. */
  other: personSchema.nullable(),
  ride: rideSchema.nullable(),
  /** Why nobody can write here, if so. */
  readOnly: z.enum(['ended', 'blocked']).nullable(),
  lastMessage: messageSchema.nullable(),
  unread: z.int(),
  /** How far each side has read. */
  readSeq: z.int(),
  otherReadSeq: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;

export const listThreadsContract = defineContract({
  method: 'GET',
  path: '/threads',
  summary: 'The user’s threads, latest activity first; the first page always holds the support thread',
  input: timePagingSchema.extend({ limit: queryNumber(z.int().min(1).max(200)).default(50) }),
  output: z.object({ threads: z.array(threadSchema), nextCursor: z.string().nullable() }),
});

export const getThreadContract = defineContract({
  method: 'GET',
  path: '/threads/:id',
  summary: 'One thread',
  input: byId,
  output: threadSchema,
});

export const listMessagesContract = defineContract({
  method: 'GET',
  path: '/threads/:id/messages',
  summary:
    'Messages, oldest first: those just past `after` if it is given, otherwise the latest ones short of `before`',
  input: byId.extend({
    after: queryNumber(seqField).optional(),
    before: queryNumber(seqField).optional(),
    limit: queryNumber(z.int().min(1).max(MAX_MESSAGES_PER_PAGE)).default(50),
  }),
  output: z.object({ messages: z.array(messageSchema) }),
});
