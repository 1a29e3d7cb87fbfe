// The account as a whole: who is signed in, their settings, and the two ways to leave.
import type { PublicProfile, User } from '@carpool/domain/contracts/user-contract';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import type { Language } from '@carpool/domain/utils/text';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { signOut } from '../api/auth-api';
import { queryClient } from '../api/queries';
import { deleteMe, meQuery, profileQuery, updateMe } from '../api/user-api';
import { useI18n } from '../i18n/i18n';
import { useLanguageStore } from '../store/language-store';
import { useAction, useConfirmedAction, type Action, type ConfirmedAction } from './use-action';

const PENDING_POLL_MS = 5 * SECOND_MS;

/** Polls while an identity check is pending, whichever page is open. */
export function useMeQuery(): UseQueryResult<User> {
  return useQuery({
    ...meQuery,
    refetchInterval: ({ state }) => state.data?.idStatus === 'pending' && PENDING_POLL_MS,
  });
}

export function usePublicProfile(id: string): UseQueryResult<PublicProfile> {
  return useQuery(profileQuery(id));
}

export function chooseLanguage(language: Language): void {
  useLanguageStore.setState({ language });
  // Place names and terms come from the server in the reader's language.
  void queryClient.invalidateQueries();
}

/** Tells the server which language to send SMS and e-mail in. A failure is made good at the next start. */
export function useLanguageOnAccount(): void {
  const { language } = useI18n();
  useEffect(() => {
    if (queryClient.getQueryData<User>(meQuery.queryKey)?.language !== language)
      updateMe({ language }).catch(() => undefined);
  }, [language]);
}

export function useOutsideNotices(): Action<boolean> {
  return useAction((outsideNotices: boolean) => updateMe({ outsideNotices }));
}

export function useSignOut(): ConfirmedAction {
  const { t } = useI18n();
  return useConfirmedAction(signOut, () => ({
    title: t('account.signOut.question'),
    message: t('account.signOut.hint'),
    confirmLabel: t('account.signOut.action'),
  }));
}

export function useDeleteAccount(): ConfirmedAction {
  const { t } = useI18n();
  return useConfirmedAction(deleteMe, () => ({
    title: t('account.deletion.question'),
    message: t('account.deletion.final'),
    confirmLabel: t('account.deletion.confirm'),
    destructive: true,
  }));
}
