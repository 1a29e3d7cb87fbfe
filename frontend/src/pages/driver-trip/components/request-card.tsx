// A request as its driver weighs it: who, where, the minutes that it adds and what it earns.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { MoneyRow } from '@/components/money-row';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { LegRail } from '../../booking/components/leg-rail';
import { OtherSideRow } from '../../booking/components/people-card';
import { RequestAnswer } from '../../booking/components/request-answer';

export function RequestCard({ booking }: { booking: BookingDetail }): ReactElement {
  const { t, format } = useI18n();
  const { detourMin } = booking;
  return (
    <Card role="group" aria-label={t('booking.request.from', { name: booking.passenger.name })}>
      <OtherSideRow booking={booking} />
      <LegRail leg={booking} />
      <ChipRow>
        <Badge icon={Armchair} tone="purple" label={t('common.seats', { count: booking.seatNumbers.length })} />
        <Badge
          icon={Clock}
          tone="blue"
          label={
            detourMin > 0
              ? t('booking.request.adds', { time: format.duration(detourMin) })
              : t('booking.request.noDetour')
          }
        />
      </ChipRow>
      <MoneyRow label={t('booking.detail.youEarn')} cents={booking.earningCents} variant="total" />
      {booking.actions.includes('accept') && <RequestAnswer booking={booking} />}
      <Text variant="caption" tone="muted" className="text-center">
        {t('booking.request.answerBy', { time: format.dateTime(booking.answerBy) })}
      </Text>
    </Card>
  );
}
