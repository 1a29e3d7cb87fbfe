// For as long as someone is signed in: sends their position where it is due, and shows the alerts that concern them.
import { getLiveTripContract } from '@carpool/domain/contracts/tracking-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidate } from '../api/queries';
import { link } from '../api/realtime';
import { feedsQuery } from '../api/tracking-api';
import { currentI18n } from '../i18n/i18n';
import { localPush } from '../ports/push-port';
import { followFeeds } from '../tracking/ping-queue';
import { useLocationAccess } from './use-location-access';

function useFeeds(): void {
  const { data, dataUpdatedAt } = useQuery({ ...feedsQuery, refetchInterval: 5 * MINUTE_MS });
  const access = useLocationAccess();
  useEffect(() => {
    if (!data || !access || access === 'off') return;
    // Android refuses to start from behind another app. Returning to this one reads the feeds again, and retries.
    followFeeds(access === 'granted' ? data.feeds : [], Date.parse(data.now) - dataUpdatedAt).catch(() => undefined);
  }, [data, dataUpdatedAt, access]);
}

export function useTracking(userId: string): void {
  useFeeds();
  useEffect(
    () =>
      link.on('alert:new', (alert) => {
        // An agent's socket hears everyone's alerts.
        if (alert.userId !== userId) return;
        const { t } = currentI18n();
        const target = { page: 'LiveTrip', id: alert.tripId } as const;
        void invalidate(getLiveTripContract);
        localPush.fire({ title: t(`safety.alerts.${alert.kind}.title`), body: t('safety.alerts.question'), target });
      }),
    [userId],
  );
}
