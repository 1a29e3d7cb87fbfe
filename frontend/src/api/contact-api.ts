// The user's trusted contacts.
import {
  addContactContract,
  listContactsContract,
  removeContactContract,
  type ContactDraft,
} from '@carpool/domain/contracts/safety-contract';
import { call } from './client';
import { invalidate, queryOf } from './queries';

export const contactsQuery = queryOf(listContactsContract, {});

export async function addContact(draft: ContactDraft): Promise<void> {
  await call(addContactContract, draft);
  await invalidate(listContactsContract);
}

export async function removeContact(id: string): Promise<void> {
  await call(removeContactContract, { id });
  await invalidate(listContactsContract);
}
