// Saved cards, receipts and payment history. Only a processor's token ever reaches the API, never a card number.
import * as z from 'zod';
import { because } from '../utils/validation';
import { byId, defineContract, nothing } from './contract';
import { idField, lineField, pageSizeField } from './fields';
import { placeSchema } from './place-contract';

export const MAX_CARDS = 10;
const CARD_BRANDS = ['visa', 'mastercard', 'amex', 'other'] as const;
export type CardBrand = (typeof CARD_BRANDS)[number];

/** Why a processor says no. `DECLINE_WORDING` has the sentences. */
export const DECLINE_REASONS = [
  'insufficient_funds',
  'card_expired',
  'invalid_token',
  'authorisation_lapsed',
  'account_closed',
  'refused',
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

const hasNoCardNumber = (text: string): boolean => !/(^|\s)(\d[ -]?){13,19}$/.test(text);
const NO_CARD_NUMBER = because({
  en: 'Never send a card or account number, only the processor’s token.',
  fr: 'N’envoyez jamais un numéro de carte ou de compte, seulement le jeton du processeur.',
});

export const tokenField = lineField(255).min(1).refine(hasNoCardNumber, NO_CARD_NUMBER);
/** How a receipt names the means of payment: "Visa •••• 4242", "Apple Pay". */
export const paymentLabelField = lineField(40).refine(hasNoCardNumber, NO_CARD_NUMBER);

/** What the app's card-token port returns for a new card. */
const cardDraftSchema = z.object({
  /** Send it as a booking's `paymentToken`. */
  token: tokenField,
  brand: z.enum(CARD_BRANDS),
  last4: z.string().regex(/^\d{4}$/),
  expiryMonth: z.int().min(1).max(12),
  /** Four digits. */
  expiryYear: z.int().min(2000).max(2199),
});
export type CardDraft = z.infer<typeof cardDraftSchema>;

const cardSchema = cardDraftSchema.extend({ id: z.uuid() });
export type Card = z.infer<typeof cardSchema>;

export const listCardsContract = defineContract({
  method: 'GET',
  path: '/cards',
  summary: 'Saved cards, newest first',
  input: nothing,
  output: z.object({ cards: z.array(cardSchema) }),
});

export const addCardContract = defineContract({
  method: 'POST',
  path: '/cards',
  summary: 'Save a card’s token; saving the same card again replaces it',
  input: cardDraftSchema,
  output: cardSchema,
});

export const removeCardContract = defineContract({
  method: 'POST',
  path: '/cards/:id/remove',
  summary: 'Remove a saved card',
  input: byId,
  output: nothing,
});

/** Money that moved on the passenger's card. */
const paymentSchema = z.object({
  /** Its receipt number. */
  id: z.string(),
  kind: z.enum(['charge', 'refund']),
  /** Always positive. */
  amountCents: z.int(),
  /** At the offset of the booking's pickup. */
  at: z.string(),
  bookingId: z.uuid(),
  pickup: placeSchema,
  dropoff: placeSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const listPaymentsContract = defineContract({
  method: 'GET',
  path: '/payments',
  summary: 'The user’s charges and refunds, newest first',
  input: z.object({
    limit: pageSizeField,
    cursor: z
      .string()
      .regex(/^\d{1,15}$/)
      .optional(),
  }),
  output: z.object({ payments: z.array(paymentSchema), nextCursor: z.string().nullable() }),
});

/** Shown beside the booking's own price lines. The fee includes any sales tax. */
const receiptSchema = z.object({
  bookingId: z.uuid(),
  /** `authorised`: held on the card until the driver answers. `released`: never charged. */
  state: z.enum(['authorised', 'released', 'charged']),
  paymentLabel: z.string().nullable(),
  /** The charge, then each refund. */
  payments: z.array(paymentSchema),
  /** A refund that is decided and still on its way to the processor. */
  refundPendingCents: z.int(),
  /** The charge less every refund. */
  netCents: z.int(),
  /** The operator's sales-tax registration numbers. */
  taxNumbers: z.string().nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const getReceiptContract = defineContract({
  method: 'GET',
  path: '/bookings/:id/receipt',
  summary: 'The passenger’s receipt for a booking and its refunds',
  input: byId,
  output: receiptSchema,
});

export const listSandboxPaymentsContract = defineContract({
  method: 'GET',
  path: '/sandbox/payments',
  summary: 'The local processor’s own records for a user, oldest first',
  input: z.object({ userId: idField }),
  output: z.object({
    intents: z.array(
      z.object({
        id: z.string(),
        authorisedCents: z.int(),
        capturedCents: z.int(),
        refundedCents: z.int(),
        released: z.boolean(),
      }),
    ),
  }),
});
