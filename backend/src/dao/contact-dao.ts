// Trusted contacts.
import type { ContactDraft, TrustedContact } from '@carpool/domain/contracts/safety-contract';
import type { Db } from './database';

const HIDDEN = { createdAt: true } as const;

export function findContacts(db: Db, userId: string): Promise<TrustedContact[]> {
  return db.trustedContact.findMany({ where: { userId }, orderBy: { createdAt: 'asc' }, omit: HIDDEN });
}

export function upsertContact(db: Db, userId: string, draft: ContactDraft, createdAt: Date): Promise<TrustedContact> {
  return db.trustedContact.upsert({
    where: { userId_phoneOrEmail: { userId, phoneOrEmail: draft.phoneOrEmail } },
    create: { ...draft, userId, createdAt },
    update: { name: draft.name },
    omit: HIDDEN,
  });
}

/** One of a user's contacts, or all of them. Returns how many there were. */
export async function deleteContacts(db: Db, where: { userId: string; id?: string }): Promise<number> {
  return (await db.trustedContact.deleteMany({ where })).count;
}
