// Blocking a person, and reporting a person or a message to support.
import * as z from 'zod';
import { seqField } from './chat-contract';
import { byId, defineContract, nothing } from './contract';
import { textField } from './fields';
import { personSchema } from './user-contract';

export const MAX_BLOCKS = 500;
export const REPORT_REASONS = ['harassment', 'outside_payment', 'unsafe', 'spam', 'other'] as const;

export const complaintSchema = z.object({ reason: z.enum(REPORT_REASONS), note: textField(1000).default('') });
export type Complaint = z.infer<typeof complaintSchema>;

export const reportUserContract = defineContract({
  method: 'POST',
  path: '/users/:id/report',
  summary: 'Report a user to support',
  input: byId.extend(complaintSchema.shape),
  output: byId,
});

export const reportMessageContract = defineContract({
  method: 'POST',
  path: '/threads/:id/report',
  summary: 'Report a message, which shows that one message to support',
  input: byId.extend({ ...complaintSchema.shape, seq: seqField }),
  output: byId,
});

export const blockUserContract = defineContract({
  method: 'POST',
  path: '/users/:id/block',
  summary: 'Cancel live bookings with a user, then bar messages, bookings and search results between the two',
  input: byId,
  output: nothing,
});

export const unblockUserContract = defineContract({
  method: 'POST',
  path: '/users/:id/unblock',
  summary: 'Lift a block',
  input: byId,
  output: nothing,
});

export const listBlockedContract = defineContract({
  method: 'GET',
  path: '/blocks',
  summary: 'The people whom the user has blocked, latest first',
  input: nothing,
  output: z.object({ people: z.array(personSchema) }),
});
