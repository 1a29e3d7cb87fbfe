// A driver's two answers to a request.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useBookingActions } from '@/src/hooks/use-booking';
import { useI18n } from '@/src/i18n/i18n';
import { ReasonSheet } from './reason-sheet';

export function RequestAnswer({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useI18n();
  const { accept, decline } = useBookingActions(booking);
  const [isDeclining, setDeclining] = useState(false);
  const { name } = booking.passenger;
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        className="flex-1 px-2"
        label={t('booking.request.decline')}
        disabled={accept.isPending}
        onPress={() => setDeclining(true)}
      />
      <Button
        className="flex-1 px-2"
        label={t('booking.request.accept')}
        busy={accept.isPending}
        onPress={() => accept.mutate()}
      />
      <ReasonSheet
        open={isDeclining}
        onClose={() => setDeclining(false)}
        title={t('booking.request.declineTitle')}
        hint={t('booking.reason.seenBy', { name })}
        suggestions={[t('booking.reason.detour'), t('booking.reason.noRoom')]}
        confirmLabel={t('booking.request.declineAction')}
        doneMessage={t('booking.request.declined')}
        onConfirm={decline}
      >
        <Text tone="muted">{t('booking.request.declineMessage', { name })}</Text>
      </ReasonSheet>
    </View>
  );
}
