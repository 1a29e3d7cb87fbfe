// Checkout: the ride, how to pay, the promo and the final total, while the seats are held.
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { PriceBreakdown } from '@/components/price-breakdown';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useCheckout } from '@/src/hooks/use-checkout';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import type { PageProps } from '@/src/router/routes';
import { CancellationTerms } from './components/cancellation-terms';
import { DeadEnd } from './components/dead-end';
import { HoldTimer } from './components/hold-timer';
import { MethodPicker } from './components/method-picker';
import { PayBar } from './components/pay-bar';
import { PromoPicker } from './components/promo-picker';
import { RideSummary } from './components/ride-summary';

/** A second booking is fine for a friend, but must never happen by accident. */
function AlreadyBooked({ id }: { id: string }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <Notice tone="blue" title={t('booking.checkout.alreadyBooked')}>
      <Button
        variant="outline"
        size="small"
        className="mt-1 self-start"
        label={t('booking.confirmed.view')}
        onPress={() => navigation.navigate('Booking', { id })}
      />
    </Notice>
  );
}

export function CheckoutPage({ route }: PageProps<'Checkout'>): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { tripId, pickupId, dropoffId, seatNumbers } = route.params;
  const seats = useMemo(
    () => ({ tripId, pickupId, dropoffId, seatNumbers: (seatNumbers ?? '').split(',').map(Number) }),
    [tripId, pickupId, dropoffId, seatNumbers],
  );
  const checkout = useCheckout(seats, (id) => {
    // Back from the confirmation must not lead to a second payment.
    navigation.popToTop();
    navigation.navigate('BookingConfirmed', { id });
  });
  const { quote, deadEnd, hold, isPaying, isUnsettled, earlierBookingId } = checkout;
  const reminder = earlierBookingId !== undefined && <AlreadyBooked id={earlierBookingId} />;

  if (deadEnd) {
    return (
      <Screen title={t('booking.checkout.title')}>
        {reminder}
        <DeadEnd refusal={deadEnd} tripId={tripId} hasBooked={earlierBookingId !== undefined} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('booking.checkout.title')}
      actions={hold && !isUnsettled && <HoldTimer expiresAt={hold.expiresAt} />}
      footer={quote.data && <PayBar checkout={checkout} totalCents={quote.data.totalCents} />}
    >
      {reminder}
      <QueryState query={quote}>
        {(price) => (
          <>
            <RideSummary quote={price} tripId={tripId} seatNumbers={seats.seatNumbers} />
            <Card>
              <PriceBreakdown price={price} seats={seats.seatNumbers.length} />
              {!isUnsettled && <PromoPicker quote={price} choose={checkout.choosePromo} disabled={isPaying} />}
            </Card>
            {!isUnsettled && <MethodPicker method={checkout.method} disabled={isPaying} />}
            <CancellationTerms freeUntil={price.freeCancellationUntil} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
