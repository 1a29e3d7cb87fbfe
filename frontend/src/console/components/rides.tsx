// A trip or a booking in two lines, and a user's lists of them.
import {
  listUserBookingsContract,
  listUserTripsContract,
  type BookingRecord,
  type TripRecord,
} from '@carpool/domain/contracts/console-record-contract';
import { ROLES } from '@carpool/domain/contracts/user-contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Text } from '@/components/text';
import { describeStatus } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import { joinEnds } from '@/src/utils/place-names';
import { useList } from '../hooks/use-server';
import { namePerson, useTexts } from '../i18n/texts';
import { Fact, ListCard } from './layout';
import { PersonLink, TextLink } from './link';

export const nameTrip = ({ originPlace, destPlace }: TripRecord): string => joinEnds(originPlace.city, destPlace.city);
export const nameBooking = ({ pickup, dropoff }: BookingRecord): string => joinEnds(pickup.city, dropoff.city);

export function describeCar({ vehicle: { make, model, colour, plate } }: TripRecord): string {
  return joinDetails([`${make} ${model}`.trim(), colour, plate ?? undefined]) ?? '';
}

export function StatusBadge({ status }: Pick<BookingRecord | TripRecord, 'status'>): ReactElement {
  return <Badge {...describeStatus(status, useI18n())} />;
}

interface RideRowProps {
  ride: BookingRecord | TripRecord;
  details: (string | false)[];
  children: ReactNode;
}

function RideRow({ ride, details, children }: RideRowProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center justify-between gap-2">
        {children}
        <StatusBadge status={ride.status} />
      </View>
      <Text variant="small" tone="muted">
        {joinDetails(details)}
      </Text>
    </View>
  );
}

export function BookingRow({ booking }: { booking: BookingRecord }): ReactElement {
  const [t, { format }] = [useTexts(), useI18n()];
  const { id, pickupAt, passenger, totalCents, refundedCents } = booking;
  const refunded = refundedCents > 0 && t('booking.refundedPart', { amount: format.money(refundedCents) });
  const details = [format.dateTime(pickupAt), namePerson(passenger, t), format.money(totalCents), refunded];
  return (
    <RideRow ride={booking} details={details}>
      <TextLink page="Booking" id={id} label={nameBooking(booking)} />
    </RideRow>
  );
}

export function BookingPeople({ booking }: { booking: BookingRecord }): ReactElement[] {
  const { t } = useI18n();
  return ROLES.map((role) => (
    <Fact key={role} label={t(`common.roles.${role}`)}>
      <PersonLink person={booking[role]} />
    </Fact>
  ));
}

export function TripRow({ trip }: { trip: TripRecord }): ReactElement {
  const { format } = useI18n();
  return (
    <RideRow ride={trip} details={[format.dateTime(trip.departAt), describeCar(trip)]}>
      <TextLink page="Trip" id={trip.id} label={nameTrip(trip)} />
    </RideRow>
  );
}

export function UserRides({ id }: { id: string }): ReactElement {
  const t = useTexts();
  const query = { id, limit: 5 };
  return (
    <>
      <ListCard title={t('user.bookings')} list={useList(listUserBookingsContract, query)}>
        {(booking) => <BookingRow booking={booking} />}
      </ListCard>
      <ListCard title={t('user.trips')} list={useList(listUserTripsContract, query)}>
        {(trip) => <TripRow trip={trip} />}
      </ListCard>
    </>
  );
}
