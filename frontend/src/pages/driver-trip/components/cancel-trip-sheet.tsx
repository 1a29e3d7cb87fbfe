// Cancelling a whole trip, with what it costs the driver first.
import type { DrivenTrip } from '@carpool/domain/contracts/booking-contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useTripActions } from '@/src/hooks/use-driver-trip';
import { useI18n } from '@/src/i18n/i18n';
import { ReasonSheet, type Opening } from '../../booking/components/reason-sheet';

export function CancelTripSheet({ trip, ...opening }: Opening & { trip: DrivenTrip }): ReactElement {
  const { t, format } = useI18n();
  const { cancel } = useTripActions(trip.id);
  return (
    <ReasonSheet
      {...opening}
      title={t('booking.cancelTrip.title')}
      hint={t('booking.cancelTrip.hint')}
      suggestions={(['plans', 'car', 'weather'] as const).map((reason) => t(`booking.reason.${reason}`))}
      confirmLabel={t('booking.cancelTrip.action')}
      doneMessage={t('booking.cancelTrip.done')}
      onConfirm={cancel}
    >
      <Text tone="muted">{`${trip.originPlace.city} → ${trip.destPlace.city} · ${format.dateTime(trip.departAt)}`}</Text>
      {trip.cancelStrike ? (
        <Notice
          tone="amber"
          icon={TriangleAlert}
          title={t('booking.drop.strike')}
          message={t('booking.cancelTrip.refunds')}
        />
      ) : (
        <Notice message={t('booking.cancelTrip.free')} />
      )}
    </ReasonSheet>
  );
}
