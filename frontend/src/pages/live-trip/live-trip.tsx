// The car on its route, with sharing and the safety button; afterwards, the way that it took.
import type { LiveTrip } from '@carpool/domain/contracts/tracking-contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/button';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useLiveTrip } from '@/src/hooks/use-live-trip';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import type { PageProps } from '@/src/router/routes';
import { AlertNotices } from './components/alert-notices';
import { LiveMap } from './components/live-map';
import { LocationNotice } from './components/location-notice';
import { ProgressCard } from './components/progress-card';
import { ShareCard } from './components/share-card';
import { SosButton } from './components/sos-button';

/** A driver has a thread with each passenger, so theirs opens the Inbox. */
function ChatShortcut({ trip: { threadId } }: { trip: LiveTrip }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const open = (): void =>
    threadId ? navigation.navigate('Thread', { id: threadId }) : navigation.popTo('Tabs', { screen: 'Inbox' });
  return <IconButton icon={MessageCircle} tone="green" label={t('safety.live.chat')} onPress={open} />;
}

export function LiveTripPage({ route }: PageProps<'LiveTrip'>): ReactElement {
  const { t } = useI18n();
  const { id } = route.params;
  const query = useLiveTrip(id);
  // Calling 911 must not wait for the trip to load.
  const isOpen = query.data?.isOpen ?? true;
  return (
    <Screen
      title={t(isOpen ? 'safety.live.title' : 'safety.live.pastTitle')}
      scroll={false}
      actions={query.data && <ChatShortcut trip={query.data} />}
      footer={isOpen && <SosButton tripId={id} />}
    >
      <QueryState query={query}>
        {(trip) => (
          <>
            <LiveMap trip={trip} />
            <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-3 p-4">
              <AlertNotices tripId={id} trip={trip} />
              {isOpen && <LocationNotice role={trip.role} />}
              <ProgressCard trip={trip} readAtMs={query.dataUpdatedAt} />
              {isOpen && <ShareCard tripId={id} share={trip.share} />}
            </ScrollView>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
