// Trusted contacts, and the safety alerts that they receive.
import * as z from 'zod';
import { contactField } from './auth-contract';
import { byId, defineContract, nothing } from './contract';
import { latField, lngField } from './fields';
import { nameField } from './user-contract';

export const MAX_CONTACTS = 5;

const contactSchema = z.object({ id: z.uuid(), userId: z.uuid(), name: z.string(), phoneOrEmail: z.string() });
export type TrustedContact = z.infer<typeof contactSchema>;

const contactDraftSchema = z.object({ name: nameField, phoneOrEmail: contactField });
export type ContactDraft = z.infer<typeof contactDraftSchema>;

export const addContactContract = defineContract({
  method: 'POST',
  path: '/contacts',
  summary: 'Add a trusted contact; a number or address that is already listed takes the new name',
  input: contactDraftSchema,
  output: contactSchema,
});

export const listContactsContract = defineContract({
  method: 'GET',
  path: '/contacts',
  summary: 'The user’s trusted contacts, oldest first',
  input: nothing,
  output: z.object({ contacts: z.array(contactSchema) }),
});

export const removeContactContract = defineContract({
  method: 'POST',
  path: '/contacts/:id/remove',
  summary: 'Remove a trusted contact',
  input: byId,
  output: nothing,
});

/** Each alert concerns one person, `userId`. Only they, their contacts and support ever see it. */
export const alertSchema = z.object({
  id: z.uuid(),
  tripId: z.uuid(),
  userId: z.uuid(),
  kind: z.enum(['sos', 'offroute', 'stopped']),
  /** At the offset of the town that it is near. */
  at: z.string(),
  /** These three are null only for an SOS with no known position. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  near: z.string().nullable(),
  /** When the person answered "I'm fine". */
  fineAt: z.string().nullable(),
});
export type SafetyAlert = z.infer<typeof alertSchema>;
export type AlertKind = SafetyAlert['kind'];

export const sendSosContract = defineContract({
  method: 'POST',
  path: '/trips/:id/sos',
  summary: 'Alert the sender’s contacts and support; a repeat within five minutes returns the same alert',
  input: byId.extend({ lat: latField.nullish(), lng: lngField.nullish() }),
  output: alertSchema,
});

export const answerFineContract = defineContract({
  method: 'POST',
  path: '/trips/:id/fine',
  summary: 'Answer "I’m fine" to the user’s open alerts on a trip, and tell their contacts',
  input: byId,
  output: nothing,
});
