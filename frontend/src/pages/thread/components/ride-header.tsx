// Where and when to meet, pinned above the messages. A tap opens the booking, or the driver's trip.
import type { Thread } from '@carpool/domain/contracts/chat-contract';
import { isLive } from '@carpool/domain/rules/booking-rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconTile } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

export function RideHeader({ thread: { ride, tripId } }: { thread: Thread }): ReactElement | null {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  if (!ride || !tripId) return null;
  const open = (): void =>
    ride.role === 'driver'
      ? navigation.navigate('DriverTrip', { id: tripId })
      : navigation.navigate('Booking', { id: ride.bookingId });
  return (
    <Tappable className="flex-row items-center gap-3 border-b border-line bg-card px-4 py-2" onPress={open}>
      <IconTile icon={MapPin} tone={isLive(ride) ? 'green' : 'grey'} size={36} round />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {ride.pickup.label}
        </Text>
        <Text variant="caption" tone="muted">
          {`${format.dateTime(ride.pickupAt)} · ${t(`booking.status.${ride.status}`)}`}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="edge" size={18} />
    </Tappable>
  );
}
