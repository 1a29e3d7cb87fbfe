// Start trip, then Complete trip, each with the time from which it works.
import type { DrivenTrip } from '@carpool/domain/contracts/booking-contract';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useTripActions } from '@/src/hooks/use-driver-trip';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

export function DriveBar({ trip }: { trip: DrivenTrip }): ReactElement {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  const { start, complete, askToComplete } = useTripActions(trip.id);
  const step = trip.status === 'started' ? 'complete' : 'start';
  const isTooEarly = !trip.actions.includes(step);
  const follow = (): void => navigation.navigate('LiveTrip', { id: trip.id });
  return (
    <>
      {step === 'start' ? (
        <Button
          icon={Play}
          label={t('booking.drive.start')}
          disabled={isTooEarly}
          busy={start.isPending}
          onPress={() => start.mutate(undefined, { onSuccess: follow })}
        />
      ) : (
        <View className="flex-row gap-2">
          <Button variant="secondary" className="flex-1 px-2" label={t('booking.liveTrip')} onPress={follow} />
          <Button
            className="flex-1 px-2"
            label={t('booking.drive.complete')}
            disabled={isTooEarly}
            busy={complete.isPending}
            onPress={() => void askToComplete()}
          />
        </View>
      )}
      {isTooEarly && (
        <Text variant="caption" tone="muted" className="text-center">
          {t(`booking.drive.${step}From`, { time: format.dateTime(trip[`${step}From`]) })}
        </Text>
      )}
    </>
  );
}
