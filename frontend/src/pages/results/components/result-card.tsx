// One ride among the results: who drives, the all-in price, where and when, and why it ranks.
import type { Match } from '@carpool/domain/contracts/search-contract';
import { priceSeats } from '@carpool/domain/rules/price-rules';
import Armchair from 'lucide-react-native/icons/armchair';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { Icon } from '@/components/icon';
import { PREFERENCE_ICONS } from '@/components/preferences';
import { RouteRail } from '@/components/route-rail';
import { Rating } from '@/components/stars';
import { Text } from '@/components/text';
import { useMe } from '@/src/hooks/use-me';
import { usePlace } from '@/src/hooks/use-places';
import { useI18n } from '@/src/i18n/i18n';
import {
  describeArrival,
  describeDistance,
  describeDuration,
  describeFerries,
  describeTimeDiff,
  joinDetails,
} from '@/src/i18n/ride-text';
import { useAppNavigation } from '@/src/router/navigation';
import type { Journey } from '@/src/store/recent-store';
import { isPartOfTrip } from '@/src/utils/itinerary';
import { joinEnds } from '@/src/utils/place-names';

function DriverAndPrice({ match, seats }: { match: Match; seats: number }): ReactElement {
  const { t, format } = useI18n();
  const { driver } = match.trip;
  const parts = {
    count: seats,
    price: format.money(match.seatPriceCents),
    fee: format.money(priceSeats(match.seatPriceCents, seats).feeCents),
  };
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={driver} size={44} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {driver.name}
          </Text>
          <Text variant="price" tone="green">
            {format.money(match.totalCents)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Rating person={driver} />
          <Text variant="caption" tone="muted" className="ml-auto font-normal">
            {t('search.ride.priceParts', parts)}
          </Text>
        </View>
      </View>
    </View>
  );
}

function FerryLine({ match }: { match: Match }): ReactElement | null {
  const ferries = describeFerries(match, useI18n());
  if (!ferries) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Ship} tone="blue" size={16} />
      <Text variant="small" tone="blue" className="flex-1 font-medium">
        {ferries}
      </Text>
    </View>
  );
}

function Facts({ match }: { match: Match }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const wanted = useMe().prefs;
  return (
    <ChipRow>
      <Badge tone="blue" icon={Clock} label={describeDuration(match, i18n)} />
      <Badge tone="purple" icon={Armchair} label={t('search.ride.freeSeats', { count: match.freeSeats.length })} />
      <View className="ml-auto flex-row gap-1.5">
        {match.trip.prefs.map((pref) => (
          <View key={pref} role="img" aria-label={t(`common.prefs.${pref}`)}>
            <Icon icon={PREFERENCE_ICONS[pref]} tone={wanted.includes(pref) ? 'green' : 'muted'} size={16} />
          </View>
        ))}
      </View>
    </ChipRow>
  );
}

/** What ranks the ride besides its distances, which stand under its places. */
function Reasons({ match }: { match: Match }): ReactElement | null {
  const i18n = useI18n();
  const { t } = i18n;
  const wanted = useMe().prefs;
  const { trip, timeDiffMin } = match;
  const isPartial = isPartOfTrip(match, trip.originCity, trip.destCity);
  const reasons = joinDetails([
    timeDiffMin !== null && describeTimeDiff(timeDiffMin, i18n),
    wanted.length > 0 && wanted.every((pref) => trip.prefs.includes(pref)) && t('search.ride.suited'),
  ]);
  if (!reasons && !isPartial) return null;
  return (
    <View className="-mx-4 -mb-4 gap-0.5 border-t border-line px-4 py-2.5">
      {reasons !== undefined && (
        <Text variant="caption" className="font-semibold">
          {reasons}
        </Text>
      )}
      {isPartial && (
        <Text variant="caption" tone="muted" className="font-normal">
          {t('search.ride.partOf', { route: joinEnds(trip.originCity, trip.destCity) })}
        </Text>
      )}
    </View>
  );
}

export function ResultCard({ match, journey }: { match: Match; journey: Journey }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const navigation = useAppNavigation();
  const { trip, pickup, dropoff } = match;
  const { from, to, seats } = journey;
  const isOwn = useMe().id === trip.driver.id;
  const pickupDetail = describeDistance(pickup, usePlace(from), i18n);
  const dropoffDetail = describeDistance(dropoff, usePlace(to), i18n);
  const open = (): void =>
    navigation.navigate('TripDetail', { id: trip.id, from, to, pickupId: pickup.place.placeId, seats: String(seats) });
  return (
    <Card onPress={open}>
      {isOwn && <Badge tone="green" icon={CarFront} label={t('search.ride.own')} className="self-start" />}
      <DriverAndPrice match={match} seats={seats} />
      <RouteRail
        stops={[
          { label: pickup.place.label, time: format.time(pickup.at), detail: pickupDetail },
          {
            label: dropoff.place.label,
            time: format.time(dropoff.at),
            detail: joinDetails([dropoffDetail, describeArrival(match, i18n)]),
          },
        ]}
      />
      <FerryLine match={match} />
      <Facts match={match} />
      <Reasons match={match} />
    </Card>
  );
}
