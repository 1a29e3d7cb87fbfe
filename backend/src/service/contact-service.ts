// The people outside the app who follow a user's trips and get their alerts.
import { MAX_CONTACTS, type ContactDraft, type TrustedContact } from '@carpool/domain/contracts/safety-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { tooManyContacts } from '@carpool/domain/refusals/safety-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { deleteContacts, findContacts, upsertContact } from '../dao/contact-dao';
import { inTransaction, type Db } from '../dao/database';
import { lockUser } from '../dao/user-dao';
import { queueLetter, readReachableContact, type Letter } from './delivery-service';
import { listCarMates, type Traveller } from './traveller-service';

export function addContact(app: AppContext, userId: string, draft: ContactDraft): Promise<TrustedContact> {
  const phoneOrEmail = readReachableContact(app, draft.phoneOrEmail, 'phoneOrEmail');
  return inTransaction(app, async ({ db }) => {
    await lockUser(db, userId);
    const others = (await findContacts(db, userId)).filter((contact) => contact.phoneOrEmail !== phoneOrEmail);
    if (others.length >= MAX_CONTACTS) throw tooManyContacts();
    return upsertContact(db, userId, { name: draft.name, phoneOrEmail }, app.clock.now());
  });
}

export function listContacts(app: AppContext, userId: string): Promise<TrustedContact[]> {
  return findContacts(app.db, userId);
}

export async function removeContact(app: AppContext, userId: string, id: string): Promise<void> {
  if ((await deleteContacts(app.db, { userId, id })) === 0) throw notFound();
}

/** The ids of a traveller's contacts who are in the same car, and the other contacts. */
export async function sortContacts(
  db: Db,
  traveller: Traveller,
): Promise<{ inCarIds: string[]; outside: TrustedContact[] }> {
  const mates = listCarMates(traveller).map(({ contact }) => contact);
  const contacts = await findContacts(db, traveller.user.id);
  const isInCar = ({ phoneOrEmail }: TrustedContact): boolean => mates.includes(phoneOrEmail);
  return {
    inCarIds: contacts.filter(isInCar).map(({ id }) => id),
    outside: contacts.filter((contact) => !isInCar(contact)),
  };
}

/**
 * Writes to a traveller's contacts, in the traveller's language, and returns the ids of those written to.
 * A contact who is in the same car gets nothing, since even a link would show them an SOS.
 */
export async function writeToContacts(
  db: Db,
  traveller: Traveller,
  letter: Letter,
  skippedIds: string[] = [],
): Promise<string[]> {
  const readers = (await sortContacts(db, traveller)).outside.filter(({ id }) => !skippedIds.includes(id));
  for (const { phoneOrEmail } of readers) {
    await queueLetter(db, phoneOrEmail, traveller.user.language as Language, { ...letter, urgent: true });
  }
  return readers.map(({ id }) => id);
}
