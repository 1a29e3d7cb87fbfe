// A passenger's booking in Trips.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import { isLive } from '@carpool/domain/rules/booking-rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useCanFollow } from '@/src/hooks/use-booking';
import { describeBookingStatus } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { namePerson } from '@/src/i18n/person-text';
import { useAppNavigation } from '@/src/router/navigation';
import { CancelSheet } from '../../booking/components/cancel-sheet';
import { LegRail } from '../../booking/components/leg-rail';
import { TripCard } from './trip-card';

function Amount({ booking }: { booking: BookingDetail }): ReactElement {
  const { t, format } = useI18n();
  const { ending, refundedCents, status } = booking;
  const wasNeverCharged = status === 'declined' || ending === 'withdrawn';
  return (
    <View className="items-end">
      <Text variant={ending ? 'strong' : 'price'} tone={ending ? 'muted' : 'green'}>
        {format.money(booking.totalCents)}
      </Text>
      {(wasNeverCharged || refundedCents > 0) && (
        <Text variant="caption" tone="green">
          {wasNeverCharged
            ? t('booking.trips.notCharged')
            : t('booking.trips.refunded', { amount: format.money(refundedCents) })}
        </Text>
      )}
    </View>
  );
}

export function BookingCard({ booking }: { booking: BookingDetail }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const navigation = useAppNavigation();
  const [isCancelling, setCancelling] = useState(false);
  const canFollow = useCanFollow(booking);
  const { id, actions, driver, vehicle } = booking;
  const seats = t('common.seats', { count: booking.seatNumbers.length });
  return (
    <>
      <TripCard
        status={describeBookingStatus(booking, i18n)}
        date={format.date(booking.pickupAt)}
        onPress={() => navigation.navigate('Booking', { id })}
        actions={[
          canFollow && {
            label: t('booking.liveTrip'),
            onPress: () => navigation.navigate('LiveTrip', { id: booking.tripId }),
          },
          isLive(booking) && {
            label: t('booking.message'),
            onPress: () => navigation.navigate('Thread', { id: booking.threadId }),
          },
          actions.includes('cancel') && { label: t('common.cancel'), tone: 'red', onPress: () => setCancelling(true) },
          actions.includes('review') && {
            label: t('booking.rate'),
            onPress: () => navigation.navigate('Review', { bookingId: id }),
          },
          booking.status === 'completed' && {
            label: t('wallet.receipt.title'),
            onPress: () => navigation.navigate('Receipt', { id }),
          },
        ]}
      >
        <LegRail leg={booking} />
        <View className="flex-row items-center gap-3">
          <Avatar person={driver} size={40} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1}>
              {namePerson(driver, i18n)}
            </Text>
            <Text variant="small" tone="muted">
              {booking.status === 'confirmed' && vehicle.plate ? `${seats} · ${vehicle.plate}` : seats}
            </Text>
          </View>
          <Amount booking={booking} />
        </View>
        {actions.includes('confirm_ride') && <Notice tone="amber" message={t('booking.tookPlace.title')} />}
      </TripCard>
      <CancelSheet booking={booking} open={isCancelling} onClose={() => setCancelling(false)} />
    </>
  );
}
