// Publishing a trip, and reading and changing one that is published.
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { StackActions } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { showToast } from '@/components/toast';
import { editTrip, publishTrip, tripQuery } from '../api/trip-api';
import { useI18n } from '../i18n/i18n';
import { haptics } from '../ports/haptics';
import { useAppNavigation } from '../router/navigation';
import { isRefusal } from '../utils/api-error';
import type { Draft } from './use-trip-form';

export type SaveDraft = (draft: Draft) => Promise<void>;

/** Publishes, then opens Driver trip over the form or in its place. */
export function usePublish(opening: 'push' | 'replace'): SaveDraft {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  // The same draft keeps its key, so that trying again after a lost reply gets the trip that was made.
  // An answer ends the attempt, or the server would only repeat it.
  const attempt = useRef<{ json: string; key: string } | null>(null);
  return async (draft) => {
    const json = JSON.stringify(draft);
    if (attempt.current?.json !== json) attempt.current = { json, key: randomUUID() };
    const { trips, seriesId } = await publishTrip(draft, attempt.current.key).catch((error: unknown) => {
      if (isRefusal(error) && error.code !== 'request_in_progress') attempt.current = null;
      throw error;
    });
    attempt.current = null;
    const [first] = trips;
    haptics.succeed();
    showToast(first ? t('publish.published', { count: trips.length }) : t('publish.series.scheduled'));
    navigation.dispatch(StackActions[opening](first ? 'DriverTrip' : 'Series', { id: first?.id ?? seriesId }));
  };
}

export function usePublishedTrip(id: string): { query: UseQueryResult<Trip>; save: SaveDraft } {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return {
    query: useQuery(tripQuery(id)),
    save: async (draft) => {
      await editTrip(id, draft);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  };
}
