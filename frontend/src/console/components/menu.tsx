// What stays in view on every page: the menu with its counts, and the strips for an SOS or a lost connection.
import { countQueuesContract, type QueueCounts } from '@carpool/domain/contracts/console-queue-contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Headset from 'lucide-react-native/icons/headset';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { CountBadge } from '@/components/badge';
import { Icon, IconTile } from '@/components/icon';
import { Text } from '@/components/text';
import { useChatState } from '@/src/hooks/use-chat';
import { useMe } from '@/src/hooks/use-me';
import { cx } from '@/src/utils/class-names';
import { useRecord } from '../hooks/use-server';
import { useTexts } from '../i18n/texts';
import { Link } from './link';
import { LanguageButton, SignOutButton } from './session-buttons';

const ENTRIES = [
  { page: 'Chats', icon: MessageCircle, queue: 'chats' },
  { page: 'Alerts', icon: Siren, queue: 'alerts' },
  { page: 'Checks', icon: IdCard, queue: 'checks' },
  { page: 'Reports', icon: Flag, queue: 'reports' },
  { page: 'Earnings', icon: HandCoins, queue: 'earnings' },
  { page: 'Find', icon: Search, queue: null },
  { page: 'Campaigns', icon: Tag, queue: null },
  { page: 'Audit', icon: ClipboardList, queue: null },
] as const;

const useCounts = (): QueueCounts | undefined => useRecord(countQueuesContract, {}).data;

export function Menu({ current }: { current: string }): ReactElement {
  const t = useTexts();
  const me = useMe();
  const counts = useCounts();
  return (
    <ScrollView
      role="navigation"
      className="w-60 shrink-0 grow-0 border-r border-line bg-card"
      contentContainerClassName="grow gap-1 p-3"
    >
      <View className="flex-row items-center gap-3 px-1 pb-4 pt-2">
        <IconTile icon={Headset} />
        <Text variant="strong" className="flex-1 font-bold">
          {t('title')}
        </Text>
      </View>
      {ENTRIES.map(({ page, icon, queue }) => (
        <Link
          key={page}
          page={page}
          current={page === current}
          className={cx('min-h-11 flex-row items-center gap-3 rounded-xl px-3', page === current && 'bg-green-tint')}
        >
          <Icon icon={icon} tone={page === current ? 'green' : 'muted'} />
          <Text variant="label" tone={page === current ? 'green' : 'ink'} className="flex-1">
            {t(`menu.${page}`)}
          </Text>
          <CountBadge count={(queue && counts?.[queue]) ?? 0} />
        </Link>
      ))}
      <Text variant="small" tone="muted" numberOfLines={1} className="mt-auto px-3 pb-1 pt-4 text-center">
        {me.name || me.contact}
      </Text>
      <LanguageButton variant="ghost" />
      <SignOutButton />
    </ScrollView>
  );
}

export function Warnings(): ReactElement {
  const t = useTexts();
  const { sos = 0, alerts = 0, chats = 0 } = useCounts() ?? {};
  const connected = useChatState((state) => state.connected);
  // For an agent who is in another tab.
  useEffect(() => {
    document.title = [sos > 0 && 'SOS', alerts + chats > 0 && `(${alerts + chats})`, t('title')]
      .filter(Boolean)
      .join(' ');
  }, [sos, alerts, chats, t]);
  return (
    <View aria-live="assertive">
      {sos > 0 && (
        <Link page="Alerts" className="min-h-11 flex-row items-center justify-center gap-2 bg-red px-4">
          <Icon icon={Siren} tone="on-primary" />
          <Text variant="strong" tone="on-primary" className="underline">
            {t('sos', { count: sos })}
          </Text>
        </Link>
      )}
      {!connected && (
        <Text variant="label" tone="amber" className="bg-amber-tint px-4 py-2 text-center">
          {t('reconnecting')}
        </Text>
      )}
    </View>
  );
}
