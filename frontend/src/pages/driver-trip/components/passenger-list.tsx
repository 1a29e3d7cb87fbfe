// Bookings that have been answered, each a row that opens it.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { describeSeats, describeStatus } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { namePerson } from '@/src/i18n/person-text';
import { useAppNavigation } from '@/src/router/navigation';

function PassengerRow({ booking }: { booking: BookingDetail }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const navigation = useAppNavigation();
  const { id, passenger, earningCents } = booking;
  return (
    <View className="gap-2">
      <Tappable className="flex-row items-center gap-3" onPress={() => navigation.navigate('Booking', { id })}>
        <Avatar person={passenger} />
        <View className="flex-1 gap-1">
          <View className="flex-row justify-between gap-2">
            <Text variant="strong" className="shrink">
              {namePerson(passenger, i18n)}
            </Text>
            {earningCents > 0 && (
              <Text variant="strong" tone="green">
                {format.money(earningCents)}
              </Text>
            )}
          </View>
          <Text variant="small" tone="muted">{`${booking.pickup.city} → ${booking.dropoff.city}`}</Text>
          <ChipRow>
            <Badge {...describeStatus(booking.status, i18n)} />
            {booking.ending === null && <Badge tone="purple" label={describeSeats(booking.seatNumbers, i18n)} />}
            {booking.absent.length > 0 && <Badge tone="amber" label={t('booking.noShow.badge')} />}
          </ChipRow>
        </View>
        <Icon icon={ChevronRight} tone="edge" size={18} />
      </Tappable>
      {booking.actions.includes('review') && (
        <Button
          variant="secondary"
          size="small"
          icon={Star}
          label={t('booking.ratePerson', { name: namePerson(passenger, i18n) })}
          onPress={() => navigation.navigate('Review', { bookingId: id })}
        />
      )}
    </View>
  );
}

interface PassengerListProps {
  title: string;
  bookings: BookingDetail[];
  children?: ReactNode;
}

export function PassengerList({ title, bookings, children }: PassengerListProps): ReactElement {
  return (
    <Card title={title} className="gap-4">
      {bookings.map((booking) => (
        <PassengerRow key={booking.id} booking={booking} />
      ))}
      {children}
    </Card>
  );
}
