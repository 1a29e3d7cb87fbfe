// Promotions: the welcome bonus, loyalty credits and campaigns.
import * as z from 'zod';
import { because } from '../utils/validation';
import { defineContract, nothing } from './contract';
import { centsField, dateField, instantField, textField } from './fields';
import { placeIdField, placeSchema } from './place-contract';

const PROMO_KINDS = ['welcome', 'loyalty', 'campaign'] as const;
export type PromoKind = (typeof PROMO_KINDS)[number];

/** A code as typed: any letter case, with stray spaces. */
export const promoCodeField = textField(60).overwrite((code) => code.replace(/\s/g, '').toUpperCase());

/** Exactly one of `percentOff` and `amountOffCents` is set. */
export const promoSchema = z.object({
  code: z.string(),
  kind: z.enum(PROMO_KINDS),
  percentOff: z.int().nullable(),
  amountOffCents: z.int().nullable(),
  /** Its first ten characters are the last day. Null when it never ends. */
  validUntil: z.string().nullable(),
  /** Over everyone; null for no limit. Each person uses a promo once. */
  maxUses: z.int().nullable(),
  /** 0 when there is no minimum. */
  minSubtotalCents: z.int(),
  /** Set when it is only for rides from one city to another. */
  route: z.object({ from: placeSchema, to: placeSchema }).nullable(),
});
export type Promo = z.infer<typeof promoSchema>;

export const promoDraftSchema = z
  .object({
    code: promoCodeField.refine(
      (code) => /^[\p{L}\d_-]+$/u.test(code),
      because({
        en: 'Use letters, digits and hyphens only.',
        fr: 'Utilisez seulement des lettres, des chiffres et des traits d’union.',
      }),
    ),
    kind: z.enum(PROMO_KINDS).default('campaign'),
    percentOff: z.int().min(1).max(100).nullish(),
    amountOffCents: centsField.min(1).nullish(),
    /** An instant, or a last day, which then lasts until midnight everywhere in Canada. */
    validUntil: z.union([dateField, instantField]).nullish(),
    maxUses: z.int32().min(1).nullish(),
    minSubtotalCents: centsField.default(0),
    originId: placeIdField.nullish(),
    destId: placeIdField.nullish(),
    /** Whether it is shown as an offer and preselected. Otherwise only those who type the code get it. */
    listed: z.boolean().default(true),
  })
  .refine((draft) => !draft.percentOff !== !draft.amountOffCents, {
    path: ['percentOff'],
    ...because({ en: 'Give either a percentage or an amount.', fr: 'Indiquez soit un pourcentage, soit un montant.' }),
  })
  .refine((draft) => !draft.originId === !draft.destId, {
    path: ['destId'],
    ...because({ en: 'A route needs both of its ends.', fr: 'Un trajet doit avoir ses deux extrémités.' }),
  });
export type PromoDraft = z.infer<typeof promoDraftSchema>;

/** A campaign as support sees it. */
export const campaignSchema = promoSchema.extend({ listed: z.boolean(), usedCount: z.int(), ended: z.boolean() });
export type Campaign = z.infer<typeof campaignSchema>;

const rewardsSchema = z.object({
  /** The wallet: what the user can still use, on a ride that meets its conditions. */
  promos: z.array(promoSchema),
  /** Trips completed as a passenger. */
  completedTrips: z.int(),
  /** From 1 to `tripsPerCredit`. */
  tripsToNextCredit: z.int(),
  tripsPerCredit: z.int(),
  creditCents: z.int(),
});
export type Rewards = z.infer<typeof rewardsSchema>;

export const getRewardsContract = defineContract({
  method: 'GET',
  path: '/rewards',
  summary: 'The user’s usable promos and progress to the next loyalty credit',
  input: nothing,
  output: rewardsSchema,
});

export const listOffersContract = defineContract({
  method: 'GET',
  path: '/offers',
  summary: 'Current offers; with a token, only those that the user can still use',
  input: nothing,
  output: z.object({ offers: z.array(promoSchema) }),
});

export const createSandboxPromoContract = defineContract({
  method: 'POST',
  path: '/sandbox/promos',
  summary: 'Create a promo',
  input: promoDraftSchema,
  output: campaignSchema,
});
