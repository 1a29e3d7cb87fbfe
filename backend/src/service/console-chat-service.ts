// Support's queue of chats. The messages themselves take the same path as any other chat's.
import type { SupportChat } from '@carpool/domain/contracts/console-queue-contract';
import type { Listed, ListPaging } from '@carpool/domain/contracts/console-record-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { alreadyDone, chatClaimed, unseenMessage } from '@carpool/domain/refusals/console-refusals';
import type { AppContext } from '../config/context';
import * as dao from '../dao/console-queue-dao';
import { inTransaction, type Db } from '../dao/database';
import { audit, requireImpartial } from './audit-service';
import { toAccount, toListed } from './console-views';
import { toPerson } from './user-views';

function toChat({ id, guest, waitingSince, claimer, closed }: dao.ChatRow): SupportChat {
  return {
    id,
    user: toAccount(guest),
    waitingSince: waitingSince && waitingSince.toISOString(),
    claimedBy: claimer && toPerson(claimer),
    closed,
  };
}

function requireChat<Chat extends dao.LockedChat>(agentId: string, chat: Chat | null): Chat {
  if (!chat) throw notFound();
  requireImpartial(agentId, chat.guestId);
  return chat;
}

async function lockOpenChat(db: Db, agentId: string, id: string): Promise<dao.LockedChat> {
  const chat = requireChat(agentId, await dao.lockChat(db, id));
  if (chat.closed) throw alreadyDone();
  return chat;
}

export async function listChats(app: AppContext, agentId: string, paging: ListPaging): Promise<Listed<SupportChat>> {
  return toListed(await dao.findOpenChats(app.db, agentId, paging), toChat);
}

export async function getChat(app: AppContext, agentId: string, id: string): Promise<SupportChat> {
  return toChat(requireChat(agentId, await dao.findChat(app.db, id)));
}

export function claimChat(app: AppContext, agentId: string, id: string, takeOver: boolean): Promise<void> {
  return inTransaction(app, async ({ db }) => {
    const { claimedBy, guestId } = await lockOpenChat(db, agentId, id);
    if (claimedBy === agentId) throw alreadyDone();
    if (claimedBy && !takeOver) throw chatClaimed();
    await dao.updateChat(db, id, { claimedBy: agentId });
    await audit(app, db, { agentId, action: 'chat_claimed', userId: guestId });
  });
}

/** The user's next message opens it again. */
export function closeChat(app: AppContext, agentId: string, id: string, seenSeq: number): Promise<void> {
  return inTransaction(app, async ({ db }) => {
    const chat = await lockOpenChat(db, agentId, id);
    if (await dao.hasGuestWrittenSince(db, chat, seenSeq)) throw unseenMessage();
    await dao.updateChat(db, id, { closed: true, waitingSince: null, claimedBy: null });
    await audit(app, db, { agentId, action: 'chat_closed', userId: chat.guestId });
  });
}
