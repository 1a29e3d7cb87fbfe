// Whether the car is being heard from, and when it should arrive.
import type { LiveTrip } from '@carpool/domain/contracts/tracking-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card, Divider } from '@/components/card';
import { RouteRail } from '@/components/route-rail';
import { Text } from '@/components/text';
import { useLiveClock } from '@/src/hooks/use-live-clock';
import { useI18n } from '@/src/i18n/i18n';
import { describeLiveView } from '@/src/i18n/live-wording';

export function ProgressCard({ trip, readAtMs }: { trip: LiveTrip; readAtMs: number }): ReactElement {
  const i18n = useI18n();
  const { status, tone, detail, eta } = describeLiveView(trip, useLiveClock(trip, readAtMs), i18n);
  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        {eta !== null && (
          <View accessible>
            <Text variant="small" tone="muted">
              {i18n.t('safety.live.eta')}
            </Text>
            <Text variant="title">{eta}</Text>
          </View>
        )}
        <Badge label={status} tone={tone} />
      </View>
      <Text variant="small" tone="muted">
        {trip.track === null ? detail : i18n.t('safety.live.trackKept')}
      </Text>
      <Divider />
      <RouteRail stops={[{ label: trip.from.label }, { label: trip.to.label }]} />
    </Card>
  );
}
