// A driver's earnings and payouts, and the form for the account that they go to.
import type { Earnings, Payout, TripEarning } from '@carpool/domain/contracts/earnings-contract';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '@/components/toast';
import { earningsQuery, payoutsQuery, refreshEarnings, setPayoutAccount, tripEarningsQuery } from '../api/earnings-api';
import { useI18n } from '../i18n/i18n';
import { cardTokens } from '../ports/card-token-port';
import { bankEntrySchema, type BankEntry } from '../utils/payment-entry';
import { useSchemaForm, type SchemaForm } from './use-schema-form';

const PAYOUT_POLL_MS = 3 * SECOND_MS;

export interface EarningsState {
  summary: UseQueryResult<Earnings>;
  trips: UseInfiniteQueryResult<InfiniteData<{ trips: TripEarning[] }>>;
  payouts: UseInfiniteQueryResult<InfiniteData<{ payouts: Payout[] }>>;
  refresh: () => Promise<void>;
}

export function useEarnings(): EarningsState {
  const summary = useQuery(earningsQuery);
  // No event announces how a payout ended.
  const isPayingOut = summary.data?.payouts[0]?.status === 'pending';
  useEffect(() => {
    if (!isPayingOut) return;
    const timer = setInterval(() => void refreshEarnings(), PAYOUT_POLL_MS);
    return () => clearInterval(timer);
  }, [isPayingOut]);
  return {
    summary,
    trips: useInfiniteQuery(tripEarningsQuery),
    payouts: useInfiniteQuery(payoutsQuery),
    refresh: refreshEarnings,
  };
}

/** What a driver has earned and not received, and whether it has a working account to go to. */
export function useUnpaidEarnings(): { cents: number; isPayable: boolean } {
  const { data } = useQuery({ ...earningsQuery, refetchOnMount: 'always' });
  return {
    cents: data?.balanceCents ?? 0,
    isPayable: data?.hasPayoutAccount === true && data.payouts[0]?.status !== 'failed',
  };
}

export function usePayoutAccountForm(onSaved: () => void): SchemaForm<BankEntry> {
  const { t } = useI18n();
  return useSchemaForm(bankEntrySchema, { transit: '', institution: '', account: '' }, async (entry) => {
    await setPayoutAccount(await cardTokens.tokeniseAccount(entry));
    showToast(t('wallet.account.saved'));
    onSaved();
  });
}
