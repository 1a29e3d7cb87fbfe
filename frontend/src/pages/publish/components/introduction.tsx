// What Publish shows before there is a route: the driver's weekly series, and how driving works.
import type { Series } from '@carpool/domain/contracts/series-contract';
import Fuel from 'lucide-react-native/icons/fuel';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { MenuGroup, MenuRow } from '@/components/menu';
import { VerifyFirst } from '@/components/verify-first';
import { useMe } from '@/src/hooks/use-me';
import { useSeriesList } from '@/src/hooks/use-series';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { joinEnds } from '@/src/utils/place-names';

const POINTS = [
  { name: 'costs', icon: Fuel, tone: 'green' },
  { name: 'choice', icon: UserRoundCheck, tone: 'blue' },
  { name: 'payout', icon: Wallet, tone: 'purple' },
] as const;

function SeriesRow({ series: { id, places, weekdays, time, until } }: { series: Series }): ReactElement {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  const days = weekdays.map((weekday) => format.weekday(weekday)).join(', ');
  return (
    <MenuRow
      icon={Repeat}
      tone="blue"
      label={joinEnds(places[0]?.city ?? '', places.at(-1)?.city ?? '')}
      hint={t('publish.series.summary', { days, time: format.time(time), until: format.date(until, 'full') })}
      onPress={() => navigation.navigate('Series', { id })}
    />
  );
}

export function Introduction(): ReactElement {
  const { t } = useI18n();
  const { idStatus } = useMe();
  const running = useSeriesList().data?.series ?? [];
  return (
    <>
      {idStatus !== 'verified' && (
        <Card className="py-1">
          <VerifyFirst />
        </Card>
      )}
      {running.length > 0 && (
        <MenuGroup title={t('publish.series.list')}>
          {running.map((series) => (
            <SeriesRow key={series.id} series={series} />
          ))}
        </MenuGroup>
      )}
      <MenuGroup title={t('publish.intro.title')}>
        {POINTS.map(({ name, ...tile }) => (
          <MenuRow key={name} {...tile} label={t(`publish.intro.${name}`)} hint={t(`publish.intro.${name}Hint`)} />
        ))}
      </MenuGroup>
    </>
  );
}
