// Every charge and refund, by month. Each opens its receipt.
import type { Payment } from '@carpool/domain/contracts/payment-contract';
import CarFront from 'lucide-react-native/icons/car-front';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { AmountRow } from '@/components/amount-row';
import { EmptyState } from '@/components/empty-state';
import { LoadMore } from '@/components/load-more';
import { MenuGroup } from '@/components/menu';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { usePayments } from '@/src/hooks/use-wallet';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  const isRefund = payment.kind === 'refund';
  return (
    <AmountRow
      icon={isRefund ? Undo2 : CarFront}
      tone={isRefund ? 'green' : 'blue'}
      label={`${payment.pickup.city} → ${payment.dropoff.city}`}
      amount={`${isRefund ? '+' : ''}${format.money(payment.amountCents)}`}
      amountTone={isRefund ? 'green' : 'ink'}
      details={[`${t(`wallet.history.${payment.kind}`)} · ${format.date(payment.at)}`]}
      onPress={() => navigation.navigate('Receipt', { id: payment.bookingId })}
    />
  );
}

function Months({ payments }: { payments: Payment[] }): ReactElement {
  const { t, format } = useI18n();
  const monthOf = (payment: Payment): string => format.date(payment.at, 'month');
  if (payments.length === 0) {
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('wallet.history.emptyTitle')}
        message={t('wallet.history.emptyMessage')}
      />
    );
  }
  return (
    <>
      {[...new Set(payments.map(monthOf))].map((month) => (
        <MenuGroup key={month} title={month}>
          {payments.map((payment) => monthOf(payment) === month && <PaymentRow key={payment.id} payment={payment} />)}
        </MenuGroup>
      ))}
    </>
  );
}

export function PaymentHistoryPage(): ReactElement {
  const { t } = useI18n();
  const query = usePayments();
  return (
    <Screen title={t('wallet.history.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ pages }) => <Months payments={pages.flatMap((page) => page.payments)} />}
      </QueryState>
      <LoadMore query={query} />
    </Screen>
  );
}
