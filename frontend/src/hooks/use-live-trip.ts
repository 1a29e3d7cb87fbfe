// One trip, live, and what its traveller can do: share it, call for help, or say that all is well.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import type { LiveTrip } from '@carpool/domain/contracts/tracking-contract';
import { PING_EVERY_MS } from '@carpool/domain/rules/tracking-rules';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { showToast } from '@/components/toast';
import { link } from '../api/realtime';
import { answerFine, liveTripQuery, revokeShare, sendSos, shareTrip } from '../api/tracking-api';
import { useI18n } from '../i18n/i18n';
import { readPosition } from '../ports/position-port';
import { useAction, type Action } from './use-action';
import { askForLocation, useLocationAccess } from './use-location-access';

const MAX_SOS_WAIT_MS = 2 * SECOND_MS;

export function useLiveTrip(id: string): UseQueryResult<LiveTrip> {
  const isFocused = useIsFocused();
  const query = useQuery({ ...liveTripQuery(id), refetchInterval: isFocused && 2 * PING_EVERY_MS });
  const { data, refetch } = query;
  const mustAsk = useLocationAccess() === 'undetermined' && data?.role === 'driver' && data.stage === 'under_way';

  // A ping also moves the ETA and the stage, which only the server knows.
  useEffect(
    () => link.on('ping:new', ({ tripId }) => isFocused && tripId === id && void refetch({ cancelRefetch: false })),
    [id, isFocused, refetch],
  );
  useEffect(() => {
    if (mustAsk) void askForLocation();
  }, [mustAsk]);
  return query;
}

export function useSharing(tripId: string): { start: Action; revoke: Action<string>; copy: Action<string> } {
  const { t } = useI18n();
  return {
    start: useAction(async () => {
      if ((await askForLocation()) === 'granted') await shareTrip(tripId);
    }),
    revoke: useAction(revokeShare, { onSuccess: () => showToast(t('safety.share.stopped')) }),
    copy: useAction((url: string) => setStringAsync(url), { onSuccess: () => showToast(t('safety.share.copied')) }),
  };
}

async function readPositionQuickly(): Promise<LatLng | undefined> {
  const timeout = new Promise<undefined>((resolve) => setTimeout(resolve, MAX_SOS_WAIT_MS));
  const position = await Promise.race([readPosition(), timeout]);
  return typeof position === 'object' ? position : undefined;
}

/** It waits for no permission and hardly for a fix: the server has the last known position. */
export function useSos(tripId: string): Action {
  const access = useLocationAccess();
  const send = async (): Promise<void> =>
    sendSos(tripId, access === 'granted' ? await readPositionQuickly() : undefined);
  return useAction(send, { onError: undefined });
}

export function useFineAnswer(tripId: string): Action {
  return useAction(() => answerFine(tripId));
}
