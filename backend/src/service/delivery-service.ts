// SMS and e-mail that must arrive: queued in the transaction that causes them, and sent by the sweep.
import { noSms } from '@carpool/domain/refusals/account-refusals';
import type { Language, Text } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import type { Db } from '../dao/database';
import { claimDeliveries, deleteDelivery, insertDeliveries, type QueuedMessage } from '../dao/delivery-dao';
import { findUser } from '../dao/user-dao';
import { isEmail, normaliseContact } from '../utils/contact';

const BATCH_SIZE = 20;
/** With waits that double from a minute, the last try comes about eight hours after the first. */
const MAX_TRIES = 10;

export interface Letter {
  subject: Text;
  body: Text;
  /** Goes ahead of the rest of the queue. */
  urgent?: boolean;
}

/** A typed contact in its standard form, refused if this server has no way to write to it. */
export function readReachableContact(app: AppContext, typed: string, field: string): string {
  const contact = normaliseContact(typed, field);
  if (!isEmail(contact) && !app.delivery.sendsSms) throw noSms(field);
  return contact;
}

export function queueLetter(db: Db, to: string, language: Language, letter: Letter): Promise<void> {
  return insertDeliveries(
    db,
    [{ to, subject: letter.subject[language], body: letter.body[language] }],
    letter.urgent ?? false,
  );
}

/** Writes to a user's own contact in their language. A deleted account gets nothing. */
export async function queueLetterToUser(db: Db, userId: string, letter: Letter): Promise<void> {
  const user = await findUser(db, userId);
  if (user?.contact) await queueLetter(db, user.contact, user.language as Language, letter);
}

async function sendQueued(app: AppContext, { id, tries, ...message }: QueuedMessage): Promise<void> {
  try {
    await app.delivery.send(message);
  } catch (err) {
    app.log.warn({ err, tries }, 'delivery failed');
    if (tries < MAX_TRIES) return;
  }
  await deleteDelivery(app.db, id);
}

export async function sendDueLetters(app: AppContext): Promise<number> {
  const due = await claimDeliveries(app.db, app.clock.now(), BATCH_SIZE);
  // One queue per recipient keeps their messages in order, and a slow one holds up nobody else.
  const queues = new Map<string, Promise<void>>();
  for (const message of due) {
    queues.set(
      message.to,
      Promise.resolve(queues.get(message.to)).then(() => sendQueued(app, message)),
    );
  }
  await Promise.all(queues.values());
  return due.length;
}
