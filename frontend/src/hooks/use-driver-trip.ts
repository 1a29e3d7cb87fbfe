// A trip as its driver runs it: its bookings, and starting, completing or cancelling it.
import type { DrivenTrip } from '@carpool/domain/contracts/booking-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { confirm } from '@/components/confirm-dialog';
import { showToast } from '@/components/toast';
import { cancelTrip, completeTrip, startTrip, tripBookingsQuery, type TripBookings } from '../api/booking-api';
import { useI18n } from '../i18n/i18n';
import { haptics } from '../ports/haptics';
import { useAction, type Action } from './use-action';

/** Read again each minute, since the clock alone opens Start and Complete. */
export function useDriverTrip(id: string): UseQueryResult<TripBookings> {
  return useQuery({ ...tripBookingsQuery(id), refetchInterval: MINUTE_MS });
}

/** The bookings whose passengers the driver can still rate. */
export function useUnratedBookingIds(trip: DrivenTrip): string[] {
  const enabled = trip.status === 'completed' && trip.seatsBooked > 0;
  const { data } = useQuery({ ...tripBookingsQuery(trip.id), enabled, staleTime: MINUTE_MS });
  return data?.bookings.filter(({ actions }) => actions.includes('review')).map(({ id }) => id) ?? [];
}

interface TripActions {
  start: Action;
  complete: Action;
  askToComplete: () => Promise<void>;
  cancel: (reason: string) => Promise<void>;
}

export function useTripActions(id: string): TripActions {
  const { t } = useI18n();
  const celebrate = (message: string): void => {
    haptics.succeed();
    showToast(message);
  };
  const start = useAction(() => startTrip({ id }), { onSuccess: () => celebrate(t('booking.drive.started')) });
  const complete = useAction(() => completeTrip({ id }), { onSuccess: () => celebrate(t('booking.drive.completed')) });
  const askToComplete = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('booking.drive.completeTitle'),
      message: t('booking.drive.completeMessage'),
      confirmLabel: t('booking.drive.completeYes'),
      cancelLabel: t('booking.drive.completeNo'),
    });
    if (agreed) complete.mutate();
  };
  return { start, complete, askToComplete, cancel: (reason) => cancelTrip({ id, reason }) };
}
