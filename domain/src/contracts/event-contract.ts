// What travels over Socket.IO. Clients connect with `auth: { token }`.
import * as z from 'zod';
import { messageBodyField, messageSchema, seqField, type Message } from './chat-contract';
import { nothing } from './contract';
import { idField } from './fields';
import type { SafetyAlert } from './safety-contract';
import type { LocationPing } from './tracking-contract';

/** An event that a client sends. Its acknowledgement is `{ data: output }` or `{ error }`. */
export interface EventContract<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  event: string;
  summary: string;
  input: Input;
  output: Output;
}

export const sendMessageEvent = {
  event: 'message:send',
  summary: 'Store a message and deliver it; sending the same `clientId` again returns the first one',
  input: z.object({ threadId: idField, clientId: idField, body: messageBodyField }),
  output: messageSchema,
} satisfies EventContract;
export type Send = z.infer<typeof sendMessageEvent.input>;

const readMarkSchema = z.object({ threadId: z.uuid(), seq: z.int(), userId: z.uuid() });
export type ReadMark = z.infer<typeof readMarkSchema>;

export const readMessagesEvent = {
  event: 'message:read',
  summary: 'Mark a thread as read up to a message',
  input: z.object({ threadId: idField, seq: seqField }),
  output: readMarkSchema,
} satisfies EventContract;

export const typingEvent = {
  event: 'message:typing',
  summary: 'Tell the other side that the user is typing',
  input: z.object({ threadId: idField }),
  output: nothing,
} satisfies EventContract;

export const renewSessionEvent = {
  event: 'session:renew',
  summary: 'Keep the connection open with a fresh session token',
  input: z.object({ token: z.string().min(1).max(2000) }),
  output: nothing,
} satisfies EventContract;

/** Events from the server, with their payloads. */
export interface ServerEvents {
  'message:new': Message;
  'message:read': ReadMark;
  'message:typing': { threadId: string; userId: string };
  /** The user blocked or unblocked someone, or was blocked or unblocked. */
  'threads:changed': Record<string, never>;
  /** The socket closes soon unless the client sends `session:renew`. */
  'session:expiring': Record<string, never>;
  /** The newest ping of a batch, to the driver and the passengers who may see the car. */
  'ping:new': LocationPing;
  /** To agents and, unless it is an SOS, to the passenger whom it concerns. */
  'alert:new': SafetyAlert;
  /** To agents, when that person has answered "I'm fine". */
  'alert:fine': SafetyAlert;
  /** To agents, when one of them has changed something. */
  'queues:changed': Record<string, never>;
}
