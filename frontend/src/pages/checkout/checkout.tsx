// Checkout: the ride, how to pay, the promo and the final total, while the seats are held.
import Armchair from 'lucide-react-native/icons/armchair';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { PriceBreakdown } from '@/components/price-breakdown';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useCheckout } from '@/src/hooks/use-checkout';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import type { PageProps } from '@/src/router/routes';
import type { ApiError } from '@/src/utils/api-error';
import { CancellationTerms } from './components/cancellation-terms';
import { HoldTimer } from './components/hold-timer';
import { MethodPicker } from './components/method-picker';
import { PayBar } from './components/pay-bar';
import { PromoPicker } from './components/promo-picker';
import { RideSummary } from './components/ride-summary';

function DeadEnd({ refusal, tripId }: { refusal: ApiError; tripId: string }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isTaken = refusal.code === 'seat_unavailable';
  return (
    <View role="alert" className="grow">
      <EmptyState
        icon={Armchair}
        tone="orange"
        title={isTaken ? refusal.message : t('booking.checkout.cannotBook')}
        message={isTaken ? t('booking.checkout.seatTaken') : refusal.message}
      >
        {refusal.code === 'identity_required' ? (
          <Button label={t('common.verifyIdentity')} onPress={() => navigation.replace('Identity')} />
        ) : (
          <Button
            label={t('booking.checkout.backToTrip')}
            onPress={() => navigation.popTo('TripDetail', { id: tripId }, { merge: true })}
          />
        )}
      </EmptyState>
    </View>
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
  const { quote, deadEnd, hold, isPaying, isUnsettled } = checkout;

  if (deadEnd) {
    return (
      <Screen title={t('booking.checkout.title')}>
        <DeadEnd refusal={deadEnd} tripId={tripId} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('booking.checkout.title')}
      actions={hold && !isUnsettled && <HoldTimer expiresAt={hold.expiresAt} />}
      footer={quote.data && <PayBar checkout={checkout} totalCents={quote.data.totalCents} />}
    >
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
