// A driver's trip in Trips.
import type { DrivenTrip } from '@carpool/domain/contracts/booking-contract';
import { useState, type ReactElement } from 'react';
import { useUnratedBookingIds } from '@/src/hooks/use-driver-trip';
import { describeStatus } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { LegRail, toLeg } from '../../booking/components/leg-rail';
import { CancelTripSheet } from '../../driver-trip/components/cancel-trip-sheet';
import { TripFigures } from '../../driver-trip/components/trip-figures';
import { TripCard } from './trip-card';

export function DrivenTripCard({ trip }: { trip: DrivenTrip }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const navigation = useAppNavigation();
  const [isCancelling, setCancelling] = useState(false);
  const [unratedId] = useUnratedBookingIds(trip);
  const { id, requestCount, status } = trip;
  const open = (): void => navigation.navigate('DriverTrip', { id });
  const isOver = trip.actions.length === 0;
  return (
    <>
      <TripCard
        status={
          requestCount > 0
            ? { label: t('booking.trips.toAnswer', { count: requestCount }), tone: 'amber' }
            : describeStatus(status, i18n)
        }
        date={format.date(trip.departAt)}
        onPress={open}
        actions={[
          status === 'started' && {
            label: t('booking.liveTrip'),
            onPress: () => navigation.navigate('LiveTrip', { id }),
          },
          !isOver && { label: t(requestCount > 0 ? 'booking.trips.answer' : 'booking.trips.manage'), onPress: open },
          !isOver &&
            status !== 'started' && { label: t('common.cancel'), tone: 'red', onPress: () => setCancelling(true) },
          unratedId !== undefined && {
            label: t('booking.rate'),
            onPress: () => navigation.navigate('Review', { bookingId: unratedId }),
          },
          isOver && {
            label: t('booking.drive.again'),
            onPress: () => navigation.navigate('Republish', { id, way: 'again' }),
          },
          isOver && {
            label: t('booking.drive.return'),
            onPress: () => navigation.navigate('Republish', { id, way: 'return' }),
          },
        ]}
      >
        <LegRail leg={toLeg(trip)} />
        <TripFigures trip={trip} />
      </TripCard>
      <CancelTripSheet trip={trip} open={isCancelling} onClose={() => setCancelling(false)} />
    </>
  );
}
