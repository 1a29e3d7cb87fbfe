// A user's own account, their identity check, and what others may see of them.
import * as z from 'zod';
import { LANGUAGES } from '../utils/text';
import { because } from '../utils/validation';
import { byId, defineContract, nothing } from './contract';
import { lineField, prefsField } from './fields';

export const ROLES = ['driver', 'passenger'] as const;
export type Role = (typeof ROLES)[number];

export const MAX_IDENTITY_TRIES = 3;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const idStatusSchema = z.enum(['none', 'pending', 'verified', 'failed']);
export type IdStatus = z.infer<typeof idStatusSchema>;

export const ID_FAILURES = ['too_small', 'blank', 'same_picture', 'already_used', 'rejected'] as const;
export type IdFailure = (typeof ID_FAILURES)[number];

/** The card that stands for a person wherever others see them. It never holds a contact. */
export const personSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  /** A path on the API's host. */
  photoUrl: z.string().nullable(),
  idStatus: idStatusSchema,
  /** 0 until the first review. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type Person = z.infer<typeof personSchema>;

const publicProfileSchema = personSchema.extend({
  roles: z.array(z.enum(ROLES)),
  prefs: prefsField,
  createdAt: z.string(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

/** `name` is empty until the profile is set up. */
export const userSchema = publicProfileSchema.extend({
  authUid: z.string(),
  contact: z.string(),
  language: z.enum(LANGUAGES),
  /** Whether booking news and unread chat also go out by SMS or e-mail. */
  outsideNotices: z.boolean(),
  idFailure: z.enum(ID_FAILURES).nullable(),
  idTriesLeft: z.int(),
  payoutAccountId: z.string().nullable(),
  strikes: z.int(),
  isAgent: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const nameField = lineField(60).min(1);
const rolesField = z
  .array(z.enum(ROLES))
  .min(1)
  .max(ROLES.length)
  .overwrite((roles) => ROLES.filter((role) => roles.includes(role)));

export const getMeContract = defineContract({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  input: nothing,
  output: userSchema,
});

export const updateMeContract = defineContract({
  method: 'POST',
  path: '/me',
  summary: 'Change the profile',
  input: z
    .object({
      name: nameField,
      roles: rolesField,
      prefs: prefsField,
      language: z.enum(LANGUAGES),
      outsideNotices: z.boolean(),
    })
    .partial(),
  output: userSchema,
});

export const setPhotoContract = defineContract({
  method: 'POST',
  path: '/me/photo',
  summary: 'Set the profile photo',
  files: ['photo'],
  input: nothing,
  output: userSchema,
});

export const deleteMeContract = defineContract({
  method: 'POST',
  path: '/me/delete',
  summary: 'Cancel live bookings and trips, then erase the account',
  input: z.object({ confirm: z.literal(true) }),
  output: nothing,
});

export const getProfileContract = defineContract({
  method: 'GET',
  path: '/users/:id',
  summary: 'A public profile',
  input: byId,
  output: publicProfileSchema,
});

export const submitIdentityContract = defineContract({
  method: 'POST',
  path: '/identity',
  summary: 'Submit an ID photo and a selfie for verification',
  files: ['document', 'selfie'],
  input: z.object({
    consent: z.string().refine(
      (consent) => consent === 'true',
      because({
        en: 'We need your consent to check these photos.',
        fr: 'Votre consentement est requis pour vérifier ces photos.',
      }),
    ),
  }),
  output: userSchema.pick({ idStatus: true, idFailure: true, idTriesLeft: true }),
});
