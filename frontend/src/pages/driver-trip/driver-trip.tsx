// Driver trip: requests to answer, the passengers, the itinerary, and Start and Complete.
import type { BookingDetail, DrivenTrip } from '@carpool/domain/contracts/booking-contract';
import { isRiding } from '@carpool/domain/rules/booking-rules';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { BroadcastSheet } from '@/components/broadcast-sheet';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useDriverTrip } from '@/src/hooks/use-driver-trip';
import { useI18n } from '@/src/i18n/i18n';
import type { PageProps } from '@/src/router/routes';
import { DriveBar } from './components/drive-bar';
import { ItineraryCard } from './components/itinerary-card';
import { PassengerList } from './components/passenger-list';
import { RequestCard } from './components/request-card';
import { TripMenu } from './components/trip-menu';

function MessageAll({ riders }: { riders: BookingDetail[] }): ReactElement {
  const { t } = useI18n();
  const [isOpen, setOpen] = useState(false);
  const threadIds = [...new Set(riders.map(({ threadId }) => threadId))];
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Megaphone}
        label={t('booking.drive.messageAll')}
        onPress={() => setOpen(true)}
      />
      <BroadcastSheet threadIds={threadIds} open={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

function TripBody({ trip, bookings }: { trip: DrivenTrip; bookings: BookingDetail[] }): ReactElement {
  const { t } = useI18n();
  const requests = bookings.filter(({ status }) => status === 'requested');
  const riders = bookings.filter(isRiding);
  const ended = bookings.filter((booking) => booking.status !== 'requested' && !isRiding(booking));
  const isWaiting = trip.status === 'open' && requests.length + riders.length === 0;
  return (
    <>
      {isWaiting && <Notice title={t('booking.drive.noRequestsTitle')} message={t('booking.drive.noRequests')} />}
      {requests.length > 0 && (
        <Text variant="strong" headingLevel={2} className="-mb-2 px-1 font-bold">
          {t('booking.trips.toAnswer', { count: requests.length })}
        </Text>
      )}
      {requests.map((booking) => (
        <RequestCard key={booking.id} booking={booking} />
      ))}
      {riders.length > 0 && (
        <PassengerList title={t('booking.drive.passengers')} bookings={riders}>
          {trip.status !== 'completed' && <MessageAll riders={riders} />}
        </PassengerList>
      )}
      <ItineraryCard trip={trip} riders={riders} />
      {ended.length > 0 && <PassengerList title={t('booking.drive.ended')} bookings={ended} />}
      <TripMenu trip={trip} />
    </>
  );
}

export function DriverTripPage({ route }: PageProps<'DriverTrip'>): ReactElement {
  const { t, format } = useI18n();
  const query = useDriverTrip(route.params.id);
  const trip = query.data?.trip;
  return (
    <Screen
      title={trip ? `${trip.originPlace.city} → ${trip.destPlace.city}` : t('booking.drive.title')}
      subtitle={trip && format.dateTime(trip.departAt)}
      footer={trip && trip.actions.length > 0 && <DriveBar trip={trip} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(data) => <TripBody {...data} />}</QueryState>
    </Screen>
  );
}
