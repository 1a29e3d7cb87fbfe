// The bottom bar of Trip detail: the total and Book or, for the trip's own driver, the way to manage it.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { VerifyFirst } from '@/components/verify-first';
import { useMe } from '@/src/hooks/use-me';
import type { RideChoice } from '@/src/hooks/use-ride-choice';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

export function BookBar({ choice: { seats, price } }: { choice: RideChoice }): ReactElement {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  const isVerified = useMe().idStatus === 'verified';
  const count = seats.seatNumbers.length;
  return (
    <>
      <VerifyFirst />
      <View className="flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1">
          {price ? (
            <>
              <Text variant="price">{format.money(price.totalCents)}</Text>
              <Text variant="caption" tone={price.discountCents > 0 ? 'green' : 'muted'}>
                {t(price.discountCents > 0 ? 'search.price.withPromo' : 'search.price.allIn', { count })}
              </Text>
            </>
          ) : (
            <Text tone="muted">{t('search.seatMap.title')}</Text>
          )}
        </View>
        <Button
          label={t('search.trip.book')}
          disabled={!isVerified || !price}
          className="min-w-[44%]"
          onPress={() => navigation.navigate('Checkout', { ...seats, seatNumbers: seats.seatNumbers.join(',') })}
        />
      </View>
    </>
  );
}

export function ManageButton({ tripId }: { tripId: string }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return <Button label={t('search.trip.manage')} onPress={() => navigation.navigate('DriverTrip', { id: tripId })} />;
}
