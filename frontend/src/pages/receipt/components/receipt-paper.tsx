// The receipt itself: what was paid, for which ride, and every charge and refund since.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import type { Receipt } from '@carpool/domain/contracts/payment-contract';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card, Divider } from '@/components/card';
import { IconTile } from '@/components/icon';
import { MoneyRow } from '@/components/money-row';
import { PriceBreakdown } from '@/components/price-breakdown';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { namePerson } from '@/src/i18n/person-text';
import { LegRail } from '../../booking/components/leg-rail';

const LOOKS = {
  authorised: { icon: Hourglass, tone: 'amber' },
  released: { icon: Undo2, tone: 'grey' },
  paid: { icon: Check, tone: 'green' },
  partlyRefunded: { icon: Undo2, tone: 'blue' },
  refunded: { icon: Undo2, tone: 'blue' },
} as const;

interface PaperProps {
  booking: BookingDetail;
  receipt: Receipt;
}

function findState({ booking, receipt }: PaperProps): keyof typeof LOOKS {
  if (receipt.state !== 'charged') return receipt.state;
  if (receipt.netCents === booking.totalCents) return 'paid';
  return receipt.netCents === 0 ? 'refunded' : 'partlyRefunded';
}

/** The torn edge between a ticket and its stub. */
function Perforation(): ReactElement {
  const notch = 'h-6 w-6 rounded-full border border-line bg-page';
  return (
    <View className="-mx-7 flex-row items-center gap-2">
      <View className={notch} />
      <View className="h-px flex-1 overflow-hidden">
        <View className="h-2 border border-dashed border-edge" />
      </View>
      <View className={notch} />
    </View>
  );
}

function Fact({ label, value }: { label: string; value: string | null }): ReactElement | null {
  if (!value) return null;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text selectable variant="small" className="shrink font-medium">
        {value}
      </Text>
    </View>
  );
}

function Movements({ booking, receipt }: PaperProps): ReactElement {
  const { t, format } = useI18n();
  return (
    <>
      <Divider />
      {receipt.payments.map(({ id, kind, amountCents, at }) => (
        <View key={id}>
          <MoneyRow
            label={t(`wallet.history.${kind}`)}
            cents={amountCents}
            variant={kind === 'refund' ? 'saving' : 'line'}
          />
          <Text selectable variant="caption" tone="muted">
            {`${format.date(at, 'full')}, ${format.time(at)} · ${t('wallet.receipt.number', { number: id })}`}
          </Text>
        </View>
      ))}
      {receipt.refundPendingCents > 0 && (
        <MoneyRow label={t('wallet.receipt.refundPending')} cents={receipt.refundPendingCents} variant="saving" />
      )}
      {receipt.netCents !== booking.totalCents && (
        <MoneyRow label={t('wallet.receipt.net')} cents={receipt.netCents} variant="total" />
      )}
    </>
  );
}

export function ReceiptPaper({ booking, receipt }: PaperProps): ReactElement {
  const { t, format } = useI18n();
  const state = findState({ booking, receipt });
  return (
    <Card className="overflow-hidden">
      <View className="items-center gap-2 pt-2">
        <IconTile {...LOOKS[state]} size={56} round />
        <Text variant="display">{format.money(booking.totalCents)}</Text>
        <Badge tone={LOOKS[state].tone} label={t(`wallet.receipt.states.${state}`)} />
      </View>
      <Perforation />
      <Text variant="label" tone="muted" headingLevel={2}>
        {format.date(booking.pickupAt, 'full')}
      </Text>
      <LegRail leg={booking} />
      <Divider />
      <PriceBreakdown price={booking} seats={booking.seatNumbers.length} />
      {receipt.state === 'charged' && <Movements booking={booking} receipt={receipt} />}
      <Divider />
      <Fact label={t('common.roles.passenger')} value={namePerson(booking.passenger, { t })} />
      <Fact label={t('common.roles.driver')} value={namePerson(booking.driver, { t })} />
      <Fact label={t('wallet.receipt.method')} value={receipt.paymentLabel} />
      <Fact label={t('booking.promo.code')} value={booking.promoCode} />
      <Fact label={t('wallet.receipt.reference')} value={booking.id} />
      <Fact label={t('wallet.receipt.taxNumbers')} value={receipt.taxNumbers} />
      <Text variant="caption" tone="muted">
        {t('wallet.receipt.tax')}
      </Text>
    </Card>
  );
}
