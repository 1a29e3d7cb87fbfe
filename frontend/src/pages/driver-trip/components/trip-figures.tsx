// How full a trip is, and what it earns.
import type { DrivenTrip } from '@carpool/domain/contracts/booking-contract';
import Armchair from 'lucide-react-native/icons/armchair';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { ChipRow } from '@/components/chip';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';

export function TripFigures({ trip }: { trip: DrivenTrip }): ReactElement {
  const { t, format } = useI18n();
  const earns = trip.earningCents > 0;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ChipRow>
          <Badge
            icon={Armchair}
            tone="purple"
            label={t('booking.drive.seatsBooked', { count: trip.seatsBooked, total: trip.seatsTotal })}
          />
          {trip.seriesId !== null && <Badge icon={Repeat} tone="blue" label={t('booking.drive.weekly')} />}
        </ChipRow>
      </View>
      <View className="items-end">
        <Text variant={earns ? 'price' : 'strong'} tone={earns ? 'green' : 'muted'}>
          {format.money(earns ? trip.earningCents : trip.seatPriceCents)}
        </Text>
        <Text variant="caption" tone="muted">
          {t(earns ? 'booking.drive.forYou' : 'booking.drive.perSeat')}
        </Text>
      </View>
    </View>
  );
}
