// Seats × price, fee, discount and total: the same lines on Trip detail, at Checkout and on the receipt.
import type { Price } from '@carpool/domain/rules/price-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/src/i18n/i18n';
import { Divider } from './card';
import { MoneyRow } from './money-row';

interface PriceBreakdownProps {
  /** A quote or a booking. */
  price: Price & { seatPriceCents: number };
  seats: number;
}

export function PriceBreakdown({ price, seats }: PriceBreakdownProps): ReactElement {
  const { t, format } = useI18n();
  return (
    <View className="gap-2">
      <MoneyRow
        label={`${t('common.seats', { count: seats })} × ${format.money(price.seatPriceCents)}`}
        cents={price.subtotalCents}
      />
      <MoneyRow label={t('wallet.price.fee')} cents={price.feeCents} />
      {price.discountCents > 0 && (
        <MoneyRow label={t('wallet.price.discount')} cents={price.discountCents} variant="saving" />
      )}
      <Divider className="my-1" />
      <MoneyRow label={t('wallet.price.total')} cents={price.totalCents} variant="total" />
    </View>
  );
}
