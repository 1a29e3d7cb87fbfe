// One booking, for its passenger or its driver.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import Radio from 'lucide-react-native/icons/radio';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useBooking, useCanFollow } from '@/src/hooks/use-booking';
import { findOtherSide } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import type { PageProps } from '@/src/router/routes';
import { BookingMenu } from './components/booking-menu';
import { BookingNotices } from './components/booking-notices';
import { InsuranceNotice } from './components/insurance-notice';
import { MeetingCard } from './components/meeting-card';
import { MoneyCard } from './components/money-card';
import { PeopleCard } from './components/people-card';
import { RequestAnswer } from './components/request-answer';

function useMainAction(booking: BookingDetail | undefined): ReactElement | null {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const canFollow = useCanFollow(booking);
  if (!booking) return null;
  if (booking.actions.includes('accept')) return <RequestAnswer booking={booking} />;
  if (canFollow) {
    const follow = (): void => navigation.navigate('LiveTrip', { id: booking.tripId });
    return <Button icon={Radio} label={t('booking.liveTrip')} onPress={follow} />;
  }
  if (!booking.actions.includes('review')) return null;
  const rate = (): void => navigation.navigate('Review', { bookingId: booking.id });
  return <Button icon={Star} label={t('booking.ratePerson', { name: findOtherSide(booking).name })} onPress={rate} />;
}

export function BookingPage({ route }: PageProps<'Booking'>): ReactElement {
  const { t } = useI18n();
  const query = useBooking(route.params.id);
  const { data } = query;
  const mainAction = useMainAction(data);
  return (
    <Screen
      title={t('booking.detail.title')}
      subtitle={data && `${data.pickup.city} → ${data.dropoff.city}`}
      footer={mainAction}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(booking) => (
          <>
            <BookingNotices booking={booking} />
            <MeetingCard booking={booking} />
            <PeopleCard booking={booking} />
            <MoneyCard booking={booking} />
            {booking.role === 'passenger' && booking.status === 'confirmed' && <InsuranceNotice />}
            <BookingMenu booking={booking} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
