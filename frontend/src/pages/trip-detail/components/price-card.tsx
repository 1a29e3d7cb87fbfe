// The price line by line, and what the seat pays for.
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { PriceBreakdown } from '@/components/price-breakdown';
import { Text } from '@/components/text';
import type { RideChoice } from '@/src/hooks/use-ride-choice';
import { useI18n } from '@/src/i18n/i18n';

export function PriceCard({ trip, choice }: { trip: Trip; choice: RideChoice }): ReactElement {
  const { t, format } = useI18n();
  const { price, covers, seats, ride } = choice;
  const figures = covers && {
    distance: format.distance(covers.distanceKm),
    fuel: format.money(covers.fuelCents),
    tolls: format.money(covers.tollCents),
    whole: format.distance(trip.distanceKm),
    price: format.money(ride.seatPriceCents),
  };
  const sentences = covers && [
    ride.seatPriceCents < trip.seatPriceCents && t('search.price.leg', figures),
    t(covers.tollCents > 0 ? 'search.price.fuelAndTolls' : 'search.price.fuel', figures),
  ];
  return (
    <Card title={t('search.price.title')}>
      {price ? (
        <PriceBreakdown price={price} seats={seats.seatNumbers.length} />
      ) : (
        <Text tone="muted">{t('search.price.noSeat')}</Text>
      )}
      {sentences && (
        <Notice icon={Fuel} title={t('search.price.covers')} message={sentences.filter(Boolean).join(' ')} />
      )}
    </Card>
  );
}
