// What a booking costs its passenger, or earns its driver.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { MoneyRow } from '@/components/money-row';
import { PriceBreakdown } from '@/components/price-breakdown';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

export function MoneyCard({ booking }: { booking: BookingDetail }): ReactElement | null {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  if (booking.role === 'driver') {
    if (booking.earningCents === 0) return null;
    return (
      <Card className="gap-1">
        <MoneyRow label={t('booking.detail.youEarn')} cents={booking.earningCents} variant="total" />
        <Text variant="small" tone="muted">
          {t(booking.earningState === 'held' ? 'booking.detail.earningHeld' : 'wallet.earnings.rule')}
        </Text>
      </Card>
    );
  }
  return (
    <Card title={t('booking.detail.price')}>
      <PriceBreakdown price={booking} seats={booking.seatNumbers.length} />
      {booking.refundedCents > 0 && (
        <MoneyRow label={t('wallet.receipt.states.refunded')} cents={booking.refundedCents} variant="saving" />
      )}
      <Button
        variant="secondary"
        size="small"
        icon={ReceiptText}
        label={t('booking.detail.receipt')}
        onPress={() => navigation.navigate('Receipt', { id: booking.id })}
      />
    </Card>
  );
}
