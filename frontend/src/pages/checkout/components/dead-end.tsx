// Checkout when these seats can't be booked at all, with the way out.
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import type { ApiError } from '@/src/utils/api-error';

interface DeadEndProps {
  refusal: ApiError;
  tripId: string;
  /** The seat may then be the passenger's own, and paid for. */
  hasBooked: boolean;
}

export function DeadEnd({ refusal, tripId, hasBooked }: DeadEndProps): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const words =
    refusal.code === 'seat_unavailable'
      ? { title: refusal.message, message: hasBooked ? undefined : t('booking.checkout.seatTaken') }
      : { title: t('booking.checkout.cannotBook'), message: refusal.message };
  return (
    <View role="alert" className="grow">
      <EmptyState icon={Armchair} tone="orange" {...words}>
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
