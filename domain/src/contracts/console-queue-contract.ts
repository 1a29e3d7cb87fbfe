// What waits for a support agent: chats, safety alerts, identity checks, reports and held earnings.
import * as z from 'zod';
import { seqField } from './chat-contract';
import {
  accountSchema,
  bookingRecordSchema,
  listOf,
  pagingSchema,
  reasonedSchema,
  tripRecordSchema,
} from './console-record-contract';
import { byId, defineContract, nothing } from './contract';
import { REPORT_REASONS } from './moderation-contract';
import { alertSchema } from './safety-contract';
import { pingSchema } from './tracking-contract';
import { personSchema, submitIdentityContract } from './user-contract';

export const MAX_COUNTED = 100;

const queueCountsSchema = z.object({
  /** Those in which the user wrote last. */
  chats: z.int(),
  alerts: z.int(),
  sos: z.int(),
  checks: z.int(),
  reports: z.int(),
  earnings: z.int(),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;

export const countQueuesContract = defineContract({
  method: 'GET',
  path: '/agent/queues',
  summary: `How much waits in each queue, counted up to ${MAX_COUNTED}`,
  input: nothing,
  output: queueCountsSchema,
});

/** `id` is the thread's, for the chat routes and events. */
const supportChatSchema = z.object({
  id: z.uuid(),
  user: accountSchema,
  /** Null once an agent has answered. */
  waitingSince: z.string().nullable(),
  claimedBy: personSchema.nullable(),
  closed: z.boolean(),
});
export type SupportChat = z.infer<typeof supportChatSchema>;

export const listChatsContract = defineContract({
  method: 'GET',
  path: '/agent/chats',
  summary: 'Open support chats: the longest wait first, then those that were answered',
  input: pagingSchema,
  output: listOf(supportChatSchema),
});

export const getChatContract = defineContract({
  method: 'GET',
  path: '/agent/chats/:id',
  summary: 'A support chat, open or closed',
  input: byId,
  output: supportChatSchema,
});

export const claimChatContract = defineContract({
  method: 'POST',
  path: '/agent/chats/:id/claim',
  summary: 'Claim an open chat; one that another agent has claimed needs `takeOver`',
  input: byId.extend({ takeOver: z.boolean().default(false) }),
  output: nothing,
});

export const closeChatContract = defineContract({
  method: 'POST',
  path: '/agent/chats/:id/close',
  summary: 'Close a chat, unless the user has written since message `seenSeq`',
  input: byId.extend({ seenSeq: seqField }),
  output: nothing,
});

const queuedAlertSchema = alertSchema.extend({ user: accountSchema, trip: tripRecordSchema });
export type QueuedAlert = z.infer<typeof queuedAlertSchema>;

export const listAlertsContract = defineContract({
  method: 'GET',
  path: '/agent/alerts',
  summary: 'Safety alerts that no agent has handled: SOS first, then those with no answer, newest first',
  input: pagingSchema,
  output: listOf(queuedAlertSchema),
});

export const locateAlertContract = defineContract({
  method: 'GET',
  path: '/agent/alerts/:id/position',
  summary: 'Until an alert is handled, its trip’s route and the last positions of the car and of the person’s phone',
  input: byId,
  output: z.object({ polyline: z.string(), car: pingSchema.nullable(), phone: pingSchema.nullable() }),
});

export const handleAlertContract = defineContract({
  method: 'POST',
  path: '/agent/alerts/:id/handle',
  summary: 'Take an alert off the queue, saying what was done',
  input: reasonedSchema,
  output: nothing,
});

/** `id` is the user's. */
const pendingCheckSchema = z.object({ id: z.uuid(), user: accountSchema, submittedAt: z.string() });
export type PendingCheck = z.infer<typeof pendingCheckSchema>;

export const listChecksContract = defineContract({
  method: 'GET',
  path: '/agent/checks',
  summary: 'Pending identity checks, oldest first',
  input: pagingSchema,
  output: listOf(pendingCheckSchema),
});

/** A GET, since the reply to a POST may be stored for repeats, and these photos must not outlive their check. */
export const viewPhotosContract = defineContract({
  method: 'GET',
  path: '/agent/checks/:id/photos',
  summary: 'A pending check’s two photos, as data URLs; each call goes into the audit log',
  input: byId,
  output: z.object({ document: z.string(), selfie: z.string() }),
});

export const decideCheckContract = defineContract({
  method: 'POST',
  path: '/agent/checks/:id/decide',
  summary: 'Approve or reject a check whose photos the agent has viewed, which erases them',
  input: byId.extend({ approved: z.boolean() }),
  output: nothing,
});

export const queueSandboxCheckContract = defineContract({
  method: 'POST',
  path: '/sandbox/checks/:id',
  summary: 'Submit a user’s ID photo and selfie, and leave the check to an agent as live mode does',
  files: submitIdentityContract.files,
  input: byId,
  output: nothing,
});

const openReportSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['user', 'message', 'driver_no_show', 'passenger_no_show', 'no_show_dispute']),
  reason: z.enum(REPORT_REASONS).nullable(),
  note: z.string(),
  /** The reported message. */
  excerpt: z.string().nullable(),
  reporter: accountSchema,
  subject: accountSchema,
  booking: bookingRecordSchema.nullable(),
  createdAt: z.string(),
});
export type OpenReport = z.infer<typeof openReportSchema>;

export const listReportsContract = defineContract({
  method: 'GET',
  path: '/agent/reports',
  summary: 'Open reports, oldest first',
  input: pagingSchema,
  output: listOf(openReportSchema),
});

export const REPORT_OUTCOMES = ['dismissed', 'warned', 'suspended'] as const;

export const decideReportContract = defineContract({
  method: 'POST',
  path: '/agent/reports/:id/decide',
  summary: 'Dismiss a report, or warn or suspend the person reported',
  input: reasonedSchema.extend({ outcome: z.enum(REPORT_OUTCOMES) }),
  output: nothing,
});

export const listHeldEarningsContract = defineContract({
  method: 'GET',
  path: '/agent/held-earnings',
  summary: 'Bookings whose earning waits for an agent, oldest first',
  input: pagingSchema,
  output: listOf(bookingRecordSchema),
});
