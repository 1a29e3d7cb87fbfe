// The five tabs at the bottom, with counts of the requests to answer and the unread messages.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/badge';
import { Icon, type LucideIcon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useUnreadTotal } from '../hooks/use-chat';
import { useWaitingTrips } from '../hooks/use-my-trips';
import { useI18n } from '../i18n/i18n';
import { cx } from '../utils/class-names';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Search,
  Trips: Route,
  Publish: CirclePlus,
  Inbox: MessageCircle,
  Profile: UserRound,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useI18n();
  const [unread, { requestCount }] = [useUnreadTotal(), useWaitingTrips()];
  const badges: Partial<Record<keyof TabParams, { count: number; label: string }>> = {
    Trips: { count: requestCount, label: t('booking.trips.toAnswer', { count: requestCount }) },
    Inbox: { count: unread, label: t('common.unread', { count: unread }) },
  };
  return (
    <View role="tablist" className="flex-row border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const [tab, badge] = [t(`common.tabs.${name}`), badges[name]];
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={badge?.count ? `${tab}, ${badge.label}` : tab}
            className="flex-1 items-center gap-0.5 py-2"
            onPress={() => navigation.navigate(name)}
          >
            <View className={cx('h-8 w-14 items-center justify-center rounded-full', selected && 'bg-green-tint')}>
              <Icon icon={TAB_ICONS[name]} tone={selected ? 'green' : 'muted'} size={22} />
              <CountBadge count={badge?.count ?? 0} className="absolute -top-1 left-8" />
            </View>
            <Text
              variant="caption"
              tone={selected ? 'green' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className={cx(selected && 'font-bold')}
            >
              {tab}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
