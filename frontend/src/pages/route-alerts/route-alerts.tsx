// The user's route alerts. Each opens its search.
import type { RouteAlert } from '@carpool/domain/contracts/route-alert-contract';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useDayName } from '@/src/hooks/use-day-name';
import { useRouteAlerts } from '@/src/hooks/use-route-alerts';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { joinEnds } from '@/src/utils/place-names';

function AlertCard({ alert, onRemove }: { alert: RouteAlert; onRemove: () => void }): ReactElement {
  const { t } = useI18n();
  const nameDay = useDayName();
  const navigation = useAppNavigation();
  const { from, to, date, seats } = alert;
  const route = joinEnds(alert.fromCity, alert.toCity);
  return (
    <Card className="flex-row items-center pr-2">
      <Tappable
        className="flex-1 items-start gap-2"
        onPress={() => navigation.push('Results', { from, to, date, seats: String(seats) })}
      >
        <View className="max-w-full">
          <Text variant="strong">{route}</Text>
          <Text variant="small" tone="muted">{`${nameDay(date)} · ${t('common.seats', { count: seats })}`}</Text>
        </View>
        {alert.firedAt ? (
          <Badge tone="green" icon={BellRing} label={t('search.alerts.fired')} />
        ) : (
          <Badge icon={Bell} label={t('search.alerts.waiting')} />
        )}
      </Tappable>
      <IconButton icon={Trash2} tone="muted" label={t('search.alerts.remove', { route })} onPress={onRemove} />
    </Card>
  );
}

export function RouteAlertsPage(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { query, remove } = useRouteAlerts();
  return (
    <Screen title={t('search.alerts.title')} bodyClassName="gap-3" onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ alerts }) =>
          alerts.length === 0 ? (
            <EmptyState icon={Bell} title={t('search.alerts.none')} message={t('search.alerts.noneHint')}>
              <Button label={t('search.submit')} onPress={() => navigation.popTo('Tabs', { screen: 'Search' })} />
            </EmptyState>
          ) : (
            alerts.map((alert) => <AlertCard key={alert.id} alert={alert} onRemove={() => remove.mutate(alert.id)} />)
          )
        }
      </QueryState>
    </Screen>
  );
}
