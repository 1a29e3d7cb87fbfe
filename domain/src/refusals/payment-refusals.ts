// Why a payment, a promo, a refund or a saved card is refused.
import { MAX_CARDS, type DeclineReason } from '../contracts/payment-contract';
import type { Price } from '../rules/price-rules';
import type { PromoBar } from '../rules/promo-rules';
import { formatCents } from '../utils/money';
import type { Text } from '../utils/text';
import { invalidField } from './common-refusals';
import { Refusal } from './refusal';

export const DECLINE_WORDING: Record<DeclineReason, Text> = {
  insufficient_funds: { en: 'Insufficient funds', fr: 'Fonds insuffisants' },
  card_expired: { en: 'The card has expired', fr: 'La carte est expirée' },
  invalid_token: { en: 'The payment details were not recognised', fr: 'Les données de paiement sont inconnues' },
  authorisation_lapsed: { en: 'The bank withdrew its authorisation', fr: 'La banque a retiré son autorisation' },
  account_closed: { en: 'The bank account is closed', fr: 'Le compte bancaire est fermé' },
  refused: { en: 'The bank refused it', fr: 'La banque a refusé l’opération' },
};

export const paymentDeclined = (reason: DeclineReason): Refusal =>
  new Refusal(402, 'payment_declined', DECLINE_WORDING[reason], { details: { reason } });

/** For the driver, who isn't told the bank's reason. */
export const captureFailed = (): Refusal =>
  new Refusal(402, 'payment_declined', {
    en: 'The passenger’s payment did not go through, so the request was declined and the seat is free again.',
    fr: 'Le paiement du passager n’a pas abouti. La demande est donc refusée et la place est de nouveau libre.',
  });

export const processorUnavailable = (): Refusal =>
  new Refusal(503, 'processor_unavailable', {
    en: 'We could not reach the payment service. You have not been charged. Try again.',
    fr: 'Le service de paiement est injoignable. Rien ne vous a été facturé. Réessayez.',
  });

export const capturePending = (): Refusal =>
  new Refusal(503, 'processor_unavailable', {
    en: 'You have accepted, but the payment service is slow. We will confirm the booking as soon as it answers.',
    fr: 'Vous avez accepté, mais le service de paiement tarde. Nous confirmerons la réservation dès sa réponse.',
  });

export const priceChanged = (price: Price & { promoCode: string | null }): Refusal =>
  new Refusal(
    409,
    'price_changed',
    {
      en: `The total is now ${formatCents(price.totalCents, 'en')}. You have not been charged.`,
      fr: `Le total est maintenant de ${formatCents(price.totalCents, 'fr')}. Rien ne vous a été facturé.`,
    },
    { details: { ...price } },
  );

export const refundChanged = (refundCents: number): Refusal =>
  new Refusal(
    409,
    'refund_changed',
    {
      en: `The refund is now ${formatCents(refundCents, 'en')}. Nothing has been cancelled.`,
      fr: `Le remboursement est maintenant de ${formatCents(refundCents, 'fr')}. Rien n’a été annulé.`,
    },
    { details: { refundCents } },
  );

export const refundTooLarge = (maxCents: number): Refusal =>
  invalidField(
    'refund_too_large',
    'amountCents',
    {
      en: `At most ${formatCents(maxCents, 'en')} is left to refund.`,
      fr: `Il reste au plus ${formatCents(maxCents, 'fr')} à rembourser.`,
    },
    { maxCents },
  );

export const nothingToRefund = (): Refusal =>
  new Refusal(409, 'nothing_to_refund', {
    en: 'This booking was never charged, or is already refunded in full.',
    fr: 'Cette réservation n’a jamais été facturée ou est déjà entièrement remboursée.',
  });

export const earningSettled = (): Refusal =>
  new Refusal(409, 'earning_settled', {
    en: 'This booking has no earning that is still waiting for this decision.',
    fr: 'Aucun gain de cette réservation n’attend cette décision.',
  });

export const tooManyCards = (): Refusal =>
  new Refusal(409, 'too_many_cards', {
    en: `You can save at most ${MAX_CARDS} cards. Remove one first.`,
    fr: `Vous pouvez enregistrer au plus ${MAX_CARDS} cartes. Retirez-en une d’abord.`,
  });

interface PromoConditions {
  minSubtotalCents: number;
  route?: { from: Text; to: Text };
}

export function explainPromoBar(bar: PromoBar, { minSubtotalCents, route }: PromoConditions): Text {
  switch (bar) {
    case 'not_first':
      return { en: 'This offer is for a first booking only.', fr: 'Cette offre vaut pour une première réservation.' };
    case 'used':
      return { en: 'You have already used this code.', fr: 'Vous avez déjà utilisé ce code.' };
    case 'ended':
      return { en: 'This code has expired.', fr: 'Ce code est expiré.' };
    case 'used_up':
      return { en: 'This code has reached its limit of uses.', fr: 'Ce code a atteint sa limite d’utilisations.' };
    case 'other_route':
      return {
        en: `This code is only for rides from ${route?.from.en} to ${route?.to.en}.`,
        fr: `Ce code vaut seulement pour le trajet ${route?.from.fr} → ${route?.to.fr}.`,
      };
    case 'below_minimum':
      return {
        en: `This code needs a subtotal of ${formatCents(minSubtotalCents, 'en')} or more, before the fee.`,
        fr: `Ce code exige un sous-total d’au moins ${formatCents(minSubtotalCents, 'fr')}, avant les frais.`,
      };
  }
}

export const promoInvalid = (reason: Text): Refusal => invalidField('promo_invalid', 'promoCode', reason);

export const promoUnknown = (): Refusal =>
  promoInvalid({
    en: 'We don’t know this code. Check its spelling.',
    fr: 'Ce code est inconnu. Vérifiez son orthographe.',
  });

export const promoCodeTaken = (): Refusal => {
  const text = { en: 'A promo already has this code.', fr: 'Une promotion porte déjà ce code.' };
  return new Refusal(409, 'promo_code_taken', text, { fields: { code: text } });
};
