// The ride that is about to be paid for.
import type { Quote } from '@carpool/domain/contracts/checkout-contract';
import Armchair from 'lucide-react-native/icons/armchair';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { useItinerary } from '@/src/hooks/use-booking';
import { describeSeats } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { LegRail } from '../../booking/components/leg-rail';

interface RideSummaryProps {
  quote: Quote;
  tripId: string;
  seatNumbers: number[];
}

export function RideSummary({ quote, tripId, seatNumbers }: RideSummaryProps): ReactElement {
  const i18n = useI18n();
  const trip = useItinerary(tripId);
  return (
    <Card title={i18n.format.date(quote.pickupAt, 'long')}>
      <LegRail leg={quote} />
      <ChipRow>
        <Badge icon={Armchair} tone="purple" label={describeSeats(seatNumbers, i18n)} />
        {trip && <Badge icon={UserRound} label={i18n.t('booking.withDriver', { name: trip.driver.name })} />}
      </ChipRow>
    </Card>
  );
}
