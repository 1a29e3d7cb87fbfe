// Signing in with a one-time code, staying signed in, and signing out.
import * as z from 'zod';
import { because } from '../utils/validation';
import { defineContract, nothing } from './contract';
import { lineField } from './fields';
import { userSchema } from './user-contract';

export const CODE_LENGTH = 6;

/** A phone number or e-mail address as typed. The server puts it in its one standard form. */
export const contactField = lineField(254).min(1);

const codeField = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), because({ en: 'Enter the six digits.', fr: 'Entrez les six chiffres.' }));

const tokensSchema = z.object({ sessionToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const sendCodeContract = defineContract({
  method: 'POST',
  path: '/auth/code',
  summary: 'Send a sign-in code to a phone number or e-mail address',
  input: z.object({ contact: contactField }),
  output: nothing,
});

export const verifyCodeContract = defineContract({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a code for tokens, creating the account if it is new',
  input: z.object({ contact: contactField, code: codeField }),
  output: signedInSchema,
});

export const refreshTokensContract = defineContract({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for a new pair of tokens',
  input: z.object({ refreshToken: z.string().min(1).max(200) }),
  output: tokensSchema,
});

export const signOutContract = defineContract({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this device’s session',
  input: nothing,
  output: nothing,
});
