// Searches that take one tap: the user's latest or, until there are any, the country's main corridors.
import History from 'lucide-react-native/icons/history';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { MenuGroup, MenuRow } from '@/components/menu';
import { useDayName } from '@/src/hooks/use-day-name';
import { useRouteTitle } from '@/src/hooks/use-places';
import type { SearchForm } from '@/src/hooks/use-search-form';
import { useToday } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import { forgetRecents, useRecentStore, type Journey } from '@/src/store/recent-store';
import { laterOf } from '@/src/utils/calendar';

const CORRIDORS = [
  { from: 'montreal-qc', to: 'quebec-qc' },
  { from: 'toronto-on', to: 'ottawa-on' },
  { from: 'calgary-ab', to: 'edmonton-ab' },
  { from: 'vancouver-bc', to: 'kelowna-bc' },
];

interface ShortcutProps {
  onSearch: SearchForm['search'];
}

function CorridorRow({ onSearch, ...ends }: Pick<Journey, 'from' | 'to'> & ShortcutProps): ReactElement {
  return <MenuRow icon={Route} label={useRouteTitle(ends)} onPress={() => onSearch(ends)} />;
}

function RecentRow({ journey, onSearch }: { journey: Journey } & ShortcutProps): ReactElement {
  const { t, format } = useI18n();
  const day = useDayName()(laterOf(journey.date, useToday()));
  const details = [day, journey.time && format.time(journey.time), t('common.seats', { count: journey.seats })];
  return (
    <MenuRow
      icon={History}
      tone="grey"
      label={useRouteTitle(journey)}
      hint={joinDetails(details)}
      onPress={() => onSearch({ time: undefined, ...journey })}
    />
  );
}

export function Shortcuts({ onSearch }: ShortcutProps): ReactElement {
  const { t } = useI18n();
  const searches = useRecentStore((recents) => recents.searches);
  if (searches.length === 0) {
    return (
      <MenuGroup title={t('search.corridors')}>
        {CORRIDORS.map((ends) => (
          <CorridorRow key={ends.from} {...ends} onSearch={onSearch} />
        ))}
      </MenuGroup>
    );
  }
  return (
    <>
      <MenuGroup title={t('search.recent')}>
        {searches.map((journey) => (
          <RecentRow key={journey.from + journey.to} journey={journey} onSearch={onSearch} />
        ))}
      </MenuGroup>
      <Button label={t('search.clearRecent')} variant="ghost" size="small" className="-mt-2" onPress={forgetRecents} />
    </>
  );
}
