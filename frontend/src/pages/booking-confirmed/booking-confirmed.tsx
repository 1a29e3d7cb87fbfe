// What follows a payment: the request is in, what happens next, and the insurance notice. It follows the answer live.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { IconTile } from '@/components/icon';
import { PriceBreakdown } from '@/components/price-breakdown';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useBooking } from '@/src/hooks/use-booking';
import { describeBookingStatus, explainBooking } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import type { PageProps } from '@/src/router/routes';
import { InsuranceNotice } from '../booking/components/insurance-notice';
import { LegRail } from '../booking/components/leg-rail';
import { OtherSideRow } from '../booking/components/people-card';
import { STATUS_ICONS } from '../booking/components/status-icons';

function Headline({ booking }: { booking: BookingDetail }): ReactElement {
  const i18n = useI18n();
  const { status } = booking;
  const { label, tone } = describeBookingStatus(booking, i18n);
  const isGood = status === 'requested' || status === 'confirmed';
  return (
    <View aria-live="polite" className="items-center gap-2 pt-2">
      <IconTile icon={isGood ? Check : STATUS_ICONS[status]} tone={isGood ? 'green' : tone} size={72} round />
      <Text variant="title" tone="on-hero" headingLevel={1} className="pt-1 text-center">
        {isGood ? i18n.t(`booking.confirmed.${status}`) : label}
      </Text>
      <Text tone="on-hero-muted" className="text-center">
        {explainBooking(booking, i18n)}
      </Text>
    </View>
  );
}

export function BookingConfirmedPage({ route }: PageProps<'BookingConfirmed'>): ReactElement {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  const { id } = route.params;
  const query = useBooking(id);
  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        className="px-5"
        label={t('common.done')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Trips' })}
      />
      <Button
        className="flex-1 px-3"
        label={t('booking.confirmed.view')}
        onPress={() => navigation.replace('Booking', { id })}
      />
    </View>
  );
  return (
    <Screen
      title={t('booking.confirmed.requested')}
      hero={query.data && <Headline booking={query.data} />}
      footer={footer}
    >
      <QueryState query={query}>
        {(booking) => (
          <>
            <Card title={format.date(booking.pickupAt, 'long')}>
              <LegRail leg={booking} />
              <Divider />
              <OtherSideRow booking={booking} />
            </Card>
            {booking.ending === null && <InsuranceNotice />}
            <Card>
              <PriceBreakdown price={booking} seats={booking.seatNumbers.length} />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
