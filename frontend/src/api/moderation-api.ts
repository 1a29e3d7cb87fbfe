// Reporting and blocking.
import {
  blockUserContract,
  listBlockedContract,
  reportMessageContract,
  reportUserContract,
  unblockUserContract,
  type Complaint,
} from '@carpool/domain/contracts/moderation-contract';
import type { Message } from '@carpool/domain/contracts/chat-contract';
import { call } from './client';
import { invalidate, queryOf } from './queries';

export const blockedQuery = queryOf(listBlockedContract, {});

export async function report(userId: string, complaint: Complaint, message?: Message): Promise<void> {
  if (message) await call(reportMessageContract, { ...complaint, id: message.threadId, seq: message.seq });
  else await call(reportUserContract, { ...complaint, id: userId });
}

export async function setBlocked(id: string, isBlocked: boolean): Promise<void> {
  await call(isBlocked ? blockUserContract : unblockUserContract, { id });
  await invalidate(listBlockedContract);
}
