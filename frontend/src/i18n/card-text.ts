// A card in words.
import type { CardDraft } from '@carpool/domain/contracts/payment-contract';
import type { I18n } from './i18n';

/** "Visa •••• 4242" and "Expires 04/29". */
export function describeCard(card: CardDraft, { t }: I18n): { name: string; expiry: string } {
  const date = `${String(card.expiryMonth).padStart(2, '0')}/${String(card.expiryYear).slice(-2)}`;
  return {
    name: `${t(`wallet.cards.brands.${card.brand}`)} ••••\u00a0${card.last4}`,
    expiry: t('wallet.cards.expires', { date }),
  };
}
