// What the server says of itself.
import * as z from 'zod';
import { defineContract, nothing } from './contract';

export const healthContract = defineContract({
  method: 'GET',
  path: '/health',
  summary: '200 once the server is ready',
  input: nothing,
  output: nothing,
});

export const readyContract = defineContract({
  method: 'GET',
  path: '/ready',
  summary: '200 while the database and Redis answer, otherwise 503',
  input: nothing,
  output: nothing,
});

const termsSchema = z.object({
  mode: z.enum(['sandbox', 'live']),
  /** The server's clock, which the sandbox can move. */
  now: z.string(),
  phoneSignIn: z.boolean(),
  /** From the operator's settings, in the caller's language. Null only in a sandbox that has none. */
  insurance: z.object({ insurer: z.string(), wording: z.string() }).nullable(),
  /** The operator's sales-tax registration numbers, for receipts. */
  taxNumbers: z.string().nullable(),
});
export type Terms = z.infer<typeof termsSchema>;

export const getTermsContract = defineContract({
  method: 'GET',
  path: '/terms',
  summary: 'The operator’s settings that screens show',
  input: nothing,
  output: termsSchema,
});
