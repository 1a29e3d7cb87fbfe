// A promo in words: its name, what it takes off, and on what conditions.
import type { Promo } from '@carpool/domain/contracts/promo-contract';
import type { I18n } from './i18n';

interface PromoText {
  /** "Welcome bonus", "Loyalty credit", or a campaign's code. */
  name: string;
  /** "20% off", "$5.00 off". */
  title: string;
  /** "Montréal → Québec · Until Jan 31, 2027". */
  conditions: string;
}

export function describePromo(promo: Promo, { t, format }: I18n): PromoText {
  const conditions = [
    promo.kind === 'welcome' && t('wallet.promo.firstBooking'),
    promo.route && `${promo.route.from.city} → ${promo.route.to.city}`,
    promo.minSubtotalCents > 0 && t('wallet.promo.minimum', { amount: format.money(promo.minSubtotalCents) }),
    promo.validUntil
      ? t('wallet.promo.until', { date: format.date(promo.validUntil, 'full') })
      : t('wallet.promo.noExpiry'),
  ];
  return {
    name: promo.kind === 'campaign' ? promo.code : t(`wallet.promo.${promo.kind}`),
    title:
      promo.amountOffCents === null
        ? t('wallet.promo.percentOff', { percent: promo.percentOff ?? 0 })
        : t('wallet.promo.amountOff', { amount: format.money(promo.amountOffCents) }),
    conditions: conditions.filter(Boolean).join(' · '),
  };
}
