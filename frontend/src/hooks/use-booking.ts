// One booking, and what its passenger or driver can do with it.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { findStartTime } from '@carpool/domain/rules/driving-rules';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { showToast } from '@/components/toast';
import {
  acceptBooking,
  bookingQuery,
  cancelBooking,
  confirmRide,
  declineBooking,
  reportNoShow,
} from '../api/booking-api';
import { tripQuery } from '../api/trip-api';
import { useI18n } from '../i18n/i18n';
import { haptics } from '../ports/haptics';
import { useAction, type Action } from './use-action';
import { useNow } from './use-terms';

/** Read again each minute, since the clock alone opens and closes actions. */
export function useBooking(id: string, enabled = true): UseQueryResult<BookingDetail> {
  return useQuery({ ...bookingQuery(id), enabled, refetchInterval: MINUTE_MS });
}

/** The trip's route and stops. A page that shows them can also do without. */
export function useItinerary(tripId: string): Trip | undefined {
  return useQuery(tripQuery(tripId)).data;
}

/** Live trip opens as soon as the driver could start, so that sharing and SOS never depend on the driver. */
export function useCanFollow(booking: BookingDetail | undefined): boolean {
  const now = useNow();
  if (booking?.status !== 'confirmed') return false;
  const { status, departAt } = booking.trip;
  const opensAt = findStartTime({ status, departAt: new Date(departAt), pickupTimes: [] });
  return status === 'started' || now >= opensAt;
}

interface BookingActions {
  accept: Action;
  answerTookPlace: Action<boolean>;
  decline: (reason: string) => Promise<void>;
  cancel: (reason: string) => Promise<void>;
  reportNoShow: (note: string) => Promise<void>;
}

export function useBookingActions({ id, passenger, cancellation }: BookingDetail): BookingActions {
  const { t } = useI18n();
  return {
    accept: useAction(() => acceptBooking({ id }), {
      onSuccess: () => {
        haptics.succeed();
        showToast(t('booking.request.accepted', { name: passenger.name }));
      },
    }),
    answerTookPlace: useAction((tookPlace: boolean) => confirmRide({ id, tookPlace }), {
      onSuccess: (_result, tookPlace) => showToast(t(tookPlace ? 'booking.tookPlace.thanks' : 'booking.noShow.sent')),
    }),
    decline: (reason) => declineBooking({ id, reason }),
    cancel: (reason) => cancelBooking({ id, reason, expectedRefundCents: cancellation?.refundCents }),
    reportNoShow: (note) => reportNoShow({ id, note }),
  };
}
