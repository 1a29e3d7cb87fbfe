// Where to stand and when, on the map of the trip.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import type { Place } from '@carpool/domain/contracts/place-contract';
import { isLive } from '@carpool/domain/rules/booking-rules';
import Armchair from 'lucide-react-native/icons/armchair';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { RouteMap } from '@/components/route-map';
import { Text } from '@/components/text';
import { showError } from '@/components/toast';
import { useItinerary } from '@/src/hooks/use-booking';
import { describeSeats } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { LegRail } from './leg-rail';

/** The phone's own maps app. A browser has none. */
function toMapsUrl({ lat, lng }: Place): string | undefined {
  return Platform.select({ ios: `maps://?daddr=${lat},${lng}`, android: `geo:${lat},${lng}?q=${lat},${lng}` });
}

function MeetingMap({ booking }: { booking: BookingDetail }): ReactElement | null {
  const { t } = useI18n();
  const trip = useItinerary(booking.tripId);
  const { pickup, dropoff } = booking;
  if (!trip) return null;
  return (
    <RouteMap
      className="h-44"
      label={t('booking.detail.map', { from: pickup.label, to: dropoff.label })}
      polyline={trip.polyline}
      ferries={trip.ferries}
      focus={[pickup, dropoff]}
      markers={[
        { id: 'pickup', lat: pickup.lat, lng: pickup.lng, label: pickup.label, kind: 'origin' },
        { id: 'dropoff', lat: dropoff.lat, lng: dropoff.lng, label: dropoff.label, kind: 'destination' },
      ]}
    />
  );
}

export function MeetingCard({ booking }: { booking: BookingDetail }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const mapsUrl = toMapsUrl(booking.pickup);
  const isAhead = isLive(booking);
  return (
    <Card title={format.date(booking.pickupAt, 'long')}>
      {isAhead && <MeetingMap booking={booking} />}
      <LegRail leg={booking} />
      <ChipRow>
        <Badge icon={Armchair} tone="purple" label={describeSeats(booking.seatNumbers, i18n)} />
      </ChipRow>
      {isAhead && booking.pickup.kind === 'city' && (
        <Text variant="small" tone="muted">
          {t('booking.detail.agreeOnSpot', { city: booking.pickup.city })}
        </Text>
      )}
      {isAhead && mapsUrl !== undefined && (
        <Button
          variant="secondary"
          size="small"
          icon={Navigation}
          label={t('booking.detail.directions')}
          onPress={() => void Linking.openURL(mapsUrl).catch(showError)}
        />
      )}
    </Card>
  );
}
