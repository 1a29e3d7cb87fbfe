// Listing, adding and removing trusted contacts.
import { addContactContract, type ContactDraft, type TrustedContact } from '@carpool/domain/contracts/safety-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { addContact, contactsQuery, removeContact } from '../api/contact-api';
import { useI18n } from '../i18n/i18n';
import { useConfirmedAction } from './use-action';
import { useDiscardGuard } from './use-discard-guard';
import { useSchemaForm, type SchemaForm } from './use-schema-form';

export function useContacts(): UseQueryResult<{ contacts: TrustedContact[] }> {
  return useQuery(contactsQuery);
}

/** It empties once saved, ready for the next contact. */
export function useContactForm(): SchemaForm<ContactDraft> {
  const form = useSchemaForm(addContactContract.input, { name: '', phoneOrEmail: '' }, addContact);
  const { reset, formState } = form;
  useDiscardGuard(formState.isDirty);
  useEffect(() => {
    if (formState.isSubmitSuccessful) reset();
  }, [formState.isSubmitSuccessful, reset]);
  return form;
}

export function useRemoveContact(): (contact: TrustedContact) => void {
  const { t } = useI18n();
  return useConfirmedAction(
    ({ id }: TrustedContact) => removeContact(id),
    ({ name }) => ({
      title: t('safety.contacts.removeQuestion', { name }),
      message: t('safety.contacts.removeHint'),
      confirmLabel: t('common.remove'),
      destructive: true,
    }),
  ).start;
}
