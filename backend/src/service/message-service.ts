// Writing in a thread: sending, marking as read, and typing.
import type { Message } from '@carpool/domain/contracts/chat-contract';
import type { ReadMark, Send } from '@carpool/domain/contracts/event-contract';
import { threadBlocked, threadEnded } from '@carpool/domain/refusals/chat-refusals';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { addMs, MINUTE_MS } from '@carpool/domain/utils/duration';
import { perApp, type AppContext } from '../config/context';
import { openConversation } from '../dao/line-dao';
import { markRead, storeTexts, type Reader, type StoredText, type TextDraft } from '../dao/message-dao';
import { createGroupCommit } from '../utils/group-commit';
import { announce, tellMembers } from './announce-service';
import { requireThread } from './thread-service';
import { toMessage } from './thread-views';

const MAX_GROUP_SIZE = 200;
const UNREAD_NOTICE_MS = 10 * MINUTE_MS;
const REFUSALS = { not_found: notFound, blocked: threadBlocked, ended: threadEnded };

const writerOf = perApp((app) =>
  createGroupCommit<TextDraft, [StoredText, sentAt: string]>({
    maxSize: MAX_GROUP_SIZE,
    keyOf: ({ threadId, clientId, senderId }) => threadId + clientId + senderId,
    async write(drafts) {
      const now = app.clock.now();
      const sentAt = now.toISOString();
      return (await storeTexts(app.pool, drafts, now, addMs(now, UNREAD_NOTICE_MS))).map((row) => [row, sentAt]);
    },
  }),
);

/** Joins the queue before its first `await`, which is what keeps a socket's sends in their order. */
export async function sendMessage(app: AppContext, sender: Reader, send: Send): Promise<Message> {
  const { threadId, clientId, body } = send;
  const senderId = sender.id;
  const [row, sentAt] = await writerOf(app)({ threadId, clientId, body, senderId, isAgent: sender.isAgent });
  if (row.refusal) throw REFUSALS[row.refusal]();
  const { id, seq, earlier } = row;
  const message: Message = earlier
    ? toMessage(earlier, 'en')
    : { id, threadId, seq, kind: 'text', senderId, clientId, body, line: null, sentAt, readAt: null };
  if (!earlier) tellMembers(app, row, 'message:new', message);
  // Also after a repeat, in case the first attempt ended between these two steps.
  if (!row.hostId) announce(app, await openConversation(app.db, threadId, app.clock.now()));
  return message;
}

export async function readMessages(app: AppContext, reader: Reader, upTo: Omit<ReadMark, 'userId'>): Promise<ReadMark> {
  const marked = await markRead(app.pool, upTo, reader, app.clock.now());
  if (!marked) throw notFound();
  const mark = { threadId: upTo.threadId, seq: marked.seq, userId: reader.id };
  if (marked.moved) tellMembers(app, marked, 'message:read', mark);
  return mark;
}

export async function showTyping(app: AppContext, typist: Reader, threadId: string): Promise<void> {
  const { guestId, hostId, readOnly } = await requireThread(app, typist, threadId);
  if (readOnly) throw REFUSALS[readOnly]();
  const otherId = typist.id === guestId ? hostId : guestId;
  const typing = { threadId, userId: typist.id };
  if (otherId) app.realtime.toUsers([otherId], 'message:typing', typing);
  else app.realtime.toAgents('message:typing', typing);
}
