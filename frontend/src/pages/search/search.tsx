// The Search tab: where and when, then the searches made lately and the current offers.
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useMe } from '@/src/hooks/use-me';
import { useSearchForm } from '@/src/hooks/use-search-form';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { Offers } from './components/offers';
import { SearchCard } from './components/search-card';
import { Shortcuts } from './components/shortcuts';

function Greeting(): ReactElement {
  const { t } = useI18n();
  const me = useMe();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={{ name: me.name, photoUrl: me.photoUrl }} size={44} />
      <View className="flex-1">
        <Text variant="small" tone="on-hero-muted" numberOfLines={1}>
          {t('search.greeting', { name: me.name.split(' ')[0] ?? '' })}
        </Text>
        <Text variant="price" tone="on-hero" headingLevel={1}>
          {t('search.title')}
        </Text>
      </View>
      <IconButton
        icon={Bell}
        label={t('search.alerts.title')}
        tone="on-hero"
        className="bg-black/20"
        onPress={() => navigation.navigate('RouteAlerts')}
      />
    </View>
  );
}

export function SearchPage(): ReactElement {
  const form = useSearchForm();
  return (
    <Screen
      hero={
        <>
          <Greeting />
          <SearchCard form={form} />
        </>
      }
    >
      <Offers onSearch={form.search} />
      <Shortcuts onSearch={form.search} />
    </Screen>
  );
}
