// The frame of every page: header, offline strip, scrolling body and bottom bar, clear of the notch and the keyboard.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cx } from '@/src/utils/class-names';
import { Hero, OfflineStrip, ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the header with a green hero that scrolls away. It must hold a `headingLevel={1}` text. */
  hero?: ReactNode;
  /** The fixed bottom bar, for the page's one main action. */
  footer?: ReactNode;
  /** False for a page that brings its own list or map: the body then fills the space, with no padding. */
  scroll?: boolean;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  bodyClassName?: string;
  children?: ReactNode;
}

function usePullToRefresh(onRefresh: ScreenProps['onRefresh']): ReactElement<RefreshControl['props']> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

export function Screen({
  hero,
  footer,
  scroll = true,
  onRefresh,
  bodyClassName,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const refreshControl = usePullToRefresh(onRefresh);
  const top = hero ? <Hero>{hero}</Hero> : null;
  return (
    <View className={cx('flex-1', footer ? 'bg-card' : 'bg-page')} style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
      {/* The home bar's inset is padded outside, so the keyboard's overlap is measured above it. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={hero ? 'bg-hero' : 'bg-card'} style={{ height: insets.top }} />
        {!hero && <ScreenHeader isTab={isTab} {...header} />}
        <OfflineStrip />
        {scroll ? (
          <ScrollView
            tabIndex={0}
            className="flex-1 bg-page"
            contentContainerClassName="grow"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {top}
            <View className={cx('grow gap-4 p-4', bodyClassName)}>{children}</View>
          </ScrollView>
        ) : (
          <View className={cx('flex-1 bg-page', bodyClassName)}>
            {top}
            {children}
          </View>
        )}
        {footer ? <View className="gap-2 border-t border-line bg-card px-4 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
