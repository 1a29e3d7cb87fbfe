// Checkout's state: the quote and its promo, the hold, and a payment that can always be tried again safely.
import type { Hold, PromoChoice, Quote, SeatChoice } from '@carpool/domain/contracts/checkout-contract';
import { onlineManager, useInfiniteQuery, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshBookings } from '../api/booking-api';
import { placeOrder, quoteQuery, tryPromo } from '../api/checkout-api';
import { myBookingsQuery } from '../api/my-trips-api';
import { haptics } from '../ports/haptics';
import { hasCode, isRefusal, type ApiError } from '../utils/api-error';
import type { Action } from './use-action';
import { usePaymentMethod, type PaymentMethod } from './use-payment-method';
import { useSeatHold } from './use-seat-hold';

/** Refusals that the passenger can get past without leaving Checkout. */
const PASSING = [
  'payment_declined',
  'price_changed',
  'promo_invalid',
  'hold_expired',
  'request_in_progress',
  'rate_limited',
];

const isDeadEnd = (error: unknown): error is ApiError => isRefusal(error) && !PASSING.includes(error.code);

/** Whether an order may have been booked unknown to us, after a try that failed this way. */
function isStillUnsettled(wasUnsettled: boolean, error: unknown): boolean {
  if (hasCode(error, 'rate_limited')) return wasUnsettled;
  return isRefusal(error) ? hasCode(error, 'request_in_progress') : !hasCode(error, 'processor_unavailable');
}

async function sendOrder({
  hold,
  shown,
  method,
}: {
  hold: Hold;
  shown: Quote;
  method: PaymentMethod;
}): Promise<string> {
  const { promoCode, totalCents } = shown;
  const payment = await method.authorise(totalCents);
  const bookingId = await placeOrder({ holdId: hold.id, ...payment, promoCode, expectedTotalCents: totalCents });
  method.keepNewCard();
  return bookingId;
}

export interface Checkout {
  quote: UseQueryResult<Quote>;
  choosePromo: Action<PromoChoice, void>;
  method: PaymentMethod;
  hold: Hold | undefined;
  isHolding: boolean;
  holdAgain: () => void;
  pay: () => void;
  isPaying: boolean;
  /** An order went out and no answer came. Until one does, nothing can change and only that hold is tried. */
  isUnsettled: boolean;
  /** Pay was pressed with no connection, so nothing was sent. */
  wasOffline: boolean;
  /** Why the last hold or payment failed. */
  failure: Error | null;
  /** Why these seats can't be booked at all. */
  deadEnd: ApiError | undefined;
  /** A booking that the passenger already has on this trip. */
  earlierBookingId: string | undefined;
}

export function useCheckout(seats: SeatChoice, onBooked: (bookingId: string) => void): Checkout {
  const hold = useSeatHold(seats);
  const upcoming = useInfiniteQuery(myBookingsQuery('upcoming')).data?.pages.flatMap((page) => page.bookings);
  const [promo, setPromo] = useState<PromoChoice>();
  const [isUnsettled, setUnsettled] = useState(false);
  const [wasOffline, setWasOffline] = useState(false);

  const order = useMutation({
    mutationFn: sendOrder,
    onSuccess: () => {
      haptics.succeed();
      void refreshBookings();
    },
    onError: (error) => {
      haptics.fail();
      setUnsettled((was) => isStillUnsettled(was, error));
      if (hasCode(error, 'promo_invalid')) setPromo(undefined);
    },
  });
  const method = usePaymentMethod(order.reset);
  const isPaying = order.isPending || order.isSuccess;
  // The booking spends its promo, so a quote read during the payment would show another total. It is read after.
  const quote = useQuery({ ...quoteQuery(seats, promo), enabled: !isPaying && !isUnsettled });
  const choosePromo = useMutation({
    mutationFn: (code: PromoChoice) => tryPromo(seats, code),
    onSuccess: (_result, code) => {
      setPromo(code);
      order.reset();
    },
  });

  const pay = (): void => {
    setWasOffline(!onlineManager.isOnline());
    if (!onlineManager.isOnline()) return haptics.fail();
    if (hold.data && quote.data) order.mutate({ hold: hold.data, shown: quote.data, method }, { onSuccess: onBooked });
  };
  const holdAgain = (): void => {
    order.reset();
    setWasOffline(false);
    hold.mutate(seats, { onSuccess: () => void quote.refetch() });
  };

  return {
    quote,
    choosePromo,
    method,
    hold: hasCode(order.error, 'hold_expired') ? undefined : hold.data,
    isHolding: hold.isIdle || hold.isPending,
    holdAgain,
    pay,
    isPaying,
    isUnsettled,
    wasOffline,
    failure: order.error ?? hold.error,
    deadEnd: [order.error, hold.error].find(isDeadEnd),
    earlierBookingId: upcoming?.find(({ id, tripId }) => tripId === seats.tripId && id !== hold.data?.id)?.id,
  };
}
