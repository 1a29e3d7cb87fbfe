// The top of a page: a title bar with Back, or a green hero; and the strip that says there is no connection.
import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/src/hooks/use-online';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';
import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Replaces going back one page. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
  isTab,
}: ScreenHeaderProps & { isTab: boolean }): ReactElement {
  const { t } = useI18n();
  const navigation = use(NavigationContext);
  const goBack = onBack ?? (navigation && !isTab ? () => navigation.goBack() : undefined);
  return (
    <View
      className={cx(
        'min-h-14 flex-row items-center gap-1 border-b border-line bg-card py-1.5 pr-2',
        goBack ? 'pl-1' : 'pl-4',
      )}
    >
      {goBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />}
      <View className="flex-1">
        {title !== undefined && (
          <Text variant={goBack ? 'heading' : 'title'} headingLevel={1} numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

/** Unlike `useIsFocused`, this also works outside a navigator, where sign-in is. */
function useIsInFront(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = (notify: () => void): (() => void) => {
    const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
    return () => stops.forEach((stop) => stop?.());
  };
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

export function Hero({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="gap-4 overflow-hidden rounded-b-[32px] bg-hero px-4 pb-6 pt-5">
      {useIsInFront() && <StatusBar style="light" />}
      <View className="absolute -right-12 -top-16 h-52 w-52 rounded-full bg-black/10" />
      {children}
    </View>
  );
}

export function OfflineStrip(): ReactElement | null {
  const { t } = useI18n();
  if (useOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-amber-tint px-4 py-1.5">
      <Icon icon={WifiOff} tone="amber" size={16} />
      <Text variant="label" tone="amber">
        {t('common.offline')}
      </Text>
    </View>
  );
}
