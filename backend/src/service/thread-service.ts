// Reading the Inbox, a thread and its messages. To anyone but a member, a thread doesn't exist.
import type { Message, Thread, listThreadsContract } from '@carpool/domain/contracts/chat-contract';
import type { InputOf, ReplyOf } from '@carpool/domain/contracts/contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { findMessages, type PageQuery, type Reader } from '../dao/message-dao';
import { toTimeCursor } from '../dao/paging';
import { findSupportThread, findThread, findTripThreads, insertSupportThread, type ThreadRow } from '../dao/thread-dao';
import { toMessage, toThread } from './thread-views';

/** It is made on first sight, so that every user has one. */
async function loadSupportThread(app: AppContext, userId: string): Promise<ThreadRow[]> {
  const found = await findSupportThread(app.pool, userId, app.clock.now());
  if (found.length > 0) return found;
  await insertSupportThread(app.db, userId, app.clock.now());
  return findSupportThread(app.pool, userId, app.clock.now());
}

export async function listThreads(
  app: AppContext,
  userId: string,
  page: InputOf<typeof listThreadsContract>,
  language: Language,
): Promise<ReplyOf<typeof listThreadsContract>> {
  const trips = await findTripThreads(app.pool, userId, app.clock.now(), page);
  const support = page.cursor ? [] : await loadSupportThread(app, userId);
  const last = trips[page.limit - 1];
  return {
    threads: [...trips, ...support].map((row) => toThread(row, userId, language)),
    nextCursor: last ? toTimeCursor(last.lastAt, last.id) : null,
  };
}

export async function requireThread(app: AppContext, reader: Reader, id: string): Promise<ThreadRow> {
  const row = await findThread(app.pool, reader, id, app.clock.now());
  if (!row) throw notFound();
  return row;
}

export async function readThread(app: AppContext, reader: Reader, id: string, language: Language): Promise<Thread> {
  return toThread(await requireThread(app, reader, id), reader.id, language);
}

export async function listMessages(
  app: AppContext,
  reader: Reader,
  query: PageQuery,
  language: Language,
): Promise<Message[]> {
  const page = await findMessages(app.pool, reader, query);
  if (!page) throw notFound();
  return page.map((row) => toMessage(row, language));
}
