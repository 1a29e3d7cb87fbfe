// The other side of a booking and, for a passenger, the car to look for.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import Car from 'lucide-react-native/icons/car';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { IconTile } from '@/components/icon';
import { PersonRow } from '@/components/person-row';
import { RowLabel } from '@/components/row-label';
import { Text } from '@/components/text';
import { findOtherSide } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { namePerson } from '@/src/i18n/person-text';
import { useAppNavigation } from '@/src/router/navigation';

/** The other person, with the way to their profile and to the chat with them. */
export function OtherSideRow({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const person = findOtherSide(booking);
  const chat = (
    <IconButton
      icon={MessageCircle}
      tone="green"
      className="bg-green-tint"
      label={t('booking.messagePerson', { name: namePerson(person, { t }) })}
      onPress={() => navigation.navigate('Thread', { id: booking.threadId })}
    />
  );
  return <PersonRow person={person} trailing={chat} onPress={() => navigation.navigate('Person', { id: person.id })} />;
}

function VehicleRow({ booking: { vehicle, status } }: { booking: BookingDetail }): ReactElement {
  const { t } = useI18n();
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={Car} tone="blue" size={48} round />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="min-w-32 flex-1 flex-row">
          <RowLabel
            label={`${vehicle.make} ${vehicle.model}`}
            hint={status === 'requested' ? `${vehicle.colour} · ${t('booking.detail.plateLater')}` : vehicle.colour}
          />
        </View>
        {vehicle.plate !== null && (
          <View
            accessible
            role="group"
            aria-label={t('booking.detail.plate', { plate: vehicle.plate })}
            className="rounded-lg border-2 border-ink px-2 py-1"
          >
            <Text variant="strong" className="font-bold tracking-wider">
              {vehicle.plate}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function PeopleCard({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useI18n();
  const isPassenger = booking.role === 'passenger';
  return (
    <Card title={t(isPassenger ? 'common.roles.driver' : 'common.roles.passenger')}>
      <OtherSideRow booking={booking} />
      {isPassenger && booking.ending === null && (
        <>
          <Divider />
          <VehicleRow booking={booking} />
        </>
      )}
    </Card>
  );
}
