// Earnings trip by trip, and the payouts that they went out in.
import type { Payout, TripEarning } from '@carpool/domain/contracts/earnings-contract';
import CarFront from 'lucide-react-native/icons/car-front';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { AmountRow } from '@/components/amount-row';
import { EmptyState } from '@/components/empty-state';
import { LoadMore } from '@/components/load-more';
import { MenuGroup } from '@/components/menu';
import { QueryState } from '@/components/query-state';
import { Tabs } from '@/components/tabs';
import type { EarningsState } from '@/src/hooks/use-earnings';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { toPhoneTime } from '@/src/utils/calendar';

const LISTS = ['trips', 'payouts'] as const;
const PAYOUT_TONES = { pending: 'amber', paid: 'green', failed: 'red' } as const;

function TripRow({ trip }: { trip: TripEarning }): ReactElement {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  const details = [
    `${format.date(trip.departAt)} · ${t('wallet.earnings.bookings', { count: trip.bookingCount })}`,
    trip.dueAt && t('wallet.earnings.dueOn', { time: format.dateTime(trip.dueAt) }),
    trip.heldCents > 0 && t('wallet.earnings.heldPart', { amount: format.money(trip.heldCents) }),
  ];
  return (
    <AmountRow
      icon={CarFront}
      label={`${trip.originPlace.city} → ${trip.destPlace.city}`}
      amount={format.money(trip.earningCents)}
      details={details}
      onPress={() => navigation.navigate('DriverTrip', { id: trip.tripId })}
    />
  );
}

function PayoutRow({ payout }: { payout: Payout }): ReactElement {
  const { t, format } = useI18n();
  return (
    <AmountRow
      icon={Landmark}
      tone={PAYOUT_TONES[payout.status]}
      label={t(`wallet.earnings.payoutStates.${payout.status}`)}
      amount={format.money(payout.amountCents)}
      amountTone={payout.status === 'failed' ? 'muted' : 'ink'}
      details={[format.date(toPhoneTime(payout.at), 'full'), payout.reason]}
    />
  );
}

export function EarningLists({ trips, payouts }: Pick<EarningsState, 'trips' | 'payouts'>): ReactElement {
  const { t } = useI18n();
  const [list, setList] = useState<(typeof LISTS)[number]>('trips');
  const isTrips = list === 'trips';
  const query = isTrips ? trips : payouts;
  const rows = isTrips
    ? trips.data?.pages.flatMap((page) => page.trips.map((trip) => <TripRow key={trip.tripId} trip={trip} />))
    : payouts.data?.pages.flatMap((page) => page.payouts.map((one) => <PayoutRow key={one.id} payout={one} />));
  const empty = (
    <EmptyState
      icon={isTrips ? CarFront : Landmark}
      title={t(isTrips ? 'wallet.earnings.noTripsTitle' : 'wallet.earnings.noPayoutsTitle')}
      message={t(isTrips ? 'wallet.earnings.noTripsMessage' : 'wallet.earnings.noPayoutsMessage')}
    />
  );
  return (
    <>
      <Tabs
        label={t('wallet.earnings.lists')}
        variant="underline"
        value={list}
        options={LISTS.map((value) => ({ value, label: t(`wallet.earnings.${value}`) }))}
        onChange={setList}
      />
      <QueryState query={query}>{() => (rows?.length ? <MenuGroup>{rows}</MenuGroup> : empty)}</QueryState>
      <LoadMore query={query} />
    </>
  );
}
