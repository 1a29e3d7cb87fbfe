// Samples for chat, its socket events, and reporting and blocking.
import { randomUUID } from 'node:crypto';
import * as chat from '@carpool/domain/contracts/chat-contract';
import * as events from '@carpool/domain/contracts/event-contract';
import * as moderation from '@carpool/domain/contracts/moderation-contract';
import { privateSample, sample, type Sample } from './sample';

const COMPLAINT = { reason: moderation.REPORT_REASONS[0] };

export const chatSamples: Sample[] = [
  sample(chat.listThreadsContract, (s) => [s.passenger, {}]),
  privateSample(chat.getThreadContract, async (s) => [s.passenger, { id: (await s.request()).threadId }]),
  privateSample(chat.listMessagesContract, async (s) => [s.passenger, { id: (await s.message()).threadId }]),
  privateSample(events.sendMessageEvent, async (s) => [
    s.passenger,
    { threadId: (await s.request()).threadId, clientId: randomUUID(), body: 'Hello' },
  ]),
  privateSample(events.readMessagesEvent, async (s) => {
    const { threadId, seq } = await s.message();
    return [s.passenger, { threadId, seq }];
  }),
  privateSample(events.typingEvent, async (s) => [s.passenger, { threadId: (await s.request()).threadId }]),
  privateSample(events.renewSessionEvent, (s) => [s.passenger, { token: s.passenger.signedIn.sessionToken }]),
  privateSample(moderation.reportMessageContract, async (s) => {
    const { threadId, seq } = await s.message();
    return [s.passenger, { id: threadId, seq, ...COMPLAINT }];
  }),
  sample(moderation.reportUserContract, (s) => [s.passenger, { id: s.driver.id, ...COMPLAINT }]),
  sample(moderation.blockUserContract, (s) => [s.passenger, { id: s.driver.id }]),
  sample(moderation.unblockUserContract, (s) => [s.passenger, { id: s.driver.id }]),
  sample(moderation.listBlockedContract, (s) => [s.passenger, {}]),
];
