// Earnings: the balance, the payout account, the months, and the trips and payouts behind them.
import type { ReactElement } from 'react';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useEarnings } from '@/src/hooks/use-earnings';
import { useI18n } from '@/src/i18n/i18n';
import { BalanceCard } from './components/balance-card';
import { EarningLists } from './components/earning-lists';
import { MonthChart } from './components/month-chart';
import { PayoutAccount } from './components/payout-account';

export function EarningsPage(): ReactElement {
  const { t, format } = useI18n();
  const { summary, trips, payouts, refresh } = useEarnings();
  return (
    <Screen title={t('wallet.earnings.title')} onRefresh={refresh}>
      <QueryState query={summary}>
        {(earnings) => (
          <>
            <BalanceCard earnings={earnings} />
            {earnings.heldCents > 0 && (
              <Notice tone="amber" message={t('wallet.earnings.held', { amount: format.money(earnings.heldCents) })} />
            )}
            <PayoutAccount earnings={earnings} />
            {earnings.months.some(({ earnedCents }) => earnedCents > 0) && <MonthChart months={earnings.months} />}
            <EarningLists trips={trips} payouts={payouts} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
